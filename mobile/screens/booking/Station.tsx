import type { Car, TakenCar } from '@rental/contract'
import { distanceM, formatDistance, MINUTE_MS, periodProblem } from '@rental/rules'
import { useIsFocused } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import List from '@/components/List'
import ListEnd from '@/components/ListEnd'
import Notice from '@/components/Notice'
import Pill from '@/components/Pill'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useNow } from '@/hooks/useNow'
import { useOfflineReason } from '@/hooks/useOnline'
import { useLocation } from '@/hooks/useLocation'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import { useRentalOptions, useStationCars, useStations } from '@/queries/catalog'
import { isLoadingMore } from '@/queries/paging'
import { FIRST_CHOICE, timesOf } from '@/utils/rentalTimes'
import CarCard from './station/CarCard'
import CarCardOutline from './station/CarCardOutline'
import TakenCarCard from './station/TakenCarCard'
import TimePicker from './station/TimePicker'

const Station = ({ navigation, route }: ScreenProps<'Station'>) => {
  const { stationId } = route.params
  const now = useNow(MINUTE_MS / 4)
  const offlineReason = useOfflineReason()
  const { position } = useLocation()
  const [choice, setChoice] = useState(route.params.choice ?? FIRST_CHOICE)
  const { startAt, endAt } = timesOf(choice, now)
  const problem = periodProblem({ startAt, endAt }, now)

  const stations = useStations()
  const options = useRentalOptions()
  // Enabled only in focus, so that returning to the screen refetches the list.
  const cars = useStationCars(stationId, choice, useIsFocused() && !problem)

  const station = stations.data?.find(({ id }) => id === stationId)
  useTitle(station?.name ?? t('booking.station.title'))

  const shown = !problem && options.data && cars.data
  const listed = useMemo(() => (shown ? [...shown.free, ...shown.taken] : []), [shown])
  const cheapestPlan = options.data?.plans[0]
  const checking = cars.isPlaceholderData && !offlineReason

  // Memoized, or every clock tick and new position would redraw each visible car.
  const card = useCallback(
    (car: Car | TakenCar) =>
      'nextFreeAt' in car ? (
        <TakenCarCard
          car={car}
          onMoveTo={(nextFreeAt) => setChoice((chosen) => ({ ...chosen, startAt: nextFreeAt }))}
        />
      ) : (
        <CarCard
          car={car}
          plan={cheapestPlan}
          times={{ startAt, endAt }}
          checking={checking}
          disabledReason={offlineReason}
          onChoose={() => navigation.navigate('Configure', { stationId, carId: car.id, startAt, endAt })}
        />
      ),
    [cheapestPlan, startAt, endAt, checking, offlineReason, navigation, stationId],
  )

  if (!stations.data) {
    return (
      <Screen>
        <QueryState query={stations} />
      </Screen>
    )
  }
  if (!station) {
    return (
      <Screen>
        <EmptyState
          icon="location-off"
          title={t('booking.station.goneTitle')}
          message={t('booking.station.goneAdvice')}
        />
      </Screen>
    )
  }

  const allTaken = shown && shown.free.length === 0 && shown.taken.length > 0
  const header = (
    <>
      <View style={styles.place}>
        <Text variant="strong">{station.address}</Text>
        <View style={styles.facts}>
          <Pill tone="success" label={t('booking.station.open')} />
          {position && (
            <Text variant="label" color="soft">
              {t('booking.home.away', { distance: formatDistance(distanceM(position, station)) })}
            </Text>
          )}
        </View>
      </View>
      <TimePicker choice={choice} now={now} onChange={setChoice} />
      <Notice tone="warning" message={allTaken && t('booking.station.noneFree')} />
    </>
  )

  const whyEmpty = () => {
    if (problem) {
      return (
        <EmptyState
          icon="schedule"
          title={t('booking.station.fixTimesTitle')}
          message={t('booking.station.fixTimesAdvice')}
        />
      )
    }
    return shown ? (
      <EmptyState icon="no-crash" title={t('booking.station.emptyTitle')} message={t('booking.station.emptyAdvice')} />
    ) : (
      <QueryState query={[cars, options]} outline={<CarCardOutline />} />
    )
  }

  return (
    <Screen scroll={false}>
      <List
        items={listed}
        keyOf={({ id }) => id}
        header={header}
        footer={
          shown && <ListEnd query={cars} loadingMore={isLoadingMore(cars, listed.length)} onRetry={cars.refetch} />
        }
        empty={whyEmpty()}
        onRefresh={problem ? undefined : cars.refetch}
        renderItem={card}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  place: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, marginTop: 5 },
})

export default Station
