import { MINUTE_MS, SECOND_MS, sum, type Instant } from '@rental/rules'
import { isNotNull } from 'drizzle-orm'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Settings } from '../../backend/src/config/settings'
import { connectPostgres } from '../../backend/src/db/postgres'
import { attempts, isAttemptOpenSql } from '../../backend/src/models/attempts'
import { slots } from '../../backend/src/models/bookings'
import { owedLocks } from '../../backend/src/models/commands'
import { unsettled } from '../../backend/src/models/ledger'
import { outbox } from '../../backend/src/models/outbox'
import { createLog } from '../../backend/src/utils/log'
import { startFailoverProxy } from '../failoverProxy'
import type { ScratchPostgres } from '../scratchPostgres'
import { BAD_NIGHTS } from './badNights'
import { PROCESSOR_TIMEOUT_SECONDS, startChaos, type Chaos } from './chaos'
import { checkDoors, checkOverlaps, checkStarter } from './checks/cars'
import { checkBooks, checkClaims } from './checks/claims'
import { checkDeadlines } from './checks/deadlines'
import { checkErrors } from './checks/errors'
import { checkFees } from './checks/fees'
import { checkMail } from './checks/mail'
import { checkMoney } from './checks/money'
import { readStoredData, type StoredData } from './checks/storedData'
import { createJumpingClock } from './clock'
import { createFindings, unmetIn, type Counted, type Findings } from './findings'
import { createNetwork, despiteOutage, waitUntil } from './network'
import { seededRandom } from './random'
import { createRounds, HOLD_DAYS } from './renters'
import { restoreFromBackup } from './restoring'
import { superviseServers, type Servers } from './servers'
import { addPerson, createSimulation, type Person, type Simulation } from './simulation'
import { runToEnd, STARTER_RELAY, startFakes } from './testSupport'

const RENTERS = 200
const STRAGGLERS = 15
const STUCK_AFTER_MS = 4 * MINUTE_MS

// Each further round deals every plan and payment case again. Only a path that is broken outlasts them all.
const FURTHER_ROUNDS = 10
const FURTHER_BOOKINGS = 100

/** These come by the wall clock, so however fast the machine, a round goes on until each has happened. */
const INFREQUENT_FAULTS: Counted[] = ['servers killed', 'database restarts', ...BAD_NIGHTS]

export interface RunSetup {
  folder: string
  command: string[]
  postgres: ScratchPostgres
  findings: Findings
}

/** Starts the fakes and the servers. The caller stops `servers`. */
export const setUp = async ({ folder, command, postgres, findings }: RunSetup, seed: number) => {
  const CLOCK_FILE = join(folder, 'clock')
  const clock = createJumpingClock(CLOCK_FILE, STRAGGLERS)
  const fakes = await startFakes({ now: clock.now, random: seededRandom(`${seed} bank`).fraction })
  const proxy = await startFailoverProxy(postgres.url)
  const settings = {
    ...fakes.settings,
    CLOCK_FILE,
    DATABASE_URL: postgres.url,
    PHOTO_DIR: join(folder, 'photos'),
    HOLD_DAYS: String(HOLD_DAYS),
    POWERTRANZ_TIMEOUT_SECONDS: String(PROCESSOR_TIMEOUT_SECONDS),
    REQUESTS_PER_MINUTE: '1000000',
    STARTER_BLOCK_COMMAND: STARTER_RELAY.block.text,
    STARTER_BLOCK_REPLY: STARTER_RELAY.block.reply.source,
    STARTER_UNBLOCK_COMMAND: STARTER_RELAY.unblock.text,
    STARTER_UNBLOCK_REPLY: STARTER_RELAY.unblock.reply.source,
  }
  const operate = async (program: string[]) => {
    const { code, output } = await runToEnd(program, settings)
    if (code !== 0) {
      throw new Error(output)
    }
  }
  await operate([...command, 'migrate'])
  const servers = superviseServers(command, { ...settings, DATABASE_URL: proxy.url }, findings)
  fakes.traccar.forwardTo = servers.nextUrl

  const log = createLog('error')
  const context = {
    db: connectPostgres(postgres.url, log).db,
    log,
    clock: { now: clock.now, steady: () => new Date(), real: () => new Date() },
    settings: { secret: fakes.settings.SECRET } as Settings,
  }
  return {
    machines: { servers, postgres, proxy, folder, operate },
    harness: { context, clock, fakes, findings, network: createNetwork(servers, findings) },
  }
}

/** Resolves once `progress` has stood still for too long. */
const standstill = async (progress: () => number) => {
  for (let last = -1; last !== progress();) {
    last = progress()
    await sleep(STUCK_AFTER_MS)
  }
}

/**
 * Waits until the servers have nothing left to do.
 * The clock keeps jumping, so that reservations lapse and unanswered commands fail.
 */
const drain = async ({ context: { db }, clock, fakes, findings }: Simulation) => {
  for (const deadline = Date.now() + STUCK_AFTER_MS; ; await sleep(SECOND_MS)) {
    await fakes.traccar.settled()
    await clock.actor(clock.nextJump)
    const left = Object.entries({
      movements: await db.$count(unsettled),
      payments: await db.$count(attempts, isAttemptOpenSql),
      slots: await db.$count(slots),
      messages: await db.$count(outbox, isNotNull(outbox.dueAt)),
      locks: await db.$count(owedLocks),
    }).filter(([, count]) => count > 0)
    if (left.length === 0) {
      return fakes.traccar.settled()
    }
    if (Date.now() > deadline) {
      return findings.violate(
        'nothing stuck',
        `the servers never finished with ${left.map(([what, count]) => `${count} ${what}`).join(', ')}`,
      )
    }
  }
}

const checkInvariants = (
  { findings, fakes, network, clock, cars, records, debtPaymentKeys, unserved }: Simulation,
  stored: StoredData,
  people: Person[],
  servers: Servers,
  chaos: Chaos,
) => {
  checkMoney(findings, stored, fakes.bank.statement(), records)
  checkClaims(findings, stored, fakes.bank.statement(), debtPaymentKeys)
  checkBooks(findings, stored, fakes.bank.statement())
  checkMail(
    findings,
    stored,
    fakes.mail,
    people.map(({ email }) => email),
    records,
  )
  checkDeadlines(findings, stored, unserved)
  // No lock can be sent while the servers are kept from working.
  const workingMs = (instant: Instant) => {
    const real = clock.realMs(instant)
    return real - sum(chaos.longFaults.map(({ from, to }) => Math.max(0, Math.min(to, real) - from)))
  }
  checkErrors(findings, chaos.outages, network.serverErrors, servers.lines())
  for (const { id, tracker, withdrawn, moving } of cars.values()) {
    const history = {
      id,
      withdrawn,
      moving,
      moves: tracker.moves,
      starterMoves: tracker.starterMoves,
      received: chaos.commandsReceived.get(tracker) ?? [],
      records: records.filter(({ sold }) => sold.some(({ carId }) => carId === id)),
    }
    checkOverlaps(findings, stored, history)
    checkDoors(findings, stored, history, workingMs)
    checkStarter(findings, stored, history)
    checkFees(findings, stored, history)
  }
  const { calls, answers, delays, lookUps } = fakes.bank.mishaps
  findings.count('processor calls lost before acting', calls)
  findings.count('processor answers lost after acting', answers)
  findings.count('processor calls acted on after the time-out', delays)
  findings.count('processor look-ups lost', lookUps)
  findings.count('pushes received', fakes.expo.accepted.length)
}

export const run = async (
  { machines, harness }: Awaited<ReturnType<typeof setUp>>,
  seed: number,
  rentals: number,
  cutShort: AbortSignal,
) => {
  const { servers } = machines
  const {
    findings,
    context: { db },
    fakes: { bank },
  } = harness
  await servers.allListening()
  const simulation = await createSimulation(harness)
  const people = await Promise.all(
    Array.from({ length: RENTERS }, (_, index) => addPerson(harness, `renter${index}`, 'renter')),
  )

  const chaos = startChaos(simulation, machines, seed)
  const fewerThan = (target: number) => !cutShort.aborted && findings.counts.bookings < target
  const faultsAwaited = () =>
    INFREQUENT_FAULTS.some((name) => findings.counts[name] === 0) ||
    Object.values(harness.fakes.bank.mishaps).includes(0)
  const playRound = createRounds(simulation, people, seed)
  const playUntilAllMet = async () => {
    await playRound(() => fewerThan(rentals) || faultsAwaited())
    for (let round = 0; round < FURTHER_ROUNDS && findings.violations.length === 0; round += 1) {
      // The checks do some of the counting. Their verdicts mean nothing while the servers still have work.
      const soFar = createFindings()
      const stored = await despiteOutage(() => readStoredData(harness.context.db))
      checkInvariants({ ...simulation, findings: soFar }, stored, people, servers, chaos)
      const unmet = unmetIn(findings, soFar).filter((name) => name !== 'restores')
      if (unmet.length === 0 || cutShort.aborted) {
        return
      }
      console.log(`Going on, to meet: ${unmet.join('; ')}`)
      const target = findings.counts.bookings + FURTHER_BOOKINGS
      await playRound(() => fewerThan(target))
    }
  }
  const progress = () =>
    simulation.records.length + simulation.records.filter(({ lastSeen }) => lastSeen.finalTotal !== null).length
  const unlessStuck = async (...work: Promise<unknown>[]) => {
    if ((await Promise.race([...work, standstill(progress).then(() => 'stuck')])) === 'stuck') {
      findings.violate('nothing stuck', 'no booking was made or closed for minutes')
    }
  }
  await unlessStuck(playUntilAllMet(), chaos.running)
  chaos.stop()
  await unlessStuck(chaos.running)
  await drain(simulation)
  checkInvariants(simulation, await readStoredData(db), people, servers, chaos)

  // A restore loses records on purpose, so it comes after the checks that need them all.
  const restoreAndCheck = async () => {
    Object.assign(bank.switches, { demand3ds: false, loseLookUps: 0 })
    await restoreFromBackup(simulation, machines, people, () =>
      waitUntil(async () => (await db.$count(unsettled)) === 0),
    )
    await drain(simulation)
    checkMoney({ ...findings, count: () => undefined }, await readStoredData(db), bank.statement(), simulation.records)
  }
  if (findings.violations.length === 0) {
    await unlessStuck(restoreAndCheck())
  }
}
