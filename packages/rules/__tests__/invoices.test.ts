import fc from 'fast-check'
import { creditOf, datesIn, lessCredits, monthPeriod, taxed } from '../src'

test('credit notes of any sizes take off no more VAT than was charged, and all of it in the end', () => {
  const shares = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 30 })
  const property = fc.property(fc.integer({ min: 1, max: 5_000_000 }), shares, (net, parts) => {
    const documents = [{ kind: 'invoice', ...taxed(net) }]
    for (const share of [...parts, 1]) {
      const standing = lessCredits(documents)
      const amount = Math.ceil(standing.total * share)
      if (amount > 0) {
        const note = creditOf(standing, amount)
        expect(
          Math.min(note.tax, note.subtotal, standing.tax - note.tax, standing.subtotal - note.subtotal),
        ).toBeGreaterThanOrEqual(0)
        documents.push({ kind: 'credit_note', ...note })
      }
    }
    expect(lessCredits(documents)).toEqual({ subtotal: 0, tax: 0, total: 0 })
  })
  fc.assert(property, { seed: 592 })
})

test.each([
  ['2027-02', '2027-02-28', '2027-03-01T04:00:00.000Z'],
  ['2028-02', '2028-02-29', '2028-03-01T04:00:00.000Z'],
  ['2027-12', '2027-12-31', '2028-01-01T04:00:00.000Z'],
])('the month %s has its last day on %s, and ends at midnight in Guyana', (month, lastDay, end) => {
  const period = monthPeriod(month)
  const dates = datesIn(period)
  expect([dates[0], dates.at(-1), period.endAt.toISOString()]).toEqual([`${month}-01`, lastDay, end])
})
