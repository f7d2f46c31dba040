import { sum } from '@rental/rules'
import { setMaxListeners } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import pLimit from 'p-limit'
import type { Dependencies } from '../services/dependencies'
import { describeError } from '../utils/log'
import { collectClaims } from './claims'
import { cleanUpJobs } from './cleanUp'
import { deliveryJobs } from './delivery'
import type { Job } from './job'
import { remindOfLicenses } from './licenses'
import { outageJobs } from './outages'
import { warnOfPapers } from './papers'
import { paymentJobs } from './payments'
import { rentalJobs } from './rentals'

/** Causes before effects: a failed unlock excuses a no-show, a no-show refunds, and a refund is mailed. */
export const JOBS: Job[] = [
  ...outageJobs,
  ...rentalJobs,
  collectClaims,
  ...paymentJobs,
  remindOfLicenses,
  warnOfPapers,
  ...deliveryJobs,
  ...cleanUpJobs,
]

const MAX_ROUNDS = 50

export const createJobRunner = (deps: Dependencies) => {
  const stopping = new AbortController()
  setMaxListeners(JOBS.length, stopping.signal)
  let loops: Promise<void>[] = []

  const jobs = JOBS.map((job) => {
    const oneAtATime = pLimit(1)
    const runUnlessPaused = async () =>
      !job.whilePaused && (await deps.uptime.isPaused()) ? 0 : job.run(deps, stopping.signal)
    const run = () =>
      oneAtATime(runUnlessPaused).catch((error: unknown) => {
        // Without its database every job fails, some five times a second, which would bury the one line that says why.
        if (!deps.monitor.confirmedFailure('database')) {
          deps.log.error('A job failed', { job: job.name, ...describeError(error) })
        }
        return 0
      })
    return { ...job, run }
  })

  return {
    /** Each job has a loop of its own, so a slow mail server delays no refund. */
    start() {
      loops = jobs.map(async ({ everyMs, rerunAfterRows = 1, run }) => {
        while (!stopping.signal.aborted) {
          if ((await run()) < rerunAfterRows) {
            await sleep(everyMs, undefined, { signal: stopping.signal }).catch(() => undefined)
          }
        }
      })
    },

    /** Runs every job, and again while one gives another work. */
    async runDue() {
      for (let round = 0; round < MAX_ROUNDS; round += 1) {
        const handled: number[] = []
        for (const { run } of jobs) {
          handled.push(await run())
        }
        if (sum(handled) === 0) {
          return
        }
      }
    },

    async stop() {
      stopping.abort()
      await Promise.all(loops)
    },
  }
}
