import { applyDeadlinesTo } from '../src/services/rentals/deadlines'
import { addCar, addStation, addUser, book, positionNear, tryToBook } from './support/fixtures'
import { keyed, moved, standing } from './support/money'
import { addRental, alertKinds } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const DAY = 24 * 60
const SURINAME_FERRY = { lat: 5.7745, lng: -57.1698 }

let rental, fleet, manager

// The manual's 48 hours, from Thursday at 9:00.
beforeEach(async () => {
  rental = await addRental(world, { startAt: minutesOn(2 * DAY), endAt: minutesOn(4 * DAY) })
  fleet = rental.fleet
  manager = await addUser(world, { role: 'fleet' })
})

const editCar = (changes, { id } = fleet.car) => world.patch(`/admin/cars/${id}`, manager, changes)
const editStation = (changes) => world.patch(`/admin/stations/${fleet.station.id}`, manager, changes)
const withdraw = (car) => editCar({ status: 'maintenance' }, car)
const reportTwice = async ({ lat, lng }) => {
  await rental.setCar({ lat, lng })
  await rental.wait(60)
}
const stationAt = (metres) =>
  addStation(world, { name: `${metres} m north`, lat: positionNear(fleet.station, metres).lat })
const subjects = async () => (await rental.mail()).map(({ subject }) => subject)
const attention = async () =>
  (await world.get('/staff/attention', manager)).body.items.filter(({ bookingId }) => bookingId === rental.booking.id)

const FAILURES = [
  ['put into maintenance', 'withdrawn', withdraw, () => editCar({ status: 'available' })],
  [
    'moved to another station',
    'withdrawn',
    async () => editCar({ stationId: (await stationAt(35_000)).id }),
    () => editCar({ stationId: fleet.station.id }),
  ],
  [
    'at a station that is switched off',
    'withdrawn',
    () => editStation({ active: false }),
    () => editStation({ active: true }),
  ],
  ['on the Suriname ferry', 'away', () => reportTwice(SURINAME_FERRY), () => reportTwice(fleet.station)],
  ['deleted', 'withdrawn', () => world.delete(`/admin/cars/${fleet.car.id}`, manager), null],
]

describe('a day ahead, a booked car is', () => {
  beforeEach(() => rental.atStart(-DAY + 10))

  test.each(FAILURES)(
    '%s: the renter is told, it is not sold, it does not open, and there is no fee',
    async (_how, carProblem, fail) => {
      await fail()
      expect(await rental.pushes()).toEqual(['Your car is not available'])
      expect(await subjects()).toContain('Your Toyota Axio is not available')
      expect(await rental.read()).toMatchObject({ carProblem, excused: true, carState: null })
      const soon = { startAt: rental.fromStart(-600).toISOString(), endAt: rental.fromStart(-540).toISOString() }
      const { items = [] } = (await world.get(`/stations/${fleet.station.id}/cars?${new URLSearchParams(soon)}`)).body
      expect(items).toEqual([])

      const code = carProblem === 'away' ? 'car_not_back' : 'car_withdrawn'
      for (const minutes of [-15, 10, 600]) {
        await rental.atStart(minutes)
        expect([(await rental.startCheckIn()).body.code, (await rental.send('unlock')).body.code]).toEqual([code, code])
      }
      expect(await rental.pushes()).toEqual(['Your car is not available'])
      await rental.atEnd()
      expect(await rental.read()).toMatchObject({ status: 'cancelled', finalTotal: 0, carProblem: null })
      expect(standing(world)).toEqual({ paid: 0, held: 0 })
    },
  )

  test.each(FAILURES.slice(0, -1))(
    '%s, and then put right: the renter is told that too, and it opens',
    async (_how, carProblem, fail, mend) => {
      await fail()
      await world.jobs.runDue()
      await mend()
      const news = carProblem === 'away' ? 'is back' : 'is available again'
      expect(await rental.pushes()).toEqual(['Your car is not available', `Your car ${news}`])
      expect((await rental.lastPush()).body).toContain('Pick it up by Thu 14 Jan, 9:30 AM')
      expect(await subjects()).toContain(`Your Toyota Axio ${news}`)
      expect(await rental.read()).toMatchObject({ carProblem: null, excused: false })
      await rental.begin()
    },
  )
})

test('a car that is away is sold for no start in the next 24 hours', async () => {
  await reportTwice(SURINAME_FERRY)
  const from = async (minutes) =>
    (
      await tryToBook(
        world,
        await addUser(world),
        fleet.order({ startAt: minutesOn(minutes), endAt: minutesOn(minutes + 60) }),
      )
    ).body
  expect((await world.get('/stations')).body.items).toMatchObject([{ availableCars: 0 }])
  expect((await from(DAY)).code).toBe('car_unavailable')
  expect((await from(DAY + 1)).status).toBe('confirmed')
  expect(await rental.pushes()).toEqual([])
})

test('withdrawn after check-in, the car does not open and cancelling is free, though no job has run', async () => {
  await rental.atStart(-10)
  await rental.checkIn()
  await withdraw()
  expect((await rental.read()).excused).toBe(true)
  expect((await rental.send('unlock')).body.code).toBe('car_withdrawn')
  expect([(await rental.cancel()).body.finalTotal, await rental.commands()]).toEqual([0, []])
})

test('cancelling is free from the instant that the car is withdrawn', async () => {
  await rental.atStart(-30)
  await withdraw()
  expect((await rental.cancel()).body.finalTotal).toBe(0)
})

test('put right only within the last hour, it leaves the renter excused, as they may have made other plans', async () => {
  await withdraw()
  await rental.atStart(-59)
  await editCar({ status: 'available' })
  expect((await rental.lastPush()).body).toContain('You can still cancel for a full refund')
  await rental.atStart(120)
  expect((await rental.cancel()).body).toMatchObject({ status: 'cancelled', finalTotal: 0 })
})

test('a rental that is under way goes on when its car is withdrawn', async () => {
  await rental.begin()
  await withdraw()
  expect(await rental.pushes()).not.toContain('Your car is not available')
  await rental.operate('lock')
  await rental.operate('unlock')
})

describe('another car', () => {
  const page = async (query = '') => (await world.get(`${rental.path}/replacements${query}`, rental.renter)).body
  const offered = async () => (await page()).items.map(({ id }) => id)
  const take = async ({ id }, more, key) =>
    (await world.post(`${rental.path}/replace`, rental.renter, { carId: id, ...more }, key)).body
  const failToUnlock = async () => {
    await rental.atStart()
    await rental.checkIn()
    await rental.setCar({ responding: false })
    await rental.ask('unlock')
    await rental.wait(20)
  }

  test('is for nobody whose car is fine, and for no stranger', async () => {
    const spare = await addCar(world, fleet.station)
    expect([await offered(), (await take(spare)).code]).toEqual([[], 'wrong_state'])
    await withdraw()
    expect((await world.get(`${rental.path}/replacements`, manager)).status).toBe(404)
    expect((await world.post(`${rental.path}/replace`, manager, { carId: spare.id })).status).toBe(404)
  })

  test('is one of the free cars with enough seats, nearest first', async () => {
    const far = await addCar(world, await stationAt(9000), { seats: 7 })
    const near = await addCar(world, await stationAt(800))
    const here = await addCar(world, fleet.station)
    const unfit = [
      fleet.car,
      await addCar(world, fleet.station),
      await addCar(world, fleet.station, { seats: 4 }),
      await addCar(world, fleet.station, { inMaintenance: true }),
      await addCar(world, fleet.station, { archived: true }),
      await addCar(world, await addStation(world, { active: false })),
    ]
    await book(
      world,
      await addUser(world),
      fleet.order({ carId: unfit[1].id, startAt: minutesOn(4 * DAY - 1), endAt: minutesOn(5 * DAY) }),
    )
    await withdraw()

    const { items, next } = await page('?limit=2')
    expect(items).toMatchObject([
      { id: here.id, distanceM: 0 },
      { id: near.id, distanceM: 800, station: { name: '800 m north' } },
    ])
    expect(await page(`?cursor=${next}`)).toMatchObject({ items: [{ id: far.id }], next: null })
    for (const car of unfit) {
      expect((await take(car)).code).toBe('car_unavailable')
    }
    expect((await take(far, { stationId: fleet.station.id })).code).toBe('car_unavailable')
    expect((await take({ id: 'none' })).fields).toHaveProperty('carId')

    // Should the larger car fail too, those of the size that was booked are offered again.
    expect(await take(far)).toMatchObject({ carId: far.id, stationId: far.stationId })
    await withdraw(far)
    expect(await offered()).toEqual([near.id, here.id])
  })

  test('after a failed unlock is taken once, at the price paid, with a fresh check-in; added time is at its rates', async () => {
    const dearer = await addCar(world, fleet.station, { hourlyRate: 4000, dailyRate: 20_000, kmPerDayIncluded: 100 })
    await addCar(world, fleet.station)
    await failToUnlock()
    const before = await moved(world)
    const key = keyed()
    const answers = [
      ...(await Promise.all([take(dearer, {}, key), take(dearer, {}, keyed()), take(dearer)])),
      await take(dearer, {}, key),
    ]
    for (const answer of answers) {
      expect(answer).toMatchObject({
        carId: dearer.id,
        quotedTotal: 33_630,
        kmAllowed: 450,
        checkedInAt: null,
        excused: true,
        carReplaced: true,
      })
    }
    expect([await moved(world), await offered(), await attention()]).toEqual([before, [], []])
    expect((await subjects()).filter((subject) => subject === 'Your booking has a different car')).toHaveLength(1)
    expect((await rental.send('unlock')).body.code).toBe('check_in_incomplete')

    await rental.atStart(120)
    await rental.checkIn()
    await rental.operate('unlock')
    const extension = { endAt: minutesOn(5 * DAY), expectedTotal: 58_140 }
    expect((await world.post(`${rental.path}/extend`, rental.renter, extension, keyed())).body.kmAllowed).toBe(550)
    expect((await rental.finish()).finalTotal).toBe(58_140)
  })

  test('taken just after a sweep listed the booking is no failure of that sweep', async () => {
    await withdraw()
    await take(await addCar(world, fleet.station))
    expect(await applyDeadlinesTo(world.deps, rental.booking)).toBe(false)
  })

  test('is never the one that failed to open', async () => {
    const spare = await addCar(world, fleet.station)
    await failToUnlock()
    await take(spare)
    await withdraw(spare)
    expect(await offered()).toEqual([])
  })

  test('may be their own, at the station to which it was moved', async () => {
    const station = await stationAt(50)
    await editCar({ stationId: station.id })
    expect(await offered()).toEqual([fleet.car.id])
    expect(await take(fleet.car)).toMatchObject({ stationId: station.id, carProblem: null })
  })

  test('goes to one of two who want it at once', async () => {
    const spare = await addCar(world, fleet.station)
    const rival = await addUser(world)
    await withdraw()
    const { startAt, endAt } = rental.booking
    const [taken, { body }] = await Promise.all([
      take(spare),
      tryToBook(world, rival, fleet.order({ carId: spare.id, startAt, endAt })),
    ])
    expect([taken, body].map(({ code, status }) => code ?? status).sort()).toEqual(['car_unavailable', 'confirmed'])
  })

  test('given by staff in place of one that is not back leaves no alarm', async () => {
    const late = await addRental(world, { fleet, endAt: rental.booking.startAt })
    await late.begin()
    await rental.atStart(5)
    expect(await attention()).not.toEqual([])
    const move = { carId: (await addCar(world, fleet.station)).id, reason: 'Not back' }
    expect((await world.post(`/admin${rental.path}/move`, manager, move)).status).toBe(200)
    await rental.atStart(45)
    expect([await attention(), await offered()]).toEqual([[], []])
    expect(await alertKinds(world)).not.toContain('next_renter_at_risk')
    expect(await rental.pushes()).toEqual(['Your car is not back', 'Your booking has a different car'])
  })
})
