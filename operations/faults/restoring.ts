import { api } from '@rental/contract'
import { addMs, hasTheCar, HOUR_MS, isOpen, MINUTE_MS, msBetween, SECOND_MS } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { invoices } from '../../backend/src/models/invoices'
import { inProject } from '../../scripts/steps.js'
import { awaitClosing, book, cancel, nullIfRefused, refreshBooking } from './booking'
import { report } from './cars'
import type { Machines } from './chaos'
import { returnCar, tap, tryTheCar } from './driving'
import { retryUntilAnswered } from './network'
import { seededRandom } from './random'
import { carOf, type BookingRecord, type Person, type Renter, type Simulation } from './simulation'

const INVARIANT = 'a restore loses no money and repeats no invoice'
const RENTALS_OF_EACH = 4

/** What a renter does between the backup and the restore. */
const DOINGS = ['returns', 'drivesOn', 'cancels', 'staysHome'] as const

interface Case {
  renter: Renter
  record: BookingRecord
  does: (typeof DOINGS)[number]
}

/**
 * The last act, on servers with nothing else to do: a backup, rentals that go on after it, and a restore of that backup
 * 8 hours later. `settled` waits until the servers have moved all the money that they mean to.
 */
export const restoreFromBackup = async (
  simulation: Simulation,
  { servers, operate, folder }: Machines,
  people: Person[],
  settled: () => Promise<void>,
) => {
  const { clock, context, fakes, findings } = simulation
  const blame = (detail: string) => findings.violate(INVARIANT, detail)
  const startAt = addMs(clock.now(), 6 * HOUR_MS)
  const invoiceNumbers = async () => (await context.db.select().from(invoices)).map(({ number }) => number)

  const bookFor = async (person: Person, does: Case['does']): Promise<Case> => {
    const renter = { ...person, simulation, random: seededRandom(`restore ${person.email}`) }
    for (;;) {
      const record = await book(renter, 'frictionless', msBetween(clock.now(), startAt), 4 * HOUR_MS)
      if (record) {
        return { renter, record, does }
      }
    }
  }
  const cases = await Promise.all(
    DOINGS.flatMap((does, index) =>
      people
        .slice(index * RENTALS_OF_EACH, (index + 1) * RENTALS_OF_EACH)
        .map((person) => clock.actor(() => bookFor(person, does))),
    ),
  )
  const whoever = (...doings: Case['does'][]) => cases.filter(({ does }) => doings.includes(does))
  const each = (chosen: Case[], step: (renter: Renter, record: BookingRecord) => Promise<unknown>) =>
    Promise.all(chosen.map(({ renter, record }) => clock.actor(() => step(renter, record))))
  const bringBack = async (renter: Renter, record: BookingRecord) => {
    await report(simulation, carOf(simulation, record.lastSeen))
    await returnCar(renter, record, 0, 'sound')
  }

  const backup = join(folder, 'backup')
  await settled()
  await operate([inProject('deploy/backup.sh'), backup])

  await each(whoever('cancels'), cancel)
  clock.jump(msBetween(clock.now(), startAt))
  await each(whoever('returns', 'drivesOn'), async (renter, record) => {
    carOf(simulation, record.lastSeen).odometerLost = false
    while ((await refreshBooking(renter, record)).status === 'confirmed') {
      await tryTheCar(renter, record)
    }
  })
  await each(whoever('returns'), bringBack)
  await settled()
  const sent = await invoiceNumbers()
  const movementsBefore = fakes.bank.statement().length

  await servers.whileDown(async () => {
    clock.lose(8 * HOUR_MS)
    await context.db.execute(sql`drop schema public, drizzle cascade`)
    await context.db.execute(sql`create schema public`)
    await operate([inProject('deploy/restore.sh'), backup])
  })
  const restored = await invoiceNumbers()
  findings.count('restores')

  clock.jump(30 * MINUTE_MS)
  await each(whoever('drivesOn'), async (renter, record) => {
    // On a starved machine one tap may expire.
    const locks = async () => (await tap(renter, record, 'lock')) === 'acked'
    if (!((await locks()) || (await locks())) || !hasTheCar(await refreshBooking(renter, record))) {
      blame(`the driver of ${record.id} could not lock the car during the pause`)
    }
  })
  await each(whoever('cancels'), (renter, { id }) =>
    retryUntilAnswered(() => renter.call(api.cancel, { params: { id }, body: {} })).catch(nullIfRefused),
  )
  // Time for every job that should not run to do so.
  await sleep(3 * SECOND_MS)
  await each(cases, refreshBooking)
  const closed = cases.filter(({ record }) => !isOpen(record.lastSeen.status)).length
  const moved = fakes.bank.statement().length - movementsBefore
  if (closed > 0 || moved > 0) {
    return blame(`during the pause, ${closed} bookings were closed and money moved ${moved} times`)
  }

  const returned = whoever('returns').map(({ record }) => record.id)
  await operate([...servers.command, 'resume', '--last-invoice', String(Math.max(...sent)), '--returned', ...returned])
  await each(
    whoever('drivesOn').filter(({ record }) => hasTheCar(record.lastSeen)),
    bringBack,
  )
  await each(cases, awaitClosing)

  for (const { record, does } of cases) {
    const fair = does === 'returns' || does === 'drivesOn' ? record.agreedTotal : 0
    if (record.lastSeen.finalTotal !== fair) {
      blame(`${record.id}, whose renter ${does}, cost ${record.lastSeen.finalTotal} and not ${fair}`)
    }
  }
  const kept = new Set(restored)
  const lost = new Set(sent.filter((number) => !kept.has(number)))
  for (const number of (await invoiceNumbers()).filter((issued) => lost.has(issued))) {
    blame(`invoice ${number} was issued twice`)
  }
}
