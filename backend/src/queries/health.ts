import { sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'

export const pingDatabase = async ({ db }: DbScope) => {
  await db.execute(sql`select 1`)
}
