import type { Booking, Car, Station, TakenCar } from '@rental/contract'
import { changedTerms, termsOf, type Terms } from '@rental/rules'
import type { ReactElement } from 'react'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import { t } from '@/lang/i18n'
import { useCar, useRentalOptions, useStations } from '@/queries/catalog'
import { serverNow } from '@/services/serverTime'
import type { TimeChoice } from '@/utils/rentalTimes'
import { withBookedOptions, type OfferedExtra, type OfferedPlan } from './bookedOptions'

export interface Offer {
  car: Car
  /** The same car, when it was checked and someone else has it for the time. */
  taken: TakenCar | null
  station: Station
  plans: OfferedPlan[]
  extras: (OfferedExtra & { qty: number })[]
  plan: OfferedPlan
  terms: Terms
}

export interface OfferSelection {
  stationId: string
  carId: string
  /** The cheapest plan stands in when this is left out, or is no longer sold. */
  protectionPlanId?: string
  quantities: Record<string, number>
}

/**
 * Turns the ids that Configure and Pay are given into records and terms, from what Station already fetched. With
 * `checkFor`, the server is asked whether the car is still free then, and what is still on sale. With the
 * `booking` that is being changed, what is kept is offered as it was sold.
 */
export const useOffer = (
  { stationId, carId, protectionPlanId, quantities }: OfferSelection,
  { checkFor, booking }: { checkFor?: TimeChoice; booking?: Booking },
): { offer?: Offer; fallback?: ReactElement } => {
  const car = useCar(stationId, carId, checkFor)
  const options = useRentalOptions(checkFor !== undefined)
  const stations = useStations()
  const station = stations.data?.find(({ id }) => id === stationId)
  // A closed station's cars cannot be read, which is no failure to retry.
  const closed = stations.data && !station
  // A long list arrives in parts, and the car may be in a later one.
  const carUnknown = car.data === undefined || (car.data === null && car.isFetching)
  if (!closed && (carUnknown || !options.data || !stations.data)) {
    return {
      fallback: <QueryState query={[car, options, stations]} />,
    }
  }

  const onSale = options.data ?? { plans: [], extras: [] }
  const { plans, extras } = booking ? withBookedOptions(onSale, booking) : onSale
  const plan = plans.find(({ id }) => id === protectionPlanId) ?? plans[0]
  if (!car.data || !plan || !station) {
    return {
      fallback: (
        <EmptyState
          icon="car-rental"
          title={t('booking.configure.goneTitle')}
          message={t('booking.configure.goneAdvice')}
        />
      ),
    }
  }
  const chosen = extras.map((extra) => ({ ...extra, qty: Math.min(quantities[extra.id] ?? 0, extra.maxQty) }))
  const today = termsOf(car.data, plan, chosen)
  return {
    offer: {
      car: car.data,
      taken: checkFor && 'nextFreeAt' in car.data ? car.data : null,
      station,
      plans,
      extras: chosen,
      plan,
      terms: booking ? changedTerms(booking, { carId, protectionPlanId: plan.id }, today, serverNow()) : today,
    },
  }
}
