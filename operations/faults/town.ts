import { adminApi, api, type Booking } from '@rental/contract'
import type { Instant, Point } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import { FormData } from 'undici'
import { uploads } from '../../backend/src/models/uploads'
import { users } from '../../backend/src/models/users'
import type { Context } from '../../backend/src/services/dependencies'
import { startSession } from '../../backend/src/services/sessions'
import { newId } from '../../backend/src/utils/ids'
import type { Chance } from './chance'
import type { LeapingClock } from './clock'
import type { Findings } from './findings'
import { insist, Refused, Unheard, type Network, type Phone } from './phone'
import { anyPhoto, type Outside, type Tracker } from './testSupport'

const STATIONS = 10
const CARS_A_STATION = 26

const CAR = {
  model: 'Honda Fit',
  seats: 5,
  transmission: 'auto',
  fuel: 'hybrid',
  hourlyRate: 2000,
  dailyRate: 12_000,
  kmPerDayIncluded: 200,
  extraKmRate: 60,
} as const

// The smaller deposit does not cover a late return, so the rest is charged to the card.
const PLANS = [
  { name: 'Standard', deductible: 50_000, pricePerDay: 1000 },
  { name: 'Full', deductible: 2000, pricePerDay: 3000 },
]

export interface Person {
  id: string
  email: string
  phone: Phone
}

/** What a renter was told of one booking, and did with it. */
export interface Diary {
  id: string
  email: string
  carId: string
  /** The time that was sold at first, then that of each extension. */
  sold: { startAt: Instant; endAt: Instant; toldAt: Date }[]
  agreedTotal: number
  unlockTaps: number
  lastSeen: Booking
}

export interface World {
  /** The run's own connection to the database. */
  context: Context
  clock: LeapingClock
  network: Network
  outside: Outside
  findings: Findings
}

export interface Town extends World {
  manager: Person
  cars: Map<string, { id: string; stationId: string; tracker: Tracker }>
  planIds: string[]
  diaries: Diary[]
}

export interface Renter extends Person {
  town: Town
  chance: Chance
}

/** Written straight to the database, since hashing 200 passwords would take longer than a short run's faults. */
export const addPerson = async (
  { context, network }: World,
  name: string,
  role: 'renter' | 'fleet',
): Promise<Person> => {
  const id = newId()
  const email = `${name}@example.test`
  const profile = { firstName: 'Test', lastName: name, phone: '+5926001234', birthDate: '1990-05-26', passwordHash: '' }
  await context.db.insert(users).values({
    ...profile,
    id,
    email,
    role,
    status: role === 'fleet' ? 'approved' : 'draft',
    createdAt: context.clock.now(),
  })
  return { id, email, phone: network.phoneOf(await startSession(context, id)) }
}

export const openTown = async (world: World): Promise<Town> => {
  const manager = await addPerson(world, 'manager', 'fleet')
  const cars: Town['cars'] = new Map()
  for (let row = 0; row < STATIONS; row += 1) {
    const place: Point = { lat: 6.8 - row / 100, lng: -58.15 }
    const { id: stationId } = await manager.phone(adminApi.stations.create, {
      body: { name: `Station ${row}`, address: 'Georgetown', ...place },
    })
    const numbers = Array.from({ length: CARS_A_STATION }, (_, index) => 1000 + row * CARS_A_STATION + index)
    const added = await Promise.all(
      numbers.map((number) =>
        manager.phone(adminApi.cars.create, {
          body: { ...CAR, stationId, plate: `PAB ${number}`, deviceId: `35${number}` },
        }),
      ),
    )
    added.forEach(({ id, deviceId }) =>
      cars.set(id, { id, stationId, tracker: world.outside.traccar.addTracker(deviceId, place) }),
    )
  }
  const plans = await Promise.all(PLANS.map((body) => manager.phone(adminApi.protectionPlans.create, { body })))
  return { ...world, manager, cars, planIds: plans.map(({ id }) => id), diaries: [] }
}

/** Decoding every photo would be most of the run's work, so most sets are only written down as uploaded. */
export const takePhotos = async ({ id, town: { context }, chance, phone }: Renter, howMany: number) => {
  const keys = Array.from({ length: howMany }, newId)
  if (chance.oneIn(20)) {
    const body = new FormData()
    body.set('file', new Blob([new Uint8Array(await anyPhoto())]), 'photo.jpg')
    return Promise.all(keys.map(async (key) => (await insist(() => phone(api.uploadPhoto, { body, key }))).imageKey))
  }
  const rows = keys.map((imageKey) => ({ imageKey, ownerId: id, createdAt: context.clock.now() }))
  await insist(() =>
    context.db
      .insert(uploads)
      .values(rows)
      .onConflictDoNothing()
      .catch(() => Promise.reject(new Unheard())),
  )
  return keys
}

/** A tap that is repeated after a lost answer may find its own work done. */
const orDoneAlready = (error: unknown) =>
  error instanceof Refused && error.status === 409 ? null : Promise.reject(error)

export const getValidated = async (renter: Renter) => {
  const { id, town, chance, phone } = renter
  await sleep(chance.between(0, 2000))
  if (chance.oneIn(4)) {
    await insist(() => phone(api.addPushToken, { body: { token: `ExponentPushToken[${id}]` } }))
  }
  const [idCardKey = '', licenseKey = '', selfieKey = ''] = await takePhotos(renter, 3)
  await insist(() =>
    phone(api.submitDocuments, {
      body: { idCardKey, licenseKey, selfieKey, licenseNumber: id, licenseExpiry: '2099-01-01' },
    }),
  ).catch(orDoneAlready)
  await insist(() => town.manager.phone(api.approve, { params: { userId: id }, body: {} })).catch(orDoneAlready)
  town.findings.count('accounts validated')
}
