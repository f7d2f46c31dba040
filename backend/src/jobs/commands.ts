import { addMs, MINUTE_MS, SECOND_MS } from '@rental/rules'
import pLimit from 'p-limit'
import { listCarsWithTimedOutCommand, takeCommandsToAsk } from '../queries/commands'
import { listLocksDue } from '../queries/owedLocks'
import { failTimedOutCommandOf } from '../services/cars/commandFailures'
import { FIRST_ASK_MS } from '../services/cars/commands'
import { sendOwedLock } from '../services/cars/owedLocks'
import { handleCarReply } from '../services/cars/replies'
import { describeError } from '../utils/log'
import { sweep, type Job } from './job'

export const failTimedOutCommands: Job = {
  name: 'fail timed-out commands',
  whilePaused: true,
  everyMs: SECOND_MS / 2,
  async run(deps) {
    const due = await listCarsWithTimedOutCommand(deps, deps.clock.now())
    return sweep(deps, due, (car) => failTimedOutCommandOf(deps, car.id))
  },
}

// Four times inside the 20 seconds, then ever more rarely for about half an hour.
const ASK_SCHEDULE = { firstMs: FIRST_ASK_MS, backoff: 1.5, mostAsks: 15 }
const ASKS_AT_ONCE = 4
const ASKS_A_ROUND = 50

/** The gateway sends each reply once, so one that came during a restart, of ours or the database's, must be fetched. */
export const fetchMissedReplies: Job = {
  name: 'fetch missed replies',
  whilePaused: true,
  everyMs: SECOND_MS / 2,
  async run(deps) {
    const due = await takeCommandsToAsk(deps, deps.clock.steady(), ASKS_A_ROUND, ASK_SCHEDULE)
    await pLimit(ASKS_AT_ONCE).map(due, async ({ id, sentAt, deviceId }) => {
      try {
        for (const reply of await deps.cars.repliesSince(deviceId, addMs(sentAt, -MINUTE_MS))) {
          await handleCarReply(deps, reply)
        }
      } catch (error) {
        deps.log.warn('The replies of a car could not be fetched', { commandId: id, ...describeError(error) })
      }
    })
    return due.length
  },
}

export const lockOpenCars: Job = {
  name: 'lock open cars',
  whilePaused: true,
  everyMs: SECOND_MS / 2,
  async run(deps) {
    const owed = await listLocksDue(deps, deps.clock.steady())
    const due = owed.map(({ carId }) => ({ id: carId }))
    return sweep(deps, due, (car) => sendOwedLock(deps, car.id))
  },
}
