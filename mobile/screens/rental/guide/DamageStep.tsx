import { allDamage } from '@rental/contract'
import { t } from '@/lang/i18n'
import { useConditionReport } from '@/queries/rentals'
import DamageEditor from './DamageEditor'
import StepFrame, { type StepProps } from './StepFrame'

const DamageStep = ({ guide, notice }: StepProps) => {
  const { damages } = guide.draft
  const report = useConditionReport(guide.booking.id).data
  const atCheckIn = guide.phase === 'check_out' && report?.checkIn ? allDamage(report.checkIn) : []
  const earlier = report && [...report.earlierDamages, ...atCheckIn]
  const action = {
    label: t(damages.length > 0 ? 'common.continue' : 'rental.damage.nothingNew'),
    onPress: () => guide.next({ damageAsked: true }),
  }

  return (
    <StepFrame
      guide={guide}
      notice={notice}
      title={t(`rental.damage.${guide.phase}.title`)}
      intro={t(`rental.damage.${guide.phase}.intro`)}
      action={action}
    >
      <DamageEditor
        draftName={guide.name}
        damages={damages}
        earlier={earlier}
        onChange={(next) => guide.edit({ damages: next })}
      />
    </StepFrame>
  )
}

export default DamageStep
