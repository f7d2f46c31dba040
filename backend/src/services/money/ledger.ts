import type { planMovements } from '@rental/rules'
import { and, asc, eq, sql } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { prepared, preparedAhead } from '../../gateways/database'
import { attempts } from '../../models/attempts'
import { ledger, ledgerOutcomes, movementState, unsettled } from '../../models/ledger'
import type { Instruction, Outcome } from '../../payment/processor'
import type { Context, Transaction } from '../dependencies'
import { placeholders } from './statements'
import { firstTurn, UNTAKEN, type Movement } from './turns'

const { placeholder } = sql

const insertMovement = preparedAhead('insert_movement', (db) =>
  db
    .with(
      db
        .$with('written')
        .as(
          db
            .insert(ledger)
            .values(placeholders('id', 'kind', 'purpose', 'amount', 'bookingId', 'attemptId', 'parentId', 'createdAt')),
        ),
    )
    .insert(unsettled)
    .values(placeholders('id', 'bookingId', 'attemptId', 'instruction', 'turn', 'dueAt', 'sentAt')),
)

interface Origin {
  bookingId: string
  attemptId?: string
  parentId?: string
  /** The writer sends it straight after the commit, so it starts with the first turn. */
  mine?: boolean
}

export const writeMovement = async (
  tx: Transaction,
  instruction: Instruction,
  { bookingId, attemptId, parentId, mine }: Origin,
) => {
  const { id, kind, purpose, amount } = instruction
  const turn = mine ? firstTurn(tx) : { turn: UNTAKEN, dueAt: tx.clock.steady(), sentAt: null }
  const movement: Movement = { id, bookingId, attemptId: attemptId ?? null, instruction, ...turn }
  await insertMovement(tx, {
    ...movement,
    kind,
    purpose,
    amount,
    parentId: parentId ?? null,
    createdAt: tx.clock.now(),
  })
  return movement
}

type Planned = ReturnType<typeof planMovements<Entry>>['movements']

export const writePlanned = async (tx: Transaction, planned: Planned, origin: Origin, token?: string) => {
  const written: Movement[] = []
  for (const { parent, refundedBefore = 0, ...movement } of planned) {
    // The processor knows a capture by the id of its hold.
    const source = parent
      ? { original: { id: parent.parentId ?? parent.id, amount: parent.amount, refundedBefore } }
      : { token }
    written.push(
      await writeMovement(tx, { id: randomUUID(), ...movement, ...source }, { ...origin, parentId: parent?.id }),
    )
  }
  return written
}

const insertOutcome = prepared('insert_outcome', (db) => {
  const settled = db.$with('settled').as(
    db
      .delete(unsettled)
      .where(
        and(
          eq(unsettled.id, placeholder('id')),
          sql`${unsettled.turn} = coalesce(${placeholder('turn')}, ${unsettled.turn})`,
        ),
      )
      .returning({ id: unsettled.id }),
  )
  return db
    .with(settled)
    .insert(ledgerOutcomes)
    .select(
      sql`select id, ${placeholder('succeeded')}::boolean, ${placeholder('message')}::text, ${placeholder('settledAt')}::timestamptz from settled`,
    )
    .returning({ id: ledgerOutcomes.movementId })
})

/** False if the movement has an outcome already or, when a `turn` is given, if someone has taken it since. */
export const writeOutcome = async (tx: Transaction, id: string, outcome: Outcome, turn: number | null = null) => {
  const message = outcome.result === 'declined' ? outcome.message : null
  return (
    (
      await insertOutcome(tx, {
        id,
        turn,
        succeeded: outcome.result === 'approved',
        message,
        settledAt: tx.clock.now(),
      })
    ).length > 0
  )
}

const entriesOfBooking = prepared('ledger_entries', (db) =>
  db
    .select({
      id: ledger.id,
      kind: ledger.kind,
      purpose: ledger.purpose,
      amount: ledger.amount,
      parentId: ledger.parentId,
      attemptId: ledger.attemptId,
      state: movementState,
      /** Money of an attempt is the booking's only once the attempt has succeeded. Until then the attempt answers for it. */
      belongsToBooking: sql<boolean>`coalesce(${attempts.state} = 'succeeded', true)`,
    })
    .from(ledger)
    .leftJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, ledger.id))
    .leftJoin(attempts, eq(attempts.id, ledger.attemptId))
    .where(eq(ledger.bookingId, placeholder('bookingId')))
    .orderBy(asc(ledger.seq)),
)

type Entry = Awaited<ReturnType<typeof entriesOfBooking>>[number]

export const readEntries = (context: Context, bookingId: string) => entriesOfBooking(context, { bookingId })
