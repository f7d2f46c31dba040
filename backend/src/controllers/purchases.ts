import type { api } from '@rental/contract'
import { cancellationOutcome, deferredHoldAt, formatMoney, priceRental, renterCanCancel } from '@rental/rules'
import { together } from '../gateways/database'
import { t } from '../lang/i18n'
import { requireBookablePeriod } from '../services/availability'
import { hasCommandInFlight, lockBooking } from '../services/bookingChanges'
import { ownedBy, readBooking } from '../services/bookingViews'
import { closeBooking } from '../services/closing'
import { readOffer, requireEligible, requireTotal } from '../services/money/offers'
import { pay } from '../services/money/paying'
import { readReceipt } from '../services/money/receipts'
import { settleBooking } from '../services/money/settling'
import { newId } from '../utils/ids'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

export const quoteOrder: Controller<typeof api.quote> = async (deps, _caller, { body }) => {
  requireBookablePeriod(body, deps.clock.now())
  return priceRental((await readOffer(deps, body)).terms, body)
}

export const book: Controller<typeof api.book> = (deps, caller, { body, idempotencyKey }) => {
  const { carId, protectionPlanId, startAt, endAt, expectedTotal, card, validUntil } = body
  const extras = body.extras
    .filter(({ qty }) => qty > 0)
    .map(({ extraId, qty }) => `${extraId} ${qty}`)
    .sort()
  return pay(
    deps,
    caller,
    {
      key: idempotencyKey,
      subject: ['booking', carId, protectionPlanId, startAt, endAt, extras, expectedTotal],
      card,
      validUntil,
      async propose(tx) {
        const now = tx.clock.now()
        requireBookablePeriod(body, now)
        requireEligible(caller, endAt)
        const { terms, stationId, overdue } = await readOffer(tx, body)
        if (overdue) {
          throw conflict('car_unavailable')
        }
        const quote = priceRental(terms, body)
        requireTotal(quote.total, expectedTotal, { quote, terms })
        const bookingId = newId()
        const deposit = deferredHoldAt(startAt, now, tx.settings.holdDays) ? 0 : quote.deposit
        return {
          intent: {
            purpose: 'booking',
            bookingId,
            carId,
            stationId,
            protectionPlanId,
            startAt: startAt.toISOString(),
            endAt: endAt.toISOString(),
            terms,
          },
          steps: [
            { kind: 'hold', amount: deposit, bookingId },
            { kind: 'charge', amount: quote.total, bookingId },
          ],
          claim: { carId, startAt, endAt },
        }
      },
    },
    async ({ bookingId, booking }) => booking ?? readBooking(deps, bookingId),
  )
}

export const cancel: Controller<typeof api.cancel> = async (deps, caller, { params, body }) => {
  await deps.transaction(async (tx) => {
    const [locked, inFlight] = await together(lockBooking(tx, params.id), hasCommandInFlight(tx, params.id))
    const booking = ownedBy(caller, locked)
    if (booking.status === 'cancelled') {
      return
    }
    const now = tx.clock.now()
    if (!renterCanCancel(booking, now)) {
      throw conflict('wrong_state', { message: t('payments.cannotCancel') })
    }
    if (inFlight) {
      throw conflict('command_in_flight')
    }
    const { kept, refund } = cancellationOutcome(booking, now)
    if (refund < (body.expectedRefund ?? 0)) {
      throw conflict('refund_changed', { values: { refund: formatMoney(refund) }, details: { refund } })
    }
    await closeBooking(tx, booking, { status: 'cancelled', fee: kept > 0, why: t('payments.closed.byRenter') })
  })
  await settleBooking(deps, params.id)
  return readBooking(deps, params.id)
}

export const showReceipt: Controller<typeof api.receipt> = async (deps, caller, { params }) => {
  ownedBy(caller, await readBooking(deps, params.id))
  const receipt = await readReceipt(deps, params.id)
  if (!receipt) {
    throw conflict('not_closed')
  }
  return receipt
}
