import { useIsFocused } from '@react-navigation/native'
import { formatDistance } from '@rental/rules'
import Card from '@/components/Card'
import Loading from '@/components/Loading'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { useNearbyStations, type CarSearch } from '@/queries/catalog'

/** The nearest other stations with a car free for the same times. Each opens on those times. */
const NearbyStations = ({ search }: { search: CarSearch }) => {
  const navigation = useAppNavigation()
  const online = useOnline()
  const { data: stations, isFetching, refetch } = useNearbyStations(search, useIsFocused())
  if (!online) {
    return null
  }
  return (
    <Card title={t('booking.nearby.title')}>
      {!stations && isFetching && <Loading />}
      <Notice
        tone="neutral"
        message={!stations && !isFetching && t('booking.nearby.failed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
      {stations?.length === 0 && <Text color="soft">{t('booking.nearby.none')}</Text>}
      {stations?.map(({ id, name, availableCars, distanceM }) => (
        <Row
          key={id}
          icon="place"
          title={name}
          detail={t('booking.nearby.detail', {
            cars: t('booking.home.cars', { count: availableCars }),
            distance: formatDistance(distanceM),
          })}
          onPress={() => navigation.push('Station', { ...search, stationId: id })}
        />
      ))}
    </Card>
  )
}

export default NearbyStations
