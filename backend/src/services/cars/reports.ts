import {
  hasLeftSince,
  isBefore,
  isBeingDriven,
  isRealFix,
  lateStartOdometer,
  starterAction,
  whereabouts,
  type CarAlarm,
} from '@rental/rules'
import { isDeepStrictEqual } from 'node:util'
import type { CarReport } from '../../gateways/cars'
import { bookingForUpdate, updateBooking } from '../../queries/bookings'
import { getCarSituation, storeCarReports, type CarSituation } from '../../queries/carReports'
import { carForUpdate, updateCar } from '../../queries/cars'
import type { Context, Dependencies, Transaction } from '../dependencies'
import { voidReturn } from '../rentals/returns'
import { withStart } from './odometer'
import { recordStarterCommand, sendStarterCommand } from './starter'
import { alertOfTheft } from './theft'

/** A tracker's clock may run ahead of ours, so what it sends is never dated later than now. */
export const notAfter = <Message extends { at: Date }>(now: Date, message: Message) =>
  isBefore(now, message.at) ? { ...message, at: now } : message

/** What a car's stored reports call for. `alarms` are those of a report that a newer one may have overtaken. */
const workFor = ({ clock, settings }: Context, situation: CarSituation, alarms: CarAlarm[] = []) => {
  const { car, station, rental, aboutToOpen } = situation
  const now = clock.now()
  const found = whereabouts({ ...car, alarms: [...car.alarms, ...alarms] }, station, rental, now)
  const judged = { ...car, ...found }
  const use = { rented: rental !== null, aboutToOpen }
  return {
    whereabouts: isDeepStrictEqual(judged, car) ? null : found,
    starter: settings.starterBlock ? starterAction(judged, station, use, now) : null,
    carStart: rental && lateStartOdometer(rental, car),
    voidedBookingId: rental?.actualEndAt && hasLeftSince(car, station, rental.actualEndAt, now) ? rental.id : null,
  }
}

const recordWork = async (tx: Transaction, carId: string, alarms?: CarAlarm[]) => {
  const car = await carForUpdate(tx, carId)
  const situation = await getCarSituation(tx, carId)
  const work = workFor(tx, situation, alarms)
  if (work.whereabouts) {
    await updateCar(tx, carId, work.whereabouts)
    await alertOfTheft(tx, situation, work.whereabouts.theftSigns)
  }
  if (situation.rental && work.carStart !== null) {
    const booking = await bookingForUpdate(tx, situation.rental.id)
    await updateBooking(tx, booking, withStart({ ...booking.odometers, carStart: work.carStart }))
  }
  if (work.voidedBookingId) {
    await voidReturn(tx, await bookingForUpdate(tx, work.voidedBookingId))
  }
  if (work.starter) {
    await recordStarterCommand(tx, carId, work.starter)
  }
  return { car, starter: work.starter }
}

/** Acts on what the car's reports say: tells staff of theft, voids a return, and blocks or frees the starter. */
export const actOnReports = async (deps: Dependencies, carId: string, alarms?: CarAlarm[]) => {
  const { car, starter } = await deps.transaction((tx) => recordWork(tx, carId, alarms))
  if (starter) {
    await sendStarterCommand(deps, car, starter)
  }
}

const toStored = (report: CarReport, now: Date) => {
  const hasFix = report.position !== undefined && isRealFix(report.position)
  const believed = hasFix ? report : { ...report, position: undefined, speedKmh: undefined }
  return { ...notAfter(now, believed), moving: isBeingDriven(believed) || report.alarms.includes('tow') }
}

/** Takes at most one report for each car. Most change nothing but its figures, and cost one statement. */
export const handleCarReports = async (deps: Dependencies, reports: CarReport[]) => {
  if (reports.length === 0) {
    return
  }
  const now = deps.clock.now()
  const alarmsOf = new Map(reports.map(({ deviceId, alarms }) => [deviceId, alarms]))
  const stored = reports.map((report) => toStored(report, now))
  for (const situation of await storeCarReports(deps, stored, now)) {
    const alarms = alarmsOf.get(situation.car.deviceId)
    if (Object.values(workFor(deps, situation, alarms)).some((work) => work !== null)) {
      await actOnReports(deps, situation.car.id, alarms)
    }
  }
}
