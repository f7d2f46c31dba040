import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, id, instant, oneOf, pageOf, pageQuery } from '../fields'

export const TRANSMISSIONS = ['manual', 'auto'] as const
export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric'] as const
export const CAR_STATUSES = ['available', 'reserved', 'in_use', 'maintenance'] as const
export const EXTRA_KINDS = ['baby_seat', 'km_pack'] as const

export const station = z.object({
  id,
  name: z.string(),
  address: z.string(),
  /** How to find the bays on arrival. It is public, so it never says where a key is kept. */
  bayNote: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  returnRadiusM: z.int(),
  active: z.boolean(),
})

export const rates = z.object({ hourlyRate: amount, dailyRate: amount, kmPerDayIncluded: z.int(), extraKmRate: amount })

export const carSummary = z.object({
  plate: z.string(),
  model: z.string(),
  seats: z.int(),
  transmission: z.enum(TRANSMISSIONS),
  fuel: z.enum(FUELS),
  photoKey: id.nullable(),
})

/** As a renter sees it: without its position or device. A visitor, who is not signed in, gets no plate either. */
export const car = z.object({
  id,
  stationId: id,
  ...carSummary.shape,
  plate: z.string().optional(),
  ...rates.shape,
  status: z.enum(CAR_STATUSES),
})

/** `nextFreeAt` is the first start at which the car is free for the length asked, when that is known. */
const takenCar = car.extend({ nextFreeAt: instant.nullable() })

export const protectionPlan = z.object({
  id,
  name: z.string(),
  deductible: amount,
  pricePerDay: amount,
  deposit: amount,
  active: z.boolean(),
})

export const extra = z.object({
  id,
  kind: z.enum(EXTRA_KINDS),
  label: z.string(),
  unitPrice: amount,
  perDay: z.boolean(),
  maxQty: z.int(),
  kmPerUnit: z.int().nullable(),
})

const stationPin = station.extend({ availableCars: z.int() })

/** `distanceM` is from the station that was asked about, in a straight line. */
const nearbyStation = stationPin.extend({ distanceM: z.int() })

export type Station = z.input<typeof station>
export type StationPin = z.input<typeof stationPin>
export type NearbyStation = z.input<typeof nearbyStation>
export type Car = z.input<typeof car>
export type TakenCar = z.input<typeof takenCar>
export type ProtectionPlan = z.input<typeof protectionPlan>
export type Extra = z.input<typeof extra>

/** With no times: the earliest possible hour. */
const search = z.object({
  startAt: instant.optional(),
  endAt: instant.optional(),
  /** A booking that the caller is changing. Its own slot does not count as taken. */
  changing: id.optional(),
})

const periodQuery = pageQuery.extend(search.shape)

export const catalogApi = {
  stations: endpoint({
    method: 'get',
    path: '/stations',
    access: 'anyone',
    summary: 'Stations, with the cars that can be booked for the earliest hour',
    query: pageQuery.extend({
      /** `soonest` counts the hour from the five-minute mark that the app offers first. */
      from: oneOf(['soonest']).optional(),
    }),
    reply: pageOf(stationPin),
  }),
  nearbyStations: endpoint({
    method: 'get',
    path: '/stations/:id/nearby',
    access: 'anyone',
    summary: 'The five nearest other stations that have a car free for a time, nearest first',
    query: search,
    reply: pageOf(nearbyStation),
  }),
  freeCars: endpoint({
    method: 'get',
    path: '/stations/:id/cars',
    access: 'anyone',
    summary: 'The cars that are free for a time',
    query: periodQuery,
    reply: pageOf(car),
  }),
  takenCars: endpoint({
    method: 'get',
    path: '/stations/:id/taken-cars',
    access: 'anyone',
    summary: 'The cars that are taken for a time, and when each is next free',
    query: periodQuery,
    reply: pageOf(takenCar),
  }),
  protectionPlans: endpoint({
    method: 'get',
    path: '/protection-plans',
    access: 'anyone',
    summary: 'Protection plans on sale',
    query: pageQuery,
    reply: pageOf(protectionPlan),
  }),
  extras: endpoint({
    method: 'get',
    path: '/extras',
    access: 'anyone',
    summary: 'Extras on sale',
    query: pageQuery,
    reply: pageOf(extra),
  }),
}
