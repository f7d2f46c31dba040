import { DOCUMENT_KINDS } from '@rental/contract'
import { date, index, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'
import { users } from './users'

export const identityDocuments = pgTable('identity_documents', {
  id: id(),
  userId: text().notNull().references(() => users.id, { onDelete: 'cascade' }),
  kind: text({ enum: DOCUMENT_KINDS }).notNull(),
  imageKey: text().notNull(),
  licenseNumber: text(),
  licenseExpiry: date(),
  uploadedAt: instant().notNull(),
}, (table) => [index().on(table.userId)])
