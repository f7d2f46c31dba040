import fc from 'fast-check'
import {
  changedTerms,
  depositChange,
  msBetween,
  ownBookingProblem,
  priceChange,
  priceRental,
  replacementTerms,
  runningLate,
  sum,
  termsDigest,
  timeOutside,
} from '../src'
import { anyMinutes, anyTerms, lasting, minutesIn, START, TERMS } from './worked'

const DAY = 24 * 60

const sold = (terms, minutes, more) => ({
  ...lasting(minutes),
  carId: 'car',
  protectionPlanId: 'plan',
  status: 'confirmed',
  timesLate: 0,
  terms,
  quotedTotal: priceRental(terms, lasting(minutes)).total,
  ...more,
})

const anyNamedTerms = anyTerms.map((terms) => ({
  ...terms,
  extras: terms.extras.map((extra, index) => ({ ...extra, extraId: `extra ${index}` })),
}))
const anyBooking = fc.tuple(anyNamedTerms, anyMinutes).map(([terms, minutes]) => sold(terms, minutes))
const anyChoice = fc.record({ carId: fc.constantFrom('car', 'new'), protectionPlanId: fc.constantFrom('plan', 'new') })
const between = (from, to) => ({ startAt: minutesIn(from), endAt: minutesIn(to) })
const anySpan = fc.tuple(fc.nat(200), fc.integer({ min: 1, max: 100 })).map(([from, length]) => [from, from + length])

describe('the price of a change', () => {
  test("is nothing for the same booking, whatever today's prices are", () => {
    fc.assert(
      fc.property(anyBooking, anyTerms, (booking, today) => {
        const extras = booking.terms.extras.map((extra) => ({ ...extra, unitPrice: extra.unitPrice + 1 }))
        const terms = changedTerms(booking, booking, { ...today, extras }, minutesIn(-60))
        expect([terms, priceChange(booking, terms, booking).due]).toEqual([booking.terms, 0])
      }),
    )
  })

  test('is the same within the last hour, but never a refund, and its lines add up', () => {
    fc.assert(
      fc.property(anyBooking, anyChoice, anyNamedTerms, anyMinutes, (booking, choice, today, minutes) => {
        const at = (now) => priceChange(booking, changedTerms(booking, choice, today, now), lasting(minutes))
        const { due, base, protection, extras, notRefunded = 0, subtotal } = at(minutesIn(-59))
        expect(due).toBe(Math.max(0, at(minutesIn(-60)).due))
        expect(base + protection + sum(extras.map((line) => line.lineTotal)) + notRefunded).toBe(subtotal)
      }),
    )
  })
})

test('a replacement keeps the price and the distance, however often it happens, and added time is at its rates', () => {
  const anyReplacements = fc.array(fc.tuple(anyTerms, fc.nat(3 * DAY)), { minLength: 1, maxLength: 3 })
  fc.assert(
    fc.property(anyTerms, anyMinutes, anyReplacements, (first, booked, replacements) => {
      let [terms, minutes] = [first, booked]
      for (const [{ rates }, added] of replacements) {
        const paid = priceRental(terms, lasting(minutes))
        terms = replacementTerms({ terms, ...lasting(minutes) }, rates)
        expect(priceRental(terms, lasting(minutes))).toEqual(paid)
        const atNewRates = (length) => priceRental({ ...first, rates }, lasting(length)).base
        expect(priceRental(terms, lasting(minutes + added)).base - paid.base).toBe(
          atNewRates(minutes + added) - atNewRates(minutes),
        )
        minutes += added
      }
    }),
  )
})

describe('running late', () => {
  test('neither costs nor refunds anything in the last hour, and needs more than an hour to be booked', () => {
    fc.assert(
      fc.property(
        anyNamedTerms,
        fc.integer({ min: 1, max: 2 * DAY }),
        fc.integer({ min: -59, max: 29 }),
        (terms, minutes, now) => {
          const offer = runningLate(sold(terms, minutes), minutesIn(now))
          expect(offer && offer.quote.due).toBe(minutes > 60 ? 0 : null)
        },
      ),
    )
  })

  test.each([
    [{ timesLate: 2 }, 0],
    [{ excused: true }, 0],
    [{ checkInStartedAt: START }, 0],
    [{}, 30],
  ])('is not offered with %j, %i minutes in', (state, minutes) =>
    expect(runningLate(sold(TERMS, DAY, state), minutesIn(minutes))).toBeNull(),
  )
})

// The booking starts in three days, and banks keep a hold for five.
test.each([
  ['held', 50_000, 0, 'same'],
  ['held', 50_000, 1, 'same'],
  ['held', 50_000, 1.1, 'later'],
  ['held', 10_000, 0, 'now'],
  ['held', 0, 0, 'none'],
  ['needs_approval', 50_000, 0.1, 'same'],
  ['scheduled', 50_000, 0, 'later'],
  ['scheduled', 50_000, -1, 'now'],
])('a deposit that is %s, changed to %i and moved by %d days: %s', (depositState, deposit, days, hold) => {
  const wanted = { deposit, startAt: minutesIn(days * DAY) }
  expect(depositChange(sold(TERMS, DAY, { depositState }), wanted, minutesIn(-3 * DAY), 5).hold).toBe(hold)
})

const minutesOf = ([from, to]) => Array.from({ length: to - from }, (_, index) => from + index)

test('what a change reserves is exactly the time that the booking lacks', () => {
  fc.assert(
    fc.property(anySpan, anySpan, (wanted, held) => {
      const parts = timeOutside(between(...wanted), between(...held))
      const spans = parts.map(({ startAt, endAt }) => [startAt, endAt].map((at) => msBetween(START, at) / 60_000))
      expect(spans.flatMap(minutesOf)).toEqual(minutesOf(wanted).filter((minute) => !minutesOf(held).includes(minute)))
    }),
  )
})

test('own bookings may share no minute, and those of one car must be an hour apart', () => {
  fc.assert(
    fc.property(anySpan, anySpan, fc.constantFrom('car', 'new'), (own, [from, to], carId) => {
      const touches = (span) => minutesOf(span).some((minute) => minutesOf(own).includes(minute))
      const adjoins = carId === 'car' && touches([from - 60, to + 60]) ? 'adjoins' : undefined
      const problem = ownBookingProblem([sold(TERMS, 1, between(...own))], { carId, ...between(from, to) }, START)
      expect(problem?.why).toBe(touches([from, to]) ? 'overlap' : adjoins)
    }),
  )
})

test('the digest follows every value that is shown, and not the order of keys', () => {
  const car = { model: 'Axio', seats: 5, transmission: 'auto', fuel: 'petrol' }
  const shown = { terms: TERMS, car, station: { id: 'a', name: 'Kitty', address: 'Public Road', lat: 6.8, lng: -58.1 } }
  const eachEdit = (value) =>
    value instanceof Object
      ? Object.keys(value).flatMap((key) =>
          eachEdit(value[key]).map((edit) =>
            Array.isArray(value) ? value.with(key, edit) : { ...value, [key]: edit },
          ),
        )
      : [`not ${value}`]
  const all = [shown, ...eachEdit(shown)]
  expect([all.length, new Set(all.map(termsDigest)).size]).toEqual([30, 30])
  const rates = Object.fromEntries(Object.entries(TERMS.rates).toReversed())
  expect(termsDigest({ ...shown, terms: { ...TERMS, rates } })).toBe(termsDigest(shown))
})
