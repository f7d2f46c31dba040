import fc from 'fast-check'
import { lateStartOdometer, mileage, mostPossibleKm, NO_ODOMETERS } from '../src'
import { lasting, minutesIn, START, TERMS } from './worked'

const LENGTH = 48 * 60
const END = minutesIn(LENGTH)

// 450 km are allowed.
const rental = (odometers, changes = {}) => ({
  ...lasting(LENGTH),
  status: 'active',
  terms: TERMS,
  unlockedAt: START,
  actualEndAt: END,
  odometerInDoubt: false,
  odometers: { ...NO_ODOMETERS, typedStart: 20_000, carStart: 20_000, ...odometers },
  ...changes,
})

const car = (odometer, minutesOld = 0, odometerLeftOut = false) => ({
  odometer,
  odometerAt: odometer === null ? null : minutesIn(LENGTH - minutesOld),
  odometerLeftOut,
})

test.each([
  ['fresh at both ends', { typedEnd: 20_100 }, car(20_480, 9), ['car', 480, 100, null, true]],
  ['differing within the allowance', { typedEnd: 20_100 }, car(20_300), ['car', 300, null, null, true]],
  ['given after End rental', { typedEnd: 20_480 }, car(20_480, -40), ['car', 480, null, null, true]],
  [
    'moved in its bay after check-out',
    { typedEnd: 20_480, carEnd: 20_480 },
    car(20_481, -5),
    ['car', 480, null, null, true],
  ],
  ['stale at the end', { typedEnd: 21_000 }, car(20_200, 10), ['typed', 1000, null, null, false]],
  ['only just lost', { typedEnd: 21_000 }, car(20_200, 1, true), ['typed', 1000, null, null, false]],
  ['left out since parking', { typedEnd: 20_100 }, car(20_480, 1, true), ['car', 480, 100, null, true]],
  ['never given', { carStart: null, typedEnd: 20_460 }, car(null), ['typed', 460, null, null, true]],
  ['stale, yet above the typed end', { typedEnd: 20_100 }, car(20_900, 60), ['typed', 100, 900, 'contradicted', false]],
  [
    'below the typed start, and then lost',
    { typedStart: 20_700, typedEnd: 21_000 },
    car(20_000, 600),
    ['typed', 300, 1000, 'contradicted', false],
  ],
  ['fresh at the end only', { carStart: null, typedEnd: 20_600 }, car(20_602), ['typed', 600, 602, null, false]],
  ['running backwards', { typedEnd: 20_100 }, car(19_000), ['car', 0, null, 'below_start', false]],
  ['impossible', { typedEnd: 20_100 }, car(202_600), ['car', 182_600, 100, 'too_high', false]],
])("the car's odometer, %s", (_name, odometers, state, expected) => {
  const { source, kmDriven, disputedKm, doubt, final } = mileage(rental(odometers), state, END)
  expect([source, kmDriven, disputedKm, doubt, final]).toEqual(expected)
})

test('a rental that staff made free is never in doubt', () => {
  expect(mileage(rental({ typedEnd: 20_100 }, { waived: true }), car(202_600), END)).toMatchObject({
    doubt: null,
    disputedKm: null,
  })
})

test('nothing is final before End rental', () => {
  expect(mileage(rental({}, { actualEndAt: null }), car(20_480), END)).toMatchObject({ kmDriven: 480, final: false })
})

test('what is possible grows with the booking, and with a late return', () => {
  expect([
    mostPossibleKm(rental(), END),
    mostPossibleKm(rental({}, { actualEndAt: null }), minutesIn(LENGTH + 1)),
  ]).toEqual([4800, 7200])
})

test('a figure given after the unlock is the start only if it is unchanged, or comes at once below the typed one', () => {
  const started = rental({ carStart: null, typedStart: 20_700 })
  const start = (odometer, minutes, since = minutes) =>
    lateStartOdometer(started, { odometer, odometerAt: minutesIn(minutes), odometerSince: minutesIn(since) })
  expect([start(20_000, 30, -600), start(20_002, 3)]).toEqual([20_000, 20_002])
  expect([start(20_000, -20, -600), start(20_002, 30), start(20_750, 3)]).toEqual([null, null, null])
})

const anyFigure = fc.integer({ min: 19_000, max: 27_000 })
const anyOdometers = fc.record({ typedStart: anyFigure, typedEnd: anyFigure, carStart: fc.option(anyFigure) })
const anyCar = fc.tuple(fc.option(anyFigure), fc.nat(20), fc.boolean()).map((args) => car(...args))

test("a bill never mixes the car's figure at one end with a typed one at the other, nor exceeds the possible", () => {
  fc.assert(
    fc.property(anyOdometers, anyCar, (odometers, state) => {
      const { source, kmStart, kmEnd, doubt } = mileage(rental(odometers), state, END)
      const { carStart, typedStart, typedEnd } = odometers
      expect([kmStart, kmEnd]).toEqual(source === 'car' ? [carStart, state.odometer] : [typedStart, typedEnd])
      expect(doubt !== null || (kmEnd >= kmStart && kmEnd - kmStart <= 4800)).toBe(true)
    }),
  )
})

test("what the car's next renter drives changes nothing for a rental that waits for staff", () => {
  fc.assert(
    fc.property(anyOdometers, anyCar, anyCar, (odometers, state, later) => {
      const { final: _final, ...atTheLock } = mileage(rental(odometers), state, END)
      expect(mileage(rental(atTheLock.odometers, { odometerInDoubt: true }), later, minutesIn(9000))).toMatchObject(
        atTheLock,
      )
    }),
  )
})
