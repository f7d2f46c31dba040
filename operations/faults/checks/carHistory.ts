import { millis, type Instant } from '@rental/rules'
import type { BookingRecord, SimulatedCar } from '../simulation'
import type { CarEvent } from '../testSupport'
import type { StoredData } from './storedData'

export interface CarHistory extends Pick<SimulatedCar, 'id' | 'withdrawn' | 'moving'> {
  /** The commands that reached Traccar, and what the doors and the starter did. */
  received: CarEvent[]
  moves: CarEvent[]
  starterMoves: CarEvent[]
  /** Of every booking that was ever for this car. */
  records: BookingRecord[]
}

interface Span {
  from: number
  to: number
}

export const span = (from: Instant, to: Instant | null | undefined): Span => ({
  from: millis(from),
  to: to ? millis(to) : Infinity,
})
export const overlap = (one: Span, other: Span) => Math.max(one.from, other.from) < Math.min(one.to, other.to)
export const covers = ({ from, to }: Span, at: Instant) => from <= millis(at) && millis(at) <= to
export const surrounds = ({ from, to }: Span, at: Instant) => from < millis(at) && millis(at) < to

/** When a booking closed or, if staff had to settle its odometer first, when its last lock freed the car. */
const freedAt = (stored: StoredData, car: CarHistory, { id, settledByStaff }: BookingRecord) => {
  const { closedAt, checkedOutAt } = stored.bookings.get(id) ?? {}
  return settledByStaff && checkedOutAt
    ? car.moves.find(({ action, at }) => action === 'lock' && at >= checkedOutAt)?.at
    : closedAt
}

export const salesOf = (stored: StoredData, car: CarHistory) =>
  car.records.flatMap((record) =>
    record.sold
      .filter(({ carId }) => carId === car.id)
      .map((sale) => ({ ...sale, id: record.id, freedAt: freedAt(stored, car, record) })),
  )

/** The bookings that ended with this car. */
export const bookingsOf = (stored: StoredData, car: CarHistory) =>
  car.records.flatMap((record) => {
    const booking = stored.bookings.get(record.id)
    return booking?.carId === car.id ? [{ record, booking }] : []
  })

export const drivesOf = (stored: StoredData, car: CarHistory) =>
  bookingsOf(stored, car).flatMap(({ record, booking }) =>
    booking.unlockedAt ? [{ id: record.id, ...span(booking.unlockedAt, freedAt(stored, car, record)) }] : [],
  )
