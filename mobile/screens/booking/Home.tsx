import { useIsFocused } from '@react-navigation/native'
import { MINUTE_MS } from '@rental/rules'
import { useLayoutEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import EmptyState from '@/components/EmptyState'
import Icon from '@/components/Icon'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import type { ScreenProps } from '@/config/routes'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useRentalOptions, useStations } from '@/queries/catalog'
import HomePanel from './home/HomePanel'
import StationList from './home/StationList'
import StationMap from './home/StationMap'

const Home = ({ navigation }: ScreenProps<'Home'>) => {
  const stations = useStations(useIsFocused() && MINUTE_MS)
  const [asList, setAsList] = useState(false)
  useRefetchOnReturn(stations.refetch)
  // Fetched here, so that Station and Configure do not wait for plans and extras.
  useRentalOptions()

  useLayoutEffect(
    () =>
      navigation.setOptions({
        headerRight: () => (
          <Touchable onPress={() => setAsList(!asList)} style={styles.toggle}>
            <Icon name={asList ? 'map' : 'format-list-bulleted'} color="onBar" />
            <Text variant="strong" color="onBar" maxFontSizeMultiplier={1.5}>
              {t(asList ? 'booking.home.map' : 'booking.home.list')}
            </Text>
          </Touchable>
        ),
      }),
    [navigation, asList],
  )

  const open = (stationId: string) => navigation.navigate('Station', { stationId })

  const content = () => {
    if (!stations.data) {
      return (
        <Screen>
          <QueryState query={stations} />
        </Screen>
      )
    }
    if (stations.data.length === 0) {
      return (
        <Screen>
          <EmptyState
            icon="location-off"
            title={t('booking.home.emptyTitle')}
            message={t('booking.home.emptyAdvice')}
          />
        </Screen>
      )
    }
    return asList ? (
      <StationList stations={stations.data} onOpen={open} onRefresh={stations.refetch} />
    ) : (
      <StationMap stations={stations.data} onOpen={open} onCannotSplit={() => setAsList(true)} />
    )
  }

  return (
    <Screen scroll={false}>
      {content()}
      <HomePanel stations={asList ? [] : (stations.data ?? [])} onOpenStation={open} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 10 },
})

export default Home
