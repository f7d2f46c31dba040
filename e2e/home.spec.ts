import { button, exactText, openStation, pickTimes } from './screens/booking'
import { expect, minutesOn, openApp, standAt, test } from './support/test'

const STABROEK_PIN = 'Stabroek Market, 5 cars free'
const LINDEN = { lat: 6.00815, lng: -58.30724 }

const isApiCall = (request) => ['xhr', 'fetch'].includes(request.resourceType())

test('the map pans, zooms, and parts stations that crowd together', async ({ page, demo }) => {
  await openApp(page, await demo.signIn('renter'))
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport()
  const pin = button(page, STABROEK_PIN)
  const before = await pin.boundingBox()

  await page.mouse.move(200, 600)
  await page.mouse.down()
  await page.mouse.move(240, 630, { steps: 3 })
  await page.mouse.up()
  await expect.poll(() => pin.boundingBox()).toMatchObject({ x: before.x + 40, y: before.y + 30 })

  await page.mouse.wheel(0, 1500)
  await expect(pin).toHaveCount(0)
  await button(page, /^4 stations, 14 cars free/).click()
  await expect(pin).toBeInViewport()

  await button(page, 'Zoom out').click()
  await expect(button(page, /^2 stations, 6 cars free/)).toBeInViewport()
})

test('the first view cuts no name in half', async ({ page, demo }) => {
  await openApp(page, await demo.signIn('renter'))
  const map = page.getByRole('group', { name: 'Map of stations' })

  for (const width of [320, 390, 768]) {
    await page.setViewportSize({ width, height: 700 })
    await expect(map.getByText('Providence Stadium')).toBeInViewport({ ratio: 1 })
    await expect
      .poll(() =>
        map
          .locator('text')
          .evaluateAll((names) =>
            names
              .filter(
                (name) => name.getBoundingClientRect().left < 0 || name.getBoundingClientRect().right > innerWidth,
              )
              .map((name) => name.textContent),
          ),
      )
      .toEqual([])
  }
})

test('on a small phone, the zoom buttons cover no name', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openApp(page, await demo.signIn('renter'))
  await button(page, 'Nearest cars').waitFor()
  const name = page.getByRole('group', { name: 'Map of stations' }).getByText('Stabroek Market')

  const { y, height } = await button(page, 'Zoom out').boundingBox()
  await expect.poll(async () => (await name.boundingBox()).y).toBeGreaterThan(y + height)
})

test('two fingers zoom the map', async ({ page, demo }) => {
  await openApp(page, await demo.signIn('renter'))
  await button(page, STABROEK_PIN).waitFor()

  const touch = await page.context().newCDPSession(page)
  for (const [type, reach] of [
    ['touchStart', 120],
    ['touchMove', 60],
    ['touchMove', 15],
  ]) {
    await touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 1, x: 180 - reach, y: 400 },
        { id: 2, x: 180 + reach, y: 400 },
      ],
    })
  }
  await expect(button(page, /^4 stations/)).toBeInViewport()
})

test('the list is sorted by distance', async ({ page, demo }) => {
  await standAt(page, LINDEN, 400)
  await openApp(page, await demo.signIn('renter'))
  await expect(button(page, 'Linden, 2 cars free')).toBeInViewport()
  await page.getByRole('button', { name: 'List', exact: true }).click()

  await expect(button(page, / away/).first()).toContainText(/Linden.*400 m away/)
  await expect(button(page, / away/).nth(1)).toContainText('Cheddi Jagan Airport')
})

test('with location denied, the map shows Georgetown and the list has no distances', async ({ demo, newPhone }) => {
  const page = await newPhone({ permissions: [] })
  await openApp(page, await demo.signIn('renter'))
  await expect(button(page, STABROEK_PIN)).toBeInViewport()

  await page.getByRole('button', { name: 'List', exact: true }).click()
  await expect(button(page, 'Open settings')).toBeVisible()
  await expect(button(page, 'Stabroek Market')).not.toContainText('away')
})

test('the map does not wait for a location request that never answers', async ({ page, demo }) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = navigator.geolocation.watchPosition = () => 0
    navigator.permissions.query = () => new Promise(() => {})
  })
  await openApp(page, await demo.signIn('renter'))

  await button(page, STABROEK_PIN).click()
  await expect(button(page, 'Choose Toyota Axio')).toBeEnabled()
})

test('being online is tested against our own /health', async ({ page, demo }) => {
  // Any request to another site fails the test by itself.
  const probe = page.waitForResponse(
    (response) => response.url() === `${demo.url}/health` && isApiCall(response.request()),
  )
  await openApp(page, await demo.signIn('renter'))
  await probe
  await openStation(page)

  await expect(button(page, 'Choose Toyota Axio')).toBeEnabled()
  await expect(exactText(page, /You are offline/)).toHaveCount(0)
})

test('after a failed refetch and a restart offline, stations and bookings are still there, read-only', async ({
  page,
  demo,
}) => {
  const renter = await demo.signIn('renter')
  await demo.book(renter)
  await openApp(page, renter)
  await button(page, 'Ogle Airport, 3 cars free').click()
  await button(page, 'Choose Toyota RAV4').waitFor()
  await page.waitForFunction(() => localStorage.getItem('saved-queries')?.includes('RAV4'))

  // The app's own files still load, as they would on a phone.
  await page.route('**/*', (route) => (isApiCall(route.request()) ? route.abort() : route.fallback()))
  const refetch = page.waitForEvent('requestfailed', (request) => request.url().includes('/bookings'))
  await button(page, 'Back').click()
  await refetch
  await expect(exactText(page, /You are offline/)).toBeVisible()
  await page.reload()

  await expect(exactText(page, /You are offline/)).toBeVisible()
  await button(page, /Starts in.*Toyota Axio/).click()
  await expect(exactText(page, 'PAD 4172')).toBeVisible()
  await expect(button(page, 'Cancel booking')).toBeDisabled()

  await button(page, 'Back').click()
  await button(page, 'Ogle Airport, 3 cars free').click()
  await expect(button(page, 'Choose Toyota RAV4')).toBeDisabled()
  await expect(exactText(page, /were free when you were last online/)).toBeVisible()

  await pickTimes(page, { quick: '1 day' })
  await expect(exactText(page, 'Availability is not known')).toBeVisible()
  await expect(button(page, /^Choose/)).toHaveCount(0)
})

test("a station opens on its pin's cars, and with none free leads to the nearest that has some", async ({
  page,
  demo,
}) => {
  const { id } = (await demo.list('/stations')).find(({ name }) => name === 'Linden')
  const cars = await demo.list(`/stations/${id}/cars`)
  // The soonest hour is 9:20 to 10:20. One car is taken just inside it, and one straight after it.
  for (const [index, minutes] of [75, 80].entries()) {
    await demo.book(await demo.addRenter(), { carId: cars[index].id, startAt: minutesOn(minutes) })
  }
  await standAt(page, LINDEN, 400)
  await openApp(page, await demo.signIn('renter'))
  await button(page, 'Linden, 1 car free').click()
  await expect(button(page, /^Choose/)).toHaveText([`Choose ${cars[1].model}`])

  await pickTimes(page, { quick: '1 day' })
  await expect(exactText(page, /Every car here is taken/)).toBeVisible()
  const nearest = button(page, 'from this station').first()
  await expect(nearest).toContainText(/Cheddi Jagan Airport.*54\.8 km/)
  await nearest.click()
  await expect(exactText(page, 'Timehri, East Bank Demerara')).toBeVisible()
  await expect(exactText(page, 'for 1 day').first()).toBeVisible()
})
