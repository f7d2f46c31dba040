import { cars } from '../../src/models/cars'
import { extras } from '../../src/models/extras'
import { protectionPlans } from '../../src/models/protectionPlans'
import { stations } from '../../src/models/stations'
import { users } from '../../src/models/users'
import { hashPassword } from '../../src/services/accounts/passwords'
import { startSession } from '../../src/services/accounts/sessions'
import { newId } from '../../src/utils/ids'
import { minutesOn } from './world'

export const PASSWORD = 'a good password'

export const CARD = { number: '4242 4242 4242 4242', expiry: '12/35', cvv: '123', name: 'Test Renter' }

const insert = async (world, table, values) =>
  (
    await world.db
      .insert(table)
      .values({ id: newId(), ...values })
      .returning()
  )[0]

/** An approved renter unless told otherwise, with a `token`. */
export const addUser = async (world, changes = {}) => {
  const user = await insert(world, users, {
    email: `${newId()}@example.test`,
    emailConfirmed: true,
    passwordHash: await hashPassword(world.deps, PASSWORD),
    firstName: 'Test',
    lastName: 'Renter',
    phone: '+5926001234',
    birthDate: '1990-05-26',
    role: 'renter',
    status: 'approved',
    licenseExpiry: '2035-01-01',
    createdAt: world.clock.now(),
    ...changes,
  })
  return { ...user, token: await startSession(world.deps, user.id) }
}

export const addStation = (world, changes = {}) =>
  insert(world, stations, {
    name: 'Stabroek Market',
    address: 'Water Street, Georgetown',
    lat: 6.80993,
    lng: -58.1676,
    ...changes,
  })

export const addCar = (world, station, changes = {}) =>
  insert(world, cars, {
    stationId: station.id,
    plate: `PAB ${newId().slice(0, 8).toUpperCase()}`,
    model: 'Toyota Axio',
    seats: 5,
    transmission: 'auto',
    fuel: 'petrol',
    hourlyRate: 2000,
    dailyRate: 12_000,
    kmPerDayIncluded: 200,
    extraKmRate: 60,
    deviceId: newId(),
    ...changes,
  })

/** The catalogue of the manual's worked figures. `order()` is its 48 hours, from two hours on, for 33,630. */
export const addFleet = async (world) => {
  const station = await addStation(world)
  const car = await addCar(world, station)
  const plan = await insert(world, protectionPlans, { name: 'Standard', deductible: 50_000, pricePerDay: 1000 })
  const babySeat = await insert(world, extras, {
    kind: 'baby_seat',
    label: 'Baby seat',
    unitPrice: 500,
    perDay: true,
    maxQty: 2,
  })
  const kmPack = await insert(world, extras, {
    kind: 'km_pack',
    label: '50 km pack',
    unitPrice: 2500,
    perDay: false,
    maxQty: 10,
    kmPerUnit: 50,
  })
  const order = (changes = {}) => ({
    carId: car.id,
    startAt: minutesOn(120),
    endAt: minutesOn(120 + 48 * 60),
    protectionPlanId: plan.id,
    extras: [
      { extraId: babySeat.id, qty: 1 },
      { extraId: kmPack.id, qty: 1 },
    ],
    ...changes,
  })
  return { station, car, plan, babySeat, kmPack, order }
}

/** Books and pays over HTTP at the quoted price, and answers the response. */
export const tryToBook = async (world, renter, order, { card = CARD, key = newId() } = {}) => {
  const quote = await world.post('/quotes', renter, order)
  return world.post(
    '/bookings',
    renter,
    { ...order, expectedTotal: quote.body.total ?? 0, card },
    { 'Idempotency-Key': key },
  )
}

export const book = async (world, renter, order, options) => {
  const response = await tryToBook(world, renter, order, options)
  expect(response).toMatchObject({ status: 201 })
  return response.body
}

/** A good fix, `metres` north of a point. */
export const positionNear = ({ lat, lng }, metres = 0) => ({ lat: lat + metres / 111_194.93, lng, accuracyM: 10 })
