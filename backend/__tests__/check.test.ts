import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { SMTPServer } from 'smtp-server'
import { SetupError } from '../src/config/environment'
import { pushTokens } from '../src/models/sessions'
import { check } from '../src/setup/check'
import { startFakeS3 } from './support/fakeS3'
import { addCar, addStation, addUser } from './support/fixtures'
import { s3Settings, useServices } from './support/services'
import { useWorld } from './support/world'

const world = useWorld()
const services = useServices(world)

const openDatabase = async () => ({ ...world.database, close: async () => undefined })

const run = async (changes, open = openDatabase) => {
  const { passed, report } = await check({ ...services.settings, ...changes }, open)
  return { passed, findings: report.split('\n').filter((line) => !line.startsWith('OK')) }
}

const failed = (words) => ({ passed: false, findings: [expect.stringMatching(new RegExp(`^FAILED +${words}`))] })
const warned = (words) => ({ passed: true, findings: [expect.stringMatching(new RegExp(`^WARNING +${words}`))] })
const CLEAN = { passed: true, findings: [] }

let tracker
beforeEach(async () => {
  const manager = await addUser(world, { role: 'fleet' })
  await world.post('/me/push-tokens', manager, { token: 'ExponentPushToken[manager]' })
  const car = await addCar(world, await addStation(world), { plate: 'PAB 1234' })
  tracker = services.traccar.addTracker(car.deviceId)
})

test('with all in order it passes, and has moved no money, opened no car, sent no mail and left no file', async () => {
  const commands = []
  services.traccar.onCommand = (_tracker, action) => commands.push(action)
  const { passed, report } = await check(services.settings, openDatabase)
  expect([passed, report.match(/^OK/gm).length]).toEqual([true, 5])
  expect([services.bank.requests(), commands, world.inboxes.mail.list(), readdirSync(services.folder)].flat()).toEqual(
    [],
  )
})

test('it tries every service though the database and others fail, and quotes no secret', async () => {
  const down = () => Promise.reject(new SetupError('The database is not up to date.'))
  const { passed, findings } = await run({ POWERTRANZ_PASSWORD: 'hunter2', TRACCAR_TOKEN: 'hunter2' }, down)
  expect([passed, findings]).toEqual([
    false,
    [/not up to date/, /refuses TRACCAR_TOKEN/, /POWERTRANZ_PASSWORD/].map((words) => expect.stringMatching(words)),
  ])
  expect(findings.join()).not.toContain('hunter2')
})

test('a password that the bank refuses inside an answer of 200 is found too', async () => {
  services.bank.switches.refusesInBody = true
  expect(await run({ POWERTRANZ_PASSWORD: 'wrong' })).toEqual(failed('The bank: .*POWERTRANZ_PASSWORD'))
})

test.each([
  ['POWERTRANZ_URL', 'The bank'],
  ['TRACCAR_URL', 'Traccar'],
])('%s that leads to another server is named', async (setting, name) => {
  expect(await run({ [setting]: world.url })).toEqual(failed(`${name}: .*404.*${setting}`))
})

describe('Traccar', () => {
  test.each([
    ['too old', (fake) => (fake.version = '6.6'), failed('Traccar: .*6.7 or later')],
    ['limiting the user', (fake) => (fake.user.limitCommands = true), failed('Traccar: .*Limit Commands')],
    ['limiting all', (fake) => (fake.serverRestrictions.limitCommands = true), failed('Traccar: .*Limit Commands')],
    [
      'limiting an administrator',
      (fake) => Object.assign(fake.user, { limitCommands: true, administrator: true }),
      CLEAN,
    ],
    ['without reports', (fake) => (fake.user.disableReports = true), warned('Traccar: .*Disable Reports')],
    ['lacking a tracker', (fake) => fake.trackers.clear(), warned('Traccar: .*no enabled tracker for PAB 1234')],
    ['with a tracker disabled', () => (tracker.disabled = true), warned('Traccar: .*no enabled tracker for PAB 1234')],
    ['with no model', () => (tracker.model = null), warned('Traccar: .*model of the tracker in PAB 1234')],
  ])('%s', async (_how, arrange, expected) => {
    arrange(services.traccar)
    expect(await run()).toEqual(expected)
  })

  test('an expired token is told with its date', async () => {
    const TRACCAR_TOKEN = services.traccar.issueToken(new Date('2020-03-02T16:00:00Z'))
    expect(await run({ TRACCAR_TOKEN })).toEqual(failed('Traccar: TRACCAR_TOKEN expired on Mon 2 Mar'))
  })
})

describe('the mail server', () => {
  const refusal = (responseCode, words) => Object.assign(new Error(words), { responseCode })
  const refusing = (code, words) => (_given, _session, answer) => answer(refusal(code, words))
  const LOGIN = { SMTP_USER: 'rental', SMTP_PASSWORD: 'pa#ss' }

  test.each([
    ['takes our login', {}, LOGIN, CLEAN],
    ['refuses our login', {}, { ...LOGIN, SMTP_PASSWORD: 'pa' }, failed('The mail server: .*SMTP_PASSWORD.*535')],
    ['wants a login', {}, {}, failed('The mail server: .*SMTP_USER.*530')],
    ['has no TLS', {}, { ...LOGIN, SMTP_SECURITY: 'starttls' }, failed('The mail server: .*SMTP_SECURITY')],
    ['has no TLS on that port', {}, { SMTP_SECURITY: 'tls' }, failed('The mail server: It does not speak TLS')],
    ['will not relay', { onRcptTo: refusing(550, 'Relaying denied') }, LOGIN, failed('The mail server: .*Relaying')],
    ['rejects our sender', { onRcptTo: refusing(553, 'Sender address rejected') }, LOGIN, failed('.*MAIL_FROM')],
    ['greylists', { onRcptTo: refusing(450, 'Try again later') }, LOGIN, CLEAN],
    ['has no such manager', { onRcptTo: refusing(550, 'No such user') }, LOGIN, warned('.*no mailbox')],
  ])('that %s', async (_how, behaviour, settings, expected) => {
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 100,
      onAuth: ({ password }, _session, answer) =>
        password === LOGIN.SMTP_PASSWORD ? answer(null, { user: 'rental' }) : answer(refusal(535, 'Wrong password')),
      ...behaviour,
    }).on('error', () => undefined)
    const listener = smtp.listen(0, '127.0.0.1')
    await once(listener, 'listening')
    const result = await run({ ...settings, SMTP_PORT: String(listener.address().port) })
    await new Promise((resolve) => smtp.close(resolve))
    expect(result).toEqual(expected)
  })
})

test.each([
  [undefined, CLEAN],
  ['PUT', failed('The photo store: .*PUT with 403')],
  ['GET', failed('The photo store: .*GET with 403')],
  ['DELETE', failed('The photo store: .*DELETE with 403')],
])('an S3 key with the documented rights, less %s', async (right, expected) => {
  const s3 = await startFakeS3()
  s3.rights.delete(right)
  expect(await run(s3Settings(s3)).finally(s3.stop)).toEqual(expected)
})

test('it warns when an alert would reach no phone', async () => {
  await world.db.delete(pushTokens)
  expect(await run()).toEqual(warned('The database: No fleet manager is signed in on a phone'))
})
