import { DAY_MS, MINUTE_MS } from '@rental/rules'
import { review } from '@/lang/en/review'
import { reasonTopics } from '@/screens/account/details/reasonTopics'
import { addressToConfirm } from '@/screens/account/email/addressToConfirm'
import { isResumable } from '@/screens/account/reset/sentCode'
import { licenseState } from '@/screens/renter/licenseState'
import { scrollDistance } from '@/utils/scrollDistance'

const NOW = new Date('2027-01-12T09:00:00-04:00')

describe("an agent's reason", () => {
  const { details, ...others } = review.reasons

  test.each(Object.entries(others))('the preset %s is about the documents alone', (_name, { text }) => {
    expect(reasonTopics(text)).toEqual(['documents'])
  })

  test.each([
    [details.text, ['name', 'birthDate']],
    [`${others.blurred.text} ${details.text}`, ['name', 'birthDate', 'documents']],
    ['Your SURNAME is misspelled.', ['name']],
    ['The name differs from your ID. Check your details.', ['name']],
    ['Your date of birth is not the one on your licence.', ['birthDate']],
    ['Wrong D.O.B., and the selfie is too dark.', ['birthDate', 'documents']],
    ['A permit from Suriname, with a damaged page.', ['documents']],
    ['', ['documents']],
  ])('"%s" is about %j', (reason, topics) => {
    expect(reasonTopics(reason)).toEqual(topics)
  })
})

test.each([
  [{ emailConfirmed: false, pendingEmail: null }, 'old@example.test'],
  [{ emailConfirmed: true, pendingEmail: 'new@example.test' }, 'new@example.test'],
  [{ emailConfirmed: true, pendingEmail: null }, null],
  [{}, null],
])('with %j saved, the address to confirm is %s', (fields, address) => {
  expect(addressToConfirm({ email: 'old@example.test', ...fields })).toBe(address)
})

test.each([
  [' Ann@Example.test', 29 * MINUTE_MS, true],
  ['', 0, true],
  ['anne@example.test', 0, false],
  ['ann@', 0, false],
  ['ann@example.test', 30 * MINUTE_MS, false],
  ['', 4 * DAY_MS, false],
])('with "%s" typed, %d ms after a code was sent, a reset resumes: %s', (typed, age, resumes) => {
  expect(isResumable({ email: 'ann@example.test', sentAt: NOW.getTime() - age }, typed, NOW)).toBe(resumes)
})

test.each([
  [{ licenseExpiry: '2027-02-12' }, null],
  [{ licenseExpiry: '2027-02-11' }, 'expiresSoon'],
  [{ licenseExpiry: '2027-01-12' }, 'expiresSoon'],
  [{ licenseExpiry: '2027-01-11' }, 'expired'],
  [{ licenseExpiry: '2027-01-11', reviewBy: '2027-01-12T21:00:00Z' }, 'inReview'],
  [{ licenseExpiry: '2027-01-15', status: 'suspended' }, null],
])('on 12 January, the licence of %j is %s', (fields, state) => {
  expect(licenseState({ status: 'approved', reviewBy: null, ...fields }, NOW)).toBe(state)
})

test.each([
  ['nothing', [], 0],
  ['what is in view', [[200, 300]], 0],
  ['what is under the footer', [[650, 750]], 50],
  ['what is above', [[-50, 20]], -150],
  ['the top of something too tall', [[400, 1400]], 300],
  [
    'two things that fit together',
    [
      [600, 650],
      [750, 800],
    ],
    100,
  ],
  [
    'only the first of two that do not',
    [
      [600, 650],
      [-900, -800],
    ],
    0,
  ],
])('the scroll that shows %s', (_name, spans, distance) => {
  const wanted = spans.map(([top, bottom]) => ({ top, bottom }))
  expect(scrollDistance({ top: 100, bottom: 700 }, wanted)).toBe(distance)
})
