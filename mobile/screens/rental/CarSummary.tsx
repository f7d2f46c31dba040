import type { Booking } from '@rental/contract'
import Card from '@/components/Card'
import NumberPlate from '@/components/NumberPlate'
import CarHeading from '../booking/CarHeading'

const CarSummary = ({ car }: Pick<Booking, 'car'>) => (
  <Card>
    <CarHeading car={car}>
      <NumberPlate plate={car.plate} />
    </CarHeading>
  </Card>
)

export default CarSummary
