import { withoutInvisibles, type DateOrder } from '@rental/contract'
import { formatDate } from '@rental/rules'
import moment from 'moment'
import { t } from '../../lang/i18n'

/** Only a workbook has cells that are not text. */
export type Cell = string | number | boolean | Date

export class CellProblem extends Error {}

export class UnclearDate extends CellProblem {}

/** Without case, accents, spacing and punctuation, so that two spellings of a heading or a name compare equal. */
export const bareWord = (cell: Cell) =>
  String(cell)
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase()

const tidy = (cell: Cell) => withoutInvisibles(String(cell)).normalize('NFKC').trim()

const MONTH_NAME = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i

// What a spreadsheet would run, or would store as something else than was written: a formula, a number that is long
// or starts with 0, a fraction, a date, a truth value.
const MISREAD_AS_TYPED = [
  /^[=+\-@\t\r＝＋－＠]/,
  /^(?![1-9]\d{0,10}$)[\d($.][\d\s.,:/e+%)-]*$/i,
  new RegExp(`^(\\d+[ -])?(${MONTH_NAME.source})[a-z]*([ -]?\\d+)?$`, 'i'),
  /^(true|false)$/i,
]

const needsApostrophe = (text: string) => MISREAD_AS_TYPED.some((pattern) => pattern.test(text.replace(/^'+/, '')))

/** For a CSV cell that must stay text. `readText` takes the apostrophe off again. */
export const keepAsText = (text: string) => (needsApostrophe(text) ? `'${text}` : text)

export const readText = (cell: Cell) => {
  if (cell instanceof Date) {
    throw new CellProblem(t('fleet.cells.becameDate'))
  }
  const text = String(cell).replaceAll('\r\n', '\n')
  // A spreadsheet keeps 15 digits of a number, and writes still fewer to a CSV.
  if (typeof cell === 'number' ? cell >= 1e15 : /^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    throw new CellProblem(t('fleet.cells.shortened', { text }))
  }
  return needsApostrophe(text) ? text.replace(/^'/, '') : text
}

const UNIT = /^(?:GYD ?\$?|GY? ?\$|\$) ?| ?(?:GYD|GY?\$|\$|km)$/gi
const NUMBER = /^(?<whole>[+-]?(?:[1-9]\d{0,2}(?<group>[,. '’])\d{3}(?:\k<group>\d{3})*|\d+))(?:[.,](?<fraction>\d+))?$/

/** `decimalComma` says that the file is from where 12.000 means twelve thousand. */
export const readNumber = (cell: Cell, decimalComma: boolean) => {
  if (typeof cell === 'number') {
    // A formula such as 12000 × 1.1 comes out a hair above 13,200.
    return Number(cell.toFixed(6))
  }
  const text = tidy(cell)
  const digits = text.replace(UNIT, '')
  const { whole, fraction = '0' } = NUMBER.exec(digits)?.groups ?? {}
  if (whole === undefined) {
    throw new CellProblem(t('fleet.cells.notNumber', { text }))
  }
  if (!decimalComma && /^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
    throw new CellProblem(t('fleet.cells.unclearNumber', { text }))
  }
  return Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}`)
}

const YES = ['yes', 'y', 'true', '1', 'x', 'maintenance']
const NO = ['no', 'n', 'false', '0', 'available', 'reserved', 'inuse']

export const readYesOrNo = (cell: Cell) => {
  if (![...YES, ...NO].includes(bareWord(cell))) {
    throw new CellProblem(t('fleet.cells.notYesOrNo', { text: String(cell) }))
  }
  return YES.includes(bareWord(cell))
}

const ISO_DATE = 'YYYY-MM-DD'
const CLEAR_FORMATS = ['YYYY M D', 'YYYYMMDD', 'D MMM YYYY', 'MMM D YYYY', 'YYYY MMM D']
const ORDER_FORMATS = { day_first: 'D M YYYY', month_first: 'M D YYYY' }
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d.*$/i
const FILLER = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/gi
// Spreadsheets count days from here. A date column that lost its format shows that count.
const DAY_ZERO = '1899-12-30'

/** A date's three parts with a space between: numbers without leading zeros, a short month, a year of four digits. */
const dateParts = (text: string) =>
  (
    text
      .replace(TIME_OF_DAY, '')
      .replace(FILLER, ' ')
      .match(/\d+|\p{L}+/gu) ?? []
  )
    .map((part) => (/\d/.test(part) ? String(Number(part)) : part.slice(0, 3)))
    .join(' ')
    .replace(/^(\w{1,3} \w{1,3}) (\d\d)$/, '$1 20$2')

const dateIn = (cell: Cell, order: DateOrder) => {
  if (cell instanceof Date) {
    return moment.utc(cell).format(ISO_DATE)
  }
  const text = tidy(cell)
  const date = /^[3-7]\d{4}(\.\d+)?$/.test(text)
    ? moment.utc(DAY_ZERO).add(Math.floor(Number(text)), 'days')
    : // Nobody writes the month first with points.
      [...CLEAR_FORMATS, ORDER_FORMATS[/^\d+\. ?\d+\./.test(text) ? 'day_first' : order]].reduce(
        (read, format) => (read.isValid() ? read : moment.utc(dateParts(text), format, true)),
        moment.invalid(),
      )
  return date.isValid() ? date.format(ISO_DATE) : null
}

/** The order that a date such as 31/03/2027 shows its file to use. */
export const dateOrderShownBy = (cell: Cell): DateOrder | undefined => {
  const [first = 0, second = 0] =
    /^(\d\d?) (\d\d?) \d{4}$/
      .exec(dateParts(tidy(cell)))
      ?.slice(1)
      .map(Number) ?? []
  if (first > 12 === second > 12) {
    return undefined
  }
  return first > 12 ? 'day_first' : 'month_first'
}

export const readDate = (cell: Cell, order: DateOrder | undefined) => {
  const dayFirst = dateIn(cell, order ?? 'day_first')
  const monthFirst = order ? dayFirst : dateIn(cell, 'month_first')
  const date = dayFirst ?? monthFirst
  const text = String(cell)
  if (!date) {
    throw new CellProblem(t('fleet.cells.notDate', { text }))
  }
  if (monthFirst && monthFirst !== date) {
    const readings = { dayFirst: formatDate(date), monthFirst: formatDate(monthFirst) }
    throw new UnclearDate(t('fleet.cells.unclearDate', { text, ...readings }))
  }
  return date
}
