import type { api } from '@rental/contract'
import { addMs, DAY_MS, guyanaInstant } from '@rental/rules'
import { t } from '../lang/i18n'
import { listLedgerForExport } from '../queries/ledger'
import { csvDownload, inBatches } from '../utils/csv'
import { invalid } from '../utils/refusal'
import type { Controller } from './controller'

const COLUMNS = [
  'time',
  'kind',
  'purpose',
  'amount',
  'state',
  'invoice',
  'renter',
  'plate',
  'booking',
  'movement',
  'message',
  'verdict',
] as const

export const exportCsv: Controller<typeof api.ledgerCsv> = async (deps, _caller, { query }) => {
  const { from = '2000-01-01', to = '2199-12-31' } = query
  if (to < from) {
    throw invalid({ to: t('office.csv.backwards') })
  }
  const until = addMs(guyanaInstant(to), DAY_MS)
  const rows = inBatches({ createdAt: guyanaInstant(from), seq: 0 }, (after, take) =>
    listLedgerForExport(deps, after, until, take),
  )
  return csvDownload('ledger', COLUMNS, (column) => t(`office.csv.${column}`), rows)
}
