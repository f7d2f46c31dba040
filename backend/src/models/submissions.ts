import { DOCUMENT_KINDS } from '@rental/contract'
import { sql, type SQLWrapper } from 'drizzle-orm'
import { boolean, date, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { id, instant, sequence } from './columns'
import { users } from './users'

/** One set of documents sent for review, with the decision on it. */
export const submissions = pgTable(
  'submissions',
  {
    id: id(),
    seq: sequence(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    submittedAt: instant().notNull(),
    /** Null while it waits. */
    approved: boolean(),
    reason: text(),
    decidedBy: text().references(() => users.id, { onDelete: 'set null' }),
    decidedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.seq),
    index().on(table.decidedBy),
    index('submissions_queue')
      .on(table.submittedAt, table.seq)
      .where(sql`${table.approved} is null`),
    uniqueIndex('submissions_one_waiting')
      .on(table.userId)
      .where(sql`${table.approved} is null`),
  ],
)

/** A licence number without the case and separators in which two typings of it may differ. */
export const bareLicenseNumber = (number: SQLWrapper | string) => sql`upper(translate(${number}, ' -./_#', ''))`

export const identityDocuments = pgTable(
  'identity_documents',
  {
    id: id(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    submissionId: text()
      .notNull()
      .references(() => submissions.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    imageKey: text().notNull(),
    licenseNumber: text(),
    licenseExpiry: date(),
    uploadedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.submissionId),
    index('identity_documents_license').on(bareLicenseNumber(table.licenseNumber)),
  ],
)

/** Keyed digests of the licence numbers of suspended renters who deleted their accounts. */
export const suspendedLicenses = pgTable('suspended_licenses', { digest: text().primaryKey() })
