import { expect } from '@playwright/test'
import { openApp, standAt } from './phone'

export const SILENT_CAR = 'Car did not respond. Retry or call support'

/** Opens the renter's next booking from Home: Booking detail, or Drive once it is under way. */
export const openBooking = async (page, renter) => {
  await openApp(page, renter)
  await page.getByRole('button', { name: /Toyota Axio · Stabroek Market/ }).click()
}

/** As the phone's system does it: the app gets no warning, and then starts from scratch. */
export const killAndReopen = async (page) => {
  const context = page.context()
  await page.close()
  const reopened = await context.newPage()
  await reopened.goto('/')
  return reopened
}

const rentalOf = (demo, renter, booking) => ({
  renter,
  booking,
  read: () => demo.get(`/bookings/${booking.id}`, renter),
  condition: () => demo.get(`/bookings/${booking.id}/condition`, renter),
  commands: async () => (await demo.get(`/admin/bookings/${booking.id}`, await demo.signIn('fleet'))).commands,
})

/** A confirmed booking, with the clock at its start and the phone at its station. */
export const arrive = async (page, demo, order) => {
  const renter = await demo.addRenter()
  const booking = await demo.book(renter, order)
  await demo.setClock(booking.startAt)
  await standAt(page, booking.station)
  return rentalOf(demo, renter, booking)
}

/** Checked in and on the Unlock screen. The clock runs, so that a command can time out. */
export const reachUnlock = async (page, demo) => {
  const rental = await arrive(page, demo)
  await demo.checkIn(rental.renter, rental.booking)
  await demo.setClock(rental.booking.startAt, true)
  await openBooking(page, rental.renter)
  await page.getByRole('button', { name: 'Go to unlock' }).click()
  await expect(page.getByRole('button', { name: 'Unlock', exact: true })).toBeVisible()
  return rental
}

/** Unlocked at the start, with the phone at the station. The app is not open yet. */
export const activeRental = async (page, demo, order) => {
  const renter = await demo.addRenter()
  const booking = await demo.startRental(renter, order)
  await standAt(page, booking.station)
  return rentalOf(demo, renter, booking)
}
