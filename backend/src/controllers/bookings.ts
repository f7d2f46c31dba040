import { isOlderVersion, type api } from '@rental/contract'
import {
  BOOKING_STATUSES,
  cancellationOutcome,
  formatMoney,
  isOpen,
  periodProblem,
  priceRental,
  renterCanCancel,
} from '@rental/rules'
import { t } from '../lang/i18n'
import { listBookingViews } from '../queries/bookingViews'
import type { Caller } from '../queries/sessions'
import { getOwnBooking, getOwnBookingReply } from '../services/bookings/access'
import { closeBooking } from '../services/bookings/closing'
import { proposeBooking } from '../services/bookings/creation'
import { findExtensionLimit, priceExtension, proposeExtension } from '../services/bookings/extension'
import { getOffer, purchaseSubject, refusePeriod, withDigest } from '../services/bookings/offers'
import { getReceiptReply } from '../services/bookings/receipts'
import { getBookingReply, pageBookings } from '../services/bookings/replies'
import type { Dependencies } from '../services/dependencies'
import { proposeDeposit } from '../services/payments/deposits'
import { settleBooking } from '../services/payments/movements'
import type { PaymentRequest } from '../services/payments/opening'
import { pay } from '../services/payments/pay'
import { bookingAtCar, hasOwnCommandInFlight, rentalForUpdate } from '../services/rentals/rental'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

export const list: Controller<typeof api.bookings> = (deps, caller, { query }) => {
  const { group } = query
  const statuses = BOOKING_STATUSES.filter((status) => !group || isOpen(status) === (group === 'open'))
  return pageBookings(deps, query, (range) => listBookingViews(deps, { userId: caller.id, statuses, ...range }))
}

export const show: Controller<typeof api.booking> = (deps, caller, { params }) =>
  getOwnBookingReply(deps, caller, params.id)

export const quote: Controller<typeof api.quote> = async (deps, _caller, { body }) => {
  refusePeriod(periodProblem(body, deps.clock.now()))
  const offer = await getOffer(deps, body, null)
  return withDigest(priceRental(offer.terms, body), offer)
}

const payForBooking = (deps: Dependencies, caller: Caller, request: PaymentRequest) =>
  pay(deps, caller, request, (bookingId) => getBookingReply(deps, bookingId))

export const create: Controller<typeof api.book> = (deps, caller, { body, idempotencyKey, appVersion }) =>
  payForBooking(deps, caller, {
    key: idempotencyKey,
    subject: ['booking', ...purchaseSubject(body)],
    card: body.card,
    validUntil: body.validUntil,
    propose: (tx) => {
      // Checked here, so that a repeat of a payment that began before the minimum rose still gets its outcome.
      if (isOlderVersion(appVersion, deps.settings.minAppVersion)) {
        throw conflict('update_needed')
      }
      return proposeBooking(tx, caller, body)
    },
  })

export const cancel: Controller<typeof api.cancel> = async (deps, caller, { params, body }) => {
  const ref = await getOwnBooking(deps, caller, params.id)
  await deps.transaction(async (tx) => {
    const now = tx.clock.now()
    const rental = await rentalForUpdate(tx, ref)
    const booking = bookingAtCar(rental, now)
    if (booking.status === 'cancelled') {
      return
    }
    if (!renterCanCancel(booking, now)) {
      throw conflict('wrong_state', { message: t('payments.cannotCancel') })
    }
    if (hasOwnCommandInFlight(rental)) {
      throw conflict('command_in_flight')
    }
    const { kept, refund } = cancellationOutcome(booking, now)
    if (refund < (body.expectedRefund ?? 0)) {
      throw conflict('refund_changed', { values: { refund: formatMoney(refund) }, details: { refund } })
    }
    await closeBooking(tx, booking, { status: 'cancelled', fee: kept > 0, why: t('payments.closed.byRenter') })
  })
  await settleBooking(deps, params.id)
  return getBookingReply(deps, params.id)
}

export const showExtensionLimit: Controller<typeof api.extensionLimit> = async (deps, caller, { params }) =>
  findExtensionLimit(deps, caller, await getOwnBooking(deps, caller, params.id))

export const quoteExtension: Controller<typeof api.extensionQuote> = async (deps, caller, { params, body }) =>
  priceExtension(deps, await getOwnBooking(deps, caller, params.id), body.endAt)

export const extend: Controller<typeof api.extend> = (deps, caller, { params, body, idempotencyKey }) =>
  payForBooking(deps, caller, {
    key: idempotencyKey,
    subject: ['extension', params.id, body.endAt, body.expectedTotal],
    card: body.card,
    validUntil: body.validUntil,
    propose: async (tx) => proposeExtension(tx, caller, await getOwnBooking(tx, caller, params.id), body),
  })

export const approveDeposit: Controller<typeof api.approveDeposit> = (deps, caller, { params, body, idempotencyKey }) =>
  payForBooking(deps, caller, {
    key: idempotencyKey,
    subject: ['deposit', params.id],
    card: body.card,
    validUntil: body.validUntil,
    propose: async (tx) => proposeDeposit(await getOwnBooking(tx, caller, params.id)),
  })

export const showReceipt: Controller<typeof api.receipt> = async (deps, caller, { params }) =>
  getReceiptReply(deps, await getOwnBooking(deps, caller, params.id))
