import { sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'

export const pingDatabase = async ({ db }: DbScope) => {
  await db.execute(sql`select 1`)
}

export const isReadOnly = async ({ db }: DbScope) =>
  (await db.$count(sql`(select) once`, sql`current_setting('transaction_read_only') = 'on'`)) > 0
