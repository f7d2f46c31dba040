import type { Damage } from '@rental/contract'
import { and, desc, eq, lt, ne, not, sql } from 'drizzle-orm'
import type { BookingRow } from '../models/bookings'
import { inspections, type InspectionRow } from '../models/rentals'
import type { Context, Transaction } from './dependencies'

type Inspected = Pick<BookingRow, 'id' | 'carId'>

// Enough for any car fit to rent, and it keeps the answer small on a weak signal.
const MOST_EARLIER_MARKS = 100

const ofBooking = ({ id, carId }: Inspected) => and(eq(inspections.bookingId, id), eq(inspections.carId, carId), not(inspections.voided))

/** Leaves out voided ones, and any of a car from which the booking was moved. */
export const standingInspections = async ({ db }: Context, booking: Inspected) => {
  const newestFirst = await db.select().from(inspections).where(ofBooking(booking)).orderBy(desc(inspections.seq))
  return { checkIn: newestFirst.find(({ phase }) => phase === 'check_in'), checkOut: newestFirst.find(({ phase }) => phase === 'check_out') }
}

export const markCarReported = async ({ db }: Transaction, booking: Inspected) => {
  await db.update(inspections).set({ carReported: true }).where(ofBooking(booking))
}

export const allDamage = ({ damages, corrections }: Pick<InspectionRow, 'damages' | 'corrections'>): Damage[] =>
  [...damages, ...corrections.flatMap((correction) => correction.damages)]

/** What later renters mark is left out, so that the report of a booking never changes behind its renter. */
export const earlierDamage = async ({ db }: Context, { id, carId }: Inspected, own: InspectionRow | undefined) => {
  const rows = await db.select({ damages: inspections.damages, corrections: inspections.corrections }).from(inspections)
    .where(and(
      eq(inspections.carId, carId),
      sql`(${inspections.damages} <> '[]' or ${inspections.corrections} <> '[]')`,
      ne(inspections.bookingId, id),
      not(inspections.voided),
      own && lt(inspections.seq, own.seq),
    ))
    .orderBy(desc(inspections.seq))
    .limit(MOST_EARLIER_MARKS)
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
