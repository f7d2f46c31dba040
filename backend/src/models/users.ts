import type { SavedCard } from '@rental/contract'
import { USER_ROLES, USER_STATUSES } from '@rental/rules'
import { bigint, boolean, date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'

export const users = pgTable(
  'users',
  {
    id: id(),
    email: text().notNull().unique(),
    /** The user has typed a code that went to `email`. Until then the address may be a stranger's. */
    emailConfirmed: boolean().notNull().default(false),
    /** Staff typed `email`, and its owner has yet to confirm it. Until then it resets no password. */
    emailSetByStaff: boolean().notNull().default(false),
    /** Replaces a confirmed `email` once it is confirmed itself. */
    pendingEmail: text(),
    passwordHash: text().notNull(),
    /** Of a staff member's authenticator. It is set up once `totpLastStep` is set. */
    totpSeed: text(),
    /** The 30-second step of the last code accepted. */
    totpLastStep: bigint({ mode: 'number' }),
    firstName: text().notNull(),
    lastName: text().notNull(),
    phone: text().notNull(),
    birthDate: date().notNull(),
    role: text({ enum: USER_ROLES }).notNull(),
    status: text({ enum: USER_STATUSES }).notNull(),
    rejectReason: text(),
    submittedAt: instant(),
    /** As promised when the documents were sent, whatever holidays are entered later. */
    reviewBy: instant(),
    reviewedAt: instant(),
    /** A renewed licence waits for review, while the account stays approved on the old one. */
    renewing: boolean().notNull().default(false),
    /** On an approved account, of the licence that was approved. Before that, of the one that was sent. */
    licenseExpiry: date(),
    /** The expiry date of which the user was last reminded. */
    remindedOfExpiry: date(),
    /** The name that was compared with the ID. */
    validatedName: text(),
    /** The processor's token for the saved card. */
    paymentCustomerId: text(),
    card: jsonb().$type<SavedCard>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.role),
    index().on(table.licenseExpiry),
    index().on(table.createdAt, table.id),
    index().on(table.status),
  ],
)

export type UserRow = typeof users.$inferSelect
