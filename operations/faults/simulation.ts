import { adminApi, api, type Booking } from '@rental/contract'
import type { Period, Point } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import { FormData } from 'undici'
import { uploads } from '../../backend/src/models/uploads'
import { users } from '../../backend/src/models/users'
import { startSession } from '../../backend/src/services/accounts/sessions'
import type { Context } from '../../backend/src/services/dependencies'
import { newId } from '../../backend/src/utils/ids'
import type { JumpingClock } from './clock'
import type { Findings } from './findings'
import { despiteOutage, Refused, retryUntilAnswered, writeOnce, type ApiClient, type Network } from './network'
import type { Random } from './random'
import { anyPhoto, type Fakes, type Tracker } from './testSupport'

const STATIONS = 10
const CARS_PER_STATION = 26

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
const PROTECTION_PLANS = [
  { name: 'Standard', deductible: 50_000, pricePerDay: 1000 },
  { name: 'Full', deductible: 2000, pricePerDay: 3000 },
]

export interface Person {
  id: string
  email: string
  call: ApiClient
}

/** One car and time that a renter was told was theirs. */
export interface Sale extends Period {
  kind: 'booking' | 'change' | 'replacement' | 'extension'
  carId: string
  plate: string
  toldAt: Date
  unlockTaps: number
  /** A change or a replacement ended it, at some instant between these two. */
  givenUp?: { askedAt: Date; toldAt: Date }
}

/** What a renter was told of one booking, and did with it. */
export interface BookingRecord {
  id: string
  email: string
  /** Oldest first. */
  sold: Sale[]
  agreedTotal: number
  lastSeen: Booking
  cancelAskedAt?: Date
  sawUnlockFail?: boolean
  /** How far the car really went, and when the renter was first told that the rental had ended. */
  returned?: { km: number; at: Date }
  settledByStaff?: boolean
}

/** It has no `to` while it lasts. */
export interface Spell {
  from: Date
  to?: Date
}

export interface SimulatedCar {
  id: string
  plate: string
  stationId: string
  bay: Point
  tracker: Tracker
  odometerLost?: boolean
  /** Set from before the car is withdrawn until after it is back. */
  spokenFor?: boolean
  /** From when the server knew that it was in maintenance or towed away. */
  withdrawn: Spell[]
  moving: Spell[]
}

export interface Harness {
  /** The run's own connection to the database. */
  context: Context
  clock: JumpingClock
  network: Network
  fakes: Fakes
  findings: Findings
}

export interface Simulation extends Harness {
  manager: Person
  cars: Map<string, SimulatedCar>
  planIds: string[]
  /** The keys under which renters asked to pay a claim or their balance. */
  debtPaymentKeys: Set<string>
  records: BookingRecord[]
  photoStore: { full: boolean }
  /** When the run kept the servers from serving anyone for minutes. */
  unserved: Required<Spell>[]
}

export interface Renter extends Person {
  simulation: Simulation
  random: Random
}

export const carOf = ({ cars }: Simulation, { carId }: { carId: string }) => {
  const car = cars.get(carId)
  if (!car) {
    throw new Error(`No car has the id ${carId}`)
  }
  return car
}

/** Written straight to the database, since hashing 200 passwords would take longer than a short run's faults. */
export const addPerson = async (
  { context, network }: Harness,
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
    emailConfirmed: true,
    role,
    status: role === 'fleet' ? 'approved' : 'draft',
    createdAt: context.clock.now(),
  })
  return { id, email, call: network.clientFor(await startSession(context, id, { afterSecondStep: role === 'fleet' })) }
}

export const createSimulation = async (harness: Harness): Promise<Simulation> => {
  const manager = await addPerson(harness, 'manager', 'fleet')
  const cars: Simulation['cars'] = new Map()
  for (let row = 0; row < STATIONS; row += 1) {
    const place: Point = { lat: 6.8 - row / 100, lng: -58.15 }
    const { id: stationId } = await manager.call(adminApi.stations.create, {
      body: { name: `Station ${row}`, address: 'Georgetown', ...place },
    })
    const numbers = Array.from({ length: CARS_PER_STATION }, (_, index) => 1000 + row * CARS_PER_STATION + index)
    const added = await Promise.all(
      numbers.map((number) =>
        manager.call(adminApi.cars.create, {
          body: { ...CAR, stationId, plate: `PAB ${number}`, deviceId: `35${number}` },
        }),
      ),
    )
    added.forEach(({ id, plate, deviceId }) => {
      const tracker = harness.fakes.traccar.addTracker(deviceId, place)
      cars.set(id, { id, plate, stationId, bay: place, tracker, withdrawn: [], moving: [] })
    })
  }
  const plans = await Promise.all(
    PROTECTION_PLANS.map((body) => manager.call(adminApi.protectionPlans.create, { body })),
  )
  return {
    ...harness,
    manager,
    cars,
    planIds: plans.map(({ id }) => id),
    records: [],
    debtPaymentKeys: new Set(),
    photoStore: { full: false },
    unserved: [],
  }
}

/** Null if the photo store is failing. */
export const tryToUpload = async ({ call }: Person) => {
  const body = new FormData()
  body.set('file', new Blob([new Uint8Array(await anyPhoto())]), 'photo.jpg')
  return writeOnce((key) => call(api.uploadPhoto, { body, key })).catch((error: unknown) =>
    error instanceof Refused && error.body.code === 'photos_unavailable' ? null : Promise.reject(error),
  )
}

/** Decoding every photo would be most of the run's work, so most sets are only recorded as uploaded. */
export const takePhotos = async (renter: Renter, howMany: number) => {
  const {
    id,
    simulation: { context, clock, findings, photoStore },
    random,
  } = renter
  if (random.oneIn(20) || photoStore.full) {
    const uploaded: string[] = []
    while (uploaded.length < howMany) {
      const photo = await tryToUpload(renter)
      if (photo) {
        uploaded.push(photo.imageKey)
      } else {
        findings.count('photos that the full store refused')
        await clock.nextJump()
      }
    }
    return uploaded
  }
  const keys = Array.from({ length: howMany }, newId)
  const rows = keys.map((imageKey) => ({ imageKey, ownerId: id, createdAt: context.clock.now() }))
  await despiteOutage(() => context.db.insert(uploads).values(rows).onConflictDoNothing())
  return keys
}

/** A request that is repeated after a lost answer gets 409 if the first one took effect. */
const nullIfAlreadyDone = (error: unknown) =>
  error instanceof Refused && error.status === 409 ? null : Promise.reject(error)

export const getValidated = async (renter: Renter) => {
  const { id, simulation, random, call } = renter
  await sleep(random.between(0, 2000))
  if (random.oneIn(4)) {
    await retryUntilAnswered(() => call(api.addPushToken, { body: { token: `ExponentPushToken[${id}]` } }))
  }
  const [idCardKey = '', licenseKey = '', selfieKey = ''] = await takePhotos(renter, 3)
  await retryUntilAnswered(() =>
    call(api.submitDocuments, {
      body: { idCardKey, licenseKey, selfieKey, licenseNumber: id, licenseExpiry: '2099-01-01' },
    }),
  ).catch(nullIfAlreadyDone)
  await retryUntilAnswered(() => simulation.manager.call(api.approve, { params: { userId: id }, body: {} })).catch(
    nullIfAlreadyDone,
  )
  simulation.findings.count('accounts validated')
}
