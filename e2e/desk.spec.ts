import axe from 'axe-core'
import { confirmEmail, signIn, signUp, submitDocuments } from './screens/account'
import { answerBank, pay, reachPay } from './screens/booking'
import { button, checkIn, checkOut, press, unlock } from './screens/rental'
import { DESKTOP, openDesk } from './support/desk'
import { expect, minutesOn, openApp, test } from './support/test'

test.use({ ...DESKTOP, permissions: [] })

test('with no camera and no location, the desk leads a newcomer through a whole rental', async ({ page }) => {
  test.slow()
  const { app, step, card } = await openDesk(page)
  const lock = card('Cars').getByRole('status')

  await expect(step).toContainText('Sign up')
  await signUp(app)
  await press(step, 'Use the stand-in camera')
  await submitDocuments(app)

  await expect(page.getByRole('note')).toContainText('confirm your address')
  await press(step, 'Approve New Renter')
  await expect(page.getByRole('status').getByRole('button', { name: /Your account is approved/ })).toBeVisible()
  await card('Inbox')
    .getByRole('button', { name: /Your account is validated/ })
    .click()
  await expect(page.getByTitle('The email').contentFrame().getByText('Hello New,')).toBeVisible()
  await press(page.getByRole('dialog'), 'Close')

  await reachPay(app, { model: 'Honda Vezel', start: '2027-01-12T11:00', end: '2027-01-12T13:00' })
  await pay(app)
  await expect(card('Bank')).toContainText('Charged GY$7,980')

  await press(step, 'Skip to Tue 12 Jan, 11:00 AM')
  await page.getByRole('radio', { name: '200 m away' }).check()
  await expect(app.getByText('You are 200 m away.')).toBeVisible()
  await expect(button(app, 'Start check-in')).toBeDisabled()
  await press(step, 'Stand at the car')
  await checkIn(app)
  await expect(lock).toHaveText('Locked')
  await expect(card('Cars')).toContainText('Starter blocked')
  await unlock(app)
  await expect(lock).toHaveText('Unlocked')
  await expect(card('Cars')).toContainText('Starter free')

  await press(step, 'Drive 25 km')
  await expect(app.getByText('25 of 200 km')).toBeVisible()
  await expect(card('Cars')).toContainText('3.0 km from Stabroek Market')
  await press(step, 'Park at the station')
  await expect(card('Cars')).toContainText('At Stabroek Market')
  await checkOut(app)
  await expect(lock).toHaveText('Locked')
  await expect(step).toContainText('Read your receipt')
  await expect(card('Bank')).toContainText('Deposit released GY$50,000')
})

test('the guide tells of the code in the inbox, until the address is confirmed', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'pending', emailConfirmed: false })
  await openApp(page, renter)
  const { app, step, card } = await openDesk(page)
  await expect(page.getByRole('note')).toContainText(`A code for ${renter.email} is in the inbox`)
  await expect(step).toContainText('Get approved')

  await press(card('Inbox'), /Confirm your email address/)
  const code = await page
    .getByTitle('The email')
    .contentFrame()
    .getByText(/^\d{6}$/)
    .textContent()
  await press(page.getByRole('dialog'), 'Close')
  await confirmEmail(app, code)
  await expect(page.getByRole('note')).toHaveCount(0)
})

test('the stand-in camera is off until it is switched on, and can be switched off again', async ({ page, demo }) => {
  await openApp(page, await demo.addRenter({ status: 'draft' }))
  const { app } = await openDesk(page)
  const standIn = page.getByRole('switch', { name: 'Stand-in camera' })

  await press(app, 'Take photo: ID card')
  await expect(app.getByText('Allow the camera')).toBeVisible()
  await standIn.click()
  await expect(button(app, 'Take photo')).toBeEnabled()
  await standIn.click()
  await expect(app.getByText('Allow the camera')).toBeVisible()
})

test('the stand-in position is off until it is switched on, and stays in its tab', async ({ page, context }) => {
  const { app, step } = await openDesk(page)
  await press(step, 'Skip ahead as Demo Renter')
  await press(app, 'List')
  await expect(app.getByText('Allow location to see how far')).toBeVisible()
  await page.getByRole('radio', { name: 'At the car' }).check()
  await expect(app.getByRole('button', { name: /Stabroek Market/ }).last()).toContainText('5 m')

  const otherTab = await context.newPage()
  await openApp(otherTab)
  await press(otherTab, 'List')
  await expect(otherTab.getByText('Allow location to see how far')).toBeVisible()
})

test('the second phone has a sign-in of its own, and can pass 3-D Secure', async ({ page, context, demo }) => {
  await openApp(page, await demo.addRenter({ status: 'pending' }))
  const { step } = await openDesk(page)
  await page.getByRole('link', { name: 'Open a second phone' }).click({ noWaitAfter: true })
  await expect.poll(() => context.pages()).toHaveLength(2)

  const second = context.pages()[1]
  await signIn(second, 'renter@demo.test')
  await reachPay(second, { start: '2027-01-12T11:00', end: '2027-01-12T13:00' })
  await pay(second, '4000 0000 0000 3220')
  await answerBank(second, 'Pass')
  await expect.poll(demo.payments).toContainEqual(expect.objectContaining({ kind: 'hold' }))
  await expect(step).toContainText('Approve Test Renter')
})

test("a rejection needs a reason, and a stranger's words stay text on the desk", async ({ page, demo }) => {
  await openApp(page, await demo.addRenter({ status: 'pending', firstName: '<i>Test</i>' }))
  const { app, step, card } = await openDesk(page)
  await expect(button(step, 'Approve <i>Test</i> Renter')).toBeVisible()

  await press(step, 'Reject')
  await expect(step.getByRole('alert')).not.toBeEmpty()
  await step.getByLabel('Reason for rejecting').fill('<b>Blurred</b>')
  await press(step, 'Reject')
  await expect(app.getByText('<b>Blurred</b>')).toBeVisible()

  await press(card('Inbox'), /We could not validate/)
  await expect(page.getByTitle('The email')).toHaveAttribute('sandbox', '')
  await expect(page.getByTitle('The email').contentFrame().getByText('<b>Blurred</b>')).toBeVisible()
})

test('the desk sets the clock in Guyana time, and steals and mutes the chosen car', async ({ page, demo }) => {
  const { card } = await openDesk(page)
  const clock = () => demo.get('/demo/clock')

  await press(card('Clock'), '+1 hour')
  await expect.poll(clock).toEqual({ now: minutesOn(60), running: false })
  await page.getByLabel('Time in Guyana').fill('2027-01-16T02:00')
  await press(card('Clock'), 'Set')
  await expect(card('Clock')).toContainText('Sat 16 Jan 2027, 2:00:00 AM')
  expect(await clock()).toEqual({ now: '2027-01-16T06:00:00.000Z', running: false })
  await page.getByRole('switch', { name: 'Frozen' }).click()
  await expect.poll(clock).toMatchObject({ running: true })

  const [carId] = await card('Cars').getByRole('combobox').selectOption({ label: 'Nissan Leaf, PAG 615 (locked)' })
  await card('Cars').getByText('Faults and theft').click()
  await press(card('Cars'), 'Take it to the Suriname ferry')
  await expect(card('Cars')).toContainText(/\d+ km from/)
  await page.getByRole('switch', { name: 'Tracker power cut' }).click()
  await expect.poll(() => demo.get(`/demo/cars/${carId}`)).toMatchObject({ powerCut: true, lat: 5.75 })
  await page.getByRole('switch', { name: 'Muted' }).click()
  await expect
    .poll(async () => (await demo.list('/demo/cars')).filter((car) => !car.responding))
    .toMatchObject([{ carId }])
})

test('the desk fits narrow windows, and axe finds nothing serious on it', async ({ page, demo }) => {
  await openApp(page, await demo.addRenter({ status: 'pending', emailConfirmed: false }))
  const { step, card } = await openDesk(page)
  await expect(button(step, 'Reject')).toBeVisible()
  await expect(card('Cars').getByRole('status')).toBeVisible()
  await page.evaluate(axe.source)

  for (const [width, colorScheme] of [
    [1400, 'light'],
    [1000, 'dark'],
    [360, 'light'],
  ]) {
    await page.setViewportSize({ width, height: 720 })
    await page.emulateMedia({ colorScheme })
    const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }))
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([])
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(width)
  }
})
