import type { StationPin } from '@rental/contract'
import { formatDistance } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import List from '@/components/List'
import Notice from '@/components/Notice'
import Pill from '@/components/Pill'
import Text from '@/components/Text'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { isLocationRefused, locationRemedy } from '@/services/location'
import { byDistance } from '@/utils/stationPins'

interface StationListProps {
  stations: StationPin[]
  onOpen: (stationId: string) => void
  onRefresh: () => unknown
}

const StationList = ({ stations, onOpen, onRefresh }: StationListProps) => {
  const { position, access } = useLocation()
  const refused = isLocationRefused(access)

  return (
    <List
      items={byDistance(stations, position)}
      keyOf={({ place }) => place.id}
      header={
        refused && <Notice icon="location-off" message={t('booking.home.noLocation')} action={locationRemedy(access)} />
      }
      empty={<></>}
      onRefresh={onRefresh}
      renderItem={({ place, metres }) => (
        <Card onPress={() => onOpen(place.id)} style={styles.card}>
          <View style={styles.textBlock}>
            <Text variant="strong">{place.name}</Text>
            <Text variant="small" color="soft">
              {place.address}
            </Text>
            <View style={styles.facts}>
              <Pill
                tone={place.availableCars > 0 ? 'success' : 'neutral'}
                label={t('booking.home.cars', { count: place.availableCars })}
              />
              {metres !== null && (
                <Text variant="label" color="soft">
                  {t('booking.home.away', { distance: formatDistance(metres) })}
                </Text>
              )}
            </View>
          </View>
          <Icon name="chevron-right" size={24} />
        </Card>
      )}
    />
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  textBlock: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, marginTop: 10 },
})

export default StationList
