import { api } from '@rental/contract'
import { addMs, isBefore, MINUTE_MS, SECOND_MS } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import { outages } from '../../backend/src/models/outages'
import { findHeartbeat } from '../../backend/src/queries/outages'
import { HEARTBEAT_MS } from '../../backend/src/services/outages/uptime'
import type { Machines, Outage } from './chaos'
import { despiteOutage, retryUntilAnswered, waitUntil } from './network'
import type { Random } from './random'
import { tryToUpload, type Simulation } from './simulation'

/** Servers are meant to take 15 seconds. The rest is room for a starved machine. */
const RECOVER_WITHIN_MS = 40 * SECOND_MS
const SILENCE_NOTICED_MS = 15 * SECOND_MS
// More than the servers have connections, so that every one of them is tried.
const PROBES = 40
const UPLOADS_TO_MEET_BOTH = 12

/** The longer faults. Each adds the time in which renters could not be served to `simulation.unserved`. */
export const createBadNights = (
  simulation: Simulation,
  { servers, postgres, proxy }: Machines,
  databaseDown: Outage[],
) => {
  const { clock, context, findings, manager, unserved } = simulation

  const whileDatabaseFails = async (fault: () => Promise<void>) => {
    const outage = { from: Date.now(), to: Infinity }
    databaseDown.push(outage)
    await fault()
    outage.to = Date.now()
  }

  const whileDatabaseStopped = (mode: 'fast' | 'immediate', meanwhile: () => Promise<void>) =>
    whileDatabaseFails(async () => {
      await postgres.stop(mode)
      await meanwhile()
      await postgres.start()
      findings.count('database restarts')
    })

  /** The servers must find out by themselves how long they were away. */
  const loseMinutes = (random: Random, whileDown: (meanwhile: () => Promise<void>) => Promise<void>) =>
    clock.withoutJump(async () => {
      await whileDown(async () => {
        const from = clock.now()
        clock.lose(random.between(25, 100) * MINUTE_MS)
        unserved.push({ from, to: clock.now() })
      })
      const backAt = clock.now()
      await waitUntil(async () =>
        isBefore(backAt, (await despiteOutage(() => findHeartbeat(context)))?.businessAt ?? backAt),
      )
    })

  const failOver = async () => {
    const began = Date.now()
    proxy.failOver()
    await Promise.all(Array.from({ length: PROBES }, () => retryUntilAnswered(() => manager.call(api.me))))
    const tookMs = Date.now() - began
    findings.record('seconds that the slowest failover took', Math.ceil(tookMs / SECOND_MS))
    if (tookMs > RECOVER_WITHIN_MS) {
      findings.violate('nothing stuck', `requests still failed ${tookMs} ms after a failover`)
    }
    await sleep(Math.max(0, SILENCE_NOTICED_MS - tookMs))
  }

  const photoOutageReaches = async (instant: Date) => {
    const stored = await despiteOutage(() => context.db.select().from(outages))
    return stored.some(({ cause, endAt }) => cause === 'photos' && !isBefore(endAt, instant))
  }

  const fillPhotoStore = async () => {
    // A server that has not met the fault goes by the other's record, which a jump would leave 20 minutes behind.
    await clock.withoutJump(async () => {
      for (let refused = 0; refused < UPLOADS_TO_MEET_BOTH; refused += 1) {
        await waitUntil(async () => (await tryToUpload(manager)) === null)
      }
      await sleep(HEARTBEAT_MS)
    })
    simulation.photoStore.full = true
    const from = clock.now()
    await clock.actor(() => clock.until(addMs(from, 30 * MINUTE_MS)))
    const to = clock.now()
    await waitUntil(() => photoOutageReaches(to))
    await waitUntil(() =>
      servers.lines().some((line) => line.includes('A service is failing') && line.includes('"photos"')),
    )
    unserved.push({ from, to })
    simulation.photoStore.full = false
  }

  const faults = {
    'outages of both servers': (random: Random) => loseMinutes(random, servers.whileDown),
    'outages of the database': (random: Random) =>
      loseMinutes(random, (meanwhile) => whileDatabaseStopped('fast', meanwhile)),
    'database failovers': () => whileDatabaseFails(failOver),
    'times that the photo store was full': () => servers.whileDiskFull(fillPhotoStore),
  }
  return { faults, whileDatabaseStopped }
}

export const BAD_NIGHTS = [
  'outages of both servers',
  'outages of the database',
  'database failovers',
  'times that the photo store was full',
] as const
