import { eq } from 'drizzle-orm'
import type { Db } from '../../../backend/src/db/database'
import { bookings } from '../../../backend/src/models/bookings'
import { ledger, ledgerOutcomes } from '../../../backend/src/models/ledger'
import { receipts } from '../../../backend/src/models/receipts'

export const groupBy = <Item, Key>(items: Item[], keyOf: (item: Item) => Key) => {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? []
    group.push(item)
    groups.set(keyOf(item), group)
  }
  return groups
}

/** What the server stored, which the checks compare with the records of the renters, the bank and the cars. */
export const readStoredData = async (db: Db) => {
  const rows = await db
    .select({ booking: bookings, closedAt: receipts.issuedAt, invoice: receipts.number })
    .from(bookings)
    .leftJoin(receipts, eq(receipts.bookingId, bookings.id))
  const { id, kind, amount, bookingId, attemptId, purpose } = ledger
  return {
    bookings: new Map(rows.map(({ booking, ...closing }) => [booking.id, { ...booking, ...closing }])),
    movements: await db
      .select({ id, kind, amount, bookingId, attemptId, purpose, succeeded: ledgerOutcomes.succeeded })
      .from(ledger)
      .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, id)),
  }
}

export type StoredData = Awaited<ReturnType<typeof readStoredData>>
