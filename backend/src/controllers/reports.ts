import type { api } from '@rental/contract'
import { monthPeriod } from '@rental/rules'
import type { en } from '../lang/en'
import { t } from '../lang/i18n'
import { getBalanceTotal, listBalances, listInvoicesForExport, type Month } from '../queries/reports'
import type { Context } from '../services/dependencies'
import { reportFleet, reportVat } from '../services/office/monthEnd'
import { csvDownload, inBatches } from '../utils/csv'
import type { Controller } from './controller'

const BALANCES_SHOWN = 200
const FIRST_BALANCE = { invoice: 0 }

const ACTIVITY = ['rentals', 'hours', 'usePercent', 'revenue', 'claims'] as const
const DOCUMENT = ['date', 'number', 'kind', 'credits', 'sale', 'renterName', 'company', 'vatNumber'] as const

const COLUMNS = {
  vat: [...DOCUMENT, 'plate', 'bookingId', 'net', 'tax', 'total'],
  cars: ['plate', 'model', ...ACTIVITY],
  stations: ['name', ...ACTIVITY],
  balances: ['date', 'invoice', 'renterName', 'email', 'phone', 'plate', 'bookingId', 'amount'],
} as const

export const showVat: Controller<typeof api.vatReport> = async (deps, _caller, { query }) => {
  const { net, tax, total } = (await reportVat(deps, monthPeriod(query.month))).vat
  return { net, tax, total }
}

export const showMonthEnd: Controller<typeof api.monthEnd> = async (deps, _caller, { query }) => {
  const month = monthPeriod(query.month)
  return {
    ...(await reportVat(deps, month)),
    ...(await reportFleet(deps, month)),
    balances: { ...(await getBalanceTotal(deps)), oldest: await listBalances(deps, FIRST_BALANCE, BALANCES_SHOWN) },
  }
}

// Looked up once, as a month can have many thousands of rows.
const TITLES = { invoice: t('invoices.titles.invoice'), credit_note: t('invoices.titles.credit_note') }
const SALES = { rental: t('reports.sales.rental'), claim: t('reports.sales.claim') }

const documentsOf = (context: Context, { startAt, endAt }: Month) =>
  inBatches({ issuedAt: startAt, number: 0 }, async (after, take) =>
    (await listInvoicesForExport(context, after, endAt, take)).map((row) => ({
      ...row,
      kind: TITLES[row.kind],
      sale: row.claimId ? SALES.claim : SALES.rental,
    })),
  )

const headingOf = (column: keyof typeof en.reports.csv) => t(`reports.csv.${column}`)

export const exportCsv: Controller<typeof api.monthEndCsv> = async (deps, _caller, { query }) => {
  const month = monthPeriod(query.month)
  const name = `${query.table}-${query.month}`
  switch (query.table) {
    case 'vat':
      return csvDownload(name, COLUMNS.vat, headingOf, documentsOf(deps, month))
    case 'cars':
      return csvDownload(name, COLUMNS.cars, headingOf, [(await reportFleet(deps, month)).cars])
    case 'stations':
      return csvDownload(name, COLUMNS.stations, headingOf, [(await reportFleet(deps, month)).stations])
    case 'balances': {
      const balances = inBatches(FIRST_BALANCE, (after, take) => listBalances(deps, after, take))
      return csvDownload(name, COLUMNS.balances, headingOf, balances)
    }
  }
}
