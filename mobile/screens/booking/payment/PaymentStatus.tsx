import { useIsFocused } from '@react-navigation/native'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { usePaymentState } from '@/queries/payments'
import { clearPaymentOutcome, showChallenge } from '@/services/payment'
import RenewalInReview from '../RenewalInReview'
import BankCheck from './BankCheck'

/** By refusal code: a message to replace the server's, or an action to offer. */
export type RefusalAdvice = Record<string, { message?: string; action?: { label: string; onPress: () => void } }>

interface PaymentStatusProps {
  advice?: RefusalAdvice
  /** Set on a screen other than the one that paid, which has no busy button and no retry to clear the message. */
  recovered?: boolean
}

const PaymentStatus = ({ advice, recovered }: PaymentStatusProps) => {
  const navigation = useAppNavigation()
  const { licenseExpiry, reviewBy } = useMe()
  const online = useOnline()
  const focused = useIsFocused()
  const state = usePaymentState()
  const buttonShowsIt = state?.step === 'sending' && !recovered
  if (!state || !focused || buttonShowsIt) {
    return null
  }

  const close = { label: t('common.close'), onPress: clearPaymentOutcome }
  const viewBooking = (bookingId: string) => ({
    label: t('booking.payment.viewBooking'),
    onPress: () => {
      clearPaymentOutcome()
      navigation.navigate('BookingDetail', { bookingId })
    },
  })

  switch (state.step) {
    case 'challenge':
      return state.open ? (
        <BankCheck url={state.url} onClose={() => showChallenge(false)} />
      ) : (
        <Notice
          tone="warning"
          message={t('booking.payment.bankWaiting')}
          action={{ label: t('booking.payment.bankReopen'), onPress: () => showChallenge(true) }}
        />
      )
    case 'paid':
      return (
        <Notice
          tone="success"
          message={t(`booking.payment.paid.${state.payment.purpose}`)}
          action={state.bookingId ? viewBooking(state.bookingId) : close}
        />
      )
    case 'refused': {
      const { code, message, fields } = state.refusal
      // The server's message would tell the renter to renew a licence that they have renewed.
      if (code === 'license_expires' && licenseExpiry && reviewBy) {
        return <RenewalInReview expiry={licenseExpiry} reviewBy={reviewBy} />
      }
      const title = t(`booking.payment.refused.${state.payment.purpose}`)
      return (
        <Notice
          tone="danger"
          title={title}
          message={Object.values(fields ?? {}).join(' ') || message}
          action={recovered ? close : undefined}
          {...advice?.[code]}
        />
      )
    }
    default:
      return (
        <Notice
          icon="hourglass-top"
          title={t('booking.payment.checkingTitle')}
          message={t(online ? 'booking.payment.checking' : 'booking.payment.checkingOffline')}
        />
      )
  }
}

export default PaymentStatus
