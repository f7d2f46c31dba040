import { eq, sql } from 'drizzle-orm'
import request from 'supertest'
import { attempts } from '../src/models/attempts'
import { bookings, slots } from '../src/models/bookings'
import { cars } from '../src/models/cars'
import { ledger, unsettled } from '../src/models/ledger'
import { protectionPlans } from '../src/models/protectionPlans'
import { users } from '../src/models/users'
import { addStation, addUser } from './support/fixtures'
import { CARDS, keyed, letPass, moved, standing, useShop, verdicts } from './support/money'
import { useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const KEY = keyed('challenged')

const challenge = async (card = CARDS.challenges) => {
  const { status, body } = await shop.confirm({ card }, KEY)
  expect(status).toBe(202)
  return body.challengeUrl
}

const answer = (url, pass) => request(url).post('').send({ pass }).expect(200)
const repeat = () => shop.confirm({ card: undefined }, KEY)

test('the page can be framed but cannot reach our origin, and nothing moves before it is passed', async () => {
  const url = await challenge()
  const page = await request(url).get('')
  expect(page.text).toMatch(/payment of <strong>GY\$33,630[^]*>Pass<[^]*>Fail</)
  expect(page.headers['content-security-policy']).toBe('sandbox allow-forms allow-scripts')
  expect(page.headers['x-frame-options']).toBeUndefined()
  expect(await repeat()).toMatchObject({ status: 202, body: { challengeUrl: url } })
  expect((await world.get('/me/payment-attempts/challenged', shop.renter)).body).toMatchObject({
    state: 'challenge',
    challengeUrl: url,
  })
  expect([await moved(world), (await world.get('/bookings', shop.renter)).body.items]).toEqual([[], []])
})

test("in the phone's web view the page keeps its origin, and its frames their cookies", async () => {
  const { headers } = await request(await challenge())
    .get('')
    .set('X-Bank-View', '1')
    .expect(200)
  expect([headers['content-security-policy'], headers['referrer-policy']]).toEqual([undefined, 'strict-origin'])
})

test('passing books once, however often it is posted, and saves the card', async () => {
  const url = await challenge()
  const pages = await Promise.all([answer(url, true), request(url).post('').type('form').send('pass=true')])
  await answer(url, false)
  expect(pages.map(({ text }) => text.includes('Payment approved'))).toEqual([true, true])
  expect(await repeat()).toMatchObject({ status: 201, body: { status: 'confirmed' } })
  expect(await moved(world)).toEqual(['charge 33630', 'hold 50000'])
  expect((await world.get('/me', shop.renter)).body.card.last4).toBe('3220')
  expect(await verdicts(world)).toEqual(['charge made passed', 'hold made null'])
})

test('failing is a decline, which a later pass does not undo', async () => {
  const url = await challenge()
  await answer(url, false)
  await answer(url, true)
  expect(await repeat()).toMatchObject({ status: 402, body: { code: 'card_declined' } })
  expect(await verdicts(world)).toEqual(['charge refused failed'])
  expect([await moved(world), await world.db.$count(slots)]).toEqual([[], 0])
})

test('abandoned, the same renter can try again at once, and the old challenge takes no money', async () => {
  const url = await challenge()
  expect((await shop.confirm()).status).toBe(201)
  await answer(url, true)
  expect((await repeat()).body.code).toBe('claim_lapsed')
  expect(await moved(world)).toEqual(['charge 33630', 'hold 50000'])
})

test('abandoned, others can book in 10 minutes', async () => {
  await challenge()
  const other = await addUser(world)
  await letPass(world, 599)
  expect((await shop.confirm({}, keyed(), other)).body.code).toBe('car_unavailable')
  await letPass(world, 1)
  expect((await shop.confirm({}, keyed(), other)).status).toBe(201)
})

test('finished after its reservation lapsed, it takes no money, even if no job has run', async () => {
  const url = await challenge()
  world.clock.set(new Date(world.clock.now().getTime() + 600_000), false)
  expect((await answer(url, true)).text).toContain('Payment not completed')
  expect([await moved(world), await world.db.$count(bookings)]).toEqual([[], 0])
})

test.each([
  [
    'the renter is suspended',
    () => world.db.update(users).set({ status: 'suspended' }).where(eq(users.id, shop.renter.id)),
    'not_approved',
  ],
  ['the car goes into maintenance', () => world.db.update(cars).set({ inMaintenance: true }), 'car_unavailable'],
  [
    'the car moves to another station',
    async () => world.db.update(cars).set({ stationId: (await addStation(world)).id }),
    'car_unavailable',
  ],
])('if meanwhile %s, everything is given back', async (_event, happen, code) => {
  const url = await challenge()
  await happen()
  await answer(url, true)
  expect((await repeat()).body.code).toBe(code)
  expect([standing(world), await world.db.$count(bookings)]).toEqual([{ paid: 0, held: 0 }, 0])
})

test('a rate edited or a plan withdrawn meanwhile does not change what was agreed', async () => {
  const url = await challenge()
  await world.db.update(cars).set({ dailyRate: 99_000 })
  await world.db.update(protectionPlans).set({ archived: true })
  await answer(url, true)
  expect((await repeat()).body).toMatchObject({ quotedTotal: 33_630, terms: { rates: { dailyRate: 12_000 } } })
})

test('deleting the account frees the reservation and ends the challenge', async () => {
  const url = await challenge()
  expect((await world.delete('/me', shop.renter)).status).toBe(204)
  expect((await request(url).post('').send({ pass: true })).status).toBe(404)
  expect([await moved(world), await world.db.$count(slots)]).toEqual([[], 0])
})

test('a payment that the release before left at its challenge, with the hold first, still books', async () => {
  const url = await challenge()
  const [{ steps, id: attemptId }] = await world.db.select().from(attempts)
  const [{ instruction }] = await world.db.select().from(unsettled)
  const { bookingId, ...hold } = { ...steps[1], purpose: 'deposit' }
  const { token, cardholder } = instruction
  await world.db.execute(sql`truncate ledger cascade`)
  await world.db.update(attempts).set({ steps: steps.toReversed() })
  await world.db.insert(ledger).values({ ...hold, bookingId, attemptId, createdAt: world.clock.now() })
  await world.db.insert(unsettled).values({
    id: hold.id,
    bookingId,
    attemptId,
    lease: 3,
    challengePage: 'The bank',
    instruction: { ...hold, token, cardholder, challengeReference: hold.id },
  })

  await answer(url, true)
  expect([(await repeat()).status, await moved(world)]).toEqual([201, ['hold 50000', 'charge 33630']])
})

test.each(['/1', '/99999999999999'])('a post for another step (%s) leaves the challenge open', async (step) => {
  const url = await challenge()
  await answer(`${url}${step}`, true)
  await request(`${url}/first`).get('').expect(404)
  expect([(await repeat()).status, await moved(world)]).toEqual([202, []])
})
