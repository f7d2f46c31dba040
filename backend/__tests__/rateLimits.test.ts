import { startSession } from '../src/services/accounts/sessions'
import { CHALLENGE_PATH } from '../src/services/payments/attempts'
import { countStatuses } from './support/accounts'
import { addUser } from './support/fixtures'
import { addRental } from './support/rentals'
import { useWorld } from './support/world'

const LIMIT = 20

const world = useWorld({ requestsPerMinute: LIMIT })

const useUp = async (path, who) => {
  await countStatuses(LIMIT, () => world.get(path, who))
  const { status, body, headers } = await world.get(path, who)
  expect([status, body.unread, headers['retry-after']]).toEqual([429, true, '10'])
}
const statusOf = async (path, who) => (await world.get(path, who)).status

test("strangers on a renter's address cannot shut them out of the car, the app or the bank's page", async () => {
  const rental = await addRental(world)
  await rental.begin()
  await useUp('/me', null)
  await useUp('/operator', { token: 'made-up' })
  await useUp('/lock/commands/any', null)

  await rental.operate('lock')
  expect([await statusOf('/me', rental.renter), await statusOf('/operator', rental.renter)]).toEqual([200, 200])
  expect(await statusOf('/health')).toBe(200)
  expect(await statusOf(`${CHALLENGE_PATH}/any`)).not.toBe(429)
})

test("an account's sessions share its limit, which spares its doors and other accounts", async () => {
  const rental = await addRental(world)
  await rental.begin()
  await useUp('/me', rental.renter)

  const secondPhone = { token: await startSession(world.deps, rental.renter.id) }
  expect([await statusOf('/me', secondPhone), await statusOf('/me', await addUser(world))]).toEqual([429, 200])
  await rental.operate('lock')
})

test("a token that was signed out cannot use up its account's limit", async () => {
  const renter = await addUser(world)
  const lostPhone = { token: await startSession(world.deps, renter.id) }
  await world.post('/me/signout', lostPhone)
  expect(await statusOf('/me', lostPhone)).toBe(401)
  await useUp('/me', lostPhone)
  expect(await statusOf('/me', renter)).toBe(200)
})
