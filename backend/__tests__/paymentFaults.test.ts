import { jest } from '@jest/globals'
import { bookings, slots } from '../src/models/bookings'
import { unsettled } from '../src/models/ledger'
import { addUser, book, CARD } from './support/fixtures'
import {
  bookingRow,
  CARDS,
  driveOff,
  handBack,
  keyed,
  letPass,
  moved,
  openAlerts,
  standing,
  useShop,
} from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const PAID = ['charge 33630', 'hold 50000']

const counts = async () => ({
  bookings: await world.db.$count(bookings),
  slots: await world.db.$count(slots),
  unsettled: await world.db.$count(unsettled),
})

/**
 * Stops `work` for ever at one instant, as kill -9 would: just before or after its nth transaction or call to the
 * processor. False if it finished first. What then runs shares nothing with it but the database and the processor.
 */
const killedAt = async (instant, work) => {
  let passed = 0
  let die
  const died = new Promise((resolve) => (die = resolve))
  const mayDie = async () => passed++ === instant && new Promise(() => die(true))
  const spies = [
    [world.deps, 'transaction'],
    [world.deps.processor, 'saveCard'],
    [world.deps.processor, 'send'],
  ].map(([owner, name]) => {
    const real = owner[name]
    return jest.spyOn(owner, name).mockImplementation(async (...values) => {
      await mayDie()
      return real(...values).finally(mayDie)
    })
  })
  const killed = await Promise.race([died, work().then(() => false)])
  spies.forEach((spy) => spy.mockRestore())
  return killed
}

const instants = (count) => Array.from({ length: count }, (_none, index) => index)

describe('the server is killed', () => {
  // Three transactions and three calls to the processor, between which are only single statements.
  const CONFIRM_INSTANTS = 12
  const BEFORE_THE_TOKEN_IS_KEPT = 4

  test('and every instant of Confirm is among those tried', async () => {
    expect(await killedAt(CONFIRM_INSTANTS, shop.confirm)).toBe(false)
  })

  test.each(instants(CONFIRM_INSTANTS))(
    'at instant %i of Confirm: within seconds, a booking with its money or neither',
    async (instant) => {
      const key = keyed()
      expect(await killedAt(instant, () => shop.confirm({}, key))).toBe(true)
      await letPass(world, instant < BEFORE_THE_TOKEN_IS_KEPT ? 31 : 4)

      const booked = instant >= BEFORE_THE_TOKEN_IS_KEPT
      expect(await moved(world)).toEqual(booked ? PAID : [])
      expect(await counts()).toEqual({ bookings: Number(booked), slots: Number(booked), unsettled: 0 })
      expect((await shop.confirm({}, key)).status).toBe(booked || instant === 0 ? 201 : 503)
      expect(await world.db.$count(bookings)).toBe(Number(booked || instant === 0))
    },
  )

  test.each(instants(CONFIRM_INSTANTS))(
    'at instant %i of Confirm, and the request is then sent again, twice at once: one booking, one charge',
    async (instant) => {
      const key = keyed()
      expect(await killedAt(instant, () => shop.confirm({}, key))).toBe(true)
      await letPass(world, 4)
      const answers = await Promise.all([shop.confirm({}, key), shop.confirm({}, key)])
      expect(answers.map(({ status }) => status)).toEqual([201, 201])
      expect([await moved(world), await counts()]).toEqual([PAID, { bookings: 1, slots: 1, unsettled: 0 }])
    },
  )

  test('before it has a token, and the key comes again with another card: that card is not touched', async () => {
    const key = keyed()
    expect(await killedAt(BEFORE_THE_TOKEN_IS_KEPT - 2, () => shop.confirm({}, key))).toBe(true)
    expect(['in_progress', 'processor_unavailable']).toContain(
      (await shop.confirm({ card: CARDS.bookingOnly }, key)).body.code,
    )
    expect(await moved(world)).toEqual([])
  })

  test.each(instants(CONFIRM_INSTANTS - 1))(
    'at instant %i of Confirm, and is down for an hour: no booking, and everything given back',
    async (instant) => {
      expect(await killedAt(instant, shop.confirm)).toBe(true)
      await letPass(world, 3600)
      expect(standing(world)).toEqual({ paid: 0, held: 0 })
      expect(await counts()).toEqual({ bookings: 0, slots: 0, unsettled: 0 })
    },
  )

  test.each(instants(14).slice(4))(
    'at instant %i of a Confirm whose hold is declined: the charge is given back',
    async (instant) => {
      world.sandbox.switches.decline = ['hold']
      expect(await killedAt(instant, shop.confirm)).toBe(true)
      await letPass(world, 4)
      expect(await moved(world)).toEqual(['charge 33630', 'refund 33630'])
      expect(await counts()).toEqual({ bookings: 0, slots: 0, unsettled: 0 })
    },
  )

  test.each(instants(10).slice(1))(
    'at instant %i of a check-out that needs the hold and the card: each is charged once',
    async (instant) => {
      const booking = await book(world, shop.renter, shop.order())
      await driveOff(world, booking)
      expect(await killedAt(instant, () => handBack(world, booking, { at: booking.endAt, km: 1450 }))).toBe(true)
      await letPass(world, 4)
      expect(await moved(world)).toEqual([...PAID, 'charge 50000', 'release 50000', 'charge 18400'])
      expect(await bookingRow(world, booking)).toMatchObject({
        finalTotal: 102_030,
        balanceDue: 0,
        depositState: 'released',
      })
    },
  )
})

describe('the processor', () => {
  test('charges, but its answer times out: settled by look-up, with no second charge', async () => {
    world.sandbox.switches.timeOutAfter = ['hold', 'charge']
    const send = jest.spyOn(world.deps.processor, 'send')
    expect((await shop.confirm()).status).toBe(201)
    expect(await moved(world)).toEqual(PAID)
    expect(send).toHaveBeenCalledTimes(2)
  })

  test('never gets the hold: it is sent again under the same id', async () => {
    const real = world.deps.processor.send
    const send = jest
      .spyOn(world.deps.processor, 'send')
      .mockImplementationOnce(real)
      .mockRejectedValueOnce(new Error('timed out'))
    const { body } = await shop.confirm()
    expect(send.mock.calls.map(([{ id }]) => id)).toEqual([body.paymentId, body.depositHoldId, body.depositHoldId])
    expect(await moved(world)).toEqual(PAID)
  })

  test('takes ten seconds over a new card: the booking goes through', async () => {
    const { saveCard } = world.deps.processor
    jest
      .spyOn(world.deps.processor, 'saveCard')
      .mockImplementation((card) => letPass(world, 10).then(() => saveCard(card)))
    expect([(await shop.confirm()).status, await moved(world)]).toEqual([201, PAID])
  })

  test('fails over a new card that a repeat of the request has meanwhile saved: the payment is not given up', async () => {
    const key = keyed()
    world.sandbox.switches.timeOutAfter = ['charge']
    world.sandbox.switches.lookUpsFail = true
    let repeat
    jest.spyOn(world.deps.processor, 'saveCard').mockImplementationOnce(async () => {
      repeat = await shop.confirm({}, key)
      world.sandbox.switches.lookUpsFail = false
      throw new Error('timed out')
    })
    await shop.confirm({}, key)
    await letPass(world, 30)
    expect([repeat.body.code, (await shop.confirm({}, key)).status, await moved(world)]).toEqual([
      'in_progress',
      201,
      PAID,
    ])
  })

  test('cannot be reached with a new card: 503, and the slot is free', async () => {
    jest.spyOn(world.deps.processor, 'saveCard').mockRejectedValue(new Error('timed out'))
    expect(await shop.confirm()).toMatchObject({ status: 503, body: { code: 'processor_unavailable' } })
    expect((await world.put('/me/card', shop.renter, { card: CARD })).status).toBe(503)
    expect(await counts()).toEqual({ bookings: 0, slots: 0, unsettled: 0 })
  })

  test('charges and then stays down past the reservation: the car is freed, and the charge refunded once it is known', async () => {
    Object.assign(world.sandbox.switches, { timeOutAfter: ['charge'], lookUpsFail: true })
    expect((await shop.confirm({}, keyed('slow'))).body.code).toBe('in_progress')
    expect((await world.delete('/me', shop.renter)).body.code).toBe('in_progress')
    await letPass(world, 600)
    expect((await world.get('/me/payment-attempts/slow', shop.renter)).body).toMatchObject({
      state: 'refused',
      refusal: { code: 'claim_lapsed' },
    })
    expect([standing(world), await world.db.$count(slots)]).toEqual([{ paid: 33_630, held: 0 }, 0])
    await letPass(world, 600)
    await letPass(world, 600)
    expect(await openAlerts(world)).toEqual(['movement_stuck'])

    world.sandbox.switches.lookUpsFail = false
    await letPass(world, 900)
    expect([standing(world), await openAlerts(world)]).toEqual([{ paid: 0, held: 0 }, []])
    expect(await world.db.$count(bookings)).toBe(0)
  })

  test('refuses a refund and a release: staff are told, and both are made once it relents', async () => {
    const booking = await book(world, shop.renter, shop.order())
    world.sandbox.switches.decline = ['refund', 'release']
    expect((await world.post(`/bookings/${booking.id}/cancel`, shop.renter)).body).toMatchObject({
      status: 'cancelled',
      depositState: 'releasing',
    })
    expect(await openAlerts(world)).toEqual(['movement_stuck', 'movement_stuck'])
    expect((await world.delete('/me', shop.renter)).status).toBe(204)

    world.sandbox.switches.decline = []
    await letPass(world, 61)
    expect([standing(world), await openAlerts(world)]).toEqual([{ paid: 0, held: 0 }, []])
    expect(await bookingRow(world, booking)).toMatchObject({ depositState: 'released' })
  })

  test('is not sent a refund again while the first may still be on its way', async () => {
    const booking = await book(world, shop.renter, shop.order({ startAt: minutesOn(30) }))
    world.deps.processor.inFlightMs = 60_000
    world.sandbox.switches.timeOutBefore = ['refund']
    await world.post(`/bookings/${booking.id}/cancel`, shop.renter)
    world.sandbox.switches.timeOutBefore = []
    await letPass(world, 30)
    expect(standing(world).paid).toBe(booking.quotedTotal)
    await letPass(world, 31)
    expect(standing(world).paid).toBe(2280)
  })

  test.each([
    ['then acts on the first call: it is paid once', true, 0],
    ['never gets the first call: it becomes a balance', false, 18_400],
  ])('turns a repeated charge away unrecorded, and %s', async (_what, firstArrives, balanceDue) => {
    const booking = await book(world, shop.renter, shop.order())
    await driveOff(world, booking)
    const { send } = world.deps.processor
    const charges = []
    world.deps.processor.inFlightMs = 60_000
    jest.spyOn(world.deps.processor, 'send').mockImplementation(async (instruction) => {
      if (instruction.kind !== 'charge') {
        return send(instruction)
      }
      return charges.push(instruction) === 1
        ? Promise.reject(new Error('timed out'))
        : { result: 'declined', message: 'Invalid' }
    })
    await handBack(world, booking, { at: booking.endAt, km: 1450 })
    await letPass(world, 1)
    expect([charges.length, (await bookingRow(world, booking)).balanceDue]).toEqual([2, 0])

    await (firstArrives && send(charges[0]))
    await letPass(world, 61)
    expect([standing(world).paid, (await bookingRow(world, booking)).balanceDue]).toEqual([
      102_030 - balanceDue,
      balanceDue,
    ])
  })

  test('approves a charge long after it was given up: staff are told', async () => {
    const real = world.deps.processor.send
    jest.spyOn(world.deps.processor, 'send').mockImplementationOnce(async (instruction) => {
      await letPass(world, 601)
      return real(instruction)
    })
    expect((await shop.confirm()).body.code).toBe('claim_lapsed')
    expect(await openAlerts(world)).toEqual(['movement_contradicted'])
  })

  test('approves the charge only after the reservation has lapsed: the hold is never sent', async () => {
    const real = world.deps.processor.send
    jest.spyOn(world.deps.processor, 'send').mockImplementationOnce((instruction) => {
      world.clock.set(new Date(minutesOn(10)), false)
      return real(instruction)
    })
    expect((await shop.confirm()).body.code).toBe('claim_lapsed')
    expect(await moved(world)).toEqual(['charge 33630', 'refund 33630'])
  })

  test('is so slow that a job takes the lease: still one booking and one charge', async () => {
    const real = world.deps.processor.send
    const overtaken = async (instruction) => {
      const answer = await real(instruction)
      await letPass(world, 4)
      return answer
    }
    jest.spyOn(world.deps.processor, 'send').mockImplementationOnce(overtaken)
    expect((await shop.confirm()).status).toBe(201)
    expect(await moved(world)).toEqual(PAID)
    expect((await shop.confirm({}, keyed(), await addUser(world))).body.code).toBe('car_unavailable')
  })
})
