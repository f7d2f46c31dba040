import { rejectForm } from '@rental/contract'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Chip from '@/components/Chip'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'

interface RejectDialogProps {
  visible: boolean
  onReject: (reason: string) => Promise<unknown>
  onRejected: () => void
  onDismiss: () => void
}

const COMMON_REASONS = ['blurred', 'mismatch', 'expired', 'details', 'wrongDocument'] as const

/** Stays mounted while hidden, so that a reason outlasts another look at the photos. */
const RejectDialog = ({ visible, onReject, onRejected, onDismiss }: RejectDialogProps) => {
  const { form, control, submit, busy, refusal } = useValidatedForm(rejectForm, { reason: '' })
  const typed = useWatch({ control, name: 'reason' })

  const toggle = (sentence: string) => {
    const reason = typed.includes(sentence) ? typed.replace(sentence, '') : `${typed} ${sentence}`
    form.setValue('reason', reason.replace(/ {2,}/g, ' ').trim(), { shouldValidate: form.formState.isSubmitted })
  }

  return (
    <Dialog
      visible={visible}
      title={t('office.review.rejectTitle')}
      confirm={{
        label: t('office.review.reject'),
        variant: 'danger',
        busy,
        onPress: submit(({ reason }) => onReject(reason), onRejected),
      }}
      onDismiss={onDismiss}
    >
      <View style={styles.reasons}>
        {COMMON_REASONS.map((name) => {
          const sentence = t(`office.review.reasons.${name}.text`)
          return (
            <Chip
              key={name}
              role="checkbox"
              label={t(`office.review.reasons.${name}.label`)}
              selected={typed.includes(sentence)}
              onPress={() => toggle(sentence)}
            />
          )
        })}
      </View>
      <FormField
        control={control}
        name="reason"
        label={t('office.review.reason')}
        hint={t('office.review.reasonHint')}
        multiline
        numberOfLines={4}
      />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
})

export default RejectDialog
