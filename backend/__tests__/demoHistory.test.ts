import { jest } from '@jest/globals'
import { addMs, DAY_MS, lessCredits, sum } from '@rental/rules'
import { seedOnce } from '../demo/seeds'
import { addSampleHistory } from '../demo/seeds/history'
import { alerts } from '../src/models/alerts'
import { bookings } from '../src/models/bookings'
import { invoices } from '../src/models/invoices'
import { ledger, ledgerOutcomes, unsettled } from '../src/models/ledger'
import { keyed, moved } from './support/money'
import { NOW, useWorld } from './support/world'

const world = useWorld()

const signIn = async (name) =>
  (await world.post('/auth/signin', null, { email: `${name}@demo.test`, password: 'demo-password' })).body
const list = async (path, who) => (await world.get(path, who)).body.items
const all = (table) => world.db.select().from(table)

beforeEach(async () => {
  jest.spyOn(console, 'log').mockImplementation(() => undefined)
  await seedOnce(world.deps)
  await addSampleHistory(world.deps, world.sandbox.forSamples)
})

test('the sample month has books that balance, and something for each screen of the office', async () => {
  const refused = (await all(ledgerOutcomes)).filter(({ succeeded }) => !succeeded).map(({ movementId }) => movementId)
  const movements = (await all(ledger)).filter(({ id }) => !refused.includes(id))
  const [booked, documents] = [await all(bookings), await all(invoices).orderBy(invoices.number)]
  const counts = ['completed', 'cancelled', 'no_show', 'confirmed'].map(
    (status) => booked.filter((row) => row.status === status).length,
  )
  expect([counts, await all(unsettled)]).toEqual([[39, 3, 2, 6], []])

  const SIGNS = { charge: 1, capture: 1, refund: -1, hold: 0, release: 0 }
  for (const { id, finalTotal, quotedTotal, balanceDue } of booked) {
    const own = (rows) => rows.filter(({ bookingId }) => bookingId === id)
    const kept = sum(own(movements).map(({ kind, amount }) => SIGNS[kind] * amount))
    expect([kept + balanceDue, lessCredits(own(documents)).total]).toEqual([finalTotal ?? quotedTotal, finalTotal ?? 0])
  }
  const dates = [...documents.map(({ issuedAt }) => issuedAt), NOW].map((date) => date.toISOString())
  expect([documents.at(-1).number, dates]).toEqual([45, dates.toSorted()])

  const manager = await signIn('fleet')
  expect(await list('/admin/returns', manager)).toHaveLength(1)
  expect((await world.get('/admin/reports/month?month=2026-12', manager)).body).toMatchObject({
    vat: { creditNotes: { count: 1 } },
    balances: { count: 1 },
  })
  expect([await list('/reviews', manager), await list('/bookings', await signIn('renter'))]).toEqual([[], []])

  // The bank lists none of it, yet knows it all.
  const coming = booked.find(({ status }) => status === 'confirmed')
  await world.post(`/admin/bookings/${coming.id}/cancel`, manager, { reason: 'A test' }, keyed())
  expect((await moved(world)).sort()).toEqual([`refund ${coming.quotedTotal}`, `release ${coming.terms.plan.deposit}`])
})

test('wherever the clock goes, the samples cause no mail, alert, invoice or movement, and leave each station two cars', async () => {
  const traces = async () => ({
    rows: [(await all(ledger)).length, (await all(invoices)).length],
    statuses: (await all(bookings).orderBy(bookings.id)).map(({ status }) => status),
    sent: [
      ...(await list('/demo/mail')),
      ...(await list('/demo/push')),
      ...(await moved(world)),
      ...(await all(alerts)),
    ],
  })
  const before = { ...(await traces()), sent: [] }

  for (const days of [0, 0.9, 1.2, 3, 8, 40, 3000, -700, 0]) {
    const now = addMs(NOW, days * DAY_MS)
    await world.setClock(now)
    expect(await traces()).toEqual(before)
    const [startAt, endAt] = [0.1, 25].map((ahead) => addMs(now, ahead * DAY_MS).toISOString())
    for (const { id } of await list('/stations')) {
      expect((await list(`/stations/${id}/cars?startAt=${startAt}&endAt=${endAt}`)).length).toBeGreaterThanOrEqual(2)
    }
  }
})
