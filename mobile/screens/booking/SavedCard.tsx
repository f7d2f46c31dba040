import type { CardForm } from '@rental/contract'
import Card from '@/components/Card'
import DiscardGuard from '@/components/DiscardGuard'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { removeCard, replaceCard } from '@/queries/payments'
import { toast } from '@/utils/toast'
import ConfirmedAction from '../common/ConfirmedAction'
import FormFooter from '../common/FormFooter'
import CardFields from './payment/CardFields'
import SavedCardRow from './payment/SavedCardRow'
import { useCardForm } from './payment/useCardForm'

const SavedCard = () => {
  const { card, status } = useMe()
  const mayAdd = status === 'approved'
  const { form, control, submit, busy, refusal } = useCardForm()

  const save = async (typed: CardForm) => {
    await replaceCard(typed)
    form.reset()
    toast(t('booking.savedCard.saved'))
  }

  return (
    <Screen
      footer={
        mayAdd && (
          <FormFooter label={t('booking.savedCard.save')} busy={busy} refusal={refusal} onPress={submit(save)} />
        )
      }
    >
      <DiscardGuard when={form.formState.isDirty} />
      {card && (
        <Card>
          <SavedCardRow card={card} />
          <ConfirmedAction
            label={t('booking.savedCard.remove')}
            title={t('booking.savedCard.removeTitle')}
            message={t('booking.savedCard.removeMessage')}
            confirmLabel={t('booking.savedCard.remove')}
            action={() => removeCard().then(() => toast(t('booking.savedCard.removed')))}
          />
        </Card>
      )}
      {mayAdd ? (
        <Card title={t(card ? 'booking.savedCard.replace' : 'booking.savedCard.add')}>
          <CardFields control={control} />
        </Card>
      ) : (
        <Notice message={t('booking.savedCard.notApproved')} />
      )}
    </Screen>
  )
}

export default SavedCard
