import { and, desc, eq, lt, ne, not, sql } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { prepared, type Placeholders } from '../db/prepared'
import { bookings } from '../models/bookings'
import { inspections, type InspectionRow } from '../models/inspections'
import { found } from '../utils/rows'
import type { BookingRef } from './bookings'

// Enough for any car fit to rent, and it keeps the answer small on a weak signal.
export const MOST_EARLIER_MARKS = 100

/** Leaves out voided inspections, and any of a car from which the booking was moved. */
const validFor = ({ id, carId }: BookingRef | typeof bookings) =>
  and(eq(inspections.bookingId, id), eq(inspections.carId, carId), not(inspections.voided))

/** Newest first. */
export const listValidInspections = ({ db }: DbScope, booking: BookingRef) =>
  db.select().from(inspections).where(validFor(booking)).orderBy(desc(inspections.seq))

export const insertInspection = async ({ db }: DbScope, inspection: typeof inspections.$inferInsert) =>
  found(await db.insert(inspections).values(inspection).returning())

export const updateInspection = async (
  { db }: DbScope,
  id: string,
  changes: Partial<Pick<InspectionRow, 'damages' | 'corrections' | 'voided'>>,
) => found(await db.update(inspections).set(changes).where(eq(inspections.id, id)).returning())

export const voidInspections = async ({ db }: DbScope, bookingId: string, phase: InspectionRow['phase']) => {
  await db
    .update(inspections)
    .set({ voided: true })
    .where(and(eq(inspections.bookingId, bookingId), eq(inspections.phase, phase)))
}

const ownInspections = (db: Db) => {
  const { id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, createdAt, corrections } = inspections
  const fields = { id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, createdAt, corrections }
  return db
    .select({ item: jsonObject({ ...fields, damageAsked: inspections.damageAsked }) })
    .from(inspections)
    .where(validFor(bookings))
    .orderBy(desc(inspections.seq))
}

/** What later renters mark is left out, so that a booking's report never changes afterwards. */
const earlierInspections = (db: Db) => {
  const checkInFirst = ne(inspections.phase, 'check_in')
  const ownSeq = db
    .select({ seq: inspections.seq })
    .from(inspections)
    .where(validFor(bookings))
    .orderBy(checkInFirst, desc(inspections.seq))
    .limit(1)
  return db
    .select({ item: jsonObject({ damages: inspections.damages, corrections: inspections.corrections }) })
    .from(inspections)
    .where(
      and(
        eq(inspections.carId, bookings.carId),
        sql`(${inspections.damages} <> '[]' or ${inspections.corrections} <> '[]')`,
        lt(inspections.seq, sql`coalesce(${ownSeq}, ${Number.MAX_SAFE_INTEGER}::bigint)`),
        ne(inspections.bookingId, bookings.id),
        not(inspections.voided),
      ),
    )
    .orderBy(desc(inspections.seq))
    .limit(MOST_EARLIER_MARKS)
}

/** For a query of `bookings`. Both lists are newest first. */
export const conditionFields = (db: Db) => ({
  own: jsonArray(ownInspections(db)),
  earlier: jsonArray(earlierInspections(db)),
})

const selectCondition = prepared('condition', (db, { bookingId }: Placeholders<{ bookingId: string }>) =>
  db.select(conditionFields(db)).from(bookings).where(eq(bookings.id, bookingId)),
)

export const getCondition = async (scope: DbScope, bookingId: string) =>
  found(await selectCondition(scope, { bookingId }))

export type Condition = Awaited<ReturnType<typeof getCondition>>
