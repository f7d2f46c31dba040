import type { Booking, Damage, Inspection } from '@rental/contract'
import { correctedReadings, correctionProblem, correctionsCloseAt, formatTime } from '@rental/rules'
import { useMutation } from '@tanstack/react-query'
import Button from '@/components/Button'
import Loading from '@/components/Loading'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDraft } from '@/hooks/useDraft'
import { useNow } from '@/hooks/useNow'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { sendCorrection, useConditionReport } from '@/queries/rentals'
import { messageOf } from '@/services/apiError'
import { dropDraft } from '@/services/drafts'
import { toast } from '@/utils/toast'
import CallSupport from '../common/CallSupport'
import DamageEditor from './guide/DamageEditor'
import { toTypedReadings, parseReadings } from '@/utils/readings'
import ReadingsFields from './guide/ReadingsFields'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'

interface CorrectionFormProps {
  booking: Booking
  inspection: Inspection
  earlierDamages: Damage[]
}

const introFor = ({ unlockedAt }: Booking) =>
  unlockedAt
    ? t('rental.report.correctIntro', { time: formatTime(correctionsCloseAt(unlockedAt)) })
    : t('rental.report.correctIntroBeforeUnlock')

const CorrectionForm = ({ booking, inspection, earlierDamages }: CorrectionFormProps) => {
  const navigation = useAppNavigation()
  const offlineReason = useOfflineReason()
  const mayCorrect = !correctionProblem(booking, useNow())
  const recorded = correctedReadings(inspection)
  // The name counts the corrections, so one that was saved though its reply was lost leaves no stale draft.
  const name = `correction:${booking.id}:${inspection.corrections.length}`
  const [draft, save] = useDraft(name, { typed: toTypedReadings(recorded), damages: [] as Damage[] })
  const correct = useMutation({
    mutationFn: (body: Parameters<typeof sendCorrection>[1]) =>
      sendCorrection(inspection, body).then(() => dropDraft(name)),
  })
  if (!draft) {
    return <Loading />
  }

  const { readings, errors } = parseReadings(draft.typed)
  const changed = (reading: keyof typeof recorded) =>
    readings?.[reading] === recorded[reading] ? undefined : readings?.[reading]
  const body = { fuelPercent: changed('fuelPercent'), odometer: changed('odometer'), damages: draft.damages }
  const unchanged = body.fuelPercent === undefined && body.odometer === undefined && body.damages.length === 0
  const formProblem = readings ? unchanged && t('rental.report.unchanged') : t('rental.report.checkFigures')
  const recordedDamages = [inspection, ...inspection.corrections].flatMap(({ damages }) => damages)
  const onSuccess = () => {
    toast(t('rental.report.saved'))
    navigation.goBack()
  }

  const footer = mayCorrect ? (
    <>
      <Notice tone="danger" message={correct.error && messageOf(correct.error)} />
      <Button
        label={t('rental.report.save')}
        busy={correct.isPending}
        disabledReason={offlineReason ?? formProblem}
        onPress={() => correct.mutate(body, { onSuccess })}
      />
    </>
  ) : (
    <>
      <Notice tone="warning" message={t('rental.report.closed')} />
      <CallSupport />
    </>
  )

  return (
    <Screen footer={footer}>
      {mayCorrect && <Text color="soft">{introFor(booking)}</Text>}
      <ReadingsFields
        typed={draft.typed}
        errors={errors}
        electric={booking.car.fuel === 'electric'}
        onChange={(typed) => save({ ...draft, typed })}
      />
      <Text color="soft">{t('rental.damage.intro')}</Text>
      <DamageEditor
        damages={draft.damages}
        earlier={[...earlierDamages, ...recordedDamages]}
        onChange={(damages) => save({ ...draft, damages })}
      />
    </Screen>
  )
}

const CorrectReport = ({ booking }: RentalScreenProps) => {
  const query = useConditionReport(booking.id)
  return query.data?.checkIn ? (
    <CorrectionForm booking={booking} inspection={query.data.checkIn} earlierDamages={query.data.earlierDamages} />
  ) : (
    <Screen>
      <QueryState query={{ ...query, data: undefined }} />
    </Screen>
  )
}

export default rentalScreen(CorrectReport)
