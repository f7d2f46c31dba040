import { useFocusEffect } from '@react-navigation/native'
import type { CardForm } from '@rental/contract'
import { cardExpired } from '@rental/rules'
import { useCallback, useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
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
import { usePayments } from '@/queries/payments'
import { keepInOrderDraft, orderDraft } from '@/services/orderDraft'
import { blocksPaying, dismissOutcomes, type PaymentOutcome } from '@/services/payment'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'
import CardFields from './CardFields'
import ExpiryNotice, { type LaterUse } from './ExpiryNotice'
import PaymentNotice, { type RefusalAdvice } from './PaymentNotice'
import SavedCardRow from './SavedCardRow'
import { useCardForm } from './useCardForm'

interface PaymentScreenProps {
  /** Only payments with this subject are shown here. */
  subject: string
  label: string
  cardTitle?: string
  /** What must be read before paying, even by someone who does not scroll. */
  note?: string | false
  /** What the button agrees to. It stands right above it. */
  agreement?: ReactNode
  /** Off when nothing is charged or held. */
  needsCard?: boolean
  laterUse?: LaterUse
  /** Given no card, the saved one pays. */
  pay: (card?: CardForm) => Promise<PaymentOutcome | null>
  /** When left out, the screen shows a toast and goes back. */
  onPaid?: (bookingId: string) => void
  advice?: RefusalAdvice
  /** A change that the renter must accept first. Its button replaces the pay button, and it hides no outcome. */
  consent?: { message: string; label: string; onPress: () => void }
  disabled?: boolean
  /** Above the card. The children go below it. */
  summary: ReactNode
  children?: ReactNode
}

/** The frame of every screen that takes money: the choice of card, the one button, and how the payment stands. */
const PaymentScreen = ({
  subject,
  label,
  cardTitle = t('booking.card.title'),
  note,
  agreement,
  needsCard = true,
  laterUse,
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
  const all = usePayments()
  const own = all.findLast(({ payment }) => payment.subject === subject)
  const other = all.find((state) => state !== own && blocksPaying(state))
  const [typedCard] = useState(() => orderDraft().card)
  const { form, control, submit } = useCardForm(typedCard)
  const typedExpiry = useWatch({ control, name: 'expiry' })
  const [enteringCard, setEnteringCard] = useState(
    () => !saved || Boolean(typedCard) || cardExpired(saved.expiry, serverNow()),
  )
  const [done, setDone] = useState(false)
  const paying = own !== undefined && blocksPaying(own)
  const usesSavedCard = saved && !enteringCard
  const usesTypedCard = needsCard && !usesSavedCard

  // An outcome that was shown here goes when the screen is left, so that Home does not show it again.
  const dismissOwn = useCallback(() => dismissOutcomes((payment) => payment.subject === subject), [subject])
  useFocusEffect(useCallback(() => () => void (navigation.isFocused() || dismissOwn()), [navigation, dismissOwn]))

  const payWith = async (card?: CardForm) => {
    Keyboard.dismiss()
    keepInOrderDraft({ card: card && form.getValues() })
    const outcome = await pay(card)
    if (outcome?.step === 'refused') {
      hapticFailure()
    }
    if (outcome?.step !== 'paid') {
      return
    }
    keepInOrderDraft({ card: undefined })
    if (navigation.isFocused()) {
      hapticSuccess()
      setDone(true)
      if (onPaid && outcome.bookingId) {
        onPaid(outcome.bookingId)
      } else {
        toast(t(`booking.payment.paid.${outcome.payment.purpose}`))
        navigation.goBack()
      }
      dismissOwn()
    }
  }

  // Not awaited, or the form would stay busy while a closed 3-D Secure challenge is still being polled.
  const payWithNewCard = submit(async (card) => void payWith(card))

  const action =
    consent && !paying ? (
      <>
        <Notice tone="warning" icon="schedule" message={consent.message} />
        <Button
          key="consent"
          variant="secondary"
          label={consent.label}
          onPress={() => {
            dismissOwn()
            consent.onPress()
          }}
        />
      </>
    ) : (
      <>
        {agreement}
        <Button
          key="pay"
          label={label}
          busy={paying}
          disabled={disabled}
          disabledReason={other ? t('booking.payment.waitForOther', { name: other.payment.name }) : offlineReason}
          onPress={usesTypedCard ? payWithNewCard : () => payWith()}
        />
        {note && !own && !other && !offlineReason ? (
          <Text variant="caption" color="soft" center>
            {note}
          </Text>
        ) : null}
      </>
    )

  // The daily limit on new cards never applies to the saved one.
  const cardLimit =
    saved && enteringCard
      ? { action: { label: t('booking.card.payWithSaved'), onPress: () => setEnteringCard(false) } }
      : null

  const footer = (
    <>
      {own && <PaymentNotice state={own} advice={{ too_many: cardLimit, ...advice }} />}
      {other?.step === 'challenge' && <PaymentNotice state={other} elsewhere />}
      {own?.step !== 'paid' && !done && action}
    </>
  )

  const expiry = usesTypedCard ? typedExpiry : saved?.expiry
  const expiryNotice = laterUse && expiry ? <ExpiryNotice expiry={expiry} {...laterUse} /> : null
  return (
    <Screen footer={footer}>
      <DiscardGuard when={usesTypedCard && form.formState.isDirty && !own && !done} />
      {summary}
      {!needsCard && expiryNotice}
      {needsCard && (
        <Card title={cardTitle}>
          {usesSavedCard ? <SavedCardRow card={saved} /> : <CardFields control={control} expiryNotice={expiryNotice} />}
          {usesSavedCard && expiryNotice}
          {saved && (
            <Button
              variant="link"
              label={enteringCard ? t('booking.card.useSaved', saved) : t('booking.card.another')}
              disabled={paying}
              onPress={() => setEnteringCard(!enteringCard)}
            />
          )}
        </Card>
      )}
      {children}
    </Screen>
  )
}

export default PaymentScreen
