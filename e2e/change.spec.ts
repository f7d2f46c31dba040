import {
  button,
  changeBooking,
  chooseCar,
  configure,
  confirmChangeButton,
  difference,
  exactText,
  openStation,
  pickTimes,
  typeCard,
} from './screens/booking'
import { expect, minutesOn, openApp, test } from './support/test'

/** The Axio from Tuesday 11:00 to Thursday 11:00, on the Standard plan with both extras: GY$33,630. */
const booked = test.extend({
  renter: async ({ demo }, use) => use(await demo.signIn('renter')),
  booking: [async ({ demo, renter }, use) => use(await demo.book(renter, { withExtras: true })), { auto: true }],
})

const openBooking = async (page, renter) => {
  await openApp(page, renter)
  await button(page, /Toyota Axio/).click()
}

const moneySinceBooking = async (demo) => (await demo.payments()).slice(2).map(({ kind, amount }) => [kind, amount])

booked(
  'a day more is at the rates that were sold, and a declined card changes nothing',
  async ({ page, demo, renter, booking }) => {
    const fleet = await demo.signIn('fleet')
    await demo.patch(`/admin/cars/${booking.carId}`, fleet, { dailyRate: 20_000 })
    await demo.patch(`/admin/protection-plans/${booking.protectionPlanId}`, fleet, { active: false })
    await demo.delete(`/admin/extras/${booking.extras[0].extraId}`, fleet)
    await openBooking(page, renter)
    await changeBooking(page, { end: '2027-01-15T11:00' })
    await expect(difference(page, 'Return', 'Thu 14 Jan, 11:00 AM', 'Fri 15 Jan, 11:00 AM')).toBeInViewport()
    await expect(confirmChangeButton(page)).toHaveText('Confirm change, pay GY$15,390')

    await button(page, 'Use another card').click()
    await typeCard(page, '4000 0000 0000 0002')
    await confirmChangeButton(page).click()
    await expect(page.getByRole('alert')).toContainText('Not changed')
    expect(await demo.list('/bookings', renter)).toMatchObject([{ endAt: booking.endAt, status: 'confirmed' }])

    await button(page, 'Use Visa ending 4242').click()
    await confirmChangeButton(page).click()
    await expect(exactText(page, 'Your booking is changed.')).toBeVisible()
    await expect(exactText(page, 'PAD 4172')).toBeVisible()
    expect(await demo.list('/bookings', renter)).toMatchObject([{ id: booking.id, quotedTotal: 49_020 }])
    expect(await moneySinceBooking(demo)).toEqual([['charge', 15_390]])
  },
)

booked('a cheaper car shows its refund first, and gives it back', async ({ page, demo, renter }) => {
  await openBooking(page, renter)
  await button(page, 'Change booking').click()
  await button(page, 'Keep Toyota Axio').click()
  await expect(exactText(page, 'Nothing is changed yet.')).toBeVisible()
  await button(page, 'Back').click()

  await expect(exactText(page, 'GY$7,980 back')).toBeVisible()
  await chooseCar(page, { model: 'Honda Fit' })
  await configure(page, { plan: null })
  await expect(difference(page, 'Car', 'Toyota Axio', 'Honda Fit')).toBeVisible()
  await expect(exactText(page, 'Pay with')).toHaveCount(0)
  await button(page, 'Confirm change, get GY$7,980 back').click()

  await expect(exactText(page, /GY\$7,980 is on its way back/)).toBeVisible()
  await expect.poll(() => moneySinceBooking(demo)).toEqual([['refund', 7980]])
})

booked(
  'a refund that lapses with the screen open is said first, and the near start is kept',
  async ({ page, demo, renter, booking }) => {
    await openBooking(page, renter)
    await changeBooking(page, { end: '2027-01-13T11:00' })
    await expect(confirmChangeButton(page)).toHaveText('Confirm change, get GY$15,390 back')
    await page.context().setOffline(true)
    await expect(confirmChangeButton(page)).toBeDisabled()
    await demo.setClock(minutesOn(110))
    await page.context().setOffline(false)
    await expect(exactText(page, /as the start is under an hour away/)).toBeVisible()
    await confirmChangeButton(page).click()

    await expect(difference(page, 'Total', 'GY$18,240', 'GY$33,630')).toBeVisible()
    await expect(exactText(page, /the difference is not refunded/)).toBeVisible()
    expect(await demo.list('/bookings', renter)).toMatchObject([{ endAt: booking.endAt }])

    await expect(confirmChangeButton(page)).toHaveText('Confirm change')
    await confirmChangeButton(page).click()
    await expect(exactText(page, 'PAD 4172')).toBeVisible()
    expect(await demo.list('/bookings', renter)).toMatchObject([
      { startAt: booking.startAt, endAt: minutesOn(26 * 60) },
    ])
    expect(await moneySinceBooking(demo)).toEqual([])
  },
)

booked('the same car for the next day becomes one longer booking', async ({ page, demo, renter, booking }) => {
  await openApp(page, renter)
  await openStation(page)
  await chooseCar(page, { quick: '1 day', start: '2027-01-14T11:00' })
  await expect(exactText(page, /You already have this car from Tue 12 Jan/)).toBeVisible()
  await expect(button(page, 'Continue')).toBeDisabled()

  await button(page, 'Extend it to Fri 15 Jan, 11:00 AM').click()
  await button(page, 'Confirm change, pay GY$15,390').click()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
  expect(await demo.list('/bookings', renter)).toMatchObject([{ id: booking.id, endAt: minutesOn(74 * 60) }])
})

test('the same car straight after a rental under way leads to Extend', async ({ page, demo }) => {
  const renter = await demo.signIn('renter')
  const { id } = await demo.startRental(renter)
  await openApp(page, renter)
  await openStation(page)
  await pickTimes(page, { quick: '1 day', start: '2027-01-14T11:00' })
  await chooseCar(page)
  await button(page, 'Extend it to Fri 15 Jan, 11:00 AM').click()
  await button(page, 'Extend and pay GY$14,820').click()

  await expect(exactText(page, 'PAD 4172')).toBeVisible()
  expect(await demo.list('/bookings', renter)).toMatchObject([{ id, endAt: minutesOn(74 * 60) }])
})
