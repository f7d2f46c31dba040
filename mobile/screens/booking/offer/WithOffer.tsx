import type { Car, Extra, ProtectionPlan } from '@rental/contract'
import { termsOf, type Terms } from '@rental/rules'
import type { ReactNode } from 'react'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import { t } from '@/lang/i18n'
import { useCar, useRentalOptions, useStations } from '@/queries/catalog'

export interface Offer {
  car: Car
  stationName: string
  plans: ProtectionPlan[]
  extras: Extra[]
  plan: ProtectionPlan
  terms: Terms
}

interface WithOfferProps {
  stationId: string
  carId: string
  /** The cheapest plan when left out. */
  protectionPlanId?: string
  quantities: Record<string, number>
  children: (offer: Offer) => ReactNode
}

/** Turns the ids that Configure and Pay are given into records and terms, from what Station already fetched. */
const WithOffer = ({ stationId, carId, protectionPlanId, quantities, children }: WithOfferProps) => {
  const car = useCar(stationId, carId)
  const options = useRentalOptions()
  const station = useStations().data?.find(({ id }) => id === stationId)
  if (car.data === undefined || !options.data) {
    return <QueryState query={[car, options]} />
  }

  const { plans, extras } = options.data
  const plan = protectionPlanId ? plans.find(({ id }) => id === protectionPlanId) : plans[0]
  if (!car.data || !plan || !station) {
    return <EmptyState icon="car-rental" title={t('booking.configure.goneTitle')} message={t('booking.configure.goneAdvice')} />
  }
  const terms = termsOf(car.data, plan, extras.map((extra) => ({ ...extra, qty: Math.min(quantities[extra.id] ?? 0, extra.maxQty) })))
  return children({ car: car.data, stationName: station.name, plans, extras, plan, terms })
}

export default WithOffer
