import fc from 'fast-check'
import { DAY_MS, guyanaDate, isOldEnough, licenseCovers, licenseExpired } from '../src'

const instants = fc.date({ min: new Date('2024-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })

test.each([
  ['2006-01-12', '2027-01-12T00:00:00-04:00', true],
  ['2006-01-12', '2027-01-11T23:59:59-04:00', false],
  ['2006-01-13', '2027-01-13T02:00:00Z', false],
  ['2004-02-29', '2025-02-28T12:00:00-04:00', false],
  ['2004-02-29', '2025-03-01T00:00:00-04:00', true],
  ['2007-02-28', '2028-02-29T12:00:00-04:00', true],
  ['2007-03-01', '2028-02-29T12:00:00-04:00', false],
  ['2030-01-01', '2027-01-12T12:00:00-04:00', false],
])('someone born on %s is 21 at %s: %s', (birthDate, now, oldEnough) => {
  expect(isOldEnough(birthDate, now)).toBe(oldEnough)
})

test('age agrees with counting on the calendar, in the days around a 21st birthday', () => {
  fc.assert(
    fc.property(instants, fc.integer({ min: -3, max: 3 }), (now, days) => {
      const birthDate = guyanaDate(new Date(now.getTime() - (Math.round(21 * 365.25) + days) * DAY_MS))
      const birthday = `${Number(birthDate.slice(0, 4)) + 21}${birthDate.slice(4)}`
      expect(isOldEnough(birthDate, now)).toBe(birthday <= guyanaDate(now))
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('a licence covers a rental that ends by the midnight after its expiry day', () => {
  expect(licenseCovers('2027-01-12', '2027-01-13T00:00:00-04:00')).toBe(true)
  expect(licenseCovers('2027-01-12', '2027-01-13T00:00:00.001-04:00')).toBe(false)
  expect(licenseCovers(null, '2027-01-12T09:00:00-04:00')).toBe(false)
})

test('a licence has expired exactly when it cannot cover the next instant', () => {
  fc.assert(
    fc.property(instants, fc.integer({ min: -2, max: 2 }), (now, days) => {
      const expiry = guyanaDate(new Date(now.getTime() + days * DAY_MS))
      expect([licenseExpired(expiry, now), licenseCovers(expiry, new Date(now.getTime() + 1))]).toEqual([
        days < 0,
        days >= 0,
      ])
    }),
    { seed: 1 },
  )
})
