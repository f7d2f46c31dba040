import { api } from '@rental/contract'
import { addMs, HOUR_MS, inGuyana, isBefore, msBetween, type Period } from '@rental/rules'
import { Controller } from 'react-hook-form'
import DateTimeField from '@/components/DateTimeField'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { addBlock, type NamedCar } from '@/queries/fleet'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'

const WORKSHOP_OPENS_MS = 8 * HOUR_MS
const USUAL_LENGTH_MS = 4 * HOUR_MS

/** That day's morning, or from now if that has begun. */
const suggestedTimes = (day: Period | undefined) => {
  const now = inGuyana(serverNow()).startOf('minute').toDate()
  const morning = day && addMs(day.startAt, WORKSHOP_OPENS_MS)
  const start = morning && isBefore(now, morning) ? morning : now
  return { startAt: start.toISOString(), endAt: addMs(start, USUAL_LENGTH_MS).toISOString() }
}

interface BlockDialogProps {
  car: NamedCar
  day?: Period
  onClose: () => void
}

const BlockDialog = ({ car, day, onClose }: BlockDialogProps) => {
  const { plate } = car
  const { form, control, submit, busy, refusal } = useValidatedForm(api.addBlock.body, {
    ...suggestedTimes(day),
    reason: '',
  })
  const offline = useOfflineReason()

  const save = submit(async () => {
    await addBlock(car, form.getValues())
    toast(t('office.blocks.added', { plate }))
  }, onClose)

  /** Moving the start keeps the length. */
  const setTime = (name: 'startAt' | 'endAt', time: Date) => {
    const { startAt, endAt } = form.getValues()
    const end = name === 'endAt' ? time : addMs(time, msBetween(startAt, endAt))
    form.setValue(name, time.toISOString())
    form.setValue('endAt', end.toISOString())
    form.clearErrors(['startAt', 'endAt'])
  }

  const timeField = (name: 'startAt' | 'endAt', label: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateTimeField
          label={label}
          value={field.value}
          error={fieldState.error?.message}
          onChange={(time) => setTime(name, time)}
        />
      )}
    />
  )

  return (
    <Dialog
      title={t('office.blocks.addTitle', { plate })}
      message={t('office.blocks.addMessage')}
      confirm={{ label: t('office.blocks.confirm'), busy, disabledReason: !busy && offline, onPress: save }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      {timeField('startAt', t('renter.rentals.from'))}
      {timeField('endAt', t('renter.rentals.until'))}
      <FormField
        control={control}
        name="reason"
        label={t('office.actions.reason')}
        hint={t('office.blocks.reasonHint')}
        onSubmitEditing={save}
      />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

export default BlockDialog
