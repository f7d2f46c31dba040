import BookingCard from '@/components/BookingCard'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { useBookingSearch } from '@/queries/office'

interface AffectedBookingsProps {
  of: { carId: string } | { stationId: string }
  /** Called before a booking is opened. */
  onLeave?: () => void
}

const AffectedBookings = ({ of, onLeave }: AffectedBookingsProps) => {
  const navigation = useAppNavigation()
  const search = useBookingSearch({ ...of, status: 'open' })
  const whose = 'carId' in of ? 'car' : 'station'
  const bookings = search.data?.pages.flatMap((page) => page.items)

  if (!bookings) {
    return <QueryState query={search} />
  }
  if (bookings.length === 0) {
    return <Notice tone="success" message={t(`office.form.noneAffected.${whose}`)} />
  }
  return (
    <>
      <Notice tone="warning" title={t(`office.form.affected.${whose}`)} message={t('office.form.affectedAdvice')} />
      {bookings.map((booking) => (
        <BookingCard
          key={booking.id}
          booking={booking}
          renterName={booking.renterName}
          onPress={() => {
            onLeave?.()
            navigation.navigate('BookingFile', { bookingId: booking.id })
          }}
        />
      ))}
      {search.hasNextPage && (
        <Button
          variant="link"
          label={t('office.form.showMore')}
          busy={search.isFetchingNextPage}
          onPress={search.fetchNextPage}
        />
      )}
    </>
  )
}

export default AffectedBookings
