import {
  addMs,
  ATTEMPT_STATES,
  attemptLapsed,
  barePlate,
  BOOKING_STATUSES,
  CAR_SILENT_MS,
  CAR_PROBLEMS,
  carProblem,
  COMMAND_MS,
  DAY_MS,
  fullName,
  guyanaDate,
  hasTheCar,
  hasTimedOut,
  isAttemptOpen,
  isCarBack,
  isDriving,
  isOpen,
  isOverdue,
  isSilent,
  licenseExpiresSoon,
  papersCover,
} from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { attempts, isAttemptOpenSql } from '../src/models/attempts'
import { bookings } from '../src/models/bookings'
import { barePlateSql, cars } from '../src/models/cars'
import { lockCommands } from '../src/models/commands'
import { stations } from '../src/models/stations'
import { users } from '../src/models/users'
import { availabilityArgs, carMissing, carOnSale, carProblemSql } from '../src/queries/availability'
import { licenseExpiresSoonSql } from '../src/queries/licenses'
import {
  attemptLapsedSql,
  hasTheCarSql,
  hasTimedOutSql,
  isCarBackSql,
  isDrivingSql,
  isOpenSql,
  isOverdueSql,
  isSilentSql,
  papersCoverSql,
} from '../src/queries/rules'
import { fullNameSql } from '../src/queries/users'
import { newId } from '../src/utils/ids'
import { addCar, addFleet, addStation, addUser } from './support/fixtures'
import { NOW, useWorld } from './support/world'

const world = useWorld()

/** A millisecond before, at and after each of these distances from now. */
const around = (...offsetsMs) => offsetsMs.flatMap((ms) => [-1, 0, 1].map((nudge) => addMs(NOW, ms + nudge)))

const combinations = (choices) =>
  Object.entries(choices).reduce(
    (rows, [name, values]) => rows.flatMap((row) => values.map((value) => ({ ...row, [name]: value }))),
    [{}],
  )

/** The SQL must choose the same rows as the function, and the rows must include both outcomes. */
const expectAgreement = async (table, condition, rule) => {
  const all = await world.db.select().from(table).orderBy(table.id)
  const chosen = await world.db.select().from(table).where(condition).orderBy(table.id)
  const others = await world.db
    .select()
    .from(table)
    .where(sql`not (${condition})`)
  expect(chosen).toEqual(all.filter((row) => rule(row, all)))
  expect([chosen.length > 0, others.length > 0, chosen.length + others.length]).toEqual([true, true, all.length])
}

describe('of bookings', () => {
  // Each state has a car of its own, on which another booking waits.
  beforeEach(async () => {
    const { station, plan } = await addFleet(world)
    const common = { stationId: station.id, protectionPlanId: plan.id, terms: {}, quotedTotal: 0, depositState: 'none' }
    const times = { startAt: new Date(0), endAt: NOW, createdAt: NOW }
    const states = combinations({ status: BOOKING_STATUSES, endAt: around(0), actualEndAt: [null, NOW] })
    for (const state of [...states, { status: 'active', actualEndAt: NOW, odometerInDoubt: true }]) {
      const { id: carId } = await addCar(world, station)
      await world.db.insert(bookings).values([
        { ...common, ...times, id: newId(), carId, ...state },
        { ...common, ...times, id: newId(), carId, status: 'confirmed' },
      ])
    }
  })

  const activeOn = ({ carId }, all) => all.find((other) => other.carId === carId && hasTheCar(other)) ?? null

  test.each([
    ['open', isOpenSql, (booking) => isOpen(booking.status)],
    ['has the car', hasTheCarSql, hasTheCar],
    ['driving', isDrivingSql, isDriving],
    ['overdue', isOverdueSql(NOW), (booking) => isOverdue(booking, NOW)],
    ['the car is back', isCarBackSql, (booking, all) => isCarBack(booking, activeOn(booking, all))],
  ])('%s', (_rule, condition, rule) => expectAgreement(bookings, condition, rule))
})

test('whether a car can serve a booking, and whether it is offered for the same start', async () => {
  const { station: open, plan } = await addFleet(world)
  const closed = await addStation(world, { active: false })
  const common = { protectionPlanId: plan.id, terms: {}, quotedTotal: 0, depositState: 'none', createdAt: NOW }
  const rentals = combinations({ status: ['active'], endAt: around(0), actualEndAt: [null, NOW] })
  const states = [
    {},
    { archived: true },
    { inMaintenance: true },
    { stationId: closed.id },
    { awaySince: NOW },
    { suspectedSince: NOW },
  ]
  const wanted = combinations({ stationId: [open.id, closed.id], startAt: around(0, DAY_MS) })
  const facts = new Map()
  for (const { state, rental } of combinations({ state: states, rental: [null, ...rentals] })) {
    const car = await addCar(world, open, state)
    const row = (more) => ({
      ...common,
      id: newId(),
      carId: car.id,
      status: 'confirmed',
      endAt: addMs(NOW, 2 * DAY_MS),
      ...more,
    })
    const activeBooking = rental && row({ stationId: open.id, startAt: new Date(0), ...rental })
    await world.db.insert(bookings).values([...wanted.map(row), ...(activeBooking ? [activeBooking] : [])])
    facts.set(car.id, { ...car, stationOpen: car.stationId === open.id, activeBooking })
  }

  const judged = await world.db
    .select({ booking: bookings, problem: carProblemSql(NOW) })
    .from(bookings)
    .innerJoin(cars, eq(cars.id, bookings.carId))
    .innerJoin(stations, eq(stations.id, bookings.stationId))
    .where(eq(bookings.status, 'confirmed'))
  const problems = judged.map(({ problem }) => problem)
  expect(problems).toEqual(judged.map(({ booking }) => carProblem(facts.get(booking.carId), booking, NOW)))
  expect(new Set(problems)).toEqual(new Set([null, ...CAR_PROBLEMS]))

  for (const startAt of [addMs(NOW, 1), ...around(DAY_MS)]) {
    const offered = await world.db
      .select({ id: cars.id })
      .from(cars)
      .innerJoin(stations, eq(stations.id, cars.stationId))
      .where(sql`${carOnSale} and not ${carMissing(availabilityArgs({ startAt }, NOW))}`)
      .orderBy(cars.seq)
    const fit = [...facts.values()].filter((car) => !carProblem(car, { stationId: car.stationId, startAt }, NOW))
    expect(offered.filter(({ id }) => facts.has(id))).toEqual(fit.map(({ id }) => ({ id })))
  }
})

test('papers that cover a time', async () => {
  const station = await addStation(world)
  const dates = [null, '2027-01-11', '2027-01-12', '2027-01-13']
  for (const papers of combinations({ insuranceExpiry: dates, fitnessExpiry: dates, revenueLicenseExpiry: dates })) {
    await addCar(world, station, papers)
  }
  for (const until of ['2027-01-13T00:00:00.000-04:00', '2027-01-13T00:00:00.001-04:00']) {
    await expectAgreement(cars, papersCoverSql(until), (car) => papersCover(car, until))
  }
})

test('a silent car', async () => {
  const station = await addStation(world)
  for (const reportedAt of [null, ...around(-CAR_SILENT_MS, 0, CAR_SILENT_MS)]) {
    await addCar(world, station, { reportedAt })
  }
  await expectAgreement(cars, isSilentSql(NOW), (car) => isSilent(car.reportedAt, NOW))
})

test('a command that has timed out, or is dated ahead of a clock that was set back', async () => {
  const { car } = await addFleet(world)
  const command = (sentAt) => ({ id: newId(), carId: car.id, action: 'lock', state: 'failed', sentAt })
  await world.db.insert(lockCommands).values(around(-COMMAND_MS, 0, COMMAND_MS).map(command))
  await expectAgreement(lockCommands, hasTimedOutSql(NOW), ({ sentAt }) => hasTimedOut(sentAt, NOW))
})

test('an attempt that is open, and one that has lapsed', async () => {
  const { id: userId } = await addUser(world)
  const attempt = (state) => ({ id: newId(), userId, key: newId(), fingerprint: '', steps: [], ...state })
  await world.db.insert(attempts).values(combinations({ state: ATTEMPT_STATES, lapsesAt: around(0) }).map(attempt))
  await expectAgreement(attempts, isAttemptOpenSql, isAttemptOpen)
  await expectAgreement(attempts, attemptLapsedSql(NOW), (row) => attemptLapsed(row, NOW))
})

test('a licence that expires soon', async () => {
  for (const days of [-1, 0, 1, 29, 30, 31]) {
    await addUser(world, { licenseExpiry: guyanaDate(addMs(NOW, days * DAY_MS)) })
  }
  await expectAgreement(users, licenseExpiresSoonSql(NOW), (user) => licenseExpiresSoon(user.licenseExpiry, NOW))
})

test('the spelling of a plate', async () => {
  const station = await addStation(world)
  for (const plate of ['PAB 1234', 'PAC-12-34', 'PAD1234', 'H - 1 2', 'CD.7/É']) {
    await addCar(world, station, { plate })
  }
  const rows = await world.db.select({ plate: cars.plate, bare: barePlateSql(cars.plate) }).from(cars)
  expect(rows.map(({ bare }) => bare)).toEqual(rows.map(({ plate }) => barePlate(plate)))
})

test('a full name', async () => {
  const user = await addUser(world, { firstName: 'Zoë Ann', lastName: "d'Andrade" })
  expect(await world.db.select({ name: fullNameSql }).from(users)).toEqual([{ name: fullName(user) }])
})
