import { json } from 'node:stream/consumers'
import { button, field, row, signIn } from './screens/account'
import { confirmDialog, entry, fillFields, openBookingFile, openTab, visibleText } from './screens/office'
import { CARD, expect, minutesOn, openApp, test } from './support/test'

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }))

const askToDelete = async (page) => {
  await openTab(page, 'Profile')
  await button(page, 'Delete account').click()
  await confirmDialog(page, 'Delete for good')
}

test('acceptance 12: a user with a completed booking deletes their account, is signed out, and the receipt stays in Admin without a name', async ({
  page,
  demo,
  newPhone,
}) => {
  const renter = await demo.addRenter({ firstName: 'Leaving', lastName: 'Person' })
  await demo.finishRental(renter, await demo.startRental(renter, { withExtras: true }))
  await openApp(page, renter)

  await askToDelete(page)

  await expect(button(page, 'Sign up')).toBeVisible()
  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`Leaving|PAD 4172|${renter.id}`))
  await expect(demo.get('/me', renter)).rejects.toThrow('401')

  const office = await newPhone()
  await openApp(office, await demo.signIn('fleet'))
  await openBookingFile(office)
  await expect(office.getByRole('heading', { name: 'Tax Invoice' })).toBeVisible()
  await expect(office.locator('body')).toContainText(/Billed toDeleted account.*TotalGY\$33,630/)
  await expect(office.locator('body')).not.toContainText('Leaving')
})

test('deletion is refused while a booking is confirmed', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await demo.book(renter)
  await openApp(page, renter)

  await askToDelete(page)

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/booking/i)
  expect((await demo.get('/me', renter)).status).toBe('approved')
})

test('a declined final charge shows as a balance due, which blocks deletion', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  const booking = await demo.startRental(renter, { card: { ...CARD, number: '4000 0000 0000 9995' } })
  await demo.setClock(minutesOn(30, booking.endAt))
  await demo.finishRental(renter, booking)
  await expect.poll(async () => (await demo.get('/me', renter)).balanceDue).toBe(2622)
  await openApp(page, renter)

  await askToDelete(page)

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/balance|owe/i)
  await confirmDialog(page, 'Cancel')
  await expect(visibleText(page, 'GY$2,622')).toBeVisible()
})

test('name and phone are checked, saved as typed by people, and not lost by going away', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openTab(page, 'Profile')
  await expect(visibleText(page, '1 Jan 2035')).toBeVisible()

  await fillFields(page, { 'First name': '  Zoë ', Phone: '12' })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('Enter a phone number')

  await openTab(page, 'My rentals')
  await confirmDialog(page, 'Keep editing')
  await field(page, 'Phone').fill('+592-611 2233')
  await button(page, 'Save').click()

  await expect(visibleText(page, 'Zoë Renter')).toBeVisible()
  expect(await demo.get('/me', renter)).toMatchObject({ firstName: 'Zoë', phone: '+5926112233' })
})

test('My rentals sorts bookings into active, upcoming and past, and a past one opens its receipt', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openTab(page, 'My rentals')
  await expect(visibleText(page, 'No rentals yet')).toBeVisible()
  await button(page, 'Find a car').click()

  await demo.finishRental(renter, await demo.startRental(renter, { withExtras: true }))
  await demo.book(renter, { startAt: minutesOn(5 * 24 * 60) })
  await demo.startRental(renter, { startAt: minutesOn(240) })
  await openTab(page, 'My rentals')

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Active', 'Upcoming', 'Past'])
  await expect(entry(page, 'Toyota')).toHaveText([
    /Tue 12 Jan, 1:00\sPM.*Active/,
    /Sun 17 Jan, 9:00\sAM.*Confirmed/,
    /Completed.*GY\$33,630/,
  ])
  await entry(page, 'Toyota').last().click()
  await expect(page.locator('body')).toContainText(
    /Billed toTest Renter.*SubtotalGY\$29,500VAT 14%GY\$4,130TotalGY\$33,630/,
  )
})

test('saved rentals outlive a failed refetch, a restart with no server, and going offline', async ({
  page,
  context,
  demo,
}) => {
  const renter = await demo.addRenter()
  await demo.book(renter)
  await openApp(page, renter)
  await openTab(page, 'My rentals')
  await expect.poll(() => stored(page)).toContain('PAD 4172')

  await page.route(/\/(me|bookings|stations|operator)\b/, (route) =>
    route.fulfill({ status: 500, json: { code: 'failed', message: 'The server is unwell.' } }),
  )
  for (let restarts = 0; restarts < 2; restarts++) {
    await page.reload()
    await openTab(page, 'My rentals')
    await expect(visibleText(page, 'The server is unwell.')).toBeVisible()
    await expect(entry(page, 'Toyota')).toBeVisible()
  }

  await context.setOffline(true)
  await openTab(page, 'Profile')
  await expect(visibleText(page, 'You are offline')).toBeVisible()
  await expect(button(page, 'Delete account')).toBeDisabled()
  await context.setOffline(false)
  await expect(button(page, 'Delete account')).toBeEnabled()
})

test('signing out revokes the token, and the next account sees nothing of the last', async ({ page, demo }) => {
  const [first, second] = [await demo.addRenter(), await demo.addRenter()]
  await demo.book(first)
  await openApp(page, first)
  await openTab(page, 'My rentals')
  await expect(entry(page, 'Toyota')).toBeVisible()

  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await signIn(page, second.email)
  await openTab(page, 'My rentals')

  await expect(visibleText(page, 'No rentals yet')).toBeVisible()
  expect(await stored(page)).not.toContain(first.id)
  await expect(demo.get('/me', first)).rejects.toThrow('401')
})

test('a token revoked elsewhere signs the app out and wipes what it saved', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await expect.poll(() => stored(page)).toContain(renter.email)

  await page.goto('/health')
  await demo.post('/me/signout', renter)
  await page.goto('/')

  await expect(visibleText(page, 'You were signed out')).toBeVisible()
  await expect(button(page, 'Sign up')).toBeVisible()
  await expect.poll(() => stored(page)).not.toContain(renter.id)
})

test('a suspended renter cannot reach the map, and can still reach the active rental', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await demo.startRental(renter)
  await demo.post(`/admin/users/${renter.id}/suspend`, await demo.signIn('fleet'), { reason: 'Unpaid damage' })
  await openApp(page, renter)

  await expect(visibleText(page, 'Your account is suspended')).toBeVisible()
  await expect(page.getByRole('tab')).toHaveCount(0)
  await entry(page, 'Toyota').click()
  await expect(button(page, 'End rental')).toBeVisible()
})

test('a save sends only what was edited, and the date of birth is fixed once approved', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openTab(page, 'Profile')
  await field(page, 'First name').fill('Zoë')
  await expect(field(page, 'Date of birth')).toBeHidden()
  await demo.patch('/me', renter, { phone: '611 2233' })

  await button(page, 'Save').click()

  await expect(field(page, 'Phone')).toHaveValue('+592 611 2233')
  await expect(button(page, 'Save')).toBeHidden()
  expect(await demo.get('/me', renter)).toMatchObject({ firstName: 'Zoë', phone: '+5926112233' })
})

test('Profile downloads what is held on the user, and opens the public pages', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openTab(page, 'Profile')

  await page.route('**/me/export', (route) => route.fulfill({ body: '<p>Sign in to the Wi-Fi</p>' }), { times: 1 })
  await row(page, 'Download my data').click()
  await expect(page.getByRole('alert')).toContainText('could not reach the server')

  const downloading = page.waitForEvent('download')
  await row(page, 'Download my data').click()
  const download = await downloading
  expect(download.suggestedFilename()).toBe('my-data-2027-01-12.json')
  expect(JSON.stringify(await json(await download.createReadStream()))).toContain(renter.email)

  for (const [name, path] of [
    ['Rental terms', '/terms'],
    ['Privacy notice', '/privacy'],
    ['Help and support', '/support'],
  ]) {
    const opening = page.context().waitForEvent('page')
    await row(page, name).click()
    await expect(await opening).toHaveURL(demo.url + path)
  }
})

test('only the field that was edited is sent, whenever another phone changes the others', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openTab(page, 'Profile')
  await field(page, 'First name').fill('Ann')
  await demo.patch('/me', renter, { lastName: 'Persaud' })
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await expect(field(page, 'Last name')).toHaveValue('Persaud')
  await expect(field(page, 'First name')).toHaveValue('Ann')
  await field(page, 'First name').fill('Anna')
  await demo.patch('/me', renter, { lastName: 'Singh' })

  const sent = page.waitForRequest((request) => request.method() === 'PATCH')
  await button(page, 'Save').click()

  expect((await sent).postDataJSON()).toEqual({ firstName: 'Anna' })
  await expect(field(page, 'Last name')).toHaveValue('Singh')
  await expect(button(page, 'Save')).toBeHidden()
})
