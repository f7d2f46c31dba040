import { DAY_MS } from '@rental/rules'
import { slots } from '../src/models/bookings'
import { pushesTo } from './support/accounts'
import { addCar, addFleet, addStation, addUser, book, tryToBook } from './support/fixtures'
import { keyed } from './support/money'
import { addRental, alertKinds, eventually, refusedAs } from './support/rentals'
import { minutesOn, NOW, useWorld } from './support/world'

const world = useWorld()

let manager
beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet', firstName: 'Fleet', lastName: 'Manager' })
})

const hoursOn = (hours) => minutesOn(hours * 60)
const between = (from, to) => ({ startAt: hoursOn(from), endAt: hoursOn(to) })
const read = async (path) => (await world.get(path, manager)).body
const edit = async (car, changes) =>
  expect(await world.patch(`/admin/cars/${car.id}`, manager, changes)).toMatchObject({ status: 200 })
const block = (car, period) => world.post(`/admin/cars/${car.id}/blocks`, manager, { ...period, reason: 'Service' })
const attention = async (kind) => (await read('/staff/attention')).items.filter((item) => item.kind === kind)
const carsAt = async (station, list, period) =>
  (await read(`/stations/${station.id}/${list}?${new URLSearchParams(period)}`)).items

/** Buys at the quoted price, or answers the quote's refusal. */
const buy = async ({ path, renter }, quotePath, action, body) => {
  const quote = await world.post(`${path}/${quotePath}`, renter, body)
  const order = { ...body, expectedTotal: quote.body.total }
  return quote.status === 200 ? world.post(`${path}/${action}`, renter, order, keyed()) : quote
}
const extend = (rental, endAt) => buy(rental, 'extension-quote', 'extend', { endAt })
const change = (rental, changes) => buy(rental, 'change-quote', 'change', rental.fleet.order(changes))

describe('a block', () => {
  test('takes the car off sale for its time only, until it is removed', async () => {
    const { station, car, order } = await addFleet(world)
    const { status, body } = await block(car, between(4, 8))
    expect([status, body]).toMatchObject([201, { carId: car.id, ...between(4, 8), reason: 'Service' }])

    expect(await carsAt(station, 'cars', between(7, 9))).toEqual([])
    expect(await carsAt(station, 'taken-cars', between(7, 9))).toMatchObject([{ nextFreeAt: hoursOn(8) }])
    expect(await tryToBook(world, await addUser(world), order(between(7, 9)))).toMatchObject(
      refusedAs('car_unavailable'),
    )
    await book(world, await addUser(world), order(between(8, 9)))

    const remove = async () => (await world.delete(`/admin/cars/${car.id}/blocks/${body.id}`, manager)).status
    expect([await remove(), await remove()]).toEqual([204, 404])
    await book(world, await addUser(world), order(between(5, 8)))
  })

  test('is refused over a booking or another block, by name, and cannot remove a booking', async () => {
    const { car, booking } = await addRental(world)
    expect(await block(car, between(49, 60))).toMatchObject(
      refusedAs('car_unavailable', { bookingId: booking.id, message: expect.stringContaining('Tue 12 Jan, 11:00 AM') }),
    )
    const [slot] = await world.db.select().from(slots)
    expect((await world.delete(`/admin/cars/${car.id}/blocks/${slot.id}`, manager)).status).toBe(404)
    expect((await block(car, between(50, 60))).status).toBe(201)
    expect((await block(car, between(59, 61))).body.message).toContain('already blocked')
  })

  test('and bookings sent at once never share a car', async () => {
    const { car, order } = await addFleet(world)
    const renter = await addUser(world)
    const answers = await Promise.all([
      tryToBook(world, renter, order()),
      block(car, between(3, 5)),
      block(car, between(4, 6)),
    ])
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409])
  })

  test.each([
    [between(5, 5), 'after the start'],
    [between(-5, 0), 'passed'],
    [between(0, 367 * 24), 'at most 366 days'],
  ])('with bad times is refused (%#)', async (period, words) => {
    const { car } = await addFleet(world)
    expect((await block(car, period)).body.fields.endAt).toContain(words)
  })

  test('stops a change and an extension', async () => {
    const rental = await addRental(world)
    await block(rental.car, between(52, 56))
    expect(await change(rental, { endAt: hoursOn(53) })).toMatchObject(refusedAs('car_unavailable'))
    await rental.begin()
    expect((await world.get(`${rental.path}/extension-limit`, rental.renter)).body).toEqual({
      latestEndAt: hoursOn(52),
      limitedBy: 'other',
    })
    expect(await extend(rental, hoursOn(53))).toMatchObject(refusedAs('car_unavailable'))
    expect((await extend(rental, hoursOn(52))).status).toBe(200)
  })

  test('goes with its car, whose tracker is then free, and 90 days after its end', async () => {
    const { station, car } = await addFleet(world)
    const other = await addCar(world, station)
    await Promise.all([block(car, between(1, 2)), block(other, between(1, 2))])
    await world.delete(`/admin/cars/${car.id}`, manager)
    await edit(other, { deviceId: car.deviceId })
    await world.setClock(new Date(NOW.getTime() + 90 * DAY_MS))
    expect(await world.db.$count(slots)).toBe(1)
    await world.setClock(new Date(NOW.getTime() + 91 * DAY_MS))
    expect(await world.db.$count(slots)).toBe(0)
  })
})

test('neither a renter nor staff can move a booking to a blocked car, or past its papers', async () => {
  const rental = await addRental(world, between(72, 120))
  const [fit, blocked, expiring] = await Promise.all(
    [{}, {}, { fitnessExpiry: '2027-01-16' }].map((papers) => addCar(world, rental.station, papers)),
  )
  await block(blocked, between(100, 101))
  await edit(rental.car, { status: 'maintenance' })

  expect((await world.get(`${rental.path}/replacements`, rental.renter)).body.items).toMatchObject([{ id: fit.id }])
  for (const { id: carId } of [blocked, expiring]) {
    expect(await world.post(`${rental.path}/replace`, rental.renter, { carId })).toMatchObject(
      refusedAs('car_unavailable'),
    )
    expect(await world.post(`/admin${rental.path}/move`, manager, { carId, reason: 'Flat tyre' })).toMatchObject(
      refusedAs('car_unavailable'),
    )
  }
})

describe('papers', () => {
  // The end of 14 January in Guyana.
  const LAST_HOUR = 63

  test.each(['insuranceExpiry', 'fitnessExpiry', 'revenueLicenseExpiry'])(
    '%s sells a car through its last day',
    async (paper) => {
      const { station, car, order } = await addFleet(world)
      await edit(car, { insuranceExpiry: '2028-01-01', [paper]: '2027-01-14' })
      const tooLate = { startAt: hoursOn(60), endAt: minutesOn(LAST_HOUR * 60 + 1) }

      expect(await carsAt(station, 'cars', tooLate)).toEqual([])
      expect(await tryToBook(world, await addUser(world), order(tooLate))).toMatchObject(refusedAs('car_unavailable'))
      expect(await carsAt(station, 'cars', between(60, LAST_HOUR))).toHaveLength(1)
      await book(world, await addUser(world), order(between(60, LAST_HOUR)))
      expect(await carsAt(station, 'taken-cars', between(60, 61))).toMatchObject([{ nextFreeAt: null }])
    },
  )

  test('stop a change and an extension', async () => {
    const rental = await addRental(world)
    await edit(rental.car, { fitnessExpiry: '2027-01-14' })
    expect(await change(rental, { endAt: hoursOn(LAST_HOUR + 1) })).toMatchObject(refusedAs('car_unavailable'))
    await rental.begin()
    expect((await world.get(`${rental.path}/extension-limit`, rental.renter)).body.latestEndAt).toBe(hoursOn(LAST_HOUR))
    expect(await extend(rental, hoursOn(LAST_HOUR + 1))).toMatchObject(refusedAs('car_unavailable'))
    expect((await extend(rental, hoursOn(LAST_HOUR))).status).toBe(200)
  })

  test('are warned of a month ahead: pushed once, and listed until they are renewed', async () => {
    const { car } = await addFleet(world)
    const token = 'ExponentPushToken[manager]'
    await world.post('/me/push-tokens', manager, { token })
    const pushed = async () =>
      (await pushesTo(world, token)).map(({ body }) => body).filter((body) => /insurance/.test(body))
    await edit(car, { insuranceExpiry: '2027-02-13' })
    await world.setClock(hoursOn(14))
    expect([await attention('papers'), await pushed()]).toEqual([[], []])

    await world.setClock(hoursOn(15))
    await world.setClock(hoursOn(40))
    expect(await pushed()).toEqual([`The insurance of ${car.plate} expires on 13 Feb 2027.`])
    expect(await attention('papers')).toMatchObject([{ place: 'cars', carId: car.id, dismissible: false }])
    await edit(car, { insuranceExpiry: '2028-02-13' })
    expect(await attention('papers')).toEqual([])
  })

  test('that end before a sold booking tell staff at once, and its renter a day before the start', async () => {
    const rental = await addRental(world, between(48, 96))
    await edit(rental.car, { insuranceExpiry: '2027-01-14' })
    await world.jobs.runDue()
    expect((await attention('papers'))[0].message).toContain('A booking runs past that day')
    expect(await rental.read()).toMatchObject({ carProblem: null })

    const pushesBefore = (await rental.pushes()).length
    await world.setClock(hoursOn(25))
    expect(await rental.read()).toMatchObject({ carProblem: 'withdrawn', excused: true })
    expect(await rental.pushes()).toHaveLength(pushesBefore + 1)
    await rental.atStart()
    expect(await rental.startCheckIn()).toMatchObject(refusedAs('car_withdrawn'))
    await edit(rental.car, { insuranceExpiry: '2028-01-14' })
    expect((await rental.startCheckIn()).status).toBe(200)
  })
})

describe('a command to a car', () => {
  const send = (car, action, more) =>
    world.post(`/admin/cars/${car.id}/command`, manager, { action, reason: 'Wash', ...more })
  const operate = async (car, action) => {
    const { body } = await send(car, action)
    expect(await read(`/lock/commands/${body.id}?waitMs=15000`)).toMatchObject({ state: 'acked' })
  }
  const simulate = async (car, state) => (await world.patch(`/demo/cars/${car.id}`, null, state)).body

  test('needs no booking, lifts the starter block, quiets the theft alert, and is recorded', async () => {
    const { car, station } = await addFleet(world)
    await simulate(car, { ackDelayMs: 0 })
    await eventually(async () => expect((await read(`/admin/cars/${car.id}`)).starter).toBe('blocked'))

    await operate(car, 'unlock')
    expect(await attention('car_open')).toMatchObject([{ place: 'cars', carId: car.id }])
    await simulate(car, { ignition: true, lat: station.lat + 0.02 })
    expect(await simulate(car, { lat: station.lat + 0.03 })).toMatchObject({ locked: false, starterBlocked: false })
    expect(await alertKinds(world)).toEqual([])

    await operate(car, 'lock')
    expect(await attention('car_open')).toEqual([])
    expect(await read(`/admin/cars/${car.id}`)).toMatchObject({
      locked: true,
      state: 'with_staff',
      commands: ['lock', 'unlock'].map((action) => ({ action, state: 'acked', by: 'Fleet Manager', reason: 'Wash' })),
    })
  })

  test('starts no rental, and joins the record of one that is under way', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await operate(rental.car, 'unlock')
    expect((await rental.read()).status).toBe('confirmed')
    await operate(rental.car, 'lock')

    await rental.begin()
    await operate(rental.car, 'lock')
    expect(await read(`/admin${rental.path}`)).toMatchObject({
      status: 'active',
      actions: [{ action: 'lock', reason: 'Wash' }],
    })
  })

  test('is refused with no reason, when late, while another is in flight, and for a deleted car', async () => {
    const { car } = await addFleet(world)
    await simulate(car, { responding: false })
    expect((await send(car, 'lock', { reason: ' ' })).body.fields).toHaveProperty('reason')
    expect(await send(car, 'lock', { validUntil: minutesOn(-1) })).toMatchObject(refusedAs('request_expired'))
    const { body } = await send(car, 'lock')
    expect((await send(car, 'lock')).body.id).toBe(body.id)
    expect(await send(car, 'unlock')).toMatchObject(refusedAs('command_in_flight'))
    expect((await read(`/admin/cars/${car.id}`)).commands).toHaveLength(1)
    await world.delete(`/admin/cars/${car.id}`, manager)
    expect((await send(car, 'lock')).status).toBe(404)
  })

  test('that fails twice raises an alert that leads to the car, as a theft does', async () => {
    const { car } = await addFleet(world)
    await simulate(car, { powerCut: true })
    await simulate(car, { responding: false })
    for (const minutes of [1, 2]) {
      await send(car, 'lock')
      await world.setClock(minutesOn(minutes))
    }
    for (const kind of ['theft', 'unlock_failed']) {
      expect(await attention(kind)).toMatchObject([{ place: 'cars', carId: car.id }])
    }
  })
})

test('the fleet gives each car its state and its last report', async () => {
  const rental = await addRental(world)
  const { station } = rental
  await addCar(world, station, { plate: 'A free' })
  await addCar(world, station, { plate: 'B maintenance', inMaintenance: true })
  await block(await addCar(world, station, { plate: 'C blocked' }), between(1, 3))
  await addCar(world, station, { plate: 'D expired', fitnessExpiry: '2027-01-11' })
  await addCar(world, await addStation(world, { active: false }), { plate: 'E closed' })
  const states = async () => (await read('/admin/fleet')).cars.map(({ state }) => state)

  await rental.atStart()
  expect(await states()).toEqual(['free', 'maintenance', 'blocked', 'no_papers', 'station_closed', 'awaiting_renter'])
  await rental.begin()
  await rental.setCar({ lat: 6.5, lng: -58.25, fuelPercent: 40, odometer: 90_000 })
  expect((await read('/admin/fleet')).cars.at(-1)).toMatchObject({
    state: 'rented',
    lastLat: 6.5,
    positionAt: hoursOn(2),
    fuelPercent: 40,
    odometer: 90_000,
  })
  await rental.atEnd(1)
  expect(await states()).toEqual(['free', 'maintenance', 'free', 'no_papers', 'station_closed', 'overdue'])
})

test('the calendar shows a rental for as long as it really had the car, and no cancelled booking', async () => {
  const rental = await addRental(world)
  await (await addRental(world, { fleet: rental.fleet, ...between(100, 110) })).cancel()
  await block(rental.car, between(150, 170))
  const { id } = rental.booking
  expect(await read('/admin/calendar')).toMatchObject({
    from: '2027-01-12',
    cars: [{ id: rental.car.id }],
    bookings: [{ id, ...between(2, 50), status: 'confirmed', renterName: 'Test Renter' }],
    blocks: [between(150, 170)],
  })
  const friday = () => read('/admin/calendar?from=2027-01-15&days=1')
  expect(await friday()).toMatchObject({ bookings: [], blocks: [] })

  await rental.begin()
  expect((await friday()).bookings).toEqual([])
  await world.setClock(hoursOn(70))
  expect((await friday()).bookings).toMatchObject([{ id, overdue: true, endAt: hoursOn(70) }])
  await rental.finish()
  await world.setClock(hoursOn(80))
  expect((await friday()).bookings).toMatchObject([{ id, status: 'completed', overdue: false, endAt: hoursOn(70) }])
})

test("a car's page has each mark once, with the booking in which it was first made", async () => {
  const rental = await addRental(world)
  const [dent, crack] = ['Dent', 'Crack'].map((note) => ({ x: 0.5, y: 0.2, note }))
  await rental.begin({ damages: [dent] })
  await rental.finish({ damages: [crack, dent] })
  expect((await read(`/admin/cars/${rental.car.id}`)).damages).toMatchObject([
    { ...crack, phase: 'check_out', bookingId: rental.booking.id },
    { ...dent, phase: 'check_in' },
  ])
})

test('a new plate and model reach open bookings, and past ones keep and are found by the old', async () => {
  const past = await addRental(world)
  await past.begin()
  await past.finish()
  const open = await addRental(world, { fleet: past.fleet, ...between(60, 70) })
  const renamed = { plate: 'PZZ 9', model: 'Honda Fit' }
  await edit(past.car, renamed)

  const kept = { plate: past.car.plate, model: past.car.model }
  expect([(await past.read()).car, (await open.read()).car]).toMatchObject([kept, renamed])
  const search = new URLSearchParams({ q: kept.plate, status: 'completed' })
  expect((await read(`/admin/bookings?${search}`)).items).toMatchObject([{ car: kept }])
  const ledger = (await world.get('/admin/ledger.csv', manager)).text.split('\n')
  expect(ledger.find((line) => line.includes(past.booking.id))).toContain(kept.plate)
})

test('a rate of 0 and a longitude without its minus are refused, with the reason', async () => {
  const { car, station } = await addFleet(world)
  const refused = async (path, changes) => (await world.patch(path, manager, changes)).body.fields
  expect(await refused(`/admin/cars/${car.id}`, { hourlyRate: 0, dailyRate: 0, extraKmRate: 0 })).toEqual({
    hourlyRate: expect.stringContaining('above 0'),
    dailyRate: expect.stringContaining('above 0'),
  })
  expect(await refused(`/admin/stations/${station.id}`, { lng: 58.16 })).toEqual({
    lng: expect.stringContaining('minus'),
  })
})
