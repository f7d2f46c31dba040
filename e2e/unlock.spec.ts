import { button, press, shown } from './screens/rental'
import { activeRental, openBooking, reachUnlock, SILENT_CAR } from './support/atTheCar'
import { expect, standAt, test } from './support/test'

const PAST_COMMAND_TIMEOUT = { timeout: 45_000 }

const opened = (page) => page.getByRole('heading', { name: 'The car is unlocked' })

test('acceptance check 10: with no ack in 20 s a retry message shows, and the booking stays confirmed until an unlock succeeds', async ({
  page,
  demo,
}) => {
  const { booking, read, commands } = await reachUnlock(page, demo)
  await demo.setCar(booking.carId, { responding: false })
  await press(page, 'Unlock')

  const progress = page.getByRole('progressbar', { name: 'Waiting for the car' })
  await expect(progress).toHaveAttribute('aria-valuenow', /^(1[5-9]|20)$/, PAST_COMMAND_TIMEOUT)
  await expect(page.getByText(SILENT_CAR, { exact: true })).toBeVisible()
  await expect(button(page, 'Call support')).toBeEnabled()

  await demo.setCar(booking.carId, { responding: true })
  await expect.poll(commands).toMatchObject([{ state: 'failed' }])
  expect((await read()).status).toBe('confirmed')
  expect((await demo.car(booking.carId)).locked).toBe(true)

  await expect(page.getByTestId('Unlock').getByText('PAD 4172')).toBeVisible()
  await press(page, 'Retry')
  await expect(opened(page)).toBeVisible()
  await expect(page.getByText('The key is in the glove box.')).toBeVisible()
  expect((await read()).status).toBe('active')
  expect((await demo.car(booking.carId)).locked).toBe(false)
})

test('a renter who gives up on a mute car is refunded in full', async ({ page, demo }) => {
  const { booking, read } = await reachUnlock(page, demo)
  await demo.setCar(booking.carId, { responding: false })
  await press(page, 'Unlock')
  await expect(page.getByText(SILENT_CAR)).toBeVisible(PAST_COMMAND_TIMEOUT)

  await press(page, 'Cancel for a full refund')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /refund/i })
    .click()
  await expect(page.getByText('This booking was cancelled')).toBeVisible()
  expect(await read()).toMatchObject({ status: 'cancelled', finalTotal: 0 })
  await expect
    .poll(demo.payments)
    .toContainEqual(expect.objectContaining({ kind: 'refund', amount: booking.quotedTotal }))
})

test('the app follows an unlock that is acked after 25 s', async ({ page, demo }) => {
  const { booking, read, commands } = await reachUnlock(page, demo)
  await demo.setCar(booking.carId, { ackDelayMs: 25_000 })
  await press(page, 'Unlock')

  await expect(page.getByText(SILENT_CAR)).toBeVisible(PAST_COMMAND_TIMEOUT)
  await expect(opened(page)).toBeVisible()
  expect((await read()).status).toBe('active')
  expect(await commands()).toHaveLength(1)
})

test('five taps send one command, which carries its expiry', async ({ page, demo }) => {
  await reachUnlock(page, demo)
  const sent = []
  page.on('request', (request) => request.url().endsWith('/lock/commands') && sent.push(request.postDataJSON()))
  await expect(button(page, 'Unlock')).toBeEnabled()
  await button(page, 'Unlock').evaluate((dial) => [1, 2, 3, 4, 5].forEach(() => dial.click()))

  await expect(opened(page)).toBeVisible()
  expect(sent).toMatchObject([{ action: 'unlock', validUntil: expect.stringMatching(/^2027-01-12T15:0/) }])
})

test('when the answer is lost though the car opened, the app finds out and no second command is made', async ({
  page,
  demo,
}) => {
  const { booking, commands } = await reachUnlock(page, demo)
  await demo.setCar(booking.carId, { ackDelayMs: 4000 })
  await page.route('**/lock/commands', (route) => route.fetch().then(() => route.abort()))
  await press(page, 'Unlock')

  await expect(page.getByText('The signal dropped before we heard back')).toBeVisible()
  await expect(opened(page)).toBeVisible()
  expect(await commands()).toHaveLength(1)
  await page.unrouteAll({ behavior: 'ignoreErrors' })
})

test('a tap with no signal is said not to have reached us, beside the deadline, and opens nothing later', async ({
  page,
  demo,
}) => {
  const { renter, booking, commands } = await reachUnlock(page, demo)
  const held = []
  await page.route('**/lock/commands', (route) => {
    held.push(route.request())
    return route.abort()
  })
  await press(page, 'Unlock')
  await expect(page.getByText('Your tap did not reach us')).toBeVisible()
  await expect(shown(page, 'Unlock by 12:30 PM')).toBeInViewport()
  await expect(page.getByText(SILENT_CAR)).toBeHidden()

  expect(held).toHaveLength(1)
  const key = { 'Idempotency-Key': held[0].headers()['idempotency-key'] }
  await expect(demo.post('/lock/commands', renter, held[0].postDataJSON(), key)).rejects.toThrow('request_expired')
  expect(await commands()).toEqual([])
  expect((await demo.car(booking.carId)).locked).toBe(true)
})

test('a car that support locks is no longer said to be unlocked', async ({ page, demo }) => {
  const { booking } = await reachUnlock(page, demo)
  const fleet = await demo.signIn('fleet')
  await demo.patch(`/admin/cars/${booking.carId}`, fleet, { keyHint: 'Under the seat.' })
  await press(page, 'Unlock')
  await expect(page.getByText('Under the seat.')).toBeVisible()

  await demo.post(`/admin/bookings/${booking.id}/command`, fleet, { action: 'lock', reason: 'Left open.' })
  await expect(page.getByText('Our support team locked it')).toBeVisible()
  await expect(page.getByText('The car is unlocked')).toBeHidden()
  await expect(button(page, 'Unlock')).toBeEnabled()
})

test('Unlock is inactive, with the reason, offline and out of reach', async ({ page, demo }) => {
  const { booking } = await reachUnlock(page, demo)
  await page.context().setOffline(true)
  await expect(page.getByText('only with a connection')).toBeVisible()
  await expect(button(page, 'Unlock')).toBeDisabled()
  await expect(button(page, 'Call support')).toBeEnabled()

  await standAt(page, booking.station, 300)
  await page.context().setOffline(false)
  await expect(page.getByText('You are 300 m away. Come within').last()).toBeVisible()
  await expect(button(page, 'Unlock')).toBeDisabled()
})

test('a booking that staff cancel takes Unlock away', async ({ page, demo }) => {
  const { booking } = await reachUnlock(page, demo)
  await demo.post(`/admin/bookings/${booking.id}/cancel`, await demo.signIn('fleet'), { reason: 'A flat tyre.' })

  await expect(page.getByText('This booking was cancelled')).toBeVisible()
  await expect(button(page, 'Unlock')).toBeHidden()
})

test('an app that was updated with no signal still says where the key is', async ({ page, demo }) => {
  await openBooking(page, (await activeRental(page, demo)).renter)
  await page.waitForFunction(() => /"keyHint".*"holdDays"|"holdDays".*"keyHint"/.test(localStorage['saved-queries']))

  // Release 0.1.0 saved the text with the operator, and a booking had fewer fields.
  await page.goto('/health')
  await page.evaluate(() => {
    const added = ['keyHint', 'odometers', 'odometerAt', 'paidTotal', 'returnsUndone', 'carProblem', 'bayNote']
    const saved = JSON.parse(localStorage['saved-queries'], (key, value) => (added.includes(key) ? undefined : value))
    saved.clientState.queries.find(({ queryKey }) => queryKey[0] === 'operator').state.data.keyHint = 'In the visor.'
    localStorage['saved-queries'] = JSON.stringify(saved)
  })
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  )
  await page.goto('/')

  await expect(page.getByText('In the visor.')).toBeVisible()
})
