import type { Booking } from '@rental/contract'
import { formatNumber, freshOdometer, isSilent, mileage, type InspectionPhase } from '@rental/rules'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'

/** An old figure is left out, or the renter would confirm it without a look at the dashboard. */
export const freshReadings = ({ carState }: Booking) => {
  const now = serverNow()
  return {
    odometer: carState?.odometerLeftOut ? null : freshOdometer(carState, now),
    fuelPercent: !carState || isSilent(carState.fuelAt, now) ? null : carState.fuelPercent,
  }
}

/** Says whether the bill will go by the car's own odometer or by what the renter types. */
export const whichOdometerIsBilled = (booking: Booking, phase: InspectionPhase, typedKm?: number) => {
  const { carState, odometers, unlockedAt } = booking
  if (unlockedAt && odometers.carStart === null) {
    return t('rental.readings.billed.typed')
  }
  const now = serverNow()
  const atStart = unlockedAt ? odometers.carStart : freshOdometer(carState, now)
  const km = phase === 'check_in' ? atStart : mileage(booking, carState, now, typedKm).odometers.carEnd
  return km === null
    ? t('rental.readings.billed.typedForNow')
    : t(`rental.readings.billed.${phase}`, { km: formatNumber(km) })
}
