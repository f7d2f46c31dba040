import type { StaffBooking } from '@rental/contract'
import { BOOKING_STATUSES, type BookingStatus } from '@rental/rules'
import { useCallback, useState } from 'react'
import BookingCard from '@/components/BookingCard'
import Choices from '@/components/Choices'
import PagedList from '@/components/PagedList'
import TextField from '@/components/TextField'
import type { ScreenProps } from '@/config/routes'
import { useDebounced } from '@/hooks/useDebounced'
import { t } from '@/lang/i18n'
import { useBookingSearch } from '@/queries/office'

const STATUSES = [
  { value: 'all', label: t('office.bookings.all') } as const,
  ...BOOKING_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) })),
]

const StaffBookings = ({ navigation }: ScreenProps<'StaffBookings'>) => {
  const [typed, setTyped] = useState('')
  const [status, setStatus] = useState<BookingStatus | 'all'>('all')
  const search = useBookingSearch({
    q: useDebounced(typed.trim()) || undefined,
    status: status === 'all' ? undefined : status,
  })

  const card = useCallback(
    (booking: StaffBooking) => (
      <BookingCard
        booking={booking}
        renterName={booking.renterName}
        onPress={() => navigation.navigate('BookingFile', { bookingId: booking.id })}
      />
    ),
    [navigation],
  )

  return (
    <PagedList
      query={search}
      header={
        <>
          <TextField
            label={t('office.bookings.search')}
            hint={t('office.bookings.searchHint')}
            value={typed}
            onChangeText={setTyped}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={100}
          />
          <Choices label={t('office.bookings.status')} options={STATUSES} value={status} onChange={setStatus} />
        </>
      }
      empty={{ icon: 'search', title: t('office.bookings.emptyTitle'), message: t('office.bookings.emptyAdvice') }}
      renderItem={card}
    />
  )
}

export default StaffBookings
