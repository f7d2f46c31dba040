import { desc, eq, max, min, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { documentLooks } from '../models/documentLooks'
import { users } from '../models/users'
import { fullNameSql } from './users'

/** A sign-up's review is no look: its decision records who saw the photos. */
export const insertDocumentLook = async ({ db }: DbScope, userId: string | null, staffId: string, at: Date) => {
  await db.execute(sql`
    insert into ${documentLooks} (user_id, staff_id, looked_at)
    select id, ${staffId}, ${at} from ${users} where id = ${userId} and status <> 'pending' for key share
  `)
}

/** Latest first. What one person saw within a minute is one look. */
export const listDocumentLooks = ({ db }: DbScope, userId: string) =>
  db
    .select({ by: fullNameSql, at: sql`${min(documentLooks.lookedAt)}`.mapWith(documentLooks.lookedAt) })
    .from(documentLooks)
    .leftJoin(users, eq(users.id, documentLooks.staffId))
    .where(eq(documentLooks.userId, userId))
    .groupBy(users.id, sql`date_trunc('minute', ${documentLooks.lookedAt})`)
    .orderBy(desc(max(documentLooks.seq)))
