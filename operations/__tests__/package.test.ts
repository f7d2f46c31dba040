import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { clientOf } from '../../backend/__tests__/support/world'
import { inProject } from '../../scripts/steps.js'
import { deployServer, rentACar } from './support/deployment'
import { launch, makeStorage, runToEnd, startFakes } from './support/production'

const folder = mkdtempSync(join(tmpdir(), 'rental-package-'))
const cleanUps = []

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).toReversed()) {
    await cleanUp()
  }
})

afterAll(() => rmSync(folder, { recursive: true }))

const npm = async (cwd, ...args) => {
  // jest sets NODE_ENV, and an npm script sets the others, none of which an operator's shell has.
  const shell = Object.entries(process.env).filter(
    ([name]) => !/^(NODE_ENV|npm_(?!config_(registry|cafile|cache)))/.test(name),
  )
  const result = await runToEnd(['npm', ...args], Object.fromEntries(shell), { cwd })
  expect(result).toMatchObject({ code: 0 })
  return result.output
}

const SOURCES = {
  tarball: async () =>
    join(folder, /^\S+\.tgz$/m.exec(await npm(inProject('.'), 'pack', '--silent', '--pack-destination', folder))[0]),
  // What is committed, and not the working tree.
  git: async () => `git+${pathToFileURL(inProject('.')).href.replace(/\/$/, '')}`,
}

test.each(Object.keys(SOURCES))(
  'installed elsewhere from %s, its command runs the demo and the production server',
  async (source) => {
    const home = join(folder, source)
    mkdirSync(home)
    writeFileSync(join(home, 'package.json'), '{}')
    await npm(home, 'install', '--no-audit', '--no-fund', await SOURCES[source]())
    const command = [join(home, 'node_modules/.bin/car-rental')]

    const demo = launch([...command, 'demo'], { PORT: '0' }, { cwd: home })
    cleanUps.push(demo.stop)
    const [, url] = await demo.printed(/App alone +(\S+)/)
    const script = /src="([^"]+\.js)"/.exec(await (await fetch(url)).text())[1]
    for (const path of [script, '/demo', '/openapi.json']) {
      expect([path, (await fetch(new URL(path, url))).status]).toEqual([path, 200])
    }
    const client = clientOf(url)
    const { body: manager } = await client.post('/auth/signin', null, {
      email: 'fleet@demo.test',
      password: 'demo-password',
    })
    const firstOf = async (path) => (await client.get(path, manager)).body.items[0]
    const { id } = await firstOf('/admin/bookings?status=completed')
    const { pdfPath } = await firstOf(`/bookings/${id}/invoices`)
    expect(String((await client.get(pdfPath, manager)).body)).toMatch(/^%PDF.*DejaVuSans/s)

    const [storage, fakes] = await Promise.all([makeStorage(), startFakes()])
    cleanUps.push(storage.remove, fakes.stop)
    const server = await deployServer({ ...fakes.settings, ...storage.settings, POWERTRANZ_3DS: 'off' }, command)
    cleanUps.push(server.stop)
    expect(await (await fetch(server.url)).text()).toContain('<script')
    expect((await rentACar(server, fakes)).tracker.locked).toBe(false)
  },
  900_000,
)
