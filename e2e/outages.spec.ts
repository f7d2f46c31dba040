import { button, press } from './screens/rental'
import { activeRental, arrive, openBooking } from './support/atTheCar'
import { expect, minutesOn, NOW, openApp, test } from './support/test'

const beDownUntil = (demo, now) => demo.put('/demo/clock', null, { now, running: false, down: true })

test('after an outage, Home gives the later deadline and says why', async ({ page, demo }) => {
  const { renter, booking } = await arrive(page, demo)
  await demo.setClock(minutesOn(25, booking.startAt))
  await beDownUntil(demo, minutesOn(35, booking.startAt))
  await openApp(page, renter)
  await expect(page.getByText('Start check-in by 11:55 AM')).toBeInViewport()
  await expect(page.getByText('our service was down. Your deadline has moved to 11:55 AM')).toBeInViewport()
})

test('Drive counts down to the moved return, and still offers Extend', async ({ page, demo }) => {
  const { renter, booking } = await activeRental(page, demo)
  await demo.setClock(minutesOn(-5, booking.endAt))
  await beDownUntil(demo, minutesOn(5, booking.endAt))
  await openBooking(page, renter)
  const drive = page.getByTestId('Drive')
  await expect(drive.getByText('Late fees count only from 11:25 AM')).toBeVisible()
  await expect(drive.getByText('Time left')).toBeVisible()
  await expect(drive.getByRole('button', { name: /Extend/ })).toBeVisible()
})

test('in the pause after a restore, Home says so and leads a driver to the doors', async ({ page, demo }) => {
  const { renter, booking } = await arrive(page, demo)
  // The demo cannot be restored, so its answers are given what a restored server adds.
  const outages = []
  await page.route(/\/(bookings|operator)/, async (route) => {
    const response = await route.fetch()
    const json = JSON.parse(await response.text(), (key, value) => ({ outages, paused: true })[key] ?? value)
    await route.fulfill({ response, json })
  })
  await openApp(page, renter)
  await expect(page.getByText('Booking is paused')).toBeVisible()

  outages.push({ cause: 'restore', startAt: NOW, endAt: booking.startAt, restoredAt: booking.startAt, ongoing: true })
  await page.reload()
  await press(page, 'I have the car')
  await expect(button(page, 'Lock')).toBeEnabled()
  await page.unrouteAll({ behavior: 'ignoreErrors' })
})
