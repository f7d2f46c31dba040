import { MINUTE_MS, msBetween } from '@rental/rules'
import type { Service } from '../../config/services'
import type { Clock } from '../../gateways/clock'
import { ServiceFault } from '../../gateways/serviceFault'

export const FAILED_CHECKS_TO_ALERT = 4
export const FAILED_CALLS_TO_ALERT = 5
// Longer than the longest wait between two tries of an email.
const FORGET_CALLS_MS = 15 * MINUTE_MS

/** Their checks do all that a real call does. */
const CHECKED_IN_FULL: Service[] = ['photos']

/** Failures with no success between them, in steady time. `error` is the last. */
interface Streak {
  since: Date
  lastAt: Date
  count: number
  error: unknown
  /** One of them was a ServiceFault. */
  certain: boolean
}

interface State {
  calls?: Streak
  checks?: Streak
  /** A call has gone wrong since the last check. */
  unchecked?: boolean
}

const ifConclusive = (streak: Streak | undefined, enough: number) =>
  streak && (streak.count >= enough || streak.certain) ? streak : undefined

/** What this process knows of each service, from its real calls and its checks. It is kept in memory only. */
export const createMonitor = (clock: Clock) => {
  const states: Record<Service, State> = { database: {}, cars: {}, photos: {}, bank: {}, mail: {} }

  const extend = (streak: Streak | undefined, error: unknown): Streak => {
    const now = clock.steady()
    const certain = streak?.certain === true || error instanceof ServiceFault
    return { since: streak?.since ?? now, lastAt: now, count: (streak?.count ?? 0) + 1, error, certain }
  }

  const failingSince = (service: Service) => {
    const { calls, checks, unchecked } = states[service]
    const failing = checks || unchecked || ifConclusive(calls, FAILED_CALLS_TO_ALERT)
    const starts = [calls, checks].flatMap((streak) => (failing && streak ? [streak.since.getTime()] : []))
    return starts.length > 0 ? new Date(Math.min(...starts)) : null
  }

  return {
    callWorked(service: Service) {
      states[service].calls = undefined
    },

    callFailed(service: Service, error: unknown) {
      states[service] = { ...states[service], calls: extend(states[service].calls, error), unchecked: true }
    },

    /** For a failure that may be one car's, one file's or one recipient's. The next check decides. */
    suspect(service: Service) {
      states[service].unchecked = true
    },

    /** A check that never saw the fault may be blind to it, so recent failed calls then still count. */
    checkPassed(service: Service) {
      const { calls, checks } = states[service]
      const provesRecovery = checks !== undefined || CHECKED_IN_FULL.includes(service)
      const stillCount = calls && !provesRecovery && msBetween(calls.lastAt, clock.steady()) < FORGET_CALLS_MS
      states[service] = stillCount ? { calls } : {}
    },

    checkFailed(service: Service, error: unknown) {
      const { calls, checks } = states[service]
      states[service] = { calls, checks: extend(checks, error) }
    },

    needsCheck: (service: Service) => states[service].unchecked === true || failingSince(service) !== null,

    /** In steady time, from the first failure. Null while the service works. */
    failingSince,

    /** A failure that is certain enough to wake someone for. */
    confirmedFailure(service: Service) {
      const { calls, checks } = states[service]
      const streak = ifConclusive(checks, FAILED_CHECKS_TO_ALERT) ?? ifConclusive(calls, FAILED_CALLS_TO_ALERT)
      return streak && { since: failingSince(service) ?? streak.since, error: streak.error }
    },
  }
}

export type Monitor = ReturnType<typeof createMonitor>
