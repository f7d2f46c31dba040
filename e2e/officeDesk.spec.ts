import { button, field, row } from './screens/account'
import { entry, fillFields, visibleText } from './screens/office'
import { LAPTOP } from './support/phone'
import { CARD } from './support/shortcuts'
import { expect, minutesOn, openApp, test } from './support/test'

const openOnLaptop = async (page, demo, role = 'fleet') => {
  await page.setViewportSize(LAPTOP)
  await openApp(page, await demo.signIn(role))
}

const tabTo = async (page, control) => {
  await control.waitFor()
  for (let presses = 0; presses < 80; presses++) {
    await page.keyboard.press('Tab')
    if (await control.evaluate((element) => element === document.activeElement)) {
      return
    }
  }
  throw new Error(`Tab never reached ${control}`)
}

test('the office works from the keyboard alone', async ({ page, demo }) => {
  const renter = await demo.addRenter({ firstName: 'José', lastName: 'D’Aguiar' })
  const booking = await demo.book(renter)
  await openOnLaptop(page, demo)
  const press = (control) => tabTo(page, control).then(() => page.keyboard.press('Enter'))
  const type = (label, text) => tabTo(page, field(page, label)).then(() => page.keyboard.type(text))
  const rows = page.getByRole('row')

  await test.step('a pick-up on Today opens its booking', async () => {
    await press(button(page, 'PAD 4172'))
    await expect(visibleText(page, booking.id)).toBeVisible()
  })

  await test.step('who had a car at a time is one search', async () => {
    await press(button(page, 'Bookings'))
    await type('Search', 'pad4172')
    await type('Date', '14012027')
    await type('Time', '3:10 pm')
    await expect(visibleText(page, 'No bookings found')).toBeVisible()
    await page.keyboard.press('Backspace')
    await page.keyboard.press('Backspace')
    await page.keyboard.type('am')
    await expect(rows).toHaveText([/Renter/, /José D’Aguiar/])
  })

  await test.step('a person is found, their documents are looked at, and they are suspended', async () => {
    await press(button(page, 'People'))
    await type('Search', "jose d'aguiar")
    await press(page.getByRole('radio', { name: 'Approved' }))
    await expect(rows).toHaveText([/Name/, /José D’Aguiar/])
    await press(button(page, 'José D’Aguiar'))
    await press(button(page, 'Show the documents'))
    await expect(page.getByRole('table', { name: 'Who looked' })).toContainText('Tue 12 Jan, 9:00')
    await press(button(page, 'Suspend the renter'))
    await type('Reason', 'Stolen card')
    await press(button(page.getByRole('dialog'), 'Suspend the renter'))
    await expect(page.getByRole('table', { name: 'Bookings' })).toContainText('Cancelled')
  })
})

test('a review has the selfie, both documents and the details side by side, with no scrolling', async ({
  page,
  demo,
}) => {
  await demo.addRenter({ status: 'pending' })
  await openOnLaptop(page, demo, 'agent')
  await row(page, 'review waiting').click()
  await button(page, 'Test Renter').click()

  const parts = [/Enlarge: Selfie/, /Enlarge: ID/, /Enlarge: Driver/].map((name) => row(page, name))
  parts.push(visibleText(page, 'GY-123456'))
  for (const part of parts) {
    await expect(part).toBeInViewport({ ratio: 0.99 })
  }
  const [selfie, idCard, , details] = await Promise.all(parts.map((part) => part.boundingBox()))
  expect(selfie.x + selfie.width).toBeLessThan(idCard.x)
  expect(idCard.x + idCard.width).toBeLessThan(details.x)
})

test('the menu stays where it is while Today loads', async ({ page, demo }) => {
  const held = new Promise((resolve) => page.route('**/staff/attention', resolve, { times: 1 }))
  await openApp(page, await demo.signIn('fleet'))
  const before = await entry(page, 'Ledger').boundingBox()

  await (await held).continue()
  await expect(visibleText(page, 'Nothing needs attention')).toBeVisible()
  expect(await entry(page, 'Ledger').boundingBox()).toEqual(before)
})

test('a refund to a renter who owes says that the debt is lowered, and it is', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  const booking = await demo.startRental(renter, { card: { ...CARD, number: '4000 0000 0000 9995' } })
  await demo.setClock(minutesOn(30, booking.endAt))
  await demo.finishRental(renter, booking)
  const owed = async () => (await demo.get('/me', renter)).balanceDue
  await expect.poll(owed).toBe(2622)
  await openOnLaptop(page, demo)
  await button(page, 'Bookings').click()
  await button(page, 'Test Renter').click()
  await button(page, 'Refund a part').click()
  const dialog = page.getByRole('dialog')

  await fillFields(page, { 'Amount in GY$, with VAT': 3000, Reason: 'Traffic' })
  await expect(dialog).toContainText('The debt of GY$2,622 is cleared, and GY$378 is refunded to the card.')
  await fillFields(page, { 'Amount in GY$, with VAT': 1000 })
  await expect(dialog).toContainText('The debt is lowered from GY$2,622 to GY$1,622. Nothing goes to the card.')
  await button(dialog, 'Refund a part').click()

  await expect.poll(owed).toBe(1622)
  expect(await demo.payments()).not.toContainEqual(expect.objectContaining({ kind: 'refund' }))
})
