import type { Booking, StationPin } from '@rental/contract'
import { formatDistance, formatInstant, isDriving, SECOND_MS } from '@rental/rules'
import Row from '@/components/Row'
import { useOptionalMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { useLocation } from '@/hooks/useLocation'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { useSavedChoice } from '@/hooks/useSavedChoice'
import { t } from '@/lang/i18n'
import { useOpenBookings } from '@/queries/bookings'
import { byDistance } from '@/utils/stationPins'
import SupportLine from '../../common/SupportLine'
import AccountNotices from '../../renter/AccountNotices'
import { countdown } from '../detail/countdown'
import PaymentStatus from '../payment/PaymentStatus'
import PanelFrame from './PanelFrame'
import SavedChoiceRow from './SavedChoiceRow'

interface HomePanelProps {
  /** The nearest of these with a free car is offered when there is no rental and no saved choice. */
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

const NearestCars = ({ stations, onOpenStation }: HomePanelProps) => {
  const { position } = useLocation()
  const nearest = byDistance(stations, position).find(({ place, metres }) => place.availableCars > 0 && metres !== null)
  return nearest ? (
    <Row
      icon="near-me"
      title={t('booking.home.nearest', { distance: formatDistance(nearest.metres ?? 0) })}
      detail={`${nearest.place.name} · ${t('booking.home.cars', { count: nearest.place.availableCars })}`}
      onPress={() => onOpenStation(nearest.place.id)}
    />
  ) : null
}

const RenterRows = (props: HomePanelProps) => {
  const choice = useSavedChoice()
  const { data: bookings = [], refetch } = useOpenBookings()
  useRefetchOnReturn(refetch)

  const rental = bookings.find(({ status }) => status === 'active') ?? bookings[0]
  return (
    <>
      <PaymentStatus recovered />
      <AccountNotices />
      {rental && <NextRental booking={rental} />}
      {choice && <SavedChoiceRow choice={choice} />}
      {!rental && !choice && <NearestCars {...props} />}
    </>
  )
}

const BrowsingRow = (props: HomePanelProps) => {
  const choice = useSavedChoice()
  return choice ? <SavedChoiceRow choice={choice} /> : <NearestCars {...props} />
}

/** Under the map: whatever the user most likely came for. */
const HomePanel = (props: HomePanelProps) => {
  const me = useOptionalMe()
  return (
    <PanelFrame>
      {me?.status === 'approved' ? <RenterRows {...props} /> : <BrowsingRow {...props} />}
      {!me && <SupportLine />}
    </PanelFrame>
  )
}

export default HomePanel
