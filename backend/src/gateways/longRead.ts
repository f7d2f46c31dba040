import { sql } from 'drizzle-orm'
import type { Db } from './database'

/** Begins a read that may take milliseconds. As it then starts with `with`, it gets a connection of its own, and holds up no other request's reads. */
export const longRead = (db: Db) => db.with(db.$with('long_read', {}).as(sql`select`))
