import { formatMoney } from '@rental/rules'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'

/** Those that are not decided yet. One that is due is part of the balance, which has its own notice. */
const ClaimNotices = () => {
  const navigation = useAppNavigation()
  return useMe().unpaidClaims.map(({ id, bookingId, kind, amount, state }) => (
    <Notice
      key={id}
      tone={state === 'open' ? 'warning' : 'info'}
      title={t('renter.claims.named', { kind: t(`renter.claims.kinds.${kind}`), amount: formatMoney(amount) })}
      message={(state === 'open' || state === 'disputed') && t(`renter.claims.notice.${state}`)}
      action={{
        label: t('renter.claims.notice.see'),
        onPress: () => navigation.navigate('Claim', { bookingId, claimId: id }),
      }}
    />
  ))
}

export default ClaimNotices
