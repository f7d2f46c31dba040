import { distanceM, mayReplace, replacementTerms, type Point } from '@rental/rules'
import * as z from 'zod'
import { t } from '../../lang/i18n'
import { updateBooking, type BookingRef } from '../../queries/bookings'
import { carsForUpdate } from '../../queries/cars'
import { getReplacement, isCarKnown } from '../../queries/replacements'
import { moveSlots } from '../../queries/slots'
import { readCursor, toPage, type PageQuery } from '../../utils/paging'
import { conflict, invalid } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { replacementEmail } from '../emails/bookingEmails'
import { pushToRenter, queueEmail } from '../emails/outbox'
import { CHECK_IN_AFRESH } from '../rentals/pickUp'
import { bookingAtCar, idleRentalForUpdate } from '../rentals/rental'
import { withdrawWaitingAlert } from './carNews'

const distanceKey = z.tuple([z.int(), z.int()])

type DistanceKey = z.output<typeof distanceKey>

const nearestFirst = ([metres, seq]: DistanceKey, [otherMetres, otherSeq]: DistanceKey) =>
  metres - otherMetres || seq - otherSeq

/** Pages cars by how far their stations are from `origin`. */
export const pageNearestFirst = <Car extends { seq: number; station: Point }>(
  cars: Car[],
  origin: Point,
  { cursor, limit }: PageQuery,
) => {
  const after = readCursor(cursor, distanceKey)
  const rows = cars
    .map(({ seq, ...car }) => ({ car, key: [distanceM(origin, car.station), seq] satisfies DistanceKey }))
    .filter(({ key }) => !after || nearestFirst(key, after) > 0)
    .sort((one, other) => nearestFirst(one.key, other.key))
  return toPage(
    rows,
    limit,
    ({ key }) => key,
    ({ car, key: [metres] }) => ({ ...car, distanceM: metres }),
  )
}

interface Move {
  /** A renter may move only when we have failed them, and only to a car that they were offered. */
  by: 'staff' | 'renter'
  carId: string
  /** Where the car is thought to be. */
  stationId?: string
}

/** The renter checks in afresh, and stays excused: the new car may be far away, and is not the one that they chose. */
const AT_NEW_CAR = { ...CHECK_IN_AFRESH, carReplaced: true, unlockFailed: false, toldProblem: null }

/** The one way in which a booking gets another car at the price that was paid. */
export const moveToCar = async (tx: Transaction, ref: BookingRef, { by, carId, stationId }: Move) => {
  if (!(await isCarKnown(tx, carId))) {
    throw invalid({ carId: t('payments.order.unknownCar') })
  }
  await carsForUpdate(tx, [ref.carId, carId])
  const rental = await idleRentalForUpdate(tx, ref)
  const { booking } = rental
  const now = tx.clock.now()
  if (booking.status !== 'confirmed') {
    throw conflict('wrong_state', { message: t('bookings.onlyConfirmedMoves') })
  }
  if (by === 'renter' && !mayReplace(bookingAtCar(rental, now), now)) {
    throw conflict('wrong_state', { message: t('bookings.cannotReplace') })
  }
  const next = await getReplacement(tx, booking.id, carId, now)
  const { car, station } = next
  if (by === 'staff' && carId === booking.carId && station.id === booking.stationId) {
    throw invalid({ carId: t('bookings.chooseAnotherCar') })
  }
  if (!next.canServe || (stationId ?? station.id) !== station.id || (by === 'renter' && !next.suitsRenter)) {
    throw conflict('car_unavailable')
  }

  // A renter whom staff move keeps their own rates, unless they have given those up for a car of their choice.
  const newRates = carId !== booking.carId && (by === 'renter' || booking.terms.laterRates !== undefined)
  const terms = newRates ? replacementTerms(booking, next.rates) : booking.terms
  const seatsBooked = booking.seatsBooked ?? rental.car.seats
  await moveSlots(tx, booking.id, carId)
  const moved = await updateBooking(tx, booking, { carId, stationId: station.id, terms, seatsBooked, ...AT_NEW_CAR })
  await withdrawWaitingAlert(tx, booking)
  const body = t('bookings.moved.push', { ...car, station: station.name })
  await pushToRenter(tx, moved, { title: t('bookings.moved.title'), body })
  await queueEmail(tx, moved.userId, replacementEmail(moved, next, t(`bookings.moved.${by}`)))
}
