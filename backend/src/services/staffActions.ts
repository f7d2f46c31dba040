import { eq, or, sql } from 'drizzle-orm'
import type { BookingRow } from '../models/bookings'
import { staffActions } from '../models/staffActions'
import { users } from '../models/users'
import { newId } from '../utils/ids'
import type { Context, Transaction } from './dependencies'

export const nameOfUser = sql<string | null>`${users}.first_name || ' ' || ${users}.last_name`

export const recordAction = async (tx: Transaction, action: Omit<typeof staffActions.$inferInsert, 'id' | 'createdAt'>) => {
  await tx.db.insert(staffActions).values({ ...action, id: newId(), createdAt: tx.clock.now() })
}

/** Those on the booking and on its renter's account, oldest first. */
export const readActions = ({ db }: Context, { id, userId }: Pick<BookingRow, 'id' | 'userId'>) => db
  .select({ action: staffActions.action, reason: staffActions.reason, by: nameOfUser, createdAt: staffActions.createdAt })
  .from(staffActions)
  .leftJoin(users, eq(users.id, staffActions.staffId))
  .where(or(eq(staffActions.bookingId, id), userId ? eq(staffActions.userId, userId) : undefined))
  .orderBy(staffActions.seq)
