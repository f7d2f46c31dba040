import { reasonForm, type Claim } from '@rental/contract'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { disputeClaim } from '@/queries/claims'

const DisputeDialog = ({ claim, onClose }: { claim: Claim; onClose: () => void }) => {
  const disabledReason = useOfflineReason()
  const { control, submit, busy, refusal } = useValidatedForm(reasonForm, { reason: '' })
  const onPress = submit(({ reason }) => disputeClaim(claim, reason), onClose)

  return (
    <Dialog
      title={t('renter.claims.dispute.title')}
      message={t('renter.claims.dispute.message')}
      confirm={{ label: t('renter.claims.dispute.send'), busy, disabledReason, onPress }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      <FormField control={control} name="reason" label={t('renter.claims.dispute.reason')} multiline />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

export default DisputeDialog
