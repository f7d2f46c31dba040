import { COMMAND_MS, SECOND_MS } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import type { ScratchPostgres } from '../scratchPostgres'
import { chanceOf, type Chance } from './chance'
import type { Servers } from './servers'
import type { DoorEvent, Tracker } from './testSupport'
import type { World } from './town'

export const PROCESSOR_TIMEOUT_SECONDS = 3

/** In real time. */
export interface Outage {
  from: number
  to: number
}

const CAR_ANSWERS = { prompt: 88, late: 3, twice: 5, never: 2, offline: 2 }
const IN_ORDER_MS = 50
const WIDEST_GAP = 4
const BOOKINGS_BETWEEN_CRASHES = 40

const seconds = (chance: Chance, least: number, most: number) =>
  sleep(chance.between(least * SECOND_MS, most * SECOND_MS))

/** Decides the fate of each command as it reaches Traccar, and keeps each car's record of what it was sent. */
const troubleCars = ({ outside, clock, findings }: World, chance: Chance, calm: AbortSignal) => {
  const received = new Map<Tracker, DoorEvent[]>()
  const busyUntil = new Map<Tracker, number>()
  const nextAnswer = chance.deck(CAR_ANSWERS)
  const names = {
    late: 'acks late',
    twice: 'acks twice',
    never: 'acks never, though the car obeyed',
    offline: 'commands to an offline car',
  } as const

  outside.traccar.onCommand = (tracker, action) => {
    received.set(tracker, [...(received.get(tracker) ?? []), { action, at: clock.now() }])
    const answer = calm.aborted ? 'prompt' : nextAnswer()
    if (answer !== 'prompt') {
      findings.count(names[answer])
    }
    // A tracker works in order, so a late command holds up those behind it.
    const ownDelayMs = answer === 'late' ? chance.between(3 * SECOND_MS, COMMAND_MS + 5 * SECOND_MS) : 0
    tracker.delayMs = Math.max(ownDelayMs, (busyUntil.get(tracker) ?? 0) - Date.now())
    busyUntil.set(tracker, Date.now() + tracker.delayMs + IN_ORDER_MS)
    tracker.online = answer !== 'offline'
    tracker.replies = answer === 'never' ? 0 : answer === 'twice' ? 2 : 1
  }
  return received
}

/** Three kinds of trouble go on side by side, so that they also meet each other. */
export const startChaos = (world: World, servers: Servers, postgres: ScratchPostgres, seed: number) => {
  const {
    findings,
    outside: { bank, smtp },
  } = world
  const outages: Outage[] = []
  const calm = new AbortController()

  const repeat = async <Name extends string>(
    kind: string,
    copies: Record<Name, number>,
    gapSeconds: number,
    strike: (name: Name, chance: Chance) => Promise<void>,
  ) => {
    const chance = chanceOf(`${seed} ${kind}`)
    const next = chance.deck(copies)
    // The first come thick, so that a short run meets each kind. Later ones leave time for rentals in between.
    for (let struck = 0; ; struck += 1) {
      const gapMs = gapSeconds * SECOND_MS * Math.min(1 + struck / 3, WIDEST_GAP) * (0.5 + chance.share())
      if (!(await sleep(gapMs, true, { signal: calm.signal }).catch(() => false))) {
        return
      }
      await strike(next(), chance)
    }
  }

  let dueAtBookings = 0
  const machines = repeat('machines', { killOne: 3, killBoth: 1, immediate: 1, fast: 1 }, 7, async (fault, chance) => {
    // A slow machine would otherwise spend the run starting servers.
    while (findings.counts.bookings < dueAtBookings && !calm.signal.aborted) {
      await sleep(100)
    }
    if (fault === 'killOne' || fault === 'killBoth') {
      await servers.kill(fault === 'killOne' ? 1 : 2)
    } else {
      const outage = { from: Date.now(), to: Infinity }
      outages.push(outage)
      await postgres.stop(fault)
      await seconds(chance, 0, 1)
      await postgres.start()
      outage.to = Date.now()
      findings.count('database restarts')
    }
    await servers.allListening()
    dueAtBookings = findings.counts.bookings + BOOKINGS_BETWEEN_CRASHES
  })

  const mail = repeat('mail', { down: 1 }, 6, async (_fault, chance) => {
    smtp.faults.down = true
    await seconds(chance, 2, 5)
    smtp.faults.down = false
  })

  // Look-ups come at any time after the trouble that calls for them, so some are lost throughout.
  bank.switches.loseLookUps = 0.3
  const usual = { ...bank.switches }
  const lossy = { loseCalls: 0.2, loseAnswers: 0.2 }
  const spells = {
    cut: [lossy, 3],
    silent: [{ ...lossy, silent: true }, 3],
    slow: [{ delayMs: (PROCESSOR_TIMEOUT_SECONDS + 1) * SECOND_MS }, 0.4],
    declining: [{ refuseTokenCharges: true }, 0.6],
  } as const
  const processor = repeat('processor', { cut: 1, silent: 1, slow: 1, declining: 1 }, 4, async (spell, chance) => {
    const [switches, length] = spells[spell]
    Object.assign(bank.switches, switches)
    await seconds(chance, length / 2, length)
    Object.assign(bank.switches, usual)
  })

  return {
    outages,
    commandsReceived: troubleCars(world, chanceOf(`${seed} cars`), calm.signal),
    /** Rejects if a fault could not be undone. */
    running: Promise.all([machines, mail, processor]),
    calmDown: () => calm.abort(),
  }
}

export type Chaos = ReturnType<typeof startChaos>
