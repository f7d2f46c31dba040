import { BOOKING_STATUSES, CAR_PROBLEMS, COMMAND_SENDERS, DEPOSIT_STATES, OUTAGE_CAUSES } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { allDifferent, amount, id, instant, oneOf, pageOf, pageQuery, point, wholeNumber } from '../fields'
import { t } from '../lang/i18n'
import { carSummary, rates, station } from './catalog'
import { company } from './invoices'
import { expectedTotal, paying, payWith } from './payments'

export const BOOKING_GROUPS = ['open', 'past'] as const

/** As the renter pays them, any VAT included. Fuel is priced by the percent of a full tank. */
export const claimPrices = z.object({ fuelPerPercent: amount, cleaning: amount })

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
  /** After a replacement car was taken: hours beyond `afterHours` are at that car's rates. */
  laterRates: z.array(z.object({ afterHours: z.int(), rates })).optional(),
  /** After a change that came too late for a refund: the subtotal never falls below this. */
  minSubtotal: amount.optional(),
  /** A booking that was sold without them can be claimed for damage only. */
  claimPrices: claimPrices.optional(),
})

export const extraLine = z.object({ extraId: id, qty: z.int(), lineTotal: amount })

const km = z.int().nullable()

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
  kmStart: km,
  kmEnd: km,
  /** When End rental was accepted. */
  actualEndAt: instant.nullable(),
  createdAt: instant,

  terms,
  /** Of the rental terms that Confirm accepted, at `/terms?version=`. Null on a booking made before there were any. */
  termsVersion: z.string().nullable(),
  extras: z.array(extraLine),
  kmAllowed: z.int(),
  /** All that was taken from the card for this booking, before any refund. */
  paidTotal: amount,
  /** All that has been sent back, or is on its way. */
  refundedTotal: amount,
  balanceDue: amount,
  /** Staff made the rental free. It stays open until the car is back, and then everything is refunded. */
  waived: z.boolean(),
  /** Free cancellation had ended when the booking was changed, and does not come back. */
  freeCancellationOver: z.boolean(),
  /** How often "I'm running late" has moved the start. */
  timesLate: z.int(),
  depositState: z.enum(DEPOSIT_STATES),
  /** When a scheduled deposit is held, or a held one renewed. */
  depositDueAt: instant.nullable(),

  checkInStartedAt: instant.nullable(),
  checkedInAt: instant.nullable(),
  unlockedAt: instant.nullable(),
  checkedOutAt: instant.nullable(),
  /** We let the renter down: never a no-show, and cancelling is free at any time. */
  excused: z.boolean(),
  /** Times in which we were down, which may have moved this booking's deadlines. */
  outages: z.array(
    z.object({
      cause: z.enum(OUTAGE_CAUSES),
      startAt: instant,
      endAt: instant,
      ongoing: z.boolean(),
      restoredAt: instant.nullable(),
    }),
  ),
  /** A first unlock of the present car has failed. */
  unlockFailed: z.boolean(),
  /** Staff moved the booking to this car, or the renter took it as a replacement. */
  carReplaced: z.boolean(),
  /** How often End rental was taken back or voided. */
  returnsUndone: z.int(),
  /** The car is returned and locked, and staff must confirm the odometer before the final charge. */
  odometerInDoubt: z.boolean(),
  /** Every odometer figure of the rental, as the renter typed it and as the car gave it. */
  odometers: z.object({ typedStart: km, typedEnd: km, carStart: km, carEnd: km, carLast: km }),

  car: carSummary,
  station,
  /** Where the key is in the unlocked car, in the operator's words. Null on a closed booking. */
  keyHint: z.string().nullable(),
  /** False while another booking of the car is active. */
  carBack: z.boolean(),
  /** Why the car cannot serve this booking. Null if it can, and on any booking that is not confirmed. */
  carProblem: z.enum(CAR_PROBLEMS).nullable(),
  /** What the car last reported. Null on a closed booking, while someone else has the car, and with a `carProblem`. */
  carState: z
    .object({
      position: point,
      positionAt: instant.nullable(),
      odometer: km,
      odometerAt: instant.nullable(),
      /** The newest report had no odometer. */
      odometerLeftOut: z.boolean(),
      fuelPercent: z.int().nullable(),
      fuelAt: instant.nullable(),
      /** When the car was last heard. */
      reportedAt: instant.nullable(),
      locked: z.boolean(),
      lockedBy: z.enum(COMMAND_SENDERS).nullable(),
    })
    .nullable(),
})

export const order = z.object({
  carId: id,
  startAt: instant,
  endAt: instant,
  protectionPlanId: id,
  extras: z
    .array(z.object({ extraId: id, qty: wholeNumber(0, 100) }))
    .max(20)
    .refine((extras) => allDifferent(extras.map((extra) => extra.extraId)), t('extraRepeated'))
    .default([]),
})

export const quote = z.object({
  hours: z.int(),
  days: z.int(),
  base: amount,
  protection: amount,
  extras: z.array(extraLine),
  /** The line that brings the subtotal up to the terms' `minSubtotal`, if one is needed. */
  notRefunded: amount.optional(),
  subtotal: amount,
  tax: amount,
  total: amount,
  deposit: amount,
  kmAllowed: z.int(),
})

export const orderQuote = quote.extend({ termsDigest: z.string(), claimPrices: claimPrices.optional() })

export const purchase = order.extend({
  expectedTotal,
  /** The quote's. With it, nothing is sold if any term has changed, the car's station included. */
  termsDigest: id.optional(),
  ...payWith.shape,
})

/** What `price_changed` carries for an order: all that would be sold now, with `due` for a change. */
export const newOffer = z.object({
  quote: orderQuote.extend({ due: amount.optional() }),
  terms,
  car: carSummary,
  station,
})

export const receipt = z.object({
  title: z.string(),
  number: z.int(),
  bookingId: id,
  issuedAt: instant,
  operator: z.object({ name: z.string(), address: z.string(), vatNumber: z.string() }),
  renterName: z.string().nullable(),
  company: company.optional(),
  /** When the car was due and when it came back, if that was charged for. */
  lateReturn: z.object({ dueAt: instant, returnedAt: instant }).optional(),
  lines: z.array(z.object({ label: z.string(), qty: z.int(), amount })),
  subtotal: amount,
  tax: amount,
  total: amount,
})

export type Booking = z.input<typeof booking>
export type Order = z.input<typeof order>
export type Receipt = z.input<typeof receipt>

const RENTER_CODES = ['not_approved', 'license_expires', 'balance_due', 'own_overlap'] as const

/** `own_overlap` and `extend_instead` carry the other booking's `bookingId`. */
export const ORDER_CODES = ['car_unavailable', 'price_changed', 'extend_instead', ...RENTER_CODES] as const

export const bookingsApi = {
  bookings: endpoint({
    method: 'get',
    path: '/bookings',
    summary: "The renter's bookings, latest start first",
    query: pageQuery.extend({ group: oneOf(BOOKING_GROUPS).optional() }),
    reply: pageOf(booking),
  }),
  booking: endpoint({ method: 'get', path: '/bookings/:id', summary: "One of the renter's bookings", reply: booking }),
  quote: endpoint({
    method: 'post',
    path: '/quotes',
    access: 'anyone',
    summary: 'Price an order',
    body: order,
    repeat: 'read',
    reply: orderQuote,
    refusals: { 409: ['car_unavailable'] },
  }),
  book: endpoint({
    method: 'post',
    path: '/bookings',
    summary: 'Reserve, pay and confirm. `price_changed` carries the new `quote`, `terms`, `car` and `station`',
    body: purchase,
    status: 201,
    reply: booking,
    needsCurrentApp: true,
    ...paying('update_needed', ...ORDER_CODES),
  }),
  cancel: endpoint({
    method: 'post',
    path: '/bookings/:id/cancel',
    summary: 'Cancel and refund. With `expectedRefund`, a smaller refund is refused',
    body: z.object({ expectedRefund: expectedTotal.optional() }),
    repeat: 'nature',
    reply: booking,
    refusals: { 409: ['wrong_state', 'command_in_flight', 'refund_changed'] },
  }),
  extensionLimit: endpoint({
    method: 'get',
    path: '/bookings/:id/extension-limit',
    summary: 'The latest end to which the rental can be extended, if any',
    reply: z.object({
      latestEndAt: instant.nullable(),
      /** `next_booking` is the car's, and `own_booking` the renter's. */
      limitedBy: z.enum(['next_booking', 'own_booking', 'license', 'length', 'other']),
    }),
  }),
  extensionQuote: endpoint({
    method: 'post',
    path: '/bookings/:id/extension-quote',
    summary: 'Price the whole new length',
    body: z.object({ endAt: instant }),
    repeat: 'read',
    reply: quote,
    refusals: { 409: ['wrong_state'] },
  }),
  extend: endpoint({
    method: 'post',
    path: '/bookings/:id/extend',
    summary: 'Extend, and charge the difference',
    body: payWith.extend({ endAt: instant, expectedTotal }),
    reply: booking,
    ...paying('wrong_state', 'car_unavailable', 'price_changed', ...RENTER_CODES),
  }),
  approveDeposit: endpoint({
    method: 'post',
    path: '/bookings/:id/deposit',
    summary: 'Approve a deposit hold that the saved card refused',
    body: payWith,
    reply: booking,
    ...paying('wrong_state'),
  }),
  receipt: endpoint({
    method: 'get',
    path: '/bookings/:id/receipt',
    summary: "A closed booking's running statement: its tax invoice, less any credit notes",
    reply: receipt,
    refusals: { 409: ['not_closed'] },
  }),
}
