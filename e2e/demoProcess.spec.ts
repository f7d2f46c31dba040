import { once } from 'node:events'
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { scratchFolder, spawnDemo } from './support/demoProcess'
import { shortcutsFor } from './support/shortcuts'
import { test as base, expect, minutesOn } from './support/test'

const test = base.extend({
  start: async ({ dataFolder }, use) => {
    const started = []
    await use((settings, command) => {
      started.push(spawnDemo({ DATA_DIR: dataFolder, ...settings }, command))
      return started.at(-1)
    })
    await Promise.all(started.map((server) => server.stop('SIGKILL')))
  },
})

test.use({ ownDemoProcess: true })

const expectRefusal = async (server, message) => {
  expect(await server.exited).toBe(1)
  expect(server.printed.stderr.trim().split('\n')).toEqual([expect.stringContaining(message)])
}

test('a second demo on the same folder is refused, and the first carries on', async ({ start, dataFolder }) => {
  const first = shortcutsFor(await start().ready)
  await expectRefusal(
    start({ DATA_DIR: join(dataFolder, 'photos', '..') }),
    `Another demo is already running on ${dataFolder}`,
  )
  expect(await first.addRenter({ status: 'draft' })).toMatchObject({ status: 'draft' })
})

test('of demos started together on one folder, one runs', async ({ start }) => {
  const outcomes = await Promise.allSettled([start().ready, start().ready, start().ready])
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected'])
})

test('a demo that cannot run for a while keeps its folder', async ({ start }) => {
  const first = start()
  await first.ready
  first.child.kill('SIGSTOP')
  await expectRefusal(start(), 'Another demo is already running')
})

test('after kill -9 it starts unaided, with all that it had acknowledged', async ({ start }) => {
  const first = start()
  const before = shortcutsFor(await first.ready)
  const renter = await before.addRenter()
  const booking = await before.startRental(renter)
  const payments = await before.payments()
  await before.setClock(minutesOn(150))
  await first.stop('SIGKILL')

  const after = shortcutsFor(await start().ready)
  expect(await after.get(`/bookings/${booking.id}`, renter)).toMatchObject({ status: 'active' })
  expect(await after.payments()).toEqual(payments)
  expect(await after.car(booking.carId)).toMatchObject({ locked: false })
  expect(await after.get('/demo/clock')).toEqual({ now: minutesOn(150), running: false })
  expect(await after.mail(renter.email)).not.toEqual([])
  expect(await after.list('/stations', renter)).toHaveLength(8)
})

test('no file in its folder names a deleted account', async ({ start }) => {
  const DATA_DIR = scratchFolder()
  const server = start({ DATA_DIR })
  const demo = shortcutsFor(await server.ready)
  const renter = await demo.addRenter({ lastName: 'Unrepeated', phone: '677 4321' })
  const filesNamingThem = () =>
    readdirSync(DATA_DIR, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .filter((file) =>
        [renter.lastName, renter.email, renter.phone, 'GY-123456'].some((text) => readFileSync(file).includes(text)),
      )
  expect(filesNamingThem()).not.toEqual([])

  await demo.delete('/me', renter)
  await server.stop('SIGKILL')
  expect(filesNamingThem()).toEqual([])
  rmSync(DATA_DIR, { recursive: true })
})

test('a first start that is killed while it makes the database leaves nothing in the way', async ({ start }) => {
  const DATA_DIR = scratchFolder()
  const draft = join(DATA_DIR, 'database.draft')
  const first = start({ DATA_DIR })
  await expect
    .poll(() => existsSync(draft) && readdirSync(draft).length > 0, { intervals: [5], timeout: 60_000 })
    .toBe(true)
  await first.stop('SIGKILL')

  const second = start({ DATA_DIR })
  const demo = shortcutsFor(await second.ready)
  expect(await demo.list('/admin/cars', await demo.signIn('fleet'))).toHaveLength(24)
  await second.stop('SIGKILL')
  rmSync(DATA_DIR, { recursive: true })
})

test('a port in use, or a PORT that is none, gets one line', async ({ start }) => {
  const other = createServer().listen(0, '127.0.0.1')
  await once(other, 'listening')
  const { port } = other.address()
  await expectRefusal(start({ PORT: String(port) }), `Port ${port} is in use`).finally(() => other.close())
  await expectRefusal(start({ PORT: 'eighty' }), 'PORT must be a number')
})

test('it prints its address and accounts, and Ctrl-C stops it cleanly', async ({ start }) => {
  const server = start()
  const url = await server.ready
  const { status, headers } = await fetch(`${url}/health`)
  expect([status, headers.get('keep-alive')]).toEqual([200, 'timeout=120'])

  expect(await server.stop('SIGINT')).toBe(0)
  expect(server.printed.stderr).toBe('')
  for (const text of [
    `${url}/demo`,
    'renter@demo.test',
    'agent@demo.test',
    'fleet@demo.test',
    'demo-password',
    'The demo has stopped.',
  ]) {
    expect(server.printed.stdout).toContain(text)
  }
})

test('a second `npm start` builds nothing again, and the demo stops when npm is told to', async ({ start }) => {
  const server = start({}, ['npm', 'start'])
  await server.ready
  expect(server.printed.stdout).not.toMatch(/Installing|Building|Adding/)

  await server.stop('SIGTERM')
  expect(server.printed.stdout).toContain('The demo has stopped.')
})

test('the app is served compressed, and only files named by their hash are cached for good', async ({ demo }) => {
  const page = await fetch(demo.url)
  expect(page.headers.get('cache-control')).toBe('no-cache')
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'")

  const script = demo.url + /<script src="([^"]+)"/.exec(await page.text())[1]
  for (const encoding of ['br', 'gzip']) {
    const { headers } = await fetch(script, { method: 'HEAD', headers: { 'Accept-Encoding': encoding } })
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': encoding,
      'cache-control': expect.stringContaining('immutable'),
    })
  }
})
