import { formatMoney } from '@rental/rules'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'

const BalanceNotice = () => {
  const navigation = useAppNavigation()
  const { balanceDue } = useMe()
  return (
    <Notice
      tone="warning"
      message={balanceDue > 0 && t('booking.blocked.balance', { amount: formatMoney(balanceDue) })}
      action={{ label: t('booking.blocked.payBalance'), onPress: () => navigation.navigate('PayBalance') }}
    />
  )
}

export default BalanceNotice
