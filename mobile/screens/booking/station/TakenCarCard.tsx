import type { TakenCar } from '@rental/contract'
import { formatInstant } from '@rental/rules'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import CarHeading from '../CarHeading'

interface TakenCarCardProps {
  car: TakenCar
  onMoveTo: (startAt: string) => void
}

const TakenCarCard = ({ car, onMoveTo }: TakenCarCardProps) => {
  const { nextFreeAt } = car
  return (
    <Card>
      <CarHeading car={car}>
        <Text variant="small" color="soft">
          {t(nextFreeAt ? 'booking.car.nextFree' : 'booking.car.taken')}
        </Text>
        {nextFreeAt && <Text variant="label">{formatInstant(nextFreeAt)}</Text>}
      </CarHeading>
      {nextFreeAt && (
        <Button
          small
          variant="secondary"
          label={t('booking.car.moveTo', { time: formatInstant(nextFreeAt) })}
          onPress={() => onMoveTo(nextFreeAt)}
        />
      )}
    </Card>
  )
}

export default TakenCarCard
