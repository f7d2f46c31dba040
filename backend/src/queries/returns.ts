import type { ReturnFinding } from '@rental/rules'
import { and, desc, eq, gt, isNotNull, lt, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { bookings, type BookingRow } from '../models/bookings'
import { cars } from '../models/cars'
import { returnsToInspect } from '../models/claims'
import { receipts } from '../models/receipts'
import type { PageRange } from '../utils/paging'
import { first } from '../utils/rows'
import { bookingCarFields } from './bookingCars'
import { bookingCar } from './bookingViews'

const { bookingId, seq, findings } = returnsToInspect

// A rental that staff cancelled on the road had no End rental, so it counts from its closing.
const returnedAt = sql`coalesce(${bookings.actualEndAt}, ${receipts.issuedAt})`.mapWith(receipts.issuedAt)

const bookingReceipt = eq(receipts.bookingId, bookings.id)

/** Null while the booking is open, and if the car was never driven. */
export const findReturnTime = async ({ db }: DbScope, id: string) => {
  const driven = and(eq(bookings.id, id), isNotNull(bookings.unlockedAt))
  const [closed] = await db.select({ returnedAt }).from(bookings).innerJoin(receipts, bookingReceipt).where(driven)
  return closed?.returnedAt ?? null
}

/** Adds to whatever is listed for the booking already. */
export const addFindings = async ({ db }: TransactionScope, id: string, found: ReturnFinding[]) => {
  await db
    .insert(returnsToInspect)
    .values({ bookingId: id, findings: found })
    .onConflictDoUpdate({
      target: bookingId,
      set: { findings: sql`array(select distinct unnest(${findings} || excluded.findings) order by 1)` },
    })
}

export const listFindings = async ({ db }: DbScope, id: string) =>
  first(await db.select({ findings }).from(returnsToInspect).where(eq(bookingId, id)))?.findings ?? []

export const deleteFindings = async ({ db }: TransactionScope, id: string) => {
  await db.delete(returnsToInspect).where(eq(bookingId, id))
}

export const listReturnsToInspect = ({ db }: DbScope, { after, take }: PageRange) =>
  db
    .select({
      seq,
      id: bookingId,
      plate: bookingCarFields.plate,
      renterName: receipts.renterName,
      returnedAt,
      findings,
    })
    .from(returnsToInspect)
    .innerJoin(bookings, eq(bookings.id, bookingId))
    .innerJoin(receipts, bookingReceipt)
    .innerJoin(cars, bookingCar)
    .where(gt(seq, after))
    .orderBy(seq)
    .limit(take)

const neighbourFields = { id: bookings.id, carId: bookings.carId }

/** The rental of the same car that was driven last before this one. */
export const findRentalBefore = async ({ db }: DbScope, { carId, startAt }: BookingRow) =>
  first(
    await db
      .select(neighbourFields)
      .from(bookings)
      .where(and(eq(bookings.carId, carId), lt(bookings.startAt, startAt), isNotNull(bookings.unlockedAt)))
      .orderBy(desc(bookings.startAt))
      .limit(1),
  )

/** The first booking of the same car that was checked in after this one. */
export const findCheckInAfter = async ({ db }: DbScope, { carId, startAt }: BookingRow) =>
  first(
    await db
      .select(neighbourFields)
      .from(bookings)
      .where(and(eq(bookings.carId, carId), gt(bookings.startAt, startAt), isNotNull(bookings.checkedInAt)))
      .orderBy(bookings.startAt)
      .limit(1),
  )
