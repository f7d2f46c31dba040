import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, id, pageOf, pageQuery } from '../fields'
import { booking, order, ORDER_CODES, orderQuote, purchase } from './bookings'
import { car, station } from './catalog'
import { paying } from './payments'

/** `distanceM` is from the booking's station to this car's. */
const replacement = car.extend({ station, distanceM: z.int() })

export type Replacement = z.input<typeof replacement>

export const changesApi = {
  changeQuote: endpoint({
    method: 'post',
    path: '/bookings/:id/change-quote',
    summary: 'Price a booking as it would be after a change. `due` is to be paid, or refunded when negative',
    body: order,
    repeat: 'read',
    reply: orderQuote.extend({ due: amount }),
    refusals: { 409: ['wrong_state', 'car_unavailable'] },
  }),
  change: endpoint({
    method: 'post',
    path: '/bookings/:id/change',
    summary: "Change a booking's times, car, plan or extras, and charge or refund the difference",
    body: purchase.extend({
      /** The quote's `due`. With it, any other difference is refused with `price_changed`. */
      expectedDue: amount.optional(),
    }),
    reply: booking,
    ...paying('wrong_state', 'command_in_flight', ...ORDER_CODES),
  }),
  replacements: endpoint({
    method: 'get',
    path: '/bookings/:id/replacements',
    summary: 'The free cars with enough seats, nearest first, for a renter whom we failed. Empty for anyone else',
    query: pageQuery,
    reply: pageOf(replacement),
  }),
  replace: endpoint({
    method: 'post',
    path: '/bookings/:id/replace',
    summary: 'Take one of those cars at the price that was paid',
    body: z.object({
      carId: id,
      /** Where the list showed the car. With it, a car that has since been moved is refused. */
      stationId: id.optional(),
    }),
    reply: booking,
    refusals: { 409: ['wrong_state', 'command_in_flight', 'car_unavailable'] },
  }),
}
