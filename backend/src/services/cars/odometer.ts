import { formatNumber, freshOdometer, mileage, type Mileage, type Odometers } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import type { Transaction } from '../dependencies'
import { pushToRenter, queueEmail } from '../emails/outbox'
import { alertStaff } from '../office/alerts'

interface BookedCar {
  car: CarRow
  booking: BookingRow
}

export const withStart = (odometers: Odometers) => ({ odometers, kmStart: odometers.carStart ?? odometers.typedStart })

/** The booking's changes at check-in, at a correction and at the first unlock. After that the car may have moved. */
export const startFigures = ({ car, booking }: BookedCar, typedStart: number | null, now: Date) => {
  const fresh = booking.unlockedAt ? null : freshOdometer(car, now)
  return withStart({ ...booking.odometers, typedStart, carStart: fresh ?? booking.odometers.carStart })
}

export const billedFigures = ({ odometers, kmStart, kmEnd }: Mileage) => ({ odometers, kmStart, kmEnd })

/** The booking's changes at the check-out inspection. The last lock works them out again. */
export const endFigures = ({ car, booking }: BookedCar, typedEnd: number, now: Date) =>
  billedFigures(mileage(booking, car, now, typedEnd))

const describeKm = (km: number | null) =>
  km === null ? t('cars.alerts.noFigure') : t('cars.alerts.km', { km: formatNumber(km) })

const describeFigures = ({ typedStart, typedEnd, carStart, carEnd, carLast }: Odometers) =>
  t('cars.alerts.figures', {
    typedStart: describeKm(typedStart),
    typedEnd: describeKm(typedEnd),
    carStart: describeKm(carStart),
    carEnd: describeKm(carEnd ?? carLast),
  })

export const tellOfDoubt = async (tx: Transaction, { car, booking }: BookedCar) => {
  const message = t('cars.alerts.inDoubt', { plate: car.plate, figures: describeFigures(booking.odometers) })
  await alertStaff(tx, { kind: 'odometer_in_doubt', subject: booking.id, message, bookingId: booking.id })
  await pushToRenter(tx, booking, { title: t('cars.inDoubt.title'), body: t('cars.inDoubt.body') })
}

/** Tells the renter and staff when the car's figures are billed, and the typed ones would have cost otherwise. */
export const tellOfDispute = async (tx: Transaction, { car, booking }: BookedCar, measured: Mileage) => {
  const { source, kmDriven, disputedKm, odometers } = measured
  if (source !== 'car' || kmDriven === null || disputedKm === null) {
    return
  }
  const title = t('cars.disputed.title')
  const body = t('cars.disputed.body', { billed: formatNumber(kmDriven), typed: formatNumber(Math.max(0, disputedKm)) })
  await pushToRenter(tx, booking, { title, body })
  await queueEmail(tx, booking.userId, { subject: title, heading: title, paragraphs: [body] })
  const message = t('cars.alerts.disputed', { plate: car.plate, figures: describeFigures(odometers) })
  await alertStaff(tx, { kind: 'odometer_disputed', subject: booking.id, message, bookingId: booking.id })
}
