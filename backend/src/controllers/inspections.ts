import type { api, Damage, OnServer } from '@rental/contract'
import {
  correctedReadings,
  correctionProblem,
  formatNumber,
  freshOdometer,
  hasTheCar,
  HOUR_MS,
  isBefore,
  msBetween,
  odometerDoubt,
  statusPastDeadline,
} from '@rental/rules'
import { isDeepStrictEqual } from 'node:util'
import { t } from '../lang/i18n'
import type { InspectionRow } from '../models/inspections'
import { updateBooking } from '../queries/bookings'
import { insertInspection, updateInspection } from '../queries/inspections'
import { getOwnBooking } from '../services/bookings/access'
import { endFigures, startFigures } from '../services/cars/odometer'
import { listReturnBefore } from '../services/claims/findings'
import type { Transaction } from '../services/dependencies'
import { conditionEmail } from '../services/emails/conditionEmail'
import { queueEmail } from '../services/emails/outbox'
import { attachPhotos, namedPhotos } from '../services/photos/attachments'
import { withOwnRental } from '../services/rentals/access'
import { getConditionReport, getInspections, refuseOtherCar, toInspection } from '../services/rentals/inspections'
import { refuseProblem, wrongStage } from '../services/rentals/refusals'
import type { Rental } from '../services/rentals/rental'
import { newId } from '../utils/ids'
import { conflict, invalid } from '../utils/refusal'
import type { Controller } from './controller'

type Form = OnServer<typeof api.inspect, 'body'>

const MOST_CORRECTIONS = 20

// Long enough to find a signal, and too short for a day's dents to be passed off as found at check-in.
const CORRECTION_DELAY_MS = HOUR_MS

const outOfOrder = (why: 'startCheckIn' | 'checkedIn' | 'endRental' | 'checkedOut' | 'nothingToCorrect' | 'outdated') =>
  conflict('wrong_state', { message: t(`inspections.${why}`) })

/** The time by which an addition to the check-in record is judged: the phone's, unless it took too long to arrive. */
const judgedAt = (at: Date | undefined, now: Date) =>
  at && isBefore(at, now) && msBetween(at, now) <= CORRECTION_DELAY_MS ? at : now

const closeUpsOf = (damages: Damage[]) =>
  damages.flatMap(({ photoKey }, index) => (photoKey ? { field: `damages.${index}.photoKey`, imageKey: photoKey } : []))

const photosOf = ({ photoKeys, damages }: Pick<Form, 'photoKeys' | 'damages'>) => [
  ...namedPhotos(photoKeys),
  ...closeUpsOf(damages),
]

const contentOf = ({ phase, photoKeys, fuelPercent, odometer, damages, damageAsked }: Form | InspectionRow) => ({
  phase,
  photoKeys,
  fuelPercent,
  odometer,
  damages,
  damageAsked: damageAsked || phase === 'check_in' || damages.length > 0,
})

/** A changed repeat, as when the first answer was lost and the renter went back, as opposed to a second inspection. */
const requireRevisionOf = (earlier: InspectionRow, { phase, photoKeys, revision }: Form) => {
  const ahead = revision === undefined ? 0 : revision - (earlier.revision ?? 0)
  if (ahead < 0) {
    throw outOfOrder('outdated')
  }
  if (ahead === 0 && !photoKeys.some((key) => earlier.photoKeys.includes(key))) {
    throw outOfOrder(phase === 'check_in' ? 'checkedIn' : 'checkedOut')
  }
}

/** The one that it replaces is kept, voided, and hands on its photos and corrections. */
const saveInspection = async (
  tx: Transaction,
  { car, booking }: Rental,
  renterId: string,
  form: Form,
  replaced: InspectionRow | null,
) => {
  const attached = replaced ? photosOf(replaced).map(({ imageKey }) => imageKey) : []
  const newPhotos = photosOf(form).filter(({ imageKey }) => !attached.includes(imageKey))
  await attachPhotos(tx, renterId, 'inspection', newPhotos)
  if (replaced) {
    await updateInspection(tx, replaced.id, { voided: true })
  }
  return insertInspection(tx, {
    id: newId(),
    bookingId: booking.id,
    carId: car.id,
    ...contentOf(form),
    revision: form.revision,
    corrections: replaced?.corrections,
    createdAt: tx.clock.now(),
  })
}

const emailConditionReport = async (tx: Transaction, { car, booking }: Rental, inspection: InspectionRow) => {
  const { earlierDamages } = await getConditionReport(tx, booking.id)
  await queueEmail(tx, booking.userId, conditionEmail(car, inspection, earlierDamages))
}

const inspectAtCheckIn = async (
  tx: Transaction,
  rental: Rental,
  renterId: string,
  form: Form,
  replaced: InspectionRow | null,
) => {
  const { booking } = rental
  const now = tx.clock.now()
  // The car may have been opened while the photos were still on their way.
  const problem = hasTheCar(booking)
    ? correctionProblem(booking, judgedAt(form.at, now))
    : booking.status !== 'confirmed' || !isBefore(now, booking.endAt) || statusPastDeadline(booking, now)
  if (problem) {
    throw wrongStage(booking, now)
  }
  if (!booking.checkInStartedAt) {
    throw outOfOrder('startCheckIn')
  }
  const inspection = await saveInspection(tx, rental, renterId, form, replaced)
  const figures = startFigures(rental, correctedReadings(inspection).odometer, now)
  await updateBooking(tx, booking, { checkedInAt: booking.checkedInAt ?? now, ...figures })
  await emailConditionReport(tx, rental, inspection)
  await listReturnBefore(tx, booking, form.damages)
  return inspection
}

/** Compares the typed figure with the renter's own at check-in. One that the car gives too is never questioned. */
const refuseUnlikelyOdometer = ({ car, booking }: Rental, checkIn: InspectionRow | null, typed: number, now: Date) => {
  const reported = freshOdometer(car, now)
  const kmStart = checkIn && reported !== null ? correctedReadings(checkIn).odometer : booking.kmStart
  const doubt = typed === reported ? null : odometerDoubt({ ...booking, kmStart }, typed, now)
  if (doubt === 'below_start' || (doubt && reported === null)) {
    const start = kmStart ?? 0
    const figures = { start: formatNumber(start), km: formatNumber(typed - start) }
    throw invalid({ odometer: t(`inspections.${doubt}`, figures) })
  }
}

const inspectAtCheckOut = async (
  tx: Transaction,
  rental: Rental,
  renterId: string,
  form: Form,
  replaced: InspectionRow | null,
  checkIn: InspectionRow | null,
) => {
  const { booking } = rental
  const now = tx.clock.now()
  if (!hasTheCar(booking)) {
    throw wrongStage(booking, now)
  }
  if (!booking.actualEndAt) {
    throw outOfOrder('endRental')
  }
  if (!form.odometerConfirmed) {
    refuseUnlikelyOdometer(rental, checkIn, form.odometer, now)
  }
  const inspection = await saveInspection(tx, rental, renterId, form, replaced)
  await updateBooking(tx, booking, {
    checkedOutAt: booking.checkedOutAt ?? now,
    ...endFigures(rental, form.odometer, now),
  })
  return inspection
}

export const create: Controller<typeof api.inspect> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, rental) => {
    refuseOtherCar(rental.booking, body.carId)
    const { checkIn, checkOut } = await getInspections(tx, rental.booking)
    const isCheckIn = body.phase === 'check_in'
    // A booking that moved to another car and back has a check-in of this car that no longer counts.
    const earlier = isCheckIn ? rental.booking.checkedInAt && checkIn : checkOut
    if (earlier && isDeepStrictEqual(contentOf(earlier), contentOf(body))) {
      return toInspection(earlier)
    }
    if (earlier) {
      requireRevisionOf(earlier, body)
    }
    const inspection = isCheckIn
      ? await inspectAtCheckIn(tx, rental, caller.id, body, earlier)
      : await inspectAtCheckOut(tx, rental, caller.id, body, earlier, checkIn)
    return toInspection(inspection)
  })

export const correct: Controller<typeof api.correctInspection> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, rental) => {
    const { booking } = rental
    const now = tx.clock.now()
    refuseOtherCar(booking, body.carId)
    const change = { fuelPercent: body.fuelPercent ?? null, odometer: body.odometer ?? null, damages: body.damages }
    const { checkIn } = await getInspections(tx, booking)
    if (!checkIn) {
      throw outOfOrder('nothingToCorrect')
    }
    const { createdAt: _createdAt, madeAt: _madeAt, ...lastChange } = checkIn.corrections.at(-1) ?? {}
    if (isDeepStrictEqual(lastChange, change)) {
      return toInspection(checkIn)
    }
    const madeAt = judgedAt(body.at, now)
    refuseProblem(correctionProblem(booking, madeAt), booking, now)
    if (change.fuelPercent === null && change.odometer === null && change.damages.length === 0) {
      throw invalid({ body: t('inspections.emptyCorrection') })
    }
    if (checkIn.corrections.length >= MOST_CORRECTIONS) {
      throw invalid({ body: t('inspections.tooManyCorrections', { most: MOST_CORRECTIONS }) })
    }

    await attachPhotos(tx, caller.id, 'inspection', closeUpsOf(change.damages))
    const delay = correctionProblem(booking, now) && { madeAt: madeAt.toISOString() }
    const correction = { ...change, ...delay, createdAt: now.toISOString() }
    const corrected = await updateInspection(tx, checkIn.id, { corrections: [...checkIn.corrections, correction] })
    if (change.odometer !== null) {
      await updateBooking(tx, booking, startFigures(rental, change.odometer, now))
    }
    await emailConditionReport(tx, rental, corrected)
    await listReturnBefore(tx, booking, change.damages)
    return toInspection(corrected)
  })

export const showCondition: Controller<typeof api.conditionReport> = async (deps, caller, { params }) => {
  const booking = await getOwnBooking(deps, caller, params.id)
  return getConditionReport(deps, booking.id)
}
