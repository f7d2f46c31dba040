import { sum } from '@rental/rules'
import { get } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { button, takeDocuments } from './screens/account'
import { openStation } from './screens/booking'
import { press, takeCarPhotos } from './screens/rental'
import { arrive, openBooking } from './support/atTheCar'
import { installGrainyCamera } from './support/camera'
import { kilobytes, record } from './support/figures'
import { expect, openApp, test } from './support/test'
import { screenMeter } from './support/screenMeter'

const SECOND_SCRIPT = '**/lazyScreens-*.js'

// `fetch` would unpack the answer.
const bytesOnWire = async (url, encoding) => {
  const response = await new Promise((resolve, reject) =>
    get(url, { headers: { 'Accept-Encoding': encoding } }, resolve).on('error', reject),
  )
  return (await buffer(response)).length
}

const loadedResources = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name, initiatorType, transferSize }) => ({ name, initiatorType, transferSize })),
  )

const downloadSize = async (page, encoding) => {
  const urls = [page.url(), ...(await loadedResources(page)).map(({ name }) => name)]
  return sum(await Promise.all(urls.map((url) => bytesOnWire(url, encoding))))
}

const watchUploads = (page) => {
  const sizes = []
  page.on(
    'requestfinished',
    async (request) =>
      request.url().endsWith('/media') && sizes.push(Number(await request.headerValue('Content-Length'))),
  )
  return sizes
}

const expectUploads = async (photos, sizes, count, limit) => {
  await expect.poll(() => sizes.length).toBe(count)
  // Each counts as the largest, as a shot taken while the browser changes cameras is blank and would lower the sum.
  const largest = Math.max(...sizes)
  await record([
    { photos, 'KB of the largest': kilobytes(largest), 'KB together, at most': kilobytes(count * largest) },
  ])
  expect(count * largest).toBeLessThan(limit)
  expect(largest, 'a picture this small did not come from the grainy camera').toBeGreaterThan(100_000)
}

test('the first load is under 900 KB with its fonts, under Brotli and under gzip', async ({ page }) => {
  const { launch, tap } = screenMeter(page)
  await launch(/Your car, any hour/)
  await tap(button(page, 'Sign up'), /Create your account/)

  for (const encoding of ['br', 'gzip']) {
    const bytes = await downloadSize(page, encoding)
    await record([{ encoding, 'KB of the first load': kilobytes(bytes) }])
    expect(bytes).toBeLessThan(900_000)
  }
})

test('Welcome needs under 320 KB, and the rest of the app outlasts a lost signal', async ({ page, context }) => {
  const heldScript = new Promise((resolve) => page.route(SECOND_SCRIPT, resolve, { times: 1 }))
  await page.goto('/', { waitUntil: 'commit' })
  await button(page, 'Sign up').click()
  await expect(page.getByRole('progressbar')).toBeVisible()
  const bytes = await downloadSize(page, 'br')
  await record([{ 'KB that Welcome needs, under Brotli': kilobytes(bytes) }])
  expect(bytes).toBeLessThan(320_000)

  await context.setOffline(true)
  await (await heldScript).abort()
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible()
  await context.setOffline(false)
  await expect(page.getByText('Create your account')).toBeVisible()
})

test("a renter downloads none of the office's screens, queries or words", async ({ page, demo, newPhone }) => {
  const scriptsOf = async (phone, role, landmark) => {
    await openApp(phone, await demo.signIn(role))
    await phone.getByText(landmark).first().waitFor()
    const urls = (await loadedResources(phone)).map(({ name }) => name).filter((url) => url.endsWith('.js'))
    return (await Promise.all(urls.map(async (url) => (await fetch(url)).text()))).join()
  }
  // Every office screen and write names a text under `office`.
  const traces = (code) => [...new Set(code.match(/["'`]office\.[a-z]\w+|Needs attention/g))]

  expect(traces(await scriptsOf(page, 'renter', 'My rentals'))).toEqual([])
  expect(traces(await scriptsOf(await newPhone(), 'agent', 'Review queue')).join()).toMatch(
    /(?=.*office\.people)(?=.*Needs attention)/,
  )
})

test('a renter whose second script keeps failing is told, and gets in by trying again', async ({ page, demo }) => {
  await page.route(SECOND_SCRIPT, (route) => route.fulfill({ status: 404 }))
  await openApp(page, await demo.signIn('renter'))
  await button(page, 'Retry').waitFor()

  await page.unroute(SECOND_SCRIPT)
  await button(page, 'Retry').click()
  await expect(page.getByRole('tab', { name: 'My rentals' })).toBeVisible()
})

test('the page says that it is loading before the script has come', async ({ page }) => {
  await page.route('**/*.js', () => {})
  await page.goto('/', { waitUntil: 'commit' })
  await expect(page.getByRole('status')).toHaveText('Loading…')
})

test('a list loads thumbnails, and a later start takes them and the script from the cache', async ({ page, demo }) => {
  const { settle } = screenMeter(page)
  const filesOfStation = async () => {
    await openStation(page)
    await expect(page.getByRole('img', { name: 'Toyota Axio' })).toBeVisible()
    await settle()
    return (await loadedResources(page)).filter(({ initiatorType }) => ['img', 'script'].includes(initiatorType))
  }

  await openApp(page, await demo.signIn('renter'))
  const photos = (await filesOfStation()).filter(({ name }) => name.includes('/media/'))
  expect(new Set(photos.map(({ name }) => new URL(name).search))).toEqual(new Set(['?size=thumb']))

  await page.goto('/')
  expect(new Set((await filesOfStation()).map(({ transferSize }) => transferSize))).toEqual(new Set([0]))
})

test('three document photos from a 12-megapixel camera are under 1.3 MB together', async ({ page, demo }) => {
  test.slow()
  const sizes = watchUploads(page)
  await installGrainyCamera(page)
  await openApp(page, await demo.addRenter({ status: 'draft' }))
  await takeDocuments(page)
  await expectUploads('3 documents', sizes, 3, 1_300_000)
})

test('five inspection photos from a 12-megapixel camera are under 2 MB together', async ({ page, demo }) => {
  test.slow()
  const sizes = watchUploads(page)
  await installGrainyCamera(page)
  await openBooking(page, (await arrive(page, demo)).renter)
  await press(page, 'Start check-in')
  await takeCarPhotos(page)
  await expectUploads('5 of an inspection', sizes, 5, 2_000_000)
})
