import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { crc32 } from 'node:zlib'
import sharp from 'sharp'
import { addApplicant, signUp, tryToUpload } from '../../backend/__tests__/support/accounts'
import { PASSWORD, tryToBook } from '../../backend/__tests__/support/fixtures'
import { eventually } from '../../backend/__tests__/support/rentals'
import {
  addCarAndRenter,
  addStaff,
  deployServer,
  signInStaff,
  rentACar,
  RENTER,
  RENTER_CARD,
} from './support/deployment'
import { BUILT_COMMAND, makeStorage, query, runToEnd, startFakes } from './support/production'

let storage, fakes, settings, server

beforeEach(async () => {
  ;[storage, fakes] = await Promise.all([makeStorage(), startFakes()])
  settings = { ...fakes.settings, ...storage.settings, POWERTRANZ_3DS: 'off' }
})

afterEach(async () => {
  await server?.stop('SIGKILL')
  await fakes.stop()
  await storage.remove()
})

const command = (...args) => [...BUILT_COMMAND, ...args]

test('with no settings it lists what is missing and does not start', async () => {
  const { code, output } = await runToEnd(command('serve'), {})
  expect(code).toBe(1)
  expect(output).toMatch(/DATABASE_URL is not set[^]*SECRET[^]*SMTP_HOST[^]*POWERTRANZ_URL[^]*TRACCAR_URL/)
})

test('it says what to do about a database or a photo folder that it cannot use', async () => {
  const refusal = async (changes) => (await runToEnd(command('serve'), { ...settings, ...changes })).output
  expect(await refusal()).toBe('The database is not up to date. Run: car-rental migrate')
  expect(await refusal({ DATABASE_URL: `${settings.DATABASE_URL}_missing` })).toMatch(
    /^The database at DATABASE_URL cannot be used.*does not exist$/,
  )

  const file = join(storage.folder, 'settings.env')
  writeFileSync(file, `DATABASE_URL=${settings.DATABASE_URL}\r\n`)
  const migrations = await Promise.all([1, 2, 3].map(() => runToEnd(command('--settings', file, 'migrate'), {})))
  expect(migrations).toMatchObject([{ code: 0 }, { code: 0 }, { code: 0 }])
  expect(await refusal({ PHOTO_DIR: join(file, 'photos') })).toMatch(/^Photos cannot be stored at PHOTO_DIR/)

  await query(
    settings.DATABASE_URL,
    "insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)",
  )
  expect(await refusal()).toMatch(/later version/)
})

test('a car is rented through the real adapters, and the log and the photo folder reveal nobody', async () => {
  server = await deployServer({ ...settings, LOG_LEVEL: 'http' })
  const { tracker, renter, position } = await rentACar(server, fakes)
  expect(tracker.locked).toBe(false)
  expect(fakes.bank.statement()).toMatchObject([
    { kind: 'charge', amount: 3420 },
    { kind: 'hold', amount: 50_000 },
  ])
  await eventually(() => expect(fakes.mail.filter((mail) => mail.to === RENTER.email)).toHaveLength(4))

  const { headers } = await server.get(`/admin/bookings?q=${RENTER.lastName}`, server.manager)
  await eventually(() =>
    expect(server.lines.map((line) => JSON.parse(line)).at(-1)).toMatchObject({
      requestId: headers['x-request-id'],
      route: '/admin/bookings',
    }),
  )
  const secrets = [
    ...Object.values(RENTER),
    RENTER_CARD.number,
    renter.token,
    renter.form.licenseNumber,
    String(position.lng),
    PASSWORD,
  ]
  expect(secrets.filter((secret) => server.lines.join().includes(secret))).toEqual([])

  const stored = readdirSync(settings.PHOTO_DIR).map((name) => readFileSync(join(settings.PHOTO_DIR, name)))
  expect(stored.length).toBeGreaterThanOrEqual(8)
  await Promise.all(stored.map((bytes) => expect(sharp(bytes).metadata()).rejects.toThrow('unsupported image format')))
})

test('the built server can send a push', async () => {
  server = await deployServer(settings)
  const applicant = await addApplicant(server)
  await server.post('/me/push-tokens', applicant, { token: 'ExponentPushToken[phone]' })
  await server.post(`/reviews/${applicant.id}/approve`, server.manager)
  await eventually(() => expect(fakes.expo.accepted).toMatchObject([{ to: 'ExponentPushToken[phone]' }]))
})

test("it serves the web app, compressed and without the demo's twins", async () => {
  server = await deployServer(settings)
  const page = await fetch(server.url)
  expect(page.headers.get('Content-Security-Policy')).toContain("default-src 'self'")

  // Each script names the ones that it loads.
  const scripts = new Map()
  const follow = async (text) => {
    for (const path of new Set(text.match(/\/_expo\/static\/js\/web\/[\w-]+\.js/g))) {
      const answer = await fetch(new URL(path, server.url), { headers: { 'Accept-Encoding': 'br' } })
      expect([path, answer.status, answer.headers.get('Content-Encoding')]).toEqual([path, 200, 'br'])
      scripts.set(path, await answer.text())
      await follow(scripts.get(path))
    }
  }
  await follow(await page.text())

  const code = [...scripts.values()].join()
  expect(['Needs attention', 'demo-stand-ins'].filter((text) => code.includes(text))).toEqual(['Needs attention'])
})

test("it has none of the demo's routes or accounts", async () => {
  server = await deployServer(settings)
  expect((await server.put('/demo/clock', null, { now: '2030-01-01T00:00:00Z' })).status).toBe(404)
  expect(
    (await server.post('/auth/signin', null, { email: 'fleet@demo.test', password: 'demo-password' })).status,
  ).toBe(401)
})

test('a role given to an existing account shuts out whoever held it', async () => {
  server = await deployServer(settings)
  const squatter = await signUp(server, { email: 'agent@example.test' })
  const credentials = await addStaff(settings, ' Agent@Example.test', 'agent')
  expect((await server.get('/reviews', squatter)).status).toBe(401)
  expect((await server.post('/auth/signin', null, { email: squatter.email, password: PASSWORD })).status).toBe(401)
  const agent = await signInStaff(server, credentials)
  expect(agent.user).toMatchObject({ id: squatter.id, role: 'agent', emailConfirmed: true })
  expect((await server.post('/auth/signin', null, credentials)).body.code).toBe('second_step_needed')

  // For an agent who has lost their phone.
  const again = await signInStaff(server, await addStaff(settings, squatter.email, 'agent'))
  expect([(await server.get('/reviews', agent)).status, (await server.get('/reviews', again)).status]).toEqual([
    401, 200,
  ])
  expect((await runToEnd(command('add-staff', '--role', 'boss'), settings)).output).toMatch(
    /--first-name: .*[^]*--role: Choose one of/,
  )
})

test('told to stop in the middle of a payment, it finishes the payment first', async () => {
  server = await deployServer(settings)
  const { renter, order } = await addCarAndRenter(server, fakes)
  fakes.bank.switches.delayMs = 500
  const paying = tryToBook(server, renter, order(), { card: RENTER_CARD })
  await eventually(() => expect(fakes.bank.statement()).not.toEqual([]))
  expect(await server.stop()).toBe(0)
  expect((await paying).status).toBe(201)
})

test('a proxy on this machine is believed with no setting, and none is with TRUSTED_PROXIES=0', async () => {
  const refusedOf601 = async () => {
    const statuses = []
    for (let sent = 0; sent < 601; sent += 1) {
      statuses.push(
        (await fetch(`${server.url}/me`, { headers: { 'X-Forwarded-For': `203.0.113.${sent % 2}` } })).status,
      )
    }
    return statuses.includes(429)
  }
  server = await deployServer({ ...settings, REQUESTS_PER_MINUTE: '600', TRUSTED_PROXIES: '0' })
  expect(await refusedOf601()).toBe(true)
  await server.stop()
  server = await deployServer({ ...settings, REQUESTS_PER_MINUTE: '600' })
  expect(await refusedOf601()).toBe(false)
})

describe('under a memory cap of 1 GB', () => {
  const MEGABYTE = Buffer.alloc(2 ** 20, ' ')

  /** Sends up to 100 MB, and returns the status and whether it came before half was sent. */
  const flood = (path, headers, opening = '') =>
    new Promise((resolve, reject) => {
      let sent = 0
      const upload = request(
        server.url + path,
        { method: 'POST', headers: { Authorization: `Bearer ${server.manager.token}`, ...headers } },
        ({ statusCode }) => {
          resolve({ status: statusCode, early: sent < 50 })
          upload.destroy()
        },
      )
      const more = () =>
        (sent += 1) < 100 ? upload.write(MEGABYTE, (error) => error || setImmediate(more)) : upload.end(MEGABYTE)
      upload.on('error', reject).write(opening)
      more()
    })

  beforeEach(async () => {
    server = await deployServer(settings, ['prlimit', `--data=${2 ** 30}`, ...BUILT_COMMAND])
  })

  test.each([
    ['declared', { 'Content-Length': 101 * 2 ** 20 }],
    ['not declared', {}],
  ])('a 100 MB body whose length is %s is refused before it has arrived', async (_how, length) => {
    const photo = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
    expect(await flood('/auth/signin', { ...length, 'Content-Type': 'application/json' })).toEqual({
      status: 413,
      early: true,
    })
    expect(await flood('/media', { ...length, 'Content-Type': 'multipart/form-data; boundary=edge' }, photo)).toEqual({
      status: 413,
      early: true,
    })
    expect((await server.get('/health')).status).toBe(200)
  })

  test('a tiny image of a gigapixel is refused, and ten of the largest allowed at once are stored', async () => {
    const blank = (side) => sharp({ create: { width: side, height: side, channels: 3, background: '#888' } })
    const bomb = await blank(8).png().toBuffer()
    bomb.writeUInt32BE(32_000, 16)
    bomb.writeUInt32BE(32_000, 20)
    bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29)
    expect((await tryToUpload(server, server.manager, bomb)).status).toBe(413)

    const largest = await Promise.all([
      blank(8000).jpeg({ progressive: true }).toBuffer(),
      blank(8000).png({ progressive: true }).toBuffer(),
    ])
    const answers = await Promise.all(
      Array.from({ length: 10 }, (_none, index) => tryToUpload(server, server.manager, largest[index % 2])),
    )
    expect(answers.map((answer) => answer.status)).toEqual(Array(10).fill(201))
  })
})
