import { index, pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from './columns'
import { users } from './users'

export const uploads = pgTable('uploads', {
  imageKey: text().primaryKey(),
  ownerId: text().references(() => users.id, { onDelete: 'set null' }),
  /** Null until the photo is attached. */
  usedAs: text({ enum: ['document', 'inspection', 'car'] }),
  createdAt: instant().notNull(),
}, (table) => [index().on(table.ownerId)])

export type PhotoUse = NonNullable<typeof uploads.$inferSelect['usedAs']>
