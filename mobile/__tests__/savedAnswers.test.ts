import AsyncStorage from '@react-native-async-storage/async-storage'
import { adminApi, api } from '@rental/contract'
import { openCache, queryClient, wipeCache } from '@/services/queryClient'
import { readSavedAnswers } from '@/services/savedAnswers'
import released from '../../backend/__tests__/released/0.1.0.json'
import { releasedCache } from '../../e2e/support/releasedCache'

const saved = (...queryKey) => queryClient.getQueriesData({ queryKey }).map(([, data]) => data)
const asPage = (items) => ({ items, next: null })

beforeAll(async () => {
  await AsyncStorage.setItem('saved-queries', releasedCache(released, 'one'))
  await openCache('one')
})

afterAll(wipeCache)

test.each([
  ['the account', { reply: api.me.reply.omit({ emailConfirmed: true }) }, () => saved('me')],
  ["the operator's details", { reply: api.operator.reply.omit({ claimPrices: true }) }, () => saved('operator')],
  ['each booking', api.booking, () => saved('bookings', 'one')],
  ['the open bookings', api.bookings, () => saved('bookings', 'open').map(asPage)],
  ['the past bookings', api.bookings, () => saved('bookings', 'past')[0].pages],
  ['the stations', api.stations, () => saved('catalog', 'stations').map(asPage)],
  ["Admin's stations", adminApi.stations.list, () => saved('admin', 'stations').map(asPage)],
  ['the free cars', api.freeCars, () => saved('catalog', 'cars').map(({ free }) => asPage(free))],
  ['a condition report', api.conditionReport, () => saved('condition')],
  ['a receipt', api.receipt, () => saved('receipts')],
])("as the first release saved it, %s opens in today's shape", (_name, { reply }, read) => {
  expect(read().length).toBeGreaterThan(0)
  expect(read().flatMap((answer) => reply.safeParse(answer).error?.issues ?? [])).toEqual([])
})

test('what was added since is worked out from what was saved', () => {
  expect(saved('bookings', 'one')).toMatchObject([
    { status: 'completed', paidTotal: 37_734, refundedTotal: 0, keyHint: null },
    { status: 'active', paidTotal: 15_960, refundedTotal: 0, keyHint: 'Under the visor.' },
    { status: 'confirmed', paidTotal: 15_960, carProblem: null, timesLate: 0 },
  ])
})

test('what this release saved is read as it is', () => {
  const data = { ...saved('bookings', 'one')[2], timesLate: 2, carProblem: 'away', refundedTotal: 8000, keyHint: null }
  const copy = { clientState: { queries: [{ queryKey: ['bookings', 'one', data.id], state: { data } }] } }

  expect(readSavedAnswers(JSON.stringify(copy))).toEqual(copy)
})
