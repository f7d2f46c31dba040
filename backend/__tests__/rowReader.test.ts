import { eq, sql } from 'drizzle-orm'
import { prepared } from '../src/gateways/database'
import { preparedInsert, preparedWrite } from '../src/gateways/preparedWrite'
import { withRowReader } from '../src/gateways/rowReader'
import { bookings } from '../src/models/bookings'
import { cars, stations } from '../src/models/catalog'
import { inspections } from '../src/models/rentals'
import { users } from '../src/models/users'
import { addCar, addFleet, addUser, book } from './support/fixtures'
import { NOW, useWorld } from './support/world'

const world = useWorld()

const bookOneOfTwoCars = async () => {
  const { station, order } = await addFleet(world)
  await addCar(world, station)
  const renter = await addUser(world)
  return { renter, booking: await book(world, renter, order()) }
}

const carsWithBookings = (db) =>
  db
    .select({
      id: cars.id,
      booking: bookings,
      station: { id: stations.id, lat: stations.lat },
      unreported: { lat: cars.lastLat, plate: cars.plate },
      mixed: { bookingId: bookings.id, model: cars.model },
      deep: { rates: { hourly: cars.hourlyRate } },
      doubled: sql`${cars.dailyRate} * 2`.mapWith(Number),
      named: sql`${bookings.startAt}`.mapWith(bookings.startAt).as('named'),
    })
    .from(cars)
    .innerJoin(stations, eq(stations.id, cars.stationId))
    .leftJoin(bookings, eq(bookings.carId, cars.id))
    .orderBy(cars.seq)

test('a prepared statement reads its rows as Drizzle does, outer joins included', async () => {
  await bookOneOfTwoCars()

  const rows = await prepared('cars_with_bookings', carsWithBookings)(world)

  expect(rows).toEqual(await carsWithBookings(world.db))
  expect(rows).toMatchObject([
    { booking: { createdAt: NOW }, doubled: 24_000 },
    { booking: null, mixed: { bookingId: null }, unreported: { lat: null } },
  ])
})

test('Drizzle hands its rows to our reader', async () => {
  await bookOneOfTwoCars()
  const statement = withRowReader(carsWithBookings(world.db).prepare('spied_on'))
  const read = statement.customResultMapper
  statement.customResultMapper = (rows) => read(rows).length

  expect(await statement.execute()).toBe(2)
})

test('a prepared write changes just the columns that it is given, whichever those are', async () => {
  const { id } = await addUser(world, { rejectReason: 'Blurred' })
  const update = preparedWrite('change_any', users, (db, changes) =>
    db
      .update(users)
      .set(changes)
      .where(eq(users.id, sql.placeholder('id')))
      .returning(),
  )
  const card = { brand: 'Visa', last4: '4242', expiry: '12/35' }

  expect(await update(world, { card, reviewedAt: NOW, rejectReason: undefined }, { id })).toMatchObject([
    { card, reviewedAt: NOW, rejectReason: 'Blurred' },
  ])
  expect(await update(world, { rejectReason: null }, { id })).toMatchObject([
    { card, reviewedAt: NOW, rejectReason: null },
  ])
  await update(world, { card: null, reviewedAt: null }, { id })
  expect(await world.db.$count(users, sql`card is null and reviewed_at is null`)).toBe(1)
})

test('a prepared insert keeps arrays, JSON and defaults', async () => {
  const { booking } = await bookOneOfTwoCars()
  const row = {
    id: 'first',
    bookingId: booking.id,
    carId: booking.carId,
    phase: 'check_in',
    fuelPercent: 80,
    odometer: 1,
    createdAt: NOW,
    photoKeys: ['a,b', '"c"'],
    damages: [{ x: 0, y: 1, note: '{"' }],
  }

  expect(await preparedInsert('insert_any', inspections)(world, row)).toMatchObject([
    { ...row, corrections: [], voided: false },
  ])
})
