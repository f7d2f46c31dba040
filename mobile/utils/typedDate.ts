import { withoutInvisibles } from '@rental/contract'
import type { CalendarDate } from '@rental/rules'
import moment from 'moment'

const DAY_FIRST = 'DD/MM/YYYY'
const EARLIEST_YEAR = 1900

const spellings = (order: (day: string, month: string) => string, months: string[]) =>
  ['D', 'DD'].flatMap((day) => months.map((month) => order(day, month)))

const MONTH_NUMBERS = ['M', 'MM']
const MONTH_NAMES = ['MMM', 'MMMM']
const MONTHS = [...MONTH_NUMBERS, ...MONTH_NAMES]

// Two-digit years and a month's number before the day are left out, since they can be read two ways.
const SPELLINGS = [
  ...spellings((day, month) => `${day}/${month}/YYYY`, MONTHS),
  ...spellings((day, month) => `YYYY/${month}/${day}`, MONTHS),
  ...spellings((day, month) => `${month}/${day}/YYYY`, MONTH_NAMES),
  'DDMMYYYY',
  'DDMM/YYYY',
]
const MONTH_FIRST = [...spellings((day, month) => `${month}/${day}/YYYY`, MONTH_NUMBERS), 'MMDDYYYY']
const SHORT_YEAR = /^(\w+\/\w+\/\d{2}|\d{6})$/

const TIME_OF_DAY = /[t\s]\d{1,2}:\d{2}.*$/
const FILLER_WORD = /^(st|nd|rd|th|of|the|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/

/** The day, month and year in the order typed, with a slash between them. */
const tidy = (typed: string) =>
  (
    withoutInvisibles(typed)
      .normalize('NFKC')
      .toLowerCase()
      .replace(TIME_OF_DAY, '')
      .match(/\d+|[a-z]+/g) ?? []
  )
    .filter((part) => !FILLER_WORD.test(part))
    .map((part) => (part === 'sept' ? 'sep' : part))
    .join('/')

const read = (text: string, formats: string[]): CalendarDate | null => {
  const date = formats.map((format) => moment.utc(text, format, true)).find((reading) => reading.isValid())
  return date && date.year() >= EARLIEST_YEAR ? date.format('YYYY-MM-DD') : null
}

export const readTypedDate = (typed: string) => {
  const text = tidy(typed)
  // 20010526 gains a day-first date's slashes as it is keyed in. No eight digits are a date in both orders.
  return read(text, SPELLINGS) ?? read(text.replace(/^(\d\d)\/(\d\d)\/([01]\d{3})$/, '$1$2$3'), ['YYYYMMDD'])
}

/** Why a text that looks like a date is not guessed at. */
export const dateAmbiguity = (typed: string) => {
  const text = tidy(typed)
  if (readTypedDate(typed)) {
    return null
  }
  if (read(text, MONTH_FIRST)) {
    return 'monthFirst'
  }
  return SHORT_YEAR.test(text) && !/^\d{4}\//.test(text) ? 'shortYear' : null
}

export const writeTypedDate = (date: CalendarDate) => moment.utc(date, 'YYYY-MM-DD').format(DAY_FIRST)

/**
 * A number pad has no slash, so one is put in before the digit that starts the month or the year. A date that starts
 * with its year gets none, and gives the slash back where 2001 was first taken for 20 January.
 */
export const withDateSlashes = (typed: string) =>
  withoutInvisibles(typed)
    .replace(/^(?!(?:19|20|21)[2-9])(\d{2}|\d{1,2}\/\d{2})(\d)$/, '$1/$2')
    .replace(/^(19|20|21)\/(\d{2})([^\d/]|\/\d{1,2}\/)$/, '$1$2$3')
