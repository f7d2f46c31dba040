import { pgTable } from 'drizzle-orm/pg-core'
import { id } from './columns'

/** A digest of each key with which a stored photo may be encrypted. There are several only during a change of key. */
export const photoKeys = pgTable('photo_keys', { id: id() })
