import {
  answerBank,
  button,
  chooseCar,
  configure,
  confirmButton,
  exactText,
  pay,
  reachPay,
  typeCard,
} from './screens/booking'
import { CARD, expect, minutesOn, openApp, test } from './support/test'

const CARD_WITH_3D_SECURE = '4000 0000 0000 3220'
const ONE_PAYMENT = [{ kind: 'charge', amount: 3420 }, { kind: 'hold' }]
const PAID = 'Paid. Your booking is confirmed.'

const atPay = test.extend({
  renter: [
    async ({ page, demo }, use) => {
      const renter = await demo.signIn('renter')
      await openApp(page, renter)
      await reachPay(page, { start: '2027-01-12T15:00' })
      await use(renter)
    },
    { auto: true },
  ],
})

const loseAnswer = async (route) => {
  await route.fetch()
  await route.abort()
}

atPay('Confirm tapped twice makes one booking and one charge', async ({ page, demo, renter }) => {
  await typeCard(page)
  await confirmButton(page).evaluate((confirm) => [confirm.click(), confirm.click()])

  await expect(exactText(page, 'Confirmed')).toBeVisible()
  expect(await demo.list('/bookings', renter)).toHaveLength(1)
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)
})

atPay('a lost answer is asked for again under the same key, and charges once', async ({ page, demo }) => {
  const keys = []
  page.on('request', (request) => request.method() === 'POST' && keys.push(request.headers()['idempotency-key']))
  await page.route('**/bookings', loseAnswer, { times: 1 })
  await pay(page)

  await expect(exactText(page, 'Confirmed')).toBeVisible()
  expect(keys).toEqual([expect.any(String), keys[0]])
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)
})

atPay('when every answer is lost, a look-up finds the booking', async ({ page, demo }) => {
  await page.route('**/bookings', loseAnswer)
  await pay(page)

  await expect(exactText(page, 'PAD 4172')).toBeVisible()
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)
})

for (const [number, outcome, bookings] of [
  ['4242 4242 4242 4242', PAID, 1],
  ['4000 0000 0000 0002', 'Not booked', 0],
]) {
  atPay(
    `an app that dies mid-payment keeps no card, and next opens on "${outcome}"`,
    async ({ page, demo, renter }) => {
      const answered = new Promise((resolve) => page.route('**/bookings', (route) => route.fetch().then(resolve)))
      await pay(page, number)
      await answered

      const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }))
      expect(stored).toContain('validUntil')
      expect(stored).not.toMatch(new RegExp(`${number.replaceAll(' ', ' ?')}|cvv`))

      await page.reload()
      await expect(exactText(page, outcome)).toBeVisible()
      expect(await demo.list('/bookings', renter)).toHaveLength(bookings)
    },
  )
}

atPay(
  'Confirm tapped as the signal drops books nothing when it returns an hour later',
  async ({ page, demo, renter }) => {
    const dropped = new Promise((resolve) =>
      page.route(
        '**/bookings',
        async (route) => {
          await page.context().setOffline(true)
          await route.abort()
          resolve(route.request())
        },
        { times: 1 },
      ),
    )
    await pay(page)
    const request = await dropped
    await expect(exactText(page, /There is no need to pay again/)).toBeVisible()
    await expect(confirmButton(page)).toBeDisabled()

    await demo.setClock(minutesOn(60))
    await page.context().setOffline(false)
    await expect(page.getByRole('alert')).toContainText('nothing was charged')
    await expect(confirmButton(page)).toBeEnabled()

    const heldUp = demo.post('/bookings', renter, request.postDataJSON(), {
      'Idempotency-Key': request.headers()['idempotency-key'],
    })
    await expect(heldUp).rejects.toThrow('request_expired')
    expect(await demo.list('/bookings', renter)).toEqual([])
    expect(await demo.payments()).toEqual([])
  },
)

atPay('offline, Confirm is disabled and says why', async ({ page }) => {
  await page.context().setOffline(true)
  await expect(confirmButton(page)).toBeDisabled()
  await expect(exactText(page, 'This needs a connection.')).toBeVisible()
})

atPay('a declined charge holds no deposit, and the same slot can be booked at once', async ({ page, demo }) => {
  await pay(page, '4000 0000 0000 0341')
  await expect(page.getByRole('alert')).toContainText('Not booked')
  expect(await demo.payments()).toEqual([])

  await pay(page)
  await expect(exactText(page, 'Confirmed')).toBeVisible()
})

atPay('a charge whose answer times out is settled with no second charge', async ({ page, demo }) => {
  await demo.patch('/demo/processor', null, { timeOutAfter: ['charge'], lookUpsFail: true })
  await pay(page)
  await expect(exactText(page, 'Checking your payment')).toBeVisible()

  await demo.patch('/demo/processor', null, { timeOutAfter: [], lookUpsFail: false })
  await demo.setClock(minutesOn(2))
  await expect(exactText(page, 'Confirmed')).toBeVisible()
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)
})

atPay('3-D Secure opens inside the app: a failure keeps the form, and a pass books', async ({ page, demo }) => {
  await pay(page, CARD_WITH_3D_SECURE)
  await answerBank(page, 'Fail')
  await expect(page.getByRole('alert')).toContainText('Not booked')
  await expect(page.getByLabel('Card number')).toHaveValue(CARD_WITH_3D_SECURE)

  await confirmButton(page).click()
  await answerBank(page, 'Pass')
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)
})

atPay('an abandoned challenge books nothing, and its renter can try again at once', async ({ page, demo, renter }) => {
  await pay(page, CARD_WITH_3D_SECURE)
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await expect(exactText(page, /Your bank has not approved/)).toBeVisible()
  expect(await demo.list('/bookings', renter)).toEqual([])

  await pay(page)
  await expect(exactText(page, 'Confirmed')).toBeVisible()
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)
})

atPay('the car of an abandoned challenge is still offered to its renter', async ({ page }) => {
  await pay(page, CARD_WITH_3D_SECURE)
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await button(page, 'Back').click()
  const listed = page.waitForResponse(/\/cars\?/)
  await button(page, 'Back').click()

  expect((await (await listed).json()).items).toContainEqual(expect.objectContaining({ model: 'Toyota Axio' }))
  await expect(button(page, 'Choose Toyota Axio')).toBeEnabled()
})

atPay('a challenge outlives a restart of the app', async ({ page }) => {
  await pay(page, CARD_WITH_3D_SECURE)
  await page.getByRole('dialog').waitFor()
  await page.reload()

  await answerBank(page, 'Pass')
  await button(page, 'View booking').click()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
})

/** The server carries out Confirm, and the signal goes before its answer arrives. */
const payAndLoseSignal = async (page, number) => {
  await page.route(
    '**/bookings',
    async (route) => {
      await route.fetch()
      await page.context().setOffline(true)
      await route.abort()
    },
    { times: 1 },
  )
  await pay(page, number)
  await expect(exactText(page, 'Checking your payment')).toBeVisible()
}

const reconnectLater = async (page, demo) => {
  await demo.setClock(minutesOn(7))
  await page.context().setOffline(false)
}

test('a soonest start that was paid for unheard is shown as paid 7 minutes on, until it is cancelled', async ({
  page,
  demo,
}) => {
  const renter = await demo.signIn('renter')
  await openApp(page, renter)
  await reachPay(page)
  await payAndLoseSignal(page)
  await button(page, 'Back').click()
  await reconnectLater(page, demo)

  await expect(page.getByRole('status').filter({ hasText: PAID })).toContainText(
    /Toyota Axio from Tue 12 Jan, 9:20\sAM/,
  )
  await expect(button(page, 'Continue')).toHaveCount(0)
  await button(page, 'Back').click()
  await expect(button(page, 'Choose Honda Fit')).toBeVisible()
  await expect(exactText(page, PAID)).toBeVisible()
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)

  await demo.post(`/bookings/${(await demo.list('/bookings', renter))[0].id}/cancel`, renter, {})
  await button(page, 'Back').click()
  await expect(page.getByRole('button', { name: 'Map', exact: true })).toBeVisible()
  await expect(exactText(page, PAID)).toHaveCount(0)
})

test("the prompt to move the start hides neither the bank's check nor its refusal", async ({ page, demo }) => {
  await openApp(page, await demo.signIn('renter'))
  await reachPay(page)
  await payAndLoseSignal(page, CARD_WITH_3D_SECURE)
  await reconnectLater(page, demo)
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await expect(button(page, 'Move start to 9:25 AM')).toBeVisible()

  await button(page, "Open the bank's check").click()
  await answerBank(page, 'Fail')
  await expect(page.getByRole('alert')).toContainText('Not booked')
  await expect(button(page, 'Move start to 9:25 AM')).toBeVisible()
})

atPay("passing the bank's check and closing it with no signal claims nothing", async ({ page, demo }) => {
  await pay(page, CARD_WITH_3D_SECURE)
  await page.route('**/me/payment-attempts/*', (route) => route.abort())
  await answerBank(page, 'Pass')
  await expect.poll(demo.payments).toMatchObject(ONE_PAYMENT)
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()

  await expect(exactText(page, 'Checking your payment')).toBeVisible()
  await expect(exactText(page, /not approved|nothing is charged/)).toHaveCount(0)
  await expect(confirmButton(page)).toBeDisabled()
  await page.unrouteAll()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
})

atPay("one car's outcome is not shown on another's Pay, which names the booking in its way", async ({ page, demo }) => {
  const held = new Promise((resolve) => page.route('**/bookings', resolve, { times: 1 }))
  await pay(page)
  const slowBank = await held
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await chooseCar(page, { model: 'Honda Fit' })
  await configure(page)
  await expect(exactText(page, /Wait for your other payment: Toyota Axio from Tue 12 Jan, 3:00\sPM/)).toBeVisible()
  await expect(confirmButton(page)).toBeDisabled()

  await slowBank.continue()
  await expect(confirmButton(page)).toBeEnabled()
  await expect(exactText(page, PAID)).toHaveCount(0)
  await pay(page)
  await expect(page.getByRole('alert')).toContainText(/You already have the Toyota Axio from Tue 12 Jan, 3:00\sPM/)
  await button(page, 'View that booking').click()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
  expect(await demo.payments()).toMatchObject(ONE_PAYMENT)
})

test('past the daily limit on new cards, Pay says so and the saved card still pays', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  await demo.put('/me/card', renter, { card: CARD })
  for (let tries = 0; tries < 10; tries += 1) {
    await expect(demo.put('/me/card', renter, { card: { ...CARD, number: '4000 0000 0000 0002' } })).rejects.toThrow()
  }
  await openApp(page, renter)
  await reachPay(page)
  await button(page, 'Use another card').click()
  const answer = page.waitForResponse((response) => response.status() === 429)
  await pay(page, CARD_WITH_3D_SECURE)
  await expect(page.getByRole('alert')).toContainText((await (await answer).json()).message)

  await button(page, 'Switch to your saved card').click()
  await confirmButton(page).click()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
})
