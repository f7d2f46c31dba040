import type { api, Extra, OnServer } from '@rental/contract'
import {
  addMs,
  formatMoney,
  HOUR_MS,
  lengthProblem,
  licenseCovers,
  MIN_LEAD_MS,
  renterProblem,
  termsOf,
  type Instant,
  type periodProblem,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { Attempt } from '../../queries/attempts'
import { availabilityArgs, type CarSearch } from '../../queries/availability'
import { listOffers } from '../../queries/offers'
import type { Account } from '../../queries/users'
import { conflict, invalid } from '../../utils/refusal'
import type { Context } from '../dependencies'

export type OrderForm = OnServer<typeof api.quote, 'body'>

export const refusePeriod = (problem: ReturnType<typeof periodProblem>) => {
  if (problem) {
    throw invalid({ [problem.field]: t(`common.period.${problem.code}`) })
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

const chooseExtras = (order: OrderForm, onSale: Extra[]) =>
  order.extras.map(({ extraId, qty }, index) => {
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

/** An order's terms at today's prices. Whatever in it is not on sale is refused by name. */
export const getOffer = async (context: Context, order: OrderForm) => {
  const { carId, protectionPlanId } = order
  const extraIds = order.extras.map((extra) => extra.extraId)
  const availability = availabilityArgs(order, context.clock.now())
  const [offer] = await listOffers(context, { carId, protectionPlanId, extraIds, ...availability })
  if (!offer) {
    throw invalid({ carId: t('payments.order.unknownCar') })
  }
  const { car, station, rates, plan, overdue } = offer
  if (!plan) {
    throw invalid({ protectionPlanId: t('payments.order.planNotOnSale') })
  }
  const chosen = chooseExtras(order, offer.extras)
  if (!offer.onSale) {
    throw conflict('car_unavailable')
  }
  return { car, station, overdue, terms: termsOf(rates, plan, chosen) }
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

/** An agent may have approved a shorter licence while the bank was asked. */
export const requireStillLicensed = (attempt: Attempt, endAt: Instant) => {
  if (!licenseCovers(attempt.userLicenseExpiry, endAt)) {
    throw conflict('license_expires')
  }
}
