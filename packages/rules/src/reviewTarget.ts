import { DAY_MS } from './limits'
import { addMs, guyanaDate, guyanaInstant, inGuyana, isBefore, type CalendarDate, type Instant } from './time'

const LAST_HOUR_FOR_SAME_DAY = 16
const CLOSING_TIME = '17:00'

const isWorkingDay = (instant: Instant, holidays: ReadonlySet<CalendarDate>) =>
  inGuyana(instant).isoWeekday() <= 5 && !holidays.has(guyanaDate(instant))

const closingOn = (instant: Instant) => guyanaInstant(guyanaDate(instant), CLOSING_TIME)

export const reviewTarget = (submittedAt: Instant, holidays: ReadonlySet<CalendarDate>): Date => {
  const dayLater = addMs(submittedAt, DAY_MS)
  if (!isWorkingDay(submittedAt, holidays)) {
    return dayLater
  }
  if (inGuyana(submittedAt).hour() < LAST_HOUR_FOR_SAME_DAY) {
    return closingOn(submittedAt)
  }
  return isWorkingDay(dayLater, holidays) && isBefore(closingOn(dayLater), dayLater) ? closingOn(dayLater) : dayLater
}
