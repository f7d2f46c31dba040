import type { Damage } from '@rental/contract'
import { and, desc, eq, lt, ne, not, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import type { BookingRow } from '../models/bookings'
import { inspections, type InspectionRow } from '../models/rentals'
import type { Context, Transaction } from './dependencies'

type Inspected = Pick<BookingRow, 'id' | 'carId'>

// Enough for any car fit to rent, and it keeps the answer small on a weak signal.
const MOST_EARLIER_MARKS = 100

const { placeholder } = sql

const ofBooking = and(eq(inspections.bookingId, placeholder('id')), eq(inspections.carId, placeholder('carId')), not(inspections.voided))

const inspectionsOf = prepared('inspections_of_booking', (db) => db.select().from(inspections).where(ofBooking).orderBy(desc(inspections.seq)))

/** Leaves out voided ones, and any of a car from which the booking was moved. */
export const standingInspections = async (context: Context, { id, carId }: Inspected) => {
  const newestFirst = await inspectionsOf(context, { id, carId })
  return { checkIn: newestFirst.find(({ phase }) => phase === 'check_in'), checkOut: newestFirst.find(({ phase }) => phase === 'check_out') }
}

const setCarReported = prepared('set_car_reported', (db) => db.update(inspections).set({ carReported: true }).where(ofBooking))

export const markCarReported = async (tx: Transaction, { id, carId }: Inspected) => {
  await setCarReported(tx, { id, carId })
}

export const allDamage = ({ damages, corrections }: Pick<InspectionRow, 'damages' | 'corrections'>): Damage[] =>
  [...damages, ...corrections.flatMap((correction) => correction.damages)]

const damageBefore = prepared('damage_before', (db) => db
  .select({ damages: inspections.damages, corrections: inspections.corrections })
  .from(inspections)
  .where(and(
    eq(inspections.carId, placeholder('carId')),
    sql`(${inspections.damages} <> '[]' or ${inspections.corrections} <> '[]')`,
    lt(inspections.seq, placeholder('beforeSeq')),
    ne(inspections.bookingId, placeholder('id')),
    not(inspections.voided),
  ))
  .orderBy(desc(inspections.seq))
  .limit(MOST_EARLIER_MARKS))

/** What later renters mark is left out, so that the report of a booking never changes behind its renter. */
export const earlierDamage = async (context: Context, { id, carId }: Inspected, own: InspectionRow | undefined) => {
  const rows = await damageBefore(context, { id, carId, beforeSeq: own?.seq ?? Number.MAX_SAFE_INTEGER })
  const distinct = new Map(rows.toReversed().flatMap(allDamage).map((mark) => [`${mark.x} ${mark.y} ${mark.note}`, mark]))
  return [...distinct.values()].slice(-MOST_EARLIER_MARKS)
}

export const toInspection = ({ id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, createdAt, corrections }: InspectionRow) => ({
  id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, createdAt,
  corrections: corrections.map((correction) => ({ ...correction, createdAt: new Date(correction.createdAt) })),
})

export const readCondition = async (context: Context, booking: Inspected) => {
  const { checkIn, checkOut } = await standingInspections(context, booking)
  return {
    earlierDamages: await earlierDamage(context, booking, checkIn ?? checkOut),
    checkIn: checkIn ? toInspection(checkIn) : null,
    checkOut: checkOut ? toInspection(checkOut) : null,
  }
}
