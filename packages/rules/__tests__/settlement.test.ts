import fc from 'fast-check'
import {
  cancellationOutcome,
  deferredHoldAt,
  holdRenewalAt,
  isBefore,
  oneHourFee,
  priceRental,
  returnCharge,
} from '../src'
import { anyMinutes, anyTerms, lasting, minutesIn, START, TERMS } from './worked'

const DAY = 24 * 60
const booking = { ...lasting(2 * DAY), terms: TERMS, quotedTotal: 33_630, excused: false }

describe('cancelling', () => {
  test.each([
    [-DAY, 0, 33_630],
    [-60, 0, 33_630],
    [-59.99, 2280, 31_350],
    [-1, 2280, 31_350],
  ])('at %d minutes keeps %i and refunds %i', (minutes, kept, refund) => {
    expect(cancellationOutcome(booking, minutesIn(minutes))).toEqual({ kept, refund })
  })

  test('is free at any time for a renter whom we let down', () => {
    expect(cancellationOutcome({ ...booking, excused: true }, minutesIn(45))).toEqual({ kept: 0, refund: 33_630 })
  })

  test('costs one block of one hour, so never more than a day', () => {
    expect(oneHourFee({ ...TERMS.rates, dailyRate: 1000 }).total).toBe(1140)
  })

  test('never keeps more than was paid', () => {
    fc.assert(
      fc.property(anyTerms, anyMinutes, (terms, minutes) => {
        const quotedTotal = priceRental(terms, lasting(minutes)).total
        expect(cancellationOutcome({ ...booking, terms, quotedTotal }, START).refund).toBeGreaterThanOrEqual(0)
      }),
    )
  })
})

describe('the check-out charge', () => {
  test.each([
    [-DAY, 0, 0],
    [0, 450, 0],
    [1, 450, 2622],
    [60, 450, 2622],
    [61, 480, 7296],
    [0, 451, 68],
  ])('%i minutes late after %i km is %i', (late, km, total) => {
    expect(returnCharge(booking, minutesIn(2 * DAY + late), km).total).toBe(total)
  })

  test('adds up, and never falls with more time or distance', () => {
    fc.assert(
      fc.property(
        anyTerms,
        fc.nat(4 * DAY),
        fc.nat(5000),
        fc.nat(DAY),
        fc.nat(500),
        (terms, at, km, later, further) => {
          const charge = returnCharge({ ...booking, terms }, minutesIn(at), km)
          expect(charge.lateFee + charge.extraKmFee + charge.tax).toBe(charge.total)
          expect(returnCharge({ ...booking, terms }, minutesIn(at + later), km + further).total).toBeGreaterThanOrEqual(
            charge.total,
          )
        },
      ),
    )
  })
})

describe('the deposit', () => {
  test('is held at once up to 6 days ahead, and otherwise 24 hours before the start', () => {
    expect(deferredHoldAt(minutesIn(6 * DAY), START, 7)).toBeNull()
    expect(deferredHoldAt(minutesIn(6 * DAY + 1), START, 7)).toEqual(minutesIn(5 * DAY + 1))
  })

  test('is first renewed after the start, and before the bank drops it', () => {
    fc.assert(
      fc.property(fc.integer({ min: 15, max: 180 * DAY }), fc.integer({ min: 2, max: 30 }), (lead, holdDays) => {
        const heldAt = deferredHoldAt(minutesIn(lead), START, holdDays) ?? START
        const renewal = holdRenewalAt(heldAt, holdDays)
        expect(isBefore(minutesIn(lead), renewal)).toBe(true)
        expect(renewal - heldAt).toBeLessThan(holdDays * DAY * 60_000)
      }),
    )
  })
})
