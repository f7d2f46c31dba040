import { formatNumber, formatTime, returnCharge, sum } from '@rental/rules'
import Card from '@/components/Card'
import DamageList from '@/components/DamageList'
import Divider from '@/components/Divider'
import ProgressBar from '@/components/ProgressBar'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import ReturnChargeLines from '../ReturnChargeLines'
import PhotoStrip from './PhotoStrip'
import StepFrame, { type StepProps } from './StepFrame'
import { useSendInspection } from './useSendInspection'

const ConfirmStep = ({ guide, notice }: StepProps) => {
  const { booking, phase, draft, shots, goTo } = guide
  const online = useOnline()
  const { uploaded, readings } = useSendInspection(guide)
  const counts = { count: uploaded, total: shots.length }
  const needsRetake = shots.some(({ photo }) => !photo || photo.state === 'failed')
  const endedAt = phase === 'check_out' ? booking.actualEndAt : null
  const kmEnd = booking.carState?.odometer ?? readings?.odometer ?? 0

  const activity = uploaded < shots.length ? t('rental.confirm.uploading', counts) : t('rental.confirm.sending')
  const progress = draft.confirmed && (
    <>
      <Text variant="strong" aria-live="polite">
        {online ? activity : t('rental.confirm.waiting')}
      </Text>
      <ProgressBar
        label={t('rental.guide.steps.photos')}
        share={sum(shots.map(({ photo }) => photo?.progress ?? 0)) / shots.length}
      />
      <Text variant="small" color="soft">
        {t('rental.confirm.saved')}
      </Text>
    </>
  )

  const seePhotos = { label: t('rental.confirm.seePhotos'), onPress: () => goTo('photos') }
  const confirm = {
    label: t('rental.confirm.action'),
    busy: draft.confirmed,
    onPress: () => guide.change({ confirmed: true, refusal: null }),
  }

  return (
    <StepFrame
      guide={guide}
      notice={notice}
      title={t('rental.confirm.title')}
      intro={endedAt ? t('rental.confirm.check_out', { time: formatTime(endedAt) }) : t('rental.confirm.check_in')}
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
        {phase === 'check_in' && (
          <>
            <Divider />
            <Row
              icon="car-crash"
              title={t('rental.guide.steps.damage')}
              detail={
                draft.damages.length > 0
                  ? t('rental.damage.marks', { count: draft.damages.length })
                  : t('rental.damage.nothingNew')
              }
              onPress={() => goTo('damage')}
            />
            <DamageList damages={draft.damages} />
          </>
        )}
      </Card>
      {endedAt && (
        <ReturnChargeLines
          title={t('rental.confirm.estimate')}
          charge={returnCharge(booking, endedAt, kmEnd - (booking.kmStart ?? kmEnd))}
        />
      )}
    </StepFrame>
  )
}

export default ConfirmStep
