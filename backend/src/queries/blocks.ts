import { and, eq, gt, isNotNull, lt, sql, type SQL } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { slots } from '../models/bookings'
import { newId } from '../utils/ids'
import { first, found } from '../utils/rows'

interface CarPeriod {
  carId: string
  startAt: Date
  endAt: Date
}

const isBlock = isNotNull(slots.blockReason)

const blockFields = {
  id: slots.id,
  carId: slots.carId,
  startAt: slots.startAt,
  endAt: slots.endAt,
  reason: sql<string>`${slots.blockReason}`,
}

export const slotWithin = (startAt: Date, endAt: Date) => and(gt(slots.endAt, startAt), lt(slots.startAt, endAt))

/** A field that lists blocks, earliest first. */
export const blocksWhere = (db: Db, condition: SQL | undefined) =>
  jsonArray(
    db
      .select({ item: jsonObject(blockFields) })
      .from(slots)
      .where(and(isBlock, condition))
      .orderBy(slots.startAt),
  )

/** Undefined if the exclusion constraint finds the car taken for some of that time. */
export const insertBlock = async ({ db }: DbScope, { reason, ...period }: CarPeriod & { reason: string }) =>
  first(
    await db
      .insert(slots)
      .values({ ...period, id: newId(), blockReason: reason })
      .onConflictDoNothing()
      .returning(blockFields),
  )

export const findSlotInTheWay = async ({ db }: DbScope, { carId, startAt, endAt }: CarPeriod) =>
  first(
    await db
      .select()
      .from(slots)
      .where(and(eq(slots.carId, carId), slotWithin(startAt, endAt)))
      .orderBy(slots.startAt)
      .limit(1),
  )

export const deleteBlock = async ({ db }: DbScope, carId: string, id: string) => {
  found(
    await db
      .delete(slots)
      .where(and(isBlock, eq(slots.carId, carId), eq(slots.id, id)))
      .returning({ id: slots.id }),
  )
}

export const deleteBlocksOfCar = async ({ db }: DbScope, carId: string) => {
  await db.delete(slots).where(and(isBlock, eq(slots.carId, carId)))
}

export const deleteBlocksEndedBy = async ({ db }: DbScope, time: Date) => {
  await db.delete(slots).where(and(isBlock, lt(slots.endAt, time)))
}
