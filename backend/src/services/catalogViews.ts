import type { Car, pageQuery } from '@rental/contract'
import { sql } from 'drizzle-orm'
import * as z from 'zod'
import { bookings, slots } from '../models/bookings'
import { cars, extras, protectionPlans, stations } from '../models/catalog'
import { readCursor, toPage } from '../utils/paging'

export const stationColumns = {
  id: stations.id,
  name: stations.name,
  address: stations.address,
  lat: stations.lat,
  lng: stations.lng,
  returnRadiusM: stations.returnRadiusM,
  active: stations.active,
}

export const carLooksColumns = {
  plate: cars.plate,
  model: cars.model,
  seats: cars.seats,
  transmission: cars.transmission,
  fuel: cars.fuel,
  photoKey: cars.photoKey,
}

// Without the order, the planner takes the exclusion constraint's index, which is several times slower to search.
const carStatus = sql<Car['status']>`case
  when ${cars}.in_maintenance then 'maintenance'
  when (select driven.car_id from ${bookings} driven where driven.car_id = ${cars}.id and driven.status = 'active') is not null then 'in_use'
  when (select sold.car_id from ${slots} sold where sold.car_id = ${cars}.id and sold.booking_id is not null order by sold.end_at limit 1) is not null then 'reserved'
  else 'available'
end`

/** What a renter may know of a car. */
export const carColumns = {
  id: cars.id,
  stationId: cars.stationId,
  ...carLooksColumns,
  hourlyRate: cars.hourlyRate,
  dailyRate: cars.dailyRate,
  kmPerDayIncluded: cars.kmPerDayIncluded,
  extraKmRate: cars.extraKmRate,
  status: carStatus,
}

export const planColumns = {
  id: protectionPlans.id,
  name: protectionPlans.name,
  deductible: protectionPlans.deductible,
  pricePerDay: protectionPlans.pricePerDay,
  deposit: sql`coalesce(${protectionPlans.deposit}, ${protectionPlans.deductible})`.mapWith(Number),
  active: protectionPlans.active,
}

export const extraColumns = {
  id: extras.id,
  kind: extras.kind,
  label: extras.label,
  unitPrice: extras.unitPrice,
  perDay: extras.perDay,
  maxQty: extras.maxQty,
  kmPerUnit: extras.kmPerUnit,
}

const sequenceKey = z.int()

/** Pages catalogue records in the order in which they were made. `read` answers up to `take` rows whose `seq` is above `after`. */
export const pageBySequence = async <Row extends { seq: number }>(
  { cursor, limit }: z.output<typeof pageQuery>,
  read: (range: { after: number; take: number }) => Promise<Row[]>,
) =>
  toPage(
    await read({ after: readCursor(cursor, sequenceKey) ?? 0, take: limit + 1 }),
    limit,
    (row) => row.seq,
    ({ seq: _seq, ...item }) => item,
  )
