import type { api, OnServer } from '@rental/contract'
import {
  checkInStateProblem,
  correctedReadings,
  correctionProblem,
  formatNumber,
  hasTheCar,
  odometerDoubt,
} from '@rental/rules'
import { isDeepStrictEqual } from 'node:util'
import { t } from '../lang/i18n'
import type { InspectionRow } from '../models/inspections'
import { updateBooking } from '../queries/bookings'
import { insertInspection, updateInspection } from '../queries/inspections'
import { getOwnBooking } from '../services/bookings/access'
import { reportedOdometer } from '../services/cars/state'
import type { Transaction } from '../services/dependencies'
import { conditionEmail } from '../services/emails/conditionEmail'
import { queueEmail } from '../services/emails/outbox'
import { attachPhotos } from '../services/photos/attachments'
import { withOwnRental } from '../services/rentals/access'
import { getConditionReport, getInspections, toInspection } from '../services/rentals/inspections'
import { refuseProblem, wrongStage } from '../services/rentals/refusals'
import type { Rental } from '../services/rentals/rental'
import { newId } from '../utils/ids'
import { conflict, invalid } from '../utils/refusal'
import type { Controller } from './controller'

type Form = OnServer<typeof api.inspect, 'body'>

const MOST_CORRECTIONS = 20

const outOfOrder = (why: 'startCheckIn' | 'checkedIn' | 'endRental' | 'checkedOut' | 'nothingToCorrect') =>
  conflict('wrong_state', { message: t(`rentals.inspection.${why}`) })

const saveInspection = async (tx: Transaction, { car, booking }: Rental, renterId: string, form: Form) => {
  const { phase, photoKeys, fuelPercent, odometer, damages } = form
  const createdAt = tx.clock.now()
  const photos = photoKeys.map((imageKey, index) => ({ field: `photoKeys.${index}`, imageKey }))
  await attachPhotos(tx, renterId, 'inspection', photos)
  return insertInspection(tx, {
    id: newId(),
    bookingId: booking.id,
    carId: car.id,
    phase,
    photoKeys,
    fuelPercent,
    odometer,
    damages,
    carReported: reportedOdometer(car, createdAt) !== null,
    createdAt,
  })
}

const emailConditionReport = async (tx: Transaction, { car, booking }: Rental, inspection: InspectionRow) => {
  const { earlierDamages } = await getConditionReport(tx, booking.id)
  await queueEmail(tx, booking.userId, conditionEmail(car, inspection, earlierDamages))
}

const inspectAtCheckIn = async (tx: Transaction, rental: Rental, renterId: string, form: Form) => {
  const { car, booking } = rental
  const now = tx.clock.now()
  if (!booking.checkInStartedAt || booking.checkedInAt) {
    throw outOfOrder(booking.checkedInAt ? 'checkedIn' : 'startCheckIn')
  }
  // Staff may have opened the car while the photos were still on their way.
  const problem = hasTheCar(booking)
    ? correctionProblem(booking, now)
    : checkInStateProblem({ ...booking, carBack: true }, now)
  if (problem) {
    throw wrongStage(booking, now)
  }
  const inspection = await saveInspection(tx, rental, renterId, form)
  const kmAtUnlock = booking.unlockedAt && booking.kmStart
  const kmStart = kmAtUnlock ?? reportedOdometer(car, now) ?? form.odometer
  await updateBooking(tx, booking, { checkedInAt: now, kmStart })
  await emailConditionReport(tx, rental, inspection)
  return inspection
}

/** Compares the typed figure with the renter's own at check-in. One that the car gives too is never questioned. */
const refuseUnlikelyOdometer = ({ car, booking }: Rental, checkIn: InspectionRow | null, typed: number, now: Date) => {
  const reported = reportedOdometer(car, now)
  const kmStart = checkIn && reported !== null ? correctedReadings(checkIn).odometer : booking.kmStart
  const doubt = typed === reported ? null : odometerDoubt({ ...booking, kmStart }, typed, now)
  if (doubt === 'below_start' || (doubt && reported === null)) {
    const start = kmStart ?? 0
    const figures = { start: formatNumber(start), km: formatNumber(typed - start) }
    throw invalid({ odometer: t(`rentals.inspection.${doubt}`, figures) })
  }
}

const inspectAtCheckOut = async (
  tx: Transaction,
  rental: Rental,
  renterId: string,
  form: Form,
  checkIn: InspectionRow | null,
) => {
  const { car, booking } = rental
  const now = tx.clock.now()
  if (!hasTheCar(booking)) {
    throw wrongStage(booking, now)
  }
  if (!booking.actualEndAt || booking.checkedOutAt) {
    throw outOfOrder(booking.checkedOutAt ? 'checkedOut' : 'endRental')
  }
  if (!form.odometerConfirmed) {
    refuseUnlikelyOdometer(rental, checkIn, form.odometer, now)
  }
  const inspection = await saveInspection(tx, rental, renterId, form)
  await updateBooking(tx, booking, { checkedOutAt: now, kmEnd: reportedOdometer(car, now) ?? form.odometer })
  return inspection
}

export const create: Controller<typeof api.inspect> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, rental) => {
    const { checkIn, checkOut } = await getInspections(tx, rental.booking)
    const isCheckIn = body.phase === 'check_in'
    const earlier = isCheckIn ? checkIn : checkOut
    if (earlier && isDeepStrictEqual(earlier.photoKeys, body.photoKeys)) {
      return toInspection(earlier)
    }
    const inspection = isCheckIn
      ? await inspectAtCheckIn(tx, rental, caller.id, body)
      : await inspectAtCheckOut(tx, rental, caller.id, body, checkIn)
    return toInspection(inspection)
  })

export const correct: Controller<typeof api.correctInspection> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, rental) => {
    const { booking } = rental
    const now = tx.clock.now()
    const change = { fuelPercent: body.fuelPercent ?? null, odometer: body.odometer ?? null, damages: body.damages }
    const { checkIn } = await getInspections(tx, booking)
    if (!checkIn) {
      throw outOfOrder('nothingToCorrect')
    }
    const { createdAt: _createdAt, ...lastChange } = checkIn.corrections.at(-1) ?? {}
    if (isDeepStrictEqual(lastChange, change)) {
      return toInspection(checkIn)
    }
    refuseProblem(correctionProblem(booking, now), booking, now)
    if (change.fuelPercent === null && change.odometer === null && change.damages.length === 0) {
      throw invalid({ body: t('rentals.inspection.emptyCorrection') })
    }
    if (checkIn.corrections.length >= MOST_CORRECTIONS) {
      throw invalid({ body: t('rentals.inspection.tooManyCorrections', { most: MOST_CORRECTIONS }) })
    }

    const correction = { ...change, createdAt: now.toISOString() }
    const corrected = await updateInspection(tx, checkIn.id, { corrections: [...checkIn.corrections, correction] })
    if (change.odometer !== null && !checkIn.carReported) {
      await updateBooking(tx, booking, { kmStart: change.odometer })
    }
    await emailConditionReport(tx, rental, corrected)
    return toInspection(corrected)
  })

export const showCondition: Controller<typeof api.conditionReport> = async (deps, caller, { params }) => {
  const booking = await getOwnBooking(deps, caller, params.id)
  return getConditionReport(deps, booking.id)
}
