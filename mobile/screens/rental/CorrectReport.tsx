import { allDamage, type Booking, type Damage, type Inspection } from '@rental/contract'
import { correctedReadings, correctionProblem, correctionsCloseAt, formatTime } from '@rental/rules'
import Button from '@/components/Button'
import Loading from '@/components/Loading'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDraft } from '@/hooks/useDraft'
import { useNow } from '@/hooks/useNow'
import { useQueuedWork } from '@/hooks/useUnsent'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useConditionReport } from '@/queries/rentals'
import { dropDraft } from '@/services/drafts'
import { closeUpSlots, draftNamesOf } from '@/services/inspectionDraft'
import type { Mark, Work } from '@/services/work'
import { workQueue } from '@/services/workQueue'
import { parseReadings, toTypedReadings } from '@/utils/readings'
import CallSupport from '../common/CallSupport'
import DamageEditor from './guide/DamageEditor'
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
  const queue = useQueuedWork()
  const mayCorrect = !correctionProblem(booking, useNow())
  const waiting = queue
    .filter((work) => work.kind === 'correction')
    .filter(({ bookingId, refusal }) => bookingId === booking.id && !refusal)
    .map(({ fuelPercent = null, odometer = null, marks, at }) => ({
      fuelPercent,
      odometer,
      damages: marks,
      createdAt: at,
    }))
  const soFar = { ...inspection, corrections: [...inspection.corrections, ...waiting] }
  const recorded = correctedReadings(soFar)
  const name = draftNamesOf(booking, queue).correction
  const [draft, save] = useDraft(name, { typed: toTypedReadings(recorded), damages: [] as Mark[] })
  const correct = useWrite((work: Work<'correction'>) => workQueue.add(work).then(() => dropDraft(name)), {
    onDone: () => navigation.goBack(),
  })
  if (!draft) {
    return <Loading />
  }

  const { readings, errors } = parseReadings(draft.typed)
  const changed = (reading: keyof typeof recorded) =>
    readings?.[reading] === recorded[reading] ? undefined : readings?.[reading]
  const work: Work<'correction'> = {
    kind: 'correction',
    bookingId: booking.id,
    carId: booking.carId,
    fuelPercent: changed('fuelPercent'),
    odometer: changed('odometer'),
    marks: draft.damages,
    slots: closeUpSlots(draft.damages),
  }
  const unchanged = work.fuelPercent === undefined && work.odometer === undefined && work.marks.length === 0
  const formProblem = readings ? unchanged && t('rental.report.unchanged') : t('rental.report.checkFigures')

  const footer = mayCorrect ? (
    <Button
      label={t('rental.report.save')}
      busy={correct.busy}
      disabledReason={formProblem}
      onPress={() => correct.run(work)}
    />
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
        booking={booking}
        phase="check_in"
        onChange={(typed) => save({ ...draft, typed })}
      />
      <Text color="soft">{t('rental.damage.check_in.intro')}</Text>
      <DamageEditor
        draftName={name}
        damages={draft.damages}
        earlier={[...earlierDamages, ...allDamage(soFar)]}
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
