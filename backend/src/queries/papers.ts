import { papersWarningDate } from '@rental/rules'
import { and, lte, not, sql } from 'drizzle-orm'
import type { Db, TransactionScope } from '../db/database'
import { jsonObject } from '../db/json'
import { slots } from '../models/bookings'
import { cars } from '../models/cars'
import { paperFields } from './cars'
import { firstExpiry, papersCoverSql } from './rules'

const needsRenewal = (now: Date) => and(not(cars.archived), lte(firstExpiry, papersWarningDate(now)))

/** Soonest first, each with the number of its open bookings that run past its papers. */
export const carsToRenew = (db: Db, now: Date) => {
  const bookingsPast = sql<number>`(
    select count(distinct sold.booking_id) from ${slots} sold
    where sold.car_id = ${cars}.id and not ${papersCoverSql(sql`sold.end_at`)}
  )`
  return db
    .select({ item: jsonObject({ id: cars.id, plate: cars.plate, ...paperFields, bookingsPast }) })
    .from(cars)
    .where(needsRenewal(now))
    .orderBy(firstExpiry, cars.seq)
}

/** Answers the cars with a near expiry date of which staff have not been warned, and records that they now are. */
export const markExpiriesWarned = ({ db }: TransactionScope, now: Date) => {
  const near = sql`array(
    select expiry from unnest(array[${sql.join(Object.values(paperFields), sql`, `)}]) expiry
    where expiry <= ${papersWarningDate(now)}
  )`
  return db
    .update(cars)
    .set({ warnedExpiries: near })
    .where(and(needsRenewal(now), sql`not ${near} <@ ${cars.warnedExpiries}`))
    .returning({ plate: cars.plate, ...paperFields })
}
