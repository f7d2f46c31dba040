import fc from 'fast-check'
import {
  addMs,
  BOOKING_STATUSES,
  CAR_PROBLEMS,
  checkInStateProblem,
  commandStateProblem,
  mayReplace,
  nextStep,
  returnCharge,
  statusPastDeadline,
} from '../src'
import { lasting, minutesIn, START, TERMS } from './worked'

const BOOKED = {
  ...lasting(240),
  status: 'confirmed',
  terms: TERMS,
  depositState: 'held',
  checkInStartedAt: null,
  checkedInAt: null,
  actualEndAt: null,
  checkedOutAt: null,
  carBack: true,
  carProblem: null,
  excused: false,
  unlockFailed: false,
  carReplaced: false,
  waived: false,
  odometerInDoubt: false,
}
const STARTED = { checkInStartedAt: START }
const CHECKED_IN = { ...STARTED, checkedInAt: START }
const DRIVING = { ...CHECKED_IN, status: 'active' }
const ENDED = { ...DRIVING, actualEndAt: minutesIn(200) }
const REFUSED = { depositState: 'needs_approval' }
const EXCUSED = { excused: true }

const CHECK_IN = ['check_in', 30, 2280]
const UNLOCK = ['unlock', 90, 2280]
const FREE = ['pick_up', 240, 0]
const RETURN = ['return', 240, 2622]

test.each([
  ['before check-in opens', {}, -16, 'wait_for_check_in', CHECK_IN, []],
  ['when check-in opens', {}, -15, 'start_check_in', CHECK_IN, []],
  ['at the no-show', {}, 30, 'missed', CHECK_IN, []],
  ['started, and not sent', { startUnsent: true }, 5, 'finish_check_in', CHECK_IN, []],
  ['started', STARTED, 31, 'finish_check_in', UNLOCK, []],
  ['checked in', CHECKED_IN, 89, 'unlock', UNLOCK, []],
  ['checked in for one hour', { ...CHECKED_IN, ...lasting(60) }, 59, 'unlock', ['unlock', 60, 2280], []],
  ['after that hour', { ...CHECKED_IN, ...lasting(60) }, 60, 'missed', ['unlock', 60, 2280], []],
  ['car out, long before', { carBack: false }, -60, 'wait_for_check_in', CHECK_IN, []],
  ['car out at check-in', { carBack: false }, -5, 'wait_for_car', CHECK_IN, ['car_out']],
  ['withdrawn a day ahead', { ...EXCUSED, carProblem: 'withdrawn' }, -1440, 'choose_car', FREE, ['car_problem']],
  ['unlock failed', { ...CHECKED_IN, ...EXCUSED, unlockFailed: true }, 100, 'unlock', FREE, ['unlock_failed']],
  ['moved', { ...EXCUSED, carReplaced: true }, 100, 'start_check_in', FREE, ['car_replaced']],
  ['moved and checked in', { ...CHECKED_IN, ...EXCUSED, carReplaced: true }, 100, 'unlock', FREE, []],
  ['hold refused ahead', REFUSED, -600, 'approve_deposit', CHECK_IN, ['deposit_refused']],
  ['hold refused at the start', REFUSED, 0, 'start_check_in', CHECK_IN, ['deposit_refused']],
  ['hold refused, checked in', { ...CHECKED_IN, ...REFUSED }, 0, 'approve_deposit', UNLOCK, ['deposit_refused']],
  ['hold not placed yet', { ...CHECKED_IN, depositState: 'scheduled' }, 0, 'wait_for_deposit', UNLOCK, []],
  ['renewal refused', { ...DRIVING, ...REFUSED }, 100, 'drive', RETURN, ['deposit_refused']],
  ['at the end', DRIVING, 240, 'drive', RETURN, []],
  ['61 minutes late', DRIVING, 301, 'drive', ['late_hour', 360, 2622], ['overdue']],
  ['late and made free', { ...DRIVING, waived: true }, 301, 'drive', null, ['waived']],
  ['ended', ENDED, 301, 'check_out', null, []],
  ['checked out', { ...ENDED, checkedOutAt: START }, 301, 'lock', null, []],
  ['odometer in doubt', { ...ENDED, odometerInDoubt: true }, 301, 'wait_for_staff', null, []],
  ['a no-show', { status: 'no_show' }, 31, 'see_receipt', null, []],
])('%s', (_case, changes, minute, action, deadline, warnings) => {
  const step = nextStep({ ...BOOKED, ...changes }, minutesIn(minute))
  expect({ ...step, warnings: step.warnings.map(({ code }) => code) }).toEqual({
    action,
    deadline: deadline && { kind: deadline[0], at: minutesIn(deadline[1]), cost: deadline[2] },
    warnings,
  })
})

const anyBooking = fc
  .tuple(
    fc.constantFrom({}, STARTED, CHECKED_IN),
    fc.integer({ min: 1, max: 240 }).map(lasting),
    fc.record({
      status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', ...BOOKING_STATUSES),
      depositState: fc.constantFrom('none', 'scheduled', 'held', 'needs_approval'),
      carProblem: fc.constantFrom(null, null, null, ...CAR_PROBLEMS),
      carBack: fc.constantFrom(true, true, false),
      excused: fc.boolean(),
    }),
  )
  .map((parts) => Object.assign({}, BOOKED, ...parts))
  .map((booking) => ({ ...booking, excused: booking.excused || booking.carProblem !== null }))

const forAnyBooking = (check) =>
  fc.assert(
    fc.property(anyBooking, fc.integer({ min: -30, max: 300 }).map(minutesIn), (booking, now) =>
      check(booking, now, nextStep(booking, now)),
    ),
    { numRuns: 2000 },
  )

test('it offers a first unlock exactly when the server allows one, and nothing that the server would refuse', () =>
  forAnyBooking((booking, now, { action }) => {
    const mayUnlock = booking.status === 'confirmed' && !commandStateProblem(booking, 'unlock', now)
    expect(action === 'unlock').toBe(mayUnlock)
    if (action === 'start_check_in' || action === 'finish_check_in') {
      expect(checkInStateProblem(booking, now)).toBeNull()
    }
    if (action === 'choose_car') {
      expect(mayReplace(booking, now)).toBe(true)
    }
  }))

test('a confirmed booking always has a deadline, is never closed before it, and cannot be opened from it on', () =>
  forAnyBooking((booking, _now, { deadline }) => {
    if (booking.status === 'confirmed') {
      expect(statusPastDeadline(booking, addMs(deadline.at, -1))).toBeNull()
      expect(commandStateProblem(booking, 'unlock', deadline.at)).not.toBeNull()
      expect(deadline.cost).toBe(booking.excused ? 0 : 2280)
    }
  }))

test('on the road the bill stands still until the deadline, and then rises by its cost', () =>
  forAnyBooking((booking, now, { action, deadline }) => {
    if (action === 'drive') {
      const billAt = (instant) => returnCharge(booking, instant, 0).total
      expect(billAt(deadline.at)).toBe(billAt(now))
      expect([deadline.cost, billAt(addMs(deadline.at, 1)) - billAt(now)]).toEqual([2622, 2622])
    }
  }))
