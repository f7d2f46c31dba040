import fc from 'fast-check'
import { execFileSync } from 'node:child_process'
import { guyanaDate, guyanaInstant, inGuyana } from '../src'

const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })

test('Guyana time agrees with the time zone database', () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'America/Guyana',
    dateStyle: 'short',
    timeStyle: 'short',
  })
  fc.assert(
    fc.property(instants, (instant) => {
      expect(`${guyanaDate(instant)} ${inGuyana(instant).format('HH:mm')}`).toBe(reference.format(instant))
    }),
    { seed: 1 },
  )
})

test('a date and time on a clock in Guyana lead back to their instant', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      expect(guyanaInstant(guyanaDate(instant), inGuyana(instant).format('HH:mm')).getTime()).toBe(
        new Date(instant).setUTCSeconds(0, 0),
      )
    }),
    { seed: 1 },
  )
})

// A running process cannot be relied on to change its zone, so each zone gets one of its own.
const ANSWERS = `
  const rules = await import(${JSON.stringify(new URL('../src/index.ts', import.meta.url).href)})
  const by = (submitted) => rules.formatInstant(rules.reviewTarget(submitted, new Set(['2027-02-23'])))
  console.log(JSON.stringify({
    offset: new Date('2027-01-12').getTimezoneOffset(),
    targets: [
      '2027-01-09T10:00-04:00', '2027-01-12T09:00-04:00', '2027-01-12T18:00-04:00',
      '2027-02-23T09:00-04:00', '2027-03-13T10:00-04:00',
    ].map(by),
    oldEnough: ['2006-01-12', '2006-01-13'].map((birthDate) => rules.isOldEnough(birthDate, '2027-01-12T23:00-04:00')),
    expired: rules.licenseExpired('2027-01-12', '2027-01-12T23:00-04:00'),
    date: rules.formatDate('2027-01-12'),
  }))`

test.each([
  ['Asia/Tokyo', -540],
  ['America/Los_Angeles', 480],
])('a machine set to %s gives the same answers, in Guyana time', (TZ, offset) => {
  const printed = execFileSync(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', ANSWERS], {
    env: { ...process.env, TZ },
  })
  expect(JSON.parse(printed)).toEqual({
    offset,
    targets: [
      'Sun 10 Jan, 10:00 AM',
      'Tue 12 Jan, 5:00 PM',
      'Wed 13 Jan, 5:00 PM',
      'Wed 24 Feb, 9:00 AM',
      'Sun 14 Mar, 10:00 AM',
    ],
    oldEnough: [true, false],
    expired: false,
    date: '12 Jan 2027',
  })
})
