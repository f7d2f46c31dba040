import { jest } from '@jest/globals'
import validCard from 'card-validator'
import { eq } from 'drizzle-orm'
import { cardConsents } from '../src/models/cardConsents'
import { users } from '../src/models/users'
import { currentPage } from '../src/services/pages/texts'
import { addUser, CARD } from './support/fixtures'
import { cardOf, CARDS, driveOff, handBack, keyed, letPass, openAlerts, useShop } from './support/money'
import { NOW, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

let reachedBank

beforeEach(() => {
  reachedBank = jest.spyOn(world.deps.processor, 'saveCard')
})

const nthCard = (index, last4 = String(1000 + index)) =>
  cardOf(
    [...'0123456789']
      .map((digit) => `4111111${1000 + index}${digit}${last4}`)
      .find((number) => validCard.number(number).isValid),
  )

const save = (card, who = shop.renter) => world.put('/me/card', who, { card })

const times = (count, make) => Array.from({ length: count }, (_none, index) => make(index))

const statusesOf = async (count, send) => {
  const statuses = []
  for (let index = 0; index < count; index += 1) {
    statuses.push((await send(index)).status)
  }
  return statuses
}

test.each(['draft', 'pending', 'rejected', 'suspended'])('no card of a %s account reaches the bank', async (status) => {
  const user = await addUser(world, { status })
  const answers = await Promise.all([
    ...times(status === 'draft' ? 300 : 1, (index) => save(nthCard(index), user)),
    shop.confirm({}, keyed(), user),
  ])
  expect(new Set(answers.map(({ body }) => body.code))).toEqual(new Set(['not_approved']))
  expect(reachedBank).not.toHaveBeenCalled()
})

test('of 40 cards at once 10 reach the bank, staff are told once, and a day later there are 10 more', async () => {
  const answers = await Promise.all(times(40, (index) => save(nthCard(index))))
  expect(answers.map(({ status }) => status).toSorted()).toEqual(times(40, (index) => (index < 10 ? 200 : 429)))
  expect(reachedBank).toHaveBeenCalledTimes(10)
  const { body } = await world.get('/staff/attention', await addUser(world, { role: 'fleet' }))
  expect(body.items.filter(({ kind }) => kind === 'card_testing')).toMatchObject([
    { message: expect.stringContaining(shop.renter.email) },
  ])
  expect((await save(CARD, await addUser(world))).status).toBe(200)

  await letPass(world, 24 * 3600 - 1)
  expect((await save(CARD)).status).toBe(429)
  await letPass(world, 1)
  expect((await save(CARD)).status).toBe(200)
})

test.each(['declines', 'holdsOnly'])('the tenth refusal at Confirm of a card that %s is the last', async (card) => {
  expect(await statusesOf(11, () => shop.confirm({ card: CARDS[card] }))).toEqual([...times(10, () => 402), 429])
  expect([(await save(CARD)).body.code, await openAlerts(world)]).toEqual(['too_many', ['card_testing']])
  expect(reachedBank).toHaveBeenCalledTimes(10)
})

test('the saved card, retyped or not, is neither counted nor limited', async () => {
  const bookAndCancel = async (card) => {
    const answer = await shop.confirm({ card })
    await world.post(`/bookings/${answer.body.id}/cancel`, shop.renter)
    return answer
  }
  expect(await statusesOf(3, () => bookAndCancel(CARD))).toEqual([201, 201, 201])
  expect(await statusesOf(12, () => save(CARD))).toEqual(times(12, () => 200))
  expect(await statusesOf(10, () => save(CARDS.declines))).toEqual([...times(9, () => 402), 429])
  expect([(await bookAndCancel(CARD)).status, (await bookAndCancel()).status, (await save(CARD)).status]).toEqual([
    201, 201, 200,
  ])
})

test('numbers that only end like the saved card are no way round the limit', async () => {
  await save(CARD)
  await statusesOf(12, (index) => save(nthCard(index, '4242')))
  await shop.confirm({ card: nthCard(12, '4242') })
  expect(reachedBank).toHaveBeenCalledTimes(1)
})

test('retyping the saved card on another day gets it a new token', async () => {
  await save(CARD)
  await letPass(world, 24 * 3600)
  await save(CARD)
  expect(reachedBank).toHaveBeenCalledTimes(2)
})

test('tries while the processor is down do not lock the renter out', async () => {
  reachedBank.mockRejectedValue(new Error('timed out'))
  expect(await statusesOf(22, (index) => (index % 2 ? save(CARD) : shop.confirm()))).toEqual(times(22, () => 503))
  reachedBank.mockRestore()
  expect((await shop.confirm()).status).toBe(201)
})

test('a renter who was suspended can still pay what they owe', async () => {
  const { body: booking } = await shop.confirm({ card: CARDS.bookingOnly })
  await driveOff(world, booking)
  await handBack(world, booking, { at: booking.endAt, km: 550 })
  await world.db.update(users).set({ status: 'suspended' }).where(eq(users.id, shop.renter.id))
  const paid = await world.post('/me/balance', shop.renter, { card: CARD, expectedTotal: 6840 }, keyed())
  expect(paid).toMatchObject({ status: 200, body: { balanceDue: 0 } })
})

test('the consent to store a card is recorded, exported, and deleted with the account', async () => {
  const { body: booking } = await shop.confirm()
  const consent = {
    card: { brand: 'Visa', last4: '4242', expiry: '12/35' },
    termsVersion: currentPage(world.deps, 'terms').version,
  }
  const { body: exported } = await world.get('/me/export', shop.renter)
  expect(exported.cardConsents).toEqual([{ ...consent, givenAt: NOW.toISOString() }])

  await world.post(`/bookings/${booking.id}/cancel`, shop.renter)
  expect([(await world.delete('/me', shop.renter)).status, await world.db.$count(cardConsents)]).toEqual([204, 0])
})
