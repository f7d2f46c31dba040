import type { SavedCard } from '@rental/contract'
import { USER_ROLES, USER_STATUSES } from '@rental/rules'
import { boolean, date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'

export const users = pgTable(
  'users',
  {
    id: id(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    phone: text().notNull(),
    birthDate: date().notNull(),
    role: text({ enum: USER_ROLES }).notNull(),
    status: text({ enum: USER_STATUSES }).notNull(),
    rejectReason: text(),
    submittedAt: instant(),
    reviewedAt: instant(),
    /** A renewed licence waits for review, while the account stays approved on the old one. */
    renewing: boolean().notNull().default(false),
    /** On an approved account, of the licence that was approved. Before that, of the one that was sent. */
    licenseExpiry: date(),
    /** The name that was compared with the ID. */
    validatedName: text(),
    /** The processor's token for the saved card. */
    paymentCustomerId: text(),
    card: jsonb().$type<SavedCard>(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.role)],
)

export const resetCodes = pgTable('reset_codes', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  digest: text().notNull(),
  expiresAt: instant().notNull(),
})

export type UserRow = typeof users.$inferSelect
