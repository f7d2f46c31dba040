import Card from '@/components/Card'
import Text from '@/components/Text'
import type { Times } from '@/utils/rentalTimes'
import CarHeading from '../CarHeading'
import TripTimes from '../TripTimes'
import type { Offer } from './useOffer'

interface TripCardProps {
  offer: Offer
  times: Times
}

const TripCard = ({ offer, times }: TripCardProps) => (
  <Card>
    <CarHeading car={offer.car}><Text variant="small" color="soft">{offer.stationName}</Text></CarHeading>
    <TripTimes times={times} />
  </Card>
)

export default TripCard
