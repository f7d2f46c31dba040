import type { Damage } from '@rental/contract'
import { and, desc, eq, lt, ne, not, sql, type SQLWrapper } from 'drizzle-orm'
import { prepared, type Db } from '../gateways/database'
import { bookings, type BookingRow } from '../models/bookings'
import { rowsOf } from '../models/json'
import { inspections, type InspectionRow } from '../models/rentals'
import { found } from '../utils/refusal'
import type { Context, Transaction } from './dependencies'

type Inspected = Pick<BookingRow, 'id' | 'carId'>
type InspectedInSql = Record<keyof Inspected, SQLWrapper>

// Enough for any car fit to rent, and it keeps the answer small on a weak signal.
const MOST_EARLIER_MARKS = 100

const { placeholder } = sql

const given = { id: placeholder('id'), carId: placeholder('carId') }

/** Leaves out voided ones, and any of a car from which the booking was moved. */
const standingFor = ({ id, carId }: InspectedInSql) =>
  and(eq(inspections.bookingId, id), eq(inspections.carId, carId), not(inspections.voided))

const selectStanding = (db: Db, booking: InspectedInSql) =>
  db.select().from(inspections).where(standingFor(booking)).orderBy(desc(inspections.seq))

const inspectionsOf = prepared('inspections_of_booking', (db) => selectStanding(db, given))

const latestOfEachPhase = (newestFirst: InspectionRow[]) => ({
  checkIn: newestFirst.find(({ phase }) => phase === 'check_in'),
  checkOut: newestFirst.find(({ phase }) => phase === 'check_out'),
})

export const standingInspections = async (context: Context, { id, carId }: Inspected) =>
  latestOfEachPhase(await inspectionsOf(context, { id, carId }))

const setCarReported = prepared('set_car_reported', (db) =>
  db.update(inspections).set({ carReported: true }).where(standingFor(given)),
)

export const markCarReported = async (tx: Transaction, { id, carId }: Inspected) => {
  await setCarReported(tx, { id, carId })
}

type Marked = Pick<InspectionRow, 'damages' | 'corrections'>

export const allDamage = ({ damages, corrections }: Marked): Damage[] => [
  ...damages,
  ...corrections.flatMap((correction) => correction.damages),
]

/** What later renters mark is left out, so that the report of a booking never changes behind its renter. */
const selectEarlierDamage = (db: Db, booking: InspectedInSql) => {
  const own = db
    .select({ seq: inspections.seq })
    .from(inspections)
    .where(standingFor(booking))
    .orderBy(ne(inspections.phase, 'check_in'), desc(inspections.seq))
    .limit(1)
  return db
    .select({ damages: inspections.damages, corrections: inspections.corrections })
    .from(inspections)
    .where(
      and(
        eq(inspections.carId, booking.carId),
        sql`(${inspections.damages} <> '[]' or ${inspections.corrections} <> '[]')`,
        lt(inspections.seq, sql`coalesce(${own}, ${Number.MAX_SAFE_INTEGER}::bigint)`),
        ne(inspections.bookingId, booking.id),
        not(inspections.voided),
      ),
    )
    .orderBy(desc(inspections.seq))
    .limit(MOST_EARLIER_MARKS)
}

const distinctMarks = (newestFirst: Marked[]) => {
  const distinct = new Map(
    newestFirst
      .toReversed()
      .flatMap(allDamage)
      .map((mark) => [`${mark.x} ${mark.y} ${mark.note}`, mark]),
  )
  return [...distinct.values()].slice(-MOST_EARLIER_MARKS)
}

export const toInspection = ({
  id,
  bookingId,
  phase,
  photoKeys,
  fuelPercent,
  odometer,
  damages,
  createdAt,
  corrections,
}: InspectionRow) => ({
  id,
  bookingId,
  phase,
  photoKeys,
  fuelPercent,
  odometer,
  damages,
  createdAt,
  corrections: corrections.map((correction) => ({ ...correction, createdAt: new Date(correction.createdAt) })),
})

/** For a query of `bookings`. */
export const conditionColumns = (db: Db) => ({
  standing: rowsOf(selectStanding(db, bookings)),
  earlier: rowsOf(selectEarlierDamage(db, bookings)),
})

export const toCondition = ({ standing, earlier }: { standing: InspectionRow[]; earlier: Marked[] }) => {
  const { checkIn, checkOut } = latestOfEachPhase(standing)
  return {
    earlierDamages: distinctMarks(earlier),
    checkIn: checkIn ? toInspection(checkIn) : null,
    checkOut: checkOut ? toInspection(checkOut) : null,
  }
}

const conditionOf = prepared('condition_of_booking', (db) =>
  db.select(conditionColumns(db)).from(bookings).where(eq(bookings.id, given.id)),
)

export const readCondition = async (context: Context, { id }: Pick<Inspected, 'id'>) =>
  toCondition(found(await conditionOf(context, { id })))
