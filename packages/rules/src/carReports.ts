import { isSilent, outsideStationM } from './atTheCar'
import type { Point } from './distance'
import { MINUTE_MS } from './limits'
import { isBefore, msBetween, type Instant } from './time'

export const CAR_ALARMS = ['powerCut', 'tow', 'accident', 'jamming'] as const
export const THEFT_SIGNS = ['powerCut', 'tow', 'driven', 'away'] as const
/** Staff have unlocked a car that has no rental, and then have taken it from its station. */
export const STAFF_USES = ['opened', 'out'] as const

export type CarAlarm = (typeof CAR_ALARMS)[number]
export type TheftSign = (typeof THEFT_SIGNS)[number]
export type ReturnArea = Point & { returnRadiusM: number }

/** A car that is driven changes within this time, so an older report no longer says what it is doing. */
const JUST_NOW_MS = 2 * MINUTE_MS
// A parked car's fixes wander at about walking pace.
const LEAST_DRIVING_KMH = 5
// A parked tracker reports this often, so a stray fix is put right by then.
const STRAY_FIX_MS = 5 * MINUTE_MS

export const isJustNow = (at: Instant | null, now: Instant) => at !== null && Math.abs(msBetween(at, now)) < JUST_NOW_MS

/** Some trackers send 0,0 for no position, and call it valid. */
export const isRealFix = ({ lat, lng }: Point) => lat !== 0 || lng !== 0

export interface CarMotion {
  ignition?: boolean | null
  motion?: boolean | null
  /** Known only with a fix. */
  speedKmh?: number | null
}

/** It takes the ignition too, as a slammed door shakes the tracker and a stray fix has a speed. */
export const isBeingDriven = ({ ignition, motion, speedKmh }: CarMotion) =>
  ignition === true && (typeof speedKmh === 'number' ? speedKmh >= LEAST_DRIVING_KMH : motion === true)

interface LastFix {
  lastLat: number | null
  lastLng: number | null
}

interface Fixes extends LastFix {
  positionAt: Date | null
  previousLat: number | null
  previousLng: number | null
  previousPositionAt: Date | null
  movedAt: Date | null
  reportedAt: Date | null
}

/** What follows from a car's reports. The columns of these names say what each means. */
export interface Whereabouts {
  parkedSince: Date | null
  awaySince: Date | null
  suspectedSince: Date | null
  theftSigns: TheftSign[]
  staffUse: (typeof STAFF_USES)[number] | null
}

export interface TrackedCar extends Fixes, CarMotion, Whereabouts {
  alarms: CarAlarm[]
}

const toPoint = (lat: number | null, lng: number | null) => (lat === null || lng === null ? null : { lat, lng })

export const lastPosition = (car: LastFix) => toPoint(car.lastLat, car.lastLng)

/** A sleeping tracker has no fix, and is where it last was. One that has since been driven with no fix is not. */
const standingPosition = (car: Fixes) =>
  car.movedAt && car.positionAt && msBetween(car.positionAt, car.movedAt) >= JUST_NOW_MS ? null : lastPosition(car)

/** Where the car is now, or null if its tracker cannot say. */
export const knownPosition = (car: Fixes, now: Instant) =>
  isSilent(car.reportedAt, now) ? null : standingPosition(car)

const isOutside = (station: ReturnArea, fix: Point | null) => fix !== null && outsideStationM(station, [fix]) !== null

const wasOutsideBefore = (car: Fixes, station: ReturnArea) =>
  isOutside(station, toPoint(car.previousLat, car.previousLng))

/** One fix may be a stray, so it takes two in a row. */
const hasLeft = (car: Fixes, station: ReturnArea) =>
  isOutside(station, lastPosition(car)) && wasOutsideBefore(car, station)

/** Fixes from before `since` do not count: a tracker that was out of coverage sends its journey afterwards. */
export const hasLeftSince = (car: Fixes, station: ReturnArea, since: Instant, now: Instant) => {
  const clockWasSetBack = isBefore(now, since)
  return hasLeft(car, station) && (clockWasSetBack || !isBefore(car.previousPositionAt ?? since, since))
}

export const isAtStation = (car: Fixes, station: ReturnArea) => {
  const position = standingPosition(car)
  return position !== null && !isOutside(station, position)
}

/** Whether the car's own reports bear out that it has stood at its station from `at` until now. */
export const stoodAtStationSince = (car: Pick<TrackedCar, 'parkedSince' | 'reportedAt'>, at: Instant, now: Instant) =>
  car.parkedSince !== null && !isBefore(at, car.parkedSince) && !isSilent(car.reportedAt, now)

const parkedSince = (car: TrackedCar, station: ReturnArea) => {
  const { parkedSince: since, positionAt, previousPositionAt, reportedAt } = car
  if (!positionAt || !reportedAt || !standingPosition(car) || hasLeft(car, station) || isBeingDriven(car)) {
    return null
  }
  if (!isAtStation(car, station)) {
    return since
  }
  if (!since || isBefore(reportedAt, since)) {
    return reportedAt
  }
  const wasReallyOut =
    wasOutsideBefore(car, station) && msBetween(previousPositionAt ?? positionAt, positionAt) > STRAY_FIX_MS
  return wasReallyOut && isBefore(since, positionAt) ? positionAt : since
}

/** The rental that has the car, if one does. */
export type CurrentRental = { actualEndAt: Instant | null } | null

const isAway = (car: TrackedCar, station: ReturnArea, rental: CurrentRental) => {
  // Nobody doubts that a car has left while its renter is driving it.
  const expected = car.awaySince !== null || rental?.actualEndAt === null
  return expected ? isOutside(station, lastPosition(car)) : hasLeft(car, station)
}

/** What a car's reports now say of it. Given its own answer again, it answers the same. */
export const whereabouts = (car: TrackedCar, station: ReturnArea, rental: CurrentRental, now: Date): Whereabouts => {
  const away = isAway(car, station, rental)
  const shows: Record<TheftSign, boolean> = {
    powerCut: car.alarms.includes('powerCut'),
    tow: car.alarms.includes('tow'),
    driven: !rental && isBeingDriven(car) && isJustNow(car.reportedAt, now),
    away: !rental && away,
  }
  const shown = THEFT_SIGNS.filter((sign) => shows[sign])
  const back = isAtStation(car, station) && !car.motion && shown.length === 0

  const staffAreDone = rental !== null || (car.staffUse === 'out' && back && !car.ignition)
  const staffUse = staffAreDone ? null : car.staffUse && (away ? 'out' : car.staffUse)
  const theftSigns = back ? [] : [...new Set([...car.theftSigns, ...(staffUse ? [] : shown)])]
  return {
    parkedSince: parkedSince(car, station),
    awaySince: away ? (car.awaySince ?? now) : null,
    suspectedSince: theftSigns.length > 0 ? (car.suspectedSince ?? now) : null,
    theftSigns,
    staffUse,
  }
}
