import { formatMoney, sum } from '@rental/rules'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { payBalance, subjectOf } from '@/queries/payments'
import ClaimRow from '../claims/ClaimRow'
import PaymentNotices from './payment/PaymentNotices'
import PaymentScreen from './payment/PaymentScreen'

const PayBalance = () => {
  const { balanceDue, unpaidClaims } = useMe()
  if (balanceDue === 0) {
    return (
      <Screen>
        <PaymentNotices only={({ subject }) => subject === subjectOf.balance()} />
        <EmptyState icon="check" tone="success" title={t('booking.balance.noneTitle')} />
      </Screen>
    )
  }

  const amount = formatMoney(balanceDue)
  const claims = unpaidClaims.filter(({ state }) => state === 'due')
  const summary = (
    <Card title={t('booking.balance.due')}>
      <Text variant="price" color="money">
        {amount}
      </Text>
      {balanceDue > sum(claims.map((claim) => claim.amount)) && <Text color="soft">{t('booking.balance.why')}</Text>}
      {claims.length > 0 && <Text color="soft">{t('booking.balance.claims')}</Text>}
      {claims.map((claim) => (
        <ClaimRow key={claim.id} claim={claim} />
      ))}
    </Card>
  )
  return (
    <PaymentScreen
      subject={subjectOf.balance()}
      label={t('booking.balance.confirm', { amount })}
      summary={summary}
      pay={(card) => payBalance(balanceDue, card)}
    />
  )
}

export default PayBalance
