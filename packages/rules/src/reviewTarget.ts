import { DAY_MS } from './limits'
import { addMs, guyanaInstant, inGuyana, isBefore, type CalendarDate, type Instant } from './time'

const LAST_HOUR_FOR_SAME_DAY = 16
const CLOSING_TIME = '17:00'

/** Null on a weekend or a holiday. */
const workingDayAt = (instant: Instant, holidays: ReadonlySet<CalendarDate>) => {
  const local = inGuyana(instant)
  const date = local.format('YYYY-MM-DD')
  return local.isoWeekday() <= 5 && !holidays.has(date)
    ? { hour: local.hour(), closing: guyanaInstant(date, CLOSING_TIME) }
    : null
}

export const reviewTarget = (submittedAt: Instant, holidays: ReadonlySet<CalendarDate>): Date => {
  const dayLater = addMs(submittedAt, DAY_MS)
  const today = workingDayAt(submittedAt, holidays)
  if (!today) {
    return dayLater
  }
  if (today.hour < LAST_HOUR_FOR_SAME_DAY) {
    return today.closing
  }
  const tomorrow = workingDayAt(dayLater, holidays)
  return tomorrow && isBefore(tomorrow.closing, dayLater) ? tomorrow.closing : dayLater
}
