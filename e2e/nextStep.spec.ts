import { button, checkIn, inspectCar, press, shown } from './screens/rental'
import { activeRental, arrive, openBooking, reachUnlock } from './support/atTheCar'
import { expect, minutesOn, openApp, standAt, test } from './support/test'

const NO_SHOW = 'After that, a no-show costs GY$2,280.'

const openTab = (page, name) => page.getByRole('tab', { name }).click()

const openRental = (page) => page.getByRole('button', { name: /Toyota Axio/ }).click()

const asStaff = async (demo, booking, action, body) =>
  demo.post(
    `/admin/bookings/${booking.id}/${action}`,
    await demo.signIn('fleet'),
    { reason: 'Agreed.', ...body },
    { 'Idempotency-Key': crypto.randomUUID() },
  )

test('each screen before the first unlock gives the deadline and its cost, and a no-show shows its money', async ({
  page,
  demo,
}) => {
  const { renter, booking } = await arrive(page, demo)
  const expectDeadline = async (screen, words) => {
    await expect(page.getByTestId(screen).getByText(words)).toBeInViewport()
    await expect(page.getByTestId(screen).getByText(NO_SHOW)).toBeInViewport()
  }
  await openApp(page, renter)
  await expectDeadline('Home', 'Start check-in by 11:30 AM')
  await openTab(page, 'My rentals')
  await expectDeadline('MyRentals', 'Start check-in by 11:30 AM')
  await openRental(page)
  await expectDeadline('BookingDetail', 'Start check-in by 11:30 AM')
  await press(page, 'Start check-in')
  await expectDeadline('CheckIn', 'Unlock by 12:30 PM')

  await demo.inspect(renter, booking, 'check_in')
  await page.reload()
  await expectDeadline('Unlock', 'Unlock by 12:30 PM')

  await demo.setClock(minutesOn(90, booking.startAt))
  await page.reload()
  await press(page, 'See the receipt')
  for (const line of ['PaidGY$29,640', 'RefundedGY$27,360', 'Final totalGY$2,280']) {
    await expect(shown(page, line)).toBeVisible()
  }
})

test('a refused hold leads to Approve deposit from Home, My rentals and Drive', async ({ page, demo }) => {
  const { renter, booking, read } = await activeRental(page, demo, { endAt: minutesOn(10 * 24 * 60) })
  await demo.patch('/demo/processor', null, { decline: ['hold'] })
  await demo.setClock(booking.depositDueAt)
  await expect.poll(read).toMatchObject({ depositState: 'needs_approval' })
  await demo.patch('/demo/processor', null, { decline: [] })

  for (const open of [() => openApp(page, renter), () => openTab(page, 'My rentals')]) {
    await open()
    await press(page, 'Approve deposit')
    await expect(button(page, 'Hold GY$50,000')).toBeVisible()
    await press(page, 'Back')
  }
  await openRental(page)
  await expect(button(page, 'End rental')).toBeVisible()
  await press(page, 'Approve deposit')
  await press(page, 'Hold GY$50,000')
  await expect(button(page, 'End rental')).toBeVisible()
  await expect(button(page, 'Approve deposit')).toBeHidden()
  expect((await read()).depositState).toBe('held')
})

test('a withdrawn car is said on Home, and another is taken in one tap at the price paid', async ({ page, demo }) => {
  const { renter, booking, read } = await arrive(page, demo)
  await demo.patch(`/admin/cars/${booking.carId}`, await demo.signIn('fleet'), { status: 'maintenance' })
  const [gone, nearest] = await demo.list(`/bookings/${booking.id}/replacements`, renter)
  const paid = await demo.payments()
  const takeFirst = () =>
    page
      .getByRole('button', { name: /^Take the / })
      .first()
      .click()
  await openApp(page, renter)
  await expect(shown(page, 'Our staff took it out of service at Stabroek Market')).toBeVisible()
  await press(page, 'Take another car')
  await expect(shown(page, 'for the GY$29,640 that you paid')).toBeVisible()
  await expect(button(page, 'Cancel for a full refund')).toBeEnabled()

  await demo.patch(`/admin/cars/${gone.id}`, await demo.signIn('fleet'), { status: 'maintenance' })
  await takeFirst()
  await expect(page.getByRole('alert')).toContainText('no longer available')
  await expect(button(page, `Take the ${gone.model}`).first()).not.toBeInViewport()
  await button(page, `Take the ${nearest.model}`).first().click()

  await expect(shown(page, `It is now the ${nearest.model}, ${nearest.plate}`)).toBeVisible()
  expect(await read()).toMatchObject({ carId: nearest.id, quotedTotal: 29_640 })
  expect(await demo.payments()).toEqual(paid)
})

test('a booking that staff move after check-in says so, and is checked in afresh', async ({ page, demo }) => {
  const { booking, read } = await reachUnlock(page, demo)
  const cars = await demo.list('/admin/cars', await demo.signIn('fleet'))
  const other = cars.find(({ id, stationId }) => stationId === booking.stationId && id !== booking.carId)
  await asStaff(demo, booking, 'move', { carId: other.id })

  await expect(shown(page, 'Your booking has moved to another car')).toBeVisible()
  await checkIn(page)
  await press(page, 'Unlock')
  await expect(button(page, 'Start driving')).toBeVisible()
  expect(await read()).toMatchObject({ status: 'active', carId: other.id })
  expect((await demo.car(booking.carId)).locked).toBe(true)
})

test('a check-in that another renter drives away from starts again with no photos', async ({ page, demo }) => {
  const [late, renter] = [await demo.addRenter(), await demo.addRenter()]
  const before = await demo.book(late, { startAt: minutesOn(120), endAt: minutesOn(180) })
  const booking = await demo.book(renter, { startAt: before.endAt })
  await demo.checkIn(late, before)
  await demo.setClock(minutesOn(-15, booking.startAt))
  await standAt(page, booking.station)
  await openBooking(page, renter)
  await press(page, 'Start check-in')
  await inspectCar(page)

  await demo.command(late, before, 'unlock')
  await expect(button(page, 'Start check-in')).toBeDisabled()
  await expect(shown(page, 'The previous renter still has the car')).toBeVisible()
  await demo.finishRental(late, before)

  await openBooking(page, renter)
  await checkIn(page)
})

test('with bookings back to back, one renter is told why there is no Extend and the other who has the car', async ({
  page,
  demo,
  newPhone,
}) => {
  const { renter, booking } = await activeRental(page, demo)
  const next = await demo.addRenter()
  await demo.book(next, { startAt: booking.endAt })
  await demo.patch(`/admin/stations/${booking.stationId}`, await demo.signIn('fleet'), { bayNote: 'By the clock.' })
  await demo.setClock(minutesOn(-10, booking.endAt))

  await openBooking(page, renter)
  await expect(shown(page, 'Someone has booked this car from the end of your rental.')).toBeVisible()
  await expect(page.getByRole('button', { name: /^Extend/ })).toHaveCount(0)
  await expect(shown(page, 'By the clock.')).toBeVisible()

  const phone = await newPhone()
  await standAt(phone, booking.station)
  await openBooking(phone, next)
  await expect(button(phone, 'Start check-in')).toBeDisabled()
  for (const words of ['The previous renter still has the car', 'You are at the station', 'By the clock.']) {
    await expect(shown(phone, words)).toBeVisible()
  }
})

test('two staff refunds after a late fee show as their sum, and the receipt gives the time of return', async ({
  page,
  demo,
}) => {
  const { renter, booking } = await activeRental(page, demo, { withExtras: true })
  await demo.setClock(minutesOn(61, booking.endAt))
  await demo.setCar(booking.carId, { odometer: 20_480 })
  await demo.finishRental(renter, booking)
  await asStaff(demo, booking, 'refund', { amount: 3000 })
  await asStaff(demo, booking, 'refund', { amount: 5000 })

  await openApp(page, renter)
  await openTab(page, 'My rentals')
  await openRental(page)
  await expect(shown(page, 'ReturnedThu 14 Jan, 12:01 PM')).toBeVisible()
  await expect(button(page, 'Left something in the car?')).toBeVisible()
  await press(page, 'Booking details')
  await expect(button(page, 'View receipt')).toBeVisible()
  for (const line of ['PaidGY$40,926', 'RefundedGY$8,000', 'Final totalGY$32,926']) {
    await expect(shown(page, line)).toBeVisible()
  }
})
