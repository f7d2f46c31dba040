import { readFileSync } from 'node:fs'
import { inProject } from '../../scripts/steps.js'
import { checkDoors, checkOverlaps, checkStarter } from '../faults/checks/cars'
import { checkDeadlines } from '../faults/checks/deadlines'
import { checkErrors } from '../faults/checks/errors'
import { checkFees } from '../faults/checks/fees'
import { checkMail } from '../faults/checks/mail'
import { checkMoney } from '../faults/checks/money'
import { createFindings, REQUIRED, unmetIn } from '../faults/findings'
import { GUARDS, withoutGuards } from '../faults/guards'

const at = (minutes) => new Date(Date.parse('2027-01-12T09:00:00-04:00') + minutes * 60_000)
const EMAIL = 'renter@example.test'

const saleOf = (from, to, changes) => ({
  kind: 'booking',
  carId: 'car',
  plate: 'PAB 1',
  startAt: at(from),
  endAt: at(to),
  toldAt: at(0),
  unlockTaps: 1,
  ...changes,
})

const recordOf = (id, from, to) => ({
  id,
  email: EMAIL,
  agreedTotal: 3420,
  sold: [saleOf(from, to)],
  returned: { km: 200, at: at(105) },
})

/** The records of one rental that went well. */
const cleanSample = () => ({
  records: [recordOf('rental', 60, 120)],
  booking: {
    carId: 'car',
    startAt: at(60),
    endAt: at(120),
    terms: {
      rates: { hourlyRate: 2000, dailyRate: 12_000, kmPerDayIncluded: 200, extraKmRate: 60 },
      plan: { pricePerDay: 1000, deposit: 50_000 },
      extras: [],
    },
    checkInStartedAt: at(46),
    status: 'completed',
    quotedTotal: 3420,
    finalTotal: 3420,
    balanceDue: 0,
    unlockedAt: at(50),
    closedAt: at(110),
    invoice: 1,
  },
  others: [],
  movements: [
    { id: 'hold', kind: 'hold', amount: 50_000, bookingId: 'rental', succeeded: true },
    { id: 'charge', kind: 'charge', amount: 3420, bookingId: 'rental', succeeded: true },
  ],
  statement: [
    { id: 'hold', kind: 'hold', amount: 50_000 },
    { id: 'charge', kind: 'charge', amount: 3420 },
    { id: 'hold', kind: 'release', amount: 50_000 },
  ],
  mail: [
    { messageId: '1', to: EMAIL, subject: 'Your account is validated', text: '' },
    {
      messageId: '2',
      to: EMAIL,
      subject: 'Booking confirmed',
      text: 'PAB 1 Start: Tue 12 Jan, 10:00 AM End: Tue 12 Jan, 11:00 AM',
    },
    { messageId: '3', to: EMAIL, subject: 'Tax Invoice 1', text: 'Total: GY$3,420 Tax Invoice 1, issued' },
  ],
  received: [
    { action: 'unlock', at: at(50) },
    { action: 'lock', at: at(110) },
  ],
  moves: [
    { action: 'unlock', at: at(50) },
    { action: 'lock', at: at(110) },
  ],
  starterMoves: [
    { action: 'block', at: at(10) },
    { action: 'unblock', at: at(50) },
    { action: 'block', at: at(110) },
  ],
  moving: [{ from: at(55), to: at(100) }],
  withdrawn: [{ from: at(20), to: at(30) }],
  serverErrors: [{ route: 'POST /bookings', from: 1500, to: 1600 }],
  printed: [JSON.stringify({ level: 'error', timestamp: new Date(1500), error: 'Error: connect ECONNREFUSED' })],
})

const brokenInvariants = (tamper) => {
  const sample = cleanSample()
  tamper(sample)
  const { records, booking, others, movements, statement, mail, serverErrors, printed } = sample
  const car = { ...sample, id: 'car' }
  const stored = { bookings: new Map([['rental', booking], ...others]), checkIns: new Map(), movements }
  const findings = createFindings()
  checkMoney(findings, stored, statement, records)
  checkMail(findings, stored, mail, [EMAIL], records)
  checkOverlaps(findings, stored, car)
  checkDoors(findings, stored, car, Number)
  checkStarter(findings, stored, car)
  checkFees(findings, stored, car)
  checkErrors(findings, [{ from: 1000, to: 2000 }], serverErrors, printed)
  return findings.violations.map(({ invariant }) => invariant)
}

test('clean records break no invariant, even with a second copy of an email', () => {
  expect(brokenInvariants(({ mail }) => mail.push(mail[1]))).toEqual([])
})

const makeNoShow = ({ booking, records }) => {
  Object.assign(booking, { status: 'no_show', unlockedAt: null, finalTotal: 2280 })
  delete records[0].returned
}

test('a no-show may be charged if the car was withdrawn only after its deadline', () => {
  const broken = brokenInvariants((sample) => [makeNoShow(sample), sample.withdrawn.push({ from: at(91) })])
  expect(broken).not.toContain('no fee for a failure of ours')
})

test.each([
  [4, false],
  [6, true],
])('time that a change gave up at minute %i, sold again at minute 5, overlaps: %s', (minute, overlaps) => {
  const broken = brokenInvariants(({ records }) => {
    records[0].sold[0].givenUp = { askedAt: at(minute), toldAt: at(7) }
    records.push({ id: 'second', sold: [saleOf(60, 120, { toldAt: at(5) })] })
  })
  expect(broken.includes('no overlap')).toBe(overlaps)
})

test('an event is unmet until the run or its checks have counted it', () => {
  const [ofRun, ofChecks] = [createFindings(), createFindings()]
  REQUIRED.slice(2).forEach((name) => ofRun.count(name))
  ofChecks.count(REQUIRED[1])
  expect(unmetIn(ofRun, ofChecks)).toEqual([REQUIRED[0]])
})

test.each([
  ['no overlap', 'a second booking of the same time', ({ records }) => records.push(recordOf('second', 119, 180))],
  [
    'no overlap',
    'a second renter in the car',
    ({ records, others }) => [
      records.push(recordOf('second', 120, 180)),
      others.push(['second', { carId: 'car', status: 'active', finalTotal: null, unlockedAt: at(109) }]),
    ],
  ],
  [
    'no money without a booking',
    'a charge that no ledger knows',
    ({ statement }) => statement.push({ id: 'stray', kind: 'charge', amount: 1 }),
  ],
  ['no money without a booking', 'a booking that its renter was told had failed', ({ records }) => records.pop()],
  ['no booking without money', 'a charge that never reached the bank', ({ statement }) => statement.splice(1, 1)],
  [
    'every ledger balanced',
    'a refund that the ledger lacks',
    ({ statement }) => statement.push({ id: 'charge', kind: 'refund', amount: 1 }),
  ],
  ['every ledger balanced', 'a total that was not collected', ({ booking }) => (booking.finalTotal += 1)],
  ['no hold left on a closed booking', 'a hold with no release', ({ statement }) => statement.pop()],
  ['no lost email', 'a missing invoice', ({ mail }) => mail.pop()],
  ['no lost email', 'a confirmation that was written twice', ({ mail }) => mail.push({ ...mail[1], messageId: '4' })],
  ['no unlock outside a rental', 'an unlock before check-in opens', ({ received }) => (received[0].at = at(44))],
  ['no unlock outside a rental', 'an unlock after the end', ({ received }) => (received[0].at = at(111))],
  ['no unlock outside a rental', 'two unlocks for one tap', ({ received }) => received.push(received[0])],
  ['no car left open', 'a car that never locked', ({ moves }) => moves.pop()],
  [
    'no car left open',
    'a car that was not sent its lock for minutes',
    ({ received, moves }) => (received[1].at = moves[1].at = at(113)),
  ],
  [
    'no unexplained error',
    'a 500 while the database was up',
    ({ serverErrors }) => serverErrors.push({ from: 60_000, to: 60_100 }),
  ],
  [
    'no unexplained error',
    'an error of another kind during an outage',
    ({ printed }) => printed.push(printed[0].replace('ECONNREFUSED', 'deadlock')),
  ],
  [
    'no lost email',
    'a change with no email',
    ({ records }) => records[0].sold.push(saleOf(60, 90, { kind: 'change' })),
  ],
  ['no booking without money', 'a kilometre that was not billed', ({ records }) => (records[0].returned.km = 201)],
  ['no unlock outside a rental', 'a withdrawn car that opened', ({ withdrawn }) => (withdrawn[0].to = at(51))],
  ['no fee for a failure of ours', 'a late fee after a return in time', ({ booking }) => (booking.finalTotal += 2622)],
  [
    'no fee for a failure of ours',
    'a no-show at a withdrawn car',
    (sample) => [makeNoShow(sample), sample.withdrawn.push({ from: at(89) })],
  ],
  [
    'no fee for a failure of ours',
    'a no-show after a failed unlock',
    (sample) => [makeNoShow(sample), (sample.records[0].sawUnlockFail = true)],
  ],
  [
    'no block on a moving or rented car',
    'a block sent to a rented car',
    ({ received }) => received.push({ action: 'block', at: at(109) }),
  ],
  [
    'no block on a moving or rented car',
    'a block sent to a towed car',
    ({ received, moving }) => [moving.push({ from: at(130) }), received.push({ action: 'block', at: at(131) })],
  ],
  [
    'no block on a moving or rented car',
    'a block that was not lifted',
    ({ starterMoves }) => starterMoves.splice(1, 1),
  ],
  ['nothing stuck', 'a booking that never closed', ({ booking }) => (booking.status = 'active')],
])('"%s" is broken by %s', (invariant, _what, tamper) => {
  expect(brokenInvariants(tamper)).toContain(invariant)
})

test.each(Object.entries(GUARDS))('the guard %s can still be removed', (name, { file }) => {
  const source = readFileSync(inProject(file), 'utf8')
  expect(withoutGuards([name], file, source)).not.toBe(source)
})

test.each([
  ['a no-show', { status: 'no_show', startAt: at(0), endAt: at(300) }, 'closedAt'],
  ['a late cancellation', { status: 'cancelled', startAt: at(90), endAt: at(300) }, 'closedAt'],
  ['a late return', { status: 'completed', startAt: at(-30), endAt: at(30) }, 'actualEndAt'],
])('a fee for %s is noticed until 15 minutes after an outage across its deadline', (_name, booking, when) => {
  const terms = {
    rates: { hourlyRate: 2000, dailyRate: 12_000, kmPerDayIncluded: 200, extraKmRate: 60 },
    plan: { pricePerDay: 0 },
    extras: [],
  }
  const violationsAt = (minutes) => {
    const findings = createFindings()
    const charged = { ...booking, terms, createdAt: at(-99), quotedTotal: 0, finalTotal: 2280, [when]: at(minutes) }
    checkDeadlines(findings, { bookings: new Map([['one', charged]]) }, [{ from: at(20), to: at(40) }])
    return findings.violations.length
  }
  expect([violationsAt(54), violationsAt(56)]).toEqual([1, 0])
})
