import { COMMAND_MS, HOUR_MS, msBetween, SECOND_MS } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import type { ScratchPostgres } from '../scratchPostgres'
import { BAD_NIGHTS, createBadNights } from './badNights'
import { seededRandom, type Random } from './random'
import type { Servers } from './servers'
import type { Harness, Simulation } from './simulation'
import type { CarEvent, Tracker } from './testSupport'

export const PROCESSOR_TIMEOUT_SECONDS = 3

/** In real time. */
export interface Outage {
  from: number
  to: number
}

/** What the run deploys. */
export interface Machines {
  servers: Servers
  postgres: ScratchPostgres
  /** Between the servers and their database. */
  proxy: { failOver(): void }
  folder: string
  /** Runs an operator's command with the servers' settings, and rejects if it fails. */
  operate(command: string[]): Promise<void>
}

const CAR_ANSWERS = { prompt: 88, late: 3, twice: 5, never: 2, offline: 2 }
const REPLY_COUNTS = { prompt: 1, late: 1, twice: 2, never: 0, offline: 1 }
const IN_ORDER_MS = 50
const WIDEST_GAP = 4
const BOOKINGS_BETWEEN_CRASHES = 40
const CRASHES_FOR_EACH_BAD_NIGHT = 3
// In business time. The cycle does not divide a day, so deferred and renewed holds meet both kinds of account.
// A short run's claims fall due 72 to 85 hours in, when a saved card can be charged.
const DEMANDS_3DS = { forMs: 3 * HOUR_MS, everyMs: 17 * HOUR_MS }

const seconds = (random: Random, least: number, most: number) =>
  sleep(random.between(least * SECOND_MS, most * SECOND_MS))

/** Picks a fault, or none, for each command that reaches Traccar. Returns the commands that each car was sent. */
const injectCarFaults = ({ fakes, clock, findings }: Harness, random: Random, stopped: AbortSignal) => {
  const received = new Map<Tracker, CarEvent[]>()
  const busyUntil = new Map<Tracker, number>()
  const nextAnswer = random.deck(CAR_ANSWERS)
  const names = {
    late: 'acks late',
    twice: 'acks twice',
    never: 'acks never, though the car obeyed',
    offline: 'commands to an offline car',
  } as const

  fakes.traccar.onCommand = (tracker, action) => {
    received.set(tracker, [...(received.get(tracker) ?? []), { action, at: clock.now() }])
    const answer = stopped.aborted ? 'prompt' : nextAnswer()
    if (answer !== 'prompt') {
      findings.count(names[answer])
    }
    // A tracker works in order, so a late command holds up those behind it.
    const ownDelayMs = answer === 'late' ? random.between(3 * SECOND_MS, COMMAND_MS + 5 * SECOND_MS) : 0
    tracker.delayMs = Math.max(ownDelayMs, (busyUntil.get(tracker) ?? 0) - Date.now())
    busyUntil.set(tracker, Date.now() + tracker.delayMs + IN_ORDER_MS)
    tracker.online = answer !== 'offline'
    tracker.replies = REPLY_COUNTS[answer]
  }
  return received
}

/** Machine, mail and processor faults are injected in parallel, so that they also overlap. */
export const startChaos = (simulation: Simulation, deployed: Machines, seed: number) => {
  const { servers } = deployed
  const {
    clock,
    findings,
    fakes: { bank, smtp },
  } = simulation
  const outages: Outage[] = []
  const longFaults: Outage[] = []
  const badNights = createBadNights(simulation, deployed, outages)
  const stopped = new AbortController()

  const repeat = async <Name extends string>(
    kind: string,
    copies: Record<Name, number>,
    gapSeconds: number,
    inject: (name: Name, random: Random) => Promise<void>,
  ) => {
    const random = seededRandom(`${seed} ${kind}`)
    const next = random.deck(copies)
    // The first gaps are short, so that a short run meets each fault. Later ones leave time for rentals.
    for (let injected = 0; ; injected += 1) {
      const gapMs = gapSeconds * SECOND_MS * Math.min(1 + injected / 3, WIDEST_GAP) * (0.5 + random.fraction())
      const wasStopped = await sleep(gapMs, false, { signal: stopped.signal }).catch(() => true)
      if (wasStopped) {
        return
      }
      await inject(next(), random)
    }
  }

  /** Each kind comes once before any comes again, and from then on they are rarer. */
  const perhapsBadNight = async (random: Random) => {
    const fewest = Math.min(...BAD_NIGHTS.map((name) => findings.counts[name]))
    const name = random.pick(BAD_NIGHTS.filter((each) => findings.counts[each] === fewest))
    if (name && !stopped.signal.aborted && (fewest === 0 || random.oneIn(CRASHES_FOR_EACH_BAD_NIGHT))) {
      const lasted = { from: Date.now(), to: Infinity }
      longFaults.push(lasted)
      await badNights.faults[name](random)
      lasted.to = Date.now()
      findings.count(name)
    }
  }

  let dueAtBookings = 0
  const machines = repeat('machines', { killOne: 3, killBoth: 1, immediate: 1, fast: 1 }, 7, async (fault, random) => {
    // A slow machine would otherwise spend the run starting servers.
    while (findings.counts.bookings < dueAtBookings && !stopped.signal.aborted) {
      await sleep(100)
    }
    if (dueAtBookings > 0) {
      await perhapsBadNight(random)
    }
    if (fault === 'killOne' || fault === 'killBoth') {
      await servers.kill(fault === 'killOne' ? 1 : 2)
    } else {
      await badNights.whileDatabaseStopped(fault, () => seconds(random, 0, 1))
    }
    await servers.allListening()
    dueAtBookings = findings.counts.bookings + BOOKINGS_BETWEEN_CRASHES
  })

  const mail = repeat('mail', { down: 1 }, 6, async (_fault, random) => {
    smtp.faults.down = true
    await seconds(random, 2, 5)
    smtp.faults.down = false
  })

  // A look-up can come long after the fault that caused it, so some are lost throughout the run.
  bank.switches.loseLookUps = 0.3
  const { demand3ds: _switchedBelow, ...usual } = bank.switches
  const lossy = { loseCalls: 0.2, loseAnswers: 0.2 }
  const processorFaults = {
    cut: [lossy, 3],
    silent: [{ ...lossy, silent: true }, 3],
    slow: [{ delayMs: (PROCESSOR_TIMEOUT_SECONDS + 1) * SECOND_MS }, 0.4],
    declining: [{ refuseTokenCharges: true }, 0.6],
  } as const
  const processor = repeat('processor', { cut: 1, silent: 1, slow: 1, declining: 1 }, 4, async (fault, random) => {
    const [switches, length] = processorFaults[fault]
    Object.assign(bank.switches, switches)
    await seconds(random, length / 2, length)
    Object.assign(bank.switches, usual)
  })

  const switchAccountKinds = async () => {
    const began = clock.now()
    while (!stopped.signal.aborted) {
      bank.switches.demand3ds = msBetween(began, clock.now()) % DEMANDS_3DS.everyMs < DEMANDS_3DS.forMs
      await sleep(100)
    }
  }

  return {
    outages,
    longFaults,
    commandsReceived: injectCarFaults(simulation, seededRandom(`${seed} cars`), stopped.signal),
    /** Rejects if a fault could not be undone. */
    running: Promise.all([machines, mail, processor, switchAccountKinds()]),
    stop: () => stopped.abort(),
  }
}

export type Chaos = ReturnType<typeof startChaos>
