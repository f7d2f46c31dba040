import { HOUR_MS, millis, MINUTE_MS, SECOND_MS, type Instant } from '@rental/rules'
import { openSync, writeSync } from 'node:fs'
import { setTimeout as pause } from 'node:timers/promises'

const LEAP_MS = 20 * MINUTE_MS
const LONGEST_LEAP_MS = 4 * HOUR_MS

// Real time between leaps: enough for the jobs to have a look, and for a renter on an idle machine to finish a step.
const IDLE_ROUND_MS = 0.6 * SECOND_MS
const BUSY_ROUND_MS = 1.2 * SECOND_MS
const TICK_MS = 20

/**
 * Business time runs at the real rate, and leaps once all but some `stragglers` are waiting for a later time. So a slow
 * machine makes the run longer and not different. To a straggler, a leap is a request that hung for 20 minutes.
 */
export const createLeapingClock = (path: string, stragglers: number) => {
  const file = openSync(path, 'w')
  const leaps: { from: number; ms: number }[] = []
  let aheadMs = 0
  let sleepers: { at: number; wake: () => void }[] = []
  let busy = 0
  let holds = 0
  let leapIsDue = false
  let roundBegan = Date.now()

  const now = () => new Date(Date.now() + aheadMs)
  const publish = () => writeSync(file, Float64Array.of(aheadMs), 0, Float64Array.BYTES_PER_ELEMENT, 0)
  publish()

  const leapIfDue = () => {
    const age = Date.now() - roundBegan
    leapIsDue = sleepers.length > 0 && busy <= stragglers && age >= (busy === 0 ? IDLE_ROUND_MS : BUSY_ROUND_MS)
    if (!leapIsDue || holds > 0) {
      return
    }
    const from = millis(now())
    const toNextSleeper = Math.min(...sleepers.map(({ at }) => at)) - from
    const ms = busy === 0 ? Math.min(Math.max(LEAP_MS, toNextSleeper), LONGEST_LEAP_MS) : LEAP_MS
    leaps.push({ from, ms })
    aheadMs += ms
    publish()
    roundBegan = Date.now()
    leapIsDue = false
    const due = sleepers.filter(({ at }) => at <= from + ms)
    sleepers = sleepers.filter(({ at }) => at > from + ms)
    busy += due.length
    due.forEach(({ wake }) => wake())
  }
  setInterval(leapIfDue, TICK_MS).unref()

  const sleep = (at: number) =>
    new Promise<void>((wake) => {
      busy -= 1
      sleepers.push({ at, wake })
    })

  return {
    now,
    /** Someone whose steps the clock waits for. Only they may call `until`, `nextLeap` and `aside`. */
    actor<Result>(life: () => Promise<Result>) {
      busy += 1
      return life().finally(() => (busy -= 1))
    },
    until: async (instant: Instant) => (millis(instant) > millis(now()) ? sleep(millis(instant)) : undefined),
    nextLeap: () => sleep(0),
    /** An actor's wait that may take long, and that no leap waits for. */
    aside<Result>(wait: Promise<Result>) {
      busy -= 1
      return wait.finally(() => (busy += 1))
    },
    /** No leap falls inside `work`. */
    async hold<Result>(work: () => Promise<Result>) {
      while (leapIsDue) {
        await pause(TICK_MS)
      }
      holds += 1
      return work().finally(() => (holds -= 1))
    },
    /** What a wall clock showed at a business time. */
    realMs: (instant: Instant) =>
      leaps.reduce((real, { from, ms }) => (from < millis(instant) ? real - ms : real), millis(instant)),
  }
}

export type LeapingClock = ReturnType<typeof createLeapingClock>
