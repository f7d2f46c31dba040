import { formatInstant } from '@rental/rules'
import { and, eq, sql } from 'drizzle-orm'
import { brokenConstraint, prepared } from '../gateways/database'
import { t } from '../lang/i18n'
import { slots, type BookingRow } from '../models/bookings'
import { cars, stations } from '../models/catalog'
import { conflict, invalid } from '../utils/refusal'
import { availabilityValues, carBlockedAsOverdue, carInService, stationOpen } from './availability'
import { changeBooking, type Glance } from './bookingChanges'
import { lockCar, lockScene, type Scene } from './carScene'
import { closeBooking } from './closing'
import type { Transaction } from './dependencies'
import { queueMail, queuePush } from './outbox'

type Seen = Pick<BookingRow, 'id' | 'carId'>

/** Locks a booking that staff are about to close or move, which cannot be done while its car may be opening. */
export const lockAtRest = async (tx: Transaction, seen: Seen): Promise<Scene> => {
  const scene = await lockScene(tx, seen)
  if (scene.inFlight?.bookingId === seen.id) {
    throw conflict('command_in_flight')
  }
  return scene
}

/** Cars are locked in one order everywhere, so that two rescues never wait for each other. */
export const lockCars = async (tx: Transaction, carIds: string[]) => {
  for (const id of [...new Set(carIds)].sort()) {
    await lockCar(tx, id)
  }
}

export const cancelInFull = async (tx: Transaction, booking: BookingRow, why: string) => {
  await closeBooking(tx, booking, { status: 'cancelled', fee: false, why })
  await queuePush(tx, booking.userId, { title: t('office.cancelled.title'), body: why, bookingId: booking.id })
}

const replacement = prepared('replacement_car', (db) =>
  db
    .select({
      model: cars.model,
      plate: cars.plate,
      station: { id: stations.id, name: stations.name, address: stations.address },
      usable: sql<boolean>`${carInService} and ${stationOpen} and not ${carBlockedAsOverdue}`,
    })
    .from(cars)
    .innerJoin(stations, eq(stations.id, cars.stationId))
    .where(and(eq(cars.id, sql.placeholder('carId')), eq(cars.archived, false))),
)

/** The renter did not choose the new car, so they check in at it afresh and may cancel for nothing. */
export const moveToCar = async (tx: Transaction, seen: Glance, carId: string) => {
  const [car] = await replacement(tx, { ...availabilityValues(seen, tx.clock.now()), carId })
  if (!car || (carId === seen.carId && car.station.id === seen.stationId)) {
    throw invalid({ carId: t('office.chooseAnotherCar') })
  }
  await lockCars(tx, [seen.carId, carId])
  const { booking } = await lockAtRest(tx, seen)
  if (booking.status !== 'confirmed') {
    throw conflict('wrong_state', { message: t('office.onlyConfirmedMoves') })
  }
  if (!car.usable) {
    throw conflict('car_unavailable')
  }
  await tx.db
    .update(slots)
    .set({ carId })
    .where(eq(slots.bookingId, booking.id))
    .catch((error: unknown) => {
      throw brokenConstraint(error) === 'slots_no_overlap' ? conflict('car_unavailable') : error
    })
  await changeBooking(tx, booking, {
    carId,
    stationId: car.station.id,
    checkInStartedAt: null,
    checkedInAt: null,
    kmStart: null,
    excused: true,
  })

  const words = { car: `${car.model}, ${car.plate}`, station: car.station.name }
  await queuePush(tx, booking.userId, {
    title: t('office.moved.subject'),
    body: t('office.moved.push', words),
    bookingId: booking.id,
  })
  await queueMail(tx, booking.userId, {
    subject: t('office.moved.subject'),
    heading: t('office.moved.subject'),
    paragraphs: [t('office.moved.why'), t('office.moved.mayCancel')],
    rows: [
      { label: t('office.moved.car'), value: words.car, strong: true },
      { label: t('office.moved.station'), value: `${car.station.name}, ${car.station.address}` },
      { label: t('office.moved.start'), value: formatInstant(booking.startAt) },
    ],
  })
}
