import { useIsFocused } from '@react-navigation/native'
import type { StationPin } from '@rental/contract'
import { formatDistance, hasTheCar, MINUTE_MS } from '@rental/rules'
import Row from '@/components/Row'
import { useOptionalMe } from '@/context/SessionContext'
import { useLocation } from '@/hooks/useLocation'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { useSavedChoice } from '@/hooks/useSavedChoice'
import { t } from '@/lang/i18n'
import { useOpenBookings } from '@/queries/bookings'
import { byDistance } from '@/utils/stationPins'
import SupportLine from '../../common/SupportLine'
import AccountNotices from '../../renter/AccountNotices'
import { OpenRentalRow } from '../../rental/OpenRental'
import PaymentNotices from '../payment/PaymentNotices'
import PanelFrame from './PanelFrame'
import SavedChoiceRow from './SavedChoiceRow'

interface HomePanelProps {
  /** The nearest of these with a free car is offered when there is no rental and no saved choice. */
  stations: StationPin[]
  onOpenStation: (stationId: string) => void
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
  const { data: bookings = [], refetch } = useOpenBookings(useIsFocused() && MINUTE_MS)
  useRefetchOnReturn(refetch)

  const rental = bookings.find(hasTheCar) ?? bookings.find(({ status }) => status === 'confirmed') ?? bookings[0]
  return (
    <>
      <PaymentNotices />
      <AccountNotices />
      {bookings.map((booking) => (
        <OpenRentalRow key={booking.id} booking={booking} next={booking === rental} />
      ))}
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
