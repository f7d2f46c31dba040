import fc from 'fast-check'
import { toRequestBody, changedFields, toFormValues } from '@/screens/office/admin/fields'
import { getResource } from '@/screens/office/admin/resources'
import { readTypedDate, withDateSlashes, writeTypedDate } from '@/utils/typedDate'
import { readDegrees, readWholeNumber } from '@/utils/typedNumber'

describe('a typed date', () => {
  test.each([
    '03/05/1990',
    '3/5/1990',
    '03-5-1990',
    ' 3.05.1990 ',
    '03051990',
    '1990-05-03',
    '3 May 1990',
    'may 3rd, 1990',
    '03 MAY 1990',
  ])('%s is the third of May', (typed) => {
    expect(readTypedDate(typed)).toBe('1990-05-03')
  })

  test.each(['', '05/26/1990', '3/5/90', '29/02/1990', '3/5/199', '351990', 'soon'])('"%s" is no date', (typed) => {
    expect(readTypedDate(typed)).toBeNull()
  })

  test('any date comes out right key by key, with or without its slashes', () => {
    const keyed = (keys) => [...keys].reduce((text, key) => withDateSlashes(text + key), '')
    fc.assert(
      fc.property(
        fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true }),
        (instant) => {
          const date = instant.toISOString().slice(0, 10)
          const written = writeTypedDate(date)
          expect([written, written.replaceAll('/', '')].map((keys) => readTypedDate(keyed(keys)))).toEqual([date, date])
        },
      ),
      { seed: 1 },
    )
  })
})

describe('a typed number', () => {
  test.each(['12000', ' 12,000 ', '12 000', 'GY$12,000', '$12000.00', '12,000 GYD', '12000km'])(
    '%s is twelve thousand',
    (typed) => {
      expect(readWholeNumber(typed)).toBe(12_000)
    },
  )

  test.each(['', '12.000', '12,00', '12.5', '-1', '1e3', '0x10', 'twelve'])('"%s" is not guessed at', (typed) => {
    expect(readWholeNumber(typed)).toBeNaN()
  })

  test.each([
    ['-58.16', -58.16],
    ['−58,16', -58.16],
    ['58.16° W', -58.16],
    ['6.8 n', 6.8],
    ['', NaN],
    ['6.8, -58.1', NaN],
  ])('"%s" in degrees is %d', (typed, degrees) => {
    expect(readDegrees(typed)).toBe(degrees)
  })
})

test('an Admin edit sends what changed, and empties a field that no longer applies', () => {
  const { fields } = getResource('extras')
  const before = toFormValues(fields, {
    kind: 'km_pack',
    label: 'Pack',
    kmPerUnit: 50,
    unitPrice: 2500,
    perDay: false,
    maxQty: 4,
  })
  const after = { ...before, kind: 'baby_seat', unitPrice: '2,500' }

  expect(changedFields(toRequestBody(fields, before), toRequestBody(fields, after))).toEqual({
    kind: 'baby_seat',
    kmPerUnit: null,
  })
})
