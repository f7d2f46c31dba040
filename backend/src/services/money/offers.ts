import { formatMoney, renterProblem, termsOf, type Instant, type Period } from '@rental/rules'
import { and, eq, sql } from 'drizzle-orm'
import { prepared } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { cars, extras, protectionPlans as plans, stations, type ExtraRow } from '../../models/catalog'
import { conflict, invalid } from '../../utils/refusal'
import { availabilityValues, carBlockedAsOverdue, carInService, stationOpen } from '../availability'
import { planColumns } from '../catalogViews'
import type { Context } from '../dependencies'
import type { Account } from '../sessions'

const { placeholder } = sql
const { stationId, hourlyRate, dailyRate, kmPerDayIncluded, extraKmRate } = cars

export const onTheRoad = sql<boolean>`${carInService} and ${stationOpen}`

const selectOffer = prepared('offer', (db) =>
  db
    .select({
      car: { stationId, hourlyRate, dailyRate, kmPerDayIncluded, extraKmRate },
      plan: {
        name: plans.name,
        pricePerDay: plans.pricePerDay,
        deductible: plans.deductible,
        deposit: planColumns.deposit,
      },
      extras: sql<Omit<ExtraRow, 'seq' | 'archived' | 'kind'>[] | null>`(
      select json_agg(json_build_object('id', e.id, 'label', e.label, 'unitPrice', e.unit_price, 'perDay', e.per_day, 'maxQty', e.max_qty, 'kmPerUnit', e.km_per_unit))
      from ${extras} e where e.id = any(${placeholder('extraIds')}::text[]) and not e.archived
    )`,
      onTheRoad,
      overdue: carBlockedAsOverdue,
    })
    .from(cars)
    .innerJoin(stations, eq(stations.id, cars.stationId))
    .leftJoin(plans, and(eq(plans.id, placeholder('protectionPlanId')), sql`${plans.active} and not ${plans.archived}`))
    .where(eq(cars.id, placeholder('carId'))),
)

interface Order extends Period {
  carId: string
  protectionPlanId: string
  extras: { extraId: string; qty: number }[]
}

/** An order's terms at today's prices. Whatever in it is not on sale is refused by name. */
export const readOffer = async (context: Context, order: Order) => {
  const { carId, protectionPlanId } = order
  const extraIds = order.extras.map((extra) => extra.extraId)
  const [offer] = await selectOffer(context, {
    ...availabilityValues(order, context.clock.now()),
    carId,
    protectionPlanId,
    extraIds,
  })
  if (!offer) {
    throw invalid({ carId: t('payments.order.unknownCar') })
  }
  const { car, plan, overdue } = offer
  if (!plan) {
    throw invalid({ protectionPlanId: t('payments.order.planNotOnSale') })
  }
  const chosen = order.extras.map(({ extraId, qty }, index) => {
    const extra = offer.extras?.find(({ id }) => id === extraId)
    if (!extra) {
      throw invalid({ [`extras.${index}.extraId`]: t('payments.order.extraNotOnSale') })
    }
    if (qty > extra.maxQty) {
      throw invalid({ [`extras.${index}.qty`]: t('payments.order.tooMany', { label: extra.label, max: extra.maxQty }) })
    }
    return { ...extra, qty }
  })
  if (!offer.onTheRoad) {
    throw conflict('car_unavailable')
  }
  return { stationId: car.stationId, overdue, terms: termsOf(car, plan, chosen) }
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
