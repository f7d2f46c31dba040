import { sql } from 'drizzle-orm'
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant, sequence } from './columns'
import { pushTokens } from './sessions'
import { users } from './users'

/** An email's words, all plain text. The greeting, the layout and the support number are added when it is sent. */
export interface EmailContent {
  subject: string
  heading: string
  /** Puts a badge above the heading. */
  tone?: 'good' | 'warning'
  paragraphs: string[]
  /** Words or digits that must stand out, such as an agent's reason or a code. */
  callout?: { label: string; text: string; large?: boolean }
  rows?: { label: string; value: string; strong?: boolean }[]
  steps?: string[]
  afterword?: string[]
  photos?: { label: string; imageKey: string }[]
  /** The number of an invoice or credit note, whose PDF is attached. */
  invoice?: number
  /** It tells a stranger nothing. Without this, an unconfirmed address is told only that there is news in the app. */
  forAnyAddress?: true
  /** A first name that an agent has seen, by which an unconfirmed address may be greeted. */
  reviewedFirstName?: string
}

export interface PushContent {
  title: string
  body: string
  /** The booking that a tap opens. */
  bookingId?: string
  /** The button that the phone puts on the push. */
  action?: 'running_late'
  /** A reminder is soon untrue, so it does not wait long for a phone that is off. */
  reminder?: true
}

/** Messages still to be delivered. A row goes as soon as it is sent. */
export const outbox = pgTable(
  'outbox',
  {
    id: id(),
    seq: sequence(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: jsonb('letter').$type<EmailContent>(),
    /** Null sends the email to whatever address the account has when it goes. */
    address: text(),
    push: jsonb().$type<PushContent>(),
    /** A push has a row for each phone, so a retry reaches only the one that missed it. */
    pushToken: text().references(() => pushTokens.token, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    /** In steady time. Null once we have given up. */
    dueAt: instant().default(sql`'epoch'`),
    /** In steady time. Until then, a process is sending it. */
    leasedUntil: instant()
      .notNull()
      .default(sql`'epoch'`),
    attempts: integer().notNull().default(0),
    lastError: text(),
  },
  (table) => [
    index().on(table.userId),
    index()
      .on(table.pushToken)
      .where(sql`${table.pushToken} is not null`),
    index('outbox_mail_due')
      .on(table.dueAt, table.seq)
      .where(sql`${table.email} is not null`),
    index('outbox_push_due')
      .on(table.dueAt, table.seq)
      .where(sql`${table.push} is not null`),
    index('outbox_failed')
      .on(table.seq)
      .where(sql`${table.lastError} is not null`),
    index('outbox_given_up')
      .on(table.createdAt)
      .where(sql`${table.dueAt} is null`),
  ],
)

/**
 * Pushes that the relay accepted. Only its receipt, ready some minutes later, tells whether the phone still has the
 * app.
 */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: id(),
    token: text()
      .notNull()
      .references(() => pushTokens.token, { onDelete: 'cascade' }),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.dueAt), index().on(table.token)],
)
