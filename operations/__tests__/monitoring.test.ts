import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { upload } from '../../backend/__tests__/support/accounts'
import { eventually } from '../../backend/__tests__/support/rentals'
import { clientOf } from '../../backend/__tests__/support/world'
import { deployServer } from './support/deployment'
import { BUILT_COMMAND, makeStorage, runToEnd, startFakes, startServer } from './support/production'

let storage, fakes, settings, server

beforeEach(async () => {
  ;[storage, fakes] = await Promise.all([makeStorage(), startFakes()])
  settings = { ...fakes.settings, ...storage.settings }
})

afterEach(async () => {
  await server?.stop('SIGKILL')
  await Promise.all([fakes.stop(), storage.remove()])
})

const run = (args, environment) => runToEnd([...BUILT_COMMAND, ...args], environment)

test('a wrong merchant password shows in an email, in the metrics and in `check`', async () => {
  fakes.bank.switches.password = 'pa#ss'
  server = await deployServer({ ...settings, METRICS_PORT: '0' })
  await eventually(() => expect(fakes.mail).toMatchObject([{ subject: 'Service alert: The bank is failing' }]))
  const { metricsPort } = JSON.parse(server.lines.find((line) => line.includes('"Listening"')))
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()
  expect(metrics).toMatch(/service_up\{service="bank"\} 0[^]*database_connections\{share="doors",state="waiting"\}/)
  expect((await server.get('/health')).status).toBe(200)
  expect(await run(['check'], settings)).toEqual({ code: 1, output: expect.stringMatching(/^FAILED +The bank/m) })

  const file = join(storage.folder, 'settings.env')
  const mended = Object.entries({ ...settings, POWERTRANZ_PASSWORD: 'pa#ss' })
  writeFileSync(file, mended.map((setting) => setting.join('=')).join('\n  \n'))
  expect(await run(['--settings', file, 'check'], {})).toEqual({
    code: 0,
    output: expect.stringMatching(/^OK +The bank/m),
  })
})

test('a wrong photo key stops the start, and the key is changed as the manual says', async () => {
  server = await deployServer(settings)
  const { manager } = server
  const imageKey = await upload(server, manager)
  const withNewKey = { ...settings, PHOTO_KEY: 'cd'.repeat(32) }
  const withBoth = { ...withNewKey, OLD_PHOTO_KEY: settings.PHOTO_KEY }
  const refusal = { code: 1, output: expect.stringMatching(/^PHOTO_KEY is not the key/) }
  expect(await run(['serve'], withNewKey)).toEqual(refusal)

  await server.stop()
  expect(await run(['change-photo-key'], withBoth)).toEqual({ code: 0, output: expect.stringContaining('2 changed') })
  expect(await run(['serve'], settings)).toEqual(refusal)
  server = await startServer(withNewKey)
  expect((await clientOf(server.url).get(`/media/${imageKey}`, manager)).status).toBe(200)
})
