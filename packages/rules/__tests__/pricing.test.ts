import fc from 'fast-check'
import {
  formatMoney,
  HOUR_MS,
  lateRateWithVat,
  percentOf,
  priceRental,
  rateWithVat,
  returnCharge,
  sum,
  taxed,
  termsOf,
} from '../src'
import { anyMinutes, anyTerms, lasting, TERMS } from './worked'

test.each([
  [60, 2000, 6000, 840, 6840, 250],
  [61, 4000, 8000, 1120, 9120, 250],
  [8 * 60, 12_000, 16_000, 2240, 18_240, 250],
  [9 * 60, 12_000, 16_000, 2240, 18_240, 250],
  [24 * 60, 12_000, 16_000, 2240, 18_240, 250],
  [25 * 60, 14_000, 19_500, 2730, 22_230, 450],
  [48 * 60, 24_000, 29_500, 4130, 33_630, 450],
])('%i minutes cost what the manual says', (minutes, base, subtotal, tax, total, kmAllowed) => {
  expect(priceRental(TERMS, lasting(minutes))).toMatchObject({ base, subtotal, tax, total, kmAllowed })
})

test('the lines add up to the total, in whole dollars', () => {
  fc.assert(
    fc.property(anyTerms, anyMinutes, (terms, minutes) => {
      const { base, protection, extras, tax, total } = priceRental(terms, lasting(minutes))
      const lines = [base, protection, ...extras.map((line) => line.lineTotal), tax]
      expect(lines.every(Number.isSafeInteger)).toBe(true)
      expect(sum(lines)).toBe(total)
    }),
  )
})

test('longer never costs less, nor allows fewer km', () => {
  fc.assert(
    fc.property(anyTerms, anyMinutes, fc.nat(48 * 60), (terms, minutes, more) => {
      const [shorter, longer] = [minutes, minutes + more].map((length) => priceRental(terms, lasting(length)))
      expect(longer.total).toBeGreaterThanOrEqual(shorter.total)
      expect(longer.kmAllowed).toBeGreaterThanOrEqual(shorter.kmAllowed)
    }),
  )
})

test('terms leave out extras with no quantity, and all but the prices of a car', () => {
  const [seat, pack] = TERMS.extras.map(({ extraId, ...extra }) => ({ id: extraId, ...extra }))
  expect(termsOf({ ...TERMS.rates, deviceId: 'secret' }, TERMS.plan, [seat, { ...pack, qty: 0 }])).toEqual({
    ...TERMS,
    extras: [TERMS.extras[0]],
  })
})

describe('money', () => {
  test('a half rounds up, where binary fractions would round it down', () => {
    expect([percentOf(1750, 115), percentOf(25, 14), percentOf(24, 14)]).toEqual([2013, 4, 3])
  })

  test('a rate with VAT is rounded up, so that no number of units bills for more than was shown', () => {
    expect([rateWithVat(60), rateWithVat(2000), lateRateWithVat({ hourlyRate: 2000 })]).toEqual([69, 2280, 2622])

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 50_000 }), fc.integer({ min: 1, max: 500 }), (rate, units) => {
        const rates = { ...TERMS.rates, hourlyRate: rate }
        const late = returnCharge(
          { terms: { ...TERMS, rates }, startAt: new Date(-HOUR_MS), endAt: new Date(0) },
          new Date(units * HOUR_MS),
          0,
        )
        expect(late.lateHours).toBe(units)
        expect(late.total).toBeLessThanOrEqual(units * lateRateWithVat(rates))
        expect(taxed(units * rate).total).toBeLessThanOrEqual(units * rateWithVat(rate))
      }),
    )
  })

  test('a percentage is what exact arithmetic gives', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 }), fc.constantFrom(14, 115), (amount, percent) => {
        const hundredths = BigInt(amount) * BigInt(percent)
        expect(percentOf(amount, percent)).toBe(Number(hundredths / 100n) + Number(hundredths % 100n >= 50n))
      }),
    )
  })

  test('it reads as Guyanese dollars', () => {
    expect([33_630, 0, -1500].map(formatMoney)).toEqual(['GY$33,630', 'GY$0', '-GY$1,500'])
  })
})
