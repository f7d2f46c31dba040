import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, calendarDate, id, oneOf } from '../fields'
import { t } from '../lang/i18n'

export const REPORT_TABLES = ['vat', 'cars', 'stations', 'balances'] as const

export type ReportTable = (typeof REPORT_TABLES)[number]

const vatTotals = z.object({ net: amount, tax: amount, total: amount })

const issued = vatTotals.extend({ count: z.int() })

const activity = z.object({
  id,
  /** Those that began in the month. */
  rentals: z.int(),
  /** From unlock to return, inside the month. */
  hours: z.number(),
  usePercent: z.number(),
  /** Both are before VAT, and less credit notes. */
  revenue: amount,
  claims: amount,
})

const balance = z.object({
  bookingId: id,
  renterName: z.string(),
  email: z.string(),
  phone: z.string(),
  plate: z.string(),
  invoice: z.int(),
  date: calendarDate,
  amount,
})

const monthEnd = z.object({
  vat: vatTotals.extend({
    invoices: issued,
    creditNotes: issued,
    /** The part of `net` on which no VAT was charged. */
    withoutVat: amount,
  }),
  days: z.array(z.object({ date: calendarDate, net: amount })),
  cars: z.array(activity.extend({ plate: z.string(), model: z.string() })),
  stations: z.array(activity.extend({ name: z.string() })),
  /** As they stand now, whatever the month. `oldest` holds up to 200. */
  balances: z.object({ count: z.int(), total: amount, oldest: z.array(balance) }),
})

export type MonthEnd = z.input<typeof monthEnd>

const ofMonth = z.object({
  month: z
    .string(t('month'))
    .trim()
    .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, t('month')),
})

export const reportsApi = {
  vatReport: endpoint({
    method: 'get',
    path: '/admin/reports/vat',
    access: 'fleet',
    summary: "A Guyana month's invoices less its credit notes",
    query: ofMonth,
    reply: vatTotals,
  }),
  monthEnd: endpoint({
    method: 'get',
    path: '/admin/reports/month',
    access: 'fleet',
    summary: "A Guyana month's VAT, the revenue and use of each car and station, and the balances owed",
    query: ofMonth,
    reply: monthEnd,
  }),
  monthEndCsv: endpoint({
    method: 'get',
    path: '/admin/reports/month.csv',
    access: 'fleet',
    summary: 'One table of that report. `vat` has a row for each invoice and credit note',
    query: ofMonth.extend({ table: oneOf(REPORT_TABLES).default('vat') }),
    file: 'text/csv',
  }),
}
