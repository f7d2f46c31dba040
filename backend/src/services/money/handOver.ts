import { sql } from 'drizzle-orm'
import { inSteps, prepared } from '../../gateways/database'
import { attempts } from '../../models/attempts'
import { ledger, ledgerOutcomes, unsettled } from '../../models/ledger'
import type { Context } from '../dependencies'
import { placeholders } from './statements'
import { firstTurn, type Movement } from './turns'

const given = placeholders(
  'approvedId',
  'attemptId',
  'now',
  'id',
  'kind',
  'purpose',
  'amount',
  'bookingId',
  'instruction',
  'turn',
  'dueAt',
  'sentAt',
)

const approveAndWrite = prepared('hand_over', (db) =>
  inSteps(
    db,
    {
      running: sql`select 1 from ${attempts} where id = ${given.attemptId} and state = 'running' and lapses_at > ${given.now} for no key update`,
      settled: sql`delete from ${unsettled} where id = ${given.approvedId} and exists (select 1 from running) returning id`,
      outcome: sql`insert into ${ledgerOutcomes} (movement_id, succeeded, settled_at) select id, true, ${given.now} from settled`,
      written: sql`insert into ${ledger} (id, kind, purpose, amount, booking_id, attempt_id, created_at)
    select ${given.id}, ${given.kind}, ${given.purpose}, ${given.amount}, ${given.bookingId}, ${given.attemptId}, ${given.now} from settled`,
      queued: sql`insert into ${unsettled} (id, booking_id, attempt_id, instruction, turn, due_at, sent_at)
    select ${given.id}, ${given.bookingId}, ${given.attemptId}, ${given.instruction}, ${given.turn}, ${given.dueAt}, ${given.sentAt} from settled`,
    },
    'settled',
  ),
)

/**
 * Between Confirm's hold and its charge, does in one round trip what `recordAnswer` does in several: records the approval
 * and writes the next step. Null, with nothing written, unless the attempt is simply running on.
 */
export const handOver = async (context: Context, { id, attemptId, instruction, nextStep }: Movement) => {
  if (!nextStep) {
    return null
  }
  const { bookingId, ...step } = nextStep
  const next: Movement = {
    id: step.id,
    bookingId,
    attemptId,
    instruction: { ...step, token: instruction.token },
    ...firstTurn(context),
  }
  const written = await approveAndWrite(context, { ...next, ...step, approvedId: id, now: context.clock.now() })
  return written.length > 0 ? { written: [next] } : null
}
