import { eq } from 'drizzle-orm'
import request from 'supertest'
import { bookingExtras, bookings, slots } from '../src/models/bookings'
import { cars } from '../src/models/cars'
import { users } from '../src/models/users'
import { addCar, addUser, book, tryToBook } from './support/fixtures'
import { bookingRow, CARDS, driveOff, handBack, keyed, moved, standing, useShop } from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const hoursIn = (hours) => minutesOn(120 + hours * 60)

let booking

// Nine hours, for 18,240.
beforeEach(async () => {
  booking = await book(world, shop.renter, shop.order({ endAt: hoursIn(9) }))
  await driveOff(world, booking)
})

const quote = (hours) => world.post(`/bookings/${booking.id}/extension-quote`, shop.renter, { endAt: hoursIn(hours) })
const extend = (hours, expectedTotal, more = {}, key = keyed()) =>
  world.post(`/bookings/${booking.id}/extend`, shop.renter, { endAt: hoursIn(hours), expectedTotal, ...more }, key)
const limitReply = async () => (await world.get(`/bookings/${booking.id}/extension-limit`, shop.renter)).body
const limit = async () => (await limitReply()).latestEndAt
const follow = async (hours) =>
  tryToBook(world, await addUser(world), shop.order({ startAt: hoursIn(hours), endAt: hoursIn(hours + 1) }))

test("the whole new length is priced at the booking's own rates, and the difference is charged once", async () => {
  await world.db.update(cars).set({ dailyRate: 50_000 })
  expect((await quote(48)).body).toMatchObject({ total: 33_630, kmAllowed: 450 })
  const key = keyed()
  for (const answer of [await extend(48, 33_630, {}, key), await extend(48, 33_630, {}, key)]) {
    expect(answer).toMatchObject({ status: 200, body: { endAt: hoursIn(48), quotedTotal: 33_630, kmAllowed: 450 } })
  }
  expect((await moved(world)).slice(2)).toEqual(['charge 15390'])
  expect(
    (await world.db.select().from(bookingExtras).where(eq(bookingExtras.extraId, shop.babySeat.id)))[0].lineTotal,
  ).toBe(1000)
  expect((await follow(47)).body.code).toBe('car_unavailable')

  await handBack(world, booking, { at: hoursIn(48), km: 450 })
  expect([standing(world), await world.db.$count(slots)]).toEqual([{ paid: 33_630, held: 0 }, 0])
})

test('more hours of the same day cost nothing, and touch no card', async () => {
  await world.db.update(users).set({ paymentCustomerId: null })
  expect((await extend(24, 18_240)).body).toMatchObject({ endAt: hoursIn(24), quotedTotal: 18_240 })
  expect((await moved(world)).slice(2)).toEqual([])
  expect((await follow(23)).body.code).toBe('car_unavailable')
})

test('it can run up to a following booking, and not into it', async () => {
  expect(await limit()).toBe(hoursIn(30 * 24))
  await follow(24)
  expect(await limit()).toBe(hoursIn(24))
  expect((await extend(25, 22_230)).body.code).toBe('car_unavailable')
  expect((await extend(24, 18_240)).status).toBe(200)
  expect(await limitReply()).toEqual({ latestEndAt: null, limitedBy: 'next_booking' })
})

test("it can run up to the renter's own booking of another car, and not into it", async () => {
  const { id: carId } = await addCar(world, shop.station)
  const next = await book(world, shop.renter, shop.order({ carId, startAt: hoursIn(24) }))
  expect(await limitReply()).toEqual({ latestEndAt: hoursIn(24), limitedBy: 'own_booking' })
  expect((await extend(25, 22_230)).body).toMatchObject({ code: 'own_overlap', bookingId: next.id })
  expect((await extend(24, 18_240)).status).toBe(200)
})

test('it races fairly with a booking of the same time', async () => {
  world.sandbox.switches.delayMs = 50
  const answers = await Promise.all([extend(48, 33_630), follow(30)])
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(1)
})

test('it needs a licence that is valid to the new end', async () => {
  await world.db.update(users).set({ licenseExpiry: '2027-01-13' })
  expect(await limit()).toBe('2027-01-14T04:00:00.000Z')
  expect((await extend(48, 33_630)).body.code).toBe('license_expires')
})

test('a wrong total, an end that is no later, and a rental of over 30 days are refused', async () => {
  expect((await extend(48, 15_390)).body).toMatchObject({ code: 'price_changed', quote: { total: 33_630 } })
  expect((await quote(9)).body.fields).toHaveProperty('endAt')
  expect((await quote(30 * 24 + 1)).body.fields.endAt).toContain('30 days')
})

test('it is only for a rental that is under way and not yet late', async () => {
  await world.db.update(bookings).set({ status: 'confirmed' })
  expect((await extend(48, 33_630)).body.code).toBe('wrong_state')
  await driveOff(world, booking)
  await world.setClock(hoursIn(9.01))
  expect([(await extend(48, 33_630)).body.code, (await quote(48)).body.code, await limit()]).toEqual([
    'wrong_state',
    'wrong_state',
    null,
  ])
})

test('declined, it changes nothing and frees the time', async () => {
  expect((await extend(48, 33_630, { card: CARDS.bookingOnly })).status).toBe(402)
  expect((await bookingRow(world, booking)).endAt.toISOString()).toBe(hoursIn(9))
  expect((await follow(9)).status).toBe(201)
})

test("its own abandoned challenge is not in the renter's way", async () => {
  expect((await extend(48, 33_630, { card: CARDS.challenges })).status).toBe(202)
  expect(await limit()).toBe(hoursIn(30 * 24))
  expect((await extend(25, 22_230)).status).toBe(200)
})

test('paid for after the car is back, it is refunded', async () => {
  const { body } = await extend(48, 33_630, { card: CARDS.challenges })
  await handBack(world, booking, { at: hoursIn(1), km: 10 })
  await request(body.challengeUrl).post('').send({ pass: true })
  expect([standing(world), await world.db.$count(slots)]).toEqual([{ paid: 18_240, held: 0 }, 0])
  expect(await bookingRow(world, booking)).toMatchObject({ finalTotal: 18_240, quotedTotal: 18_240 })
})
