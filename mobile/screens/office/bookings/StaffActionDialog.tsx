import { api, reasonForm, wholeNumber, type BookingFile } from '@rental/contract'
import { LOCK_ACTIONS } from '@rental/rules'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import * as z from 'zod'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { runStaffAction, type StaffActionInput, type StaffAction } from '@/queries/staffActions'
import { toast } from '@/utils/toast'
import { readWholeNumber } from '@/utils/typedNumber'
import type { FormValues } from '../admin/fields'
import CarChoices from './CarChoices'

const schemasFor = ({ finalTotal }: BookingFile): Partial<Record<StaffAction, z.ZodType<StaffActionInput>>> => ({
  move: api.moveBooking.body,
  complete: api.staffComplete.body,
  refund: reasonForm.extend({ amount: wholeNumber(1, finalTotal ?? 1) }),
})

const parseInput = ({ reason, carId, kmEnd = '', amount = '' }: FormValues): unknown => ({
  reason,
  carId: carId || undefined,
  kmEnd: kmEnd.trim() ? readWholeNumber(kmEnd) : undefined,
  amount: readWholeNumber(amount),
})

interface StaffActionDialogProps {
  action: StaffAction
  file: BookingFile
  onClose: () => void
}

const StaffActionDialog = ({ action, file, onClose }: StaffActionDialogProps) => {
  const schema = z
    .custom<FormValues>()
    .transform(parseInput)
    .pipe<z.ZodType<StaffActionInput>>(schemasFor(file)[action] ?? reasonForm)
  const { control, submit, busy, refusal } = useValidatedForm(schema, { reason: '', carId: '', kmEnd: '', amount: '' })
  // One key for the dialog: pressing again after a lost answer cannot refund twice.
  const [key] = useState(randomUUID)
  const label = t(`office.actions.${action}.label`)

  const confirm = submit(async (input) => {
    await runStaffAction(action, file, input, key)
    const isCarCommand = LOCK_ACTIONS.some((command) => command === action)
    toast(t(isCarCommand ? 'office.actions.sent' : 'office.actions.done'))
    onClose()
  })

  return (
    <Dialog
      title={label}
      message={t(`office.actions.${action}.message`)}
      confirm={{ label, busy, onPress: confirm }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      {action === 'move' && <CarChoices control={control} booking={file} />}
      {action === 'complete' && (
        <FormField
          control={control}
          name="kmEnd"
          label={t('office.actions.kmEnd')}
          hint={t('office.actions.kmEndHint')}
          inputMode="numeric"
        />
      )}
      {action === 'refund' && (
        <FormField control={control} name="amount" label={t('office.actions.amount')} inputMode="numeric" />
      )}
      <FormField
        control={control}
        name="reason"
        label={t('office.actions.reason')}
        hint={t('office.actions.reasonHint')}
        multiline
      />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

export default StaffActionDialog
