import type { Booking } from '@rental/contract'
import { formatInstant, formatMoney, isPaused, returnCharge } from '@rental/rules'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import KeyValue from '@/components/KeyValue'
import Screen from '@/components/Screen'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import BalanceNotice from '../booking/payment/BalanceNotice'
import CallSupport from '../common/CallSupport'
import ReturnChargeLines from './ReturnChargeLines'

/** The car is handed back: the final charge, or the wait for staff to settle the odometer. */
const Returned = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const { id, actualEndAt, endAt, kmStart, kmEnd, finalTotal, balanceDue } = booking

  if (finalTotal === null) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={navigation.popToTop} />}>
        <EmptyState
          icon="hourglass-top"
          tone="info"
          title={t(isPaused(booking) ? 'rental.headline.receiptFollows' : 'rental.checkOut.doubtTitle')}
          message={t(isPaused(booking) ? 'rental.returnedInPause' : 'rental.checkOut.doubt')}
        >
          <Button
            variant="link"
            label={t('help.leftItem.heading')}
            onPress={() => navigation.navigate('LeftSomething', { bookingId: id })}
          />
          <CallSupport variant="link" />
        </EmptyState>
      </Screen>
    )
  }

  const kmDriven = kmEnd === null || kmStart === null ? 0 : kmEnd - kmStart
  return (
    <Screen
      footer={
        <Button
          icon="receipt-long"
          label={t('rental.checkOut.receipt')}
          onPress={() => navigation.replace('Receipt', { bookingId: id })}
        />
      }
    >
      <EmptyState
        icon="check"
        tone="success"
        title={t('rental.checkOut.doneTitle')}
        message={t('rental.checkOut.done')}
      />
      {balanceDue > 0 && <BalanceNotice />}
      <ReturnChargeLines
        title={t('rental.checkOut.finalCharge')}
        charge={returnCharge(booking, actualEndAt ?? endAt, kmDriven)}
        basis={booking.waived ? 'waived' : 'final'}
      >
        {actualEndAt && <KeyValue label={t('renter.receipt.returned')} value={formatInstant(actualEndAt)} />}
        <KeyValue label={t('rental.checkOut.wholeRental')} value={formatMoney(finalTotal)} />
      </ReturnChargeLines>
    </Screen>
  )
}

export default Returned
