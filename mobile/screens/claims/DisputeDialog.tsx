import { reasonForm, type Claim } from '@rental/contract'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { disputeClaim } from '@/queries/claims'

interface DisputeDialogProps {
  claim: Claim
  /** What had been typed when the dialog was last closed, as a tap beside it closes it. */
  typed: string
  onClose: (typed: string) => void
}

const DisputeDialog = ({ claim, typed, onClose }: DisputeDialogProps) => {
  const disabledReason = useOfflineReason()
  const { form, control, submit, busy, refusal } = useValidatedForm(reasonForm, { reason: typed })
  const close = () => onClose(form.getValues().reason)
  const onPress = submit(({ reason }) => disputeClaim(claim, reason), close)

  return (
    <Dialog
      title={t('renter.claims.dispute.title')}
      message={t('renter.claims.dispute.message')}
      confirm={{ label: t('renter.claims.dispute.send'), busy, disabledReason, onPress }}
      dismissLabel={t('common.close')}
      onDismiss={close}
    >
      <FormField control={control} name="reason" label={t('renter.claims.dispute.reason')} multiline />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

export default DisputeDialog
