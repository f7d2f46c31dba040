import fc from 'fast-check'
import {
  cancellationOutcome,
  mayExtend,
  movedDeadline,
  nextStep,
  noShowAt,
  renterCanCancel,
  returnCharge,
  statusPastDeadline,
} from '../src'

const START = Date.parse('2027-01-12T09:00:00-04:00')
const at = (minutes) => new Date(START + Math.round(minutes * 60_000))
const outage = (from, to, more) => ({
  cause: 'server',
  startAt: at(from),
  endAt: at(to),
  ongoing: false,
  restoredAt: null,
  ...more,
})

test.each([
  ['a minute exactly is too brief', [[-10, -9]], 0],
  ['just over a minute counts', [[-10, -8.9]], 16.1],
  ['one that ended 30 minutes before', [[-90, -30]], 0],
  ['one with only a minute inside the 30', [[-90, -29]], 0],
  ['one with more inside moves it by its whole length', [[-90, -28]], 77],
  ['one across it', [[-0.5, 0.7]], 16.2],
  ['a brief one across it', [[-0.2, 0.2]], 0],
  ['one after it', [[0.1, 60]], 0],
  [
    'one that two processes recorded counts once',
    [
      [-10, -5],
      [-9, -4],
    ],
    21,
  ],
  [
    'a crash loop is one outage',
    [
      [-5, -4.5],
      [-4.4, -3.9],
      [-3.8, -3],
    ],
    17,
  ],
  [
    'a second that touches the moved deadline moves it again',
    [
      [10, 30],
      [-5, 0],
    ],
    55,
  ],
])('%s', (_name, spans, minutes) => {
  expect(
    movedDeadline(
      at(0),
      spans.map(([from, to]) => outage(from, to)),
    ),
  ).toEqual(at(minutes))
})

test('an outage that has only just begun holds back a deadline that is upon it, and no other', () => {
  const begun = [outage(-0.3, 0, { ongoing: true })]
  expect(movedDeadline(at(0.1), begun)).toEqual(at(15.4))
  expect(movedDeadline(at(10), begun)).toEqual(at(10))
})

test('a deadline never comes sooner, never falls in an outage or the 15 minutes after, and ignores their order', () => {
  const span = fc.tuple(fc.integer({ min: -200, max: 400 }), fc.integer({ min: 2, max: 120 }))
  const outages = fc.array(
    span.map(([from, length]) => outage(from, from + length)),
    { maxLength: 6 },
  )
  const holds = (all) => {
    const moved = movedDeadline(at(0), all)
    expect(moved >= at(0)).toBe(true)
    expect(all.filter(({ startAt, endAt }) => startAt <= moved && moved - endAt < 15 * 60_000)).toEqual([])
    expect(movedDeadline(at(0), [...all.toReversed(), ...all])).toEqual(moved)
  }
  fc.assert(fc.property(outages, holds), { seed: 18, numRuns: 1000 })
})

const booking = (outages, changes) => ({
  status: 'confirmed',
  startAt: at(0),
  endAt: at(600),
  terms: {
    rates: { hourlyRate: 2000, dailyRate: 12_000, kmPerDayIncluded: 200, extraKmRate: 60 },
    plan: { pricePerDay: 1000 },
    extras: [],
  },
  quotedTotal: 14_820,
  depositState: 'held',
  checkInStartedAt: null,
  actualEndAt: null,
  excused: false,
  carBack: true,
  outages,
  ...changes,
})

test('the next step shows the deadline that the server goes by, and says that it moved', () => {
  const moved = booking([outage(29, 39)])
  expect([statusPastDeadline(moved, at(54.9)), statusPastDeadline(moved, at(55))]).toEqual([null, 'no_show'])
  expect(nextStep(moved, at(40))).toEqual({
    action: 'start_check_in',
    deadline: { kind: 'check_in', at: at(55), cost: 2280 },
    warnings: [{ code: 'pick_up_moved', to: at(55) }],
  })
})

test.each([
  ['before check-in', outage(20, 50), null],
  ['after check-in began, across the end', outage(50, 59), at(5)],
])('time that does not fit before the end excuses the renter: %s', (_name, lost, checkInStartedAt) => {
  const short = booking([lost], { endAt: at(60), checkInStartedAt })
  expect(nextStep(short, at(59)).warnings).toEqual([{ code: 'time_lost' }])
  expect(statusPastDeadline(short, at(60))).toBe('cancelled')
})

test('free cancellation can outlast the start, and the no-show waits for it', () => {
  const moved = booking([outage(-200, -59)])
  expect([renterCanCancel(moved, at(96)), renterCanCancel(moved, at(96.1))]).toEqual([true, false])
  expect(cancellationOutcome(moved, at(96)).kept).toBe(0)
  expect(noShowAt(moved)).toEqual(at(96))
  expect(noShowAt({ ...moved, freeCancellationOver: true })).toEqual(at(30))
})

test('late hours count from the moved return, and the rental can be extended until then', () => {
  const driving = booking([outage(590, 610)], { status: 'active' })
  expect([635, 636, 695, 696].map((minutes) => returnCharge(driving, at(minutes), 0).total)).toEqual([
    0, 2622, 2622, 5244,
  ])
  expect([mayExtend(driving, at(635)), mayExtend(driving, at(636))]).toEqual([true, false])
  expect(nextStep(driving, at(620)).deadline).toEqual({ kind: 'return', at: at(635), cost: 2622 })
  expect(nextStep(driving, at(640)).deadline).toEqual({ kind: 'late_hour', at: at(695), cost: 2622 })
})

test('a renter whose pick-up a restore may have lost is led to the doors, and is not told that the car is gone', () => {
  const restore = (restoredAt) => [
    outage(-120, restoredAt, { cause: 'restore', ongoing: true, restoredAt: at(restoredAt) }),
  ]
  const ledToDoors = { action: 'show_pick_up', deadline: null, warnings: [{ code: 'records_lost' }] }
  expect(nextStep(booking(restore(100), { carProblem: 'away' }), at(100))).toEqual(ledToDoors)
  expect(nextStep(booking(restore(700)), at(700))).toEqual(ledToDoors)
  expect(nextStep(booking(restore(-16)), at(-16))).toMatchObject({
    action: 'wait_for_check_in',
    warnings: [{ code: 'paused' }],
  })
})
