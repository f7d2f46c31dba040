import { jest } from '@jest/globals'
import { eq, sql } from 'drizzle-orm'
import { bookingExtras, bookings, slots } from '../src/models/bookings'
import { cars } from '../src/models/cars'
import { ledger, ledgerOutcomes } from '../src/models/ledger'
import { protectionPlans } from '../src/models/protectionPlans'
import { addCar, addUser, book, CARD, tryToBook } from './support/fixtures'
import { CARDS, keyed, moved, useShop } from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)
const { confirm } = shop

const PAID = ['charge 33630', 'hold 50000']

test('a quote gives the worked figures', async () => {
  expect((await world.post('/quotes', shop.renter, shop.order())).body).toEqual({
    hours: 48,
    days: 2,
    base: 24_000,
    protection: 2000,
    subtotal: 29_500,
    tax: 4130,
    total: 33_630,
    deposit: 50_000,
    kmAllowed: 450,
    termsDigest: expect.stringMatching(/^[0-9a-f]{32}$/),
    claimPrices: { fuelPerPercent: 171, cleaning: 4560 },
    extras: [
      { extraId: shop.babySeat.id, qty: 1, lineTotal: 1000 },
      { extraId: shop.kmPack.id, qty: 1, lineTotal: 2500 },
    ],
  })
})

test('Confirm charges the total, holds the deposit, books and saves the card', async () => {
  const { status, body } = await confirm()
  expect(status).toBe(201)
  expect(body).toMatchObject({
    status: 'confirmed',
    quotedTotal: 33_630,
    depositState: 'held',
    stationId: shop.station.id,
    userId: shop.renter.id,
  })
  expect(await moved(world)).toEqual(PAID)
  expect((await world.db.select().from(ledger).orderBy(ledger.seq)).map((row) => row.id)).toEqual([
    body.paymentId,
    body.depositHoldId,
  ])
  expect(await world.db.select().from(bookingExtras)).toEqual(
    expect.arrayContaining(body.extras.map((line) => ({ ...line, bookingId: body.id }))),
  )
  expect((await world.get('/me', shop.renter)).body.card).toEqual({ brand: 'Visa', last4: '4242', expiry: '12/35' })
})

test('the saved card pays when none is sent, and a booking may start as another ends', async () => {
  const first = await book(world, shop.renter, shop.order())
  const { id: carId } = await addCar(world, shop.station)
  const next = await confirm({ carId, card: undefined, startAt: first.endAt, endAt: minutesOn(120 + 96 * 60) })
  expect(next.status).toBe(201)
})

test('50 renters confirm one slot at once: one booking, and no other card is touched', async () => {
  world.sandbox.switches.delayMs = 150
  const saveCard = jest.spyOn(world.sandbox.processor, 'saveCard')
  const send = jest.spyOn(world.sandbox.processor, 'send')
  const renters = await Promise.all(Array.from({ length: 50 }, () => addUser(world)))
  const answers = await Promise.all(renters.map((racer) => confirm({}, keyed(), racer)))

  expect(answers.filter(({ status }) => status === 201)).toHaveLength(1)
  expect(
    answers.filter(({ status, body }) => status === 409 && body.message === 'car no longer available'),
  ).toHaveLength(49)
  expect(await moved(world)).toEqual(PAID)
  expect([saveCard.mock.calls.length, send.mock.calls.length]).toEqual([1, 2])
})

describe('an Idempotency-Key', () => {
  test('gives one booking and one charge, tapped twice or sent again later', async () => {
    world.sandbox.switches.delayMs = 50
    const key = keyed()
    const answers = await Promise.all([confirm({}, key), confirm({}, key), confirm({}, key)])
    await world.setClock(minutesOn(115))
    answers.push(await confirm({ extras: shop.order().extras.toReversed() }, key))

    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201, 201])
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1)
    expect(await moved(world)).toEqual(PAID)
  })

  test("repeats a refusal, even once the refusal's cause has gone", async () => {
    const rival = await addUser(world)
    const taken = await book(world, rival, shop.order())
    const key = keyed()
    expect((await confirm({}, key)).body.code).toBe('car_unavailable')
    await world.post(`/bookings/${taken.id}/cancel`, rival)
    expect((await confirm({}, key)).body.code).toBe('car_unavailable')
    expect((await confirm()).status).toBe(201)
  })

  test("is needed, is the user's own, and cannot serve another order", async () => {
    expect((await confirm({}, {})).status).toBe(400)
    const { body: booking } = await confirm({}, keyed('one'))
    expect(await confirm({ endAt: minutesOn(600) }, keyed('one'))).toMatchObject({
      status: 409,
      body: { code: 'key_reused' },
    })
    const other = await addUser(world)
    expect((await world.get('/me/payment-attempts/one', other)).status).toBe(404)
    expect((await confirm({}, keyed('one'), other)).body.code).toBe('car_unavailable')
    expect((await world.get('/me/payment-attempts/one', shop.renter)).body).toEqual({
      state: 'succeeded',
      bookingId: booking.id,
      challengeUrl: null,
      refusal: null,
    })
  })
})

test("a declined card gives the processor's message, no booking and no saved card", async () => {
  expect(await confirm({ card: CARDS.declines })).toMatchObject({
    status: 402,
    body: { code: 'card_declined', message: 'Your card was declined.' },
  })
  expect(await world.db.$count(bookings)).toBe(0)
  expect(await moved(world)).toEqual([])
  expect((await world.get('/me', shop.renter)).body.card).toBeNull()
  expect((await confirm()).status).toBe(201)
})

test('the charge succeeds and the hold is declined: the charge is refunded and the slot is free at once', async () => {
  world.sandbox.switches.decline = ['hold']
  expect((await confirm()).status).toBe(402)
  expect(await moved(world)).toEqual(['charge 33630', 'refund 33630'])
  world.sandbox.switches.decline = []
  expect([await world.db.$count(bookings), await world.db.$count(slots)]).toEqual([0, 0])
  expect((await tryToBook(world, await addUser(world), shop.order())).status).toBe(201)
})

test('a rate edited before Confirm gives the new breakdown and charges nothing', async () => {
  await world.db.update(cars).set({ dailyRate: 13_000 })
  expect(await confirm()).toMatchObject({
    status: 409,
    body: { code: 'price_changed', quote: { base: 26_000, total: 35_910 }, terms: { rates: { dailyRate: 13_000 } } },
  })
  expect(await moved(world)).toEqual([])
})

test('a Confirm that arrives an hour late books nothing', async () => {
  await world.setClock(minutesOn(60))
  expect((await confirm({ validUntil: minutesOn(2) })).body.code).toBe('request_expired')
  expect(await moved(world)).toEqual([])
})

test.each([
  [
    '3 baby seats',
    () => ({ extras: [{ extraId: shop.babySeat.id, qty: 3 }] }),
    'extras.0.qty',
    'Baby seat: you can add at most 2.',
  ],
  ['a negative extra', () => ({ extras: [{ extraId: shop.babySeat.id, qty: -1 }] }), 'extras.0.qty', 'whole number'],
  [
    'a repeated extra',
    () => ({ extras: [1, 1].map((qty) => ({ extraId: shop.babySeat.id, qty })) }),
    'extras',
    'only once',
  ],
  ['an unknown extra', () => ({ extras: [{ extraId: 'roof-box', qty: 1 }] }), 'extras.0.extraId', 'not on sale'],
  ['an unknown car', () => ({ carId: 'none' }), 'carId', 'this car'],
  [
    'an inactive plan',
    () =>
      world.db
        .update(protectionPlans)
        .set({ active: false })
        .then(() => ({})),
    'protectionPlanId',
    'not on sale',
  ],
  ['a start in 14 minutes', () => ({ startAt: minutesOn(14) }), 'startAt', '15 minutes'],
  ['a rental of 31 days', () => ({ endAt: minutesOn(31 * 24 * 60) }), 'endAt', '30 days'],
])('%s is refused by name, on a quote and on Confirm', async (_name, arrange, field, words) => {
  const changes = await arrange()
  const refusal = { status: 400, body: { fields: { [field]: expect.stringContaining(words) } } }
  expect(await world.post('/quotes', shop.renter, shop.order(changes))).toMatchObject(refusal)
  expect(await confirm(changes)).toMatchObject(refusal)
  expect(await moved(world)).toEqual([])
})

test('a car in maintenance is refused', async () => {
  await world.db.update(cars).set({ inMaintenance: true })
  expect((await world.post('/quotes', shop.renter, shop.order())).body.code).toBe('car_unavailable')
  expect((await confirm()).body.code).toBe('car_unavailable')
})

test('an overdue car cannot be booked for the next 24 hours', async () => {
  const late = await book(world, await addUser(world), shop.order({ startAt: minutesOn(15), endAt: minutesOn(30) }))
  await world.db.update(bookings).set({ status: 'active' }).where(eq(bookings.id, late.id))
  await world.setClock(minutesOn(31))
  expect((await confirm()).body.code).toBe('car_unavailable')
  expect((await tryToBook(world, shop.renter, shop.order({ startAt: minutesOn(31 + 24 * 60) }))).status).toBe(201)
})

test.each([
  [{ status: 'pending' }, 'not_approved'],
  [{ status: 'suspended' }, 'not_approved'],
  [{ licenseExpiry: '2027-01-13' }, 'license_expires'],
])('a renter with %j gets %s', async (changes, code) => {
  expect(await confirm({}, keyed(), await addUser(world, changes))).toMatchObject({ status: 409, body: { code } })
})

test.each([
  [undefined, 'card'],
  [{ ...CARD, number: '4242 4242 4242 4241' }, 'card.number'],
  [{ ...CARD, expiry: '12/26' }, 'card.expiry'],
])('the card %j is refused at %s', async (card, field) => {
  expect(Object.keys((await confirm({ card })).body.fields)).toEqual([field])
  expect(await world.db.$count(slots)).toBe(0)
})

test('a card is taken as people type it, through the month of its expiry', async () => {
  expect((await confirm({ card: { ...CARD, number: ' 4242-4242-4242-4242 ', expiry: '1 / 2027' } })).status).toBe(201)
})

test('a plan with no deposit holds nothing', async () => {
  await world.db.update(protectionPlans).set({ deposit: 0 })
  expect((await confirm()).body).toMatchObject({ depositState: 'none', depositHoldId: null })
  expect(await moved(world)).toEqual(['charge 33630'])
})

test('the database refuses to change the ledger', async () => {
  await confirm()
  for (const change of [
    world.db.update(ledger).set({ amount: 1 }),
    world.db.delete(ledger),
    world.db.update(ledgerOutcomes).set({ succeeded: false }),
    world.db.delete(ledgerOutcomes),
  ]) {
    await expect(change).rejects.toMatchObject({ cause: { message: expect.stringContaining('append-only') } })
  }
})

test('no table and no log line holds a card number or its security code', async () => {
  await confirm({ card: { ...CARDS.declines, cvv: '7391' } })
  await confirm({ card: { ...CARD, cvv: '7391' } })
  await confirm({
    card: { ...CARDS.challenges, cvv: '7391' },
    startAt: minutesOn(4000),
    endAt: minutesOn(4000 + 48 * 60),
  })
  const { rows: tables } = await world.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`)
  const contents = await Promise.all(
    tables.map(async ({ tablename }) => (await world.db.execute(sql.raw(`select * from "${tablename}"`))).rows),
  )
  const everything = JSON.stringify([contents, world.logged])

  expect(everything).toContain('challengeReference')
  expect(everything).not.toMatch(/4242 ?4242|4000 ?0000 ?0000|"7391"/)
})

test('a booking that costs nothing and needs no deposit is confirmed with no card', async () => {
  await world.db.update(cars).set({ hourlyRate: 0, dailyRate: 0 })
  await world.db.update(protectionPlans).set({ pricePerDay: 0, deductible: 0 })
  const { status, body } = await confirm({ card: undefined, extras: [], expectedTotal: 0 })
  expect([status, body]).toMatchObject([
    201,
    { status: 'confirmed', quotedTotal: 0, depositState: 'none', car: { plate: shop.car.plate } },
  ])
  expect(await moved(world)).toEqual([])
})
