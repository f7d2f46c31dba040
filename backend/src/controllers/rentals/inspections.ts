import type { api, OnServer } from '@rental/contract'
import {
  checkInStateProblem,
  correctedReadings,
  correctionsCloseAt,
  formatNumber,
  hasTheCar,
  isBefore,
  odometerDoubt,
} from '@rental/rules'
import { eq } from 'drizzle-orm'
import { isDeepStrictEqual } from 'node:util'
import { preparedInsert } from '../../gateways/preparedWrite'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { inspections, type InspectionRow } from '../../models/rentals'
import { attachPhotos } from '../../services/attachments'
import { changeBooking } from '../../services/bookingChanges'
import { ownedBy, readBooking } from '../../services/bookingViews'
import { reportedOdometer, type Scene } from '../../services/carScene'
import { mailConditionReport } from '../../services/conditionLetter'
import type { Transaction } from '../../services/dependencies'
import { readCondition, standingInspections, toInspection } from '../../services/inspections'
import { newId } from '../../utils/ids'
import { conflict, found, invalid } from '../../utils/refusal'
import type { Controller } from '../controller'
import { atTheCar, withCarBack, wrongStage } from './atTheCar'

type Form = OnServer<typeof api.inspect, 'body'>

const MOST_CORRECTIONS = 20

const notNow = (why: 'startCheckIn' | 'checkedIn' | 'endRental' | 'checkedOut' | 'nothingToCorrect') =>
  conflict('wrong_state', { message: t(`rentals.inspection.${why}`) })

const stillCorrectable = ({ unlockedAt }: BookingRow, now: Date) =>
  !unlockedAt || !isBefore(correctionsCloseAt(unlockedAt), now)

const insertInspection = preparedInsert('insert_inspection', inspections)

const record = async (
  tx: Transaction,
  scene: Scene,
  renterId: string,
  { odometerConfirmed: _confirmed, ...form }: Form,
) => {
  const createdAt = tx.clock.now()
  await attachPhotos(
    tx,
    renterId,
    'inspection',
    form.photoKeys.map((imageKey, index) => [`photoKeys.${index}`, imageKey]),
  )
  const carReported = reportedOdometer(scene.car, createdAt) !== null
  return found(
    await insertInspection(tx, {
      id: newId(),
      bookingId: scene.booking.id,
      carId: scene.car.id,
      carReported,
      createdAt,
      ...form,
    }),
  )
}

const checkIn = async (tx: Transaction, scene: Scene, renterId: string, form: Form) => {
  const { booking } = scene
  const now = tx.clock.now()
  // Staff may have opened the car while the photos were still on their way.
  const open = hasTheCar(booking)
    ? stillCorrectable(booking, now)
    : !checkInStateProblem({ ...withCarBack(scene), carBack: true }, now)
  if (!booking.checkInStartedAt || booking.checkedInAt) {
    throw notNow(booking.checkedInAt ? 'checkedIn' : 'startCheckIn')
  }
  if (!open) {
    throw wrongStage(booking, now)
  }
  const inspection = await record(tx, scene, renterId, form)
  await changeBooking(tx, booking, {
    checkedInAt: now,
    kmStart: (booking.unlockedAt && booking.kmStart) ?? reportedOdometer(scene.car, now) ?? form.odometer,
  })
  await mailConditionReport(tx, scene, inspection)
  return inspection
}

/** The typed figure is held against the renter's own at check-in. One that the car itself gives is never questioned. */
const askAboutOdometer = (scene: Scene, first: InspectionRow | undefined, typed: number, now: Date) => {
  const reported = reportedOdometer(scene.car, now)
  const kmStart = first && reported !== null ? correctedReadings(first).odometer : scene.booking.kmStart
  const doubt = typed === reported ? null : odometerDoubt({ ...scene.booking, kmStart }, typed, now)
  if (doubt === 'below_start' || (doubt && reported === null)) {
    throw invalid({
      odometer: t(`rentals.inspection.${doubt}`, {
        start: formatNumber(kmStart ?? 0),
        km: formatNumber(typed - (kmStart ?? 0)),
      }),
    })
  }
}

const checkOut = async (
  tx: Transaction,
  scene: Scene,
  renterId: string,
  form: Form,
  first: InspectionRow | undefined,
) => {
  const { booking } = scene
  const now = tx.clock.now()
  if (!hasTheCar(booking)) {
    throw wrongStage(booking, now)
  }
  if (!booking.actualEndAt || booking.checkedOutAt) {
    throw notNow(booking.checkedOutAt ? 'checkedOut' : 'endRental')
  }
  if (!form.odometerConfirmed) {
    askAboutOdometer(scene, first, form.odometer, now)
  }
  const inspection = await record(tx, scene, renterId, form)
  await changeBooking(tx, booking, { checkedOutAt: now, kmEnd: reportedOdometer(scene.car, now) ?? form.odometer })
  return inspection
}

export const inspect: Controller<typeof api.inspect> = (deps, caller, { params, body }) =>
  atTheCar(deps, caller, params.id, async (tx, scene) => {
    const standing = await standingInspections(tx, scene.booking)
    const earlier = body.phase === 'check_in' ? standing.checkIn : standing.checkOut
    if (earlier && isDeepStrictEqual(earlier.photoKeys, body.photoKeys)) {
      return toInspection(earlier)
    }
    return toInspection(
      await (body.phase === 'check_in'
        ? checkIn(tx, scene, caller.id, body)
        : checkOut(tx, scene, caller.id, body, standing.checkIn)),
    )
  })

export const correctInspection: Controller<typeof api.correctInspection> = (deps, caller, { params, body }) =>
  atTheCar(deps, caller, params.id, async (tx, scene) => {
    const { booking } = scene
    const now = tx.clock.now()
    const change = { fuelPercent: body.fuelPercent ?? null, odometer: body.odometer ?? null, damages: body.damages }
    const { checkIn: inspection } = await standingInspections(tx, booking)
    if (!inspection) {
      throw notNow('nothingToCorrect')
    }
    const { createdAt: _createdAt, ...lastChange } = inspection.corrections.at(-1) ?? {}
    if (isDeepStrictEqual(lastChange, change)) {
      return toInspection(inspection)
    }
    if (booking.status !== 'confirmed' && !hasTheCar(booking)) {
      throw wrongStage(booking, now)
    }
    if (!stillCorrectable(booking, now)) {
      throw conflict('too_late')
    }
    if (change.fuelPercent === null && change.odometer === null && change.damages.length === 0) {
      throw invalid({ body: t('rentals.inspection.emptyCorrection') })
    }
    if (inspection.corrections.length >= MOST_CORRECTIONS) {
      throw invalid({ body: t('rentals.inspection.tooManyCorrections', { most: MOST_CORRECTIONS }) })
    }

    const corrections = [...inspection.corrections, { ...change, createdAt: now.toISOString() }]
    await tx.db.update(inspections).set({ corrections }).where(eq(inspections.id, inspection.id))
    if (change.odometer !== null && !inspection.carReported) {
      await changeBooking(tx, booking, { kmStart: change.odometer })
    }
    await mailConditionReport(tx, scene, { ...inspection, corrections })
    return toInspection({ ...inspection, corrections })
  })

export const showCondition: Controller<typeof api.conditionReport> = async (deps, caller, { params }) =>
  readCondition(deps, ownedBy(caller, await readBooking(deps, params.id)))
