import type { Booking, StationPin } from '@rental/contract'
import { formatDistance, formatInstant, isDriving, SECOND_MS } from '@rental/rules'
import { ScrollView } from 'react-native'
import Row from '@/components/Row'
import { column, sizes, themed } from '@/config/theme'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { useLocation } from '@/hooks/useLocation'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useOpenBookings } from '@/queries/bookings'
import { usePaymentState } from '@/queries/payments'
import { byDistance } from '@/utils/stationPins'
import { countdown } from '../detail/countdown'
import BalanceNotice from '../payment/BalanceNotice'
import PaymentStatus from '../payment/PaymentStatus'

interface HomePanelProps {
  /** The nearest of these with a free car is offered when there is no rental. */
  stations: StationPin[]
  onOpenStation: (stationId: string) => void
}

const NextRental = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const now = useNow(15 * SECOND_MS)
  const active = booking.status === 'active'
  const { id: bookingId, car, station } = booking
  const time = formatInstant(active ? booking.endAt : booking.startAt)
  return (
    <Row
      icon={active ? 'vpn-key' : 'event-available'}
      title={countdown(booking, now)}
      detail={`${car.model} · ${station.name}\n${time}`}
      onPress={() => navigation.navigate(isDriving(booking) ? 'Drive' : 'BookingDetail', { bookingId })}
    />
  )
}

/** Under the map: whatever the renter most likely came for. */
const HomePanel = ({ stations, onOpenStation }: HomePanelProps) => {
  const styles = useStyles()
  const { balanceDue } = useMe()
  const payment = usePaymentState()
  const { position } = useLocation()
  const bookings = useOpenBookings()
  useRefetchOnReturn(bookings.refetch)

  const rental = bookings.data?.find(({ status }) => status === 'active') ?? bookings.data?.[0]
  const nearest = byDistance(stations, position).find(({ place, metres }) => place.availableCars > 0 && metres !== null)
  const hasContent = rental || nearest || payment || balanceDue !== 0
  if (!hasContent) {
    return null
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <PaymentStatus recovered />
      <BalanceNotice />
      {rental && <NextRental booking={rental} />}
      {!rental && nearest && (
        <Row
          icon="near-me"
          title={t('booking.home.nearest', { distance: formatDistance(nearest.metres ?? 0) })}
          detail={`${nearest.place.name} · ${t('booking.home.cars', { count: nearest.place.availableCars })}`}
          onPress={() => onOpenStation(nearest.place.id)}
        />
      )}
    </ScrollView>
  )
}

const useStyles = themed(({ colors }) => ({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  content: { ...column, gap: 10, paddingHorizontal: sizes.gutter, paddingVertical: 10 },
}))

export default HomePanel
