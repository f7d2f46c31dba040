import { DAY_MS, DEFERRED_HOLD_LEAD_MS } from './limits'
import { addMs, msBetween, type Instant } from './time'

/** `none`: the plan has no deposit. `needs_approval`: the saved card was refused, and the renter must approve. */
export const DEPOSIT_STATES = ['none', 'scheduled', 'held', 'needs_approval', 'releasing', 'released'] as const

export type DepositState = (typeof DEPOSIT_STATES)[number]

/** Whether the deposit allows the first unlock. */
export const isDepositReady = (state: DepositState) => state === 'held' || state === 'none'

/** When the deposit will be held, or null for at once. A bank drops a hold after `holdDays`, so a far start waits. */
export const deferredHoldAt = (startAt: Instant, now: Instant, holdDays: number) =>
  msBetween(now, startAt) > (holdDays - 1) * DAY_MS ? addMs(startAt, -DEFERRED_HOLD_LEAD_MS) : null

/** Half a day before the bank would drop a hold, which leaves the renter time to approve a new one. */
export const holdRenewalAt = (heldAt: Instant, holdDays: number) => addMs(heldAt, (holdDays - 0.5) * DAY_MS)
