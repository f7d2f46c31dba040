import type { api } from '@rental/contract'
import { addMs, DAY_MS, guyanaInstant } from '@rental/rules'
import { stringify } from 'csv-stringify/sync'
import { Readable } from 'node:stream'
import { t } from '../lang/i18n'
import { listLedgerForExport, type LedgerPosition } from '../queries/ledger'
import type { Context } from '../services/dependencies'
import { invalid } from '../utils/refusal'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

const BATCH = 1000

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

async function* csvChunks(context: Context, from: Date, until: Date) {
  const headings = COLUMNS.map((column) => t(`office.csv.${column}`))
  // The byte order mark tells spreadsheets that names are in UTF-8.
  yield stringify([headings], { bom: true, record_delimiter: 'windows' })
  let after: LedgerPosition | undefined = { createdAt: from, seq: 0 }
  while (after) {
    const rows = await listLedgerForExport(context, after, until, BATCH)
    const cells = rows.map((row) => COLUMNS.map((column) => row[column]))
    yield stringify(cells, { escape_formulas: true, quoted_match: /[;\t\r\n]/, record_delimiter: 'windows' })
    after = rows[BATCH - 1]
  }
}

export const exportCsv: Controller<typeof api.ledgerCsv> = async (deps, _caller, { query }) => {
  const { from = '2000-01-01', to = '2199-12-31' } = query
  if (to < from) {
    throw invalid({ to: t('office.csv.backwards') })
  }
  const chunks = csvChunks(deps, guyanaInstant(from), addMs(guyanaInstant(to), DAY_MS))
  const headers = { 'Content-Disposition': 'attachment; filename="ledger.csv"' }
  return new FileReply(Readable.from(chunks, { objectMode: false }), headers)
}
