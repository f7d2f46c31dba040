import { formatInstant, formatMoney, type DepositState, type Instant } from '@rental/rules'
import Row from '@/components/Row'
import { t } from '@/lang/i18n'

interface DepositRowProps {
  amount: number
  /** `now` is for a booking that is yet to be confirmed. */
  state: DepositState | 'now'
  dueAt: Instant | null
}

const DepositRow = ({ amount, state, dueAt }: DepositRowProps) =>
  amount === 0 || state === 'none' ? (
    <Row icon="lock-open" title={t('booking.deposit.noneTitle')} detail={t('booking.deposit.none')} />
  ) : (
    <Row
      icon={state === 'released' ? 'lock-open' : 'lock-clock'}
      title={t('booking.deposit.title', { amount: formatMoney(amount) })}
      detail={t(`booking.deposit.${state}`, { time: dueAt ? formatInstant(dueAt) : '' })}
    />
  )

export default DepositRow
