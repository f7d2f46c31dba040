import type { HelpReport } from '@rental/contract'
import { formatDistance, formatInstant, MINUTE_MS, msBetween } from '@rental/rules'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { PhotoGrid } from '../common/InspectionPhotos'

interface HelpReportCardProps {
  report: HelpReport
  forStaff?: boolean
}

const HelpReportCard = ({
  report: { kind, note, photoKeys, position, madeAt, createdAt },
  forStaff,
}: HelpReportCardProps) => {
  const times = { made: formatInstant(madeAt), time: formatInstant(createdAt) }
  const photos = photoKeys.map((imageKey, index) => ({ imageKey, label: t('help.form.photo', { number: index + 1 }) }))

  return (
    <Card title={t(`help.kinds.${kind}`)}>
      <Text variant="small" color="soft">
        {t(msBetween(madeAt, createdAt) > MINUTE_MS ? 'help.report.delayed' : 'help.report.sent', times)}
      </Text>
      {note ? <Text selectable>{note}</Text> : null}
      {forStaff && position && (
        <Text selectable color="soft">
          {t('help.report.position', {
            lat: position.lat.toFixed(5),
            lng: position.lng.toFixed(5),
            accuracy: formatDistance(Math.round(position.accuracyM)),
          })}
        </Text>
      )}
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      <Notice tone="success" message={!forStaff && t('help.report.received')} />
    </Card>
  )
}

export default HelpReportCard
