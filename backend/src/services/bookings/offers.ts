import type { api, Extra, OnServer } from '@rental/contract'
import {
  addMs,
  formatInstant,
  formatMoney,
  HOUR_MS,
  lengthProblem,
  licenseCovers,
  MIN_LEAD_MS,
  renterProblem,
  termsDigest,
  termsOf,
  type changePeriodProblem,
  type ChosenExtra,
  type Instant,
  type ownBookingProblem,
  type Quote,
  type Terms,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { Attempt } from '../../queries/attempts'
import { availabilityArgs, type CarSearch } from '../../queries/availability'
import type { OwnBooking } from '../../queries/bookings'
import { listOffers } from '../../queries/offers'
import type { Account } from '../../queries/users'
import { conflict, invalid } from '../../utils/refusal'
import type { Context } from '../dependencies'

export type OrderForm = OnServer<typeof api.quote, 'body'>

export const refusePeriod = (problem: ReturnType<typeof changePeriodProblem>) => {
  if (problem) {
    const { field, code } = problem
    throw invalid({ [field]: t(code === 'end_passed' ? 'bookings.endPassed' : `common.period.${code}`) })
  }
}

/** With no times given, the earliest hour that can be booked. */
export const searchPeriod = (
  now: Date,
  given: { startAt?: Date; endAt?: Date; changing?: string } = {},
): Omit<CarSearch, 'userId'> => {
  const { startAt = addMs(now, MIN_LEAD_MS), endAt = addMs(startAt, HOUR_MS) } = given
  refusePeriod(lengthProblem({ startAt, endAt }))
  return { ...availabilityArgs({ startAt, endAt }, now), changing: given.changing ?? null }
}

/** What a booking has already need not be on sale any longer. */
type Kept = Pick<BookingRow, 'protectionPlanId' | 'terms'>

const chooseExtras = (order: OrderForm, onSale: Extra[], kept: ChosenExtra[] = []) =>
  order.extras.map(({ extraId, qty }, index) => {
    const sold = kept.find((extra) => extra.extraId === extraId)
    if (sold && qty <= sold.qty) {
      return { ...sold, id: extraId, qty }
    }
    const extra = onSale.find(({ id }) => id === extraId)
    if (!extra) {
      throw invalid({ [`extras.${index}.extraId`]: t('payments.order.extraNotOnSale') })
    }
    if (qty > extra.maxQty) {
      const message = t('payments.order.tooMany', { label: extra.label, max: extra.maxQty })
      throw invalid({ [`extras.${index}.qty`]: message })
    }
    return { ...extra, qty }
  })

/** An order's terms at today's prices, with the renter's own bookings. Whatever is not on sale is refused by name. */
export const getOffer = async (context: Context, order: OrderForm, userId: string | null, kept?: Kept) => {
  const { carId, protectionPlanId } = order
  const extraIds = order.extras.map((extra) => extra.extraId)
  const availability = availabilityArgs(order, context.clock.now())
  const [offer] = await listOffers(context, { userId, carId, protectionPlanId, extraIds, ...availability })
  if (!offer) {
    throw invalid({ carId: t('payments.order.unknownCar') })
  }
  const { car, station, rates, ownBookings } = offer
  const plan = protectionPlanId === kept?.protectionPlanId ? kept.terms.plan : offer.plan
  if (!plan) {
    throw invalid({ protectionPlanId: t('payments.order.planNotOnSale') })
  }
  const chosen = chooseExtras(order, offer.extras, kept?.terms.extras)
  if (!offer.onSale) {
    throw conflict('car_unavailable')
  }
  const terms: Terms = { ...termsOf(rates, plan, chosen), claimPrices: context.settings.claimPrices }
  return { car, station, terms, ownBookings, missing: offer.missing }
}

export type Offer = Awaited<ReturnType<typeof getOffer>>

export const withDigest = <Priced extends Quote>(quote: Priced, offer: Offer) => ({
  ...quote,
  termsDigest: termsDigest(offer),
  claimPrices: offer.terms.claimPrices,
})

/** One driver, one car. The refusal names the booking that is in the way. */
export const refuseOwnBooking = (problem: ReturnType<typeof ownBookingProblem<OwnBooking>>) => {
  if (!problem) {
    return
  }
  const { id: bookingId, model, startAt, endAt } = problem.booking
  const values = { model, start: formatInstant(startAt), end: formatInstant(endAt) }
  const message = problem.why === 'overdue' ? t('bookings.ownOverdue', values) : undefined
  throw conflict(problem.why === 'adjoins' ? 'extend_instead' : 'own_overlap', {
    values,
    message,
    details: { bookingId },
  })
}

export const requireEligible = (renter: Account, endAt: Instant) => {
  const problem = renterProblem(renter, endAt)
  if (problem) {
    throw conflict(problem)
  }
}

/** The renter pays the figure that they were shown, or nothing. `details` lets the app show the new one. */
export const requireTotal = (total: number, expected: number, details: Record<string, unknown>) => {
  if (total !== expected) {
    throw conflict('price_changed', { values: { total: formatMoney(total) }, details })
  }
}

interface Expected {
  expectedTotal: number
  expectedDue?: number
  termsDigest?: string
}

/** The same for an order, of which every term counts. */
export const requireAsShown = (expected: Expected, priced: Quote & { due?: number }, offer: Offer) => {
  const quote = withDigest(priced, offer)
  const details = { quote, terms: offer.terms, car: offer.car, station: offer.station }
  const { expectedTotal, expectedDue = quote.due, termsDigest: expectedDigest = quote.termsDigest } = expected
  requireTotal(quote.total, expectedTotal, details)
  if (expectedDue !== quote.due || expectedDigest !== quote.termsDigest) {
    throw conflict('price_changed', { message: t('bookings.termsChanged'), details })
  }
}

/** What makes one purchase differ from another under an Idempotency-Key. */
export const purchaseSubject = (purchase: OrderForm & Expected) => {
  const { carId, protectionPlanId, startAt, endAt, expectedTotal } = purchase
  const chosen = purchase.extras.filter(({ qty }) => qty > 0)
  const extras = chosen.map(({ extraId, qty }) => `${extraId} ${qty}`).sort()
  const optional = [purchase.termsDigest, purchase.expectedDue].filter((given) => given !== undefined)
  return [carId, protectionPlanId, startAt, endAt, extras, expectedTotal, ...optional]
}

/** An agent may have approved a shorter licence while the bank was asked. */
export const requireStillLicensed = (attempt: Attempt, endAt: Instant) => {
  if (!licenseCovers(attempt.userLicenseExpiry, endAt)) {
    throw conflict('license_expires')
  }
}
