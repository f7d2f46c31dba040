import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant, sequence } from './columns'
import { users } from './users'

/** An email's words, all plain text. The greeting, the layout and the support number are added when it is sent. */
export interface Letter {
  subject: string
  heading: string
  paragraphs: string[]
  rows?: { label: string, value: string, strong?: boolean }[]
  steps?: string[]
  afterword?: string[]
  photos?: { label: string, imageKey: string }[]
}

export interface PushNote {
  title: string
  body: string
  /** The booking that a tap opens. */
  bookingId?: string
}

export const outbox = pgTable('outbox', {
  id: id(),
  seq: sequence(),
  userId: text().notNull().references(() => users.id, { onDelete: 'cascade' }),
  letter: jsonb().$type<Letter>(),
  push: jsonb().$type<PushNote>(),
  createdAt: instant().notNull(),
}, (table) => [index().on(table.userId)])
