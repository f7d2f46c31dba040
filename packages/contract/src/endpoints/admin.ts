import * as z from 'zod'
import { endpoint } from '../endpoint'
import {
  calendarDate,
  id,
  identifier,
  instant,
  latitude,
  line,
  longitude,
  oneOf,
  pageOf,
  pageQuery,
  paragraph,
  price,
  wholeNumber,
} from '../fields'
import { t } from '../lang/i18n'
import { car, CAR_STATUSES, extra, EXTRA_KINDS, FUELS, protectionPlan, station, TRANSMISSIONS } from './catalog'

const optionalNote = (max: number) =>
  paragraph(max)
    .transform((text) => text || null)
    .nullish()

export const stationForm = z.object({
  name: line(80),
  address: line(200),
  /** How to find the bays. */
  bayNote: optionalNote(300),
  lat: latitude.refine((lat) => lat > 0, t('southOfEquator')),
  lng: longitude.refine((lng) => lng < 0, t('eastOfGreenwich')),
  returnRadiusM: wholeNumber(10, 5000).optional(),
  active: z.boolean().optional(),
})

/** A rental costs the lower of its hours and its days, so either rate at 0 would give the car away. */
const rate = price.refine((value) => value !== 0, t('zeroRate'))

export const carForm = z.object({
  stationId: id,
  plate: identifier(20).transform((plate) => plate.toUpperCase()),
  model: line(80),
  seats: wholeNumber(1, 30),
  transmission: oneOf(TRANSMISSIONS),
  fuel: oneOf(FUELS),
  photoKey: id.nullish(),
  hourlyRate: rate,
  dailyRate: rate,
  kmPerDayIncluded: wholeNumber(0, 100_000),
  extraKmRate: wholeNumber(0, 10_000),
  deviceId: identifier(64),
  /** Where the key is. Without one, renters get the operator's. */
  keyHint: optionalNote(200),
  /** The last day of each of the car's papers. It cannot be booked past one. */
  insuranceExpiry: calendarDate.nullish(),
  fitnessExpiry: calendarDate.nullish(),
  revenueLicenseExpiry: calendarDate.nullish(),
  /** Only `maintenance` is set by hand. Any other status puts the car back in service. */
  status: oneOf(CAR_STATUSES).optional(),
})

export const protectionPlanForm = z.object({
  name: line(80),
  deductible: price,
  pricePerDay: price,
  /** Left out or null, it follows the deductible. */
  deposit: price.nullish(),
  active: z.boolean().optional(),
})

export const extraForm = z.object({
  kind: oneOf(EXTRA_KINDS),
  label: line(80),
  unitPrice: wholeNumber(0, 500_000),
  perDay: z.boolean(),
  maxQty: wholeNumber(1, 100),
  kmPerUnit: wholeNumber(1, 10_000).nullish(),
})

export const holidayForm = z.object({ date: calendarDate, name: line(80) })

export const papers = z.object({
  insuranceExpiry: calendarDate.nullable(),
  fitnessExpiry: calendarDate.nullable(),
  revenueLicenseExpiry: calendarDate.nullable(),
})

export const fleetCar = car.extend({
  ...papers.shape,
  plate: z.string(),
  deviceId: z.string(),
  keyHint: z.string().nullable(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  reportedAt: instant.nullable(),
})

const fleetPlan = protectionPlan.extend({ depositFollowsDeductible: z.boolean() })

export type FleetCar = z.input<typeof fleetCar>

const resource = <const Name extends string, Shape extends z.ZodRawShape, Item extends z.ZodType>(
  name: Name,
  form: z.ZodObject<Shape>,
  item: Item,
) => {
  const path = `/admin/${name}` as const
  const refusals = { 409: ['duplicate', 'in_use'] }
  return {
    list: endpoint({
      method: 'get',
      path,
      access: 'fleet',
      summary: `List ${name}`,
      query: pageQuery,
      reply: pageOf(item),
    }),
    create: endpoint({
      method: 'post',
      path,
      access: 'fleet',
      summary: `Add to ${name}`,
      body: form,
      status: 201,
      reply: item,
      refusals,
    }),
    edit: endpoint({
      method: 'patch',
      path: `${path}/:id`,
      access: 'fleet',
      summary: 'Change the fields given',
      body: form.partial(),
      reply: item,
      refusals,
    }),
    remove: endpoint({
      method: 'delete',
      path: `${path}/:id`,
      access: 'fleet',
      summary: 'Remove from every list. Bookings that use the record keep it',
      refusals,
    }),
  }
}

export const adminApi = {
  stations: resource('stations', stationForm, station),
  cars: resource('cars', carForm, fleetCar),
  protectionPlans: resource('protection-plans', protectionPlanForm, fleetPlan),
  extras: resource('extras', extraForm, extra),
  holidays: resource('holidays', holidayForm, holidayForm.extend({ id })),
}
