import type { api } from '@rental/contract'
import { checkInProblem, formatDistance, isDriving, isSilent, outsideStationM, returnProblem } from '@rental/rules'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import type { CarRow } from '../models/cars'
import type { StationRow } from '../models/stations'
import { updateBooking } from '../queries/bookings'
import { updateCar } from '../queries/cars'
import { getStation } from '../queries/stations'
import { getBookingReply } from '../services/bookings/replies'
import { lastPosition } from '../services/cars/state'
import type { Transaction } from '../services/dependencies'
import { alertStaff } from '../services/office/alerts'
import { withOwnRental } from '../services/rentals/access'
import { refuseProblem, wrongStage } from '../services/rentals/refusals'
import { getCarPosition, withCarBack } from '../services/rentals/rental'
import { returnSubject } from '../services/rentals/returns'
import type { Controller } from './controller'

export const startCheckIn: Controller<typeof api.startCheckIn> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, rental) => {
    const { booking } = rental
    const now = tx.clock.now()
    const carPosition = await getCarPosition(tx, rental)
    refuseProblem(checkInProblem(withCarBack(rental), now, body.position, carPosition), booking, now)
    if (!booking.checkInStartedAt) {
      await updateBooking(tx, booking, { checkInStartedAt: now })
    }
    return getBookingReply(tx, booking.id)
  })

/** For a silent car. Its position from the road would put the last lock out of reach, and mislead the next renter. */
const assumeParkedAtStation = async (tx: Transaction, car: CarRow, booking: BookingRow, station: StationRow) => {
  const last = lastPosition(car)
  const sentences = [t('rentals.alerts.silentReturn', { plate: car.plate })]
  const metres = last && outsideStationM(station, [last])
  if (metres !== null) {
    await updateCar(tx, car.id, { lastLat: null, lastLng: null })
    sentences.push(t('rentals.alerts.lastHeard', { distance: formatDistance(metres) }))
  }
  const message = sentences.join(' ')
  await alertStaff(tx, { kind: 'silent_return', subject: returnSubject(booking), message, bookingId: booking.id })
}

export const end: Controller<typeof api.endRental> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, { car, booking }) => {
    const now = tx.clock.now()
    if (booking.status !== 'active') {
      throw wrongStage(booking, now)
    }
    if (isDriving(booking)) {
      const station = await getStation(tx, booking.stationId)
      const carPosition = isSilent(car.reportedAt, now) ? null : lastPosition(car)
      refuseProblem(returnProblem(station, body.position, carPosition), booking, now)
      const ended = await updateBooking(tx, booking, { actualEndAt: now })
      if (!carPosition) {
        await assumeParkedAtStation(tx, car, ended, station)
      }
    }
    return getBookingReply(tx, booking.id)
  })
