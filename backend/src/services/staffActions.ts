import { eq, or, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { preparedInsert } from '../gateways/preparedWrite'
import type { BookingRow } from '../models/bookings'
import { staffActions } from '../models/staffActions'
import { users } from '../models/users'
import { newId } from '../utils/ids'
import type { Context, Transaction } from './dependencies'

export const nameOfUser = sql<string | null>`${users}.first_name || ' ' || ${users}.last_name`

const insertAction = preparedInsert('insert_staff_action', staffActions)

export const recordAction = async (tx: Transaction, action: Omit<typeof staffActions.$inferInsert, 'id' | 'createdAt'>) => {
  await insertAction(tx, { ...action, id: newId(), createdAt: tx.clock.now() })
}

const actionsOn = prepared('staff_actions_on', (db) => db
  .select({ action: staffActions.action, reason: staffActions.reason, by: nameOfUser, createdAt: staffActions.createdAt })
  .from(staffActions)
  .leftJoin(users, eq(users.id, staffActions.staffId))
  .where(or(eq(staffActions.bookingId, sql.placeholder('id')), eq(staffActions.userId, sql.placeholder('userId'))))
  .orderBy(staffActions.seq))

/** Those on the booking and on its renter's account, oldest first. */
export const readActions = (context: Context, { id, userId }: Pick<BookingRow, 'id' | 'userId'>) => actionsOn(context, { id, userId })
