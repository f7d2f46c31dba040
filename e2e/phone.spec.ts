import { existsSync, readFileSync } from 'node:fs'
import { inProject } from '../scripts/steps.js'
import { signIn } from './screens/account'
import { answerBank, pay, reachPay } from './screens/booking'
import { button, press } from './screens/rental'
import { SKIP_WASM_OPTIMISER, spawnDemo } from './support/demoProcess'
import { DESKTOP, openDesk } from './support/desk'
import { shortcutsFor } from './support/shortcuts'
import { test as base, expect } from './support/test'

const SYDNEY = { latitude: -33.8688, longitude: 151.2093, accuracy: 10 }

const test = base.extend({
  /** Runs the command on loopback. Answers a function that waits for it to print a match, and gives that. */
  printed: async ({ dataFolder }, use) => {
    const command = [process.execPath, SKIP_WASM_OPTIMISER, 'scripts/phone.js']
    const { printed, stop } = spawnDemo({ DATA_DIR: dataFolder, PHONE_HOST: '127.0.0.1' }, command)
    await use(async (pattern) => {
      await expect.poll(() => printed.stdout + printed.stderr, { timeout: 280_000 }).toMatch(pattern)
      return pattern.exec(printed.stdout)[0]
    })
    await stop('SIGTERM')
  },
})

const expectRentalInBrowser = async (browser, printed) => {
  const baseURL = await printed(/(?<=App alone +)http\S+/)
  const phone = await browser.newPage({ ignoreHTTPSErrors: true, geolocation: SYDNEY, permissions: ['geolocation'] })
  await phone.goto(await printed(/https:\/\/127\S+/))
  await signIn(phone, 'renter@demo.test')
  await reachPay(phone, { start: '2027-01-12T11:00', end: '2027-01-12T13:00' })
  await pay(phone, '4000 0000 0000 3220')
  await answerBank(phone, 'Pass')

  const computer = await browser.newPage({ ...DESKTOP, baseURL })
  const { step, card } = await openDesk(computer)
  await press(step, /where the phone is/)
  await expect(card('Your own phone')).toContainText('It is 0 m from')
  await press(step, /Skip to/)
  await expect(phone.getByText(/Check-in is open\s+Your/)).toBeVisible()
  await expect(button(phone, 'Start check-in')).toBeEnabled()
  expect(await shortcutsFor(baseURL).list('/stations')).toContainEqual(
    expect.objectContaining({ lat: SYDNEY.latitude }),
  )
  // Only the desk's own address gives out the phone's sign-in and position.
  expect(await phone.evaluate(async () => (await fetch('/demo/phone')).status)).toBe(404)
  await Promise.all([phone.close(), computer.close()])
}

const isNative = (folder) =>
  ['android/build.gradle', 'android/build.gradle.kts'].some((file) => existsSync(inProject(`${folder}/${file}`)))

const expectAppForExpoGo = async (printed) => {
  const metro = (await printed(/exp:\/\/\S+/)).replace('exp', 'http')
  const headers = { 'Expo-Platform': 'android', Accept: 'application/json' }
  const { launchAsset } = await (await fetch(metro, { headers })).json()
  expect(new URL(launchAsset.url).origin).toBe(metro)
  const [apiUrl] = /http:\/\/127\.0\.0\.1:\d+(?=["'])/.exec(await (await fetch(launchAsset.url)).text())
  expect((await fetch(`${apiUrl}/health`)).status).toBe(200)

  const { sources } = await (await fetch(launchAsset.url.replace('.bundle', '.map'))).json()
  const folders = new Set(
    sources.flatMap((source) => /(mobile\/)?node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []),
  )
  const native = [...folders].filter(isNative).map((folder) => folder.split('node_modules/').at(-1))
  const inExpoGo = JSON.parse(readFileSync(inProject('node_modules/expo/bundledNativeModules.json'), 'utf8'))
  expect(native).toContain('expo-camera')
  expect(native.filter((name) => !(name in inExpoGo) || /notifications|maps|dev-/.test(name))).toEqual(['expo'])
}

test('a phone abroad gets a car in its browser over HTTPS, and Expo Go gets an app that it can load', async ({
  browser,
  printed,
}) => {
  test.setTimeout(400_000)
  await printed(/This demo listens on your network, at 127\.0\.0\.1/)
  await expectRentalInBrowser(browser, printed)
  await expectAppForExpoGo(printed)
})
