import type { CardForm } from '@rental/contract'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Dialog from '@/components/Dialog'
import DiscardGuard from '@/components/DiscardGuard'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import { useMe } from '@/context/SessionContext'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { removeCard, replaceCard } from '@/queries/payments'
import { messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'
import CardFields, { useCardForm } from './payment/CardFields'
import SavedCardRow from './payment/SavedCardRow'

const SavedCard = () => {
  const { card } = useMe()
  const offlineReason = useOfflineReason()
  const { form, control, submit, busy, refusal } = useCardForm()
  const [asking, setAsking] = useState(false)

  const dismiss = () => {
    setAsking(false)
    remove.reset()
  }

  const remove = useMutation({
    mutationFn: removeCard,
    onSuccess: () => {
      setAsking(false)
      toast(t('booking.savedCard.removed'))
    },
  })

  const save = async (typed: CardForm) => {
    await replaceCard(typed)
    form.reset()
    toast(t('booking.savedCard.saved'))
  }

  const footer = (
    <>
      <Notice tone="danger" message={refusal} />
      <Button label={t('booking.savedCard.save')} busy={busy} disabledReason={offlineReason} onPress={submit(save)} />
    </>
  )

  return (
    <Screen footer={footer}>
      <DiscardGuard when={form.formState.isDirty} />
      {card && (
        <Card>
          <SavedCardRow card={card} />
          <Button small variant="danger" label={t('booking.savedCard.remove')} disabledReason={offlineReason} onPress={() => setAsking(true)} />
        </Card>
      )}
      <Card title={t(card ? 'booking.savedCard.replace' : 'booking.savedCard.add')}><CardFields control={control} /></Card>
      <Dialog
        visible={asking}
        title={t('booking.savedCard.removeTitle')}
        message={t('booking.savedCard.removeMessage')}
        confirm={{ label: t('booking.savedCard.remove'), variant: 'danger', busy: remove.isPending, onPress: () => remove.mutate() }}
        onDismiss={dismiss}
      >
        <Notice tone="danger" message={remove.error && messageOf(remove.error)} />
      </Dialog>
    </Screen>
  )
}

export default SavedCard
