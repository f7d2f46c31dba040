import type { Car, Extra, ProtectionPlan } from '@rental/contract'
import { termsOf, type Terms } from '@rental/rules'
import type { ReactElement } from 'react'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { t } from '@/lang/i18n'
import { useCar, useRentalOptions, useStations } from '@/queries/catalog'

export interface Offer {
  car: Car
  stationName: string
  plans: ProtectionPlan[]
  extras: (Extra & { qty: number })[]
  plan: ProtectionPlan
  terms: Terms
}

interface OfferSelection {
  stationId: string
  carId: string
  /** The cheapest plan stands in when this is left out, or is no longer sold. */
  protectionPlanId?: string
  quantities: Record<string, number>
}

/** Turns the ids that Configure and Pay are given into records and terms, from what Station already fetched. */
export const useOffer = ({
  stationId,
  carId,
  protectionPlanId,
  quantities,
}: OfferSelection): { offer?: Offer; fallback?: ReactElement } => {
  const car = useCar(stationId, carId)
  const options = useRentalOptions()
  const station = useStations().data?.find(({ id }) => id === stationId)
  if (car.data === undefined || !options.data) {
    return {
      fallback: (
        <Screen>
          <QueryState query={[car, options]} />
        </Screen>
      ),
    }
  }

  const { plans, extras } = options.data
  const plan = plans.find(({ id }) => id === protectionPlanId) ?? plans[0]
  if (!car.data || !plan || !station) {
    return {
      fallback: (
        <Screen>
          <EmptyState
            icon="car-rental"
            title={t('booking.configure.goneTitle')}
            message={t('booking.configure.goneAdvice')}
          />
        </Screen>
      ),
    }
  }
  const chosen = extras.map((extra) => ({ ...extra, qty: Math.min(quantities[extra.id] ?? 0, extra.maxQty) }))
  return {
    offer: {
      car: car.data,
      stationName: station.name,
      plans,
      extras: chosen,
      plan,
      terms: termsOf(car.data, plan, chosen),
    },
  }
}
