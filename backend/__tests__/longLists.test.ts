import { sql } from 'drizzle-orm'
import { cars } from '../src/models/cars'
import { addCar, addFleet, addStation, addUser, book } from './support/fixtures'
import { addRental } from './support/rentals'
import { rowsRead, statementsOf } from './support/statements'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

let manager
beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet' })
})

const search = async (query) => (await world.get(`/admin/bookings?${new URLSearchParams(query)}`, manager)).body

test('a booking reads the same in either list as on its own, at each stage and whatever its texts hold', async () => {
  const awkward = 'Zoë "}," \\ \t 🚗'
  const rental = await addRental(world)
  await world.db.update(cars).set({ model: awkward })
  const expectAlike = async (expected) => {
    const booking = await rental.read()
    const listed = await world.get('/bookings', rental.renter)
    expect(booking).toMatchObject({ car: { model: awkward }, ...expected })
    expect([listed.headers['content-type'], listed.body.items]).toEqual(['application/json; charset=utf-8', [booking]])
    expect((await search({})).items).toEqual([{ ...booking, renterName: 'Test Renter' }])
    expect((await world.get(`/admin/bookings/${booking.id}`, manager)).body).toMatchObject(booking)
  }

  await expectAlike({ status: 'confirmed', carState: { locked: true } })
  await rental.begin()
  await expectAlike({ status: 'active', carState: { locked: false } })
  await rental.finish()
  await expectAlike({ status: 'completed', carState: null })
})

test.each(['/staff/attention', '/admin/bookings?q=test+renter&status=open', '/admin/bookings/:id'])(
  '%s takes one statement',
  async (path) => {
    const { booking } = await addRental(world)
    await world.jobs.runDue()
    expect(await statementsOf(() => world.get(path.replace(':id', booking.id), manager))).toHaveLength(1)
  },
)

test('the stations are counted from one reading of the fleet', async () => {
  for (const name of ['Ogle', 'Timehri', 'Linden']) {
    const station = await addStation(world, { name })
    await Promise.all([addCar(world, station), addCar(world, station)])
  }
  await world.db.execute(sql`analyze cars, stations`)
  const [pins] = await statementsOf(() => world.get('/stations', manager))
  expect(await rowsRead(world, pins, 'cars')).toBe(6)
})

test('attention names five silent cars and counts them all', async () => {
  const station = await addStation(world)
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await addCar(world, station, { plate: `PAB ${number}` })
  }
  expect((await world.get('/staff/attention', manager)).body.items[0].message).toBe(
    '6 cars have not reported for 10 minutes: PAB 1, PAB 2, PAB 3, PAB 4, PAB 5, …',
  )
})

describe('with a long history', () => {
  const BOOKINGS = 6000
  const RENTERS = 1200
  const CARS = 30

  const numbered = (count) => Array.from({ length: count }, (_, index) => index + 1)

  /**
   * Booking `n` is the nth latest. It is of renter `n % RENTERS` and of the car PAZ `100 + n % CARS`, and every
   * hundredth is a no-show.
   */
  beforeEach(async () => {
    const fleet = await addFleet(world)
    const { id } = await book(
      world,
      await addUser(world, { firstName: 'Other', email: 'other@mail.test' }),
      fleet.order(),
    )
    await Promise.all(
      numbered(CARS).map((number) =>
        addCar(world, fleet.station, { id: `car${number - 1}`, plate: `PAZ ${99 + number}` }),
      ),
    )
    const copies = async (table, original, count, changes) => {
      const { fields } = await world.db.execute(sql.raw(`select * from ${table} limit 0`))
      const columns = fields.map(({ name }) => `"${name}"`).filter((name) => name !== '"search_text"')
      await world.db.execute(
        sql.raw(`
      insert into ${table} (${columns}) select ${columns.map((name) => `copy.${name}`)}
      from ${table} original, generate_series(1, ${count}) n,
        jsonb_populate_record(original, jsonb_build_object(${changes})) copy
      where original.id = '${original}'`),
      )
    }
    await copies(
      'users',
      manager.id,
      RENTERS,
      "'id', 'user' || n - 1, 'email', 'r' || n - 1 || '@many.test', 'last_name', 'Crowd'",
    )
    await copies(
      'bookings',
      id,
      BOOKINGS,
      `'id', 'past' || n, 'user_id', 'user' || n % ${RENTERS}, 'car_id', 'car' || n % ${CARS}, 'deposit_due_at', null,
      'car_plate', 'PAZ ' || 100 + n % ${CARS}, 'start_at', timestamptz '${minutesOn(0)}' - n * interval '1 hour',
      'status', case n % 100 when 0 then 'no_show' else 'completed' end`,
    )
    await world.db.execute(sql`analyze`)
  })

  test('a search finds the latest matches page by page, whether few renters and cars match or many', async () => {
    for (const [query, matches] of [
      [{ q: 'crowd' }, () => true],
      [{ q: 'ow cr' }, () => true],
      [{ q: 'many crowd test r77@' }, (n) => n % RENTERS === 77],
      [{ q: 'crowd', status: 'no_show' }, (n) => n % 100 === 0],
      [{ q: 'paz 107' }, (n) => n % CARS === 7],
      [{ q: 'paz-11' }, (n) => n % CARS >= 10 && n % CARS < 20],
      [{ q: 'crowd', carId: 'car3' }, (n) => n % CARS === 3],
    ]) {
      const first = await search({ ...query, limit: 3 })
      const second = await search({ ...query, limit: 200, cursor: first.next })
      expect([query, [...first.items, ...second.items].map(({ id }) => id)]).toEqual([
        query,
        numbered(BOOKINGS)
          .filter(matches)
          .slice(0, 203)
          .map((n) => `past${n}`),
      ])
    }
  })

  test('a search reads about as many bookings as it shows', async () => {
    for (const query of [
      {},
      { status: 'open' },
      { status: 'no_show' },
      { status: 'cancelled' },
      { q: 'crowd' },
      { q: 'r77@' },
      { q: 'paz 107' },
      { q: 'nobody' },
    ]) {
      const [statement] = await statementsOf(() => search({ ...query, limit: 10 }))
      expect([query, (await rowsRead(world, statement, 'bookings')) < 250]).toEqual([query, true])
    }
  })

  test('the ledger is exported whole and in order across its batches, though its movements share an instant', async () => {
    await world.db.execute(sql`
      insert into ledger (id, kind, purpose, amount, booking_id, created_at)
      select 'movement' || n, 'charge', 'booking', n, 'past' || n, '2027-01-01T00:00:00.123-04:00'
      from generate_series(1, 2500) n`)
    const lines = (await world.get('/admin/ledger.csv?to=2027-01-01', manager)).text.split('\r\n').slice(1, -1)
    expect(lines).toEqual(
      numbered(2500).map(
        (n) =>
          `2027-01-01 00:00:00,charge,booking,${n},pending,,Test Crowd,PAZ ${100 + (n % CARS)},past${n},movement${n},,`,
      ),
    )
  })
})
