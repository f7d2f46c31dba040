import type { api } from '@rental/contract'
import {
  checkInProblem,
  formatDistance,
  hasTheCar,
  isBefore,
  isDriving,
  knownPosition,
  lastPosition,
  outsideStationM,
  returnProblem,
  stoodAtStationSince,
  tappedAt,
} from '@rental/rules'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import type { CarRow } from '../models/cars'
import type { StationRow } from '../models/stations'
import { updateBooking } from '../queries/bookings'
import { updateCar } from '../queries/cars'
import { getBookingReply } from '../services/bookings/replies'
import type { Transaction } from '../services/dependencies'
import { alertStaff } from '../services/office/alerts'
import { withOwnRental } from '../services/rentals/access'
import { refuseOtherCar } from '../services/rentals/inspections'
import { refuseProblem, wrongStage } from '../services/rentals/refusals'
import { bookingAtCar, type Rental } from '../services/rentals/rental'
import { returnSubject } from '../services/rentals/returns'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

export const startCheckIn: Controller<typeof api.startCheckIn> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, rental) => {
    const now = tx.clock.now()
    const at = tappedAt(body.at, now)
    const booking = bookingAtCar(rental, now)
    const carPosition = lastPosition(rental.car) ?? rental.station
    refuseOtherCar(booking, body.carId)
    refuseProblem(checkInProblem(booking, now, body.position, carPosition, at), booking, now)
    if (!booking.checkInStartedAt) {
      await updateBooking(tx, booking, { checkInStartedAt: at })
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

/** Whether the End rental that a request means has since been taken back or voided. */
const isUndone = (booking: BookingRow, { returnsUndone }: { returnsUndone?: number }) =>
  returnsUndone !== undefined && returnsUndone < booking.returnsUndone

/** The phone's word alone does not stop the late clock, as it could name any time. */
const endedAt = ({ car, booking }: Rental, at: Date, now: Date) =>
  stoodAtStationSince(car, at, now) && !isBefore(at, booking.unlockedAt ?? now) ? at : now

export const end: Controller<typeof api.endRental> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, rental) => {
    const { car, booking, station } = rental
    const now = tx.clock.now()
    refuseOtherCar(booking, body.carId)
    if (booking.status !== 'active') {
      throw wrongStage(booking, now)
    }
    if (isDriving(booking)) {
      if (isUndone(booking, body)) {
        throw conflict('end_taken_back')
      }
      const carPosition = knownPosition(car, now)
      refuseProblem(returnProblem(station, body.position, carPosition), booking, now)
      const ended = await updateBooking(tx, booking, { actualEndAt: endedAt(rental, tappedAt(body.at, now), now) })
      if (!carPosition) {
        await assumeParkedAtStation(tx, car, ended, station)
      }
    }
    return getBookingReply(tx, booking.id)
  })

export const resume: Controller<typeof api.resumeRental> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, { booking }) => {
    if (!hasTheCar(booking)) {
      throw wrongStage(booking, tx.clock.now())
    }
    if (!isUndone(booking, body)) {
      if (booking.checkedOutAt) {
        throw conflict('wrong_state', { message: t('rentals.tooLateToResume') })
      }
      // Counted even if that End rental has not arrived yet, so that it is refused when it does.
      await updateBooking(tx, booking, { actualEndAt: null, returnsUndone: booking.returnsUndone + 1 })
    }
    return getBookingReply(tx, booking.id)
  })
