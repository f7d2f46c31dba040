import { field, row, shoot } from '../../screens/account'
import { button, inspectCar, markDamage, press, takeCarPhotos } from '../../screens/rental'
import { positionNear, standAt } from '../../support/test'
import { askedFirst, asRenter, booked, bookingFile, driving, statusIs } from './steps'

/** A `given`: the renter stands at a car that answers at once, with the booking open. */
const atTheCar =
  (book, prepare = null) =>
  async (world) => {
    const rental = await asRenter({}, async ({ page, demo, renter }) => {
      const booking = await book({ demo, renter })
      await demo.setClock(booking.startAt)
      await demo.setCar(booking.carId, { ackDelayMs: 0 })
      await standAt(page, booking.station)
      await prepare?.({ demo, renter, booking })
      return booking
    })(world)
    await row(world.page, /Toyota Axio · Stabroek Market/).click()
    return rental
  }

const ended = ({ demo, renter, booking }) =>
  demo.post(`/bookings/${booking.id}/end`, renter, { position: positionNear(booking.station) })

const condition = async (world) => (await bookingFile(world)).condition

const reportingBreakdown = {
  kept: true,
  alsoSends: ['askForHelp', 'addHelpPhotos'],
  given: atTheCar(driving),
  async reach({ page }) {
    await row(page, /^Help/).click()
    await row(page, /^Breakdown/).click()
    await field(page, 'What happened?').fill('A flat tyre')
    await press(page, 'Add a photo')
    await shoot(page)
    return button(page, 'Send the report')
  },
}

export const rental = {
  startCheckIn: {
    core: true,
    kept: true,
    given: atTheCar(booked),
    reach: ({ page }) => button(page, 'Start check-in'),
    count: async (world) => (await bookingFile(world)).checkInStartedAt !== null,
  },
  'inspect, at check-in': {
    core: true,
    kept: true,
    given: atTheCar(booked),
    async reach({ page }) {
      await press(page, 'Start check-in')
      await takeCarPhotos(page)
      await page.getByRole('heading', { name: 'Fuel and odometer' }).waitFor()
      await press(page, 'Continue')
      await markDamage(page, 'Windscreen', 'Crack')
      await press(page, 'Continue')
      return button(page, 'Confirm')
    },
    count: async (world) => (await condition(world)).checkIn?.damages.length ?? 0,
    done: /Check-in is complete/,
  },
  'sendCommand, the first unlock': {
    core: true,
    given: atTheCar(booked, ({ demo, renter, booking }) => demo.checkIn(renter, booking)),
    reach: ({ page }) => press(page, 'Go to unlock').then(() => button(page, 'Unlock')),
    count: async (world) => (await bookingFile(world)).commands.filter(({ action }) => action === 'unlock').length,
    done: /The car is unlocked/,
  },
  correctInspection: {
    kept: true,
    given: atTheCar(driving),
    async reach({ page }) {
      await row(page, 'Something different inside?').click()
      await markDamage(page, 'Windscreen', 'Crack')
      return button(page, 'Add to the report')
    },
    count: async (world) => (await condition(world)).checkIn.corrections.length,
    done: /Added to the report/,
  },
  endRental: {
    core: true,
    kept: true,
    given: atTheCar(driving),
    reach: ({ page }) => askedFirst(page, 'End rental', 'Yes, end it'),
    count: async (world) => (await bookingFile(world)).actualEndAt !== null,
  },
  resumeRental: {
    kept: true,
    given: atTheCar(driving, ended),
    reach: ({ page }) => askedFirst(page, 'Keep driving instead', 'Keep driving'),
    count: async (world) => (await bookingFile(world)).returnsUndone,
  },
  askForHelp: {
    ...reportingBreakdown,
    count: async (world) => (await bookingFile(world)).helpReports.length,
    done: /Your report has reached our staff|Our staff have been alerted/,
  },
  addHelpPhotos: {
    ...reportingBreakdown,
    count: async (world) => (await bookingFile(world)).helpReports.flatMap(({ photoKeys }) => photoKeys).length,
  },
  'inspect, at check-out': {
    kept: true,
    given: atTheCar(driving, ended),
    async reach({ page }) {
      await inspectCar(page)
      return button(page, 'Confirm')
    },
    count: async (world) => (await condition(world)).checkOut !== null,
    done: /Leave the key, then lock/,
  },
  'sendCommand, the last lock': {
    given: atTheCar(driving, async (world) => {
      await ended(world)
      await world.demo.inspect(world.renter, world.booking, 'check_out')
    }),
    reach: ({ page }) => button(page, 'Lock'),
    count: statusIs('completed'),
    done: /The car is returned/,
    bank: ['release 50000'],
  },
}
