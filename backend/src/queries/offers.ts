import { and, eq, not, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { prepared, type Placeholders } from '../db/prepared'
import { cars } from '../models/cars'
import { extras } from '../models/extras'
import { protectionPlans } from '../models/protectionPlans'
import { stations } from '../models/stations'
import { first } from '../utils/rows'
import { carMissing, carOnSale, type AvailabilityArgs } from './availability'
import { ownBookingsOf } from './bookings'
import { carSummaryFields, rateFields } from './cars'
import { extraFields } from './extras'
import { planFields, planOnSale } from './protectionPlans'
import { papersCoverSql } from './rules'
import { stationFields } from './stations'

interface OfferArgs extends AvailabilityArgs {
  /** A quote has none. */
  userId: string | null
  carId: string
  protectionPlanId: string
  extraIds: string[]
}

const onSaleFor = ({ endAt }: Placeholders<AvailabilityArgs>) => sql<boolean>`${carOnSale} and ${papersCoverSql(endAt)}`

/** Everything that prices an order, in one row. There is none for an unknown car. */
export const listOffers = prepared('offer', (db, args: Placeholders<OfferArgs>) => {
  const { name, pricePerDay, deductible, deposit } = planFields
  const chosenExtras = db
    .select({ item: jsonObject(extraFields) })
    .from(extras)
    .where(sql`${extras.id} = any(${args.extraIds}::text[]) and not ${extras.archived}`)
  return db
    .select({
      car: carSummaryFields,
      station: stationFields,
      rates: rateFields,
      plan: { name, pricePerDay, deductible, deposit },
      extras: jsonArray(chosenExtras),
      onSale: onSaleFor(args),
      missing: carMissing(args),
      ownBookings: ownBookingsOf(db, args.userId),
    })
    .from(cars)
    .innerJoin(stations, eq(stations.id, cars.stationId))
    .leftJoin(protectionPlans, and(eq(protectionPlans.id, args.protectionPlanId), planOnSale))
    .where(eq(cars.id, args.carId))
})

interface PickUpArgs extends AvailabilityArgs {
  carId: string
  stationId: string
}

const selectPickUp = prepared('pick_up', (db, args: Placeholders<PickUpArgs>) =>
  db
    .select({
      car: { model: cars.model, plate: cars.plate },
      station: { name: stations.name, address: stations.address },
    })
    .from(cars)
    .innerJoin(stations, eq(stations.id, cars.stationId))
    .where(and(eq(cars.id, args.carId), eq(stations.id, args.stationId), onSaleFor(args), not(carMissing(args)))),
)

/** Undefined if the car can no longer serve that time at that station. */
export const findPickUp = async (scope: DbScope, args: PickUpArgs) => first(await selectPickUp(scope, args))

export type PickUp = NonNullable<Awaited<ReturnType<typeof findPickUp>>>
