import { FREE_CANCELLATION_MS, OUTAGE_WINDOW_MS, type OutageOnWire } from '@rental/rules'
import { getTableColumns, gt, sql, type SQL } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { jsonObject } from '../db/json'
import { bookings } from '../models/bookings'
import { heartbeat, outages } from '../models/outages'
import { first } from '../utils/rows'

/** A field that lists the outages which meet a condition. */
export const outagesWhere = (condition: SQL) =>
  sql<OutageOnWire[]>`to_json(array(
    select ${jsonObject(getTableColumns(outages))} from ${outages} where ${condition} order by ${outages}.start_at
  ))`

const isPause = sql`(${outages}.cause = 'restore' and ${outages}.ongoing)`

const REACH_BEFORE_START = sql.raw(`interval '${FREE_CANCELLATION_MS + OUTAGE_WINDOW_MS} milliseconds'`)

/** The outages that may have moved a booking's deadlines. Only `movedDeadline` decides whether they did. */
export const bookingOutages = sql<OutageOnWire[]>`case
  when ${bookings}.status in ('confirmed', 'active') or ${bookings}.actual_end_at > ${bookings}.end_at
  then ${outagesWhere(sql`
    (${outages}.end_at >= greatest(${bookings}.created_at, ${bookings}.start_at - ${REACH_BEFORE_START})
      or ${isPause})
    and (${bookings}.status in ('confirmed', 'active') or ${outages}.start_at <= ${bookings}.actual_end_at)
  `)}
  else '[]'
end`

export const listOutagesSince = ({ db }: DbScope, since: Date) =>
  db.select().from(outages).where(gt(outages.endAt, since))

export const outageEndedSince = (since: Date) => sql`exists (select from ${outages} where ${gt(outages.endAt, since)})`

/** Several processes may record the same outage, and one may record it again as it goes on. */
export const saveOutage = async ({ db }: DbScope, outage: typeof outages.$inferInsert) => {
  await db
    .insert(outages)
    .values(outage)
    .onConflictDoUpdate({
      target: [outages.cause, outages.startAt],
      set: { endAt: outage.endAt, ongoing: outage.ongoing, restoredAt: outage.restoredAt },
    })
}

export const findHeartbeat = async ({ db }: DbScope) => first(await db.select().from(heartbeat))

export const saveHeartbeat = async ({ db }: DbScope, times: { businessAt: Date; realAt: Date }) => {
  await db.insert(heartbeat).values(times).onConflictDoUpdate({ target: heartbeat.single, set: times })
}

export const findPause = async ({ db }: DbScope) => first(await db.select().from(outages).where(isPause))

/** Brings the pause's end up to `endAt`, and ends it there unless it is `ongoing`. Undefined if there is no pause. */
export const updatePause = async ({ db }: DbScope, changes: { endAt: Date; ongoing: boolean }) =>
  first(await db.update(outages).set(changes).where(isPause).returning())
