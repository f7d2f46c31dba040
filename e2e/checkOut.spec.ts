import { button, checkOut, endRental, inspectCar, press, shown, takeCarPhotos } from './screens/rental'
import { openBooking, activeRental, reachUnlock } from './support/atTheCar'
import { CARD, expect, minutesOn, positionNear, standAt, test } from './support/test'

const parkAt = (demo, { carId, station }, metres) => {
  const { lat, lng } = positionNear(station, metres)
  return demo.setCar(carId, { lat, lng })
}

test('acceptance check 11: beyond the radius of the station, End rental is refused with the distance shown', async ({
  page,
  demo,
}) => {
  const { renter, booking, read } = await activeRental(page, demo)
  await parkAt(demo, booking, 340)
  await standAt(page, booking.station, 340)
  await openBooking(page, renter)
  await press(page, 'End rental')

  await expect(page.getByRole('alert').filter({ hasText: '340 m from the station' })).toBeVisible()
  expect(await read()).toMatchObject({ status: 'active', actualEndAt: null })
})

test('Drive shows the time and the distance, and locks and unlocks from beside the car only', async ({
  page,
  demo,
}) => {
  const { renter, booking } = await activeRental(page, demo, { withExtras: true })
  await demo.setClock(minutesOn(-90, booking.endAt))
  await demo.setCar(booking.carId, { odometer: 20_120 })
  await openBooking(page, renter)
  await expect(page.getByRole('timer')).toHaveText(/^1:(30:00|29:\d\d)$/)
  await expect(page.getByText('120 of 450 km')).toBeVisible()

  await press(page, 'Lock')
  await expect(page.getByText('The car is locked')).toBeVisible()
  await parkAt(demo, booking, 500)
  await press(page, 'Unlock')
  await expect(page.getByText('You are 500 m from the car')).toBeVisible()
  expect((await demo.car(booking.carId)).locked).toBe(true)

  await parkAt(demo, booking, 0)
  await press(page, 'Retry')
  await expect(page.getByText('The car is unlocked')).toBeVisible()
  await page.getByRole('button', { name: /^Extend/ }).click()
  await expect(page.getByRole('heading', { name: /Extend/ }).first()).toBeVisible()
})

test('a return 61 minutes late after 480 km costs 7,296 more, and leads to the receipt', async ({ page, demo }) => {
  const { renter, booking, read } = await activeRental(page, demo, { withExtras: true })
  await demo.setClock(minutesOn(61, booking.endAt))
  await demo.setCar(booking.carId, { odometer: 20_480 })
  await openBooking(page, renter)
  await expect(page.getByText('Late by', { exact: true })).toBeVisible()
  await checkOut(page)

  await expect(page.getByText('GY$7,296')).toBeVisible()
  await expect(page.getByText('GY$40,926')).toBeVisible()
  expect(await read()).toMatchObject({ status: 'completed', finalTotal: 40_926 })
  expect((await demo.car(booking.carId)).locked).toBe(true)
  await press(page, 'See the receipt')
  await expect(page.getByText('Tax Invoice')).toBeVisible()
})

test('a declined final charge still ends the rental, and shows the balance due', async ({ page, demo }) => {
  const { renter, booking } = await activeRental(page, demo, { card: { ...CARD, number: '4000 0000 0000 9995' } })
  await demo.setClock(minutesOn(10, booking.endAt))
  await openBooking(page, renter)
  await checkOut(page)

  await expect(page.getByRole('status').filter({ hasText: 'GY$2,622' })).toBeVisible()
})

test('driving off after End rental starts the clock again, and the next return needs new photos', async ({
  page,
  demo,
}) => {
  const { renter, booking, read } = await activeRental(page, demo)
  await openBooking(page, renter)
  await endRental(page)
  await takeCarPhotos(page)
  await parkAt(demo, booking, 600)
  await parkAt(demo, booking, 700)
  await expect(page.getByText('Your rental is running again')).toBeVisible()

  await parkAt(demo, booking, 0)
  await press(page, 'Back to your rental')
  await checkOut(page)
  await expect(page.getByText('Nothing more to pay')).toBeVisible()
  expect(await read()).toMatchObject({ status: 'completed', finalTotal: booking.quotedTotal })
})

test('a doubtful odometer is asked about again, and waits for staff before it is charged', async ({ page, demo }) => {
  const { renter, booking, read } = await activeRental(page, demo)
  await demo.setCar(booking.carId, { odometer: null })
  await demo.setClock(minutesOn(-60, booking.endAt))
  await openBooking(page, renter)
  await endRental(page)
  await takeCarPhotos(page)

  const odometer = page.getByRole('textbox', { name: 'Odometer' })
  await odometer.fill('19,000')
  await press(page, 'Continue')
  await expect(page.getByText('19,000 km is less than the 20,000 km at check-in.')).toBeVisible()
  await press(page, 'Change it')
  await odometer.fill('201000')
  await press(page, 'Continue')
  await press(page, 'It is right')
  await press(page, 'No new damage')
  await expect(page.getByText('our staff will check your photos before anything more is charged')).toBeVisible()
  await press(page, 'Confirm')
  await press(page, 'Lock')

  await expect(page.getByText('Our staff are comparing the odometer')).toBeVisible()
  await expect(button(page, 'Unlock')).toBeHidden()
  expect(await read()).toMatchObject({ odometerInDoubt: true, finalTotal: null })

  await demo.post(`/admin/bookings/${booking.id}/complete`, await demo.signIn('fleet'), {
    reason: 'The photo shows 20,100.',
    kmEnd: 20_100,
  })
  await expect(page.getByText('Nothing more to pay')).toBeVisible()
})

test('a double tap on Start driving ends nothing, and End rental can be taken back until check-out is confirmed', async ({
  page,
  demo,
}) => {
  const { booking, read } = await reachUnlock(page, demo)
  await press(page, 'Unlock')
  await button(page, 'Start driving').dblclick({ delay: 40 })
  await press(page, 'Lock')
  await expect(page.getByText('The car is locked')).toBeVisible()
  expect((await read()).actualEndAt).toBeNull()

  await endRental(page)
  await expect.poll(read).toMatchObject({ actualEndAt: expect.any(String) })
  await press(page, 'Keep driving instead')
  await press(page, 'Keep driving')
  await expect.poll(read).toMatchObject({ actualEndAt: null })

  await endRental(page)
  await inspectCar(page)
  await press(page, 'Confirm')
  await expect(page.getByText('Put the key back')).toBeVisible()
  await expect(button(page, 'Keep driving instead')).toBeHidden()

  await test.step('the locked car opens for the key, and the last lock warns on Drive too', async () => {
    await expect(page.getByText('After it you cannot open the car again')).toBeVisible()
    await press(page, 'Unlock')
    await expect.poll(() => demo.car(booking.carId)).toMatchObject({ locked: false })
    await page.evaluate(() => (localStorage['last-place'] = localStorage['last-place'].replace('CheckOut', 'Drive')))
    await page.reload()
    await press(page, 'Lock')
    await expect(page.getByRole('dialog')).toContainText('After it you cannot open the car again')
    expect((await read()).status).toBe('active')
    await press(page, 'Lock and finish')
    await expect(page.getByRole('heading', { name: 'Final charge' })).toBeVisible()
  })
})

test('a return made with no signal before the end, and sent two minutes after it, has no late fee', async ({
  page,
  demo,
}) => {
  const { renter, booking, read } = await activeRental(page, demo)
  await demo.setClock(minutesOn(-5, booking.endAt))
  await openBooking(page, renter)
  await expect(button(page, 'End rental')).toBeEnabled()
  await page.context().setOffline(true)
  await endRental(page)
  await expect(shown(page, 'The rental is not over, and this does not lock the car.')).toBeVisible()
  await inspectCar(page)
  await expect(page.getByText('Extra to pay, not final')).toBeVisible()
  await press(page, 'Confirm')

  await demo.setClock(minutesOn(2, booking.endAt))
  await page.context().setOffline(false)
  await press(page, 'Lock')
  await expect(page.getByRole('heading', { name: 'Final charge' })).toBeVisible()
  expect(await read()).toMatchObject({ status: 'completed', finalTotal: booking.quotedTotal })
})

test('check-out previews the charge that follows, and says which odometer counts', async ({ page, demo }) => {
  const { renter, booking, read } = await activeRental(page, demo, { withExtras: true })
  await demo.setCar(booking.carId, { responding: false })
  await demo.setClock(minutesOn(-60, booking.endAt))
  await openBooking(page, renter)
  await endRental(page)
  await takeCarPhotos(page)
  await page.getByRole('textbox', { name: 'Odometer' }).fill('20,600')
  await page.getByRole('textbox', { name: /Fuel/ }).fill('50')
  await press(page, 'Continue')
  await press(page, 'No new damage')
  for (const words of ['Extra to pay, not final', 'You drove 600 km by the figures that you typed', 'GY$10,260']) {
    await expect(page.getByText(words)).toBeVisible()
  }

  await demo.setCar(booking.carId, { responding: true, odometer: 20_650 })
  await press(page, 'Confirm')
  await expect(page.getByText('it gives 650 km. Your figures give 600 km')).toBeVisible()
  await expect(page.getByText('GY$13,680')).toBeVisible()
  await expect(page.getByText('not final')).toBeHidden()
  await press(page, 'Lock')
  await expect.poll(read).toMatchObject({ status: 'completed', finalTotal: 33_630 + 13_680 })
})
