import { runningLate, sum } from '@rental/rules'
import request from 'supertest'
import { bookingExtras, slots } from '../src/models/bookings'
import { cars } from '../src/models/cars'
import { extras } from '../src/models/extras'
import { protectionPlans } from '../src/models/protectionPlans'
import { newId } from '../src/utils/ids'
import { addCar, addStation, addUser, book, tryToBook } from './support/fixtures'
import { CARDS, driveOff, handBack, keyed, moved, standing } from './support/money'
import { addRental } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

let rental, fleet

// The manual's 48 hours, for 33,630.
beforeEach(async () => {
  rental = await addRental(world)
  fleet = rental.fleet
})

const hoursIn = (hours) => minutesOn(120 + hours * 60)
const during = (from, to) => ({ startAt: hoursIn(from), endAt: hoursIn(to) })

const quote = async (changes) =>
  (await world.post(`${rental.path}/change-quote`, rental.renter, fleet.order(changes))).body
const send = (body, key = keyed()) => world.post(`${rental.path}/change`, rental.renter, body, key)
const purchase = async (changes) => {
  const { total = 0, due, termsDigest } = await quote(changes)
  return { ...fleet.order(changes), expectedTotal: total, expectedDue: due, termsDigest }
}
const change = async (changes) => (await send(await purchase(changes))).body

const movedSince = async () => (await moved(world)).slice(2).sort()
const slotsHeld = async () =>
  (await world.db.select().from(slots).orderBy(slots.startAt)).map(({ carId, startAt, endAt }) => ({
    carId,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
  }))
const rivalTries = async (changes) => (await tryToBook(world, await addUser(world), fleet.order(changes))).status
const addPlan = async (plan) => {
  const id = newId()
  await world.db.insert(protectionPlans).values({ id, name: 'Full', pricePerDay: 2500, deductible: 10_000, ...plan })
  return id
}
const answerChallenge = ({ challengeUrl }, pass) => request(challengeUrl).post('').send({ pass })

const expectUntouched = async () => {
  await world.jobs.runDue()
  expect({ ...(await rental.read()), carState: null }).toEqual({ ...rental.booking, carState: null })
  expect(standing(world)).toEqual({ paid: 33_630, held: 50_000 })
  expect(await slotsHeld()).toEqual([{ carId: fleet.car.id, ...during(0, 48) }])
}

describe('the price of a change', () => {
  test('what is kept stays as it was sold, though dearer or withdrawn since, and is charged once', async () => {
    await world.db.update(cars).set({ dailyRate: 50_000 })
    await world.db.update(protectionPlans).set({ active: false, deductible: 200_000 })
    await world.db.update(extras).set({ archived: true, unitPrice: 9000 })
    expect(await quote(during(0, 72))).toMatchObject({ base: 36_000, total: 49_020, due: 15_390, deposit: 50_000 })

    const [body, key] = [await purchase(during(0, 72)), keyed()]
    for (const answer of [await send(body, key), await send(body, key)]) {
      expect(answer.body).toMatchObject({
        id: rental.booking.id,
        ...during(0, 72),
        quotedTotal: 49_020,
        paidTotal: 49_020,
        kmAllowed: 650,
      })
    }
    expect(await movedSince()).toEqual(['charge 15390'])
    expect(await slotsHeld()).toEqual([{ carId: fleet.car.id, ...during(0, 72) }])
    const emails = (await rental.mail()).filter(({ subject }) => subject.startsWith('Booking changed'))
    expect(emails).toMatchObject([{ text: expect.stringMatching(/GY\$15,390 more[^]*Fri 15 Jan[^]*GY\$49,020/) }])
  })

  test("a new car and plan are at today's prices, the deposit is swapped, and the old car is free", async () => {
    const station = await addStation(world, { name: 'Ogle' })
    const car = await addCar(world, station, { dailyRate: 15_000 })
    const changed = await change({ carId: car.id, protectionPlanId: await addPlan(), extras: [] })
    expect(changed).toMatchObject({ carId: car.id, stationId: station.id, quotedTotal: 39_900, depositState: 'held' })
    expect(await movedSince()).toEqual(['charge 6270', 'hold 10000', 'release 50000'])
    expect(await world.db.$count(bookingExtras)).toBe(0)
    expect([await rivalTries({ carId: car.id }), await rivalTries()]).toEqual([409, 201])
  })

  test('an hour before the start, a cheaper booking gets the difference back, and can still be cancelled for free', async () => {
    await rental.atStart(-60)
    expect((await quote(during(24, 48))).due).toBe(-15_390)
    expect(await change(during(24, 48))).toMatchObject({
      quotedTotal: 18_240,
      paidTotal: 33_630,
      refundedTotal: 15_390,
    })
    expect(await movedSince()).toEqual(['refund 15390'])
    await rental.atStart(60)
    expect((await rental.cancel()).body).toMatchObject({ finalTotal: 0, refundedTotal: 33_630 })
    expect(standing(world)).toEqual({ paid: 0, held: 0 })
  })

  test('any later it refunds nothing, then or at the next change, and free cancellation does not come back', async () => {
    const shown = await purchase(during(24, 48))
    await rental.atStart(-59)
    expect((await send(shown)).body).toMatchObject({ code: 'price_changed', quote: { due: 0, notRefunded: 13_500 } })
    expect(await change(during(24, 48))).toMatchObject({ quotedTotal: 33_630, freeCancellationOver: true })
    expect((await change(during(24, 25))).quotedTotal).toBe(33_630)
    expect(await movedSince()).toEqual([])
    expect((await rental.mail()).find(({ subject }) => subject.startsWith('Booking changed')).text).not.toContain(
      'free of charge',
    )
    expect((await rental.cancel()).body.finalTotal).toBe(2280)
  })

  test('what was not refunded pays for time added later, and the rest of it is a line of the receipt', async () => {
    await rental.atStart(-30)
    await change(during(0, 1))
    await driveOff(world, rental.booking)
    const extension = { endAt: hoursIn(24), expectedTotal: 33_630 }
    expect((await world.post(`${rental.path}/extend`, rental.renter, extension, keyed())).status).toBe(200)
    await handBack(world, rental.booking, { at: hoursIn(24), km: 10 })
    const receipt = (await world.get(`${rental.path}/receipt`, rental.renter)).body
    expect(receipt.lines.at(-1)).toEqual({ label: 'Not refunded after a late change', qty: 1, amount: 13_500 })
    expect([sum(receipt.lines.map(({ amount }) => amount)), receipt.total]).toEqual([29_500, 33_630])
    expect(await movedSince()).toEqual(['release 50000'])
  })

  test('a difference other than the one shown is not taken', async () => {
    const shown = await purchase(during(0, 72))
    await change(during(0, 24))
    expect((await send(shown)).body).toMatchObject({ code: 'price_changed', quote: { total: 49_020, due: 30_780 } })
  })
})

describe('the deposit', () => {
  test('is released for a far start, and held again a day before it', async () => {
    expect(await change(during(240, 288))).toMatchObject({
      depositState: 'scheduled',
      depositDueAt: hoursIn(216),
      depositHoldId: null,
    })
    expect(standing(world).held).toBe(0)
    await world.setClock(hoursIn(216))
    expect([(await rental.read()).depositState, standing(world).held]).toEqual(['held', 50_000])
  })

  test('is held at once when a far start is brought near', async () => {
    await change(during(240, 288))
    expect((await change(during(48, 96))).depositState).toBe('held')
    expect(standing(world)).toEqual({ paid: 33_630, held: 50_000 })
  })

  test('goes with a plan that has none', async () => {
    expect(await change({ protectionPlanId: await addPlan({ deductible: 0 }) })).toMatchObject({
      depositState: 'none',
      depositDueAt: null,
    })
    expect(await movedSince()).toEqual(['charge 3420', 'release 50000'])
  })
})

describe('a refused change keeps the booking, its money and its slot', () => {
  test.each(['declines', 'holdsOnly'])('with the card that %s', async (card) => {
    const refusal = await change({ ...during(-1, 72), protectionPlanId: await addPlan(), card: CARDS[card] })
    expect(refusal.code).toBe('card_declined')
    await expectUntouched()
  })

  test('when the new deposit is refused', async () => {
    world.sandbox.switches.decline = ['hold']
    expect((await change({ protectionPlanId: await addPlan() })).code).toBe('card_declined')
    await expectUntouched()
  })

  test('when the time before is free and the time after is taken', async () => {
    const rival = await addUser(world)
    const { id } = await book(world, rival, fleet.order(during(60, 61)))
    expect((await change(during(-1, 72))).code).toBe('car_unavailable')
    await world.post(`/bookings/${id}/cancel`, rival)
    await expectUntouched()
  })

  test.each([
    ['failed', (challenge) => answerChallenge(challenge, false)],
    ['left', () => rental.wait(600)],
  ])("when the bank's check is %s, until which both the old and the added time are held", async (_how, finish) => {
    const challenge = await change({ ...during(-1, 72), card: CARDS.challenges })
    for (const hour of [-1, 24, 71]) {
      expect(await rivalTries(during(hour, hour + 1))).toBe(409)
    }
    await finish(challenge)
    await expectUntouched()
  })

  test.each([
    [{ startAt: minutesOn(14) }, 'startAt'],
    [during(0, 31 * 24), 'endAt'],
    [{ carId: 'none' }, 'carId'],
    [{ protectionPlanId: 'none' }, 'protectionPlanId'],
  ])('with %j', async (changes, field) => {
    expect(Object.keys((await change(changes)).fields)).toEqual([field])
    await expectUntouched()
  })

  test('from someone else, or with no key', async () => {
    const [body, stranger] = [await purchase(during(0, 24)), await addUser(world)]
    for (const route of ['change-quote', 'change']) {
      expect((await world.post(`${rental.path}/${route}`, stranger, body, keyed())).status).toBe(404)
    }
    expect((await send(body, {})).status).toBe(400)
    await expectUntouched()
  })
})

describe('while the bank is asked', () => {
  let challenge
  beforeEach(async () => {
    await rental.atStart(-10)
    challenge = await change({ ...during(0, 72), card: CARDS.challenges })
  })

  test('nothing changes, until its check is passed', async () => {
    expect((await rental.read()).endAt).toBe(hoursIn(48))
    await answerChallenge(challenge, true)
    expect(await rental.read()).toMatchObject({ endAt: hoursIn(72), paidTotal: 49_020 })
  })

  const staffMove = async () => {
    const move = { carId: (await addCar(world, fleet.station)).id, reason: 'A flat tyre' }
    await world.post(`/admin${rental.path}/move`, await addUser(world, { role: 'fleet' }), move)
  }

  test.each([
    ['check-in begins', () => rental.startCheckIn(), 33_630, 1],
    ['staff move the booking', staffMove, 33_630, 1],
    ['the car is withdrawn', () => world.db.update(cars).set({ inMaintenance: true }), 33_630, 1],
    ['the booking is cancelled', () => rental.cancel(), 2280, 0],
  ])('%s: the change is not made, and its money goes back', async (_what, interfere, paid, slotCount) => {
    await interfere()
    await answerChallenge(challenge, true)
    await world.jobs.runDue()
    expect([(await rental.read()).endAt, standing(world).paid, await world.db.$count(slots)]).toEqual([
      hoursIn(48),
      paid,
      slotCount,
    ])
  })
})

test('of changes from several phones at once, the money and the slot follow whichever stands', async () => {
  const bodies = await Promise.all([during(0, 72), during(0, 24), during(24, 120), during(-1, 5)].map(purchase))
  world.sandbox.switches.delayMs = 30
  const answers = await Promise.all(bodies.map((body) => send({ ...body, expectedDue: undefined })))
  await world.jobs.runDue()
  const { carId, startAt, endAt, quotedTotal } = await rental.read()
  expect(answers.map(({ status }) => status)).toContain(200)
  expect(bodies).toContainEqual(expect.objectContaining({ startAt, endAt, expectedTotal: quotedTotal }))
  expect([standing(world), await slotsHeld()]).toEqual([
    { paid: quotedTotal, held: 50_000 },
    [{ carId, startAt, endAt }],
  ])
})

test.each([
  ['check-in has begun', () => rental.startCheckIn()],
  ['the no-show deadline has come, though no job has run', () => world.clock.set(rental.fromStart(30), false)],
])('a booking whose start has passed can be changed until %s', async (_until, arrive) => {
  await rental.atStart(29)
  expect((await quote(during(0, 72))).due).toBe(15_390)
  expect((await quote(during(0, 0.25))).fields).toEqual({ endAt: 'The end must be later than now.' })
  await arrive()
  expect((await change(during(0, 72))).code).toBe('wrong_state')
})

test("a renter's own change ends their excuse", async () => {
  await world.db.update(cars).set({ inMaintenance: true })
  await rental.atStart(45)
  const { id: carId } = await addCar(world, fleet.station)
  expect((await change(during(2, 48))).code).toBe('car_unavailable')
  // Kept, this start would make them a no-show on the spot.
  expect((await change({ carId })).fields).toHaveProperty('startAt')
  expect(await change({ carId, ...during(2, 48) })).toMatchObject({ excused: false, carProblem: null })
  await rental.atStart(150)
  expect(await rental.read()).toMatchObject({ status: 'no_show', finalTotal: 2280 })
})

test('a booking follows its car to another station only if the renter was shown that', async () => {
  const station = await addStation(world, { name: 'Kitty' })
  await world.db.update(cars).set({ stationId: station.id })
  const body = await purchase(during(0, 72))
  expect((await send({ ...body, termsDigest: undefined })).body.code).toBe('car_unavailable')
  expect((await send(body)).body).toMatchObject({ stationId: station.id, carProblem: null })
})

describe("I'm running late", () => {
  const tap = async () => {
    const { order, quote: price } = runningLate(await rental.read(), world.clock.now())
    const answers = await Promise.all([1, 2].map(() => send({ ...order, expectedTotal: price.total })))
    expect(answers.map(({ status }) => status)).toEqual([200, 200])
    return rental.read()
  }

  test('is offered before the deadline, moves the start an hour however it is tapped, and works twice', async () => {
    await rental.atStart(10)
    expect(await rental.lastPush()).toMatchObject({
      title: 'Are you running late?',
      body: expect.stringMatching(/before 11:30 AM.*GY\$2,280.*I'm running late/),
      data: { bookingId: rental.booking.id, action: 'running_late' },
    })
    expect(await tap()).toMatchObject({ ...during(1, 48), timesLate: 1 })
    await rental.atStart(89)
    expect((await rental.lastPush()).body).toMatch(/before 12:30 PM.*I'm running late/)
    expect(await tap()).toMatchObject({ ...during(2, 48), timesLate: 2 })

    await rental.atStart(149)
    expect((await rental.lastPush()).body).toMatch(/before 1:30 PM.*GY\$2,280\.$/)
    expect(runningLate(await rental.read(), world.clock.now())).toBeNull()
    expect(await change(during(3, 48))).toMatchObject({
      code: 'wrong_state',
      message: expect.stringContaining('twice'),
    })
    expect((await rental.mail()).filter(({ subject }) => subject.startsWith('Booking changed'))).toHaveLength(2)
    await rental.checkIn()
    await rental.operate('unlock')
    expect(await movedSince()).toEqual([])
  })

  test('is not pushed to a renter who is at the car', async () => {
    await rental.atStart(5)
    await rental.startCheckIn()
    await rental.atStart(20)
    expect(await rental.pushes()).not.toContain('Are you running late?')
  })
})
