import { addMs, MINUTE_MS, SECOND_MS } from '@rental/rules'
import { leaseDueMovements, NO_LEASE, updateLeasedMovement, type Movement } from '../../queries/unsettled'
import type { Context } from '../dependencies'

// A lease lets one process send a movement. Leases are numbered, and a newer one ends the one before.

export const FIRST_LEASE = NO_LEASE + 1

// Taking over from a process that is only slow costs one look-up and does no harm, so leases are short.
const FIRST_LEASE_MS = 3 * SECOND_MS
const LATER_LEASE_MS = 10 * SECOND_MS
const FIRST_RETRY_MS = 100
const LONGEST_RETRY_MS = 15 * MINUTE_MS
const BATCH = 50

/** For a movement that the caller is about to send. */
export const leaseTimes = ({ clock }: Context) => {
  const now = clock.steady()
  return { sentAt: now, dueAt: addMs(now, FIRST_LEASE_MS) }
}

/** Of one booking, or of any. */
export const leaseMovementsDue = (context: Context, ofBookingId?: string) => {
  const now = context.clock.steady()
  const leaseEnds = { firstLeaseEnd: addMs(now, FIRST_LEASE_MS), laterLeaseEnd: addMs(now, LATER_LEASE_MS) }
  return leaseDueMovements(context, { now, ofBookingId, take: BATCH, ...leaseEnds })
}

/** False if the lease has passed to someone else, and the movement must not be sent. */
export const markSentAgain = (context: Context, movement: Movement) =>
  updateLeasedMovement(context, movement, { sentAt: context.clock.steady() })

const backoffMs = ({ lease }: Movement) => Math.min(FIRST_RETRY_MS * 2 ** (lease - FIRST_LEASE), LONGEST_RETRY_MS)

export const retryAt = (context: Context, movement: Movement, dueAt: Date) =>
  updateLeasedMovement(context, movement, { dueAt })

export const retryLater = (context: Context, movement: Movement) =>
  retryAt(context, movement, addMs(context.clock.steady(), backoffMs(movement)))

/** After a clear refusal nothing is on its way, and asking again at once would be no use. */
export const retryAfterRefusal = (context: Context, movement: Movement) => {
  const dueAt = addMs(context.clock.steady(), Math.max(MINUTE_MS, backoffMs(movement)))
  return updateLeasedMovement(context, movement, { sentAt: null, dueAt })
}
