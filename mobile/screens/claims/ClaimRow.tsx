import type { ClaimSummary } from '@rental/contract'
import { formatMoney } from '@rental/rules'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import ClaimPill from './ClaimPill'

const ClaimRow = ({ claim: { id, bookingId, kind, amount, state } }: { claim: ClaimSummary }) => {
  const navigation = useAppNavigation()
  return (
    <Row
      title={t(`renter.claims.kinds.${kind}`)}
      detail={formatMoney(amount)}
      end={<ClaimPill state={state} />}
      onPress={() => navigation.navigate('Claim', { bookingId, claimId: id })}
    />
  )
}

export default ClaimRow
