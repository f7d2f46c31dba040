import fc from 'fast-check'
import {
  addMs,
  BOOKING_STATUSES,
  correctionProblem,
  DEPOSIT_STATES,
  isCarBack,
  isDepositReady,
  isDriving,
  isOverdue,
  mayExtend,
} from '../src'
import { minutesIn, START } from './worked'

const END = minutesIn(240)
const DRIVING = { status: 'active', endAt: END, actualEndAt: null, unlockedAt: START, odometerInDoubt: false }

test('a rental can be extended up to its end, and is overdue from the instant after', () => {
  expect([mayExtend(DRIVING, END), isOverdue(DRIVING, END)]).toEqual([true, false])
  expect([mayExtend(DRIVING, addMs(END, 1)), isOverdue(DRIVING, addMs(END, 1))]).toEqual([false, true])
})

test('a rental is either extendable or overdue while it is driven, and neither before or after', () => {
  const anyInstant = fc.integer({ min: 230, max: 250 }).map(minutesIn)
  fc.assert(
    fc.property(fc.constantFrom(...BOOKING_STATUSES), fc.option(anyInstant), anyInstant, (status, actualEndAt, now) => {
      const booking = { ...DRIVING, status, actualEndAt }
      const driven = status === 'active' && actualEndAt === null
      expect(isDriving(booking)).toBe(driven)
      expect(Number(mayExtend(booking, now)) + Number(isOverdue(booking, now))).toBe(Number(driven))
    }),
  )
})

test('a car is back unless another booking has it', () => {
  const booking = { id: 'mine' }
  expect([null, booking, { id: 'other' }].map((active) => isCarBack(booking, active))).toEqual([true, true, false])
})

test('the first unlock needs a held deposit, or a plan with none', () => {
  expect(DEPOSIT_STATES.filter(isDepositReady)).toEqual(['none', 'held'])
})

test.each([
  ['before the first unlock', { status: 'confirmed', unlockedAt: null }, 600, undefined],
  ['15 minutes after the first unlock', {}, 15, undefined],
  ['a moment later', {}, 15.001, 'too_late'],
  ['after an early End rental', { actualEndAt: minutesIn(5) }, 10, undefined],
  ['once the car is handed back with its odometer in doubt', { odometerInDoubt: true }, 10, 'wrong_state'],
  ['on a completed booking', { status: 'completed' }, 10, 'wrong_state'],
  ['on a cancelled booking', { status: 'cancelled', unlockedAt: null }, 10, 'wrong_state'],
])('correcting the report %s', (_when, changes, minutes, code) => {
  expect(correctionProblem({ ...DRIVING, ...changes }, minutesIn(minutes))?.code).toBe(code)
})
