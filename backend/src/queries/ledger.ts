import { GUYANA_OFFSET_MINUTES } from '@rental/rules'
import { and, eq, lt, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { DbScope, TransactionScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { attempts } from '../models/attempts'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { invoices } from '../models/invoices'
import { ledger, ledgerOutcomes, movementState, unsettled } from '../models/ledger'
import { hasRows } from '../utils/rows'
import { bookingCarFields } from './bookingCars'
import { isInvoiceOfSale } from './invoices'
import type { Movement } from './unsettled'
import { fullNameOf } from './users'

type NewMovement = Omit<typeof ledger.$inferSelect, 'seq'> & Movement

/** The only writer of the ledger. The movement is unsettled until it has an outcome. */
export const insertMovement = prepared('insert_movement', (db, movement: Placeholders<NewMovement>) => {
  const { id, bookingId, attemptId } = movement
  const { kind, purpose, amount, parentId, claimId, createdAt } = movement
  const { instruction, lease, dueAt, sentAt } = movement
  const entry = db
    .insert(ledger)
    .values({ id, bookingId, attemptId, kind, purpose, amount, parentId, claimId, createdAt })
  return db
    .with(db.$with('entry').as(entry))
    .insert(unsettled)
    .values({ id, bookingId, attemptId, instruction, lease, dueAt, sentAt })
})

type NewOutcome = Omit<typeof ledgerOutcomes.$inferSelect, 'verdict'> & { lease: number | null }

const settleMovement = prepared('insert_outcome', (db, args: Placeholders<NewOutcome>) => {
  const sameLease = sql`${unsettled.lease} = coalesce(${args.lease}, ${unsettled.lease})`
  const settled = db
    .delete(unsettled)
    .where(and(eq(unsettled.id, args.movementId), sameLease))
    .returning({ id: unsettled.id, instruction: unsettled.instruction })
  return db
    .with(db.$with('settled').as(settled))
    .insert(ledgerOutcomes)
    .select(
      sql`select id, ${args.succeeded}::boolean, ${args.message}::text, ${args.settledAt}::timestamptz,
        instruction ->> 'verdict' from settled`,
    )
    .returning({ id: ledgerOutcomes.movementId })
})

/** False if the movement has an outcome already or, when a `lease` is given, if someone has taken a newer one. */
export const insertOutcome = async (tx: TransactionScope, outcome: NewOutcome) =>
  hasRows(await settleMovement(tx, outcome))

/** Oldest first. */
export const listLedgerEntries = ({ db }: DbScope, bookingId: string) =>
  db
    .select({
      id: ledger.id,
      kind: ledger.kind,
      purpose: ledger.purpose,
      amount: ledger.amount,
      parentId: ledger.parentId,
      claimId: ledger.claimId,
      attemptId: ledger.attemptId,
      state: movementState,
      /** An attempt's money counts towards the booking only once the attempt has succeeded. */
      belongsToBooking: sql<boolean>`coalesce(${attempts.state} = 'succeeded', true)`,
    })
    .from(ledger)
    .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, ledger.id))
    .leftJoin(attempts, eq(attempts.id, ledger.attemptId))
    .where(eq(ledger.bookingId, bookingId))
    .orderBy(ledger.seq)

/** Where a batch of the export begins: after this instant and place in the ledger. */
export type LedgerPosition = Pick<typeof ledger.$inferSelect, 'createdAt' | 'seq'>

const parent = alias(ledger, 'parent')

export const listLedgerForExport = ({ db }: DbScope, after: LedgerPosition, until: Date, take: number) =>
  db
    .select({
      seq: ledger.seq,
      createdAt: ledger.createdAt,
      time: sql<string>`to_char(
        ${ledger.createdAt} at time zone make_interval(mins => ${GUYANA_OFFSET_MINUTES}), 'YYYY-MM-DD HH24:MI:SS'
      )`,
      kind: ledger.kind,
      purpose: ledger.purpose,
      amount: ledger.amount,
      state: movementState,
      invoice: invoices.number,
      renter: sql<string | null>`coalesce(${invoices.renterName}, ${fullNameOf(bookings.userId)})`,
      plate: bookingCarFields.plate,
      booking: bookings.id,
      // The processor knows a release, a capture and a refund by the id of the hold or charge that they stem from.
      movement: sql<string>`coalesce(${parent.parentId}, ${ledger.parentId}, ${ledger.id})`,
      message: ledgerOutcomes.message,
      verdict: ledgerOutcomes.verdict,
    })
    .from(ledger)
    .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, ledger.id))
    .leftJoin(bookings, eq(bookings.id, ledger.bookingId))
    .leftJoin(parent, eq(parent.id, ledger.parentId))
    .leftJoin(invoices, isInvoiceOfSale(ledger))
    .leftJoin(cars, eq(cars.id, bookings.carId))
    .where(
      and(sql`(${ledger.createdAt}, ${ledger.seq}) > (${after.createdAt}, ${after.seq})`, lt(ledger.createdAt, until)),
    )
    .orderBy(ledger.createdAt, ledger.seq)
    .limit(take)
