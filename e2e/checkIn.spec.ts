import { shoot } from './screens/account'
import { button, checkIn, markDamage, press, takeCarPhotos } from './screens/rental'
import { arrive, killAndReopen, openBooking, activeRental } from './support/atTheCar'
import { expect, minutesOn, positionNear, standAt, test } from './support/test'

const field = (page, name) => page.getByRole('textbox', { name })

const expectInactive = async (page, reason) => {
  await expect(page.getByText(reason)).toBeVisible()
  await expect(button(page, 'Start check-in')).toBeDisabled()
}

const tapCar = async (page, x, y) => {
  const outline = page.getByRole('img', { name: 'The car from above' })
  const { width, height } = await outline.boundingBox()
  await outline.tap({ position: { x: x * width, y: y * height } })
}

test('acceptance check 9: Start check-in is inactive 200 m from the car; at 50 m, after all photos, Unlock appears', async ({
  page,
  demo,
}) => {
  const { renter, booking, condition } = await arrive(page, demo)
  await standAt(page, booking.station, 200)
  await openBooking(page, renter)
  await expectInactive(page, 'You are 200 m away')

  await standAt(page, booking.station, 50)
  await checkIn(page)

  await expect(button(page, 'Unlock')).toBeEnabled()
  const { checkIn: recorded } = await condition()
  expect(recorded).toMatchObject({ fuelPercent: 80, odometer: 20_000, damages: [] })
  expect(new Set(recorded.photoKeys).size).toBe(5)
  await expect
    .poll(async () => (await demo.mail(renter.email)).map(({ subject }) => subject))
    .toContainEqual(expect.stringContaining('Condition report'))
})

test('Start check-in says why it is inactive, and turns active by itself', async ({ page, demo }) => {
  const { renter, booking } = await arrive(page, demo)
  await demo.setClock(minutesOn(-16, booking.startAt))
  await openBooking(page, renter)
  await expectInactive(page, 'Check-in opens at 10:45 AM.')

  await standAt(page, booking.station, 151)
  await demo.setClock(minutesOn(-15, booking.startAt))
  await expect(page.getByText('Check-in opens at 10:45 AM.')).toBeHidden({ timeout: 30_000 })
  await expectInactive(page, 'You are 151 m away')

  await standAt(page, booking.station, 20, 400)
  await expectInactive(page, 'Waiting for a better GPS fix')

  await standAt(page, booking.station, 149)
  await press(page, 'Start check-in')
  await expect.poll(async () => (await demo.get(`/bookings/${booking.id}`, renter)).checkInStartedAt).not.toBeNull()
})

test('distances are measured to the car, wherever it is parked', async ({ page, demo }) => {
  const { renter, booking } = await arrive(page, demo)
  const { lat, lng } = positionNear(booking.station, 400)
  await demo.setCar(booking.carId, { lat, lng })
  await openBooking(page, renter)
  await expectInactive(page, 'You are 400 m away')

  await standAt(page, { lat, lng })
  await expect(button(page, 'Start check-in')).toBeEnabled()
})

test.describe('with location denied', () => {
  test.use({ permissions: [] })

  test('check-in links to settings, and recovers once location is allowed', async ({ page, demo }) => {
    await openBooking(page, (await arrive(page, demo)).renter)
    await expectInactive(page, /Allow location.* you are at the car/)
    await expect(button(page, 'Open settings').last()).toBeVisible()

    await page.context().grantPermissions(['geolocation'])
    await press(page, 'Start check-in')
    await press(page, 'Take the photos')
    await expect(page.getByText('The camera is needed to record the condition of the car')).toBeVisible()
  })
})

test('while the previous renter has the car, check-in says so and a full refund is offered', async ({ page, demo }) => {
  const renter = await demo.addRenter()
  const booking = await demo.book(renter, { startAt: minutesOn(180) })
  await demo.startRental(await demo.addRenter(), { endAt: minutesOn(180) })
  await demo.setClock(minutesOn(1, booking.startAt))
  await standAt(page, booking.station)
  await openBooking(page, renter)

  await expect(page.getByTestId('BookingDetail')).toContainText('The previous renter has not brought the car back')
  await expect(button(page, 'Start check-in')).toBeHidden()
  await expect(button(page, 'Cancel for a full refund')).toBeEnabled()
})

test('killed with the camera open, or on any later step, the app reopens there with everything kept', async ({
  page: first,
  demo,
}) => {
  const { renter, condition } = await arrive(first, demo)
  await openBooking(first, renter)
  await press(first, 'Start check-in')
  await press(first, 'Take the photos')
  await shoot(first)
  await shoot(first)
  await expect(first.getByText('3 of 5')).toBeVisible()

  let page = await killAndReopen(first)
  await expect(page.getByText('3 of 5')).toBeVisible()
  await shoot(page)
  await shoot(page)
  await shoot(page)
  await press(page, 'Continue')
  await field(page, 'Odometer').fill('20 004 km')

  page = await killAndReopen(page)
  await expect(field(page, 'Odometer')).toHaveValue('20 004 km')
  await press(page, 'Continue')
  await tapCar(page, 0.5, 0.18)
  await field(page, 'Note').fill('Stone chip')

  page = await killAndReopen(page)
  await expect(page.getByText('Stone chip')).toBeVisible()
  await press(page, 'Continue')

  page = await killAndReopen(page)
  await press(page, 'Confirm')
  await expect(button(page, 'Unlock')).toBeVisible()
  expect((await condition()).checkIn).toMatchObject({ odometer: 20_004, damages: [{ note: 'Stone chip' }] })
})

test('offline, all of it can be filled in, and it counts when a signal is found 220 m away, after a restart', async ({
  page,
  demo,
}) => {
  const { renter, booking, read, condition } = await arrive(page, demo)
  await openBooking(page, renter)
  await expect(button(page, 'Start check-in')).toBeEnabled()
  await page.context().setOffline(true)

  await press(page, 'Start check-in')
  await expect(page.getByTestId('CheckIn')).toContainText('11:30 AM')
  await takeCarPhotos(page)
  await page.getByRole('radio', { name: '½' }).click()
  await press(page, 'Continue')
  await markDamage(page, 'Left rear door', 'Dent')
  await press(page, 'Continue')
  await press(page, 'Confirm')
  await expect(page.getByText('Waiting for a signal')).toBeVisible()
  expect(await read()).toMatchObject({ checkInStartedAt: null, checkedInAt: null })

  await press(page, 'Back')
  await press(page, 'Back')
  await expect(page.getByTestId('Home')).toContainText('Your check-in is not sent yet')
  await standAt(page, booking.station, 220)
  await demo.setClock(minutesOn(29, booking.startAt))
  const context = page.context()
  await page.close()
  await context.setOffline(false)
  await (await context.newPage()).goto('/')

  await expect.poll(async () => (await read()).checkedInAt, { timeout: 45_000 }).not.toBeNull()
  await demo.setClock(minutesOn(31, booking.startAt))
  expect((await read()).status).toBe('confirmed')
  expect((await condition()).checkIn).toMatchObject({ fuelPercent: 50, damages: [{ note: 'Dent' }] })
})

test('a check-in begun at 29 minutes and finished at 40 unlocks the car, though the answer to Confirm is lost', async ({
  page,
  demo,
}) => {
  const { renter, booking, read } = await arrive(page, demo)
  await demo.setClock(minutesOn(29, booking.startAt))
  await openBooking(page, renter)
  await press(page, 'Start check-in')
  await takeCarPhotos(page)
  await demo.setClock(minutesOn(40, booking.startAt))
  await page.route('**/inspections', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await press(page, 'Continue')
  await press(page, 'No new damage')
  await press(page, 'Confirm')
  await press(page, 'Unlock')

  await expect(page.getByText('The car is unlocked')).toBeVisible()
  expect((await read()).status).toBe('active')
})

test('a photo that the server will not take is asked for again, and the rest are kept', async ({ page, demo }) => {
  const { renter } = await arrive(page, demo)
  await openBooking(page, renter)
  await press(page, 'Start check-in')
  await takeCarPhotos(page)
  await page.route(
    '**/inspections',
    (route) => {
      const body = route.request().postDataJSON()
      return route.continue({ postData: { ...body, photoKeys: body.photoKeys.with(2, 'expired') } })
    },
    { times: 1 },
  )
  const finish = async () => {
    await press(page, 'Continue')
    await press(page, 'No new damage')
    await press(page, 'Confirm')
  }
  await finish()

  await expect(button(page, 'Take the last photo')).toBeVisible()
  await press(page, 'Take photo: Rear')
  await shoot(page)
  await press(page, 'Continue')
  await finish()
  await expect(button(page, 'Unlock')).toBeVisible()
})

test('four photos and fuel 101 go no further, and marks are placed, moved and removed beside earlier damage', async ({
  page,
  demo,
}) => {
  const previous = await demo.addRenter()
  const earlier = await demo.book(previous, { startAt: minutesOn(15), endAt: minutesOn(75) })
  await demo.checkIn(previous, earlier, { damages: [{ x: 0.5, y: 0.95, note: 'Old scuff' }] })
  await demo.command(previous, earlier, 'unlock')
  await demo.finishRental(previous, earlier)
  const { renter, condition } = await arrive(page, demo)
  await openBooking(page, renter)
  await press(page, 'Start check-in')

  await press(page, 'Take the photos')
  for (let taken = 0; taken < 4; taken++) {
    await shoot(page)
  }
  await press(page, 'Close')
  await expect(button(page, 'Continue')).toBeHidden()
  await press(page, 'Take the last photo')
  await shoot(page)
  await press(page, 'Continue')

  await field(page, 'Fuel').fill('101')
  await field(page, 'Odometer').fill('20.000')
  await press(page, 'Continue')
  await expect(field(page, 'Fuel')).toHaveAccessibleDescription('Enter a whole number from 0 to 100.')
  await expect(field(page, 'Odometer')).toHaveAccessibleDescription(/Enter a whole number/)
  await field(page, 'Fuel').fill('75%')
  await field(page, 'Odometer').fill('20,000')
  await press(page, 'Continue')

  await expect(page.getByText('Old scuff')).toBeVisible()
  // Remove opens right under this tap, and must not be pressed by it.
  await tapCar(page, 0.7, 0.63)
  await press(page, 'Remove')
  await tapCar(page, 0.2, 0.45)
  await page.getByRole('radio', { name: 'Scratch' }).click()
  await press(page, 'Done')
  await press(page, 'Mark 1: Left front door')
  await press(page, 'Move')
  await tapCar(page, 0.8, 0.65)
  await expect(button(page, 'Mark 1: Right rear door')).toBeVisible()
  await press(page, 'Continue')
  await press(page, 'Confirm')

  await expect(button(page, 'Unlock')).toBeVisible()
  expect((await condition()).checkIn).toMatchObject({
    fuelPercent: 75,
    damages: [{ x: expect.closeTo(0.8, 1), y: expect.closeTo(0.65, 1), note: 'Scratch' }],
  })
})

test('for 15 minutes the report can be added to, once even if the answer is lost, and nothing in it is overwritten', async ({
  page,
  demo,
}) => {
  const { renter, booking, condition } = await activeRental(page, demo)
  await openBooking(page, renter)
  await press(page, 'Condition report')
  await press(page, 'Add a correction')
  await expect(button(page, 'Add to the report')).toBeDisabled()
  await field(page, 'Fuel').fill('60')
  await markDamage(page, 'Windscreen', 'Crack')
  await page.route('**/corrections', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await press(page, 'Add to the report')

  await expect(page.getByText('Added at 11:00 AM')).toBeVisible()
  await expect(page.getByText('80%')).toBeVisible()
  await expect(page.getByText('60%')).toBeVisible()
  expect((await condition()).checkIn).toMatchObject({
    fuelPercent: 80,
    corrections: [{ fuelPercent: 60, odometer: null, damages: [{ note: 'Crack' }] }],
  })

  await press(page, 'Add a correction')
  await demo.setClock(minutesOn(16, booking.startAt))
  await expect(page.getByText('The time for corrections has passed')).toBeVisible()
  await expect(button(page, 'Add to the report')).toBeHidden()
})
