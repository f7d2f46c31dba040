import type { Booking } from '@rental/contract'
import { useCallback } from 'react'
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
import AccountNotices from './AccountNotices'

const SCREEN_FOR = { active: 'Drive', confirmed: 'BookingDetail', completed: 'Receipt', cancelled: 'Receipt', no_show: 'Receipt' } as const

const MyRentals = ({ navigation }: ScreenProps<'MyRentals'>) => {
  const canBook = useMe().status === 'approved'
  const open = useOpenBookings()
  const past = usePastBookings()
  const { refetch: refetchOpen } = open
  const { refetch: refetchPast } = past
  const refresh = useCallback(() => Promise.all([refetchOpen(), refetchPast(), refreshMe()]), [refetchOpen, refetchPast])
  useRefetchOnReturn(refresh)

  const card = useCallback((booking: Booking) => (
    <BookingCard key={booking.id} booking={booking} onPress={() => navigation.navigate(SCREEN_FOR[booking.status], { bookingId: booking.id })} />
  ), [navigation])

  const section = (title: string, status: Booking['status']) => {
    const bookings = open.data?.filter((booking) => booking.status === status) ?? []
    return bookings.length > 0 && <><Text variant="heading">{title}</Text>{bookings.map(card)}</>
  }

  if (!open.data) {
    return <Screen><QueryState query={open} /></Screen>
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
        renderItem={card}
        onRefresh={refresh}
        empty={canBook && open.data.length === 0 ? firstRental : null}
        header={(
          <>
            <AccountNotices />
            {section(t('renter.rentals.active'), 'active')}
            {section(t('renter.rentals.upcoming'), 'confirmed')}
            {Boolean(past.data?.pages[0]?.items.length) && <Text variant="heading">{t('renter.rentals.past')}</Text>}
          </>
        )}
      />
    </Screen>
  )
}

export default MyRentals
