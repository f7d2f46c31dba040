import { addMs, COMMAND_MS, MINUTE_MS, SECOND_MS } from '@rental/rules'
import { and, eq, gte, lte, or, sql } from 'drizzle-orm'
import pLimit from 'p-limit'
import { cars } from '../models/catalog'
import { lockCommands } from '../models/rentals'
import { sendOwedLock } from '../services/automaticLocks'
import { hearReply } from '../services/carReplies'
import { lockCar } from '../services/carScene'
import { FIRST_ASK_MS } from '../services/commands'
import { locksDue } from '../services/owedLocks'
import { describeError } from '../utils/log'
import { sweep, type Job } from './job'

export const failTimedOutCommands: Job = {
  name: 'fail timed-out commands',
  everyMs: SECOND_MS / 2,
  async run(deps) {
    const now = deps.clock.now()
    const due = await deps.db
      .select({ id: lockCommands.carId })
      .from(lockCommands)
      .where(
        and(
          eq(lockCommands.state, 'sent'),
          or(lte(lockCommands.sentAt, addMs(now, -COMMAND_MS)), gte(lockCommands.sentAt, addMs(now, COMMAND_MS))),
        ),
      )
    return sweep(deps, due, (car) => deps.transaction((tx) => lockCar(tx, car.id)))
  },
}

// Four times inside the 20 seconds, then ever more rarely for about half an hour.
const ASK_BACKOFF = 1.5
const MOST_ASKS = 15
const ASKS_AT_ONCE = 4
const ASKS_A_ROUND = 50

/** A reply is sent to us once. One that met a restart, here or in the database, is fetched. */
export const fetchMissedReplies: Job = {
  name: 'fetch missed replies',
  everyMs: SECOND_MS / 2,
  async run(deps) {
    const steady = deps.clock.steady().toISOString()
    const claimed = await deps.db
      .update(lockCommands)
      .set({
        timesAsked: sql`${lockCommands.timesAsked} + 1`,
        askAt: sql`case when ${lockCommands.timesAsked} < ${MOST_ASKS}
          then ${steady}::timestamptz + interval '1 millisecond' * ${FIRST_ASK_MS}::int * power(${ASK_BACKOFF}::float8, ${lockCommands.timesAsked}) end`,
      })
      .from(cars)
      .where(
        and(
          eq(cars.id, lockCommands.carId),
          sql`${lockCommands.id} in (
        select due.id from ${lockCommands} due where due.ask_at <= ${steady} order by due.ask_at limit ${ASKS_A_ROUND} for no key update skip locked
      )`,
        ),
      )
      .returning({ id: lockCommands.id, sentAt: lockCommands.sentAt, deviceId: cars.deviceId })

    await pLimit(ASKS_AT_ONCE).map(claimed, async ({ id, sentAt, deviceId }) => {
      try {
        for (const reply of await deps.cars.repliesSince(deviceId, addMs(sentAt, -MINUTE_MS))) {
          await hearReply(deps, reply)
        }
      } catch (error) {
        deps.log.warn('The replies of a car could not be fetched', { commandId: id, ...describeError(error) })
      }
    })
    return claimed.length
  },
}

export const lockOpenCars: Job = {
  name: 'lock open cars',
  everyMs: SECOND_MS / 2,
  run: async (deps) =>
    sweep(
      deps,
      (await locksDue(deps)).map(({ carId }) => ({ id: carId })),
      (car) => sendOwedLock(deps, car.id),
    ),
}
