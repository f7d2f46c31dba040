import { formatDate, formatInstant, formatTime, guyanaDate, inGuyana, type Instant } from '@rental/rules'
import { serverNow } from '@/services/serverTime'

/** The office looks years back, so a time in another year names its year in place of its weekday. */
export const formatWhen = (instant: Instant) =>
  inGuyana(instant).year() === inGuyana(serverNow()).year()
    ? formatInstant(instant)
    : `${formatDate(guyanaDate(instant))}, ${formatTime(instant)}`
