import { formatMoney } from '@rental/rules'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { approveDeposit } from '@/queries/payments'
import PaymentScreen from './payment/PaymentScreen'

const ApproveDeposit = ({ route: { params: { bookingId } } }: ScreenProps<'ApproveDeposit'>) => {
  const booking = useBooking(bookingId)
  if (!booking.data) {
    return <QueryState query={booking} />
  }
  if (booking.data.depositState !== 'needs_approval') {
    return <EmptyState icon="check" tone="success" title={t('booking.approveDeposit.doneTitle')} />
  }

  const amount = formatMoney(booking.data.terms.plan.deposit)
  return (
    <PaymentScreen
      label={t('booking.approveDeposit.confirm', { amount })}
      summary={<Card><Row icon="lock-clock" title={t('booking.deposit.title', { amount })} detail={t('booking.approveDeposit.why')} /></Card>}
      pay={(card) => approveDeposit(bookingId, card)}
    />
  )
}

export default ApproveDeposit
