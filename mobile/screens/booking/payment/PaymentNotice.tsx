import { useIsFocused } from '@react-navigation/native'
import { isOpen } from '@rental/rules'
import { useEffect, type ReactNode } from 'react'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { closeChallenge, dismissOutcomes, isOutcome, reopenChallenge, type PaymentState } from '@/services/payment'
import RenewalInReview from '../RenewalInReview'
import { useShowBooking } from '../useShowBooking'
import BankCheck from './BankCheck'

interface Advice {
  message?: string
  action?: { label: string; onPress: () => void }
}

/** By refusal code: a message to replace the server's, or an action to offer. */
export type RefusalAdvice = Record<string, Advice | null | undefined>

interface PaymentNoticeProps {
  state: PaymentState
  advice?: RefusalAdvice
  /** Set on a screen other than the one that paid, which has no busy button and does not show what was paid for. */
  elsewhere?: boolean
}

const Status = ({ state, advice, elsewhere }: PaymentNoticeProps) => {
  const showBooking = useShowBooking()
  const { licenseExpiry, reviewBy } = useMe()
  const online = useOnline()
  const { key, purpose, name, bookingId } = state.payment

  const dismiss = () => dismissOutcomes((payment) => payment.key === key)
  const close = { label: t('common.close'), onPress: dismiss }
  const named = (message: string) => (elsewhere ? `${name}\n${message}` : message)

  switch (state.step) {
    case 'challenge':
      return (
        <BankCheck
          key={state.url}
          url={state.url}
          again={state.url !== state.firstUrl}
          onClose={() => closeChallenge(key)}
        />
      )
    case 'unapproved':
      return (
        <Notice
          tone="warning"
          message={named(t('booking.payment.bankWaiting'))}
          action={{ label: t('booking.payment.bankReopen'), onPress: () => reopenChallenge(key) }}
        />
      )
    case 'paid': {
      const view = bookingId &&
        (purpose === 'booking' || purpose === 'change') && {
          label: t('booking.payment.viewBooking'),
          onPress: () => {
            showBooking({ bookingId })
            dismiss()
          },
        }
      return (
        <Notice tone="success" title={t(`booking.payment.paid.${purpose}`)} message={name} action={view || close} />
      )
    }
    case 'refused': {
      const { code, message, fields } = state.refusal
      // The server's message would tell the renter to renew a licence that they have renewed.
      if (code === 'license_expires' && licenseExpiry && reviewBy && !elsewhere) {
        return <RenewalInReview expiry={licenseExpiry} reviewBy={reviewBy} />
      }
      return (
        <Notice
          tone="danger"
          title={t(`booking.payment.refused.${purpose}`)}
          message={named(advice?.[code]?.message ?? (Object.values(fields ?? {}).join(' ') || message))}
          action={elsewhere ? close : advice?.[code]?.action}
        />
      )
    }
    default:
      return (
        (elsewhere || state.step === 'checking') && (
          <Notice
            icon="hourglass-top"
            title={t('booking.payment.checkingTitle')}
            message={named(t(online ? 'booking.payment.checking' : 'booking.payment.checkingOffline'))}
          />
        )
      )
  }
}

/** "Your booking is confirmed" stops being true when the booking closes, whoever closes it. */
const WhileOpen = ({ bookingId, children }: { bookingId: string; children: ReactNode }) => {
  const booking = useBooking(bookingId).data
  const closed = booking !== undefined && !isOpen(booking.status)
  useEffect(() => dismissOutcomes((payment) => closed && payment.bookingId === bookingId), [closed, bookingId])
  return closed ? null : children
}

const PaymentNotice = (props: PaymentNoticeProps) => {
  const { bookingId } = props.state.payment
  // Mounted only in front, so that each return to a screen reads the booking again.
  if (!useIsFocused()) {
    return null
  }
  const status = <Status {...props} />
  return bookingId && isOutcome(props.state) ? <WhileOpen bookingId={bookingId}>{status}</WhileOpen> : status
}

export default PaymentNotice
