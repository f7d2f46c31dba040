import { enterLicense, field, shoot, takeDocuments } from './screens/account'
import { openTab } from './screens/office'
import { button, markDamage, press, shown, takeCarPhotos } from './screens/rental'
import { activeRental, arrive, openBooking } from './support/atTheCar'
import { expect, minutesOn, openApp, test } from './support/test'

/** Keeps the requests to `url` from the server until the returned function is called. */
const holdBack = async (page, url) => {
  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.route(url, (route) => released.then(() => route.continue()))
  return release
}

const submitWhileUploading = async (page, expiry) => {
  const finishUploads = await holdBack(page, '**/media')
  await takeDocuments(page)
  await enterLicense(page, 'GY-NEW', expiry)
  await press(page, 'Submit')
  await expect(shown(page, 'as soon as the photos are up')).toBeVisible()
  await press(page, 'Back')
  await expect(shown(page, 'Your documents are not sent yet')).toBeVisible()
  return finishUploads
}

test('a resubmission is sent after its screen was left', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'rejected' })
  await openApp(page, renter)
  await press(page, 'Resubmit')
  const finishUploads = await submitWhileUploading(page)

  finishUploads()
  await expect(shown(page, 'Expect our answer')).toBeVisible()
  expect((await demo.get('/me', renter)).status).toBe('pending')
})

test('a renewal is sent after its screen was left, and a refusal of it is shown until it is put right', async ({
  page,
  demo,
}) => {
  const renter = await demo.addRenter()
  await openApp(page, renter)
  await openTab(page, 'Profile')
  await page.getByRole('button', { name: /renew/i }).click()
  const finishUploads = await submitWhileUploading(page, '12/01/2027')
  await demo.setClock(minutesOn(24 * 60))

  finishUploads()
  await expect(shown(page, 'Your documents were not accepted')).toBeVisible()
  await page.reload()
  await press(page, 'Open the documents')
  await expect(field(page, 'Licence number')).toHaveValue('GY-NEW')
  await field(page, 'Licence expiry date').fill('31/12/2036')
  await press(page, 'Submit')
  await expect(shown(page, 'Expect our answer')).toBeVisible()
  expect(await demo.list('/reviews', await demo.signIn('agent'))).toContainEqual(
    expect.objectContaining({ id: renter.id }),
  )
})

test('a double tap skips no step, and a crack added after the answer to Confirm was lost is recorded with the first mark', async ({
  page,
  demo,
}) => {
  const { renter, condition } = await arrive(page, demo)
  await openBooking(page, renter)
  await press(page, 'Start check-in')
  await takeCarPhotos(page)
  await expect(shown(page, 'We bill by the car’s own figure, 20,000 km')).toBeVisible()
  await button(page, 'Continue').dblclick({ delay: 80 })
  await expect(shown(page, 'Any damage?')).toBeVisible()
  await markDamage(page, 'Left rear door', 'Dent')
  await press(page, 'Continue')
  await page.route('**/inspections', (route) => route.fetch().then(() => route.abort()))
  await press(page, 'Confirm')
  await expect.poll(async () => (await condition()).checkIn?.damages).toMatchObject([{ note: 'Dent' }])

  await press(page, 'Previous step')
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await expect(shown(page, 'We already have a report')).toBeVisible()
  await press(page, 'Choose the part from a list')
  await press(page, 'Windscreen')
  await page.getByRole('radio', { name: 'Crack' }).click()
  await press(page, 'Take photo: Close-up')
  await shoot(page)
  await press(page, 'Done')
  await press(page, 'Continue')
  await press(page, 'Confirm')

  await expect(button(page, 'Unlock')).toBeVisible()
  expect((await condition()).checkIn.damages).toMatchObject([
    { note: 'Dent' },
    { note: 'Crack', photoKey: expect.any(String) },
  ])
})

test('moved by staff during check-in, and again after it, the renter is told and starts afresh', async ({
  page,
  demo,
}) => {
  const { renter, booking, condition } = await arrive(page, demo)
  const manager = await demo.signIn('fleet')
  const other = (await demo.list(`/stations/${booking.stationId}/cars`, renter)).find(({ id }) => id !== booking.carId)
  const moveTo = (carId) => demo.post(`/admin/bookings/${booking.id}/move`, manager, { carId, reason: 'Flat tyre' })
  await openBooking(page, renter)
  await press(page, 'Start check-in')
  await takeCarPhotos(page)
  await press(page, 'Continue')
  await markDamage(page, 'Left rear door', 'Dent')
  await press(page, 'Continue')
  await page.context().setOffline(true)
  await press(page, 'Confirm')
  await moveTo(other.id)
  await page.context().setOffline(false)

  await expect(shown(page, 'nothing was recorded for this one')).toBeVisible()
  expect((await condition()).checkIn).toBeNull()
  await expect(shown(page, other.plate)).toBeVisible()
  await press(page, 'Dismiss')
  await takeCarPhotos(page)
  await press(page, 'Continue')
  await press(page, 'No new damage')
  await press(page, 'Confirm')
  await expect(button(page, 'Unlock')).toBeVisible()
  expect((await condition()).checkIn.damages).toEqual([])

  await moveTo(booking.carId)
  await page.reload()
  await expect(shown(page, 'Check in afresh at that car')).toBeVisible()
  await press(page, 'Start check-in')
  await expect(button(page, 'Take the photos')).toBeVisible()
})

test('signing out with no signal asks first, and pushes stop once the app is online', async ({ page, demo }) => {
  const renter = await demo.addRenter({ status: 'pending' })
  const registered = page.waitForResponse('**/me/push-tokens')
  await openApp(page, renter)
  const { token } = (await registered).request().postDataJSON()
  await press(page, 'Profile')
  await page.context().setOffline(true)
  await expect(shown(page, 'You are offline').first()).toBeVisible()
  await press(page, 'Sign out')
  await expect(shown(page, 'its notifications stop once')).toBeVisible()
  await press(page, 'Sign out anyway')
  await expect(button(page, 'Sign up')).toBeVisible()

  await page.context().setOffline(false)
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).not.toContain(renter.token)
  await expect(demo.get('/me', renter)).rejects.toThrow('401')
  await demo.post(`/reviews/${renter.id}/approve`, await demo.signIn('agent'), {})
  await demo.setClock(minutesOn(1))
  expect(await demo.pushes(token)).toEqual([])
})

test('Help works with no signal, and its report reaches staff with its photo once there is one', async ({
  page,
  demo,
}) => {
  const { renter, booking } = await activeRental(page, demo)
  await openBooking(page, renter)
  await expect(button(page, 'End rental')).toBeVisible()
  await page.context().setOffline(true)
  await page.getByRole('button', { name: /^Help/ }).click()
  for (const name of ['Call 911, Police', 'Call 912, Fire', 'Call 913, Ambulance', 'Call support']) {
    await expect(button(page, name)).toBeVisible()
  }
  await page.getByRole('button', { name: /^Breakdown/ }).click()
  await field(page, 'What happened?').fill('Flat tyre near Mahaica')
  await press(page, 'Add a photo')
  await shoot(page)
  await expect(shown(page, 'Your position goes with the report.')).toBeVisible()
  await press(page, 'Send the report')
  await expect(shown(page, 'Your report is not sent yet')).toBeVisible()
  await expect(shown(page, 'Our staff have been alerted')).toBeHidden()

  await page.context().setOffline(false)
  await expect(shown(page, 'Our staff have been alerted')).toBeVisible()
  await expect(button(page, 'Enlarge: Photo 1')).toBeVisible()
  const manager = await demo.signIn('fleet')
  expect((await demo.get(`/admin/bookings/${booking.id}`, manager)).helpReports).toMatchObject([
    {
      kind: 'breakdown',
      note: 'Flat tyre near Mahaica',
      photoKeys: [expect.any(String)],
      position: { lat: expect.closeTo(booking.station.lat, 4) },
    },
  ])

  await press(page, 'Back')
  await demo.finishRental(renter, booking)
  await page.reload()
  await press(page, 'See the receipt')
  await page.getByRole('button', { name: /Left something in the car/ }).click()
  await field(page, 'What did you leave, and where?').fill('A passport, in the glovebox')
  await press(page, 'Tell our staff')
  await expect(shown(page, 'Our staff have been alerted')).toBeVisible()
  expect((await demo.list('/staff/attention', manager)).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['help_breakdown', 'help_left_item']),
  )
})
