import { addCar, addUser, book, tryToBook } from './support/fixtures'
import { driveOff, handBack, keyed, standing, useShop } from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const DAY = 24 * 60

let first, otherCar

// From Wednesday to Thursday at 9:00, for 18,240.
beforeEach(async () => {
  otherCar = await addCar(world, shop.station, { model: 'Honda Fit' })
  first = await book(world, shop.renter, orderOf(shop.car, DAY, 2 * DAY))
})

const orderOf = (car, from, to) => shop.order({ carId: car.id, startAt: minutesOn(from), endAt: minutesOn(to) })
const tryFor = async (car, from, to, who = shop.renter) => (await tryToBook(world, who, orderOf(car, from, to))).body
const change = (booking, order, expectedTotal) =>
  world.post(`/bookings/${booking.id}/change`, shop.renter, { ...order, expectedTotal }, keyed())

test('a second car for any of the same time is refused, naming the booking', async () => {
  expect(await tryFor(otherCar, 2 * DAY - 1, 3 * DAY)).toEqual({
    code: 'own_overlap',
    bookingId: first.id,
    message: expect.stringContaining('Toyota Axio from Wed 13 Jan, 9:00 AM to Thu 14 Jan, 9:00 AM'),
  })
  expect((await tryFor(shop.car, DAY, 2 * DAY)).code).toBe('own_overlap')
  expect(standing(world)).toEqual({ paid: 18_240, held: 50_000 })
  expect((await tryFor(otherCar, 2 * DAY, 3 * DAY)).status).toBe('confirmed')
  await world.post(`/bookings/${first.id}/cancel`, shop.renter)
  expect((await tryFor(shop.car, DAY, 2 * DAY)).status).toBe('confirmed')
})

test('one car for two days in a row is steered to one booking', async () => {
  const refusal = { code: 'extend_instead', bookingId: first.id }
  expect(await tryFor(shop.car, 2 * DAY, 3 * DAY)).toMatchObject(refusal)
  expect(await tryFor(shop.car, 2 * DAY + 59, 3 * DAY)).toMatchObject(refusal)
  expect(await tryFor(shop.car, 120, DAY - 59)).toMatchObject(refusal)
  expect((await tryFor(shop.car, 120, DAY - 60)).status).toBe('confirmed')
  expect((await change(first, orderOf(shop.car, DAY, 3 * DAY), 33_630)).body).toMatchObject({
    id: first.id,
    quotedTotal: 33_630,
  })
  expect((await tryFor(shop.car, 3 * DAY, 4 * DAY, await addUser(world))).status).toBe('confirmed')
})

test('a renter with an overdue car books nothing until it is back', async () => {
  await driveOff(world, first)
  await world.setClock(minutesOn(2 * DAY + 1))
  expect(await tryFor(otherCar, 20 * DAY, 21 * DAY)).toEqual({
    code: 'own_overlap',
    bookingId: first.id,
    message: expect.stringContaining('was due back on Thu 14 Jan, 9:00 AM'),
  })
  await handBack(world, first, { at: minutesOn(2 * DAY + 1), km: 10 })
  expect((await tryFor(otherCar, 20 * DAY, 21 * DAY)).status).toBe('confirmed')
})

test('a change cannot make two bookings overlap or adjoin', async () => {
  const second = await tryFor(otherCar, 2 * DAY, 3 * DAY)
  const codeOf = async (order) => (await change(second, order, 18_240)).body
  expect(await codeOf(orderOf(otherCar, 2 * DAY - 60, 3 * DAY - 60))).toMatchObject({
    code: 'own_overlap',
    bookingId: first.id,
  })
  expect(await codeOf(orderOf(shop.car, 2 * DAY, 3 * DAY))).toMatchObject({
    code: 'extend_instead',
    bookingId: first.id,
  })
})

test.each([
  ['change', () => change(first, orderOf(shop.car, DAY, 3 * DAY), 33_630)],
  [
    'extension',
    () =>
      world.post(
        `/bookings/${first.id}/extend`,
        shop.renter,
        { endAt: minutesOn(3 * DAY), expectedTotal: 33_630 },
        keyed(),
      ),
  ],
])('of several Confirms and one %s for the same day, all at once, one is sold', async (kind, lengthen) => {
  if (kind === 'extension') {
    await driveOff(world, first)
  }
  const cars = [otherCar, await addCar(world, shop.station), await addCar(world, shop.station)]
  world.sandbox.switches.delayMs = 50
  const confirm = (car) => shop.confirm({ ...orderOf(car, 2 * DAY, 3 * DAY), expectedTotal: 18_240 })
  const answers = await Promise.all([...cars.map(confirm), lengthen()])
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(3)
  const { items } = (await world.get('/bookings', shop.renter)).body
  expect(items.filter(({ endAt }) => endAt === minutesOn(3 * DAY))).toHaveLength(1)
})
