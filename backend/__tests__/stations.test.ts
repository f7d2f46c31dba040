import { addCar, addFleet, addStation, addUser, book, positionNear } from './support/fixtures'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const TIMES = `startAt=${minutesOn(120)}&endAt=${minutesOn(180)}`

let fleet, renter
beforeEach(async () => {
  fleet = await addFleet(world)
  renter = await addUser(world)
})

const list = async (path, who) => (await world.get(path, who)).body.items

/** With one car, due north of the fleet's own station. */
const addStationAt = async (km, changes = {}, carChanges = {}) => {
  const { lat } = positionNear(fleet.station, km * 1000)
  const station = await addStation(world, { name: `${km} km`, lat, ...changes })
  return { station, car: await addCar(world, station, carChanges) }
}

test('the nearby stations are the five nearest with a car free for those times', async () => {
  const taken = await addStationAt(1)
  await book(world, renter, fleet.order({ carId: taken.car.id }))
  await addStationAt(2, { active: false })
  await addStationAt(3, {}, { inMaintenance: true })
  for (const km of [90, 8, 7, 6, 5]) {
    await addStationAt(km)
  }
  await addCar(world, (await addStationAt(4)).station)

  const nearby = await list(`/stations/${fleet.station.id}/nearby?${TIMES}`)
  expect(nearby.map(({ distanceM }) => distanceM)).toEqual([4000, 5000, 6000, 7000, 8000])
  expect(nearby.map(({ availableCars }) => availableCars)).toEqual([2, 1, 1, 1, 1])
  expect((await list(`/stations/${fleet.station.id}/nearby`))[0].name).toBe('1 km')
})

test('nearby refuses an unknown station, and times in the wrong order', async () => {
  expect((await world.get('/stations/nowhere/nearby')).status).toBe(404)
  const { status, body } = await world.get(
    `/stations/${fleet.station.id}/nearby?startAt=${minutesOn(90)}&endAt=${minutesOn(60)}`,
  )
  expect([status, Object.keys(body.fields)]).toEqual([400, ['endAt']])
})

test('a pin from the soonest start counts the cars that are listed for that hour', async () => {
  await book(world, renter, fleet.order({ startAt: minutesOn(75) }))

  expect(await list('/stations')).toMatchObject([{ availableCars: 1 }])
  expect(await list('/stations?from=soonest')).toMatchObject([{ availableCars: 0 }])
  expect(await list(`/stations/${fleet.station.id}/cars?startAt=${minutesOn(20)}&endAt=${minutesOn(80)}`)).toEqual([])
})

test("a booking that is being changed is out of its own renter's way, and nobody else's", async () => {
  const { id } = await book(world, renter, fleet.order())
  const { station } = await addStationAt(1)

  for (const path of [`/stations/${fleet.station.id}/cars`, `/stations/${station.id}/nearby`]) {
    expect(await list(`${path}?${TIMES}`, renter)).toHaveLength(0)
    expect(await list(`${path}?${TIMES}&changing=${id}`, renter)).toHaveLength(1)
    expect(await list(`${path}?${TIMES}&changing=${id}`, await addUser(world))).toHaveLength(0)
    expect(await list(`${path}?${TIMES}&changing=${id}`)).toHaveLength(0)
  }
})

test('a car is next free in the slot of the booking that is being changed', async () => {
  await book(world, await addUser(world), fleet.order({ endAt: minutesOn(180) }))
  const { id } = await book(world, renter, fleet.order({ startAt: minutesOn(180), endAt: minutesOn(300) }))
  const taken = `/stations/${fleet.station.id}/taken-cars?${TIMES}`

  expect(await list(taken, renter)).toMatchObject([{ nextFreeAt: minutesOn(300) }])
  expect(await list(`${taken}&changing=${id}`, renter)).toMatchObject([{ nextFreeAt: minutesOn(180) }])
})

test("anyone reads the bay note, and only its renter a car's own key hint", async () => {
  const manager = await addUser(world, { role: 'fleet' })
  const { station } = await addStationAt(1)
  await world.patch(`/admin/stations/${fleet.station.id}`, manager, { bayNote: 'Behind the clock tower.' })
  await world.patch(`/admin/cars/${fleet.car.id}`, manager, { keyHint: 'Under the sun visor.' })
  const booking = await book(world, renter, fleet.order())

  expect(booking).toMatchObject({ keyHint: 'Under the sun visor.', station: { bayNote: 'Behind the clock tower.' } })
  expect((await list('/stations'))[0].bayNote).toBe('Behind the clock tower.')
  const here = `/stations/${fleet.station.id}`
  for (const who of [null, await addUser(world)]) {
    for (const path of ['/stations', `${here}/cars`, `${here}/taken-cars?${TIMES}`, `/stations/${station.id}/nearby`]) {
      const { body, text } = await world.get(path, who)
      expect([body.items.length > 0, text.includes('visor')]).toEqual([true, false])
    }
  }
})
