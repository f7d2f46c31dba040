import { useIsFocused } from '@react-navigation/native'
import type { Booking } from '@rental/contract'
import { isOpen, MINUTE_MS } from '@rental/rules'
import { useCallback, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import BookingCard from '@/components/BookingCard'
import PagedList from '@/components/PagedList'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useOpenBookings, usePastBookings } from '@/queries/bookings'
import { refreshMe } from '@/queries/me'
import CallSupport from '../common/CallSupport'
import { OpenRentalCard } from '../rental/OpenRental'
import BookingBlockers from './BookingBlockers'

const activeFirst = (openBookings: Booking[]) => [
  ...openBookings.filter(({ status }) => status === 'active'),
  ...openBookings.filter(({ status }) => status !== 'active'),
]

const MyRentals = ({ navigation }: ScreenProps<'MyRentals'>) => {
  const canBook = useMe().status === 'approved'
  const open = useOpenBookings(useIsFocused() && MINUTE_MS)
  const past = usePastBookings()
  const { refetch: refetchOpen } = open
  const { refetch: refetchPast } = past
  const refresh = useCallback(
    () => Promise.all([refetchOpen(), refetchPast(), refreshMe()]),
    [refetchOpen, refetchPast],
  )
  useRefetchOnReturn(refresh)

  const current = useMemo(() => activeFirst(open.data ?? []), [open.data])
  const firstActive = current.find(({ status }) => status === 'active')?.id
  const firstUpcoming = current.find(({ status }) => status === 'confirmed')?.id
  const firstPast = past.data?.pages[0]?.items[0]?.id

  const card = useCallback(
    (booking: Booking) => {
      const sectionStarts = [
        ['past', firstPast],
        ['active', firstActive],
        ['upcoming', firstUpcoming],
      ] as const
      const section = sectionStarts.find(([, firstId]) => firstId === booking.id)?.[0]
      return (
        <>
          {section && (
            <Text variant="heading" style={styles.heading}>
              {t(`renter.rentals.${section}`)}
            </Text>
          )}
          {isOpen(booking.status) ? (
            <OpenRentalCard booking={booking} />
          ) : (
            <BookingCard booking={booking} onPress={() => navigation.navigate('Receipt', { bookingId: booking.id })} />
          )}
        </>
      )
    },
    [navigation, firstActive, firstUpcoming, firstPast],
  )

  if (!open.data) {
    return (
      <Screen>
        <QueryState query={open} />
      </Screen>
    )
  }
  const firstRental = {
    icon: 'directions-car',
    title: t('renter.rentals.emptyTitle'),
    message: t('renter.rentals.emptyAdvice'),
    action: { label: t('common.tabs.Home'), onPress: () => navigation.popTo('Home') },
  } as const

  return (
    <Screen scroll={false} footer={!canBook && <CallSupport />}>
      <PagedList
        query={past}
        leading={current}
        renderItem={card}
        onRefresh={refresh}
        empty={canBook && open.data.length === 0 ? firstRental : null}
        header={<BookingBlockers />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 10 },
})

export default MyRentals
