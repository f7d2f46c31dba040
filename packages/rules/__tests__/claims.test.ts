import fc from 'fast-check'
import {
  addMs,
  CLAIM_KINDS,
  CLAIM_STATES,
  claimAllowance,
  DAY_MS,
  isInvoiced,
  returnFindings,
  settleClaim,
  splitVat,
  standingState,
  stateAfter,
  sum,
  taxed,
} from '../src'
import { TERMS } from './worked'

const RETURNED = new Date('2027-01-14T11:00:00-04:00')

const withFuel = (fuelPercent, more) => ({ fuelPercent, odometer: 0, corrections: [], damages: [], ...more })

const RENTAL = {
  terms: {
    ...TERMS,
    plan: { ...TERMS.plan, deductible: 50_000 },
    claimPrices: { fuelPerPercent: 171, cleaning: 4560 },
  },
  hasRenter: true,
  returnedAt: RETURNED,
  condition: { checkIn: withFuel(80), checkOut: withFuel(55) },
  claims: [],
}

const allowed = (changes, now = RETURNED) =>
  CLAIM_KINDS.map((kind) => claimAllowance(kind, { ...RENTAL, ...changes }, now)).map(
    ({ problem, limit }) => problem ?? limit,
  )

test('each kind has its window and its limit', () => {
  const at = (days, ms = 0) => allowed({}, addMs(RETURNED, days * DAY_MS + ms))
  expect(at(10)).toEqual([50_000, 3420, 4560, 1_000_000])
  expect([at(10, 1), at(90)]).toEqual(Array(2).fill(['too_late', 'too_late', 'too_late', 1_000_000]))
  expect(at(90, 1)).toEqual(Array(4).fill('too_late'))
})

test('a limit is for all the claims of its kind that stand', () => {
  const claims = [
    { kind: 'damage', amount: 20_000, state: 'paid' },
    { kind: 'damage', amount: 25_000, state: 'disputed' },
    { kind: 'fuel', amount: 3420, state: 'withdrawn' },
    { kind: 'cleaning', amount: 4560, state: 'open' },
  ]
  expect(allowed({ claims })).toEqual([5000, 3420, 'nothing_left', 1_000_000])
})

test('a booking sold without claim prices can be claimed for damage only', () => {
  expect(allowed({ terms: { ...RENTAL.terms, claimPrices: undefined } })).toEqual([
    50_000,
    ...Array(3).fill('not_in_terms'),
  ])
})

test.each([
  [withFuel(80), withFuel(75), 'nothing_left', []],
  [withFuel(80), withFuel(74), 171, ['less_fuel']],
  [withFuel(40), withFuel(100), 'nothing_left', []],
  [withFuel(80, { corrections: [{ fuelPercent: 50, odometer: null }] }), withFuel(50), 'nothing_left', []],
  [withFuel(80), null, 'nothing_left', ['no_check_out']],
])('fuel counts from the corrected check-in, beyond 5%%: case %#', (checkIn, checkOut, limit, findings) => {
  const condition = { checkIn, checkOut }
  expect([allowed({ condition })[1], returnFindings({ condition, helpReports: [] })]).toEqual([limit, findings])
})

test('only an open claim is disputed, only a dispute upheld, and a withdrawn claim stays so', () => {
  const after = (kind, event) => CLAIM_STATES.map((state) => stateAfter({ kind, state }, event))
  expect(after('fuel', 'disputed')).toEqual(['disputed', null, null, null, null, null])
  expect(after('fuel', 'upheld')).toEqual([null, 'charging', null, null, null, null])
  expect(after('damage', 'lowered')).toEqual(['open', 'due', 'charging', 'due', 'paid', null])
  expect(after('fine', 'withdrawn')).toEqual([...Array(5).fill('withdrawn'), null])
})

test('splitting VAT off undoes adding it', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (net) => expect(splitVat(taxed(net).total)).toEqual(taxed(net))),
    { seed: 1 },
  )
})

test('whatever happens to a claim, and in whatever order, its own ledger balances and spares the deposit', () => {
  const happenings = fc.array(
    fc.constantFrom('deadline', 'disputed', 'upheld', 'lowered', 'lowered', 'withdrawn', 'approved', 'declined'),
  )
  const property = fc.property(fc.constantFrom(...CLAIM_KINDS), fc.boolean(), happenings, (kind, hasCard, happened) => {
    const claim = { id: 'claim', kind, amount: 5000, state: 'open' }
    const ofRental = { claimId: null, parentId: null, state: 'succeeded', amount: 50_000 }
    const own = []
    const reconcile = () => {
      const rental = [
        { ...ofRental, id: 'hold', kind: 'hold' },
        { ...ofRental, id: 'price', kind: 'charge' },
      ]
      const { movements, state } = settleClaim(claim, [...rental, ...own], hasCard)
      movements.forEach((each) =>
        own.push({
          ...each,
          id: `m${own.length}`,
          claimId: claim.id,
          parentId: each.parent?.id ?? null,
          state: 'pending',
        }),
      )
      claim.state = state
    }
    const answer = (approved) => {
      const pending = own.find(({ state }) => state === 'pending')
      if (pending) {
        pending.state = approved || pending.kind === 'refund' ? 'succeeded' : 'failed'
        reconcile()
      }
      return pending
    }

    for (const event of happened) {
      if (event === 'approved' || event === 'declined') {
        answer(event === 'approved')
        continue
      }
      const state = event === 'deadline' ? claim.state === 'open' && standingState(kind) : stateAfter(claim, event)
      if (state) {
        Object.assign(claim, { state, amount: claim.amount - (event === 'lowered' ? 300 : 0) })
        reconcile()
      }
    }
    while (answer(true)) {
      expect(own.length).toBeLessThan(20)
    }

    const moved = (ofKind) =>
      sum(own.filter((each) => each.kind === ofKind && each.state === 'succeeded').map(({ amount }) => amount))
    const due = claim.state === 'due' ? claim.amount : 0
    expect(moved('charge') - moved('refund') + due).toBe(isInvoiced(claim) ? claim.amount : 0)
    expect(claim.state).not.toBe('charging')
    expect(own.filter(({ parentId }) => parentId === 'hold' || parentId === 'price')).toEqual([])
    expect(own.filter((each) => each.kind === 'charge').length).toBeLessThanOrEqual(kind === 'damage' ? 0 : 1)
  })
  fc.assert(property, { seed: 1, numRuns: 1000 })
})
