import { mkdirSync, rmSync } from 'node:fs'
import sharp from 'sharp'
import { inProject } from '../../scripts/steps.js'
import { enterLicense, signUp, takeDocuments, uploadsFinished } from '../screens/account'
import { chooseCar, openStation, pay, pickOptions } from '../screens/booking'
import { button, markDamage, press, takeCarPhotos } from '../screens/rental'
import { scratchFolder, spawnDemo } from '../support/demoProcess'
import { DESKTOP, openDesk } from '../support/desk'
import { shortcutsFor } from '../support/shortcuts'
import { expect, openApp, test } from '../support/test'

const SETTLE_MS = 1500

test.use(DESKTOP)

const saverFor =
  (page) =>
  async (name, subject, style = '') => {
    mkdirSync(inProject('docs/screenshots'), { recursive: true })
    await page.mouse.move(0, 0)
    await page.evaluate(() => scrollTo(0, 0))
    await page.waitForTimeout(SETTLE_MS)
    await sharp(await subject.screenshot({ style }))
      .webp({ quality: 80, smartSubsample: true })
      .toFile(inProject(`docs/screenshots/${name}.webp`))
  }

test("the office, with the demo's sample month", async ({ browser }) => {
  const folder = scratchFolder()
  const server = spawnDemo({ DATA_DIR: folder, SAMPLE_HISTORY: 'on' })
  try {
    const url = await server.ready
    const page = await browser.newPage({ baseURL: url })
    await openApp(page, await shortcutsFor(url).signIn('fleet'))
    await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible()
    await saverFor(page)('office', page)
  } finally {
    await server.stop('SIGINT')
    rmSync(folder, { recursive: true })
  }
})

test('the pictures of the README, taken along one rental at the desk', async ({ page }) => {
  const { app, step, card } = await openDesk(page)

  const save = saverFor(page)
  const savePhone = (name) =>
    save(
      name,
      page.getByTitle('The app'),
      '.phone { border-radius: 0 !important } .banner { display: none !important }',
    )

  await expect(button(app, 'Sign up')).toBeVisible()
  await savePhone('welcome')

  await signUp(app, { firstName: 'Demo', email: 'newcomer@demo.test' })
  await press(step, 'Use the stand-in camera')
  await takeDocuments(app)
  await uploadsFinished(app)
  await enterLicense(app, 'DEMO-123456', '31/12/2040')
  await app.getByLabel('Licence expiry date').blur()
  await savePhone('documents')
  await press(app, 'Submit')

  await press(step, 'Approve Demo Renter')
  await card('Inbox').getByRole('button').click()
  await save('email', page.getByTitle('The email'), 'dialog { border-radius: 0 !important }')
  await press(page.getByRole('dialog'), 'Close')
  await savePhone('map')

  await openStation(app)
  await savePhone('station')
  await chooseCar(app, { start: '2027-01-12T11:00', end: '2027-01-14T11:00' })
  await pickOptions(app, { extras: ['Baby seat'] })
  await savePhone('configure')
  await press(app, 'Continue')
  await pay(app)

  await step.getByRole('button', { name: 'Skip to' }).click()
  await press(step, 'Stand at the car')
  await press(app, 'Start check-in')
  await takeCarPhotos(app)
  await expect(app.getByRole('heading', { name: 'Fuel and odometer' })).toBeVisible()
  await press(app, 'Continue')
  await markDamage(app, 'Left rear door', 'Scratch')
  await savePhone('check-in')
  await press(app, 'Continue')
  await press(app, 'Confirm')

  await expect(button(app, 'Unlock')).toBeVisible()
  await savePhone('unlock')
  await press(app, 'Unlock')
  await press(app, 'Start driving')
  await expect(card('Cars').getByRole('status')).toHaveText('Unlocked')
  await save('desk', page, '.banner { display: none !important }')
})
