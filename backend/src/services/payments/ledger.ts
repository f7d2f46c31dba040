import type { LedgerEntry, PlannedMovement } from '@rental/rules'
import { randomUUID } from 'node:crypto'
import type { Instruction, Outcome } from '../../payment/processor'
import { insertMovement, insertOutcome } from '../../queries/ledger'
import { NO_LEASE, type Movement } from '../../queries/unsettled'
import type { Transaction } from '../dependencies'
import { FIRST_LEASE, leaseTimes } from './leases'

interface Origin {
  bookingId: string
  attemptId?: string
  parentId?: string
  claimId?: string | null
  /** The writer sends it straight after the commit, so it is written with its first lease. */
  leased?: boolean
}

export const writeMovement = async (tx: Transaction, instruction: Instruction, origin: Origin) => {
  const { id, kind, purpose, amount } = instruction
  const { bookingId, attemptId = null, parentId = null, claimId = null } = origin
  const lease = origin.leased
    ? { lease: FIRST_LEASE, ...leaseTimes(tx) }
    : { lease: NO_LEASE, dueAt: tx.clock.steady(), sentAt: null }
  const movement: Movement = { id, bookingId, attemptId, instruction, ...lease }
  await insertMovement(tx, { kind, purpose, amount, parentId, claimId, createdAt: tx.clock.now(), ...movement })
  return movement
}

/** `token` is the card for a planned charge. */
export const writePlannedMovements = async (
  tx: Transaction,
  planned: PlannedMovement<LedgerEntry>[],
  origin: Origin,
  token?: string,
) => {
  const written: Movement[] = []
  for (const { parent, refundedBefore = 0, ...movement } of planned) {
    // The processor knows a capture by the id of its hold.
    const original = parent && { id: parent.parentId ?? parent.id, amount: parent.amount, refundedBefore }
    const instruction = { id: randomUUID(), ...movement, ...(original ? { original } : { token }) }
    written.push(await writeMovement(tx, instruction, { ...origin, parentId: parent?.id }))
  }
  return written
}

/** False if the movement has an outcome already or, when a `lease` is given, if someone has taken a newer one. */
export const writeOutcome = (tx: Transaction, movementId: string, outcome: Outcome, lease: number | null = null) =>
  insertOutcome(tx, {
    movementId,
    lease,
    succeeded: outcome.result === 'approved',
    message: outcome.result === 'declined' ? outcome.message : null,
    settledAt: tx.clock.now(),
  })
