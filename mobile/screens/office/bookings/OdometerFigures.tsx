import type { Booking } from '@rental/contract'
import { formatNumber, mileage } from '@rental/rules'
import KeyValue from '@/components/KeyValue'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'

const figure = (km: number | null) => (km === null ? t('office.odometer.none') : formatNumber(km))

const pair = (start: number | null, end: number | null) =>
  t('office.odometer.pair', { start: figure(start), end: figure(end) })

interface OdometerFiguresProps {
  booking: Booking
}

/** The car's figures beside the renter's, at check-in and at return. */
const OdometerFigures = ({ booking }: OdometerFiguresProps) => {
  const { carStart, carEnd, carLast, typedStart, typedEnd } = mileage(booking, booking.carState, useNow()).odometers
  return (
    <>
      <KeyValue label={t('office.odometer.byCar')} value={pair(carStart, carEnd)} />
      {carEnd === null && carLast !== null && (
        <KeyValue label={t('office.odometer.lastByCar')} value={figure(carLast)} />
      )}
      <KeyValue label={t('office.odometer.byRenter')} value={pair(typedStart, typedEnd)} />
    </>
  )
}

export default OdometerFigures
