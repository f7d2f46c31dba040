import fc from 'fast-check'
import {
  addMs,
  BOOKING_STATUSES,
  canBecome,
  checkInProblem,
  commandStateProblem,
  correctedReadings,
  distanceM,
  formatDistance,
  GEORGETOWN,
  HOUR_MS,
  isSilent,
  statusPastDeadline,
  MINUTE_MS,
  odometerDoubt,
  renterCanCancel,
  returnProblem,
} from '../src'

fc.configureGlobal({ seed: 592 })

const START = '2027-01-12T11:00:00-04:00'
const at = (minutes) => addMs(START, minutes * MINUTE_MS)
const north = (metres, accuracyM = 10) => ({
  lat: GEORGETOWN.lat + metres / 111_194.93,
  lng: GEORGETOWN.lng,
  accuracyM,
})

const BOOKED = {
  status: 'confirmed',
  startAt: START,
  endAt: at(240),
  checkInStartedAt: null,
  checkedInAt: null,
  excused: false,
  carBack: true,
  depositState: 'held',
  odometerInDoubt: false,
}
const CHECKED_IN = { ...BOOKED, checkInStartedAt: START, checkedInAt: START }

const anyBooking = fc.record({
  status: fc.constantFrom(...BOOKING_STATUSES),
  startAt: fc.constant(START),
  endAt: fc.integer({ min: 1, max: 240 }).map(at),
  checkInStartedAt: fc.constantFrom(null, START),
  checkedInAt: fc.constantFrom(null, START),
  excused: fc.boolean(),
  carBack: fc.boolean(),
  depositState: fc.constantFrom('none', 'scheduled', 'held', 'needs_approval', 'released'),
  odometerInDoubt: fc.boolean(),
})
const anyMinute = fc.integer({ min: -30, max: 270 })

describe('distance', () => {
  const anyPoint = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  })

  test('a degree of latitude is 111.195 km, and one of longitude at 60° half of that', () => {
    expect(distanceM({ lat: 6, lng: -58 }, { lat: 7, lng: -58 })).toBe(111_195)
    expect(distanceM({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 })).toBe(55_597)
  })

  test('is whole metres, the same both ways, and never shortened by a detour', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, anyPoint, (from, via, to) => {
        expect(Number.isInteger(distanceM(from, to))).toBe(true)
        expect(distanceM(from, to)).toBe(distanceM(to, from))
        expect(distanceM(from, to)).toBeLessThanOrEqual(distanceM(from, via) + distanceM(via, to) + 2)
      }),
    )
  })

  test.each([
    [999, '999 m'],
    [1000, '1.0 km'],
    [12_340, '12.3 km'],
    [250_400, '250 km'],
  ])('%i m reads as %s', (metres, text) => {
    expect(formatDistance(metres)).toBe(text)
  })
})

test.each([
  [{}, -16, north(0), 'too_early'],
  [{}, -15, north(150, 100), undefined],
  [{}, 0, north(151), 'too_far'],
  [{}, 0, north(151, 101), 'poor_accuracy'],
  [{ carBack: false }, 0, north(151), 'car_not_back'],
  [{}, 30, north(0), 'wrong_state'],
  [{ excused: true }, 239, north(0), undefined],
  [{ excused: true }, 240, north(0), 'wrong_state'],
  [{ status: 'active' }, 0, north(0), 'wrong_state'],
])('check-in on %j at %i minutes from %j: %s', (changes, minutes, position, code) => {
  expect(checkInProblem({ ...BOOKED, ...changes }, at(minutes), position, GEORGETOWN)?.code).toBe(code)
})

describe('what time does to a booking', () => {
  test.each([
    [BOOKED, 29, null],
    [BOOKED, 30, 'no_show'],
    [CHECKED_IN, 89, null],
    [CHECKED_IN, 90, 'no_show'],
    [{ ...BOOKED, excused: true }, 239, null],
    [{ ...BOOKED, excused: true }, 240, 'cancelled'],
  ])('case %#', (booking, minutes, status) => {
    expect(statusPastDeadline(booking, at(minutes))).toBe(status)
  })

  test('no booking stays confirmed for ever, and an excused renter is never a no-show and can always cancel', () => {
    fc.assert(
      fc.property(anyBooking, anyMinute, (any, minutes) => {
        const booking = { ...any, status: 'confirmed' }
        expect(canBecome('confirmed', statusPastDeadline(booking, at(240)))).toBe(true)
        expect(statusPastDeadline({ ...booking, excused: true }, at(minutes))).not.toBe('no_show')
        expect(renterCanCancel({ ...booking, excused: true }, at(minutes))).toBe(true)
      }),
    )
  })
})

describe('commands', () => {
  test.each([
    [CHECKED_IN, 'unlock', undefined],
    [{ ...CHECKED_IN, depositState: 'none' }, 'unlock', undefined],
    [BOOKED, 'unlock', 'check_in_incomplete'],
    [{ ...CHECKED_IN, depositState: 'needs_approval' }, 'unlock', 'deposit_needed'],
    [CHECKED_IN, 'lock', 'wrong_state'],
    [{ ...CHECKED_IN, status: 'active', depositState: 'needs_approval', endAt: START }, 'unlock', undefined],
    [{ ...CHECKED_IN, status: 'active', odometerInDoubt: true }, 'unlock', 'wrong_state'],
  ])('case %#', (booking, action, code) => {
    expect(commandStateProblem(booking, action, at(5))?.code).toBe(code)
  })

  test('a first unlock is never allowed on a booking that is closed, lapsed, over, not checked in or without its car', () => {
    fc.assert(
      fc.property(anyBooking, anyMinute, (booking, minutes) => {
        if (booking.status !== 'active' && !commandStateProblem(booking, 'unlock', at(minutes))) {
          expect(booking).toMatchObject({ status: 'confirmed', carBack: true, checkedInAt: START })
          expect([statusPastDeadline(booking, at(minutes)), at(minutes) < booking.endAt, minutes >= -15]).toEqual([
            null,
            true,
            true,
          ])
        }
      }),
      { numRuns: 3000 },
    )
  })
})

describe('returning', () => {
  const STATION = { ...GEORGETOWN, returnRadiusM: 100 }

  test('is accepted only with phone and car both inside, and a refusal gives the greater distance', () => {
    fc.assert(
      fc.property(fc.nat(200), fc.option(fc.nat(200)), (phone, car) => {
        const farthest = Math.max(phone, car ?? 0)
        expect(returnProblem(STATION, north(phone), car === null ? null : north(-car))).toEqual(
          farthest > 100 ? { code: 'outside_station', distanceM: farthest } : null,
        )
      }),
    )
  })

  test('a car is silent after 10 minutes, or if it has never reported', () => {
    expect([
      isSilent(START, at(9.99)),
      isSilent(START, at(10)),
      isSilent(null, START),
      isSilent(START, at(-60)),
    ]).toEqual([false, true, true, false])
  })

  test.each([
    [41_999, 1, 'below_start'],
    [42_000, 1, null],
    [43_000, 0, null],
    [43_001, 24, 'too_high'],
    [44_000, 25, null],
    [424_800, 720, 'too_high'],
  ])('from 42,000 km, %i after %i hours: %s', (kmEnd, hours, doubt) =>
    expect(odometerDoubt({ kmStart: 42_000, unlockedAt: START }, kmEnd, addMs(START, hours * HOUR_MS))).toBe(doubt),
  )

  test('the latest correction of each figure stands', () => {
    const corrections = [
      { odometer: 2, fuelPercent: 0 },
      { odometer: 3, fuelPercent: null },
    ]
    expect(correctedReadings({ odometer: 1, fuelPercent: 50, corrections })).toEqual({ odometer: 3, fuelPercent: 0 })
  })
})
