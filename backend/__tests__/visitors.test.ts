import { addCar, addFleet, addUser, book } from './support/fixtures'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const KEY_HINT = 'The key is in the glove box.'

let fleet, renter
beforeEach(async () => {
  fleet = await addFleet(world)
  renter = await addUser(world)
})

test('a visitor sees what a renter does, but for plates', async () => {
  const taken = await addCar(world, fleet.station)
  await book(world, await addUser(world), fleet.order({ carId: taken.id }))
  const atStation = (list) => `/stations/${fleet.station.id}/${list}?startAt=${minutesOn(120)}&endAt=${minutesOn(180)}`

  for (const path of ['/stations', atStation('cars'), atStation('taken-cars'), '/protection-plans', '/extras']) {
    const [asVisitor, asRenter] = [await world.get(path), await world.get(path, renter)]
    expect(asVisitor.body.items.length).toBeGreaterThan(0)
    expect(asVisitor.body.items).toEqual(asRenter.body.items.map(({ plate: _plate, ...item }) => item))
    expect(asVisitor.text).not.toMatch(/PAB|lastLat|deviceId/)
  }
  expect((await world.get(atStation('cars'), renter)).body.items[0].plate).toBe(fleet.car.plate)
})

test('a visitor gets a price, and cannot book', async () => {
  expect((await world.post('/quotes', null, fleet.order())).body.total).toBe(33_630)
  expect((await world.post('/bookings', null, fleet.order(), { 'Idempotency-Key': 'key' })).status).toBe(401)
})

test('a token that has ended is refused there too, so that its phone signs out', async () => {
  await world.post('/me/signout', renter)
  expect((await world.get('/stations', renter)).status).toBe(401)
})

test('anyone gets the support number, and only an open booking tells where the key is', async () => {
  for (const who of [null, renter]) {
    const { body, text } = await world.get('/operator', who)
    expect([body.supportPhone, text.includes('glove')]).toEqual(['+5922000000', false])
  }
  const booking = await book(world, renter, fleet.order())
  expect(booking.keyHint).toBe(KEY_HINT)
  expect((await world.post(`/bookings/${booking.id}/cancel`, renter)).body.keyHint).toBeNull()
})
