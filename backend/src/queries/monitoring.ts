import { addMs, MINUTE_MS } from '@rental/rules'
import { and, eq, gt, isNotNull, ne, not, sql } from 'drizzle-orm'
import type { Service } from '../config/services'
import type { DbScope } from '../db/database'
import { jsonArray } from '../db/json'
import { alerts } from '../models/alerts'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { unsettled } from '../models/ledger'
import { serverProcesses, serviceFailures } from '../models/monitoring'
import { outbox } from '../models/outbox'
import { pushTokens, sessions } from '../models/sessions'
import { users } from '../models/users'
import { first, found, hasRows } from '../utils/rows'
import { carInService } from './availability'
import { hasTheCarSql, isSilentSql } from './rules'

export type ServiceFailure = typeof serviceFailures.$inferSelect

export const listServiceFailures = ({ db }: DbScope) => db.select().from(serviceFailures).orderBy(serviceFailures.since)

/** False if that service is listed as failing already. */
export const insertServiceFailure = async ({ db }: DbScope, failure: ServiceFailure) =>
  hasRows(await db.insert(serviceFailures).values(failure).onConflictDoNothing().returning())

export const updateFailureCause = async ({ db }: DbScope, { service, cause }: ServiceFailure) => {
  await db
    .update(serviceFailures)
    .set({ cause })
    .where(and(eq(serviceFailures.service, service), ne(serviceFailures.cause, cause)))
}

/** Answers the failure, unless another process has deleted it first. */
export const deleteServiceFailure = async ({ db }: DbScope, service: Service) =>
  first(await db.delete(serviceFailures).where(eq(serviceFailures.service, service)).returning())

const isRunning = (now: Date) => gt(serverProcesses.seenAt, addMs(now, -MINUTE_MS))

export const saveProcess = async ({ db }: DbScope, row: typeof serverProcesses.$inferInsert) => {
  await db.insert(serverProcesses).values(row).onConflictDoUpdate({ target: serverProcesses.id, set: row })
  await db.delete(serverProcesses).where(not(isRunning(row.seenAt)))
}

export const deleteProcess = async ({ db }: DbScope, id: string) => {
  await db.delete(serverProcesses).where(eq(serverProcesses.id, id))
}

/** Oldest first. */
export const listRunningProcesses = ({ db }: DbScope, now: Date) =>
  db.select().from(serverProcesses).where(isRunning(now)).orderBy(serverProcesses.seq)

export const listFleetManagers = ({ db }: DbScope) => {
  const phones = db
    .select({ item: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(sessions.userId, users.id))
  const { id, email, emailConfirmed, firstName } = users
  return db
    .select({ id, to: email, confirmed: emailConfirmed, firstName, pushTokens: jsonArray(phones) })
    .from(users)
    .where(and(sql`${users.role} = 'fleet'`, ne(users.status, 'suspended')))
    .orderBy(users.createdAt)
}

export type FleetManager = Awaited<ReturnType<typeof listFleetManagers>>[number]

export const countAlertsOfKind = ({ db }: DbScope, kind: string) => db.$count(alerts, eq(alerts.kind, kind))

export const listTrackers = ({ db }: DbScope) =>
  db.select({ plate: cars.plate, deviceId: cars.deviceId }).from(cars).where(carInService).orderBy(cars.seq)

export const countWorkload = async ({ db }: DbScope, now: Date) =>
  found(
    await db
      .select({
        messages_waiting: db.$count(outbox, isNotNull(outbox.dueAt)),
        movements_unsettled: db.$count(unsettled),
        cars_rented: db.$count(bookings, hasTheCarSql),
        cars_silent: db.$count(cars, and(carInService, isSilentSql(now))),
      })
      .from(sql`(select) once`),
  )
