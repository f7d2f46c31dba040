import {
  addMs,
  DAY_MS,
  HOUR_MS,
  inGuyana,
  isBefore,
  MIN_LEAD_MS,
  msBetween,
  SECOND_MS,
  soonestStart,
  type Instant,
} from '@rental/rules'

/** A null start is "soonest", which keeps pace with the clock. */
export interface TimeChoice {
  startAt: string | null
  lengthMs: number
}

export interface Times {
  startAt: string
  endAt: string
}

export const TWO_HOURS_MS = 2 * HOUR_MS

/** The hour for which a pin counts its cars, so that Station opens on the cars that the pin promised. */
export const FIRST_CHOICE: TimeChoice = { startAt: null, lengthMs: HOUR_MS }

const FRIDAY = 5
const WEEKEND_STARTS_AT_HOUR = 18
const WEEKEND_MS = 2 * DAY_MS
/** Time for the request to reach the server on a weak signal. */
const SENDING_MS = 20 * SECOND_MS

export const timesOf = ({ startAt, lengthMs }: TimeChoice, now: Instant): Times => {
  const start = startAt ?? soonestStart(now).toISOString()
  return { startAt: start, endAt: addMs(start, lengthMs).toISOString() }
}

export const choiceOf = ({ startAt, endAt }: Times): TimeChoice => ({ startAt, lengthMs: msBetween(startAt, endAt) })

/** An end that was picked stays while it is after the new start. Otherwise the length does. */
export const withStart = (choice: TimeChoice, startAt: string | null, pickedEnd: string | null, now: Instant) => {
  const moved = { ...choice, startAt }
  const start = timesOf(moved, now).startAt
  return pickedEnd && isBefore(start, pickedEnd) ? choiceOf({ startAt: start, endAt: pickedEnd }) : moved
}

/** From the earlier start to the later end. */
export const spanOf = (one: Times, other: Times): Times => ({
  startAt: isBefore(one.startAt, other.startAt) ? one.startAt : other.startAt,
  endAt: isBefore(one.endAt, other.endAt) ? other.endAt : one.endAt,
})

/** Friday 6 PM to Sunday 6 PM: what is left of this one while that is a day or more, and otherwise the next. */
export const weekendChoice = (now: Instant): TimeChoice => {
  const soonest = soonestStart(now)
  const friday = inGuyana(soonest).isoWeekday(FRIDAY).startOf('day').hour(WEEKEND_STARTS_AT_HOUR).toDate()
  const start = isBefore(soonest, friday) ? friday : soonest
  const lengthMs = msBetween(start, friday) + WEEKEND_MS
  return lengthMs >= DAY_MS
    ? { startAt: start.toISOString(), lengthMs }
    : { startAt: addMs(friday, 7 * DAY_MS).toISOString(), lengthMs: WEEKEND_MS }
}

export const startIsStale = ({ startAt }: Times, now: Instant) => msBetween(now, startAt) < MIN_LEAD_MS + SENDING_MS

/** The same length, and so the same price, from the soonest start. */
export const moveToSoonestStart = ({ startAt, endAt }: Times, now: Instant) =>
  timesOf({ startAt: null, lengthMs: msBetween(startAt, endAt) }, now)
