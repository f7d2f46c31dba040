import { addMs, NO_SHOW_MS, returnCharge, type Instant } from '@rental/rules'
import type { Findings } from '../findings'
import { bookingsOf, span, surrounds, type CarHistory } from './carHistory'
import type { StoredData } from './storedData'

/** Compares each final total with what really happened to the renter and the car. */
export const checkFees = ({ violate, count }: Findings, stored: StoredData, car: CarHistory) => {
  const withdrawnThroughout = (...instants: (Instant | null)[]) =>
    car.withdrawn.some(({ from, to }) => instants.every((at) => at && surrounds(span(from, to), at)))

  for (const { record, booking } of bookingsOf(stored, car)) {
    const { id, agreedTotal, returned } = record
    const { finalTotal } = booking
    if (withdrawnThroughout(booking.checkInStartedAt, booking.unlockedAt)) {
      violate('no unlock outside a rental', `${id} checked in at a withdrawn car, and opened it`)
    }
    if (finalTotal === null) {
      continue
    }
    if (returned) {
      const totalIfBackAt = (at: Instant) => agreedTotal + returnCharge(booking, at, returned.km).total
      const detail = `${id} cost ${finalTotal}, for ${agreedTotal} agreed and ${returned.km} km`
      if (finalTotal > totalIfBackAt(returned.at)) {
        violate('no fee for a failure of ours', `${detail}, ended by ${returned.at.toISOString()}`)
      } else if (finalTotal < totalIfBackAt(booking.endAt)) {
        violate('no booking without money', detail)
      }
      continue
    }
    const gaveUpAt = (booking.status === 'cancelled' && record.cancelAskedAt) || addMs(booking.startAt, NO_SHOW_MS)
    const withdrawn = withdrawnThroughout(gaveUpAt, booking.closedAt)
    count('bookings closed while their car was withdrawn', Number(withdrawn))
    if (finalTotal > 0 && (withdrawn || record.sawUnlockFail)) {
      const failure = withdrawn ? 'its car was withdrawn' : 'its unlock failed'
      violate('no fee for a failure of ours', `${id} cost ${finalTotal}, though ${failure}`)
    }
  }
}
