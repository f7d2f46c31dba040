import { api, reasonForm, wholeNumber, type BookingFile } from '@rental/contract'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import * as z from 'zod'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useCheckedForm } from '@/hooks/useCheckedForm'
import { t } from '@/lang/i18n'
import { rescue, type Answers, type StaffAction } from '@/queries/rescue'
import { toast } from '@/utils/toast'
import { readWholeNumber } from '@/utils/typedNumber'
import type { Typed } from '../admin/fields'
import CarChoices from './CarChoices'

const bodiesFor = ({ finalTotal }: BookingFile): Partial<Record<StaffAction, z.ZodType<Answers>>> => ({
  move: api.moveBooking.body,
  complete: api.staffComplete.body,
  refund: reasonForm.extend({ amount: wholeNumber(1, finalTotal ?? 1) }),
})

const readAnswers = ({ reason, carId, kmEnd = '', amount = '' }: Typed): unknown => ({
  reason,
  carId: carId || undefined,
  kmEnd: kmEnd.trim() ? readWholeNumber(kmEnd) : undefined,
  amount: readWholeNumber(amount),
})

interface RescueDialogProps {
  action: StaffAction
  file: BookingFile
  onClose: () => void
}

const RescueDialog = ({ action, file, onClose }: RescueDialogProps) => {
  const schema = z
    .custom<Typed>()
    .transform(readAnswers)
    .pipe<z.ZodType<Answers>>(bodiesFor(file)[action] ?? reasonForm)
  const { control, submit, busy, refusal } = useCheckedForm(schema, { reason: '', carId: '', kmEnd: '', amount: '' })
  // One key for the dialog: pressing again after a lost answer cannot refund twice.
  const [key] = useState(randomUUID)
  const label = t(`office.rescue.${action}.label`)

  const confirm = submit(async (answers) => {
    await rescue(action, file, answers, key)
    toast(t(action === 'lock' || action === 'unlock' ? 'office.rescue.sent' : 'office.rescue.done'))
    onClose()
  })

  return (
    <Dialog
      title={label}
      message={t(`office.rescue.${action}.message`)}
      confirm={{ label, busy, onPress: confirm }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      {action === 'move' && <CarChoices control={control} booking={file} />}
      {action === 'complete' && (
        <FormField
          control={control}
          name="kmEnd"
          label={t('office.rescue.kmEnd')}
          hint={t('office.rescue.kmEndHint')}
          inputMode="numeric"
        />
      )}
      {action === 'refund' && (
        <FormField control={control} name="amount" label={t('office.rescue.amount')} inputMode="numeric" />
      )}
      <FormField
        control={control}
        name="reason"
        label={t('office.rescue.reason')}
        hint={t('office.rescue.reasonHint')}
        multiline
      />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

export default RescueDialog
