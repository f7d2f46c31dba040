import type { api } from '@rental/contract'
import { isOpen, mayReplace } from '@rental/rules'
import { listReplacements } from '../queries/replacements'
import { userForUpdate } from '../queries/users'
import { getOwnBookingReply } from '../services/bookings/access'
import { getChangeOffer, proposeChange } from '../services/bookings/changes'
import { purchaseSubject, withDigest } from '../services/bookings/offers'
import { moveToCar, pageNearestFirst } from '../services/bookings/replacement'
import { getBookingReply, type BookingReply } from '../services/bookings/replies'
import { pay } from '../services/payments/pay'
import type { Controller } from './controller'

export const quote: Controller<typeof api.changeQuote> = async (deps, caller, { params, body }) => {
  const changed = await getChangeOffer(deps, await getOwnBookingReply(deps, caller, params.id), body)
  return withDigest(changed.quote, changed.offer)
}

export const change: Controller<typeof api.change> = (deps, caller, { params, body, idempotencyKey }) =>
  pay(
    deps,
    caller,
    {
      key: idempotencyKey,
      subject: ['change', params.id, ...purchaseSubject(body)],
      card: body.card,
      validUntil: body.validUntil,
      propose: async (tx) => proposeChange(tx, caller, await getOwnBookingReply(tx, caller, params.id), body),
    },
    (bookingId) => getBookingReply(deps, bookingId),
  )

export const showReplacements: Controller<typeof api.replacements> = async (deps, caller, { params, query }) => {
  const booking = await getOwnBookingReply(deps, caller, params.id)
  const now = deps.clock.now()
  const cars = mayReplace(booking, now) ? await listReplacements(deps, booking.id, now, 'renter') : []
  return pageNearestFirst(cars, booking.station, query)
}

const hasTaken = (booking: BookingReply, carId: string, now: Date) =>
  booking.carId === carId && booking.carReplaced && isOpen(booking.status) && !mayReplace(booking, now)

/** A second tap waits for the first, finds the booking at that car already, and is answered the same. */
export const replace: Controller<typeof api.replace> = (deps, caller, { params, body }) =>
  deps.transaction(async (tx) => {
    await userForUpdate(tx, caller.id)
    const before = await getOwnBookingReply(tx, caller, params.id)
    if (hasTaken(before, body.carId, tx.clock.now())) {
      return before
    }
    await moveToCar(tx, before, { by: 'renter', ...body })
    return getBookingReply(tx, params.id)
  })
