import fc from 'fast-check'
import { planMovements, sum } from '../src'
import { anyPrice } from './worked'

const entry = (id, kind, amount, more) => ({
  id,
  kind,
  amount,
  purpose: 'booking',
  parentId: null,
  claimId: null,
  state: 'succeeded',
  ...more,
})

const SOLD = [entry('hold', 'hold', 500), entry('charge', 'charge', 300)]

const RENTAL = { claimId: null, keepHoldId: null, chargeCardFor: 'return' }

const plan = (entries, total, more) =>
  planMovements(entries, { ...RENTAL, total, ...more }).movements.map(({ kind, amount }) => `${kind} ${amount}`)

test('an open booking keeps its one hold and releases the one before', () => {
  expect(plan(SOLD, 300, { keepHoldId: 'hold' })).toEqual([])
  expect(plan([...SOLD, entry('renewed', 'hold', 500)], 300, { keepHoldId: 'renewed' })).toEqual(['release 500'])
})

test('what is owed comes from the hold first, and then from the card', () => {
  expect(plan(SOLD, 1000)).toEqual(['capture 500'])
  expect(plan([...SOLD, entry('capture', 'capture', 500, { parentId: 'hold' })], 1000)).toEqual(['charge 200'])
  expect(plan([...SOLD, entry('capture', 'capture', 500, { parentId: 'hold', state: 'failed' })], 1000)).toEqual([
    'charge 700',
    'release 500',
  ])
})

test("a claim's money neither pays for the rental nor is refunded with it", () => {
  const claimed = [...SOLD, entry('fuel', 'charge', 200, { claimId: 'claim' })]
  expect([300, 400, 0].map((total) => plan(claimed, total))).toEqual([
    ['release 500'],
    ['capture 100'],
    ['refund 300', 'release 500'],
  ])
})

test('a charge in doubt is neither refunded nor made up for', () => {
  const inDoubt = [entry('charge', 'charge', 300, { state: 'pending' })]
  expect([plan(inDoubt, 0), plan(inDoubt, 900)]).toEqual([[], []])
})

test('a second refund of one charge waits for the first', () => {
  const refunding = (state) => [SOLD[1], entry('refund', 'refund', 100, { parentId: 'charge', state })]
  expect([plan(refunding('pending'), 50), plan(refunding('succeeded'), 50)]).toEqual([[], ['refund 150']])
})

test('whatever is declined, and in whatever order answers come, it ends at the total with nothing held', () => {
  const amounts = fc.array(
    anyPrice.map((price) => price + 1),
    { maxLength: 3 },
  )
  fc.assert(
    fc.property(
      amounts,
      amounts,
      fc.nat(40_000_000),
      fc.constantFrom('return', null),
      fc.infiniteStream(fc.nat(99)),
      (holds, charges, total, chargeCardFor, dice) => {
        const entries = [
          ...holds.map((amount, index) => entry(`h${index}`, 'hold', amount)),
          ...charges.map((amount, index) => entry(`c${index}`, 'charge', amount)),
        ]
        const done = (...kinds) => entries.filter(({ kind, state }) => state === 'succeeded' && kinds.includes(kind))
        const amountOf = (list) => sum(list.map(({ amount }) => amount))

        for (;;) {
          const { movements, balanceDue } = planMovements(entries, { ...RENTAL, total, chargeCardFor })
          movements.forEach(({ kind, amount, purpose, parent }) =>
            entries.push(
              entry(`m${entries.length}`, kind, amount, { purpose, parentId: parent?.id, state: 'pending' }),
            ),
          )
          expect(entries.length).toBeLessThan(20)
          const pending = entries.filter(({ state }) => state === 'pending')
          if (pending.length === 0) {
            expect(amountOf(done('charge', 'capture')) - amountOf(done('refund')) + balanceDue).toBe(total)
            break
          }
          const answered = pending[dice.next().value % pending.length]
          answered.state =
            ['charge', 'capture'].includes(answered.kind) && dice.next().value % 2 ? 'failed' : 'succeeded'
        }
        expect(
          done('release', 'capture')
            .map(({ parentId }) => parentId)
            .sort(),
        ).toEqual(done('hold').map(({ id }) => id))
        for (const payment of done('charge', 'capture')) {
          expect(amountOf(done('refund').filter(({ parentId }) => parentId === payment.id))).toBeLessThanOrEqual(
            payment.amount,
          )
        }
      },
    ),
  )
})
