import { formatNumber, sum } from '@rental/rules'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import ProgressBar from '@/components/ProgressBar'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { usePhotos } from '@/hooks/usePhotos'
import { t } from '@/lang/i18n'
import { closeUpSlots } from '@/services/inspectionDraft'
import { parseReadings } from '@/utils/readings'
import ChargePreview from '../ChargePreview'
import MarkList from './MarkList'
import PhotoStrip from './PhotoStrip'
import StepFrame, { type StepProps } from './StepFrame'

const ConfirmStep = ({ guide, notice, confirmBlocker }: StepProps) => {
  const { booking, phase, draft, shots, goTo } = guide
  const online = useOnline()
  const { readings } = parseReadings(guide.typedReadings)
  const queued = usePhotos()
  const closeUps = closeUpSlots(draft.damages).flatMap((slot) => queued[slot] ?? [])
  const photos = [...shots.map(({ photo }) => photo), ...closeUps]
  const uploaded = photos.filter((photo) => photo?.imageKey).length
  const counts = { count: uploaded, total: photos.length }
  const shotFailed = shots.some(({ photo }) => !photo || photo.state === 'failed')
  const needsRetake = shotFailed || closeUps.some(({ state }) => state === 'failed')
  const noMarks = t(draft.damageAsked ? 'rental.damage.nothingNew' : 'rental.damage.notChecked')

  const activity = uploaded < photos.length ? t('rental.confirm.uploading', counts) : t('rental.confirm.sending')
  const progress = guide.waiting && (
    <>
      <Text variant="strong" aria-live="polite">
        {online ? activity : t('rental.confirm.waiting')}
      </Text>
      <ProgressBar
        label={t('rental.guide.steps.photos')}
        share={sum(photos.map((photo) => photo?.progress ?? 0)) / photos.length}
      />
      <Text variant="small" color="soft">
        {t('rental.confirm.saved')}
      </Text>
    </>
  )

  const seePhotos = { label: t('rental.confirm.seePhotos'), onPress: () => goTo(shotFailed ? 'photos' : 'damage') }
  const confirm = {
    label: t('rental.confirm.action'),
    disabledReason: confirmBlocker,
    busy: guide.waiting,
    onPress: guide.confirm,
  }

  return (
    <StepFrame
      guide={guide}
      notice={notice}
      title={t('rental.confirm.title')}
      intro={t(`rental.confirm.${phase}`)}
      status={needsRetake ? <Notice tone="danger" message={t('rental.confirm.retake')} /> : progress}
      action={needsRetake ? seePhotos : confirm}
    >
      <Card>
        <Row
          icon="photo-camera"
          title={t('rental.guide.steps.photos')}
          detail={t('rental.confirm.uploaded', counts)}
          onPress={() => goTo('photos')}
        />
        <PhotoStrip shots={shots} />
        <Divider />
        <Row
          icon="speed"
          title={t('rental.readings.title')}
          detail={
            readings &&
            t('rental.confirm.readings', { percent: readings.fuelPercent, km: formatNumber(readings.odometer) })
          }
          onPress={() => goTo('readings')}
        />
        <Divider />
        <Row
          icon="car-crash"
          title={t('rental.guide.steps.damage')}
          detail={draft.damages.length > 0 ? t('rental.damage.marks', { count: draft.damages.length }) : noMarks}
          onPress={() => goTo('damage')}
        />
        <MarkList marks={draft.damages} />
      </Card>
      {phase === 'check_out' && <ChargePreview booking={booking} typedKm={readings?.odometer} />}
    </StepFrame>
  )
}

export default ConfirmStep
