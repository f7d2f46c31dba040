import { calendarDate, withoutInvisibles } from '@rental/contract'
import { addMs, DAY_MS, guyanaInstant, MINUTE_MS } from '@rental/rules'
import moment from 'moment'
import { t } from '@/lang/i18n'

export const NO_FILTERS = { date: '', time: '', lastDate: '', invoice: '' }

export type TypedFilters = typeof NO_FILTERS

const TIME_SPELLINGS = ['h:mma', 'hh:mma', 'hmma', 'ha', 'H:mm', 'HH:mm', 'HHmm']

/** Reads `3:10 PM`, `3.10pm`, `3 p.m.` and `15:10` as `HH:mm`. */
const readTime = (typed: string) => {
  const text = typed.replace(/(?<=\d)[.h](?=\d)/i, ':').replace(/[\s.]/g, '')
  const time = moment.utc(text, TIME_SPELLINGS, true)
  return time.isValid() ? time.format('HH:mm') : undefined
}

const readInvoiceNumber = (typed: string) => Number(/^\D*0*(\d{1,9})$/.exec(typed.replace(/[\s,]/g, ''))?.[1])

const span = (from: Date, lastStart: Date, lengthMs: number) => ({
  from: from.toISOString(),
  to: addMs(lastStart, lengthMs - 1).toISOString(),
})

/** A date is that whole day, and with a time that one minute. A last date stretches either to the end of its day. */
const periodOf = (date?: string, time?: string, lastDate?: string) => {
  if (!date) {
    return { to: lastDate && addMs(guyanaInstant(lastDate), DAY_MS - 1).toISOString() }
  }
  const from = guyanaInstant(date, time)
  return time && !lastDate ? span(from, from, MINUTE_MS) : span(from, guyanaInstant(lastDate ?? date), DAY_MS)
}

/** What to search for. A field that cannot be read is left out, and has an error. */
export const readFilters = (filters: TypedFilters) => {
  const typed = (name: keyof TypedFilters) => withoutInvisibles(filters[name]).trim()
  const date = calendarDate.safeParse(typed('date')).data
  const lastDate = calendarDate.safeParse(typed('lastDate')).data
  const time = readTime(typed('time'))
  const invoice = readInvoiceNumber(typed('invoice')) || undefined
  const backwards = Boolean(date && lastDate && lastDate < date)

  const errors: Partial<TypedFilters> = {}
  for (const [name, value] of Object.entries({ date, time, lastDate, invoice }) as [keyof TypedFilters, unknown][]) {
    if (typed(name) && !value) {
      errors[name] = t(`office.bookings.unreadable.${name === 'lastDate' ? 'date' : name}`)
    }
  }
  if (time && !date) {
    errors.time = t('office.bookings.timeNeedsDate')
  }
  if (backwards) {
    errors.lastDate = t('office.ledger.backwards')
  }
  return { search: { invoice, ...periodOf(date, time, backwards ? undefined : lastDate) }, errors }
}
