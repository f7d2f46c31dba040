import type { RefusalBody, SavedCard } from '@rental/contract'
import { ATTEMPT_STATES, OPEN_ATTEMPT_STATES, type ClaimKind, type Terms } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { index, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'
import { users } from './users'

export interface BookingIntent {
  purpose: 'booking'
  bookingId: string
  carId: string
  stationId: string
  protectionPlanId: string
  startAt: string
  endAt: string
  terms: Terms
  /** Missing from an attempt that was stored before there were rental terms. */
  termsVersion?: string
}

export interface ChangeIntent extends Omit<BookingIntent, 'purpose'> {
  purpose: 'change'
  /** Tells whether the booking was altered while the bank was asked. */
  basis: string
  freeCancellationOver: boolean
}

/** What the renter gets once every step has succeeded. */
export type Intent =
  | BookingIntent
  | ChangeIntent
  | { purpose: 'extension'; bookingId: string; endAt: string }
  | { purpose: 'deposit' | 'balance'; bookingId: string }

export interface Step {
  /** The id that its ledger row will have. */
  id: string
  kind: 'hold' | 'charge'
  amount: number
  bookingId: string
  /** Left out, the step is for the rental itself. */
  claim?: { id: string; kind: ClaimKind }
}

/** The SQL twin of `isAttemptOpen`. It is here because an index uses it. */
export const isAttemptOpenSql = sql`state in ${OPEN_ATTEMPT_STATES}`.inlineParams()

/** One request to pay, under its Idempotency-Key. If it reserves a slot, the slot has the same id. */
export const attempts = pgTable(
  'attempts',
  {
    id: id(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    /** A digest of what was asked for, without the card. */
    fingerprint: text().notNull(),
    state: text({ enum: ATTEMPT_STATES }).notNull(),
    /** Null if it was refused from the start. */
    intent: jsonb().$type<Intent>(),
    steps: jsonb().$type<Step[]>().notNull(),
    /** The place in `steps` of the one that was challenged last. */
    challengedStep: integer().notNull().default(0),
    /** A new card, which is saved if the attempt succeeds. */
    card: jsonb().$type<SavedCard>(),
    refusal: jsonb().$type<{ status: number; body: RefusalBody }>(),
    lapsesAt: instant().notNull(),
  },
  (table) => [unique().on(table.userId, table.key), index('attempts_open').on(table.userId).where(isAttemptOpenSql)],
)

export type AttemptRow = typeof attempts.$inferSelect
