import { eq } from 'drizzle-orm'
import request from 'supertest'
import { bookings, slots } from '../src/models/bookings'
import { cars } from '../src/models/cars'
import { protectionPlans } from '../src/models/protectionPlans'
import { users } from '../src/models/users'
import { powerTranz } from '../src/payment/powerTranz'
import { addStation, addUser } from './support/fixtures'
import { cardOf, CARDS, keyed, letPass, moved, standing, useShop } from './support/money'
import { GATEWAY_CARDS } from './support/powerTranzBooks'
import { MERCHANT, startPowerTranzFake, submit, visitBank } from './support/powerTranzFake'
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
  expect(page.text).toMatch(/>Pass<[^]*>Fail</)
  expect(page.headers['content-security-policy']).toBe('sandbox allow-forms allow-scripts')
  expect(page.headers['x-frame-options']).toBeUndefined()
  expect(await repeat()).toMatchObject({ status: 202, body: { challengeUrl: url } })
  expect((await world.get('/me/payment-attempts/challenged', shop.renter)).body).toMatchObject({
    state: 'challenge',
    challengeUrl: url,
  })
  expect([await moved(world), (await world.get('/bookings', shop.renter)).body.items]).toEqual([[], []])
})

test('passing books once, however often it is posted, and saves the card', async () => {
  const url = await challenge()
  const pages = await Promise.all([answer(url, true), request(url).post('').type('form').send('pass=true')])
  await answer(url, false)
  expect(pages.map(({ text }) => text.includes('Payment approved'))).toEqual([true, true])
  expect(await repeat()).toMatchObject({ status: 201, body: { status: 'confirmed' } })
  expect(await moved(world)).toEqual(['hold 50000', 'charge 33630'])
  expect((await world.get('/me', shop.renter)).body.card.last4).toBe('3220')
})

test('failing is a decline, which a later pass does not undo', async () => {
  const url = await challenge()
  await answer(url, false)
  await answer(url, true)
  expect(await repeat()).toMatchObject({ status: 402, body: { code: 'card_declined' } })
  expect([await moved(world), await world.db.$count(slots)]).toEqual([[], 0])
})

test('abandoned, the same renter can try again at once, and the old challenge takes no money', async () => {
  const url = await challenge()
  expect((await shop.confirm()).status).toBe(201)
  await answer(url, true)
  expect((await repeat()).body.code).toBe('claim_lapsed')
  expect(await moved(world)).toEqual(['hold 50000', 'charge 33630'])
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

describe('through PowerTranz', () => {
  let fake

  beforeEach(async () => {
    fake = await startPowerTranzFake()
    world.deps.processor = powerTranz({ url: fake.url, ...MERCHANT })
  })

  afterEach(() => fake.stop())

  const returnForm = async (number, password) =>
    visitBank((await request(await challenge(cardOf(number))).get('')).text, password)

  test.each(['frictionless', 'challenged'])('a %s card books', async (card) => {
    await submit(await returnForm(GATEWAY_CARDS[card]))
    expect((await repeat()).status).toBe(201)
    expect(standing(world, fake)).toEqual({ paid: 33_630, held: 50_000 })
  })

  test('a return post that says "approved" books nothing when the processor does not', async () => {
    const { action, fields } = await returnForm(GATEWAY_CARDS.challenged, 'wrong')
    const Response = JSON.stringify({
      Approved: true,
      IsoResponseCode: '00',
      RiskManagement: { ThreeDSecure: { AuthenticationStatus: 'Y' } },
    })
    await submit({ action, fields: { ...fields, Response, pass: 'true' } })
    expect((await repeat()).status).toBe(402)
    expect([fake.statement(), await world.db.$count(bookings)]).toEqual([[], 0])
  })

  test('a completion whose answer is lost is settled by look-up', async () => {
    const form = await returnForm(GATEWAY_CARDS.frictionless)
    fake.switches.loseAnswers = 1
    await submit(form)
    expect((await repeat()).status).toBe(201)
    expect(standing(world, fake)).toEqual({ paid: 33_630, held: 50_000 })
  })

  test('a start whose answer is lost is refused soon, so that the renter can try again', async () => {
    await world.put('/me/card', shop.renter, { card: cardOf(GATEWAY_CARDS.frictionless) })
    fake.switches.loseAnswers = 1
    expect((await repeat()).status).toBe(503)
    expect([fake.statement(), await world.db.$count(slots)]).toEqual([[], 0])
  })
})
