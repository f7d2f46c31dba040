import type { Booking } from '@rental/contract'
import { formatMoney } from '@rental/rules'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import KeyValue from '@/components/KeyValue'
import { t } from '@/lang/i18n'

/** Where a closed booking's money went. */
const Settlement = ({ booking: { paidTotal, refundedTotal, balanceDue, finalTotal } }: { booking: Booking }) =>
  finalTotal !== null && (
    <Card>
      <KeyValue label={t('rental.settlement.paid')} value={formatMoney(paidTotal)} />
      {refundedTotal > 0 && <KeyValue label={t('rental.settlement.refunded')} value={formatMoney(refundedTotal)} />}
      {balanceDue > 0 && <KeyValue label={t('rental.settlement.due')} value={formatMoney(balanceDue)} />}
      <Divider />
      <KeyValue strong label={t('rental.settlement.total')} value={formatMoney(finalTotal)} />
    </Card>
  )

export default Settlement
