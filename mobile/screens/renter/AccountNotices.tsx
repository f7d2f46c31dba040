import { formatMoney } from '@rental/rules'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'

/** What stands in the way of a new booking. */
const AccountNotices = () => {
  const { status, balanceDue } = useMe()
  const navigation = useAppNavigation()
  return (
    <>
      <Notice tone="warning" title={t('renter.rentals.suspendedTitle')} message={status === 'suspended' && t('renter.rentals.suspended')} />
      <Notice
        tone="warning"
        title={t('renter.balance.title', { amount: formatMoney(balanceDue) })}
        message={balanceDue > 0 && t('renter.balance.message')}
        action={{ label: t('renter.balance.pay'), onPress: () => navigation.navigate('PayBalance') }}
      />
    </>
  )
}

export default AccountNotices
