import type { Booking, Car, TakenCar } from '@rental/contract'
import { changePeriodProblem, distanceM, formatDistance, MINUTE_MS, periodProblem } from '@rental/rules'
import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect, useMemo, useState } from 'react'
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
import { openOrderDraft } from '@/services/orderDraft'
import { choiceOf, FIRST_CHOICE, timesOf } from '@/utils/rentalTimes'
import BookingInChange from './change/BookingInChange'
import WithChangedBooking from './change/WithChangedBooking'
import PaymentNotices from './payment/PaymentNotices'
import CarCard from './station/CarCard'
import CarCardOutline from './station/CarCardOutline'
import NearbyStations from './station/NearbyStations'
import TakenCarCard from './station/TakenCarCard'
import TimePicker from './station/TimePicker'

const StationCars = ({ navigation, route, booking }: ScreenProps<'Station'> & { booking?: Booking }) => {
  const { stationId, changing } = route.params
  const now = useNow(MINUTE_MS / 4)
  const offlineReason = useOfflineReason()
  const { position } = useLocation()
  const [choice, setChoice] = useState(route.params.choice ?? (booking ? choiceOf(booking) : FIRST_CHOICE))
  const { startAt, endAt } = timesOf(choice, now)
  const problem = booking
    ? changePeriodProblem(booking, { startAt, endAt }, now)
    : periodProblem({ startAt, endAt }, now)

  const search = { stationId, choice, changing }
  const stations = useStations()
  const options = useRentalOptions()
  // Enabled only in focus, so that returning to the screen refetches the list.
  const cars = useStationCars(search, useIsFocused() && !problem)

  const station = stations.data?.find(({ id }) => id === stationId)
  useTitle(station?.name ?? t('booking.station.title'))

  const checking = cars.isPlaceholderData
  const unknown = Boolean(offlineReason) && checking
  const shown = !problem && !unknown && options.data && cars.data
  const bookedCarId = booking?.carId
  const listed = useMemo(() => {
    const all = shown ? [...shown.free, ...shown.taken] : []
    return [...all.filter(({ id }) => id === bookedCarId), ...all.filter(({ id }) => id !== bookedCarId)]
  }, [shown, bookedCarId])
  const cheapestPlan = options.data?.plans[0]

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
          booking={booking}
          times={{ startAt, endAt }}
          checking={checking}
          disabledReason={offlineReason}
          onChoose={() => navigation.navigate('Configure', { stationId, carId: car.id, startAt, endAt, changing })}
        />
      ),
    [cheapestPlan, booking, changing, startAt, endAt, checking, offlineReason, navigation, stationId],
  )

  const nearby = <NearbyStations search={search} />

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
        {!problem && nearby}
      </Screen>
    )
  }

  const noneFree = Boolean(shown && !checking && shown.free.length === 0)
  const header = (
    <>
      <PaymentNotices only={({ purpose }) => purpose === (booking ? 'change' : 'booking')} />
      {booking && <BookingInChange booking={booking} />}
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
      <TimePicker choice={choice} now={now} problem={problem} bookedStart={booking?.startAt} onChange={setChoice} />
      <Notice tone="neutral" icon="cloud-off" message={shown && offlineReason && t('booking.station.lastSeen')} />
      <Notice
        tone="warning"
        message={noneFree && t(listed.length > 0 ? 'booking.station.noneFree' : 'booking.station.noCars')}
      />
      {noneFree && nearby}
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
    if (unknown) {
      return (
        <EmptyState
          icon="cloud-off"
          tone="neutral"
          title={t('booking.station.unknownTitle')}
          message={t('booking.station.unknownAdvice')}
        />
      )
    }
    return shown ? <></> : <QueryState query={[cars, options]} outline={<CarCardOutline />} />
  }

  return (
    <Screen scroll={false}>
      <List
        items={listed}
        keyOf={({ id }) => id}
        header={header}
        footer={
          shown && (
            <>
              <ListEnd query={cars} loadingMore={isLoadingMore(cars, listed.length)} onRetry={cars.refetch} />
              {booking && !noneFree && nearby}
            </>
          )
        }
        empty={whyEmpty()}
        onRefresh={problem ? undefined : cars.refetch}
        renderItem={card}
      />
    </Screen>
  )
}

const Station = (props: ScreenProps<'Station'>) => {
  useEffect(openOrderDraft, [])
  return (
    <WithChangedBooking id={props.route.params.changing}>
      {(booking) => <StationCars {...props} booking={booking} />}
    </WithChangedBooking>
  )
}

const styles = StyleSheet.create({
  place: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, marginTop: 5 },
})

export default Station
