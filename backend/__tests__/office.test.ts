import { holidays } from '../src/models/holidays'
import { addApplicant } from './support/accounts'
import { addCar, addFleet, addStation, addUser, book, positionNear, tryToBook } from './support/fixtures'
import { CARDS, keyed, standing } from './support/money'
import { addRental, eventually, refusedAs } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

let manager
beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet', firstName: 'Fleet', lastName: 'Manager' })
  await world.db.insert(holidays).values({ date: '2027-02-23', name: 'Republic Day' })
})

const staffAction = ({ booking }, action, body = {}, headers) =>
  world.post(`/admin/bookings/${booking.id}/${action}`, manager, { reason: 'The renter called', ...body }, headers)
const fileOf = async ({ booking }) => (await world.get(`/admin/bookings/${booking.id}`, manager)).body
const attention = async () => (await world.get('/staff/attention', manager)).body.items
const attentionKinds = async () => {
  await world.cars.reportAll()
  return (await attention()).map((item) => item.kind)
}

describe('search', () => {
  test("finds a booking by its renter's name, email or phone, its plate or its id, however typed", async () => {
    const fleet = await addFleet(world)
    const car = await addCar(world, fleet.station, { plate: 'PAD 4172' })
    const wanted = await book(
      world,
      await addUser(world, { firstName: 'Zoë', lastName: 'Sample', email: 'zs@example.test', phone: '+5926775500' }),
      fleet.order({ carId: car.id }),
    )
    await book(world, await addUser(world), fleet.order())
    const found = async (query) =>
      (await world.get(`/admin/bookings?${new URLSearchParams(query)}`, manager)).body.items.map((item) => item.id)

    for (const q of [' sample  zoë ', 'ZS@example', '+592 677-5500', 'pad-4172', wanted.id.toUpperCase()]) {
      expect([q, await found({ q })]).toEqual([q, [wanted.id]])
    }
    expect(await found({ q: '%' })).toEqual([])
    expect(await found({ q: '' })).toHaveLength(2)
    expect(await found({ carId: car.id, status: 'open' })).toEqual([wanted.id])
    expect(await found({ q: 'sample', status: 'completed' })).toEqual([])
  })

  test('pages through every match once', async () => {
    const fleet = await addFleet(world)
    for (const hour of [2, 3, 4]) {
      const renter = await addUser(world)
      await book(world, renter, fleet.order({ startAt: minutesOn(hour * 60), endAt: minutesOn(hour * 60 + 60) }))
    }
    const first = (await world.get('/admin/bookings?q=renter&limit=2', manager)).body
    const second = (await world.get(`/admin/bookings?q=renter&limit=2&cursor=${first.next}`, manager)).body
    expect([...first.items, ...second.items].map((item) => item.startAt)).toEqual([240, 180, 120].map(minutesOn))
    expect(second.next).toBeNull()
  })
})

test("a booking's file has both inspections, the commands, the ledger and the receipt, and loses the name with the account", async () => {
  const rental = await addRental(world)
  expect(await world.get(`/admin/bookings/${rental.booking.id}/receipt`, manager)).toMatchObject(
    refusedAs('not_closed'),
  )
  await rental.begin()
  await rental.finish()
  expect(await fileOf(rental)).toMatchObject({
    renterName: 'Test Renter',
    condition: { checkIn: { phase: 'check_in' }, checkOut: { phase: 'check_out' } },
    commands: [{ action: 'unlock', sentBy: 'Test Renter', position: rental.position }, { action: 'lock' }],
    ledger: [{ kind: 'charge', amount: 33_630 }, { kind: 'hold' }, { kind: 'release', state: 'succeeded' }],
    receipt: { total: 33_630 },
  })
  expect((await world.delete('/me', rental.renter)).status).toBe(204)
  expect(JSON.stringify(await fileOf(rental))).not.toContain('Renter')
  expect((await world.get('/admin/bookings', manager)).body.items).toMatchObject([{ renterName: null }])
  expect((await world.get(`/admin/bookings/${rental.booking.id}/receipt`, manager)).body).toMatchObject({
    renterName: null,
    total: 33_630,
  })
})

describe('staff actions', () => {
  test('cancelling refunds in full even at the last minute, needs a reason, and is recorded', async () => {
    const rental = await addRental(world)
    await rental.atStart(10)
    expect((await staffAction(rental, 'cancel', { reason: '  ' })).body.fields).toHaveProperty('reason')
    expect((await staffAction(rental, 'cancel')).body).toMatchObject({
      status: 'cancelled',
      finalTotal: 0,
      actions: [{ action: 'cancel', reason: 'The renter called', by: 'Fleet Manager' }],
    })
    expect(standing(world)).toEqual({ paid: 0, held: 0 })
    expect(await staffAction(rental, 'cancel')).toMatchObject(refusedAs('wrong_state'))
    expect((await fileOf(rental)).actions).toHaveLength(1)
  })

  test('nothing closes or moves a booking while its car may be opening', async () => {
    const rental = await addRental(world)
    const other = await addCar(world, rental.station)
    await rental.atStart()
    await rental.checkIn()
    await rental.setCar({ responding: false })
    await rental.ask('unlock')
    expect(await staffAction(rental, 'cancel')).toMatchObject(refusedAs('command_in_flight'))
    expect(await staffAction(rental, 'move', { carId: other.id })).toMatchObject(refusedAs('command_in_flight'))
    expect(await world.post(`/admin/users/${rental.renter.id}/suspend`, manager, { reason: 'Fraud' })).toMatchObject(
      refusedAs('command_in_flight'),
    )
  })

  test("staff open a car for its renter within the booking's time only", async () => {
    const rental = await addRental(world)
    expect(await staffAction(rental, 'command', { action: 'unlock' })).toMatchObject(refusedAs('wrong_state'))
    await rental.atStart()
    expect((await staffAction(rental, 'command', { action: 'unlock' })).body.commands).toMatchObject([
      { sentBy: 'Fleet Manager', position: null },
    ])
    await eventually(async () => expect((await rental.read()).status).toBe('active'))
    await staffAction(rental, 'command', { action: 'lock' })
    await eventually(async () => expect((await fileOf(rental)).commands[1].state).toBe('acked'))
    expect((await rental.simulated()).locked).toBe(true)
  })

  test('a car opened after its rental needs attention until it is locked, and is never opened on its next renter', async () => {
    const rental = await addRental(world)
    await rental.begin()
    await rental.finish()
    await staffAction(rental, 'command', { action: 'unlock' })
    await eventually(async () => expect(await attentionKinds()).toEqual(['car_open']))
    await staffAction(rental, 'command', { action: 'lock' })
    await eventually(async () => expect(await attentionKinds()).toEqual([]))
    await (await addRental(world, { fleet: rental.fleet, startAt: minutesOn(200), endAt: minutesOn(260) })).begin()
    expect(await staffAction(rental, 'command', { action: 'unlock' })).toMatchObject(refusedAs('car_not_back'))
  })

  test('a move keeps the price, frees the first car, asks for a new check-in and tells the renter', async () => {
    const rental = await addRental(world)
    const station = await addStation(world, { name: 'Ogle' })
    const other = await addCar(world, station, { dailyRate: 30_000, plate: 'PAE 77' })
    await rental.atStart(-15)
    await rental.checkIn()
    expect((await staffAction(rental, 'move', { carId: other.id })).body).toMatchObject({
      carId: other.id,
      stationId: station.id,
      quotedTotal: 33_630,
      checkedInAt: null,
      excused: true,
      condition: { checkIn: null },
    })
    expect((await rental.mail()).at(-1).text).toContain('PAE 77')
    const newcomer = await addUser(world)
    expect(await tryToBook(world, newcomer, rental.fleet.order({ carId: other.id }))).toMatchObject(
      refusedAs('car_unavailable'),
    )
    await book(world, newcomer, rental.fleet.order())
  })

  test('a move to a car that is taken, in maintenance, unknown or the same changes nothing', async () => {
    const rental = await addRental(world)
    const taken = await addCar(world, rental.station)
    await book(world, await addUser(world), rental.fleet.order({ carId: taken.id }))
    for (const car of [taken, await addCar(world, rental.station, { inMaintenance: true })]) {
      expect(await staffAction(rental, 'move', { carId: car.id })).toMatchObject(refusedAs('car_unavailable'))
    }
    for (const carId of ['unknown', rental.car.id]) {
      expect((await staffAction(rental, 'move', { carId })).body.fields).toHaveProperty('carId')
    }
    expect(await fileOf(rental)).toMatchObject({ carId: rental.car.id, actions: [] })
  })

  test('completing charges the time and the kilometres that staff confirm', async () => {
    const rental = await addRental(world)
    expect(await staffAction(rental, 'complete')).toMatchObject(refusedAs('wrong_state'))
    await rental.setCar({ odometer: 20_000 })
    await rental.begin()
    await rental.atEnd(61)
    expect((await staffAction(rental, 'complete', { kmEnd: 19_999 })).body.fields).toHaveProperty('kmEnd')
    expect((await staffAction(rental, 'complete', { kmEnd: 20_480 })).body).toMatchObject({
      status: 'completed',
      finalTotal: 40_926,
    })
    expect(standing(world)).toEqual({ paid: 40_926, held: 0 })
  })

  test('kilometres that only the renter gave are neither dropped nor charged unseen', async () => {
    const rental = await addRental(world)
    await rental.begin()
    await rental.setCar({ odometer: null })
    await rental.atEnd()
    await rental.end()
    await rental.inspect('check_out', { odometer: 20_480 })
    expect((await staffAction(rental, 'complete')).body.fields).toHaveProperty('kmEnd')
  })

  test('completing refuses an impossible figure, and a charge that staff were not shown', async () => {
    const rental = await addRental(world)
    await rental.setCar({ odometer: 20_000 })
    await rental.begin()
    await rental.atEnd(1)
    expect((await staffAction(rental, 'complete', { kmEnd: 202_600 })).body.fields.kmEnd).toContain('182,600 km')
    expect(await staffAction(rental, 'complete', { kmEnd: 20_260, expectedCharge: 0 })).toMatchObject(
      refusedAs('price_changed', { message: expect.stringContaining('GY$2,622') }),
    )
    expect(standing(world).paid).toBe(33_630)
    await staffAction(rental, 'complete', { kmEnd: 20_260, expectedCharge: 2622 })
    expect(standing(world)).toEqual({ paid: 36_252, held: 0 })
  })

  test('a rental that is made free stays open to its renter, and costs nothing however it comes back', async () => {
    const rental = await addRental(world)
    await rental.setCar({ odometer: 20_000 })
    expect(await staffAction(rental, 'waive')).toMatchObject(refusedAs('wrong_state'))
    await rental.begin()
    await rental.moveCar(25_000)
    rental.position = positionNear(rental.station, 25_000)
    expect(await staffAction(rental, 'cancel', { expectedStatus: 'confirmed' })).toMatchObject(refusedAs('wrong_state'))

    expect((await staffAction(rental, 'waive')).body).toMatchObject({ status: 'active', waived: true })
    expect(await rental.pushes()).toContain('This rental is now free')
    await rental.operate('lock')
    await rental.operate('unlock')

    await rental.atEnd(90)
    await rental.moveCar(0)
    rental.position = positionNear(rental.station)
    await rental.setCar({ odometer: 21_000 })
    expect(await rental.finish({ odometer: 21_000 })).toMatchObject({ status: 'completed', finalTotal: 0 })
    expect(standing(world)).toEqual({ paid: 0, held: 0 })
  })

  test('an unlock that was held up on its way is not sent', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    const late = await staffAction(rental, 'command', { action: 'unlock', validUntil: rental.fromStart(-1) })
    expect(late).toMatchObject(refusedAs('request_expired'))
    expect(await rental.commands()).toEqual([])
  })

  test('a part is refunded once for each key, and never more than was paid', async () => {
    const rental = await addRental(world)
    await rental.begin()
    await rental.finish()
    const key = keyed()
    await staffAction(rental, 'refund', { amount: 5700 }, key)
    expect((await staffAction(rental, 'refund', { amount: 5700 }, key)).body).toMatchObject({
      finalTotal: 27_930,
      receipt: { total: 27_930 },
      actions: [{ action: 'refund' }],
    })
    expect((await staffAction(rental, 'refund', { amount: 27_931 }, keyed())).body.fields).toHaveProperty('amount')
    expect(standing(world).paid).toBe(27_930)
  })

  test('suspension refunds what is confirmed, bars new bookings, lets an active rental finish, and can be lifted', async () => {
    const rental = await addRental(world)
    const later = rental.fleet.order({ startAt: minutesOn(5000), endAt: minutesOn(5060) })
    const upcoming = await book(world, rental.renter, later)
    await rental.begin()
    const change = (action, id = rental.renter.id) =>
      world.post(`/admin/users/${id}/${action}`, manager, { reason: 'Licence queried' })

    expect((await change('suspend')).status).toBe(204)
    expect(await change('suspend', manager.id)).toMatchObject(refusedAs('wrong_state'))
    expect(await fileOf({ booking: upcoming })).toMatchObject({
      status: 'cancelled',
      finalTotal: 0,
      actions: [{ action: 'suspend' }],
    })
    expect(await tryToBook(world, rental.renter, later)).toMatchObject(refusedAs('not_approved'))
    expect((await rental.finish()).status).toBe('completed')
    expect(standing(world)).toEqual({ paid: 33_630, held: 0 })

    expect((await change('reinstate')).status).toBe(204)
    await book(world, rental.renter, later)
  })

  test('lifting a suspension does not approve an account that was never approved', async () => {
    const applicant = await addApplicant(world)
    for (const action of ['suspend', 'reinstate']) {
      await world.post(`/admin/users/${applicant.id}/${action}`, manager, { reason: 'Checked' })
    }
    expect((await world.get('/me', applicant)).body.status).toBe('pending')
  })
})

describe('needs attention', () => {
  test('is empty when all is well, and asks for holidays from December', async () => {
    await addRental(world)
    expect(await attentionKinds()).toEqual([])
    await world.setClock('2027-12-01T00:00:00-04:00')
    expect(await attention()).toMatchObject([{ kind: 'no_holidays', message: expect.stringContaining('2028') }])
  })

  test('shows a review once it is past its target', async () => {
    await addApplicant(world)
    await world.setClock('2027-01-12T17:00:00-04:00')
    expect(await attentionKinds()).toEqual([])
    for (const now of ['2027-01-12T17:01:00-04:00', '2027-01-20T09:00:00-04:00']) {
      await world.setClock(now)
      expect(await attention()).toMatchObject([{ kind: 'reviews_overdue', message: '1 review is past its target.' }])
    }
  })

  test('shows a silent car, and the renter for whom it did not open until they have another', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await rental.checkIn()
    await rental.setCar({ responding: false })
    await rental.ask('unlock')
    await rental.wait(600)
    expect(await attentionKinds()).toEqual(expect.arrayContaining(['renter_waiting', 'cars_silent']))

    await staffAction(rental, 'move', { carId: (await addCar(world, rental.station)).id })
    expect(await attentionKinds()).not.toContain('renter_waiting')
  })

  test('shows an overdue car, and then the balance that its return left', async () => {
    const rental = await addRental(world, { card: CARDS.bookingOnly })
    await rental.begin()
    await rental.atEnd(1)
    expect(await attentionKinds()).toEqual(['car_overdue'])
    await rental.finish()
    expect(await attention()).toMatchObject([
      { kind: 'balance_due', bookingId: rental.booking.id, message: expect.stringContaining('GY$2,622') },
    ])
  })

  test('shows the bookings of a car that is put into maintenance', async () => {
    const rental = await addRental(world)
    await world.patch(`/admin/cars/${rental.car.id}`, manager, { status: 'maintenance' })
    expect(await attention()).toMatchObject([{ kind: 'car_withdrawn', bookingId: rental.booking.id }])
  })

  test('an event stays until it is dismissed', async () => {
    const rental = await addRental(world)
    await rental.begin()
    await rental.end()
    await rental.wait(30 * 60)
    const [event] = await attention()
    expect(event).toMatchObject({ kind: 'unfinished_return', dismissible: true })
    await world.post(`/staff/attention/${event.id}/dismiss`, manager)
    expect(await attentionKinds()).toEqual([])
  })
})

describe('the ledger as CSV', () => {
  const rows = async (query = '') =>
    (await world.get(`/admin/ledger.csv${query}`, manager)).text.split('\r\n').slice(1, -1)

  test.each(['=SUM(A1)', '+1', '-1', '@cell'])('keeps the name %s as text', async (firstName) => {
    await book(world, await addUser(world, { firstName, lastName: 'a,"b"' }), (await addFleet(world)).order())
    expect((await rows())[0]).toContain(`,33630,succeeded,,"'${firstName} a,""b""",`)
  })

  test('takes whole days in Guyana, at both ends', async () => {
    const fleet = await addFleet(world)
    await world.setClock('2027-01-12T23:59:59-04:00')
    await book(world, await addUser(world), fleet.order({ startAt: minutesOn(2000), endAt: minutesOn(2060) }))
    expect(await rows('?from=2027-01-12&to=2027-01-12')).toEqual([
      expect.stringMatching(/^2027-01-12 23:59:59,charge,/),
      expect.stringContaining('hold'),
    ])
    expect(await rows('?from=2027-01-13')).toEqual([])
    expect((await world.get('/admin/ledger.csv?from=2027-01-13&to=2027-01-12', manager)).status).toBe(400)
  })
})
