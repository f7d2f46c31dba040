import { formatInstant, formatNumber, SECOND_MS } from '@rental/rules'
import { Command, InvalidArgumentError, Option } from 'commander'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startScratchPostgres } from '../scratchPostgres'
import { bundleServer } from './bundle'
import { createFindings, INVARIANTS, unmetIn, type Findings } from './findings'
import { GUARDS, type GuardName } from './guards'
import { run, setUp } from './run'

const EXAMPLES = 5

const parseWholeNumber = (text: string) => {
  if (!/^\d{1,9}$/.test(text)) {
    throw new InvalidArgumentError('It must be a whole number.')
  }
  return Number(text)
}

const options = new Command('npm run faults --')
  .description('Runs two servers and 200 renters under faults, and checks the invariants. See docs/fault-run.md.')
  .option('--rentals <count>', 'how many bookings are paid for, at least', parseWholeNumber, 300)
  .option('--seed <number>', 'decides what renters want and which faults come', parseWholeNumber, 1)
  .addOption(
    new Option('--without <guards...>', "remove guards from the run's copy of the server")
      .choices(Object.keys(GUARDS))
      .default([]),
  )
  .option('--keep', "keep the servers' log and a running database, to look into a violation")
  .parse()
  .opts<{ rentals: number; seed: number; without: GuardName[]; keep?: true }>()

const elapsed = () => `${Math.round(performance.now() / SECOND_MS)} s`

/** Returns whether the run passed. */
const report = (findings: Findings) => {
  const { counts, violations } = findings
  Object.entries(counts).forEach(([name, count]) => console.log(`${formatNumber(count).padStart(8)}  ${name}`))
  console.log()
  for (const invariant of INVARIANTS) {
    const broken = violations.filter((violation) => violation.invariant === invariant)
    const verdict = broken.length > 0 ? `  BROKEN  ${invariant} (${broken.length})` : `      ok  ${invariant}`
    console.log(verdict)
    broken.slice(0, EXAMPLES).forEach(({ detail }) => console.log(`            ${detail}`))
  }
  const missing = unmetIn(findings)
  missing.forEach((name) => console.log(`   NEVER  ${name}`))
  const bookings = formatNumber(counts.bookings)
  console.log(`\nSeed ${options.seed}: ${violations.length} violations in ${bookings} bookings, after ${elapsed()}.`)
  return violations.length === 0 && missing.length === 0
}

const interrupted = new Promise<never>((_resolve, reject) => {
  const giveUp = (cause: unknown) => reject(cause instanceof Error ? cause : new Error(`Stopped by ${cause}.`))
  process.on('SIGINT', giveUp).on('SIGTERM', giveUp).on('uncaughtException', giveUp)
})

// During set-up an interruption takes effect after the current step, so that everything is cleaned up.
interrupted.catch(() => undefined)

const findings = createFindings()
const cutShort = new AbortController()
process.on('SIGUSR2', () => cutShort.abort())

const cleanUps: (() => Promise<unknown>)[] = []
try {
  const folder = await mkdtemp(join(tmpdir(), 'rental-faults-'))
  cleanUps.push(async () => options.keep ?? rm(folder, { recursive: true }))
  const command = await bundleServer(folder, options.without)
  // The crashes are PostgreSQL's and not the machine's, so what it has written survives without fsync.
  const postgres = await startScratchPostgres({ fsync: 'off', max_wal_size: '128MB' })
  cleanUps.push(async () =>
    options.keep
      ? console.log(`Kept: ${folder}/servers.log, and ${postgres.url}, whose log is ${postgres.logFile}`)
      : postgres.remove(),
  )

  const parts = await setUp({ folder, command, postgres, findings }, options.seed)
  const { servers } = parts.machines
  cleanUps.push(() => writeFile(join(folder, 'servers.log'), servers.lines().join('\n')), servers.stop)
  const progress = () =>
    `${formatNumber(findings.counts.bookings)} bookings by ${formatInstant(parts.harness.clock.now())}`
  setInterval(() => console.log(`${elapsed()}: ${progress()}`), 30 * SECOND_MS)
  await Promise.race([run(parts, options.seed, options.rentals, cutShort.signal), interrupted])
  process.exitCode = report(findings) ? 0 : 1
} catch (error) {
  console.error(error)
  process.exitCode = 1
}
for (const cleanUp of cleanUps.reverse()) {
  await cleanUp()
}
process.exit()
