import type { TakenCar } from '@rental/contract'
import { formatInstant } from '@rental/rules'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'

interface TakenNoticeProps {
  car: TakenCar
  onMoveTo: (startAt: string) => void
  onOtherCar: () => void
}

/** Stands in for Continue when someone else has booked the car since it was chosen. */
const TakenNotice = ({ car: { model, nextFreeAt }, onMoveTo, onOtherCar }: TakenNoticeProps) => (
  <>
    <Notice
      tone="warning"
      message={t('visitor.changes.taken', { model })}
      action={
        nextFreeAt
          ? { label: t('booking.car.moveTo', { time: formatInstant(nextFreeAt) }), onPress: () => onMoveTo(nextFreeAt) }
          : undefined
      }
    />
    <Button label={t('booking.pay.otherCar')} onPress={onOtherCar} />
  </>
)

export default TakenNotice
