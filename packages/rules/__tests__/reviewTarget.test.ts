import fc from 'fast-check'
import { DAY_MS, guyanaDate, HOUR_MS, reviewTarget } from '../src'

const inGuyana = (time) => new Date(`${time}-04:00`)

const REPUBLIC_DAY = new Set(['2027-02-23'])

test.each([
  ['a Saturday', '2027-01-09T10:00', '2027-01-10T10:00'],
  ['a Sunday night', '2027-01-10T23:59', '2027-01-11T23:59'],
  ['a Monday at midnight', '2027-01-11T00:00', '2027-01-11T17:00'],
  ['a Tuesday morning', '2027-01-12T09:00', '2027-01-12T17:00'],
  ['the last moment before 16:00', '2027-01-12T15:59:59.999', '2027-01-12T17:00'],
  ['16:00', '2027-01-12T16:00', '2027-01-13T16:00'],
  ['a Tuesday evening', '2027-01-12T18:00', '2027-01-13T17:00'],
  ['a Thursday night, when it is Friday in UTC', '2027-01-14T22:00', '2027-01-15T17:00'],
  ['a Friday evening', '2027-01-15T18:00', '2027-01-16T18:00'],
  ['the evening before a holiday', '2027-02-22T21:00', '2027-02-23T21:00'],
  ['a holiday', '2027-02-23T09:00', '2027-02-24T09:00'],
  ['a holiday night', '2027-02-23T22:00', '2027-02-24T22:00'],
])('documents sent on %s have their target', (_when, submitted, target) => {
  expect(reviewTarget(inGuyana(submitted), REPUBLIC_DAY)).toEqual(inGuyana(target))
})

describe('for any instant and any holidays', () => {
  const instants = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
  const cases = fc.tuple(instants, fc.subarray([0, 1, 2, 3])).map(([submitted, days]) => ({
    submitted,
    holidays: new Set(days.map((day) => guyanaDate(new Date(submitted.getTime() + day * DAY_MS)))),
  }))

  const dayOff = (instant, holidays) =>
    holidays.has(guyanaDate(instant)) || [0, 6].includes(new Date(guyanaDate(instant)).getUTCDay())

  test('agents have more than an hour, and the renter waits a day at most', () => {
    fc.assert(
      fc.property(cases, ({ submitted, holidays }) => {
        const wait = reviewTarget(submitted, holidays) - submitted
        return wait > HOUR_MS && wait <= DAY_MS
      }),
      { seed: 1, numRuns: 500 },
    )
  })

  test('the target is a day later, or closing time on a working day for a submission on one', () => {
    fc.assert(
      fc.property(cases, ({ submitted, holidays }) => {
        const target = reviewTarget(submitted, holidays)
        return (
          target - submitted === DAY_MS ||
          (target.toISOString().endsWith('T21:00:00.000Z') && !dayOff(target, holidays) && !dayOff(submitted, holidays))
        )
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})
