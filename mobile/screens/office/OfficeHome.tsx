import Card from '@/components/Card'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useAttention } from '@/queries/office'
import { RESOURCE_NAMES, getResource } from './admin/resources'
import NeedsAttention from './NeedsAttention'

const OfficeHome = ({ navigation }: ScreenProps<'OfficeHome'>) => {
  const isFleet = useMe().role === 'fleet'
  const attention = useAttention()
  useRefetchOnReturn(attention.refetch)

  return (
    <Screen onRefresh={attention.refetch}>
      <Card>
        <Row
          icon="how-to-reg"
          title={t('office.reviews')}
          detail={t('office.reviewsDetail')}
          onPress={() => navigation.navigate('ReviewQueue')}
        />
        {isFleet && (
          <Row
            icon="search"
            title={t('office.bookings.title')}
            detail={t('office.bookings.detail')}
            onPress={() => navigation.navigate('StaffBookings')}
          />
        )}
        <Row
          icon="forward-to-inbox"
          title={t('office.undelivered')}
          detail={t('office.undeliveredDetail')}
          onPress={() => navigation.navigate('Undelivered')}
        />
      </Card>
      {attention.data ? (
        <NeedsAttention items={attention.data.items} />
      ) : (
        <Card title={t('office.attention.title')}>
          <QueryState query={attention} />
        </Card>
      )}
      {isFleet && (
        <Card title={t('office.admin')}>
          {RESOURCE_NAMES.map((resource) => (
            <Row
              key={resource}
              icon={getResource(resource).icon}
              title={t(`office.resources.${resource}.title`)}
              onPress={() => navigation.navigate('AdminList', { resource })}
            />
          ))}
          <Row
            icon="receipt-long"
            title={t('office.ledger.title')}
            detail={t('office.ledger.detail')}
            onPress={() => navigation.navigate('Ledger')}
          />
        </Card>
      )}
    </Screen>
  )
}

export default OfficeHome
