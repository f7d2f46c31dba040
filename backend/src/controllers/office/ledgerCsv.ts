import type { api } from '@rental/contract'
import { addMs, DAY_MS, GUYANA_OFFSET_MINUTES, guyanaInstant } from '@rental/rules'
import { stringify } from 'csv-stringify/sync'
import { and, eq, lt, sql } from 'drizzle-orm'
import { Readable } from 'node:stream'
import { prepared } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { bookings } from '../../models/bookings'
import { cars } from '../../models/catalog'
import { ledger, ledgerOutcomes, movementState } from '../../models/ledger'
import { receipts } from '../../models/receipts'
import { users } from '../../models/users'
import type { Context } from '../../services/dependencies'
import { nameOfUser } from '../../services/staffActions'
import { invalid } from '../../utils/refusal'
import { FileReply } from '../../utils/replies'
import type { Controller } from '../controller'

const { placeholder } = sql

const BATCH = 1000
const COLUMNS = ['time', 'kind', 'purpose', 'amount', 'state', 'invoice', 'renter', 'plate', 'booking', 'movement', 'message'] as const

const movementsAfter = prepared('ledger_batch', (db) => db
  .select({
    seq: ledger.seq,
    // As text: it only marks where the next batch begins.
    createdAt: sql<string>`${ledger.createdAt}::text`,
    time: sql<string>`to_char(${ledger.createdAt} at time zone make_interval(mins => ${GUYANA_OFFSET_MINUTES}), 'YYYY-MM-DD HH24:MI:SS')`,
    kind: ledger.kind,
    purpose: ledger.purpose,
    amount: ledger.amount,
    state: movementState,
    invoice: receipts.number,
    renter: sql<string | null>`coalesce(${receipts.renterName}, ${nameOfUser})`,
    plate: cars.plate,
    booking: bookings.id,
    movement: ledger.id,
    message: ledgerOutcomes.message,
  })
  .from(ledger)
  .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, ledger.id))
  .leftJoin(bookings, eq(bookings.id, ledger.bookingId))
  .leftJoin(receipts, eq(receipts.bookingId, ledger.bookingId))
  .leftJoin(cars, eq(cars.id, bookings.carId))
  .leftJoin(users, eq(users.id, bookings.userId))
  .where(and(sql`(${ledger.createdAt}, ${ledger.seq}) > (${placeholder('createdAt')}, ${placeholder('seq')})`, lt(ledger.createdAt, placeholder('until'))))
  .orderBy(ledger.createdAt, ledger.seq)
  .limit(BATCH))

async function* csvChunks(context: Context, from: Date, until: Date) {
  // The byte order mark tells spreadsheets that names are in UTF-8.
  yield stringify([COLUMNS.map((column) => t(`office.csv.${column}`))], { bom: true, record_delimiter: 'windows' })
  let last: { createdAt: Date | string, seq: number } | undefined = { createdAt: from, seq: 0 }
  while (last) {
    const rows = await movementsAfter(context, { ...last, until })
    yield stringify(rows.map((row) => COLUMNS.map((column) => row[column])), { escape_formulas: true, quoted_match: /[;\t\r\n]/, record_delimiter: 'windows' })
    last = rows[BATCH - 1]
  }
}

export const exportLedger: Controller<typeof api.ledgerCsv> = async (deps, _caller, { query: { from = '2000-01-01', to = '2199-12-31' } }) => {
  if (to < from) {
    throw invalid({ to: t('office.csv.backwards') })
  }
  const chunks = csvChunks(deps, guyanaInstant(from), addMs(guyanaInstant(to), DAY_MS))
  return new FileReply(Readable.from(chunks, { objectMode: false }), { 'Content-Disposition': 'attachment; filename="ledger.csv"' })
}
