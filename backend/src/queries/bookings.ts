import { addMs, canBecome, CHECK_IN_OPENS_MS, isOpen, type BookingStatus, type Quote } from '@rental/rules'
import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, lt, lte, or, sql } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'
import type { Db, DbScope, TransactionScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { prepared, type OrPlaceholder, type Placeholders } from '../db/prepared'
import { bookingExtras, bookings, slots, type BookingRow } from '../models/bookings'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { conflict } from '../utils/refusal'
import { first, found } from '../utils/rows'
import { carProblemSql } from './availability'
import { keptCarFields } from './bookingCars'
import { bookingOutages } from './outages'
import { hasTheCarSql, isCarBackSql, isConfirmedSql, isOpenSql } from './rules'

/** Enough to take a booking's row locks in order: its car's first, then its own. */
export type BookingRef = Pick<BookingRow, 'id' | 'carId'>

const bookingRef = { id: bookings.id, carId: bookings.carId }

/** A booking is always read with its outages, so that no rule judges a deadline without them. */
export const bookingColumns = { ...getTableColumns(bookings), outages: bookingOutages }

export const getBooking = async ({ db }: DbScope, id: string) =>
  found(await db.select(bookingColumns).from(bookings).where(eq(bookings.id, id)))

/** Every change to a booking starts here, so that two changes never interleave. */
export const bookingForUpdate = async ({ db }: TransactionScope, id: string) =>
  found(await db.select(bookingColumns).from(bookings).where(eq(bookings.id, id)).for('no key update'))

export const bookingWithStationForUpdate = async ({ db }: TransactionScope, id: string) =>
  found(
    await db
      .select({ booking: bookingColumns, station: stations })
      .from(bookings)
      // A left join keeps the row if the booking changed its station while this waited for it.
      .leftJoin(stations, eq(stations.id, bookings.stationId))
      .where(eq(bookings.id, id))
      .for('no key update', { of: bookings }),
  )

export const bookingsOfUserForUpdate = ({ db }: TransactionScope, userId: string) =>
  db
    .select({ status: bookings.status, balanceDue: bookings.balanceDue })
    .from(bookings)
    .where(eq(bookings.userId, userId))
    .orderBy(bookings.id)
    .for('no key update')

const isConfirmedFor = (db: Db, carId: string) => {
  // A car has few slots, while its bookings are its whole history.
  const openIds = db.select({ id: slots.bookingId }).from(slots).where(eq(slots.carId, carId))
  return and(sql`${bookings.id} = any(array${openIds})`, isConfirmedSql)
}

/** The car's confirmed bookings whose check-in has begun. */
export const checkInsForUpdate = ({ db }: TransactionScope, carId: string) =>
  db
    .select(bookingColumns)
    .from(bookings)
    .where(and(isConfirmedFor(db, carId), isNotNull(bookings.checkInStartedAt)))
    .orderBy(bookings.id)
    .for('no key update')

/** Excuses those of the car's renters whose start has passed, as the job may not have seen them wait. */
export const excuseWaitingRenters = async ({ db }: TransactionScope, carId: string, now: Date) => {
  await db
    .update(bookings)
    .set({ excused: true, toldProblem: sql`coalesce(${bookings.toldProblem}, 'not_back')` })
    .where(and(isConfirmedFor(db, carId), lt(bookings.startAt, now)))
}

/** Excuses a renter on each booking that they could be checking in for. */
export const excuseRenterAtCar = async ({ db }: TransactionScope, userId: string, now: Date) => {
  const checkInIsOpen = and(lte(bookings.startAt, addMs(now, CHECK_IN_OPENS_MS)), gt(bookings.endAt, now))
  await db
    .update(bookings)
    .set({ excused: true })
    .where(and(eq(bookings.userId, userId), isConfirmedSql, isNull(bookings.checkedInAt), checkInIsOpen))
}

export const findActiveBooking = async ({ db }: DbScope, carId: string) =>
  first(
    await db
      .select(bookingColumns)
      .from(bookings)
      .where(and(eq(bookings.carId, carId), hasTheCarSql)),
  ) ?? null

export const listConfirmedBookings = ({ db }: DbScope, userId: string) =>
  db
    .select(bookingRef)
    .from(bookings)
    .where(and(eq(bookings.userId, userId), isConfirmedSql))

/** A field that lists the bookings for which a renter has, or will have, a car. */
export const ownBookingsOf = (db: Db, userId: OrPlaceholder<string | null>) => {
  const { id, carId, status, startAt, endAt, actualEndAt } = bookings
  return jsonArray(
    db
      .select({ item: jsonObject({ id, carId, status, startAt, endAt, actualEndAt, model: cars.model }) })
      .from(bookings)
      .innerJoin(cars, eq(cars.id, carId))
      .where(and(sql`${bookings.userId} = ${userId}`, isOpenSql, isNull(bookings.checkedOutAt))),
  )
}

export type OwnBooking = ReturnType<typeof ownBookingsOf>['_']['type'][number]

export const countOpenBookings = ({ db }: DbScope, userId: string) =>
  db.$count(bookings, and(eq(bookings.userId, userId), isOpenSql))

/** When the last of the user's open bookings ends. */
export const findLastOpenEnd = async ({ db }: DbScope, userId: string) => {
  const [last] = await db
    .select({ endAt: bookings.endAt })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), isOpenSql))
    .orderBy(desc(bookings.endAt))
    .limit(1)
  return last?.endAt
}

export const listBalancesDue = ({ db }: DbScope, userId: string) =>
  db
    .select({ bookingId: bookings.id, amount: bookings.balanceDue })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), gt(bookings.balanceDue, 0)))
    .orderBy(bookings.id)

export const listDepositsDue = ({ db }: DbScope, now: Date, take: number) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(lte(bookings.depositDueAt, now))
    .orderBy(bookings.depositDueAt)
    .limit(take)

/** Confirmed bookings whose start has passed, whose car cannot serve them, or whose renter was last told so. */
export const listWatchedBookings = ({ db }: DbScope, now: Date) =>
  db
    .select({
      ...bookingRef,
      status: bookings.status,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
      checkInStartedAt: bookings.checkInStartedAt,
      excused: bookings.excused,
      freeCancellationOver: bookings.freeCancellationOver,
      outages: bookingOutages,
      toldProblem: bookings.toldProblem,
      carBack: isCarBackSql,
      carProblem: carProblemSql(now),
    })
    .from(bookings)
    .innerJoin(cars, eq(cars.id, bookings.carId))
    .innerJoin(stations, eq(stations.id, bookings.stationId))
    .where(
      and(
        isConfirmedSql,
        or(lte(bookings.startAt, now), isNotNull(bookings.toldProblem), isNotNull(carProblemSql(now))),
      ),
    )

export type NewBooking = Pick<
  BookingRow,
  | 'id'
  | 'userId'
  | 'carId'
  | 'stationId'
  | 'protectionPlanId'
  | 'startAt'
  | 'endAt'
  | 'terms'
  | 'termsVersion'
  | 'createdAt'
  | 'quotedTotal'
  | 'paymentId'
  | 'depositHoldId'
  | 'depositState'
  | 'depositDueAt'
>

export const insertBooking = prepared('insert_booking', (db, booking: Placeholders<NewBooking>) =>
  db.insert(bookings).values({
    id: booking.id,
    status: 'confirmed',
    userId: booking.userId,
    carId: booking.carId,
    stationId: booking.stationId,
    protectionPlanId: booking.protectionPlanId,
    startAt: booking.startAt,
    endAt: booking.endAt,
    terms: booking.terms,
    termsVersion: booking.termsVersion,
    createdAt: booking.createdAt,
    quotedTotal: booking.quotedTotal,
    paymentId: booking.paymentId,
    depositHoldId: booking.depositHoldId,
    depositState: booking.depositState,
    depositDueAt: booking.depositDueAt,
  }),
)

const upsertExtras = prepared(
  'save_booking_extras',
  (db, args: Placeholders<{ bookingId: string; linesJson: string }>) =>
    db
      .insert(bookingExtras)
      .select(
        sql`select ${args.bookingId}::text, *
        from json_to_recordset(${args.linesJson}::json) as line("extraId" text, qty integer, "lineTotal" bigint)`,
      )
      .onConflictDoUpdate({
        target: [bookingExtras.bookingId, bookingExtras.extraId],
        set: { lineTotal: sql`excluded.line_total` },
      }),
)

export const saveBookingExtras = async (scope: DbScope, bookingId: string, lines: Quote['extras']) => {
  if (lines.length > 0) {
    await upsertExtras(scope, { bookingId, linesJson: JSON.stringify(lines) })
  }
}

export const replaceBookingExtras = async (tx: TransactionScope, bookingId: string, lines: Quote['extras']) => {
  await tx.db.delete(bookingExtras).where(eq(bookingExtras.bookingId, bookingId))
  await saveBookingExtras(tx, bookingId, lines)
}

export type BookingChanges = Partial<Omit<BookingRow, 'id' | 'status'>>

const writeBooking = async ({ db }: TransactionScope, id: string, changes: PgUpdateSetSource<typeof bookings>) =>
  found(await db.update(bookings).set(changes).where(eq(bookings.id, id)).returning(bookingColumns))

/** Takes a booking that was read for update, and answers it as changed. */
export const updateBooking = (tx: TransactionScope, booking: BookingRow, changes: BookingChanges) =>
  writeBooking(tx, booking.id, changes)

/** The only way to change a status, so that none escapes the booking's state table. */
export const updateBookingStatus = (
  tx: TransactionScope,
  booking: BookingRow,
  status: BookingStatus,
  changes: BookingChanges,
) => {
  if (!canBecome(booking.status, status)) {
    throw conflict('wrong_state')
  }
  return writeBooking(tx, booking.id, { ...changes, status, ...(!isOpen(status) && keptCarFields) })
}
