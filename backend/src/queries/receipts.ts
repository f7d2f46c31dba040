import { eq, inArray, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { bookings } from '../models/bookings'
import { receipts, serials, type ReceiptRow } from '../models/receipts'
import { first, found } from '../utils/rows'
import { fullNameOf } from './users'

type NewReceipt = Omit<typeof receipts.$inferInsert, 'number' | 'renterName'>

/** Gives it the next serial number, for which every other receipt waits until this transaction ends. */
export const insertReceipt = async ({ db }: TransactionScope, receipt: NewReceipt, renterId: string | null) => {
  const taken = await db
    .insert(serials)
    .values({ name: 'receipt', last: 1 })
    .onConflictDoUpdate({ target: serials.name, set: { last: sql`${serials.last} + 1` } })
    .returning()
  const numbered = { ...receipt, number: found(taken).last, renterName: fullNameOf(renterId) }
  return found(await db.insert(receipts).values(numbered).returning())
}

export const findReceipt = async ({ db }: DbScope, bookingId: string) =>
  first(await db.select().from(receipts).where(eq(receipts.bookingId, bookingId)))

export const updateReceipt = async ({ db }: TransactionScope, bookingId: string, changes: Partial<ReceiptRow>) =>
  found(await db.update(receipts).set(changes).where(eq(receipts.bookingId, bookingId)).returning())

export const anonymiseReceipts = async ({ db }: DbScope, userId: string) => {
  const theirBookings = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId))
  await db.update(receipts).set({ renterName: null }).where(inArray(receipts.bookingId, theirBookings))
}
