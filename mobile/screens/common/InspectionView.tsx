import type { Damage, Inspection } from '@rental/contract'
import { formatInstant, formatNumber, formatTime, sum } from '@rental/rules'
import { Fragment } from 'react'
import Card from '@/components/Card'
import DamageList, { CLOSE_UP_SIZE } from '@/components/DamageList'
import DamageOutline from '@/components/DamageOutline'
import Divider from '@/components/Divider'
import KeyValue from '@/components/KeyValue'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import EnlargeablePhoto from './EnlargeablePhoto'
import InspectionPhotos from './InspectionPhotos'

interface InspectionViewProps {
  inspection: Inspection
  earlierDamages?: Damage[]
}

const marksIn = (entries: { damages: Damage[] }[]) => sum(entries.map(({ damages }) => damages.length))

export const closeUp = ({ photoKey }: Damage, label: string) =>
  photoKey && <EnlargeablePhoto imageKey={photoKey} label={label} contentFit="cover" style={CLOSE_UP_SIZE} />

const Readings = ({ fuelPercent, odometer }: { fuelPercent: number | null; odometer: number | null }) => (
  <>
    {fuelPercent !== null && (
      <KeyValue label={t('rental.readings.fuel')} value={t('rental.percent', { percent: fuelPercent })} />
    )}
    {odometer !== null && (
      <KeyValue label={t('rental.readings.odometer')} value={t('common.km', { km: formatNumber(odometer) })} />
    )}
  </>
)

/** An inspection as it was recorded, and under it each correction. */
const InspectionView = ({ inspection, earlierDamages = [] }: InspectionViewProps) => {
  const entries = [inspection, ...inspection.corrections]
  const marks = entries.flatMap(({ damages }) => damages)
  const asked = inspection.damageAsked || inspection.phase === 'check_in'

  return (
    <Card title={t(`rental.report.${inspection.phase}`)}>
      <Text variant="small" color="soft">
        {formatInstant(inspection.createdAt)}
      </Text>
      <InspectionPhotos photoKeys={inspection.photoKeys} />
      <Readings {...inspection} />
      <Divider />
      {marks.length + earlierDamages.length > 0 && <DamageOutline damages={marks} earlier={earlierDamages} />}
      {marks.length === 0 && (
        <Text color="soft">{t(asked ? 'rental.damage.nothingNew' : 'rental.damage.notAsked')}</Text>
      )}
      <DamageList damages={inspection.damages} closeUp={closeUp} />
      {inspection.corrections.map((correction, index) => (
        <Fragment key={index}>
          <Divider />
          <Text variant="label" color="soft">
            {correction.madeAt
              ? t('rental.report.addedLate', {
                  made: formatTime(correction.madeAt),
                  time: formatTime(correction.createdAt),
                })
              : t('rental.report.added', { time: formatTime(correction.createdAt) })}
          </Text>
          <Readings {...correction} />
          <DamageList damages={correction.damages} closeUp={closeUp} after={marksIn(entries.slice(0, index + 1))} />
        </Fragment>
      ))}
      {earlierDamages.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="soft">
            {t('rental.damage.earlier')}
          </Text>
          <DamageList earlier damages={earlierDamages} />
        </>
      )}
    </Card>
  )
}

export default InspectionView
