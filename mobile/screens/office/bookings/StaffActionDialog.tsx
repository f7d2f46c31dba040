import type { BookingFile } from '@rental/contract'
import { hasTheCar, LOCK_ACTIONS } from '@rental/rules'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useNow } from '@/hooks/useNow'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { runStaffAction, type StaffAction } from '@/queries/staffActions'
import { toast } from '@/utils/toast'
import { REASON } from '../shell/reasonField'
import { actionForm, EMPTY_ACTION_FORM } from './actionForm'
import CancelWarning from './CancelWarning'
import CarChoices from './CarChoices'
import CompletionFields from './CompletionFields'
import RefundFields from './RefundFields'

interface StaffActionDialogProps {
  action: StaffAction
  file: BookingFile
  /** Null closes the dialog. */
  onChoose: (action: StaffAction | null) => void
}

const StaffActionDialog = ({ action, file, onChoose }: StaffActionDialogProps) => {
  const now = useNow()
  const { control, submit, busy, refusal } = useValidatedForm(actionForm(action, file, now), EMPTY_ACTION_FORM)
  const label = t(`office.actions.${action}.label`)
  const onClose = () => onChoose(null)

  const confirm = submit(async (input) => {
    await runStaffAction(action, file, input)
    const isCarCommand = LOCK_ACTIONS.some((command) => command === action)
    toast(t(isCarCommand ? 'office.actions.sent' : 'office.actions.done'))
  }, onClose)

  return (
    <Dialog
      title={label}
      message={t(`office.actions.${action}.message`)}
      confirm={{ label, busy, onPress: confirm }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      {action === 'move' && <CarChoices control={control} booking={file} />}
      {action === 'cancel' && hasTheCar(file) && !busy && (
        <CancelWarning booking={file} onWaive={() => onChoose('waive')} />
      )}
      {action === 'complete' && <CompletionFields control={control} booking={file} now={now} />}
      {action === 'refund' && <RefundFields control={control} booking={file} />}
      <FormField control={control} {...REASON} />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

export default StaffActionDialog
