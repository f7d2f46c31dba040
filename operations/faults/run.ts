import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { isNotNull } from 'drizzle-orm'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Settings } from '../../backend/src/config/settings'
import { connectPostgres } from '../../backend/src/gateways/postgres'
import { attemptIsOpen, attempts } from '../../backend/src/models/attempts'
import { slots } from '../../backend/src/models/bookings'
import { unsettled } from '../../backend/src/models/ledger'
import { outbox } from '../../backend/src/models/outbox'
import { owedLocks } from '../../backend/src/models/rentals'
import { createLog } from '../../backend/src/utils/log'
import type { ScratchPostgres } from '../scratchPostgres'
import { chanceOf } from './chance'
import { PROCESSOR_TIMEOUT_SECONDS, startChaos, type Chaos } from './chaos'
import { createLeapingClock } from './clock'
import type { Counted, Findings } from './findings'
import { judgeDoors, judgeOverlaps } from './judges/cars'
import { judgeErrors } from './judges/errors'
import { readBooks } from './judges/evidence'
import { judgeMail } from './judges/mail'
import { judgeMoney } from './judges/money'
import { createNetwork } from './phone'
import { HOLD_DAYS, runRenters } from './renters'
import { superviseServers, type Servers } from './servers'
import { runToEnd, startOutside } from './testSupport'
import { addPerson, openTown, type Person, type Town } from './town'

const RENTERS = 200
const STRAGGLERS = 15
const PATIENCE_MS = 4 * MINUTE_MS

/** However few rentals are asked for, renters go on until these have struck. */
const SLOW_TO_COME: Counted[] = ['servers killed', 'database restarts']

export interface Stage {
  folder: string
  command: string[]
  postgres: ScratchPostgres
  findings: Findings
}

/** Starts the stand-ins and the servers. The caller stops `servers`. */
export const setUp = async ({ folder, command, postgres, findings }: Stage, seed: number) => {
  const CLOCK_FILE = join(folder, 'clock')
  const clock = createLeapingClock(CLOCK_FILE, STRAGGLERS)
  const outside = await startOutside({ now: clock.now, random: chanceOf(`${seed} bank`).share })
  const settings = {
    ...outside.settings,
    CLOCK_FILE,
    DATABASE_URL: postgres.url,
    PHOTO_DIR: join(folder, 'photos'),
    HOLD_DAYS: String(HOLD_DAYS),
    POWERTRANZ_TIMEOUT_SECONDS: String(PROCESSOR_TIMEOUT_SECONDS),
    REQUESTS_PER_MINUTE: '1000000',
  }
  const migration = await runToEnd([...command, 'migrate'], settings)
  if (migration.code !== 0) {
    throw new Error(migration.output)
  }
  const servers = superviseServers(command, settings, findings)
  outside.traccar.forwardTo = servers.nextUrl

  const log = createLog('error')
  const context = {
    db: connectPostgres(postgres.url, log).db,
    log,
    clock: { now: clock.now, steady: () => new Date() },
    settings: { secret: outside.settings.SECRET } as Settings,
  }
  return { servers, world: { context, clock, outside, findings, network: createNetwork(servers, findings) } }
}

/** Resolves once `progress` has stood still for too long. */
const standstill = async (progress: () => number) => {
  for (let last = -1; last !== progress();) {
    last = progress()
    await sleep(PATIENCE_MS)
  }
}

/** Waits until the servers have nothing left to do. Time goes on leaping, so that claims lapse and unanswered commands fail. */
const drain = async ({ context: { db }, clock, outside, findings }: Town) => {
  for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(SECOND_MS)) {
    await outside.traccar.settled()
    await clock.actor(clock.nextLeap)
    const left = Object.entries({
      movements: await db.$count(unsettled),
      payments: await db.$count(attempts, attemptIsOpen),
      slots: await db.$count(slots),
      messages: await db.$count(outbox, isNotNull(outbox.dueAt)),
      locks: await db.$count(owedLocks),
    }).filter(([, count]) => count > 0)
    if (left.length === 0) {
      return outside.traccar.settled()
    }
    if (Date.now() > deadline) {
      return findings.violate(
        'nothing stuck',
        `the servers never finished with ${left.map(([what, count]) => `${count} ${what}`).join(', ')}`,
      )
    }
  }
}

const judge = async (
  { context, findings, outside, network, clock, cars, diaries }: Town,
  people: Person[],
  servers: Servers,
  chaos: Chaos,
) => {
  const books = await readBooks(context.db)
  judgeMoney(findings, books, outside.bank.statement(), diaries)
  judgeMail(
    findings,
    books,
    outside.mail,
    people.map(({ email }) => email),
    diaries,
  )
  judgeErrors(findings, chaos.outages, network.serverErrors, servers.lines())
  for (const { id, tracker } of cars.values()) {
    const record = {
      id,
      moves: tracker.moves,
      received: chaos.commandsReceived.get(tracker) ?? [],
      diaries: diaries.filter(({ carId }) => carId === id),
    }
    judgeOverlaps(findings, books, record)
    judgeDoors(findings, books, record, clock.realMs)
  }
  const { calls, answers, delays, lookUps } = outside.bank.mishaps
  findings.count('processor calls lost before acting', calls)
  findings.count('processor answers lost after acting', answers)
  findings.count('processor calls acted on after the time-out', delays)
  findings.count('processor look-ups lost', lookUps)
  findings.count('pushes received', outside.expo.accepted.length)
}

export const run = async (
  { postgres, findings }: Stage,
  { servers, world }: Awaited<ReturnType<typeof setUp>>,
  seed: number,
  enough: () => boolean,
) => {
  await servers.allListening()
  const town = await openTown(world)
  const people = await Promise.all(
    Array.from({ length: RENTERS }, (_, index) => addPerson(world, `renter${index}`, 'renter')),
  )

  const chaos = startChaos(world, servers, postgres, seed)
  const goOn = () =>
    !enough() ||
    SLOW_TO_COME.some((name) => findings.counts[name] === 0) ||
    Object.values(world.outside.bank.mishaps).includes(0)
  const progress = () =>
    town.diaries.length + town.diaries.filter(({ lastSeen }) => lastSeen.finalTotal !== null).length
  await Promise.race([
    runRenters(town, people, seed, goOn),
    standstill(progress).then(() => findings.violate('nothing stuck', 'no booking was made or closed for minutes')),
    chaos.running,
  ])
  chaos.calmDown()
  await chaos.running
  await drain(town)
  await judge(town, people, servers, chaos)
}
