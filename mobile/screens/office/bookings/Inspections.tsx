import type { ConditionReport } from '@rental/contract'
import Card from '@/components/Card'
import { t } from '@/lang/i18n'
import InspectionView from '../../common/InspectionView'
import PhotoComparison from '../../common/PhotoComparison'

interface InspectionsProps {
  condition: ConditionReport
}

const Inspections = ({ condition }: InspectionsProps) => {
  const { checkIn, checkOut, earlierDamages } = condition

  return (
    <>
      {checkIn && checkOut && (
        <Card title={t('office.file.compare')}>
          <PhotoComparison condition={condition} />
        </Card>
      )}
      {checkIn && <InspectionView inspection={checkIn} earlierDamages={earlierDamages} />}
      {checkOut && <InspectionView inspection={checkOut} />}
    </>
  )
}

export default Inspections
