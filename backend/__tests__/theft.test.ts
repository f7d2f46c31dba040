import { pushesTo } from './support/accounts'
import { addFleet, addUser, positionNear, tryToBook } from './support/fixtures'
import { addRental, alertKinds, eventually, refusedAs } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const FERRY = { lat: 5.75, lng: -57.17 }
const PUSH_TOKEN = 'ExponentPushToken[manager]'

let manager
beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet' })
  await world.post('/me/push-tokens', manager, { token: PUSH_TOKEN })
})

const toldToManager = async () => {
  await world.jobs.runDue()
  return (await pushesTo(world, PUSH_TOKEN)).map((push) => push.body)
}

const setCar = ({ car }, state = {}) => world.patch(`/demo/cars/${car.id}`, null, state)

const isListed = async ({ station }, startMinutes = 300) => {
  const period = new URLSearchParams({ startAt: minutesOn(startMinutes), endAt: minutesOn(startMinutes + 60) })
  return (await world.get(`/stations/${station.id}/cars?${period}`)).body.items.length === 1
}

const staffCommand = async (rental, action) => {
  const body = { action, reason: 'To the car wash' }
  expect((await world.post(`/admin${rental.path}/command`, manager, body)).status).toBeLessThan(300)
  await eventually(async () => expect((await rental.commands()).at(-1).state).toBe('acked'))
}

test('a car at the Suriname ferry is pushed once, and is not sold for the next 24 hours until it is back', async () => {
  const fleet = await addFleet(world)
  await setCar(fleet, FERRY)
  expect([await toldToManager(), await isListed(fleet)]).toEqual([[], true])
  await setCar(fleet)
  await setCar(fleet)
  expect(await toldToManager()).toEqual([expect.stringMatching(/away from its station.*161 km.*5\.75000, -57\.17000/)])
  expect([await isListed(fleet, 24 * 60 - 1), await isListed(fleet, 24 * 60)]).toEqual([false, true])
  expect(await tryToBook(world, await addUser(world), fleet.order())).toMatchObject(refusedAs('car_unavailable'))

  await setCar(fleet, positionNear(fleet.station))
  expect(await isListed(fleet)).toBe(true)
  await setCar(fleet, FERRY)
  await setCar(fleet)
  expect(await toldToManager()).toHaveLength(2)
})

test.each([
  ['has lost its power', { powerCut: true }],
  ['is being towed', { towed: true }],
  ['is being driven with no rental', { ignition: true, speedKmh: 20 }],
])('a car that %s is pushed and off sale while still at its station', async (words, state) => {
  const fleet = await addFleet(world)
  await setCar(fleet, state)
  await setCar(fleet)
  expect([await toldToManager(), await isListed(fleet)]).toEqual([[expect.stringContaining(words)], false])
  await setCar(fleet, { powerCut: false, towed: false, ignition: false, speedKmh: 0 })
  expect([await alertKinds(world), await isListed(fleet)]).toEqual([['theft'], true])
})

test('a rented car may be driven anywhere, but a power cut and an overdue return are pushed', async () => {
  const rental = await addRental(world)
  await rental.begin()
  await rental.setCar({ ...FERRY, ignition: true, speedKmh: 60 })
  await rental.atEnd()
  expect(await toldToManager()).toEqual([])
  await rental.atEnd(1)
  await rental.setCar({ powerCut: true })
  await rental.atEnd(2)
  expect((await toldToManager()).toSorted()).toEqual([
    expect.stringContaining('is overdue'),
    expect.stringContaining('power'),
  ])
  await rental.setCar({ ...rental.position, powerCut: false, speedKmh: 0 })
  await rental.finish()
  expect(await alertKinds(world)).toEqual(['theft'])
})

test('a car whose rental staff cancel 25 km away is not listed as free', async () => {
  const rental = await addRental(world)
  await rental.begin()
  await rental.moveCar(25_000)
  await rental.setCar({ responding: false })
  await world.post(`/admin${rental.path}/cancel`, manager, { reason: 'It broke down' })
  expect([(await rental.read()).status, await isListed(rental)]).toEqual(['cancelled', false])
  await rental.setCar({ ...rental.position, responding: true })
  expect(await isListed(rental)).toBe(true)
})

describe('a staff Unlock', () => {
  const openedByStaff = async () => {
    const rental = await addRental(world)
    await rental.cancel()
    expect((await rental.simulated()).starterBlocked).toBe(true)
    await staffCommand(rental, 'unlock')
    await rental.wait(600)
    expect(await rental.simulated()).toMatchObject({ locked: false, starterBlocked: false })
    return rental
  }

  const expectGuardedAgain = async (rental) => {
    await eventually(async () => expect((await rental.simulated()).starterBlocked).toBe(true))
    await rental.setCar(FERRY)
    await rental.wait(60)
    expect(await alertKinds(world)).toEqual(['theft'])
  }

  test('frees the starter, and quiets the alert until the car is back', async () => {
    const rental = await openedByStaff()
    await rental.setCar({ ...FERRY, ignition: true, speedKmh: 50 })
    await rental.wait(60)
    await staffCommand(rental, 'lock')
    await rental.wait(60)
    expect(await isListed(rental)).toBe(false)
    await rental.moveCar(0)
    await rental.setCar({ ignition: false, speedKmh: 0 })
    expect([await alertKinds(world), await isListed(rental)]).toEqual([[], true])
    await expectGuardedAgain(rental)
  })

  test('ends with their Lock, if the car never left', async () => {
    const rental = await openedByStaff()
    await staffCommand(rental, 'lock')
    await expectGuardedAgain(rental)
  })
})
