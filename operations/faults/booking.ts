import { api } from '@rental/contract'
import { addMs, HOUR_MS, isOpen, MINUTE_MS, type Instant } from '@rental/rules'
import { pay, type Habit } from './paying'
import { insist, Refused } from './phone'
import type { Diary, Renter } from './town'

/** A rule said no, or a leap of the clock put the chosen start too near. Any other refusal is the run's or the server's mistake. */
export const orRefused = (error: unknown) =>
  error instanceof Refused && (error.status === 409 || error.body.fields?.startAt) ? null : Promise.reject(error)

export const look = async ({ phone }: Renter, diary: Diary) =>
  (diary.lastSeen = await insist(() => phone(api.booking, { params: { id: diary.id } })))

const payBalance = async (renter: Renter) => {
  const { balanceDue } = await insist(() => renter.phone(api.me))
  const { paid } = await pay(renter, 'frictionless', (key, payWith) =>
    renter.phone(api.payBalance, { key, body: { ...payWith, expectedTotal: balanceDue } }),
  )
  renter.town.findings.count('balances paid', Number(paid))
}

/** Most renters take a car from the list of free ones. Some go by a list that they loaded long ago. */
const chooseCar = async ({ town, chance, phone }: Renter, query: { startAt: string; endAt: string }) => {
  const anyCar = chance.pick([...town.cars.values()])
  if (!anyCar || chance.oneIn(8)) {
    return anyCar
  }
  return chance.pick((await insist(() => phone(api.freeCars, { params: { id: anyCar.stationId }, query }))).items)
}

const tryToBook = async (renter: Renter, habit: Habit, leadMs: number, lengthMs: number) => {
  const { town, chance, phone, email } = renter
  const start = addMs(town.clock.now(), leadMs)
  const period = { startAt: start.toISOString(), endAt: addMs(start, lengthMs).toISOString() }
  const car = await chooseCar(renter, period)
  if (!car) {
    return null
  }
  const order = { ...period, carId: car.id, protectionPlanId: chance.pick(town.planIds) ?? '' }
  const { total } = await insist(() => phone(api.quote, { body: order }))
  const outcome = await pay(renter, habit, (key, payWith) =>
    phone(api.book, { key, body: { ...order, ...payWith, expectedTotal: total } }),
  )
  if (!outcome.paid) {
    town.findings.count('bookings refused as the car was taken', Number(outcome.refusal.code === 'car_unavailable'))
    if (outcome.refusal.code === 'balance_due') {
      await payBalance(renter)
    }
    return null
  }
  const sold = [{ ...period, toldAt: town.clock.now() }]
  const lastSeen = await insist(() => phone(api.booking, { params: { id: outcome.id } }))
  const diary: Diary = { id: outcome.id, email, carId: car.id, sold, agreedTotal: total, unlockTaps: 0, lastSeen }
  town.diaries.push(diary)
  town.findings.count('bookings')
  town.findings.count('bookings with a 3-D Secure challenge', Number(habit === 'challenged'))
  return diary
}

/** Null if it came to nothing. */
export const book = (...order: Parameters<typeof tryToBook>) => tryToBook(...order).catch(orRefused)

export const cancel = async (renter: Renter, diary: Diary) => {
  const cancelled = await insist(() => renter.phone(api.cancel, { params: { id: diary.id }, body: {} })).catch(
    orRefused,
  )
  diary.lastSeen = cancelled ?? diary.lastSeen
  return cancelled
}

export const extend = async (renter: Renter, diary: Diary, habit: Habit) => {
  const { town, chance, phone } = renter
  const params = { id: diary.id }
  const startAt: Instant = diary.lastSeen.endAt
  const endAt = addMs(startAt, chance.between(30 * MINUTE_MS, HOUR_MS)).toISOString()
  const quote = await insist(() => phone(api.extensionQuote, { params, body: { endAt } })).catch(orRefused)
  if (
    quote &&
    (
      await pay(renter, habit, (key, payWith) =>
        phone(api.extend, { params, key, body: { ...payWith, endAt, expectedTotal: quote.total } }),
      )
    ).paid
  ) {
    diary.sold.push({ startAt, endAt, toldAt: town.clock.now() })
    diary.agreedTotal = quote.total
    town.findings.count('extensions')
    await look(renter, diary)
  }
}

export const approveDeposit = async (renter: Renter, { id }: Diary) => {
  const { paid } = await pay(renter, 'frictionless', (key, body) =>
    renter.phone(api.approveDeposit, { params: { id }, key, body }),
  )
  renter.town.findings.count('deposits approved in the app', Number(paid))
}

export const awaitClosing = async (renter: Renter, diary: Diary) => {
  while (isOpen(diary.lastSeen.status) && isOpen((await look(renter, diary)).status)) {
    await renter.town.clock.nextLeap()
  }
}
