import type { api } from '@rental/contract'
import { distanceM, isOpen, mayReplace } from '@rental/rules'
import * as z from 'zod'
import { listReplacements } from '../queries/replacements'
import { getOwnBooking, getOwnBookingReply } from '../services/bookings/access'
import { getChangeOffer, proposeChange } from '../services/bookings/changes'
import { purchaseSubject, withDigest } from '../services/bookings/offers'
import { moveToCar } from '../services/bookings/replacement'
import { getBookingReply, type BookingReply } from '../services/bookings/replies'
import { pay } from '../services/payments/pay'
import { readCursor, toPage } from '../utils/paging'
import { Refusal } from '../utils/refusal'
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

const distanceKey = z.tuple([z.int(), z.int()])

type DistanceKey = z.output<typeof distanceKey>

const nearestFirst = ([metres, seq]: DistanceKey, [otherMetres, otherSeq]: DistanceKey) =>
  metres - otherMetres || seq - otherSeq

export const showReplacements: Controller<typeof api.replacements> = async (deps, caller, { params, query }) => {
  const after = readCursor(query.cursor, distanceKey)
  const booking = await getOwnBookingReply(deps, caller, params.id)
  const now = deps.clock.now()
  const cars = mayReplace(booking, now) ? await listReplacements(deps, booking.id, now) : []
  const rows = cars
    .map(({ seq, ...car }) => ({ car, key: [distanceM(booking.station, car.station), seq] satisfies DistanceKey }))
    .filter(({ key }) => !after || nearestFirst(key, after) > 0)
    .sort((one, other) => nearestFirst(one.key, other.key))
  return toPage(
    rows,
    query.limit,
    ({ key }) => key,
    ({ car, key: [metres] }) => ({ ...car, distanceM: metres }),
  )
}

const hasTaken = (booking: BookingReply, carId: string, now: Date) =>
  booking.carId === carId && booking.carReplaced && isOpen(booking.status) && !mayReplace(booking, now)

export const showReplaced: Controller<typeof api.replace> = (deps, caller, { params }) =>
  getOwnBookingReply(deps, caller, params.id)

/** A repeat, or a second tap, finds the booking at that car already and is answered like the first. */
export const replace: Controller<typeof api.replace> = async (deps, caller, { params, body }) => {
  const before = await getOwnBooking(deps, caller, params.id)
  try {
    await deps.transaction((tx) => moveToCar(tx, before, { by: 'renter', ...body }))
  } catch (error) {
    if (
      !(error instanceof Refusal) ||
      !hasTaken(await getBookingReply(deps, params.id), body.carId, deps.clock.now())
    ) {
      throw error
    }
  }
  return getBookingReply(deps, params.id)
}
