import { button as exactButton, fillDetails, NEWCOMER, signIn, submitDocuments } from './screens/account'
import { button, chooseCar, confirmButton, exactText, openStation, pay, reachPay, typeCard } from './screens/booking'
import { makeChoice, openMap, savedChoice, THURSDAY } from './screens/browsing'
import { openTab } from './screens/office'
import { expect, minutesOn, openApp, test } from './support/test'

const TOTAL = 'GY$33,630'
const THURSDAY_START = '2027-01-14T15:00:00.000Z'

const visibleText = (page, text) => page.getByText(text).filter({ visible: true })

const expectTotal = (page, total = TOTAL) => expect(exactText(page, total).last()).toBeVisible()

const approve = async (demo, { id }) => demo.post(`/reviews/${id}/approve`, await demo.signIn('agent'), {})

/** A visitor chooses, and signs in to an approved account. `meanwhile` runs between the two. */
const chooseThenSignIn = async (page, demo, meanwhile = async () => {}) => {
  const renter = await demo.addRenter()
  await openApp(page)
  await openMap(page)
  await makeChoice(page)
  await button(page, 'Continue').click()
  await meanwhile(await demo.order(renter, { startAt: THURSDAY_START }), await demo.signIn('fleet'))
  await signIn(page, renter.email)
  await savedChoice(page).waitFor()
  return renter
}

test("a visitor's choice lasts through sign-up, a restart and the wait, and is booked from Home", async ({
  page,
  demo,
}) => {
  test.slow()
  await openApp(page)
  await openMap(page)
  await makeChoice(page)
  await expectTotal(page)
  await button(page, 'Continue').click()
  await fillDetails(page, NEWCOMER)
  await button(page, 'Create account').click()
  await submitDocuments(page)
  await page.reload()
  await expect(visibleText(page, 'Your choice is saved: Toyota Axio.')).toBeVisible()

  await approve(demo, (await demo.list('/reviews', await demo.signIn('agent')))[0])
  await page.reload()
  await expect(page.getByRole('tab', { name: 'Find a car' })).toHaveAttribute('aria-selected', 'true')
  await expect(savedChoice(page)).toContainText(/Stabroek Market\s2 days from Thu 14 Jan, 11:00\sAM/)
  await savedChoice(page).click()
  await expect(page.getByRole('radio', { name: 'Standard' })).toBeChecked()
  await expectTotal(page)
  await button(page, 'Continue').click()
  await pay(page)
  await expect(exactText(page, 'Paid. Your booking is confirmed.')).toBeVisible()

  await page.reload()
  await expect(button(page, /Starts in/)).toBeVisible()
  await expect(savedChoice(page)).toHaveCount(0)
})

test('a visitor sees the support number, is refused nothing, and is sent no plate', async ({ page }) => {
  const answers = []
  page.on('response', (response) => response.request().resourceType() === 'xhr' && answers.push(response))
  await openApp(page)
  await expect(page.getByRole('link', { name: /Call \+592\s200\s0000/ })).toBeVisible()
  await openMap(page)
  await makeChoice(page)
  await expectTotal(page)

  expect(answers.filter((answer) => !answer.ok()).map((answer) => answer.url())).toEqual([])
  const bodies = (await Promise.all(answers.map((answer) => answer.text()))).join()
  expect(bodies).toContain('Toyota Axio')
  expect(bodies).not.toMatch(/PAD 4172|lastLat|glove box/)
  await expect(page.getByRole('tab')).toHaveCount(0)
})

test("a visitor's cars do not stand in for a renter's", async ({ page }) => {
  await openApp(page)
  await openMap(page)
  await openStation(page)
  await chooseCar(page)
  await button(page, 'Continue').click()
  await signIn(page, 'renter@demo.test')
  await savedChoice(page).waitFor()

  await page.route('**/stations/*/cars*', () => {})
  await openStation(page)
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await expect(button(page, 'Choose Toyota Axio')).toHaveCount(0)
})

test('Continue tells a pending account when its review is due', async ({ page, demo }) => {
  await openApp(page, await demo.addRenter({ status: 'pending' }))
  await openMap(page)
  await makeChoice(page, {})
  await button(page, 'Continue').click()

  const dialog = page.getByRole('dialog')
  await expect(dialog).toContainText(/Expect our answer by Tue 12 Jan, 5:00\sPM/)
  await expect(dialog).toContainText('Your start may pass before we answer.')
  await button(dialog, 'Done').click()
  await expect(visibleText(page, 'Your choice is saved: Toyota Axio.')).toBeVisible()
})

test('an approval that comes in the middle of choosing keeps the choice', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'pending' })
  await openApp(page, renter)
  await openMap(page)
  await makeChoice(page)
  await approve(demo, renter)

  await savedChoice(page).click()
  await expectTotal(page)
})

for (const status of ['draft', 'rejected']) {
  test(`Continue leads a ${status} account to its documents`, async ({ page, demo }) => {
    await openApp(page, await demo.addRenter({ status }))
    await openMap(page)
    await makeChoice(page)
    await button(page, 'Continue').click()

    await expect(button(page, 'Take photo: ID card')).toBeVisible()
    await expect(visibleText(page, 'Your choice is saved.')).toBeVisible()
  })
}

test('a start that has passed moves to the soonest, and says so', async ({ page, demo }) => {
  await chooseThenSignIn(page, demo, () => demo.setClock(minutesOn(60, THURSDAY_START)))
  await expect(savedChoice(page)).toContainText('2 days from the soonest start')
  await savedChoice(page).click()

  await expect(visibleText(page, /too late for your start on Thu 14 Jan, 11:00\sAM/)).toBeVisible()
  await expect(exactText(page, '12:20 PM')).toHaveCount(2)
  await button(page, 'Continue').click()
  await expect(confirmButton(page)).toContainText(TOTAL)
})

test('a car that was taken meanwhile gives way to its next free time, or to another car', async ({ page, demo }) => {
  await chooseThenSignIn(page, demo, async () => demo.book(await demo.addRenter(), { startAt: THURSDAY_START }))
  await savedChoice(page).dblclick()
  await expect(visibleText(page, 'The Toyota Axio is now taken for this time.')).toBeVisible()
  await expect(button(page, 'Continue')).toHaveCount(0)
  await button(page, 'Start Sat 16 Jan').click()
  await expect(button(page, 'Continue')).toBeEnabled()
  await expectTotal(page)

  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await savedChoice(page).click()
  await button(page, 'Choose another car').click()
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue(THURSDAY.start)
  await chooseCar(page, { model: 'Honda Vezel' })
  await expect(exactText(page, 'Baby seat × 1')).toBeVisible()
})

test('a withdrawn plan and extra are not swapped in silence', async ({ page, demo }) => {
  await chooseThenSignIn(page, demo, async ({ protectionPlanId }, fleet) => {
    const seat = (await demo.list('/extras')).find(({ kind }) => kind === 'baby_seat')
    await demo.patch(`/admin/protection-plans/${protectionPlanId}`, fleet, { active: false })
    await demo.delete(`/admin/extras/${seat.id}`, fleet)
  })
  await savedChoice(page).click()

  await expect(visibleText(page, 'no longer offered. Basic is selected instead.')).toBeVisible()
  await expect(visibleText(page, 'An extra that you chose is no longer offered')).toBeVisible()
})

test('a car that is gone says so, and the choice can be forgotten', async ({ page, demo }) => {
  await chooseThenSignIn(page, demo, ({ carId }, fleet) => demo.delete(`/admin/cars/${carId}`, fleet))
  await savedChoice(page).click()
  await expect(exactText(page, 'This is no longer on offer')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Choose Honda Vezel')).toBeVisible()

  await button(page, 'Back').click()
  await button(page, 'Forget this choice').click()
  await page.reload()
  await expect(button(page, 'Nearest cars')).toBeVisible()
  await expect(savedChoice(page)).toHaveCount(0)
})

test('a choice at a station that has closed is no longer on offer', async ({ page, demo }) => {
  await chooseThenSignIn(page, demo, async (_order, fleet) => {
    const { id } = (await demo.list('/stations')).find(({ name }) => name === 'Stabroek Market')
    await demo.patch(`/admin/stations/${id}`, fleet, { active: false })
  })
  await savedChoice(page).click()
  await expect(exactText(page, 'This is no longer on offer')).toBeVisible()
})

test("the next account on the phone is not offered the last one's choice", async ({ page, demo }) => {
  await chooseThenSignIn(page, demo)
  await openTab(page, 'Profile')
  await exactButton(page, 'Sign out').click()
  await signIn(page, 'renter@demo.test')

  await expect(button(page, 'Nearest cars')).toBeVisible()
  expect(await page.evaluate(() => localStorage.getItem('saved-choice'))).toBeNull()
})

test('the terms open from Pay in a new tab, and the typed card stays', async ({ page, context, demo }) => {
  await openApp(page, await demo.addRenter())
  await reachPay(page, THURSDAY)
  await typeCard(page)
  const opened = context.waitForEvent('page')
  await page.getByRole('link', { name: 'rental terms' }).click()
  await expect(await opened).toHaveURL(/\/terms$/)

  await confirmButton(page).click()
  const accepted = context.waitForEvent('page')
  await button(page, 'Rental terms that you accepted').click()
  await expect(await accepted).toHaveURL(/\/terms\?version=\w/)
})
