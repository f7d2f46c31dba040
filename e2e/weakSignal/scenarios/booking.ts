import { button, changeBooking, confirmButton, confirmChangeButton, reachPay, typeCard } from '../../screens/booking'
import { entry, openTab } from '../../screens/office'
import { CARD, minutesOn } from '../../support/test'
import { askedFirst, asRenter, booked, bookingFile, depositRefused, driving, me, openProfile, statusIs } from './steps'

const openFromMyRentals = async ({ page }) => {
  await openTab(page, 'My rentals')
  await entry(page, 'Toyota').click()
}

const withSavedCard = {
  given: asRenter({}, ({ demo, renter }) => demo.put('/me/card', renter, { card: CARD })),
  open: (world) => openProfile(world).then(() => button(world.page, /Saved card|ending \d{4}|Add a card/i).click()),
}

const changingPlan = (plan) => ({
  given: asRenter({}, booked),
  async reach(world) {
    await openFromMyRentals(world)
    await changeBooking(world.page, { plan })
    return confirmChangeButton(world.page)
  },
  count: async (world) => (await bookingFile(world)).terms.plan.name === plan,
  done: /Your booking is changed/,
})

export const booking = {
  book: {
    core: true,
    given: asRenter(),
    // The start stays at Soonest, so minutes without a signal make it too soon.
    async reach({ page }) {
      await reachPay(page)
      await typeCard(page)
      return confirmButton(page)
    },
    count: async ({ demo, renter }) => (await demo.list('/bookings', renter)).length,
    done: /Paid\. |Your booking\n/,
    bank: ['hold 50000', 'charge 3420'],
  },
  'change, to a dearer plan': {
    ...changingPlan('Full'),
    core: true,
    bank: ['charge 4560', 'hold 20000', 'release 50000'],
  },
  'change, to a cheaper plan': { ...changingPlan('Basic'), bank: ['refund 1140', 'hold 75000', 'release 50000'] },
  'change, running late': {
    given: asRenter({}, async (world) => {
      const booking = await booked(world)
      await world.demo.setClock(booking.startAt)
      return booking
    }),
    reach: (world) => openFromMyRentals(world).then(() => button(world.page, "I'm running late")),
    count: async (world) => (await bookingFile(world)).timesLate,
    done: /Your booking (now starts at 12:00|is changed)/,
  },
  replace: {
    given: asRenter({}, async ({ demo, renter }) => {
      const booking = await demo.book(renter)
      await demo.patch(`/admin/cars/${booking.carId}`, await demo.signIn('fleet'), { status: 'maintenance' })
      return booking
    }),
    async reach({ page }) {
      await button(page, 'Take another car').click()
      return button(page, /^Take the /).first()
    },
    count: async (world) => (await bookingFile(world)).carId !== world.booking.carId,
    done: /Your booking has moved to another car/,
  },
  cancel: {
    core: true,
    given: asRenter({}, booked),
    open: openFromMyRentals,
    reopen: ({ page }) => openTab(page, 'My rentals'),
    reach: ({ page }) => askedFirst(page, 'Cancel booking', 'Cancel and refund GY$29,640'),
    count: statusIs('cancelled'),
    done: /Cancelled/,
    bank: ['refund 29640', 'release 50000'],
  },
  extend: {
    given: asRenter({}, driving),
    async reach({ page }) {
      await button(page, /Toyota Axio/).click()
      await entry(page, 'Extend').click()
      await page.getByRole('radio', { name: '+ 1 hour' }).click()
      return button(page, 'Extend and pay')
    },
    count: async (world) => (await bookingFile(world)).endAt === minutesOn(60, world.booking.endAt),
    done: /is extended/,
    bank: ['charge 3420'],
  },
  approveDeposit: {
    given: asRenter({}, depositRefused),
    async reach(world) {
      await openFromMyRentals(world)
      await button(world.page, /^Approve.* deposit/i).click()
      return button(world.page, 'Hold GY$50,000')
    },
    count: async (world) => (await bookingFile(world)).depositState === 'held',
    done: /deposit.* is held\./,
    bank: ['hold 50000'],
  },
  payBalance: {
    given: asRenter({}, async ({ demo, renter }) => {
      const rental = await demo.startRental(renter, { card: { ...CARD, number: '4000 0000 0000 9995' } })
      await demo.setClock(minutesOn(30, rental.endAt))
      await demo.finishRental(renter, rental)
      await demo.setClock(minutesOn(31, rental.endAt))
    }),
    async reach({ page }) {
      await button(page, 'Pay balance').click()
      await button(page, 'Use another card').click()
      await typeCard(page)
      return button(page, 'Pay GY$2,622')
    },
    count: async (world) => (await me(world)).balanceDue === 0,
    done: /Your balance is paid/,
    bank: ['charge 2622'],
  },
  replaceCard: {
    ...withSavedCard,
    reach: ({ page }) => typeCard(page, '5555 5555 5555 4444').then(() => button(page, 'Save card')),
    count: async (world) => (await me(world)).card.last4 === '4444',
    done: /Card saved|Mastercard ending 4444/,
  },
  removeCard: {
    ...withSavedCard,
    reach: ({ page }) => askedFirst(page, 'Remove card'),
    count: async (world) => (await me(world)).card === null,
    done: /Card removed|Add a card/,
  },
}
