import sharp from 'sharp'
import { button, enterLicense, field, shoot, signIn, takeDocuments, uploadsFinished } from './screens/account'
import { expect, minutesOn, openApp, test } from './support/test'

const onPending = (page) => page.getByText('Expect our answer')

const slot = (page, label) => page.getByRole('group', { name: label })

const openDocuments = async (page, demo) => {
  const renter = await demo.addRenter({ status: 'draft' })
  await openApp(page, renter)
  await expect(button(page, 'Take photo: ID card')).toBeVisible()
  return renter
}

const watchUploads = (page) => {
  const uploads = []
  page.on(
    'request',
    (request) => request.method() === 'POST' && request.url().endsWith('/media') && uploads.push(request),
  )
  return uploads
}

/** The app's own files still load, as they would on a phone, but the server is out of reach. */
const loseSignal = (page) => page.route(/\/(health|me|media|operator)\b/, (route) => route.abort())

const stored = (page) => page.evaluate(() => Object.entries(localStorage).join())

const storedPhotoSizes = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('photos')
        opening.onsuccess = () => {
          const reading = opening.result.transaction('files').objectStore('files').getAll()
          reading.onsuccess = () => resolve(reading.result.map((file) => file.size))
        }
      }),
  )

/** Makes both of the demo's stand-in cameras show a picture. */
const showCamera = async (page, picture) => {
  const address = `data:image/jpeg;base64,${(await picture.jpeg().toBuffer()).toString('base64')}`
  await page.addInitScript(
    (url) => sessionStorage.setItem('demo-stand-ins', JSON.stringify({ camera: { front: url, back: url } })),
    address,
  )
}

test('cards use the rear camera and the selfie the front, with torch, preview and retake, and no gallery', async ({
  page,
  demo,
}) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    navigator.mediaDevices.getUserMedia = (wish) => {
      window.facing = Object.values(wish.video.facingMode ?? {})[0]
      // The fake device faces neither way.
      return open({ video: true })
    }
  })
  const facing = () => page.evaluate(() => window.facing)
  const uploads = watchUploads(page)
  await openDocuments(page, demo)

  await button(page, 'Take photo: ID card').click()
  await button(page, 'Turn the torch on').click()
  await expect(button(page, 'Turn the torch off')).toBeVisible()
  await button(page, 'Take photo').click()
  await expect(page.getByRole('img', { name: 'The photo that you took' })).toBeVisible()
  await button(page, 'Retake').click()
  await shoot(page)
  expect(await facing()).toBe('environment')
  await shoot(page)
  await expect.poll(facing).toBe('user')
  await expect(page.locator('input[type=file]')).toHaveCount(0)
  await shoot(page)

  await uploadsFinished(page)
  expect(uploads.map((request) => request.headers()['content-type'])).toEqual(
    Array(3).fill(expect.stringMatching(/^multipart\/form-data; boundary=/)),
  )
  await button(page, 'View photo: Selfie').click()
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Selfie' })).toBeVisible()
})

test('camera denied: it says why, links to settings, and recovers on return', async ({ demo, newPhone }) => {
  const page = await newPhone({ permissions: [] })
  await openDocuments(page, demo)
  await button(page, 'Take photo: ID card').click()
  await expect(page.getByText(/so that nobody else can rent in your name/)).toBeVisible()
  await button(page, 'Open settings').click()
  await expect(page.getByRole('dialog').getByText(/site settings/)).toBeVisible()

  await page.context().grantPermissions(['camera'])
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await shoot(page)
  await button(page, 'Close').click()
  await expect(slot(page, 'ID card')).toContainText('Uploaded')
})

test('photos, licence and Submit all outlive a lost signal and a killed app', async ({ page, demo }) => {
  await showCamera(
    page,
    sharp({
      create: {
        width: 1200,
        height: 1200,
        channels: 3,
        background: 'grey',
        noise: { type: 'gaussian', mean: 128, sigma: 60 },
      },
    }),
  )
  const renter = await openDocuments(page, demo)
  await loseSignal(page)
  await takeDocuments(page)
  await enterLicense(page, 'GY-24680')
  const sizes = await storedPhotoSizes(page)
  expect(sizes).toHaveLength(3)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_300_000)

  await page.reload()
  await expect(page.getByText('Saved. It uploads when you are online.')).toHaveCount(3)
  await expect(field(page, 'Licence number')).toHaveValue('GY-24680')
  await expect(field(page, 'Licence expiry date')).toHaveValue('31/12/2034')
  await button(page, 'Submit').click()
  await expect(page.getByText(/All saved/)).toBeVisible()

  await page.reload()
  await expect(page.getByText(/All saved/)).toBeVisible()
  await page.unrouteAll()
  await expect(onPending(page)).toBeVisible()
  expect((await demo.get('/me', renter)).status).toBe('pending')
  expect(await storedPhotoSizes(page)).toEqual([])
})

test('an upload is retried 3 times under one key, and then a retake is asked for', async ({ page, demo }) => {
  const uploads = watchUploads(page)
  await openDocuments(page, demo)
  await page.route('**/media', (route) => route.abort())
  await takeDocuments(page, 1)

  await expect(slot(page, 'ID card')).toContainText('Please retake it.', { timeout: 30_000 })
  expect(uploads).toHaveLength(4)
  expect(new Set(uploads.map((request) => request.headers()['idempotency-key'])).size).toBe(1)

  await page.unrouteAll()
  await button(slot(page, 'ID card'), 'Retake').click()
  await shoot(page)
  await button(page, 'Close').click()
  await expect(slot(page, 'ID card')).toContainText('Uploaded')
})

test('a nearly black photo gets advice before it is submitted, and can be kept', async ({ page, demo }) => {
  await showCamera(page, sharp({ create: { width: 640, height: 480, channels: 3, background: 'black' } }))
  await openDocuments(page, demo)
  await page.context().setOffline(true)
  await takeDocuments(page)
  await enterLicense(page)
  await button(page, 'Submit').click()
  await page.context().setOffline(false)

  await uploadsFinished(page)
  await expect(slot(page, 'ID card')).toContainText('This looks very dark.')
  await expect(page.getByText(/Retake it, or keep it to submit/)).toBeVisible()
  for (const keep of (await button(page, 'Keep it').all()).reverse()) {
    await keep.click()
  }
  await expect(onPending(page)).toBeVisible()
})

test('a submission whose answer was lost still ends on Pending', async ({ page, demo }) => {
  await openDocuments(page, demo)
  await takeDocuments(page)
  await enterLicense(page)
  await uploadsFinished(page)
  await page.route('**/me/documents', (route) => route.fetch().then(() => route.abort()))
  await button(page, 'Submit').click()

  await expect(onPending(page)).toBeVisible()
})

test('photos that the server dropped after a week are asked for again, and the licence data stays', async ({
  page,
  demo,
}) => {
  await openDocuments(page, demo)
  await takeDocuments(page)
  await enterLicense(page)
  await uploadsFinished(page)
  await demo.setClock(minutesOn(8 * 24 * 60))
  await button(page, 'Submit').click()

  await expect(page.getByRole('button', { name: /^Take photo: / })).toHaveCount(3)
  await expect(field(page, 'Licence number')).toHaveValue('GY-765432')
})

test("renter A is warned, signs out offline, and renter B signs in: nothing of A's is shown or uploaded, offline either", async ({
  page,
  demo,
}) => {
  const other = await demo.addRenter({ status: 'draft' })
  const first = await demo.addRenter({ status: 'draft', firstName: 'Earlier' })
  await openApp(page, first)
  await expect(button(page, 'Take photo: ID card')).toBeVisible()
  await page.context().setOffline(true)
  await takeDocuments(page)
  await enterLicense(page, 'GY-OF-A')
  await button(page, 'Profile').click()
  await button(page, 'Sign out').click()
  await expect(page.getByText('3 photos are not sent yet')).toBeVisible()
  await button(page, 'Sign out anyway').click()
  await expect(button(page, 'Sign up')).toBeVisible()

  const uploads = watchUploads(page)
  await page.context().setOffline(false)
  await signIn(page, other.email)
  await expect.poll(() => stored(page)).toContain(`"id":"${other.id}"`)
  await loseSignal(page)
  await page.reload()

  await expect(page.getByRole('button', { name: /^Take photo: / })).toHaveCount(3)
  await expect(field(page, 'Licence number')).toHaveValue('')
  expect(await stored(page)).not.toMatch(new RegExp(`Earlier|GY-OF-A|${first.id}|${first.email}`))
  expect(await storedPhotoSizes(page)).toEqual([])
  expect(uploads).toEqual([])
})
