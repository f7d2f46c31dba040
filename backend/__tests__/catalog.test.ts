import { eq } from 'drizzle-orm'
import { bookings, slots } from '../src/models/bookings'
import { protectionPlans } from '../src/models/protectionPlans'
import { newId } from '../src/utils/ids'
import { addCar, addFleet, addStation, addUser, book, tryToBook } from './support/fixtures'
import { CARDS } from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

let renter, fleet
beforeEach(async () => {
  renter = await addUser(world)
  fleet = await addFleet(world)
})

const between = (from, to) => ({ startAt: minutesOn(from), endAt: minutesOn(to) })
const bookBetween = (from, to, who = renter) => book(world, who, fleet.order(between(from, to)))
const items = async (path, who = renter) => (await world.get(path, who)).body.items
const carsFor = (from, to, list = 'cars') =>
  items(`/stations/${fleet.station.id}/${list}?${new URLSearchParams(between(from, to))}`)
const activate = (booking) => world.db.update(bookings).set({ status: 'active' }).where(eq(bookings.id, booking.id))

test('a pin counts the cars that can be booked for the earliest hour', async () => {
  await addCar(world, fleet.station)
  await addCar(world, fleet.station, { inMaintenance: true })
  await addStation(world, { active: false })
  await bookBetween(75, 135)
  expect(await items('/stations')).toMatchObject([{ id: fleet.station.id, availableCars: 2 }])
  await world.setClock(minutesOn(1))
  expect(await items('/stations')).toMatchObject([{ availableCars: 1 }])
})

test('a car is free right up to a booking and from the instant that it ends', async () => {
  await bookBetween(120, 180)
  expect(await carsFor(60, 120)).toMatchObject([{ id: fleet.car.id, status: 'reserved' }])
  expect(await carsFor(180, 240)).toHaveLength(1)
  expect(await carsFor(60, 121)).toEqual([])
  expect(await carsFor(179, 240)).toEqual([])
})

test('a taken car tells the first start at which it is free for that long', async () => {
  await bookBetween(120, 180)
  await bookBetween(240, 300)
  expect(await carsFor(130, 190, 'taken-cars')).toMatchObject([{ nextFreeAt: minutesOn(180) }])
  expect(await carsFor(130, 191, 'taken-cars')).toMatchObject([{ nextFreeAt: minutesOn(300) }])
  expect(await carsFor(300, 360, 'taken-cars')).toEqual([])
})

test("a reservation left at the bank's challenge takes the car from everyone but its own renter", async () => {
  const other = await addUser(world)
  expect((await tryToBook(world, renter, fleet.order(between(30, 90)), { card: CARDS.challenges })).status).toBe(202)
  expect(await items('/stations')).toMatchObject([{ availableCars: 1 }])
  expect(await carsFor(30, 90)).toHaveLength(1)
  expect(await items('/stations', other)).toMatchObject([{ availableCars: 0 }])
})

test('an overdue car is not offered for the next 24 hours', async () => {
  await activate(await bookBetween(60, 120))
  expect(await carsFor(200, 260)).toMatchObject([{ status: 'in_use' }])
  await world.setClock(minutesOn(121))
  expect(await carsFor(121 + 1439, 3000)).toEqual([])
  expect(await carsFor(200, 260, 'taken-cars')).toMatchObject([{ nextFreeAt: null }])
  expect(await carsFor(121 + 1440, 3000)).toHaveLength(1)
})

test('the database itself refuses an overlap', async () => {
  await bookBetween(120, 180)
  const overlap = world.db
    .insert(slots)
    .values({ id: newId(), carId: fleet.car.id, startAt: new Date(minutesOn(179)), endAt: new Date(minutesOn(200)) })
  await expect(overlap).rejects.toMatchObject({ cause: { code: '23P01' } })
})

test('times are read with any offset, escaped or not, and bad ones are named', async () => {
  const path = `/stations/${fleet.station.id}/cars`
  await bookBetween(120, 180)
  expect(await items(`${path}?startAt=2027-01-13T00:30:00+09:00&endAt=2027-01-12T13:00-04:00`)).toEqual([])
  expect((await world.get(`${path}?startAt=2027-01-12T12:00:00`, renter)).body.fields).toHaveProperty('startAt')
  expect((await world.get(`${path}?${new URLSearchParams(between(60, 60))}`, renter)).body.fields).toHaveProperty(
    'endAt',
  )
  expect((await world.get('/stations/unknown/cars', renter)).status).toBe(404)
})

test('a plan that is switched off is not on sale', async () => {
  expect(await items('/protection-plans')).toMatchObject([{ deposit: 50_000 }])
  await world.db.update(protectionPlans).set({ active: false })
  expect(await items('/protection-plans')).toEqual([])
})

const allPages = async (path) => {
  const pages = []
  for (let cursor = ''; cursor !== null;) {
    const { body } = await world.get(`${path}?limit=2&cursor=${cursor}`, renter)
    pages.push(body.items.map((item) => item.id))
    cursor = body.next
  }
  return pages
}

test('lists are paged, and a made-up cursor or limit is refused', async () => {
  const more = [await addCar(world, fleet.station), await addCar(world, fleet.station)]
  expect(await allPages(`/stations/${fleet.station.id}/cars`)).toEqual([[fleet.car.id, more[0].id], [more[1].id]])
  expect((await world.get('/stations?cursor=nonsense', renter)).body.fields).toHaveProperty('cursor')
  expect((await world.get('/stations?limit=201', renter)).body.fields).toHaveProperty('limit')
})

test('a renter sees their own bookings only, latest first, open or past', async () => {
  const mine = [await bookBetween(120, 180), await bookBetween(240, 300), await bookBetween(360, 420)].map(
    (booking) => booking.id,
  )
  const other = await bookBetween(300, 360, await addUser(world))
  expect(await allPages('/bookings')).toEqual([[mine[2], mine[1]], [mine[0]]])
  expect((await world.get(`/bookings/${other.id}`, renter)).status).toBe(404)
  await world.post(`/bookings/${mine[1]}/cancel`, renter)
  expect(await items('/bookings?group=past')).toMatchObject([{ id: mine[1], carState: null }])
  expect(await items('/bookings?group=open')).toMatchObject([{ id: mine[2] }, { id: mine[0] }])
})

test('a renter never learns where a car is while someone else has it', async () => {
  const mine = await bookBetween(300, 360)
  expect(mine).toMatchObject({
    carBack: true,
    carState: { position: { lat: fleet.station.lat, lng: fleet.station.lng } },
  })
  await activate(await bookBetween(60, 120, await addUser(world)))
  expect((await world.get(`/bookings/${mine.id}`, renter)).body).toMatchObject({ carBack: false, carState: null })
})

test('a booking keeps what it was sold with through edits and removals in Admin', async () => {
  const manager = await addUser(world, { role: 'fleet' })
  const booking = await book(world, renter, fleet.order())
  await world.patch(`/admin/cars/${fleet.car.id}`, manager, { dailyRate: 99_000 })
  for (const path of [
    `cars/${fleet.car.id}`,
    `protection-plans/${fleet.plan.id}`,
    `extras/${fleet.kmPack.id}`,
    `stations/${fleet.station.id}`,
  ]) {
    expect((await world.delete(`/admin/${path}`, manager)).status).toBe(204)
  }
  expect((await world.get(`/bookings/${booking.id}`, renter)).body).toEqual({
    ...booking,
    carProblem: 'withdrawn',
    excused: true,
    carState: null,
  })
})
