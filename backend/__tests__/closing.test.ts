import { sum } from '@rental/rules'
import { eq } from 'drizzle-orm'
import { bookings, slots } from '../src/models/bookings'
import { cars } from '../src/models/cars'
import { lockCommands } from '../src/models/commands'
import { users } from '../src/models/users'
import { bookingForUpdate } from '../src/queries/bookings'
import { listLedgerEntries } from '../src/queries/ledger'
import { closeBooking, refundPart } from '../src/services/bookings/closing'
import { mailTo } from './support/accounts'
import { addUser, book, CARD } from './support/fixtures'
import { bookingRow, CARDS, driveOff, handBack, keyed, moved, standing, useShop } from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const END = 120 + 48 * 60

const booked = (card = CARD) => book(world, shop.renter, shop.order(), { card })
const cancel = ({ id }, body) => world.post(`/bookings/${id}/cancel`, shop.renter, body)
const receiptOf = async ({ id }) => (await world.get(`/bookings/${id}/receipt`, shop.renter)).body
const withRowHeld = ({ id }, work) => world.deps.transaction(async (tx) => work(tx, await bookingForUpdate(tx, id)))

const completed = async ({ minutesLate = 0, km = 100, card } = {}) => {
  const booking = await booked(card)
  await driveOff(world, booking)
  await handBack(world, booking, { at: minutesOn(END + minutesLate), km })
  return booking
}

/** The booking, its receipt, our ledger and the processor's records must all tell one story. */
const expectClosedAt = async (booking, finalTotal, balanceDue = 0) => {
  await world.jobs.runDue()
  const receipt = await receiptOf(booking)
  const entries = (await listLedgerEntries(world.deps, booking.id)).filter(({ state }) => state === 'succeeded')
  const signs = { charge: 1, capture: 1, refund: -1, hold: 0, release: 0 }
  expect(await bookingRow(world, booking)).toMatchObject({ finalTotal, balanceDue, depositState: 'released' })
  expect([receipt.total, receipt.subtotal + receipt.tax, sum(receipt.lines.map((line) => line.amount))]).toEqual([
    finalTotal,
    finalTotal,
    receipt.subtotal,
  ])
  expect(sum(entries.map(({ kind, amount }) => signs[kind] * amount))).toBe(finalTotal - balanceDue)
  expect(standing(world)).toEqual({ paid: finalTotal - balanceDue, held: 0 })
  expect(await world.db.$count(slots)).toBe(0)
}

describe('cancelling', () => {
  test.each([
    [60, 0, 33_630],
    [60.01, 2280, 31_350],
  ])('%d minutes in, with the start at 120, keeps %i and refunds %i', async (minutes, kept, refund) => {
    const booking = await booked()
    await world.setClock(minutesOn(minutes))
    expect((await cancel(booking)).body).toMatchObject({ status: 'cancelled', finalTotal: kept })
    expect((await moved(world)).slice(2).sort()).toEqual([`refund ${refund}`, 'release 50000'])
    await expectClosedAt(booking, kept)
  })

  test('many times at once refunds once and mails once', async () => {
    const booking = await booked()
    expect((await Promise.all([1, 2, 3, 4].map(() => cancel(booking)))).map(({ status }) => status)).toEqual([
      200, 200, 200, 200,
    ])
    await expectClosedAt(booking, 0)
    const mail = await mailTo(world, shop.renter)
    expect(mail.map(({ subject }) => subject).sort()).toEqual([
      'Booking cancelled: Tue 12 Jan, 11:00 AM',
      'Booking confirmed: Toyota Axio, Tue 12 Jan, 11:00 AM',
    ])
    expect(mail.find(({ subject }) => subject.includes('cancelled')).text).toMatch(
      /GY\$33,630 is on its way back[^]*Tax Invoice 1/,
    )
    expect(mail.find(({ subject }) => subject.includes('confirmed')).text).toMatch(
      new RegExp(`${shop.car.plate}[^]*GY\\$33,630[^]*GY\\$50,000[^]*10:00 AM`),
    )
  })

  test('is refused when the refund has shrunk since it was shown', async () => {
    const booking = await booked()
    await world.setClock(minutesOn(61))
    expect((await cancel(booking, { expectedRefund: 33_630 })).body).toMatchObject({
      code: 'refund_changed',
      refund: 31_350,
    })
    expect((await cancel(booking, { expectedRefund: 31_350 })).status).toBe(200)
  })

  test('is refused from the start on, unless we let the renter down, and then it is free', async () => {
    const booking = await booked()
    await world.setClock(minutesOn(120))
    expect((await cancel(booking)).body.code).toBe('wrong_state')
    await world.db.update(bookings).set({ excused: true })
    await cancel(booking)
    await expectClosedAt(booking, 0)
  })

  test("is refused while the car may be opening, and on someone else's booking", async () => {
    const booking = await booked()
    expect((await world.post(`/bookings/${booking.id}/cancel`, await addUser(world))).status).toBe(404)
    await world.db.insert(lockCommands).values({
      id: 'opening',
      bookingId: booking.id,
      carId: booking.carId,
      action: 'unlock',
      state: 'sent',
      sentAt: world.clock.now(),
    })
    expect((await cancel(booking)).body.code).toBe('command_in_flight')
  })
})

test('a no-show keeps one hour, at the rate that was sold', async () => {
  const booking = await booked()
  await world.db.update(cars).set({ hourlyRate: 9000 })
  await withRowHeld(booking, (tx, locked) => closeBooking(tx, locked, { status: 'no_show' }))
  await expectClosedAt(booking, 2280)
})

describe('the check-out charge', () => {
  test('61 minutes late after 480 km is 7,296 from the hold, and the invoice is emailed', async () => {
    const booking = await completed({ minutesLate: 61, km: 480 })
    await expectClosedAt(booking, 40_926)
    expect((await moved(world)).slice(2)).toEqual(['charge 7296', 'release 50000'])
    expect(await receiptOf(booking)).toMatchObject({
      title: 'Tax Invoice',
      number: 1,
      renterName: 'Test Renter',
      tax: 5026,
      lateReturn: { dueAt: minutesOn(END), returnedAt: minutesOn(END + 61) },
      operator: { vatNumber: 'DEMO-000000' },
    })
    expect((await receiptOf(booking)).lines.map(({ qty, amount }) => [qty, amount])).toEqual([
      [48, 24_000],
      [2, 2000],
      [1, 1000],
      [1, 2500],
      [2, 4600],
      [30, 1800],
    ])
    expect((await mailTo(world, shop.renter)).find(({ subject }) => subject === 'Tax Invoice 1').text).toMatch(
      /returned on Thu 14 Jan, 12:01 PM[^]*GY\$40,926[^]*DEMO-000000/,
    )
  })

  test.each([
    [-600, 33_630],
    [0, 33_630],
    [1, 36_252],
    [60, 36_252],
  ])('returned at %i minutes past the end comes to %i', async (minutesLate, finalTotal) => {
    await expectClosedAt(await completed({ minutesLate }), finalTotal)
  })

  test('comes from the card when the hold cannot be captured', async () => {
    world.sandbox.switches.decline = ['capture']
    await expectClosedAt(await completed({ minutesLate: 1 }), 36_252)
  })

  test('past the hold, with the card declined, leaves only the rest due', async () => {
    const booking = await booked()
    await driveOff(world, booking)
    world.sandbox.switches.decline = ['charge']
    await handBack(world, booking, { at: booking.endAt, km: 1450 })
    await expectClosedAt(booking, 102_030, 18_400)
  })

  test('declined, leaves a balance that blocks booking and deletion until it is paid', async () => {
    const booking = await completed({ minutesLate: 61, km: 480, card: CARDS.bookingOnly })
    const payBalance = (body, key) =>
      world.post('/me/balance', shop.renter, { expectedTotal: 7296, ...body }, keyed(key))
    await expectClosedAt(booking, 40_926, 7296)
    expect((await bookingRow(world, booking)).status).toBe('completed')
    expect(
      (await mailTo(world, shop.renter)).filter(({ subject }) => subject === 'You have a balance to pay'),
    ).toHaveLength(1)
    expect((await shop.confirm()).body.code).toBe('balance_due')
    expect((await world.delete('/me', shop.renter)).body.code).toBe('balance_due')

    expect((await payBalance()).status).toBe(402)
    expect((await payBalance({ expectedTotal: 7000, card: CARD })).body).toMatchObject({
      code: 'price_changed',
      balanceDue: 7296,
    })
    world.sandbox.switches.delayMs = 50
    const answers = await Promise.all([payBalance({ card: CARD }), payBalance({ card: CARD })])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
    await expectClosedAt(booking, 40_926)
    expect((await world.get('/me', shop.renter)).body).toMatchObject({ balanceDue: 0, card: { last4: '4242' } })
    expect((await shop.confirm()).status).toBe(201)
  })

  test('one payment clears the balances of two bookings', async () => {
    const second = await book(
      world,
      shop.renter,
      shop.order({ startAt: minutesOn(END + 120), endAt: minutesOn(2 * END) }),
      {
        card: CARDS.bookingOnly,
      },
    )
    await completed({ minutesLate: 1, card: CARDS.bookingOnly })
    await driveOff(world, second)
    await handBack(world, second, { at: minutesOn(2 * END + 1), km: 0 })
    expect(
      (await world.post('/me/balance', shop.renter, { expectedTotal: 5244, card: CARD }, keyed())).body.balanceDue,
    ).toBe(0)
    expect(standing(world)).toEqual({ paid: 2 * 36_252, held: 0 })
  })
})

test('a rental that staff made free cannot be extended, and costs nothing however late and far it went', async () => {
  const booking = await booked()
  await driveOff(world, booking)
  await world.db.update(bookings).set({ waived: true })
  const longer = await world.post(`/bookings/${booking.id}/extension-quote`, shop.renter, { endAt: minutesOn(2 * END) })
  expect(longer.body.code).toBe('wrong_state')
  await handBack(world, booking, { at: minutesOn(END + 600), km: 2000 })
  await expectClosedAt(booking, 0)
  expect((await mailTo(world, shop.renter)).find(({ subject }) => subject === 'Tax Invoice 1').text).toMatch(
    /made this rental free[^]*GY\$33,630/,
  )
})

describe('a refund by staff', () => {
  const refund = (booking, amount, key) => withRowHeld(booking, (tx, locked) => refundPart(tx, locked, amount, key))

  test('is made once for each key, across the capture and the charge, down to nothing', async () => {
    const booking = await completed({ minutesLate: 61, km: 480 })
    expect([
      await refund(booking, 10_000, 'a'),
      await refund(booking, 10_000, 'a'),
      await refund(booking, 1, 'b'),
    ]).toEqual([true, false, true])
    await expect(refund(booking, 5, 'a')).rejects.toThrow('key_reused')
    await expect(refund(booking, 30_926, 'c')).rejects.toThrow('invalid')
    await expectClosedAt(booking, 30_925)
    await refund(booking, 30_925, 'c')
    await expectClosedAt(booking, 0)
    expect((await receiptOf(booking)).tax).toBe(0)
  })

  test('of 3,000 and then 5,000, after late fees, shows on the booking as 8,000', async () => {
    const booking = await completed({ minutesLate: 61, km: 480 })
    await refund(booking, 3000, 'a')
    await refund(booking, 5000, 'b')
    await expectClosedAt(booking, 32_926)
    expect((await world.get(`/bookings/${booking.id}`, shop.renter)).body).toMatchObject({
      paidTotal: 40_926,
      refundedTotal: 8000,
    })
  })

  test('comes off a balance due first', async () => {
    const booking = await completed({ minutesLate: 1, card: CARDS.bookingOnly })
    await refund(booking, 2000, 'a')
    await expectClosedAt(booking, 34_252, 622)
    await refund(booking, 1000, 'b')
    await expectClosedAt(booking, 33_252)
  })
})

describe('a receipt', () => {
  test("is the renter's own, waits for the booking to close, and keeps the name as it was then", async () => {
    const booking = await booked()
    expect((await receiptOf(booking)).code).toBe('not_closed')
    await cancel(booking)
    await world.db.update(users).set({ lastName: 'Renamed' }).where(eq(users.id, shop.renter.id))
    expect((await receiptOf(booking)).renterName).toBe('Test Renter')
    expect((await world.get(`/bookings/${booking.id}/receipt`, await addUser(world))).status).toBe(404)
  })

  test('has a number with no gaps, whatever races or rolls back', async () => {
    const all = []
    for (let day = 1; day <= 6; day += 1) {
      all.push(
        await book(world, shop.renter, shop.order({ startAt: minutesOn(day * 600), endAt: minutesOn(day * 600 + 60) })),
      )
    }
    await expect(
      withRowHeld(all[0], async (tx, locked) => {
        await closeBooking(tx, locked, { status: 'no_show' })
        throw new Error('rolled back')
      }),
    ).rejects.toThrow('rolled back')
    await Promise.all(all.map((booking) => cancel(booking)))
    expect((await Promise.all(all.map(receiptOf))).map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6])
  })
})
