import { BOOKING_STATUSES } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, id, instant, oneOf, pageOf, pageQuery, point } from '../fields'
import { carLooks, rates, station } from './catalog'

/** `none`: the plan has no deposit. `needs_approval`: the saved card was refused, and the renter must approve the hold. */
export const DEPOSIT_STATES = ['none', 'scheduled', 'held', 'needs_approval', 'releasing', 'released'] as const
export const BOOKING_GROUPS = ['open', 'past'] as const

export const terms = z.object({
  rates,
  plan: z.object({ name: z.string(), pricePerDay: amount, deductible: amount, deposit: amount }),
  extras: z.array(
    z.object({
      extraId: id,
      label: z.string(),
      qty: z.int(),
      unitPrice: amount,
      perDay: z.boolean(),
      kmPerUnit: z.int().nullable(),
    }),
  ),
})

export const extraLine = z.object({ extraId: id, qty: z.int(), lineTotal: amount })

export const booking = z.object({
  id,
  userId: id.nullable(),
  carId: id,
  stationId: id,
  startAt: instant,
  endAt: instant,
  protectionPlanId: id,
  status: z.enum(BOOKING_STATUSES),
  quotedTotal: amount,
  finalTotal: amount.nullable(),
  depositHoldId: z.string().nullable(),
  paymentId: z.string().nullable(),
  kmStart: z.int().nullable(),
  kmEnd: z.int().nullable(),
  /** When End rental was accepted. */
  actualEndAt: instant.nullable(),
  createdAt: instant,

  terms,
  extras: z.array(extraLine),
  kmAllowed: z.int(),
  balanceDue: amount,
  depositState: z.enum(DEPOSIT_STATES),
  /** When a scheduled deposit is held, or a held one renewed. */
  depositDueAt: instant.nullable(),

  checkInStartedAt: instant.nullable(),
  checkedInAt: instant.nullable(),
  unlockedAt: instant.nullable(),
  checkedOutAt: instant.nullable(),
  /** An unlock failed or the car was not back: never a no-show, and cancelling is free at any time. */
  excused: z.boolean(),
  /** The car is returned and locked, and staff must confirm the odometer before the final charge. */
  odometerInDoubt: z.boolean(),

  car: carLooks,
  station,
  /** False while another booking of the car is active. */
  carBack: z.boolean(),
  /** What the car last reported. Null on a closed booking, and while someone else has the car. */
  carState: z
    .object({ position: point, odometer: z.int().nullable(), fuelPercent: z.int().nullable(), locked: z.boolean() })
    .nullable(),
})

export type Booking = z.input<typeof booking>
export type DepositState = Booking['depositState']

export const bookingsApi = {
  bookings: endpoint({
    method: 'get',
    path: '/bookings',
    summary: "The renter's bookings, latest start first",
    query: pageQuery.extend({ group: oneOf(BOOKING_GROUPS).optional() }),
    reply: pageOf(booking),
  }),
  booking: endpoint({ method: 'get', path: '/bookings/:id', summary: "One of the renter's bookings", reply: booking }),
}
