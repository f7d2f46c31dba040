import { readFile } from 'node:fs/promises'
import { button, field } from './screens/account'
import {
  choose,
  confirmDialog,
  entry,
  fillFields,
  openBookingFile,
  runStaffAction,
  visibleText,
} from './screens/office'
import { expect, minutesOn, openApp, test } from './support/test'

const openOffice = async (page, demo) => openApp(page, await demo.signIn('fleet'))

test('bookings are found by name and status', async ({ page, demo }) => {
  await demo.book(await demo.addRenter({ firstName: 'Early' }))
  await demo.book(await demo.addRenter({ firstName: 'Later' }), { startAt: minutesOn(4 * 24 * 60) })
  await openOffice(page, demo)
  await entry(page, 'Bookings').click()
  await expect(entry(page, 'Toyota')).toHaveCount(2)

  await field(page, 'Search').pressSequentially('early')
  await expect(entry(page, 'Toyota')).toHaveText([/Early Renter/])
  await choose(page, 'Status', 'Completed')
  await expect(visibleText(page, 'No bookings found')).toBeVisible()
})

test('staff move a booking, then cancel it, and each needs a reason that is kept', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  const booking = await demo.book(renter)
  await openOffice(page, demo)
  await openBookingFile(page)

  await button(page, 'Move to another car').click()
  await expect(page.getByRole('radio').first()).toContainText('Stabroek Market, the same station')
  await expect(page.getByRole('radio').last()).toContainText(/, [\d.]+ km away/)
  await confirmDialog(page, 'Move to another car')
  await expect(page.getByRole('alert')).toHaveText(['This is required.', 'This is required.'])
  await page.getByRole('radio').first().click()
  await fillFields(page, { Reason: 'Flat tyre' })
  await confirmDialog(page, 'Move to another car')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(visibleText(page, 'Flat tyre')).toBeVisible()
  expect((await demo.get(`/bookings/${booking.id}`, renter)).carId).not.toBe(booking.carId)

  await runStaffAction(page, 'Cancel with a full refund', { Reason: 'Road closed' })
  await expect(visibleText(page, 'Refund of GY$29,640')).toBeVisible()
  await expect.poll(() => demo.payments()).toContainEqual(expect.objectContaining({ kind: 'refund', amount: 29_640 }))
})

test('staff lock a car, complete its rental and refund a part, once even if the answer is lost', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter()
  const booking = await demo.startRental(renter)
  await openOffice(page, demo)
  await openBookingFile(page)

  await runStaffAction(page, 'Lock', { Reason: 'Left open' })
  await expect(visibleText(page, 'Answered')).toHaveCount(2)
  expect((await demo.car(booking.carId)).locked).toBe(true)

  await runStaffAction(page, 'Complete', { Reason: 'Phone died' })
  await expect(page.getByRole('heading', { name: 'Tax Invoice' })).toBeVisible()

  await page.route('**/refund', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await runStaffAction(page, 'Refund a part', { 'Amount in GY$, with VAT': '1,140', Reason: 'Dirty car' })
  await expect(page.locator('body')).toContainText('TotalGY$28,500')
  await expect
    .poll(async () => (await demo.payments()).filter(({ kind }) => kind === 'refund').map(({ amount }) => amount))
    .toEqual([1140])
})

test('staff see the figures and the charge before Complete, and are warned before cancelling on the road', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter()
  const booking = await demo.startRental(renter)
  const { lat, odometer } = await demo.car(booking.carId)
  await demo.setCar(booking.carId, { lat: lat - 0.225 })
  await openOffice(page, demo)
  await openBookingFile(page)
  const dialog = page.getByRole('dialog')

  await runStaffAction(page, 'Complete', { 'Odometer at return': odometer * 10, Reason: 'Phone died' })
  await expect(dialog).toContainText(`From the car${odometer.toLocaleString('en')}`)
  await expect(dialog).toContainText('which no car covers in this time')
  await fillFields(page, { 'Odometer at return': odometer + 500 })
  await expect(dialog).toContainText('GY$6,840 will be charged')
  await button(dialog, 'Close').click()

  await button(page, 'Cancel with a full refund').click()
  await expect(dialog).toContainText('The car is 25.0 km from')
  await button(dialog, 'Make it free instead').click()
  await fillFields(page, { Reason: 'The air conditioning failed' })
  await confirmDialog(page, 'Make it free')
  await expect(visibleText(page, 'This rental was made free')).toBeVisible()
  expect(await demo.get(`/bookings/${booking.id}`, renter)).toMatchObject({ status: 'active', waived: true })
})

test('staff unlock the car for a renter whose phone cannot, which starts the rental', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  const booking = await demo.book(renter)
  await demo.checkIn(renter, booking)
  await openOffice(page, demo)
  await openBookingFile(page)

  await runStaffAction(page, 'Unlock', { Reason: 'Phone died' })

  await expect(visibleText(page, 'Answered')).toBeVisible()
  await expect(visibleText(page, /^Active$/)).toBeVisible()
  expect((await demo.car(booking.carId)).locked).toBe(false)
})

test('staff suspend a renter and lift it again', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await demo.book(renter)
  await openOffice(page, demo)
  await openBookingFile(page)

  await runStaffAction(page, 'Suspend the renter', { Reason: 'Stolen card' })
  await expect(visibleText(page, /^Suspended$/)).toBeVisible()
  await expect(visibleText(page, /^Cancelled$/)).toBeVisible()
  await runStaffAction(page, 'Lift the suspension', { Reason: 'It was theirs' })
  await expect(visibleText(page, /^Approved$/)).toBeVisible()
})

test('both inspections are shown side by side', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await demo.finishRental(renter, await demo.startRental(renter))
  await openOffice(page, demo)
  await openBookingFile(page)

  await choose(page, 'Side of the car', 'Rear')
  const [before, after] = ['Enlarge: Rear, before', 'Enlarge: Rear, after'].map((name) => button(page, name))
  for (const side of [before, after]) {
    await expect
      .poll(() =>
        side
          .locator('img')
          .last()
          .evaluate((image) => image.naturalWidth),
      )
      .toBeGreaterThan(0)
  }
  expect((await before.boundingBox()).y).toBe((await after.boundingBox()).y)
})

test('an overdue car needs attention, and opens its booking', async ({ page, demo }) => {
  const booking = await demo.startRental(await demo.addRenter())
  await demo.setClock(minutesOn(45, booking.endAt))
  await openOffice(page, demo)

  await button(page.getByRole('group', { name: /PAD 4172.*(overdue|due back)/ }), 'Open').click()

  await expect(visibleText(page, booking.id)).toBeVisible()
})

test('an alert that was dismissed stays away', async ({ page, demo }) => {
  const booking = await demo.book(await demo.addRenter(), { startAt: minutesOn(10 * 24 * 60) })
  await demo.patch('/demo/processor', null, { decline: ['hold'] })
  await demo.setClock(minutesOn(-23 * 60, booking.startAt))
  await openOffice(page, demo)

  await button(page.getByRole('group', { name: /deposit/i }), 'Dismiss').click()
  await expect(button(page, 'Dismiss')).toBeHidden()

  expect(await demo.list('/staff/attention', await demo.signIn('fleet'))).not.toContainEqual(
    expect.objectContaining({ bookingId: booking.id }),
  )
})

test('the ledger is exported for a period', async ({ page, demo }) => {
  await demo.book(await demo.addRenter(), { withExtras: true })
  await openOffice(page, demo)
  await entry(page, 'Ledger').click()

  await fillFields(page, { To: '31/12/2026' })
  await button(page, 'Export CSV').click()
  await expect(page.getByRole('alert')).toHaveText('This is before the first date.')
  await fillFields(page, { To: '12 Jan 2027' })
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()])

  expect(download.suggestedFilename()).toBe('ledger_2027-01-01_2027-01-12.csv')
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF[^\uFEFF]*charge.*33630/)
})
