import type { CardForm } from '@rental/contract'
import { cardExpired } from '@rental/rules'
import { useEffect, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import DiscardGuard from '@/components/DiscardGuard'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useMe } from '@/context/SessionContext'
import { hapticFailure, hapticSuccess } from '@/device/haptics'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { usePaymentState } from '@/queries/payments'
import { blocksPaying, clearPaymentOutcome, type PaymentOutcome } from '@/services/payment'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'
import CardFields from './CardFields'
import PaymentStatus, { type RefusalAdvice } from './PaymentStatus'
import SavedCardRow from './SavedCardRow'
import { useCardForm } from './useCardForm'

interface PaymentScreenProps {
  label: string
  cardTitle?: string
  /** What must be read before paying, even by someone who does not scroll. */
  note?: string | false
  /** What the button agrees to. It stands right above it. */
  agreement?: ReactNode
  /** Given no card, the saved one pays. */
  pay: (card?: CardForm) => Promise<PaymentOutcome | null>
  /** When left out, the screen shows a toast and goes back. */
  onPaid?: (bookingId: string | null) => void
  advice?: RefusalAdvice
  /** A change that the renter must accept first. Its button replaces the pay button. */
  consent?: { message: string; label: string; onPress: () => void }
  disabled?: boolean
  /** Above the card. The children go below it. */
  summary: ReactNode
  children?: ReactNode
}

/** The frame of every screen that takes money: the choice of card, the one button, and how the payment stands. */
const PaymentScreen = ({
  label,
  cardTitle = t('booking.card.title'),
  note,
  agreement,
  pay,
  onPaid,
  advice,
  consent,
  disabled,
  summary,
  children,
}: PaymentScreenProps) => {
  const navigation = useAppNavigation()
  const { card: saved } = useMe()
  const offlineReason = useOfflineReason()
  const payment = usePaymentState()
  const { form, control, submit } = useCardForm()
  const [enteringCard, setEnteringCard] = useState(() => !saved || cardExpired(saved.expiry, serverNow()))
  const paying = blocksPaying(payment)
  const usesSavedCard = saved && !enteringCard

  // Clears the outcome on leaving, so that the next screen does not show it again.
  useEffect(() => clearPaymentOutcome, [])

  const payWith = async (card?: CardForm) => {
    Keyboard.dismiss()
    const outcome = await pay(card)
    if (outcome?.step === 'refused') {
      hapticFailure()
    }
    if (outcome?.step === 'paid' && navigation.isFocused()) {
      hapticSuccess()
      if (onPaid) {
        onPaid(outcome.bookingId)
      } else {
        toast(t(`booking.payment.paid.${outcome.payment.purpose}`))
        navigation.goBack()
      }
      clearPaymentOutcome()
    }
  }

  // Not awaited, or the form would stay busy while a closed 3-D Secure challenge is still being polled.
  const payWithNewCard = submit(async (card) => void payWith(card))

  const neededConsent = !paying && consent
  const showsNote = !payment && !neededConsent && !offlineReason
  const hasUnsentCard = !usesSavedCard && form.formState.isDirty && payment === null
  const footer = (
    <>
      {neededConsent && <Notice tone="warning" icon="schedule" message={neededConsent.message} />}
      {!neededConsent && <PaymentStatus advice={advice} />}
      {!neededConsent && agreement}
      {neededConsent ? (
        <Button variant="secondary" label={neededConsent.label} onPress={neededConsent.onPress} />
      ) : (
        <Button
          label={label}
          busy={paying}
          disabled={disabled}
          disabledReason={offlineReason}
          onPress={usesSavedCard ? () => payWith() : payWithNewCard}
        />
      )}
      {showsNote && note ? (
        <Text variant="caption" color="soft" center>
          {note}
        </Text>
      ) : null}
    </>
  )

  return (
    <Screen footer={footer}>
      <DiscardGuard when={hasUnsentCard} />
      {summary}
      <Card title={cardTitle}>
        {usesSavedCard ? <SavedCardRow card={saved} /> : <CardFields control={control} />}
        {saved && (
          <Button
            variant="link"
            label={enteringCard ? t('booking.card.useSaved', saved) : t('booking.card.another')}
            disabled={paying}
            onPress={() => setEnteringCard(!enteringCard)}
          />
        )}
      </Card>
      {children}
    </Screen>
  )
}

export default PaymentScreen
