import fc from 'fast-check'
import { addMs, ATTEMPT_STATES, attemptLapsed, cardExpired, cardExpiresBefore, isAttemptOpen, mayTryCard } from '../src'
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

test.each([
  [null, '2027-01-31T23:59:59-04:00', null],
  [null, '2027-02-01T00:00:00-04:00', 'end'],
  ['2027-01-31T12:00:00-04:00', '2027-02-03T12:00:00-04:00', 'end'],
  ['2027-02-01T12:00:00-04:00', '2027-02-03T12:00:00-04:00', 'hold'],
])('with the hold at %s and the end at %s, a card of 01/27 expires before: %s', (holdAt, endAt, what) => {
  expect(cardExpiresBefore('01/27', { holdAt, endAt })).toBe(what)
})

test('in any order of tries, at most 10 are decided, at most 10 cards reach the bank, and the first 10 all do', () => {
  const anyTry = fc.record({
    card: fc.record({ brand: fc.constant('Visa'), last4: fc.nat(14).map(String), expiry: fc.constant('12/35') }),
    decided: fc.boolean(),
  })
  const holds = (tries) => {
    const allowed = []
    tries.forEach((each) => mayTryCard(each.card, allowed) && allowed.push(each))
    expect(allowed.filter(({ decided }) => decided).length).toBeLessThanOrEqual(10)
    expect(new Set(allowed.map(({ card }) => card.last4)).size).toBeLessThanOrEqual(10)
    expect(allowed.slice(0, 10)).toEqual(tries.slice(0, 10))
  }
  fc.assert(fc.property(fc.array(anyTry, { minLength: 20, maxLength: 40 }), holds), { seed: 592 })
})
