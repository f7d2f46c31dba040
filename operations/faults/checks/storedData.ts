import { and, eq } from 'drizzle-orm'
import type { Db } from '../../../backend/src/db/database'
import { attempts } from '../../../backend/src/models/attempts'
import { bookings } from '../../../backend/src/models/bookings'
import { cars } from '../../../backend/src/models/cars'
import { claimEvents, claims } from '../../../backend/src/models/claims'
import { inspections } from '../../../backend/src/models/inspections'
import { invoices } from '../../../backend/src/models/invoices'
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

const readTables = async (db: Db) => {
  const rows = await db
    .select({ booking: bookings, closedAt: receipts.issuedAt, invoice: receipts.number })
    .from(bookings)
    .leftJoin(receipts, eq(receipts.bookingId, bookings.id))
  const checkIns = await db
    .select({ bookingId: inspections.bookingId, plate: cars.plate })
    .from(inspections)
    .innerJoin(cars, eq(cars.id, inspections.carId))
    .where(eq(inspections.phase, 'check_in'))
  const { id, kind, amount, bookingId, claimId, attemptId, purpose } = ledger
  return {
    bookings: new Map(rows.map(({ booking, ...closing }) => [booking.id, { ...booking, ...closing }])),
    checkIns: groupBy(checkIns, ({ bookingId }) => bookingId),
    movements: await db
      .select({
        id,
        kind,
        amount,
        bookingId,
        claimId,
        attemptId,
        attemptKey: attempts.key,
        purpose,
        succeeded: ledgerOutcomes.succeeded,
      })
      .from(ledger)
      .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, id))
      .leftJoin(attempts, eq(attempts.id, attemptId)),
    claims: await db
      .select({
        id: claims.id,
        kind: claims.kind,
        state: claims.state,
        amount: claims.amount,
        disputed: claimEvents.seq,
      })
      .from(claims)
      .leftJoin(claimEvents, and(eq(claimEvents.claimId, claims.id), eq(claimEvents.event, 'disputed'))),
    invoices: await db.select().from(invoices),
  }
}

/** What the server stored, as of one moment. The checks compare it with the records of the renters, bank and cars. */
export const readStoredData = (db: Db) => db.transaction(readTables, { isolationLevel: 'repeatable read' })

export type StoredData = Awaited<ReturnType<typeof readStoredData>>
