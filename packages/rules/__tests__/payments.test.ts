import { addMs, ATTEMPT_STATES, attemptLapsed, cardExpired, isAttemptOpen } from '../src'
import { START } from './worked'

test.each([
  ['01/27', '2027-01-31T23:59:59-04:00', false],
  ['01/27', '2027-02-01T00:00:00-04:00', true],
  ['12/26', '2027-01-01T03:59:59Z', false],
  ['12/26', '2027-01-01T04:00:00Z', true],
  ['02/28', '2027-11-15T12:00:00-04:00', false],
])('a card that expires %s has expired at %s: %s', (expiry, now, expired) => {
  expect(cardExpired(expiry, now)).toBe(expired)
})

test('an attempt lapses at the instant that it names', () => {
  expect([-1, 0, 1].map((ms) => attemptLapsed({ lapsesAt: START }, addMs(START, ms)))).toEqual([false, true, true])
})

test('an attempt is open until it has succeeded or been refused', () => {
  expect(ATTEMPT_STATES.filter((state) => isAttemptOpen({ state }))).toEqual(['running', 'challenge'])
})
