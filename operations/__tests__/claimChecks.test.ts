import { checkBooks, checkClaims } from '../faults/checks/claims'
import { createFindings } from '../faults/findings'

const documentOf = (kind, claimId, total) => ({ kind, claimId, subtotal: total, tax: 0, total })

/** A rental with a balance, and damage that was paid and then lowered. */
const cleanSample = () => ({
  bookings: new Map([['rental', { balanceDue: 420 }]]),
  claims: [{ id: 'dent', kind: 'damage', state: 'paid', amount: 1500 }],
  movements: [
    { id: 'paid', kind: 'charge', claimId: 'dent', attemptKey: 'key' },
    { id: 'back', kind: 'refund', claimId: 'dent', attemptKey: null },
  ],
  invoices: [
    documentOf('invoice', null, 3420),
    documentOf('invoice', 'dent', 2000),
    documentOf('credit_note', 'dent', 500),
  ],
  statement: [
    { id: 'price', kind: 'charge', amount: 3000 },
    { id: 'paid', kind: 'charge', amount: 2000 },
    { id: 'paid', kind: 'refund', amount: 500 },
  ],
})

const [LEDGER, BOOKS, DAMAGE] = ['every ledger balanced', 'the books equal the takings', 'no damage charged unasked']

test.each([
  ['nothing is wrong', () => {}, []],
  ['a dollar too much was taken', ({ statement }) => (statement[0].amount += 1), [BOOKS]],
  ['a credit note is missing', ({ invoices }) => invoices.pop(), [LEDGER, BOOKS]],
  ['a refund was never made', ({ statement }) => statement.pop(), [LEDGER, BOOKS]],
  ['a paid claim is still due', ({ claims }) => (claims[0].state = 'due'), [LEDGER, BOOKS]],
  ['a job charged damage', ({ movements }) => (movements[0].attemptKey = null), [DAMAGE]],
  ['damage rode on another payment', ({ movements }) => (movements[0].attemptKey = 'a booking'), [DAMAGE]],
])('when %s', (_case, spoil, broken) => {
  const [stored, findings] = [cleanSample(), createFindings()]
  spoil(stored)
  checkClaims(findings, stored, stored.statement, new Set(['key']))
  checkBooks(findings, stored, stored.statement)
  expect(findings.violations.map(({ invariant }) => invariant)).toEqual(broken)
})
