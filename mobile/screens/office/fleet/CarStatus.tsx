import type { CarFile } from '@rental/contract'
import { lastPosition } from '@rental/rules'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import KeyValue from '@/components/KeyValue'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { describeAge, describeFuel, describeOdometer, describePlace } from './carFigures'
import StatePill from './StatePill'

const CarStatus = ({ car, now }: { car: CarFile; now: Date }) => {
  const navigation = useAppNavigation()
  const { activeBookingId: bookingId } = car
  const position = lastPosition(car)
  const figures = [
    [t('office.car.doors'), t(car.locked ? 'office.car.locked' : 'office.car.unlocked')],
    [t('office.car.starter'), car.starter !== 'free' && t(`office.car.starters.${car.starter}`)],
    [t('office.fleet.position'), describePlace(car, car.station)],
    [t('office.car.coordinates'), position && `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`],
    [t('office.fleet.positionAge'), describeAge(car.positionAt, now)],
    [t('office.car.heard'), describeAge(car.reportedAt, now)],
    [t('rental.readings.fuel'), describeFuel(car)],
    [t('rental.readings.odometer'), describeOdometer(car)],
  ] as const

  return (
    <Card>
      <Row icon="directions-car" title={car.model} detail={car.station.name} end={<StatePill state={car.state} />} />
      <Divider />
      {figures.map(([label, value]) => (value ? <KeyValue key={label} label={label} value={value} /> : null))}
      {bookingId && (
        <Button
          small
          variant="secondary"
          label={t('office.car.openRental')}
          onPress={() => navigation.navigate('BookingFile', { bookingId })}
        />
      )}
      <Button
        small
        variant="secondary"
        label={t('office.resources.cars.edit')}
        onPress={() => navigation.navigate('AdminForm', { resource: 'cars', id: car.id })}
      />
    </Card>
  )
}

export default CarStatus
