import { PHOTO_ADVICE } from '@rental/contract'
import { sql } from 'drizzle-orm'
import { index, pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from './columns'
import { users } from './users'

export const uploads = pgTable(
  'uploads',
  {
    imageKey: text().primaryKey(),
    ownerId: text().references(() => users.id, { onDelete: 'set null' }),
    /** Null until the photo is attached. */
    usedAs: text({ enum: ['document', 'inspection', 'help', 'claim', 'car'] }),
    advice: text({ enum: PHOTO_ADVICE }),
    /** A digest of the owner, the idempotency key and the file, by which a retry finds its first try. */
    fingerprint: text().unique(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.usedAs),
    index('uploads_unattached')
      .on(table.createdAt)
      .where(sql`${table.usedAs} is null`),
  ],
)

/** Files that belong to no upload: about to be written, or still to be removed. So a crash forgets no file. */
export const strayPhotos = pgTable(
  'stray_photos',
  {
    imageKey: text().primaryKey(),
    /** In steady time. */
    removeAt: instant().notNull(),
  },
  (table) => [index().on(table.removeAt)],
)

export type PhotoUse = NonNullable<(typeof uploads.$inferSelect)['usedAs']>
