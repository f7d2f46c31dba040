import type { api } from '@rental/contract'
import {
  addMs,
  DAY_MS,
  guyanaInstant,
  isBefore,
  lengthProblem,
  MAX_RENTAL_MS,
  millis,
  priceRental,
  renterProblem,
} from '@rental/rules'
import { and, eq, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { t } from '../lang/i18n'
import { slots, type BookingRow } from '../models/bookings'
import { cars } from '../models/catalog'
import { carInService } from '../services/availability'
import { ownedBy, readBooking } from '../services/bookingViews'
import type { Context } from '../services/dependencies'
import { requireEligible, requireTotal } from '../services/money/offers'
import { pay } from '../services/money/paying'
import { conflict, invalid } from '../utils/refusal'
import type { Controller } from './controller'

const { placeholder } = sql

// The renter's own abandoned claim is not in the way, as their next attempt replaces it.
const carInUse = prepared('next_slot_of_car', (db) =>
  db
    .select({
      nextStartAt: sql`(
      select min(next.start_at) from ${slots} next
      where next.car_id = ${cars}.id and next.end_at > ${placeholder('endAt')}
        and (next.booking_id is not null or next.id not in (select id from attempts where user_id = ${placeholder('userId')} and state = 'challenge'))
    )`.mapWith(slots.startAt),
    })
    .from(cars)
    .where(and(eq(cars.id, placeholder('carId')), carInService)),
)

/** Undefined if the car is wanted back for maintenance. */
const findCarInUse = async (context: Context, { carId, endAt, userId }: BookingRow) =>
  (await carInUse(context, { carId, endAt, userId })).at(0)

const isExtendable = ({ clock }: Context, booking: BookingRow) =>
  booking.status === 'active' && !booking.actualEndAt && !isBefore(booking.endAt, clock.now())

const priceExtension = (context: Context, booking: BookingRow, endAt: Date) => {
  if (!isExtendable(context, booking)) {
    throw conflict('wrong_state', { message: t('payments.cannotExtend') })
  }
  if (!isBefore(booking.endAt, endAt)) {
    throw invalid({ endAt: t('payments.endNotLater') })
  }
  const period = { startAt: booking.startAt, endAt }
  const problem = lengthProblem(period)
  if (problem) {
    throw invalid({ endAt: t(`common.period.${problem.code}`) })
  }
  return priceRental(booking.terms, period)
}

export const showExtensionLimit: Controller<typeof api.extensionLimit> = async (deps, caller, { params }) => {
  const booking = ownedBy(caller, await readBooking(deps, params.id))
  const car = await findCarInUse(deps, booking)
  if (!car || !caller.licenseExpiry || !isExtendable(deps, booking) || renterProblem(caller, booking.endAt)) {
    return { latestEndAt: null }
  }
  const limits = [
    addMs(booking.startAt, MAX_RENTAL_MS),
    addMs(guyanaInstant(caller.licenseExpiry), DAY_MS),
    car.nextStartAt,
  ]
  const latestEndAt = new Date(Math.min(...limits.filter(Boolean).map(millis)))
  return { latestEndAt: isBefore(booking.endAt, latestEndAt) ? latestEndAt : null }
}

export const quoteExtension: Controller<typeof api.extensionQuote> = async (deps, caller, { params, body }) =>
  priceExtension(deps, ownedBy(caller, await readBooking(deps, params.id)), body.endAt)

export const extend: Controller<typeof api.extend> = (
  deps,
  caller,
  { params, body: { endAt, expectedTotal, ...payWith }, idempotencyKey },
) =>
  pay(
    deps,
    caller,
    {
      key: idempotencyKey,
      subject: ['extension', params.id, endAt, expectedTotal],
      ...payWith,
      async propose(tx) {
        const booking = ownedBy(caller, await readBooking(tx, params.id))
        const quote = priceExtension(tx, booking, endAt)
        requireEligible(caller, endAt)
        requireTotal(quote.total, expectedTotal, { quote, terms: booking.terms })
        if (!(await findCarInUse(tx, booking))) {
          throw conflict('car_unavailable')
        }
        return {
          intent: { purpose: 'extension', bookingId: booking.id, endAt: endAt.toISOString() },
          steps: [{ kind: 'charge', amount: quote.total - booking.quotedTotal, bookingId: booking.id }],
          claim: { carId: booking.carId, startAt: booking.endAt, endAt },
        }
      },
    },
    ({ bookingId }) => readBooking(deps, bookingId),
  )
