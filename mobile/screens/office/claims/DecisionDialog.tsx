import type { StaffClaim } from '@rental/contract'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { decideClaim, type Decision } from '@/queries/staffClaims'
import { toast } from '@/utils/toast'
import { REASON } from '../shell/reasonField'
import { amountForm } from './amountForm'

interface DecisionDialogProps {
  claim: StaffClaim
  decision: Decision
  onClose: () => void
}

const effectOf = ({ kind, state }: StaffClaim, decision: Decision) => {
  if (state === 'disputed' && decision !== 'withdrawn') {
    return kind === 'damage' ? 'due' : 'charged'
  }
  return state === 'paid' ? 'refunded' : 'told'
}

const DecisionDialog = ({ claim, decision, onClose }: DecisionDialogProps) => {
  const disabledReason = useOfflineReason()
  const lowering = decision === 'lowered'
  const { control, submit, busy, refusal } = useValidatedForm(amountForm(lowering ? claim.amount - 1 : Infinity), {
    reason: '',
    amount: lowering ? '' : String(claim.amount),
  })
  const label = t(`office.claims.decide.${decision}.title`)
  const onPress = submit(async (input) => {
    await decideClaim(claim, decision, input)
    toast(t('office.claims.told'))
  }, onClose)

  return (
    <Dialog
      title={label}
      message={t(`office.claims.decide.effects.${effectOf(claim, decision)}`)}
      confirm={{ label, busy, disabledReason, onPress }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      {lowering && (
        <FormField control={control} name="amount" label={t('office.claims.decide.amount')} inputMode="numeric" />
      )}
      <FormField control={control} {...REASON} hint={t('office.claims.reasonHint')} />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

export default DecisionDialog
