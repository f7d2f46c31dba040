import type { api } from '@rental/contract'
import { addMs, HOUR_MS, MIN_LEAD_MS } from '@rental/rules'
import { and, count, eq, gt, not, sql, type SQL } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { slots } from '../models/bookings'
import { cars, extras, protectionPlans, stations } from '../models/catalog'
import {
  availabilityValues,
  carBlockedAsOverdue,
  carFree,
  carFreeInFleet,
  carInService,
  requireRentalLength,
  stationOpen,
} from '../services/availability'
import { carColumns, extraColumns, pageBySequence, planColumns, stationColumns } from '../services/catalogViews'
import type { Context } from '../services/dependencies'
import { found } from '../utils/refusal'
import type { Controller, Input } from './controller'

const { placeholder } = sql

const earliestHour = (now: Date, startAt = addMs(now, MIN_LEAD_MS), endAt = addMs(startAt, HOUR_MS)) => ({
  startAt,
  endAt,
})

// Counted in one pass. Asked station by station, the planner may read the whole fleet for each.
const stationPins = prepared('station_pins', (db) => {
  const free = db
    .select({ stationId: cars.stationId, total: count().as('total') })
    .from(cars)
    .where(and(carInService, carFreeInFleet))
    .groupBy(cars.stationId)
    .as('free')
  return db
    .select({ ...stationColumns, seq: stations.seq, availableCars: sql`coalesce(${free.total}, 0)`.mapWith(Number) })
    .from(stations)
    .leftJoin(free, eq(free.stationId, stations.id))
    .where(and(stationOpen, gt(stations.seq, placeholder('after'))))
    .orderBy(stations.seq)
    .limit(placeholder('take'))
})

export const listStations: Controller<typeof api.stations> = (deps, caller, { query }) => {
  const now = deps.clock.now()
  return pageBySequence(query, (range) =>
    stationPins(deps, { userId: caller.id, ...range, ...availabilityValues(earliestHour(now), now) }),
  )
}

const openStation = prepared('open_station', (db) =>
  db
    .select({ id: stations.id })
    .from(stations)
    .where(and(eq(stations.id, placeholder('stationId')), stationOpen)),
)

const atOpenStation = (availability: SQL) =>
  and(
    sql`${cars.stationId} = (select ${stations.id} from ${stations} where ${stations.id} = ${placeholder('stationId')} and ${stationOpen})`,
    gt(cars.seq, placeholder('after')),
    carInService,
    availability,
  )

const freeCars = prepared('free_cars', (db) =>
  db
    .select({ ...carColumns, seq: cars.seq })
    .from(cars)
    .where(atOpenStation(carFree))
    .orderBy(cars.seq)
    .limit(placeholder('take')),
)

// A gap always opens at the end of some slot: the first end after which nothing begins too soon.
const nextFreeAt = sql`case when not ${carBlockedAsOverdue} then (
  select gap.end_at from ${slots} gap
  where gap.car_id = ${cars}.id and gap.end_at > ${placeholder('startAt')} and not exists (
    select from ${slots} later
    where later.car_id = gap.car_id and later.end_at > gap.end_at
      and later.start_at < gap.end_at + (${placeholder('endAt')}::timestamptz - ${placeholder('startAt')}::timestamptz)
  ) order by gap.end_at limit 1
) end`.mapWith(slots.endAt)

const takenCars = prepared('taken_cars', (db) =>
  db
    .select({ ...carColumns, seq: cars.seq, nextFreeAt })
    .from(cars)
    .where(atOpenStation(sql`not (${carFree})`))
    .orderBy(cars.seq)
    .limit(placeholder('take')),
)

const pageCars = async <Row extends { seq: number }>(
  context: Context,
  userId: string,
  read: (context: Context, values: Record<string, unknown>) => Promise<Row[]>,
  { params, query }: Input<typeof api.freeCars>,
) => {
  const now = context.clock.now()
  const period = earliestHour(now, query.startAt, query.endAt)
  requireRentalLength(period)
  const page = await pageBySequence(query, (range) =>
    read(context, { stationId: params.id, userId, ...range, ...availabilityValues(period, now) }),
  )
  if (page.items.length === 0) {
    found(await openStation(context, { stationId: params.id }))
  }
  return page
}

export const listFreeCars: Controller<typeof api.freeCars> = (deps, caller, input) =>
  pageCars(deps, caller.id, freeCars, input)

export const listTakenCars: Controller<typeof api.takenCars> = (deps, caller, input) =>
  pageCars(deps, caller.id, takenCars, input)

const plansOnSale = prepared('plans_on_sale', (db) =>
  db
    .select({ ...planColumns, seq: protectionPlans.seq })
    .from(protectionPlans)
    .where(
      and(
        eq(protectionPlans.active, true),
        not(protectionPlans.archived),
        gt(protectionPlans.seq, placeholder('after')),
      ),
    )
    .orderBy(protectionPlans.seq)
    .limit(placeholder('take')),
)

export const listProtectionPlans: Controller<typeof api.protectionPlans> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => plansOnSale(deps, range))

const extrasOnSale = prepared('extras_on_sale', (db) =>
  db
    .select({ ...extraColumns, seq: extras.seq })
    .from(extras)
    .where(and(not(extras.archived), gt(extras.seq, placeholder('after'))))
    .orderBy(extras.seq)
    .limit(placeholder('take')),
)

export const listExtras: Controller<typeof api.extras> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => extrasOnSale(deps, range))
