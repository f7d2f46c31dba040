import { readFileSync } from 'node:fs'
import { inProject } from '../../scripts/steps.js'
import { checkDoors, checkOverlaps } from '../faults/checks/cars'
import { checkErrors } from '../faults/checks/errors'
import { checkMail } from '../faults/checks/mail'
import { checkMoney } from '../faults/checks/money'
import { createFindings } from '../faults/findings'
import { GUARDS, withoutGuards } from '../faults/guards'

const at = (minutes) => new Date(Date.parse('2027-01-12T09:00:00-04:00') + minutes * 60_000)
const EMAIL = 'renter@example.test'

const recordOf = (id, from, to) => ({
  id,
  email: EMAIL,
  agreedTotal: 3420,
  unlockTaps: 1,
  sold: [{ startAt: at(from), endAt: at(to), toldAt: at(0) }],
  lastSeen: { startAt: at(from), car: { plate: 'PAB 1' } },
})

/** The records of one rental that went well. */
const cleanSample = () => ({
  records: [recordOf('rental', 60, 120)],
  booking: {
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
  serverErrors: [{ route: 'POST /bookings', from: 1500, to: 1600 }],
  printed: [JSON.stringify({ level: 'error', timestamp: new Date(1500), error: 'Error: connect ECONNREFUSED' })],
})

const brokenInvariants = (tamper) => {
  const sample = cleanSample()
  tamper(sample)
  const { records, booking, others, movements, statement, mail, received, moves, serverErrors, printed } = sample
  const stored = { bookings: new Map([['rental', booking], ...others]), movements }
  const findings = createFindings()
  checkMoney(findings, stored, statement, records)
  checkMail(findings, stored, mail, [EMAIL], records)
  checkOverlaps(findings, stored, { records })
  checkDoors(findings, stored, { records, received, moves }, Number)
  checkErrors(findings, [{ from: 1000, to: 2000 }], serverErrors, printed)
  return findings.violations.map(({ invariant }) => invariant)
}

test('clean records break no invariant, even with a second copy of an email', () => {
  expect(brokenInvariants(({ mail }) => mail.push(mail[1]))).toEqual([])
})

test.each([
  ['no overlap', 'a second booking of the same time', ({ records }) => records.push(recordOf('second', 119, 180))],
  [
    'no overlap',
    'a second renter in the car',
    ({ records, others }) => [
      records.push(recordOf('second', 120, 180)),
      others.push(['second', { status: 'active', unlockedAt: at(109) }]),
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
  ['nothing stuck', 'a booking that never closed', ({ booking }) => (booking.status = 'active')],
])('"%s" is broken by %s', (invariant, _what, tamper) => {
  expect(brokenInvariants(tamper)).toContain(invariant)
})

test.each(Object.entries(GUARDS))('the guard %s can still be removed', (name, { file }) => {
  const source = readFileSync(inProject(file), 'utf8')
  expect(withoutGuards([name], file, source)).not.toBe(source)
})
