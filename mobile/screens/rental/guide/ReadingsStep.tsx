import { formatNumber, odometerDoubt } from '@rental/rules'
import { useState } from 'react'
import Dialog from '@/components/Dialog'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'
import { parseReadings } from '@/utils/readings'
import { freshReadings } from './carFigures'
import ReadingsFields from './ReadingsFields'
import StepFrame, { type StepProps } from './StepFrame'

const ReadingsStep = ({ guide, notice }: StepProps) => {
  const { booking, phase, draft, typedReadings: typed } = guide
  const [tried, setTried] = useState(false)
  const [doubtful, setDoubtful] = useState<{ km: number; question: string }>()
  const { readings, errors } = parseReadings(typed)
  const reported = freshReadings(booking).odometer

  const questionAbout = (km: number) => {
    if (phase === 'check_in' || km === reported || km === draft.vouchedKm) {
      return null
    }
    const doubt = odometerDoubt(booking, km, booking.actualEndAt ?? serverNow())
    if (!doubt) {
      return draft.refusal
    }
    const start = booking.kmStart ?? 0
    const figures = { km: formatNumber(km), start: formatNumber(start), driven: formatNumber(km - start) }
    return t(`rental.readings.${doubt}`, figures)
  }

  const proceed = () => {
    setTried(true)
    if (readings) {
      const question = questionAbout(readings.odometer)
      return question ? setDoubtful({ km: readings.odometer, question }) : guide.next({ readings: typed })
    }
  }

  return (
    <StepFrame
      guide={guide}
      notice={notice}
      title={t('rental.readings.title')}
      intro={t(reported === null ? `rental.readings.${phase}` : 'rental.readings.fromCar')}
      action={{ label: t('common.continue'), onPress: proceed }}
    >
      <ReadingsFields
        typed={typed}
        errors={tried ? errors : {}}
        booking={booking}
        phase={phase}
        onChange={(next) => guide.edit({ readings: next })}
      />
      {doubtful && (
        <Dialog
          title={t('rental.readings.askAgain')}
          message={doubtful.question}
          confirm={{
            label: t('rental.readings.confirm'),
            variant: 'secondary',
            onPress: () => guide.next({ readings: typed, vouchedKm: doubtful.km }),
          }}
          dismissLabel={t('rental.readings.change')}
          onDismiss={() => setDoubtful(undefined)}
        >
          {reported === null && <Text color="soft">{t('rental.readings.staffCheck')}</Text>}
        </Dialog>
      )}
    </StepFrame>
  )
}

export default ReadingsStep
