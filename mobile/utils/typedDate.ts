import type { CalendarDate } from '@rental/rules'
import moment from 'moment'

const DAY_FIRST = 'DD/MM/YYYY'

// Two-digit years and a month's number before the day are left out, since they can be read two ways.
const SPELLINGS = [DAY_FIRST, 'D/M/YYYY', 'DD/M/YYYY', 'D/MM/YYYY', 'DDMMYYYY', 'YYYY/MM/DD', 'YYYY/M/D'].concat(
  ['D', 'DD', 'Do'].flatMap((day) =>
    ['MMM', 'MMMM'].flatMap((month) => [`${day}/${month}/YYYY`, `${month}/${day}/YYYY`]),
  ),
)

export const readTypedDate = (typed: string): CalendarDate | null => {
  const parts = typed.toLowerCase().split(/[\s/.,-]+/)
  const date = moment.utc(parts.filter(Boolean).join('/'), SPELLINGS, true)
  return date.isValid() ? date.format('YYYY-MM-DD') : null
}

export const writeTypedDate = (date: CalendarDate) => moment.utc(date, 'YYYY-MM-DD').format(DAY_FIRST)

/** A number pad has no slash, so one is put in before the digit that starts the month or the year. */
export const withDateSlashes = (typed: string) => typed.replace(/^(\d{2}|\d{1,2}\/\d{2})(\d)$/, '$1/$2')
