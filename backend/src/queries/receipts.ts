import { eq, inArray } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { bookings } from '../models/bookings'
import { receipts, type ReceiptRow } from '../models/receipts'
import { first, found } from '../utils/rows'

export const insertReceipt = async ({ db }: TransactionScope, receipt: typeof receipts.$inferInsert) => {
  await db.insert(receipts).values(receipt)
}

export const findReceipt = async ({ db }: DbScope, bookingId: string) =>
  first(await db.select().from(receipts).where(eq(receipts.bookingId, bookingId)))

export const updateReceipt = async ({ db }: TransactionScope, bookingId: string, changes: Partial<ReceiptRow>) =>
  found(await db.update(receipts).set(changes).where(eq(receipts.bookingId, bookingId)).returning())

export const anonymiseReceipts = async ({ db }: DbScope, userId: string) => {
  const theirBookings = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId))
  await db.update(receipts).set({ renterName: null, company: null }).where(inArray(receipts.bookingId, theirBookings))
}
