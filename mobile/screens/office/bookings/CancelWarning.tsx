import type { Booking } from '@rental/contract'
import { formatDistance, outsideStationM } from '@rental/rules'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'

interface CancelWarningProps {
  booking: Booking
  onWaive: () => void
}

/** Cancelling a rental that is under way shuts its renter out of the car, wherever they are. */
const CancelWarning = ({ booking: { station, carState, waived }, onWaive }: CancelWarningProps) => {
  const awayM = carState && outsideStationM(station, [carState.position])
  const title = awayM
    ? t('office.actions.carAway', { distance: formatDistance(awayM), station: station.name })
    : t('office.actions.renterHasCar')
  return (
    <>
      <Notice tone="warning" title={title} message={t('office.actions.cancelStrands')} />
      {!waived && <Button variant="secondary" label={t('office.actions.waiveInstead')} onPress={onWaive} />}
    </>
  )
}

export default CancelWarning
