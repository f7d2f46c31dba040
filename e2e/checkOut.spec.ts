import { button, checkOut, press, takeCarPhotos } from './screens/rental'
import { openBooking, activeRental } from './support/atTheCar'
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
  await press(page, 'End rental')
  await takeCarPhotos(page)
  await parkAt(demo, booking, 600)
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
  await press(page, 'End rental')
  await takeCarPhotos(page)

  const odometer = page.getByRole('textbox', { name: 'Odometer' })
  await odometer.fill('19,000')
  await press(page, 'Continue')
  await expect(page.getByText('19,000 km is less than the 20,000 km at check-in.')).toBeVisible()
  await press(page, 'Change it')
  await odometer.fill('201000')
  await press(page, 'Continue')
  await press(page, 'It is right')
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
