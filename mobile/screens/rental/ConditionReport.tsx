import { correctionProblem } from '@rental/rules'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { useConditionReport } from '@/queries/rentals'
import InspectionView from '../common/InspectionView'
import UnsentWork from '../common/UnsentWork'

const ConditionReport = ({ route: { params }, navigation }: ScreenProps<'ConditionReport'>) => {
  const query = useConditionReport(params.bookingId)
  const booking = useBooking(params.bookingId).data
  const now = useNow()
  const report = query.data

  if (!report) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    )
  }
  if (!report.checkIn) {
    return (
      <Screen>
        <UnsentWork bookingId={params.bookingId} />
        <EmptyState icon="fact-check" title={t('rental.report.noneTitle')} message={t('rental.report.none')} />
      </Screen>
    )
  }
  const mayCorrect = booking !== undefined && !correctionProblem(booking, now)
  const correct = () => navigation.navigate('CorrectReport', params)

  return (
    <Screen
      onRefresh={query.refetch}
      footer={mayCorrect && <Button icon="edit-note" label={t('rental.report.correct')} onPress={correct} />}
    >
      <UnsentWork bookingId={params.bookingId} />
      <InspectionView inspection={report.checkIn} earlierDamages={report.earlierDamages} />
      {report.checkOut && <InspectionView inspection={report.checkOut} />}
    </Screen>
  )
}

export default ConditionReport
