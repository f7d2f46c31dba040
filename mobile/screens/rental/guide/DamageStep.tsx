import { t } from '@/lang/i18n'
import { useConditionReport } from '@/queries/rentals'
import DamageEditor from './DamageEditor'
import StepFrame, { type StepProps } from './StepFrame'

const DamageStep = ({ guide, notice }: StepProps) => {
  const { damages } = guide.draft
  const earlier = useConditionReport(guide.booking.id).data?.earlierDamages
  const action = { label: t(damages.length > 0 ? 'common.continue' : 'rental.damage.nothingNew'), onPress: guide.next }

  return (
    <StepFrame
      guide={guide}
      notice={notice}
      title={t('rental.damage.title')}
      intro={t('rental.damage.intro')}
      action={action}
    >
      <DamageEditor damages={damages} earlier={earlier} onChange={(next) => guide.change({ damages: next })} />
    </StepFrame>
  )
}

export default DamageStep
