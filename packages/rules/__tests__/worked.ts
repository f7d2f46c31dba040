import fc from 'fast-check'
import { addMs, MINUTE_MS } from '../src'

fc.configureGlobal({ seed: 592, numRuns: 300 })

export const START = new Date('2027-01-12T11:00:00-04:00')

export const minutesIn = (minutes) => addMs(START, minutes * MINUTE_MS)

export const lasting = (minutes) => ({ startAt: START, endAt: minutesIn(minutes) })

/** The terms behind the figures in docs/prices.md. */
export const TERMS = {
  rates: { hourlyRate: 2000, dailyRate: 12_000, kmPerDayIncluded: 200, extraKmRate: 60 },
  plan: { name: 'Standard', pricePerDay: 1000, deductible: 50_000, deposit: 50_000 },
  extras: [
    { extraId: 'seat', label: 'Baby seat', qty: 1, unitPrice: 500, perDay: true, kmPerUnit: null },
    { extraId: 'pack', label: '50 km pack', qty: 1, unitPrice: 2500, perDay: false, kmPerUnit: 50 },
  ],
}

export const anyPrice = fc.nat(10_000_000)

export const anyMinutes = fc.integer({ min: 1, max: 30 * 24 * 60 })

export const anyTerms = fc.record({
  rates: fc.record({
    hourlyRate: anyPrice,
    dailyRate: anyPrice,
    kmPerDayIncluded: fc.nat(1000),
    extraKmRate: fc.nat(1000),
  }),
  plan: fc.record({ pricePerDay: anyPrice, deposit: anyPrice }),
  extras: fc.array(
    fc.record({
      qty: fc.integer({ min: 1, max: 10 }),
      unitPrice: anyPrice,
      perDay: fc.boolean(),
      kmPerUnit: fc.option(fc.nat(500)),
    }),
    { maxLength: 4 },
  ),
})
