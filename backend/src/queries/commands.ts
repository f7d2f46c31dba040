import { and, desc, eq, inArray, isNull, lte, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { commandSenders, lockCommands, type CommandRow } from '../models/commands'
import { first, found } from '../utils/rows'
import { hasTimedOutSql } from './rules'

const inFlight = sql`${lockCommands.state} = 'sent'`

const selectCommand = prepared('command_by_id', (db, { id }: Placeholders<{ id: string }>) =>
  db
    .select({ command: lockCommands, userId: bookings.userId })
    .from(lockCommands)
    .leftJoin(bookings, eq(bookings.id, lockCommands.bookingId))
    .where(eq(lockCommands.id, id)),
)

/** With the id of its booking's renter. */
export const getCommand = async (scope: DbScope, id: string) => found(await selectCommand(scope, { id }))

export const findCommandInFlight = async ({ db }: DbScope, carId: string) =>
  first(
    await db
      .select()
      .from(lockCommands)
      .where(and(eq(lockCommands.carId, carId), inFlight)),
  ) ?? null

/** Newest first. */
export const listRecentCommands = ({ db }: DbScope, carId: string, take: number) =>
  db.select().from(lockCommands).where(eq(lockCommands.carId, carId)).orderBy(desc(lockCommands.seq)).limit(take)

/** The booking's commands to one car, or the car's commands that had no booking, newest first. */
export const listCommandsOfBooking = ({ db }: DbScope, bookingId: string | null, carId: string) =>
  db
    .select({ id: lockCommands.id, state: lockCommands.state })
    .from(lockCommands)
    .where(
      and(
        bookingId === null ? isNull(lockCommands.bookingId) : eq(lockCommands.bookingId, bookingId),
        eq(lockCommands.carId, carId),
      ),
    )
    .orderBy(desc(lockCommands.seq))

export const listCarsWithTimedOutCommand = ({ db }: DbScope, now: Date) =>
  db
    .select({ id: lockCommands.carId })
    .from(lockCommands)
    .where(and(inFlight, hasTimedOutSql(now)))

export const insertCommand = async ({ db }: DbScope, command: typeof lockCommands.$inferInsert) =>
  found(await db.insert(lockCommands).values(command).returning())

export const insertCommandSender = async ({ db }: DbScope, sender: typeof commandSenders.$inferInsert) => {
  await db.insert(commandSenders).values(sender)
}

export const updateCommand = async ({ db }: DbScope, id: string, changes: Partial<CommandRow>) => {
  await db.update(lockCommands).set(changes).where(eq(lockCommands.id, id))
}

/** Changes nothing once the car has answered. */
export const updateUnansweredCommand = async ({ db }: DbScope, id: string, changes: Partial<CommandRow>) => {
  await db
    .update(lockCommands)
    .set(changes)
    .where(and(eq(lockCommands.id, id), isNull(lockCommands.answeredAt)))
}

interface AskSchedule {
  firstMs: number
  backoff: number
  mostAsks: number
}

/** Takes the commands whose replies are due to be asked for, and sets when each is asked for next. */
export const takeCommandsToAsk = ({ db }: DbScope, now: Date, take: number, schedule: AskSchedule) => {
  const { id, askAt, timesAsked, sentAt } = lockCommands
  const due = db
    .select({ id })
    .from(lockCommands)
    .where(lte(askAt, now))
    .orderBy(askAt)
    .limit(take)
    .for('no key update', { skipLocked: true })
  const waitMs = sql`${schedule.firstMs}::int * power(${schedule.backoff}::float8, ${timesAsked})`
  const wait = sql`interval '1 millisecond' * ${waitMs}`
  return db
    .update(lockCommands)
    .set({
      timesAsked: sql`${timesAsked} + 1`,
      askAt: sql`case when ${timesAsked} < ${schedule.mostAsks} then ${now}::timestamptz + ${wait} end`,
    })
    .from(cars)
    .where(and(eq(cars.id, lockCommands.carId), inArray(id, due)))
    .returning({ id, sentAt, deviceId: cars.deviceId })
}
