import { isOlderVersion } from '@rental/contract'
import { keyed, moved, useShop } from './support/money'
import { useWorld } from './support/world'

const world = useWorld({ minAppVersion: '1.10.0' })
const shop = useShop(world)

const from = (version, key = keyed()) => ({ ...key, 'X-App-Version': version })

test.each([
  ['1.9.9', true],
  ['0.99.0', true],
  ['1.9', true],
  ['1.10.0', false],
  ['2.0.0', false],
  ['nightly', false],
  [undefined, false],
])('%s is older than 1.10.0: %p', (version, older) => {
  expect([isOlderVersion(version, '1.10.0'), isOlderVersion(version, undefined)]).toEqual([older, false])
})

test('answers and refusals name the minimum', async () => {
  for (const path of ['/health', '/me']) {
    expect((await world.get(path)).headers['x-min-app-version']).toBe('1.10.0')
  }
})

test('an old app cannot book and pays nothing, while a current one can', async () => {
  expect(await shop.confirm({}, from('1.9.0'))).toMatchObject({ status: 409, body: { code: 'update_needed' } })
  expect(await moved(world)).toEqual([])

  expect((await shop.confirm({}, from('1.10.0'))).status).toBe(201)
})

test('an old app still learns the outcome of a payment that it had begun, and can cancel', async () => {
  const key = keyed()
  const { id } = (await shop.confirm({}, key)).body

  expect(await shop.confirm({}, from('1.9.0', key))).toMatchObject({ status: 201, body: { id } })
  expect((await world.post(`/bookings/${id}/cancel`, shop.renter, {}, from('1.9.0'))).body.status).toBe('cancelled')
})
