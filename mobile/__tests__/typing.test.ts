import fc from 'fast-check'
import { toRequestBody, toFormValues } from '@/screens/office/admin/fields'
import { editedValues } from '@/utils/editedValues'
import { getResource } from '@/screens/office/admin/resources'
import { suggestEmail } from '@/utils/emailSuggestion'
import { matchesSearch } from '@/utils/matchesSearch'
import { codeIn } from '@/utils/typedCode'
import { dateAmbiguity, readTypedDate, withDateSlashes, writeTypedDate } from '@/utils/typedDate'
import { readDegrees, readWholeNumber } from '@/utils/typedNumber'

const keyed = (keys) => [...keys].reduce((text, key) => withDateSlashes(text + key), '')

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
    '1990/5/3',
    '1990.05.03',
    '19900503',
    '1990–05–03',
    '1990 May 3',
    '03May1990',
    'Thursday, the 3rd of May 1990',
    '1990-05-03T23:00:00Z',
    '\u200E03/05\uFE0D/19\u200B90',
  ])('%s is the third of May, pasted or keyed in', (typed) => {
    expect([withDateSlashes(typed), keyed(typed)].map(readTypedDate)).toEqual(['1990-05-03', '1990-05-03'])
  })

  test.each(['1990-05-26', '2001-05-26', '2032/01/20', '2010/11/12'])('%s shows as it was keyed in', (typed) => {
    expect(keyed(typed)).toBe(typed)
  })

  test.each([
    ['05/26/1990', 'monthFirst'],
    ['05261990', 'monthFirst'],
    ['26/05/90', 'shortYear'],
    ['26 May 90', 'shortYear'],
    ['1990-02-30', null],
    ['31/02/1990', null],
    ['03/05/1990', null],
  ])('the ambiguity of %s is %s', (typed, ambiguity) => {
    expect(dateAmbiguity(keyed(typed))).toBe(ambiguity)
  })

  test.each(['', '05/26/1990', '3/5/90', '29/02/1990', '3/5/199', '351990', 'soon'])('"%s" is no date', (typed) => {
    expect(readTypedDate(typed)).toBeNull()
  })

  test('any date comes out right key by key, day first or year first, with or without separators', () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true }),
        (instant) => {
          const date = instant.toISOString().slice(0, 10)
          const written = writeTypedDate(date)
          const spellings = [written, date].flatMap((text) =>
            ['/', '-', '.', ' ', ''].map((mark) => text.replace(/\D/g, mark)),
          )
          expect(spellings.map((keys) => readTypedDate(keyed(keys)))).toEqual(spellings.map(() => date))
        },
      ),
      { seed: 1, examples: ['2001-01-20', '1912-12-19', '2020-10-20'].map((date) => [new Date(date)]) },
    )
  })
})

describe('a typed number', () => {
  test.each([
    '12000',
    ' 12,000 ',
    '12 000',
    'GY$12,000',
    '$12000.00',
    '12,000 GYD',
    '12000km',
    '\u202A12\u200B000\u202C',
  ])('%s is twelve thousand', (typed) => {
    expect(readWholeNumber(typed)).toBe(12_000)
  })

  test.each(['', '12.000', '12,00', '12.5', '-1', '1e3', '0x10', 'twelve'])('"%s" is not guessed at', (typed) => {
    expect(readWholeNumber(typed)).toBeNaN()
  })

  test.each([
    ['-58.16', -58.16],
    ['−58,16', -58.16],
    ['58.16° W', -58.16],
    ['\u200E-58.16', -58.16],
    ['6.8 n', 6.8],
    ['', NaN],
    ['6.8, -58.1', NaN],
  ])('"%s" in degrees is %d', (typed, degrees) => {
    expect(readDegrees(typed)).toBe(degrees)
  })
})

test('a search ignores invisible characters', () => {
  expect(matchesSearch('PAD 4172', 'pad\uFE0D4172')).toBe(true)
})

test.each([
  ['Your code: 012345.', '012345'],
  ['012 345', '012 345'],
  ['0123456', '0123456'],
])('the code in "%s" is "%s"', (typed, code) => {
  expect(codeIn(typed)).toBe(code)
})

describe('a typed email', () => {
  test.each([
    ['gmial.com', 'gmail.com'],
    ['gmai.com', 'gmail.com'],
    ['gnail.com', 'gmail.com'],
    ['gmail.con', 'gmail.com'],
    ['gmail.co', 'gmail.com'],
    ['gmailcom', 'gmail.com'],
    ['GMIAL.com\uFE0D ', 'gmail.com'],
    ['yaho.com', 'yahoo.com'],
    ['hotmial.com', 'hotmail.com'],
    ['outlok.com', 'outlook.com'],
    ['iclod.com', 'icloud.com'],
  ])('at %s was probably meant for %s', (typed, meant) => {
    expect(suggestEmail(`ann+cars@${typed}`)).toBe(`ann+cars@${meant}`)
  })

  test.each([
    'gmail.com',
    'gmail.gy',
    'uog.edu.gy',
    'gtt.co.gy',
    'guyana.net.gy',
    'networksgy.com',
    'yahoo.ca',
    'yahoo.co.uk',
    'hotmail.fr',
    'ymail.com',
    'mail.com',
    'email.com',
    'live.com',
    'gbti.com',
    'shell.com',
    'example.test',
    '',
  ])('at "%s" is left alone', (domain) => {
    expect(suggestEmail(`ann@${domain}`)).toBeNull()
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

  const body = toRequestBody(fields, after)
  expect(editedValues(toRequestBody(fields, before), body, body)).toEqual({
    kind: 'baby_seat',
    kmPerUnit: null,
  })
})
