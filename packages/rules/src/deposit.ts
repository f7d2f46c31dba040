import { DAY_MS, DEFERRED_HOLD_LEAD_MS } from './limits'
import { addMs, msBetween, type Instant } from './time'

/** When the deposit will be held, or null for at once. A bank drops a hold after `holdDays`, so a far start waits. */
export const deferredHoldAt = (startAt: Instant, now: Instant, holdDays: number) =>
  msBetween(now, startAt) > (holdDays - 1) * DAY_MS ? addMs(startAt, -DEFERRED_HOLD_LEAD_MS) : null

/** Half a day before the bank would drop a hold, which leaves the renter time to approve a new one. */
export const holdRenewalAt = (heldAt: Instant, holdDays: number) => addMs(heldAt, (holdDays - 0.5) * DAY_MS)
