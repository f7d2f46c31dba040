import { and, desc, eq } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { staffActions } from '../models/staffActions'
import { newId } from '../utils/ids'
import { first } from '../utils/rows'

export const insertStaffAction = async (
  { db }: TransactionScope,
  action: Omit<typeof staffActions.$inferInsert, 'id'>,
) => {
  await db.insert(staffActions).values({ ...action, id: newId() })
}

export const findLastSuspension = async ({ db }: DbScope, userId: string) =>
  first(
    await db
      .select()
      .from(staffActions)
      .where(and(eq(staffActions.userId, userId), eq(staffActions.action, 'suspend')))
      .orderBy(desc(staffActions.seq))
      .limit(1),
  )
