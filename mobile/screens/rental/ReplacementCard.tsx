import type { Replacement } from '@rental/contract'
import { formatDistance, formatMoney, rateWithVat } from '@rental/rules'
import Button, { type ButtonProps } from '@/components/Button'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import CarHeading from '../booking/CarHeading'

interface ReplacementCardProps {
  car: Replacement
  sameStation: boolean
  action: Omit<ButtonProps, 'label'>
}

const ReplacementCard = ({ car, sameStation, action }: ReplacementCardProps) => (
  <Card>
    <CarHeading car={car}>
      <Text variant="small" color="soft">
        {`${t('booking.car.seats', { count: car.seats })} · ${t(`common.transmission.${car.transmission}`)}`}
      </Text>
    </CarHeading>
    <Row
      icon="place"
      title={
        sameStation
          ? t('rental.anotherCar.sameStation')
          : t('rental.anotherCar.away', { distance: formatDistance(car.distanceM) })
      }
      detail={car.station.name}
    />
    <Button label={t('rental.anotherCar.take', { model: car.model })} {...action} />
    <Text variant="small" color="soft" center>
      {t('rental.anotherCar.laterRate', { rate: formatMoney(rateWithVat(car.hourlyRate)) })}
    </Text>
  </Card>
)

export default ReplacementCard
