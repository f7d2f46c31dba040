import express from 'express'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import request from 'supertest'
import { createSimulatedCars } from '../demo/cars'
import { traccar } from '../src/gateways/traccar'
import { cars } from '../src/models/cars'
import { STARTER_RELAY, startFakeTraccar } from './support/fakeTraccar'
import { addCar, addStation } from './support/fixtures'
import { eventually } from './support/rentals'
import { minutesOn, NOW, useWorld } from './support/world'

const world = useWorld()

const simulator = async (car, listener) => {
  const simulated = createSimulatedCars({ ...world.deps, folder: null })
  simulated.gateway.listen(listener)
  const app = express().use(express.json(), simulated.routes)
  const change = (state) => request(app).patch(`/cars/${car.id}`).send(state)
  await change({ ackDelayMs: 0 })
  return {
    gateway: simulated.gateway,
    state: async () => (await request(app).get(`/cars/${car.id}`)).body,
    setReachable: (responding) => change({ responding }),
    drive: change,
    stop: simulated.stop,
  }
}

const adapter = async (car, listener) => {
  const fake = await startFakeTraccar({ now: world.clock.now })
  const gateway = traccar({ ...fake.options, commands: { ...fake.options.commands, ...STARTER_RELAY } })
  const server = express().use('/car-reports', gateway.listen(listener)).listen(0, '127.0.0.1')
  await once(server, 'listening')
  fake.forwardTo = `http://127.0.0.1:${server.address().port}`
  const tracker = fake.addTracker(car.deviceId, { lat: 6.8, lng: -58.1 })
  return {
    gateway,
    state: async () => tracker,
    setReachable: async (online) => (online ? fake.resume(tracker) : Object.assign(tracker, { online })),
    drive: ({ odometer, ...state }) =>
      fake.report(Object.assign(tracker, state, { odometerM: odometer && odometer * 1000 })),
    async stop() {
      await fake.stop()
      server.close()
      server.closeAllConnections()
    },
  }
}

describe.each([
  ['the simulator', simulator],
  ['the Traccar adapter', adapter],
])('%s', (_name, start) => {
  let deviceId, link, replies, reports

  beforeEach(async () => {
    const car = await addCar(world, await addStation(world))
    deviceId = car.deviceId
    replies = []
    reports = []
    link = await start(car, {
      reply: async (reply) => void replies.push(reply),
      reports: async (received) => void reports.push(...received),
    })
  })

  afterEach(() => link.stop())

  const operate = async (action) => {
    const received = replies.length
    expect(await link.gateway.send(deviceId, action, 10_000)).toEqual({ outcome: 'sent' })
    await eventually(() => expect(replies).toHaveLength(received + 1))
  }

  test('moves the doors, and each reply is received once under an id of its own', async () => {
    await operate('unlock')
    expect((await link.state()).locked).toBe(false)
    await operate('lock')
    expect((await link.state()).locked).toBe(true)
    expect(replies).toMatchObject([
      { deviceId, at: NOW, fits: ['unlock'] },
      { deviceId, at: NOW, fits: ['lock'] },
    ])
    expect(replies[0].id).not.toBe(replies[1].id)
  })

  test('blocks and frees the starter, and leaves the doors alone', async () => {
    await operate('block')
    expect(await link.state()).toMatchObject({ starterBlocked: true, locked: true })
    await operate('unblock')
    expect(await link.state()).toMatchObject({ starterBlocked: false, locked: true })
    expect(replies.map(({ fits }) => fits)).toEqual([['block'], ['unblock']])
  })

  test('never keeps a command for a car that cannot be reached', async () => {
    await link.setReachable(false)
    expect((await link.gateway.send(deviceId, 'unlock', 10_000)).outcome).toBe('not_sent')
    await link.setReachable(true)
    await operate('lock')
    expect(replies.map(({ fits }) => fits)).toEqual([['lock']])
  })

  test('sends nothing to a device that it does not know', async () => {
    expect((await link.gateway.send('unknown', 'unlock', 10_000)).outcome).toBe('not_sent')
    expect(await link.gateway.repliesSince('unknown', NOW)).toEqual([])
  })

  test('gives past replies again, as they were received', async () => {
    await operate('unlock')
    world.clock.set(new Date(minutesOn(5)), false)
    await operate('lock')
    expect(await link.gateway.repliesSince(deviceId, NOW)).toEqual(replies)
    expect(await link.gateway.repliesSince(deviceId, new Date(minutesOn(1)))).toEqual(replies.slice(1))
  })

  test('reports position, odometer in km and fuel in percent', async () => {
    await link.drive({ lat: 6.5, lng: -58.25, odometer: 42_480, fuelPercent: 35 })
    expect(reports.at(-1)).toEqual({
      deviceId,
      at: NOW,
      position: { lat: 6.5, lng: -58.25 },
      odometer: 42_480,
      fuelPercent: 35,
      id: expect.any(String),
      speedKmh: 0,
      ignition: false,
      motion: false,
      alarms: [],
    })
  })

  test('leaves out a missing figure, and the position of a sleeping tracker', async () => {
    await link.drive({ odometer: null, fuelPercent: null, sleeping: true, powerCut: true })
    const heard = { deviceId, id: expect.any(String), at: NOW }
    expect(reports.at(-1)).toEqual({ ...heard, ignition: false, motion: false, alarms: ['powerCut'] })
  })
})

describe("the demo's cars", () => {
  const stored = async () => (await world.db.select().from(cars))[0]

  test('every car has one: locked, responding and at its station', async () => {
    const station = await addStation(world)
    const car = await addCar(world, station)
    const { body } = await world.get(`/demo/cars/${car.id}`)
    expect(body).toMatchObject({ locked: true, responding: true, lat: station.lat, lng: station.lng, plate: car.plate })
    expect(body.ackDelayMs).toBeLessThan(1000)
    expect((await world.get('/demo/cars')).body).toEqual({ items: [body], next: null })
    expect((await world.get('/demo/cars/unknown')).status).toBe(404)
    expect((await world.patch(`/demo/cars/${car.id}`, null, { fuelPercent: 101 })).body.fields).toHaveProperty(
      'fuelPercent',
    )
  })

  test('it reports on each change and each setting of the clock, backwards too, unless it is mute', async () => {
    const car = await addCar(world, await addStation(world))
    await world.patch(`/demo/cars/${car.id}`, null, { lat: 6.5 })
    expect(await stored()).toMatchObject({ lastLat: 6.5, reportedAt: NOW })
    await world.setClock(minutesOn(-600))
    await world.patch(`/demo/cars/${car.id}`, null, { lat: 6.6, responding: false })
    await world.setClock(minutesOn(5))
    expect(await stored()).toMatchObject({ lastLat: 6.5, reportedAt: new Date(minutesOn(-600)) })
  })

  test('once started, a new car reports unasked, and keeps reporting as time passes', async () => {
    await world.cars.start()
    await addCar(world, await addStation(world))
    await eventually(async () => expect((await stored()).reportedAt).toEqual(NOW))
    world.clock.set(new Date(minutesOn(1)), false)
    await eventually(async () => expect((await stored()).reportedAt).toEqual(new Date(minutesOn(1))))
  })

  test('its state and its replies outlast the process', async () => {
    const car = await addCar(world, await addStation(world))
    const folder = mkdtempSync(join(tmpdir(), 'cars-'))
    const before = createSimulatedCars({ ...world.deps, folder })
    await before.gateway.send(car.deviceId, 'unlock', 10_000)
    await eventually(async () => expect(await before.gateway.repliesSince(car.deviceId, NOW)).toHaveLength(1))
    await before.stop()

    const after = createSimulatedCars({ ...world.deps, folder })
    expect((await request(express().use(after.routes)).get(`/cars/${car.id}`)).body.locked).toBe(false)
    expect(await after.gateway.repliesSince(car.deviceId, NOW)).toMatchObject([{ at: NOW, fits: ['unlock'] }])
    rmSync(folder, { recursive: true })
  })
})
