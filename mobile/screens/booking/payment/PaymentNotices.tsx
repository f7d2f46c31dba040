import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { usePayments } from '@/queries/payments'
import { dismissOutcomes, type Payment } from '@/services/payment'
import PaymentNotice from './PaymentNotice'

interface PaymentNoticesProps {
  /** Which payments are this screen's concern. Home leaves it out: it shows all, and each outcome once. */
  only?: (payment: Payment) => boolean
}

/** How the payments stand whose own screens were left before they had an outcome. */
const PaymentNotices = ({ only }: PaymentNoticesProps) => {
  const showsAll = !only
  useFocusEffect(useCallback(() => () => dismissOutcomes(() => showsAll), [showsAll]))
  return usePayments()
    .filter(({ payment }) => only?.(payment) ?? true)
    .map((state) => <PaymentNotice key={state.payment.key} state={state} elsewhere />)
}

export default PaymentNotices
