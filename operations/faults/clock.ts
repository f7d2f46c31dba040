import { HOUR_MS, millis, MINUTE_MS, SECOND_MS, type Instant } from '@rental/rules'
import { openSync, writeSync } from 'node:fs'
import { setTimeout as pause } from 'node:timers/promises'

const JUMP_MS = 20 * MINUTE_MS
const LONGEST_JUMP_MS = 4 * HOUR_MS

// Real time between jumps: enough for the jobs to run, and for a renter on an idle machine to finish a step.
const IDLE_ROUND_MS = 0.6 * SECOND_MS
const BUSY_ROUND_MS = 1.2 * SECOND_MS
const TICK_MS = 20

/**
 * Business time runs at the real rate, and jumps once all but some `stragglers` are waiting for a later time. So a
 * slow machine makes the run longer and not different. To a straggler, a jump is a request that hung for 20 minutes.
 */
export const createJumpingClock = (path: string, stragglers: number) => {
  const file = openSync(path, 'w')
  const jumps: { from: number; ms: number }[] = []
  let aheadMs = 0
  let lostMs = 0
  let sleepers: { at: number; wake: () => void }[] = []
  let busy = 0
  let jumpBlockers = 0
  let jumpIsDue = false
  let roundBegan = Date.now()

  const now = () => new Date(Date.now() + aheadMs)
  const publish = () => writeSync(file, Float64Array.of(aheadMs, lostMs), 0, 2 * Float64Array.BYTES_PER_ELEMENT, 0)
  publish()

  const jumpIfDue = () => {
    const age = Date.now() - roundBegan
    jumpIsDue = sleepers.length > 0 && busy <= stragglers && age >= (busy === 0 ? IDLE_ROUND_MS : BUSY_ROUND_MS)
    if (!jumpIsDue || jumpBlockers > 0) {
      return
    }
    const toNextSleeper = Math.min(...sleepers.map(({ at }) => at)) - millis(now())
    jump(busy === 0 ? Math.min(Math.max(JUMP_MS, toNextSleeper), LONGEST_JUMP_MS) : JUMP_MS)
  }

  const jump = (ms: number) => {
    const from = millis(now())
    jumps.push({ from, ms })
    aheadMs += ms
    publish()
    roundBegan = Date.now()
    jumpIsDue = false
    const due = sleepers.filter(({ at }) => at <= from + ms)
    sleepers = sleepers.filter(({ at }) => at > from + ms)
    busy += due.length
    due.forEach(({ wake }) => wake())
  }
  setInterval(jumpIfDue, TICK_MS).unref()

  const sleep = (at: number) =>
    new Promise<void>((wake) => {
      busy -= 1
      sleepers.push({ at, wake })
    })

  return {
    now,
    jump,
    /** A jump that the servers take for time that has really passed. */
    lose(ms: number) {
      lostMs += ms
      jump(ms)
    },
    /** Runs steps that a jump waits for. Only they may call `until`, `nextJump` and `inBackground`. */
    actor<Result>(steps: () => Promise<Result>) {
      busy += 1
      return steps().finally(() => (busy -= 1))
    },
    until: async (instant: Instant) => (millis(instant) > millis(now()) ? sleep(millis(instant)) : undefined),
    nextJump: () => sleep(0),
    /** Lets the clock jump while an actor waits for something slow. */
    inBackground<Result>(wait: Promise<Result>) {
      busy -= 1
      return wait.finally(() => (busy += 1))
    },
    /** The clock does not jump during `work`. */
    async withoutJump<Result>(work: () => Promise<Result>) {
      while (jumpIsDue) {
        await pause(TICK_MS)
      }
      jumpBlockers += 1
      return work().finally(() => (jumpBlockers -= 1))
    },
    /** What a wall clock showed at a business time. */
    realMs: (instant: Instant) =>
      jumps.reduce((real, { from, ms }) => (from < millis(instant) ? real - ms : real), millis(instant)),
  }
}

export type JumpingClock = ReturnType<typeof createJumpingClock>
