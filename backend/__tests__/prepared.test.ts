import { eq, sql } from 'drizzle-orm'
import { prepared } from '../src/db/prepared'
import { bookings } from '../src/models/bookings'
import { cars } from '../src/models/cars'
import { stations } from '../src/models/stations'
import { users } from '../src/models/users'
import { getCondition, insertInspection } from '../src/queries/inspections'
import { updateUser } from '../src/queries/users'
import { addCar, addFleet, addUser, book } from './support/fixtures'
import { NOW, useWorld } from './support/world'

const world = useWorld()

const bookOneOfTwoCars = async () => {
  const { station, order } = await addFleet(world)
  await addCar(world, station)
  return book(world, await addUser(world), order())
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

test('a prepared statement reads its rows as a plain query does, outer joins included', async () => {
  await bookOneOfTwoCars()

  const rows = await prepared('cars_with_bookings', carsWithBookings)(world, {})

  expect(rows).toEqual(await carsWithBookings(world.db))
  expect(rows).toMatchObject([
    { booking: { createdAt: NOW }, doubled: 24_000 },
    { booking: null, mixed: { bookingId: null }, unreported: { lat: null } },
  ])
})

test('a prepared write takes instants and JSON, and stores null as SQL null', async () => {
  const { id } = await addUser(world)
  const update = prepared('change_user', (db, { card, reviewedAt }) =>
    db.update(users).set({ card, reviewedAt }).where(eq(users.id, id)).returning(),
  )
  const card = { brand: 'Visa', last4: '4242', expiry: '12/35' }

  expect(await update(world, { card, reviewedAt: NOW })).toMatchObject([{ card, reviewedAt: NOW }])
  await update(world, { card: null, reviewedAt: null })
  expect(await world.db.$count(users, sql`card is null and reviewed_at is null`)).toBe(1)
})

test('an update changes just the columns that it is given', async () => {
  const { id } = await addUser(world, { rejectReason: 'Blurred' })

  const changed = await updateUser(world, id, { reviewedAt: NOW, rejectReason: undefined })
  expect(changed).toMatchObject({ reviewedAt: NOW.toISOString(), rejectReason: 'Blurred' })
  expect(await updateUser(world, id, { rejectReason: null })).toMatchObject({
    reviewedAt: NOW.toISOString(),
    rejectReason: null,
  })
})

test('an insert keeps arrays, JSON and defaults, and a JSON read gives them back', async () => {
  const booking = await bookOneOfTwoCars()
  const marks = { photoKeys: ['a,b', '"c"'], damages: [{ x: 0, y: 1, note: '{"' }] }
  const readings = { phase: 'check_in', fuelPercent: 80, odometer: 1, createdAt: NOW }
  const row = { id: 'first', bookingId: booking.id, carId: booking.carId, ...readings, ...marks }

  expect(await insertInspection(world, row)).toMatchObject({ ...row, corrections: [], voided: false })
  expect((await getCondition(world, booking.id)).own).toMatchObject([{ ...marks, createdAt: NOW.toISOString() }])
})
