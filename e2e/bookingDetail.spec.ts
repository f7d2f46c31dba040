import { button, exactText, typeCard } from './screens/booking'
import { CARD, expect, minutesOn, openApp, standAt, test } from './support/test'

const MASTERCARD = '5555 5555 5555 4444'

const openBooking = async (page, renter) => {
  await openApp(page, renter)
  await button(page, /Starts in/).click()
}

test('Booking detail shows the plate, the countdown, the deposit and the walk', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  const booking = await demo.book(renter)
  await standAt(page, booking.station, 300)
  await openBooking(page, renter)

  for (const text of [
    'PAD 4172',
    'Starts in 2 hours',
    'Deposit: GY$50,000',
    /^Held on your card, not charged/,
    '300 m away, about 4 min on foot',
  ]) {
    await expect(exactText(page, text)).toBeVisible()
  }
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport()
  await expect(page.getByRole('img', { name: 'Your car' })).toBeInViewport()

  await standAt(page, booking.station, 300, 500)
  await expect(exactText(page, /too rough to give a distance/)).toBeVisible()
})

test('Cancel shows the whole refund first, and pays it once though its answer is lost', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  await demo.book(renter, { withExtras: true })
  await openBooking(page, renter)
  await button(page, 'Cancel booking').click()
  await page.route('**/cancel', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, 'Cancel and refund GY$33,630').click()

  await expect(exactText(page, 'Cancelled')).toBeVisible()
  await expect(button(page, 'Keep booking')).toHaveCount(0)
  expect((await demo.payments()).filter(({ kind }) => kind === 'refund')).toMatchObject([{ amount: 33_630 }])
  await button(page, 'Back').click()
  await expect(button(page, /Starts in/)).toHaveCount(0)
})

test('a refund that shrinks while the question is open is shown again before anything is cancelled', async ({
  page,
  demo,
}) => {
  const renter = await demo.signIn('renter')
  const booking = await demo.book(renter, { withExtras: true })
  await openBooking(page, renter)
  await button(page, 'Cancel booking').click()
  await demo.setClock(minutesOn(61))
  await button(page, 'Cancel and refund GY$33,630').click()

  await expect(exactText(page, 'Late cancellation fee-GY$2,280')).toBeVisible()
  expect(await demo.get(`/bookings/${booking.id}`, renter)).toMatchObject({ status: 'confirmed' })
  await button(page, 'Cancel and refund GY$31,350').click()
  await expect(exactText(page, 'Final totalGY$2,280')).toBeVisible()
})

test('Cancel says why it is refused just after the start, and "I\'m running late" moves the start twice', async ({
  page,
  demo,
}) => {
  const renter = await demo.signIn('renter')
  const booking = await demo.book(renter)
  const read = () => demo.get(`/bookings/${booking.id}`, renter)
  await demo.setClock(minutesOn(-2, booking.startAt))
  await openApp(page, renter)
  await button(page, /Start check-in by/).click()
  await button(page, 'Cancel booking').click()
  await page.route('**/cancel', (route) => demo.setClock(minutesOn(1, booking.startAt)).then(() => route.fallback()))
  await button(page, /Cancel and refund/).click()
  await expect(page.getByRole('dialog')).toContainText('only before its start, which was at 11:00 AM')
  await button(page, 'Close').last().click()

  await button(page, "I'm running late").dblclick()
  await expect(exactText(page, 'Your booking now starts at 12:00 PM.')).toBeVisible()
  expect(await read()).toMatchObject({ startAt: minutesOn(60, booking.startAt), endAt: booking.endAt })

  await button(page, 'Close').click()
  await button(page, "I'm running late").click()
  await expect(exactText(page, 'Your booking now starts at 1:00 PM.')).toBeVisible()
  await button(page, 'Close').click()
  await expect(button(page, "I'm running late")).toHaveCount(0)
  expect(await read()).toMatchObject({ startAt: minutesOn(120, booking.startAt), quotedTotal: booking.quotedTotal })
})

test('Extend shows the latest possible end and the price, then charges the difference', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  await demo.book(await demo.addRenter(), { startAt: minutesOn(55 * 60) })
  const booking = await demo.startRental(renter, { withExtras: true })
  await openApp(page, renter)
  await button(page, /Due back in/).click()
  await button(page, 'Extend').click()

  await expect(exactText(page, 'Latest possible endThu 14 Jan, 4:00 PM')).toBeVisible()
  await page.getByLabel('New end').fill('2027-01-14T16:01')
  await expect(page.getByRole('alert')).toContainText('no later than Thu 14 Jan, 4:00 PM')
  await page.getByRole('radio', { name: '+ 1 hour' }).click()
  await button(page, 'Extend and pay GY$3,990').click()

  await expect(exactText(page, 'Your rental is extended.')).toBeVisible()
  expect(await demo.get(`/bookings/${booking.id}`, renter)).toMatchObject({
    endAt: minutesOn(60, booking.endAt),
    quotedTotal: 37_620,
  })
  expect((await demo.payments()).at(-1)).toMatchObject({ kind: 'charge', amount: 3990 })
})

test('Extend says when a renewal in review is what limits it, and goes further once that is approved', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter({ licenseExpiry: '2027-01-14' })
  await demo.startRental(renter)
  await demo.sendDocuments(renter, '2032-01-14')
  await openApp(page, renter)
  await button(page, /Due back in/).click()
  await button(page, 'Extend').click()

  const notice = exactText(page, /in review\..*a rental must end by 14 Jan 2027/)
  await expect(notice).toBeVisible()
  await expect(page.getByRole('radio', { name: '+ 1 day' })).toHaveCount(0)

  await demo.post(`/reviews/${renter.id}/approve`, await demo.signIn('agent'), {})
  await expect(page.getByRole('radio', { name: '+ 1 day' })).toBeVisible()
  await expect(notice).toBeHidden()
})

test('a deposit that the bank refused is approved in the app', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  const booking = await demo.book(renter, { startAt: minutesOn(10 * 24 * 60) })
  await demo.patch('/demo/processor', null, { decline: ['hold'] })
  await demo.setClock(minutesOn(-23 * 60, booking.startAt))
  await demo.patch('/demo/processor', null, { decline: [] })
  await openBooking(page, renter)

  await button(page, /Approve.* deposit/i).click()
  await button(page, 'Hold GY$50,000').click()
  await expect(exactText(page, /^Held on your card, not charged/)).toBeVisible()
})

test('a balance due is shown on Home and paid with another card', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  const booking = await demo.startRental(renter, { card: { ...CARD, number: '4000 0000 0000 9995' } })
  await demo.setClock(minutesOn(30, booking.endAt))
  await demo.finishRental(renter, booking)
  await expect.poll(() => demo.get('/me', renter)).toMatchObject({ balanceDue: 2622 })
  await openApp(page, renter)

  await button(page, 'Pay balance').click()
  await button(page, 'Pay GY$2,622').click()
  await expect(page.getByRole('alert')).toContainText('Balance not paid')
  await button(page, 'Use another card').click()
  await typeCard(page)
  await button(page, 'Pay GY$2,622').click()

  await expect(exactText(page, 'Your balance is paid.')).toBeVisible()
  await expect(button(page, 'Pay balance')).toHaveCount(0)
})

test('the saved card is replaced, and then removed', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  await demo.put('/me/card', renter, { card: CARD })
  await openApp(page, renter)
  await page.getByRole('tab', { name: 'Profile' }).click()
  await button(page, /4242/).click()

  await typeCard(page, MASTERCARD)
  await button(page, 'Save card').click()
  await expect(exactText(page, 'Mastercard ending 4444')).toBeVisible()
  await expect(page.getByLabel('Card number')).toHaveValue('')

  await button(page, 'Remove card').click()
  await page.getByRole('button', { name: 'Remove card' }).last().click()
  await expect(exactText(page, 'Add a card')).toBeVisible()
  expect(await demo.get('/me', renter)).toMatchObject({ card: null })
})
