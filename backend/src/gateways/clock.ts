export interface Clock {
  /** Business time, which drives every rule. */
  now(): Date
  /** For leases and retries. The demo can freeze business time or set it back; this time only moves on. */
  steady(): Date
  /** For measuring outages. Nothing that is done to the demo's clock moves it. */
  real(): Date
}

export const systemClock: Clock = { now: () => new Date(), steady: () => new Date(), real: () => new Date() }
