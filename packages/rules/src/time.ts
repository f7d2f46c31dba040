import moment from 'moment'
import { MINUTE_MS } from './limits'

/** A Date on the server; ISO 8601 text on the wire and in the phone's cache. */
export type Instant = Date | string

/** `YYYY-MM-DD` in Guyana. Such dates compare correctly as text. */
export type CalendarDate = string

export interface Period {
  startAt: Instant
  endAt: Instant
}

export const GUYANA_OFFSET_MINUTES = -240

export const millis = (instant: Instant) => new Date(instant).getTime()

export const addMs = (instant: Instant, ms: number) => new Date(millis(instant) + ms)

export const msBetween = (from: Instant, to: Instant) => millis(to) - millis(from)

export const isBefore = (instant: Instant, other: Instant) => millis(instant) < millis(other)

export const earliest = (...instants: Instant[]) => new Date(Math.min(...instants.map(millis)))

export const latest = (...instants: Instant[]) => new Date(Math.max(...instants.map(millis)))

export const inGuyana = (instant: Instant) => moment.utc(millis(instant)).utcOffset(GUYANA_OFFSET_MINUTES)

/** A Date whose UTC fields read as clocks in Guyana do. It is much quicker to print than a moment with an offset. */
const wallClock = (instant: Instant) => addMs(instant, GUYANA_OFFSET_MINUTES * MINUTE_MS)

export const guyanaDate = (instant: Instant): CalendarDate => wallClock(instant).toISOString().slice(0, 10)

/** The instant at which clocks in Guyana show `time` (`HH:mm`) on `date`. */
export const guyanaInstant = (date: CalendarDate, time = '00:00') => new Date(`${date}T${time}:00-04:00`)

export const formatTime = (instant: Instant) => moment.utc(wallClock(instant)).format('h:mm A')

export const formatInstant = (instant: Instant) => moment.utc(wallClock(instant)).format('ddd D MMM, h:mm A')

export const formatDate = (date: CalendarDate) => moment.utc(date, 'YYYY-MM-DD').format('D MMM YYYY')
