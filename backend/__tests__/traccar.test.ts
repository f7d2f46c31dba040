import { eq } from 'drizzle-orm'
import request from 'supertest'
import { traccar } from '../src/gateways/traccar'
import { cars } from '../src/models/cars'
import { positionNear } from './support/fixtures'
import { addRental, alertKinds } from './support/rentals'
import { useTraccar } from './support/traccarBackend'
import { NOW, useWorld } from './support/world'

const world = useWorld()
const link = useTraccar(world)

const send = (deviceId, options = {}) => traccar({ ...link.fake.options, ...options }).send(deviceId, 'unlock', 10_000)

const tracked = async (changes) => {
  const rental = await addRental(world)
  const tracker = await link.connect(rental, changes)
  const stored = async () => (await world.db.select().from(cars).where(eq(cars.id, rental.car.id)))[0]
  return { rental, tracker, stored }
}

describe('sending', () => {
  test.each([
    ['6.6', 'not_sent'],
    ['5.12', 'not_sent'],
    [null, 'not_sent'],
    ['6.7.0', 'sent'],
    ['6.14.5', 'sent'],
    ['7.0', 'sent'],
  ])('through Traccar %s is %s', async (version, outcome) => {
    const tracker = link.fake.addTracker('356307042441013', { lat: 0, lng: 0 })
    link.fake.version = version
    expect((await send(tracker.uniqueId)).outcome).toBe(outcome)
    await link.fake.settled()
    expect(tracker.locked).toBe(outcome !== 'sent')
  })

  test('says what to mend: the token, the device id, the tracker or the server', async () => {
    const { uniqueId } = link.fake.addTracker('356307042441013', { online: false })
    const notSent = (words) => ({ outcome: 'not_sent', why: expect.stringContaining(words) })
    expect(await send(uniqueId, { token: 'expired' })).toEqual(notSent('401'))
    expect(await send('1&uniqueId=356307042441013')).toEqual(notSent('does not know'))
    expect(await send(uniqueId)).toEqual(notSent('not connected'))
    await link.fake.stop()
    expect(await send(uniqueId)).toEqual(notSent('no usable answer'))
  })

  test('an error from a proxy does not mean that nothing was sent', async () => {
    const { rental, tracker } = await tracked({ stalled: true })
    link.fake.sendStatus = 502
    await rental.atStart()
    await rental.checkIn()
    await rental.ask('unlock')
    await link.fake.resume(tracker)
    expect((await rental.read()).status).toBe('active')
  })

  test('staff are told if Traccar queues a command after all', async () => {
    const { rental } = await tracked({ online: false })
    link.fake.queuesAnyway = true
    await rental.atStart()
    await rental.checkIn()
    await rental.ask('unlock')
    expect(await alertKinds(world)).toEqual(['command_queued'])
  })
})

describe('reports', () => {
  test('without the secret, neither a position nor a reply is believed', async () => {
    const { rental, tracker, stored } = await tracked({ stalled: true })
    await rental.atStart()
    await rental.checkIn()
    const command = await rental.ask('unlock')
    const before = await stored()
    const time = world.clock.now()
    const body = {
      device: { id: tracker.id, uniqueId: tracker.uniqueId },
      position: { fixTime: time, valid: true, latitude: 1, longitude: 1, attributes: {} },
      event: { id: 1, type: 'commandResult', eventTime: time, attributes: { result: 'DOUT2:ON' } },
    }
    const post = async (path, token) =>
      (
        await request(link.url)
          .post(`/car-reports/${path}`)
          .set(token ? { Authorization: `Bearer ${token}` } : {})
          .send(body)
      ).status
    for (const token of [null, 'a guess', rental.renter.token]) {
      expect([await post('positions', token), await post('events', token)]).toEqual([401, 401])
    }
    expect([await stored(), await rental.stateOf(command)]).toEqual([before, 'sent'])
    expect(await post('events', link.fake.options.reportSecret)).toBe(204)
    expect(await rental.stateOf(command)).toBe('acked')
  })

  test('other events and unknown trackers are let pass; another format is refused', async () => {
    const post = (path, body) =>
      request(link.url)
        .post(`/car-reports/${path}`)
        .set('Authorization', `Bearer ${link.fake.options.reportSecret}`)
        .send(body)
    const online = {
      device: { id: 9, uniqueId: '9' },
      event: { id: 1, type: 'deviceOnline', eventTime: world.clock.now(), attributes: {} },
    }
    expect((await post('events', online)).status).toBe(204)
    expect(await link.fake.report(link.fake.addTracker('not ours', { lat: 1, lng: 1 }))).toBe(204)
    expect(await post('positions', {})).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('forward.type') },
    })
  })

  test('a reply, a record without figures and an older record all leave the last figures alone', async () => {
    const { rental, tracker, stored } = await tracked({ odometerM: 42_000_999, fuelPercent: 63 })
    await rental.atStart()
    await link.fake.report(tracker)
    await rental.checkIn()
    await rental.operate('unlock')
    await link.fake.report(tracker, { attributes: {} })
    await link.fake.report(tracker, { attributes: { obdOdometer: 0, fuelLevel: 255 } })
    await link.fake.report({ ...tracker, lat: 1, odometerM: 41_000_000 }, { at: rental.fromStart(-1) })
    expect(await stored()).toMatchObject({ odometer: 42_000, fuelPercent: 63, lastLat: rental.station.lat })
  })

  test("with no model set, the tracker's own counter is not taken for the odometer", async () => {
    const { tracker, stored } = await tracked({ model: null })
    await link.fake.report(tracker)
    expect(await stored()).toMatchObject({ odometer: null, fuelPercent: null })
  })

  test.each([
    ['with no satellites', { lat: 1, lng: 1, sleeping: true }],
    ['at 0,0', { lat: 0, lng: 0 }],
  ])('a record %s leaves the car connected, where it last was', async (_name, record) => {
    const { rental, tracker, stored } = await tracked(record)
    await rental.atStart()
    await link.fake.report(tracker)
    await link.fake.report(tracker, { attributes: { fuelLevelPercentage: 12 } })
    expect(await stored()).toMatchObject({
      lastLat: rental.station.lat,
      positionAt: NOW,
      reportedAt: world.clock.now(),
      fuelPercent: 12,
    })
    expect((await rental.startCheckIn()).status).toBe(200)
  })

  test('each figure keeps the time of the newest record that carried it', async () => {
    const { rental, tracker, stored } = await tracked()
    const at = rental.fromStart
    await rental.atStart()
    await link.fake.report(tracker, { at: at(-10), valid: false, attributes: {} })
    await link.fake.report(tracker, { at: at(-20), attributes: {} })
    await link.fake.report({ ...tracker, fuelPercent: null }, { at: at(-30) })
    await link.fake.report(tracker, { at: at(-40) })
    expect(await stored()).toMatchObject({
      reportedAt: at(-10),
      positionAt: at(-20),
      odometerAt: at(-30),
      fuelAt: at(-40),
    })
  })

  test('ignition, motion, speed and the alarms that we know are kept', async () => {
    const { tracker, stored } = await tracked({ speedKmh: 54 })
    await link.fake.report(tracker, { attributes: { ignition: true, motion: true, alarm: 'hardBraking,jamming,tow' } })
    expect(await stored()).toMatchObject({ ignition: true, motion: true, speedKmh: 54, alarms: ['tow', 'jamming'] })
  })

  test('with no model set, a power cut still shows in the voltage', async () => {
    const { tracker } = await tracked({ model: null, powerCut: true })
    await link.fake.report(tracker)
    expect(await alertKinds(world)).toEqual(['theft'])
  })

  test('an alarm counts though a newer record overtook it', async () => {
    const { rental, tracker } = await tracked()
    await rental.atStart(-30)
    await link.fake.report(tracker)
    await link.fake.report({ ...tracker, towed: true }, { at: rental.fromStart(-31) })
    expect(await alertKinds(world)).toEqual(['theft'])
  })

  test('a stray fix that is forwarded twice is not two in a row', async () => {
    const { rental, tracker, stored } = await tracked({ lat: 6 })
    await link.fake.report(tracker)
    await link.fake.report(tracker)
    expect(await stored()).toMatchObject({ lastLat: 6, awaySince: null })
    await rental.wait(60)
    await link.fake.report(tracker)
    expect((await stored()).awaySince).toEqual(world.clock.now())
  })

  test("a tracker's clock that runs ahead does not shut out later records", async () => {
    const { rental, tracker, stored } = await tracked()
    await link.fake.report(tracker, { at: rental.fromEnd(0) })
    expect((await stored()).reportedAt).toEqual(world.clock.now())
  })

  test('a car that lost its fix on the road is returned and locked at the station, though its reply repeats that fix', async () => {
    const { rental, tracker, stored } = await tracked()
    await rental.begin()
    await link.fake.report(Object.assign(tracker, positionNear(rental.station, 2000)))
    await rental.atStart(60)
    expect((await rental.finish()).status).toBe('completed')
    expect((await stored()).lastLat).toBeNull()
  })

  test('km that a silent car drove before a rental are not billed to it', async () => {
    const { rental, tracker } = await tracked()
    await link.fake.report(tracker)
    await rental.begin({ odometer: 20_700 })
    await link.fake.report(Object.assign(tracker, { odometerM: 20_750_000 }))
    expect(await rental.finish({ odometer: 20_750 })).toMatchObject({
      kmStart: 20_700,
      kmEnd: 20_750,
      finalTotal: 33_630,
    })
  })

  test('the journey back to the station, sent after End rental, does not void it', async () => {
    const { rental, tracker } = await tracked()
    await rental.begin()
    await rental.atStart(60)
    expect((await rental.end()).status).toBe(200)
    const onTheRoad = { ...tracker, ...positionNear(rental.station, 2000) }
    await link.fake.report(onTheRoad, { at: rental.fromStart(50) })
    await link.fake.report(onTheRoad, { at: rental.fromStart(51) })
    await rental.atStart(64)
    await link.fake.report(onTheRoad)
    expect((await rental.read()).actualEndAt).not.toBeNull()
    await rental.atStart(65)
    await link.fake.report(onTheRoad)
    expect((await rental.read()).actualEndAt).toBeNull()
  })
})
