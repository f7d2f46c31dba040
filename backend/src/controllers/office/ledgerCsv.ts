import type { api } from '@rental/contract'
import { addMs, DAY_MS, GUYANA_OFFSET_MINUTES, guyanaInstant } from '@rental/rules'
import { stringify } from 'csv-stringify/sync'
import { and, eq, lt, sql } from 'drizzle-orm'
import { Readable } from 'node:stream'
import { prepared } from '../../gateways/database'
import { longRead } from '../../gateways/longRead'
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

const CELLS = {
  time: sql`to_char(${ledger.createdAt} at time zone make_interval(mins => ${GUYANA_OFFSET_MINUTES}), 'YYYY-MM-DD HH24:MI:SS')`,
  kind: ledger.kind,
  purpose: ledger.purpose,
  amount: ledger.amount,
  state: movementState,
  invoice: receipts.number,
  renter: sql`coalesce(${receipts.renterName}, (select ${nameOfUser} from ${users} where ${users.id} = ${bookings.userId}))`,
  plate: cars.plate,
  booking: bookings.id,
  movement: ledger.id,
  message: ledgerOutcomes.message,
}

const COLUMNS = Object.keys(CELLS) as (keyof typeof CELLS)[]

const movementsAfter = prepared('ledger_batch', (db) =>
  longRead(db)
    .select({
      seq: ledger.seq,
      createdAt: sql<string>`${ledger.createdAt}::text`,
      // One array is read several times faster than a column for each cell.
      cells: sql<(string | number | null)[]>`json_build_array(${sql.join(Object.values(CELLS), sql`, `)})`,
    })
    .from(ledger)
    .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, ledger.id))
    .leftJoin(bookings, eq(bookings.id, ledger.bookingId))
    .leftJoin(receipts, eq(receipts.bookingId, ledger.bookingId))
    .leftJoin(cars, eq(cars.id, bookings.carId))
    .where(
      and(
        sql`(${ledger.createdAt}, ${ledger.seq}) > (${placeholder('createdAt')}, ${placeholder('seq')})`,
        lt(ledger.createdAt, placeholder('until')),
      ),
    )
    .orderBy(ledger.createdAt, ledger.seq)
    .limit(BATCH),
)

async function* csvChunks(context: Context, from: Date, until: Date) {
  // The byte order mark tells spreadsheets that names are in UTF-8.
  yield stringify([COLUMNS.map((column) => t(`office.csv.${column}`))], { bom: true, record_delimiter: 'windows' })
  let last: { createdAt: Date | string; seq: number } | undefined = { createdAt: from, seq: 0 }
  while (last) {
    const rows = await movementsAfter(context, { createdAt: last.createdAt, seq: last.seq, until })
    yield stringify(
      rows.map((row) => row.cells),
      { escape_formulas: true, quoted_match: /[;\t\r\n]/, record_delimiter: 'windows' },
    )
    last = rows[BATCH - 1]
  }
}

export const exportLedger: Controller<typeof api.ledgerCsv> = async (
  deps,
  _caller,
  { query: { from = '2000-01-01', to = '2199-12-31' } },
) => {
  if (to < from) {
    throw invalid({ to: t('office.csv.backwards') })
  }
  const chunks = csvChunks(deps, guyanaInstant(from), addMs(guyanaInstant(to), DAY_MS))
  return new FileReply(Readable.from(chunks, { objectMode: false }), {
    'Content-Disposition': 'attachment; filename="ledger.csv"',
  })
}
