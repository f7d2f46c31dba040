import { button } from '../../screens/account'
import { openTab } from '../../screens/office'
import { minutesOn, openApp } from '../../support/test'

const openedAs =
  (whoOpens) =>
  (profile = {}, prepare = null) =>
  async ({ page, demo }) => {
    const renter = await demo.addRenter(profile)
    const booking = await prepare?.({ page, demo, renter })
    const user = await whoOpens({ demo, renter })
    await openApp(page, user)
    return { renter, booking, user }
  }

// Each makes a `given`: a new renter with this profile, the booking that `prepare` answers, and the app open as `user`.
export const asRenter = openedAs(({ renter }) => renter)
export const asStaff = openedAs(({ demo }) => demo.signIn('fleet'))
export const signedOut = openedAs(() => null)

export const booked = ({ demo, renter }) => demo.book(renter)

export const driving = ({ demo, renter }) => demo.startRental(renter)

export const depositRefused = async ({ demo, renter }) => {
  const booking = await demo.book(renter, { startAt: minutesOn(10 * 24 * 60) })
  await demo.patch('/demo/processor', null, { decline: ['hold'] })
  await demo.setClock(minutesOn(-23 * 60, booking.startAt))
  await demo.patch('/demo/processor', null, { decline: [] })
  return booking
}

export const openProfile = ({ page }) => openTab(page, 'Profile')

/** Taps a button that asks first, and answers the button that confirms. */
export const askedFirst = async (page, label, confirmLabel = label) => {
  await button(page, label).click()
  return button(page.getByRole('dialog'), confirmLabel)
}

export const me = ({ demo, renter }) => demo.get('/me', renter)

export const heldOn = ({ demo, renter }) => demo.get('/me/export', renter)

export const bookingFile = async (world) => (await heldOn(world)).bookings.find(({ id }) => id === world.booking.id)

/** A `count`: whether the booking has this status. */
export const statusIs = (status) => async (world) => (await bookingFile(world)).status === status

/** Whether the server answers a request with 401. */
export const isUnauthorized = (request) =>
  request.then(
    () => false,
    (error) => (error.message.includes('answered 401') ? true : Promise.reject(error)),
  )

/** A `done` for something that leaves a screen: that screen shows, without it. */
export const showsWithout = (screen, gone) => ({ test: (text) => screen.test(text) && !gone.test(text) })
