import type { SavedCard } from '@rental/contract'
import { USER_ROLES, USER_STATUSES } from '@rental/rules'
import { date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'

export const users = pgTable('users', {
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
  /** Of the licence that was last approved. */
  licenseExpiry: date(),
  /** The name that was compared with the ID. */
  validatedName: text(),
  /** The processor's token for the saved card. */
  paymentCustomerId: text(),
  card: jsonb().$type<SavedCard>(),
  createdAt: instant().notNull(),
}, (table) => [index().on(table.role)])

export const sessions = pgTable('sessions', {
  id: id(),
  userId: text().notNull().references(() => users.id, { onDelete: 'cascade' }),
  createdAt: instant().notNull(),
}, (table) => [index().on(table.userId)])

export type UserRow = typeof users.$inferSelect
