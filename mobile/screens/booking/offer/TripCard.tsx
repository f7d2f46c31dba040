import type { Car } from '@rental/contract'
import Card from '@/components/Card'
import Text from '@/components/Text'
import type { Times } from '@/utils/rentalTimes'
import CarHeading from '../CarHeading'
import TripTimes from '../TripTimes'

interface TripCardProps {
  car: Pick<Car, 'model' | 'photoKey'>
  stationName: string
  times: Times
}

const TripCard = ({ car, stationName, times }: TripCardProps) => (
  <Card>
    <CarHeading car={car}>
      <Text variant="small" color="soft">
        {stationName}
      </Text>
    </CarHeading>
    <TripTimes times={times} />
  </Card>
)

export default TripCard
