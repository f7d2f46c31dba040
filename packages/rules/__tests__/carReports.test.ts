import fc from 'fast-check'
import {
  CAR_ALARMS,
  knownPosition,
  STAFF_USES,
  STARTER_STATES,
  starterAction,
  starterAfterReply,
  stoodAtStationSince,
  THEFT_SIGNS,
  whereabouts,
} from '../src'
import { minutesIn, START } from './worked'

const STATION = { lat: 6.8, lng: -58.1, returnRadiusM: 100 }
const [IN, OUT] = [6.8, 6.9]
const DRIVING = { actualEndAt: null }

const PARKED = {
  reportedAt: START,
  lastLat: IN,
  lastLng: STATION.lng,
  positionAt: START,
  previousLat: IN,
  previousLng: STATION.lng,
  previousPositionAt: START,
  movedAt: null,
  ignition: false,
  ignitionAt: START,
  motion: false,
  speedKmh: 0,
  alarms: [],
  parkedSince: START,
  awaySince: null,
  suspectedSince: null,
  theftSigns: [],
  staffUse: null,
  starter: 'free',
  starterSentAt: null,
}

const afterFixes = (fixes, rental = null) =>
  fixes.reduce((before, [minute, lastLat, changes]) => {
    const at = minutesIn(minute)
    const previous = { previousLat: before.lastLat, previousPositionAt: before.positionAt }
    const car = { ...before, ...previous, lastLat, positionAt: at, reportedAt: at, ...changes }
    return { ...car, ...whereabouts(car, STATION, rental, at) }
  }, PARKED)

test.each([
  ['never left', [[60, IN]], true],
  [
    'sent one stray fix',
    [
      [55, OUT],
      [60, IN],
    ],
    true,
  ],
  [
    'was back by then',
    [
      [10, OUT],
      [20, OUT],
      [50, IN],
      [60, IN],
    ],
    true,
  ],
  [
    'came back afterwards',
    [
      [10, OUT],
      [20, OUT],
      [60, IN],
    ],
    false,
  ],
  [
    'was last heard on the road',
    [
      [45, OUT],
      [60, IN],
    ],
    false,
  ],
  [
    'was still being driven in the car park',
    [
      [55, IN, { ignition: true, speedKmh: 15 }],
      [60, IN, { speedKmh: 0 }],
    ],
    false,
  ],
  ['has been silent since', [[50, IN]], false],
])('whether a car that %s has stood at its station since minute 50', (_name, fixes, expected) => {
  expect(stoodAtStationSince(afterFixes(fixes, DRIVING), minutesIn(50), minutesIn(60))).toBe(expected)
})

test('a car with no fix is where it last was, unless it is silent or has been driven since', () => {
  const asleep = { ...PARKED, reportedAt: minutesIn(600) }
  expect(knownPosition(asleep, minutesIn(609))).toEqual({ lat: IN, lng: STATION.lng })
  expect(knownPosition(asleep, minutesIn(610))).toBeNull()
  expect(knownPosition({ ...asleep, movedAt: minutesIn(30) }, minutesIn(600))).toBeNull()
})

test('neither a shake, a wandering speed nor the ignition alone is a theft', () => {
  const signs = (changes) => afterFixes([[1, IN, changes]]).theftSigns
  expect([{ motion: true }, { speedKmh: 30 }, { ignition: true }].flatMap(signs)).toEqual([])
  expect(signs({ ignition: true, motion: true, speedKmh: null })).toEqual(['driven'])
})

const NOW = minutesIn(10)
const anyTime = fc.constantFrom(START, NOW, NOW)
const mostly = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, other)

const anyCar = fc
  .record({
    lastLat: mostly(IN, fc.constantFrom(OUT, null)),
    previousLat: fc.constantFrom(IN, OUT, null),
    reportedAt: anyTime,
    movedAt: mostly(null, anyTime),
    ignition: mostly(false, fc.constantFrom(true, null)),
    ignitionAt: anyTime,
    motion: mostly(false, fc.constantFrom(true, null)),
    speedKmh: mostly(0, fc.constantFrom(1, 60, null)),
    alarms: mostly([], fc.subarray([...CAR_ALARMS])),
    parkedSince: fc.option(anyTime),
    awaySince: mostly(null, anyTime),
    theftSigns: mostly([], fc.subarray([...THEFT_SIGNS])),
    staffUse: mostly(null, fc.constantFrom(...STAFF_USES)),
    starter: fc.constantFrom(...STARTER_STATES),
    starterSentAt: fc.option(anyTime),
  })
  .map((changes) => ({ ...PARKED, ...changes }))

test('judging a car twice finds nothing new', () => {
  fc.assert(
    fc.property(anyCar, fc.constantFrom(null, DRIVING, { actualEndAt: START }), (car, rental) => {
      const once = whereabouts(car, STATION, rental, NOW)
      expect(whereabouts({ ...car, ...once }, STATION, rental, NOW)).toEqual(once)
    }),
  )
})

test('only a car that stands switched off at its station, wanted by nobody, is blocked', () => {
  const anyUse = fc.record({ rented: mostly(false, fc.boolean()), aboutToOpen: mostly(false, fc.boolean()) })
  const blocked = fc
    .sample(fc.tuple(anyCar, anyUse), 1000)
    .filter(([car, use]) => starterAction(car, STATION, use, NOW) === 'block')
  expect(blocked.length).toBeGreaterThan(20)
  for (const [car, use] of blocked) {
    expect(use).toEqual({ rented: false, aboutToOpen: false })
    expect(car).toMatchObject({ lastLat: IN, ignition: false, ignitionAt: NOW, staffUse: null })
    expect([car.motion ?? false, car.speedKmh ?? 0]).toEqual([false, 0])
  }
})

test('a late reply does not settle a starter that awaits the opposite', () => {
  const after = (action) => STARTER_STATES.map((state) => starterAfterReply(state, [action]))
  expect(after('block')).toEqual(['blocked', 'blocked', 'blocked', 'unblocking'])
  expect(after('unblock')).toEqual(['free', 'blocking', 'blocking', 'free'])
})
