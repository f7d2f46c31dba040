import type { Booking } from '@rental/contract'
import { formatNumber, mileage, returnCharge, type Mileage } from '@rental/rules'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'
import ReturnChargeLines from './ReturnChargeLines'
import { useWithUnsent } from './useNextStep'

interface ChargePreviewProps {
  booking: Booking
  /** The check-out figure, until the server has it. */
  typedKm?: number
}

const whichCounts = ({ source, kmDriven, disputedKm, doubt }: Mileage) => {
  if (kmDriven === null || doubt) {
    return null
  }
  const km = formatNumber(kmDriven)
  return source === 'car' && disputedKm !== null
    ? t('rental.preview.disputed', { km, typed: formatNumber(disputedKm) })
    : t(`rental.preview.${source}`, { km })
}

/** The very charge that the last lock brings, by the server's own rule, or else why it is not final. */
const ChargePreview = ({ booking, typedKm }: ChargePreviewProps) => {
  const rental = useWithUnsent(booking)
  const online = useOnline()
  const endedAt = rental.actualEndAt ?? serverNow()
  const distance = mileage(rental, rental.carState, endedAt, typedKm)
  const doubts = { staff: distance.doubt, unsent: rental.endUnsent || !online, unreported: !distance.final }
  const notFinal = !booking.waived && (['staff', 'unsent', 'unreported'] as const).find((why) => doubts[why])
  const basis = notFinal ? 'estimate' : 'final'
  const counted = !booking.waived && whichCounts(distance)

  return (
    <ReturnChargeLines
      title={t(notFinal ? 'rental.preview.estimate' : 'rental.preview.title')}
      charge={returnCharge(rental, endedAt, distance.kmDriven ?? 0)}
      basis={booking.waived ? 'waived' : basis}
    >
      {counted && (
        <Text variant="small" color="soft">
          {counted}
        </Text>
      )}
      <Notice message={notFinal && t(`rental.preview.notFinal.${notFinal}`)} />
    </ReturnChargeLines>
  )
}

export default ChargePreview
