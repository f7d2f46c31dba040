import { api } from '@rental/contract'
import { addMs, HOUR_MS, isOpen, MINUTE_MS, type Period } from '@rental/rules'
import { Refused, retryUntilAnswered } from './network'
import { pay, type PaymentCase } from './paying'
import { carOf, type BookingRecord, type Renter, type Sale } from './simulation'

/**
 * Swallows a refusal by a rule, or of a time that a clock jump has made too soon.
 * Any other refusal is a bug in the run or the server.
 */
export const nullIfRefused = (error: unknown) =>
  error instanceof Refused && (error.status === 409 || error.body.fields?.startAt || error.body.fields?.endAt)
    ? null
    : Promise.reject(error)

export const refreshBooking = async ({ call }: Renter, record: BookingRecord) =>
  (record.lastSeen = await retryUntilAnswered(() => call(api.booking, { params: { id: record.id } })))

/** For what the renter has just been told. */
export const saleOf = (
  { simulation }: Renter,
  kind: Sale['kind'],
  { carId, startAt, endAt }: Period & { carId: string },
): Sale => {
  const { plate } = carOf(simulation, { carId })
  return { kind, carId, plate, startAt, endAt, toldAt: simulation.clock.now(), unlockTaps: 0 }
}

const payBalance = async (renter: Renter) => {
  const { balanceDue } = await retryUntilAnswered(() => renter.call(api.me))
  const { paid } = await pay(renter, 'frictionless', (key, payWith) => {
    renter.simulation.debtPaymentKeys.add(key)
    return renter.call(api.payBalance, { key, body: { ...payWith, expectedTotal: balanceDue } })
  })
  renter.simulation.findings.count('balances paid', Number(paid))
}

/** Most renters take a car from the list of free ones. Some go by a list that they loaded long ago. */
export const chooseCar = async ({ simulation, random, call }: Renter, query: { startAt: string; endAt: string }) => {
  const anyCar = random.pick([...simulation.cars.values()])
  if (!anyCar || random.oneIn(8)) {
    return anyCar
  }
  const free = await retryUntilAnswered(() => call(api.freeCars, { params: { id: anyCar.stationId }, query }))
  return random.pick(free.items)
}

const tryToBook = async (renter: Renter, paymentCase: PaymentCase, leadMs: number, lengthMs: number) => {
  const { simulation, random, call, email } = renter
  const start = addMs(simulation.clock.now(), leadMs)
  const period = { startAt: start.toISOString(), endAt: addMs(start, lengthMs).toISOString() }
  const car = await chooseCar(renter, period)
  if (!car) {
    return null
  }
  const order = { ...period, carId: car.id, protectionPlanId: random.pick(simulation.planIds) ?? '' }
  const { total, termsDigest } = await retryUntilAnswered(() => call(api.quote, { body: order }))
  const outcome = await pay(renter, paymentCase, (key, payWith) =>
    call(api.book, { key, body: { ...order, ...payWith, expectedTotal: total, termsDigest } }),
  )
  if (!outcome.paid) {
    simulation.findings.count(
      'bookings refused as the car was taken',
      Number(outcome.refusal.code === 'car_unavailable'),
    )
    if (outcome.refusal.code === 'balance_due') {
      await payBalance(renter)
    }
    return null
  }
  const sold = [saleOf(renter, 'booking', order)]
  const lastSeen = await retryUntilAnswered(() => call(api.booking, { params: { id: outcome.id } }))
  const record: BookingRecord = { id: outcome.id, email, sold, agreedTotal: total, lastSeen }
  simulation.records.push(record)
  simulation.findings.count('bookings')
  simulation.findings.count('bookings with a 3-D Secure challenge', Number(paymentCase === 'challenged'))
  return record
}

/** Null if no booking was made. */
export const book = (...order: Parameters<typeof tryToBook>) => tryToBook(...order).catch(nullIfRefused)

export const cancel = async (renter: Renter, record: BookingRecord) => {
  record.cancelAskedAt = renter.simulation.clock.now()
  const cancelled = await retryUntilAnswered(() =>
    renter.call(api.cancel, { params: { id: record.id }, body: {} }),
  ).catch(nullIfRefused)
  record.lastSeen = cancelled ?? record.lastSeen
  return cancelled
}

export const extend = async (renter: Renter, record: BookingRecord, paymentCase: PaymentCase) => {
  const { simulation, random, call } = renter
  const params = { id: record.id }
  const { carId, endAt: startAt } = record.lastSeen
  const endAt = addMs(startAt, random.between(30 * MINUTE_MS, HOUR_MS)).toISOString()
  const quote = await retryUntilAnswered(() => call(api.extensionQuote, { params, body: { endAt } })).catch(
    nullIfRefused,
  )
  if (!quote) {
    return
  }
  const { paid } = await pay(renter, paymentCase, (key, payWith) =>
    call(api.extend, { params, key, body: { ...payWith, endAt, expectedTotal: quote.total } }),
  )
  if (paid) {
    record.sold.push(saleOf(renter, 'extension', { carId, startAt, endAt }))
    record.agreedTotal = quote.total
    simulation.findings.count('extensions')
    await refreshBooking(renter, record)
  }
}

export const approveDeposit = async (renter: Renter, { id }: BookingRecord) => {
  const { paid } = await pay(renter, 'frictionless', (key, body) =>
    renter.call(api.approveDeposit, { params: { id }, key, body }),
  )
  renter.simulation.findings.count('deposits approved in the app', Number(paid))
  if (!paid) {
    await renter.simulation.clock.nextJump()
  }
}

export const awaitClosing = async (renter: Renter, record: BookingRecord) => {
  while (isOpen(record.lastSeen.status) && isOpen((await refreshBooking(renter, record)).status)) {
    await renter.simulation.clock.nextJump()
  }
}
