import { api } from '@rental/contract'
import { addMs, MINUTE_MS, runningLate } from '@rental/rules'
import { chooseCar, nullIfRefused, refreshBooking, saleOf } from './booking'
import { retryUntilAnswered, writeOnce } from './network'
import { pay, type PaymentCase } from './paying'
import type { BookingRecord, Renter, Sale } from './simulation'

interface Order {
  carId: string
  protectionPlanId: string
  startAt: string
  endAt: string
}

const recordInstead = async (renter: Renter, record: BookingRecord, askedAt: Date, sale: Sale) => {
  const givenUp = { askedAt, toldAt: sale.toldAt }
  record.sold.forEach((earlier) => (earlier.givenUp ??= givenUp))
  record.sold.push(sale)
  await refreshBooking(renter, record)
}

/** Answers what was paid for the change, or null if it was refused. */
const changeTo = async (renter: Renter, record: BookingRecord, order: Order, paymentCase: PaymentCase) => {
  const { call, simulation } = renter
  const params = { id: record.id }
  const quote = await retryUntilAnswered(() => call(api.changeQuote, { params, body: order })).catch(nullIfRefused)
  if (!quote) {
    return null
  }
  const askedAt = simulation.clock.now()
  const { paid } = await pay(renter, paymentCase, (key, payWith) =>
    call(api.change, {
      params,
      key,
      body: { ...order, ...payWith, expectedTotal: quote.total, expectedDue: quote.due },
    }),
  )
  if (!paid) {
    simulation.findings.count('changes refused')
    return null
  }
  // The renter goes by the difference that they were shown, so the checks notice if it was not the true one.
  record.agreedTotal += quote.due
  await recordInstead(renter, record, askedAt, saleOf(renter, 'change', order))
  return quote.due
}

/** Changes the end, and perhaps the start, the car and the plan. */
export const change = async (renter: Renter, record: BookingRecord, paymentCase: PaymentCase) => {
  const { random, simulation } = renter
  const booking = record.lastSeen
  const start = addMs(booking.startAt, random.oneIn(2) ? 0 : random.between(-30, 30) * MINUTE_MS)
  const period = {
    startAt: start.toISOString(),
    // Bookings last whole minutes, so this is never the same order, for which no email is sent.
    endAt: addMs(start, (random.between(45, 130) + 0.5) * MINUTE_MS).toISOString(),
  }
  const otherCar = random.oneIn(2) ? await chooseCar(renter, period) : undefined
  const order = {
    ...period,
    carId: otherCar?.id ?? booking.carId,
    protectionPlanId: random.pick(simulation.planIds) ?? '',
  }
  const due = await changeTo(renter, record, order, paymentCase)
  if (due) {
    simulation.findings.count(due > 0 ? 'changes paid for' : 'changes refunded')
  }
}

/** Taps "I'm running late" after the start, when the no-show may be about to close the booking. */
export const runLate = async (renter: Renter, record: BookingRecord) => {
  const { clock, findings } = renter.simulation
  await clock.until(record.lastSeen.startAt)
  const offer = runningLate(await refreshBooking(renter, record), clock.now())
  if (offer && (await changeTo(renter, record, offer.order, 'saved')) !== null) {
    findings.count('starts moved for a renter running late')
  }
}

/** For a renter whom we failed. Answers whether they now have another car. */
export const takeAnotherCar = async (renter: Renter, record: BookingRecord) => {
  const { call, random, simulation } = renter
  const params = { id: record.id }
  const { items } = await retryUntilAnswered(() => call(api.replacements, { params, query: { limit: 5 } }))
  const car = random.pick(items)
  const askedAt = simulation.clock.now()
  const moved =
    car && (await writeOnce((key) => call(api.replace, { params, key, body: { carId: car.id } })).catch(nullIfRefused))
  if (moved) {
    await recordInstead(renter, record, askedAt, saleOf(renter, 'replacement', moved))
    simulation.findings.count('other cars taken')
  }
  return Boolean(moved)
}
