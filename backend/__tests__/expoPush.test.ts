import { startFakeExpo } from './support/fakeExpo'

const relay = await startFakeExpo()
process.env.EXPO_BASE_URL = relay.url
const { expoPusher } = await import('../src/gateways/expoPush')

const pusher = expoPusher({ accessToken: 'project-token' })

const pushTo = (name) => ({
  to: `ExponentPushToken[${name}]`,
  title: 'Title',
  body: 'Body',
  data: { bookingId: 'b1' },
  ttl: 900,
})

afterEach(() => Object.assign(relay.faults, { down: false, silent: false }))
afterAll(() => relay.stop())

test('a push reaches the relay with its words, its booking, its lifetime and the access token', async () => {
  const ticket = await pusher.send(pushTo('live'))
  expect(relay.accepted.at(-1)).toMatchObject({
    ...pushTo('live'),
    id: ticket,
    priority: 'high',
    authorization: 'Bearer project-token',
  })
})

test('a token is dead when its ticket says so, or when it is not Expo’s', async () => {
  relay.faults.ticketErrors.set(pushTo('gone').to, 'DeviceNotRegistered')
  expect(await pusher.send(pushTo('gone'))).toBeNull()
  expect(await pusher.send({ ...pushTo('odd'), to: 'not a token' })).toBeNull()
})

test('any other refusal is worth another try, and does not quote the token', async () => {
  relay.faults.ticketErrors.set(pushTo('busy').to, 'MessageRateExceeded')
  await expect(pusher.send(pushTo('busy'))).rejects.toThrow(/^Expo refused the push: MessageRateExceeded$/)
  relay.faults.down = true
  await expect(pusher.send(pushTo('live'))).rejects.toThrow('The relay is down')
})

test('a relay that never answers is given up on', async () => {
  relay.faults.silent = true
  await expect(expoPusher({ timeoutMs: 50 }).send(pushTo('live'))).rejects.toMatchObject({
    cause: { code: 'UND_ERR_HEADERS_TIMEOUT' },
  })
})

test('receipts tell dead tokens from other failures, past the size of one request', async () => {
  const [fine, removed, misconfigured] = await Promise.all(
    ['fine', 'removed', 'misconfigured'].map((name) => pusher.send(pushTo(name))),
  )
  relay.faults.receiptErrors
    .set(pushTo('removed').to, 'DeviceNotRegistered')
    .set(pushTo('misconfigured').to, 'InvalidCredentials')
  const notReady = Array.from({ length: 300 }, (_, index) => `not-ready-${index}`)
  expect(await pusher.failures([fine, removed, ...notReady, misconfigured])).toEqual([
    { ticket: removed, cause: 'DeviceNotRegistered', dead: true },
    { ticket: misconfigured, cause: 'InvalidCredentials', dead: false },
  ])
})
