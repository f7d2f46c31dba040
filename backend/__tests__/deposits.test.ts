import { users } from '../src/models/users'
import { mailTo } from './support/accounts'
import { book, CARD } from './support/fixtures'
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

const daysOn = (days) => minutesOn(days * 24 * 60)

const bookFrom = (startDay, days = 2) =>
  book(world, shop.renter, shop.order({ startAt: daysOn(startDay), endAt: daysOn(startDay + days) }))
const approve = ({ id }, body = {}) => world.post(`/bookings/${id}/deposit`, shop.renter, body, keyed())
const cancel = ({ id }) => world.post(`/bookings/${id}/cancel`, shop.renter)

const refuseHoldsAt = async (day) => {
  world.sandbox.switches.decline = ['hold']
  await world.setClock(daysOn(day))
  world.sandbox.switches.decline = []
}

test.each([
  [4, 'held'],
  [4.01, 'scheduled'],
])('a start %s days ahead is %s', async (days, state) => {
  expect((await bookFrom(days)).depositState).toBe(state)
})

test('a later start is held 24 hours before it, once, even if the clock goes back and forth', async () => {
  const booking = await bookFrom(10)
  expect(booking).toMatchObject({ depositState: 'scheduled', depositDueAt: daysOn(9), depositHoldId: null })
  expect((await mailTo(world, shop.renter))[0].text).toMatch(/will be held on your card on\s+Thu\s+21\s+Jan/)
  await world.setClock(daysOn(8.99))
  expect(await moved(world)).toEqual(['charge 33630'])
  for (const day of [9, 1, 9.5]) {
    await world.setClock(daysOn(day))
  }
  expect(await moved(world)).toEqual(['charge 33630', 'hold 50000'])
  expect(await bookingRow(world, booking)).toMatchObject({ depositState: 'held', depositHoldId: expect.any(String) })
})

test('cancelled before it is held, it never is', async () => {
  expect((await cancel(await bookFrom(10))).body).toMatchObject({ depositState: 'none', depositDueAt: null })
  await world.setClock(daysOn(9))
  expect(await moved(world)).toEqual(['charge 33630', 'refund 33630'])
})

test('cancelled while the hold is in doubt, it is released once it is known', async () => {
  const booking = await bookFrom(10)
  Object.assign(world.sandbox.switches, { timeOutAfter: ['hold'], lookUpsFail: true })
  await world.setClock(daysOn(9))
  expect((await cancel(booking)).body.depositState).toBe('releasing')
  world.sandbox.switches.lookUpsFail = false
  await letPass(world, 60)
  expect([standing(world), (await bookingRow(world, booking)).depositState]).toEqual([{ paid: 0, held: 0 }, 'released'])
})

test('a refused hold asks the renter and tells staff, until it is approved in the app', async () => {
  const booking = await bookFrom(10)
  expect((await approve(booking)).body.code).toBe('wrong_state')
  await refuseHoldsAt(9)
  expect([(await bookingRow(world, booking)).depositState, await openAlerts(world)]).toEqual([
    'needs_approval',
    ['hold_refused'],
  ])
  expect((await mailTo(world, shop.renter)).map(({ subject }) => subject)).toContain('Approve your deposit')

  expect((await approve(booking, { card: CARDS.declines })).status).toBe(402)
  expect((await approve(booking, { card: CARD })).body.depositState).toBe('held')
  expect([standing(world).held, await openAlerts(world)]).toEqual([50_000, []])
})

test('with no saved card left, the renter is asked too, and cancelling withdraws the alert', async () => {
  const booking = await bookFrom(10)
  await world.db.update(users).set({ paymentCustomerId: null })
  await world.setClock(daysOn(9))
  expect(await openAlerts(world)).toEqual(['hold_refused'])
  await cancel(booking)
  expect(await openAlerts(world)).toEqual([])
})

test('in a long rental each hold is replaced before the bank drops it, and the last is captured', async () => {
  const booking = await bookFrom(1, 11)
  await driveOff(world, booking)
  await world.setClock(daysOn(4.49))
  expect(await moved(world)).toHaveLength(2)
  await world.setClock(daysOn(4.5))
  await world.setClock(daysOn(9))
  await handBack(world, booking, { at: daysOn(12.01), km: 0 })
  expect((await moved(world)).slice(2)).toEqual([
    'hold 50000',
    'release 50000',
    'hold 50000',
    'release 50000',
    'charge 2622',
    'release 50000',
  ])
})

test('a refused renewal keeps the old hold until a new one is approved', async () => {
  const booking = await bookFrom(1, 15)
  await driveOff(world, booking)
  await refuseHoldsAt(4.5)
  expect(await bookingRow(world, booking)).toMatchObject({
    depositState: 'needs_approval',
    depositHoldId: booking.depositHoldId,
  })
  expect((await approve(booking)).body.depositDueAt).toBe(daysOn(9))
  expect((await moved(world)).slice(2)).toEqual(['hold 50000', 'release 50000'])
})

test('the saved card can be replaced at any time, and removed once no booking is open', async () => {
  const booking = await bookFrom(1)
  expect((await world.put('/me/card', shop.renter, { card: CARDS.declines })).status).toBe(402)
  expect(
    (await world.put('/me/card', shop.renter, { card: { ...CARD, number: '5555 5555 5555 4444' } })).body.card,
  ).toMatchObject({ brand: 'Mastercard', last4: '4444' })
  expect((await world.delete('/me/card', shop.renter)).body.code).toBe('open_bookings')
  expect((await world.get('/me', shop.renter)).body.card.last4).toBe('4444')
  await cancel(booking)
  expect((await world.delete('/me/card', shop.renter)).body.card).toBeNull()
  expect((await shop.confirm({ card: undefined })).body.fields).toHaveProperty('card')
})
