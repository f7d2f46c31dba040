import type { api } from '@rental/contract'
import {
  addMs,
  checkInProblem,
  hasTheCar,
  isBefore,
  isDriving,
  knownPosition,
  lastPosition,
  mayHaveBegun,
  millis,
  MINUTE_MS,
  returnProblem,
  stoodAtStationSince,
  tappedAt,
} from '@rental/rules'
import { t } from '../lang/i18n'
import type { BookingRow } from '../models/bookings'
import { updateBooking } from '../queries/bookings'
import { getBookingReply } from '../services/bookings/replies'
import { takeDriversWord } from '../services/outages/lostRentals'
import { withOwnRental } from '../services/rentals/access'
import { refuseOtherCar } from '../services/rentals/inspections'
import { refuseProblem, wrongStage } from '../services/rentals/refusals'
import { bookingAtCar, type Rental } from '../services/rentals/rental'
import { assumeParkedAtStation, undoReturn } from '../services/rentals/returns'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

// A renter can tap End rental a moment before the car reports that it has stopped.
const REPORT_DELAY_MS = MINUTE_MS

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

/** Whether the End rental that a request means has since been taken back or voided. */
const isUndone = (booking: BookingRow, { returnsUndone }: { returnsUndone?: number }) =>
  returnsUndone !== undefined && returnsUndone < booking.returnsUndone

/** The phone's word alone does not stop the late clock, as it could name any time. */
const endedAt = ({ car, booking }: Rental, at: Date, now: Date) => {
  const borneOut = stoodAtStationSince(car, addMs(at, REPORT_DELAY_MS), now) && !isBefore(at, booking.unlockedAt ?? now)
  return borneOut ? new Date(Math.max(millis(at), millis(car.parkedSince ?? now))) : now
}

export const end: Controller<typeof api.endRental> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, stored) => {
    const rental = mayHaveBegun(stored.booking) ? await takeDriversWord(tx, stored) : stored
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
      await undoReturn(tx, booking)
    }
    return getBookingReply(tx, booking.id)
  })
