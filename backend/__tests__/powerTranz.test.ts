import request from 'supertest'
import { bookings, slots } from '../src/models/bookings'
import { protectionPlans } from '../src/models/protectionPlans'
import { powerTranz } from '../src/payment/powerTranz'
import { addUser } from './support/fixtures'
import {
  bookingRow,
  cardOf,
  driveOff,
  handBack,
  keyed,
  letPass,
  openAlerts,
  standing,
  useShop,
  verdicts,
} from './support/money'
import { GATEWAY_CARDS } from './support/powerTranzBooks'
import { MERCHANT, startPowerTranzFake, submit, visitBank } from './support/powerTranzFake'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const PAID = { paid: 33_630, held: 50_000 }
const NOTHING = { paid: 0, held: 0 }
const DAY = 24 * 60

let fake

beforeEach(async () => {
  fake = await startPowerTranzFake()
  world.deps.processor = powerTranz({ url: fake.url, ...MERCHANT })
})

afterEach(() => fake.stop())

/** These make one payment's request, to be sent as often as the test likes. */
const confirming =
  (card, changes = {}, key = keyed()) =>
  () =>
    shop.confirm({ card: card && cardOf(GATEWAY_CARDS[card]), ...changes }, key)
const posting =
  (path, body, key = keyed()) =>
  () =>
    world.post(path, shop.renter, body, key)

/** Takes the payment's next challenge, and answers the form that the browser would post back. */
const visit = async (send, password) => {
  const { status, body } = await send()
  expect(status).toBe(202)
  return visitBank((await request(body.challengeUrl).get('')).text, password)
}

const pass = async (send, challenges) => {
  for (let passed = 0; passed < challenges; passed += 1) {
    await submit(await visit(send))
  }
  return send()
}

describe.each([
  ['allows payments without 3-D Secure', false],
  ['demands 3-D Secure', true],
])('on a merchant account that %s', (_kind, demand3ds) => {
  beforeEach(() => void Object.assign(fake.switches, { demand3ds }))

  test.each([
    ['frictionless', 'passed'],
    ['challenged', 'passed'],
    ['attempted', 'attempted'],
  ])('the %s card books, and the price and the deposit are both authenticated', async (card, verdict) => {
    expect((await pass(confirming(card), 2)).status).toBe(201)
    expect(standing(world, fake)).toEqual(PAID)
    expect(fake.requests()).toMatchObject([
      { TotalAmount: 33_630, ThreeDSecure: true, RecurringInitial: true, CardOnFile: false },
      { TotalAmount: 50_000, ThreeDSecure: true, RecurringInitial: false, CardOnFile: true },
    ])
    expect(await verdicts(world)).toEqual([`charge made ${verdict}`, `hold made ${verdict}`])
    const { text } = await world.get('/admin/ledger.csv', await addUser(world, { role: 'fleet' }))
    expect(text).toMatch(new RegExp(`charge,booking,33630,.*,${verdict}\r\n`))
  })

  test.each(['failsAuthentication', 'rejected'])('the %s card is refused on its verdict', async (card) => {
    expect(await pass(confirming(card), 1)).toMatchObject({
      status: 402,
      body: { message: 'Your bank could not confirm that it was you.' },
    })
    expect([fake.statement(), await verdicts(world)]).toEqual([[], ['charge refused failed']])
  })

  test.each([
    ['is made once both are approved', undefined, 200, { paid: 35_910, held: 80_000 }],
    ['leaves the booking as it was if the second fails', 'wrong', 402, PAID],
  ])('a change that needs a charge and a larger hold %s', async (_what, password, status, money) => {
    const { body: booking } = await pass(confirming('challenged'), 2)
    await world.db.insert(protectionPlans).values({ id: 'other', name: 'Other', deductible: 80_000, pricePerDay: 2000 })
    const send = posting(
      `/bookings/${booking.id}/change`,
      shop.order({ protectionPlanId: 'other', expectedTotal: 35_910 }),
    )
    fake.switches.challengeEveryStep = true
    await pass(send, 1)
    await submit(await visit(send, password))
    expect([(await send()).status, standing(world, fake)]).toEqual([status, money])
    expect(await bookingRow(world, booking)).toMatchObject({ quotedTotal: money.paid, depositState: 'held' })
  })

  test('a rental booked far ahead, extended and driven past its deposit is paid in full', async () => {
    const times = { startAt: minutesOn(10 * DAY), endAt: minutesOn(12 * DAY) }
    const { body: booking } = await pass(confirming('challenged', times), 1)
    await world.setClock(minutesOn(9 * DAY))
    expect((await bookingRow(world, booking)).depositState).toBe(demand3ds ? 'needs_approval' : 'held')
    if (demand3ds) {
      await pass(posting(`/bookings/${booking.id}/deposit`, {}), 1)
    }
    expect(standing(world, fake)).toEqual(PAID)

    await driveOff(world, booking)
    const endAt = minutesOn(12 * DAY + 60)
    expect((await pass(posting(`/bookings/${booking.id}/extend`, { endAt, expectedTotal: 37_620 }), 1)).status).toBe(
      200,
    )
    await handBack(world, booking, { at: endAt, km: 1650 })
    expect((await bookingRow(world, booking)).balanceDue).toBe(demand3ds ? 18_400 : 0)
    if (demand3ds) {
      await pass(posting('/me/balance', { expectedTotal: 18_400 }), 1)
    }
    expect(standing(world, fake)).toEqual({ paid: 106_020, held: 0 })
  })
})

describe('a bank that challenges the deposit too', () => {
  let send
  let firstPost

  beforeEach(async () => {
    fake.switches.challengeEveryStep = true
    send = confirming('challenged', {}, keyed('twice'))
    firstPost = await visit(send)
    expect(await submit(firstPost)).toContain(`url=${firstPost.action}/1"`)
  })

  test('gets a new address, which a repeat of the first post leaves alone', async () => {
    await submit(firstPost)
    expect((await world.get('/me/payment-attempts/twice', shop.renter)).body).toMatchObject({
      state: 'challenge',
      challengeUrl: `${firstPost.action}/1`,
    })
    expect([(await pass(send, 1)).status, standing(world, fake)]).toEqual([201, PAID])
  })

  test('gives the price back, and says so, if that challenge fails', async () => {
    await submit(await visit(send, 'wrong'))
    expect((await send()).body).toMatchObject({
      code: 'card_declined',
      message: expect.stringMatching(/deposit.*given back/),
    })
    expect([standing(world, fake), await world.db.$count(slots)]).toEqual([NOTHING, 0])
  })

  test.each([
    ['is left', () => letPass(world, 600)],
    ['is replaced by another Confirm', () => confirming('challenged')().then(world.jobs.runDue)],
  ])('gives the price back if that challenge %s', async (_what, happen) => {
    await happen()
    expect([(await send()).body.code, standing(world, fake)]).toEqual(['claim_lapsed', NOTHING])
  })
})

describe('an unclear code', () => {
  test('91, after the gateway took the price: it is voided, and the card is not blamed', async () => {
    expect(await pass(confirming('takenInDoubt'), 1)).toMatchObject({
      status: 503,
      body: { code: 'processor_unavailable', message: expect.stringContaining('given back') },
    })
    expect(fake.statement()).toMatchObject([
      { kind: 'charge', amount: 33_630 },
      { kind: 'refund', amount: 33_630 },
    ])
    expect([await world.db.$count(slots), await openAlerts(world)]).toEqual([0, []])
  })

  test('91 on the hold: both steps are undone', async () => {
    const send = confirming('frictionless')
    await pass(send, 1)
    fake.switches.codeAfterTaking = '91'
    expect([(await pass(send, 1)).status, standing(world, fake), fake.statement().length]).toEqual([503, NOTHING, 4])
  })

  test('91 on a check-out charge: it is voided, so that paying the balance does not pay twice', async () => {
    const { body: booking } = await pass(confirming('frictionless'), 2)
    await driveOff(world, booking)
    fake.switches.codeAfterTaking = '91'
    await handBack(world, booking, { at: booking.endAt, km: 1450 })
    await letPass(world, 4)
    expect([standing(world, fake).paid, (await bookingRow(world, booking)).balanceDue]).toEqual([83_630, 18_400])
  })

  test('with nothing to void: staff are asked to check', async () => {
    expect((await pass(confirming('hostTrouble'), 1)).status).toBe(503)
    expect(await openAlerts(world)).toEqual(['movement_unconfirmed'])
  })
})

test('a return post that says "approved" books nothing when the processor does not', async () => {
  const send = confirming('challenged')
  const { action, fields } = await visit(send, 'wrong')
  const Response = JSON.stringify({
    Approved: true,
    IsoResponseCode: '00',
    RiskManagement: { ThreeDSecure: { AuthenticationStatus: 'Y' } },
  })
  await submit({ action, fields: { ...fields, Response, pass: 'true' } })
  expect((await send()).status).toBe(402)
  expect([fake.statement(), await world.db.$count(bookings)]).toEqual([[], 0])
})

test('a completion whose answer is lost is settled by look-up, and keeps its verdict', async () => {
  const send = confirming('frictionless')
  await pass(send, 1)
  fake.switches.loseAnswers = 1
  expect([(await pass(send, 1)).status, standing(world, fake)]).toEqual([201, PAID])
  expect(await verdicts(world)).toEqual(['charge made passed', 'hold made passed'])
})

test('a start whose answer is lost is refused soon, so that the renter can try again', async () => {
  await world.put('/me/card', shop.renter, { card: cardOf(GATEWAY_CARDS.frictionless) })
  fake.switches.loseAnswers = 1
  expect((await confirming()()).status).toBe(503)
  expect([fake.statement(), await world.db.$count(slots)]).toEqual([[], 0])
})

test('the bank is asked to challenge for damage, and unanswered cleaning is charged as a card on file', async () => {
  const booking = (await pass(confirming('frictionless'), 2)).body
  await driveOff(world, booking)
  await handBack(world, booking, { at: minutesOn(0), km: 0 })
  const manager = await addUser(world, { role: 'fleet' })
  const open = (kind, amount) =>
    world.post(`/admin/bookings/${booking.id}/claims`, manager, { kind, amount, reason: 'Seen' }, keyed())
  await open('cleaning', 4560)
  const damage = (await open('damage', 20_000)).body

  expect((await pass(posting(`/claims/${damage.id}/pay`, {}), 1)).body.state).toBe('paid')
  await letPass(world, 72 * 3600)
  expect(fake.requests().slice(-2)).toMatchObject([
    { TotalAmount: 20_000, ThreeDSecure: true, ExtendedData: { ThreeDSecure: { ChallengeIndicator: '03' } } },
    { TotalAmount: 4560, ThreeDSecure: false, CardOnFile: true },
  ])
  expect(standing(world, fake)).toEqual({ paid: 58_190, held: 0 })
})
