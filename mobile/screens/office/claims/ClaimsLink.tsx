import type { Booking } from '@rental/contract'
import { isOpen } from '@rental/rules'
import Card from '@/components/Card'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'

const ClaimsLink = ({ booking: { id, status, unlockedAt } }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  return !unlockedAt || isOpen(status) ? null : (
    <Card>
      <Row
        icon="gavel"
        title={t('office.claims.inspect.title')}
        detail={t('office.claims.inspect.hint')}
        onPress={() => navigation.navigate('InspectReturn', { bookingId: id }, { pop: true })}
      />
    </Card>
  )
}

export default ClaimsLink
