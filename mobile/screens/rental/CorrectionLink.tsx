import type { Booking } from '@rental/contract'
import { correctionProblem, correctionsCloseAt, formatTime } from '@rental/rules'
import Card from '@/components/Card'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'

const CorrectionLink = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const now = useNow()
  if (!booking.checkedInAt || correctionProblem(booking, now)) {
    return null
  }

  // Right after the car opens, the booking may not show the time of the unlock yet.
  const deadline = booking.unlockedAt
    ? t('rental.unlock.correctUntil', { time: formatTime(correctionsCloseAt(booking.unlockedAt)) })
    : t('rental.unlock.correctSoon')

  return (
    <Card>
      <Row
        icon="edit-note"
        title={t('rental.unlock.correct')}
        detail={deadline}
        onPress={() => navigation.navigate('CorrectReport', { bookingId: booking.id })}
      />
    </Card>
  )
}

export default CorrectionLink
