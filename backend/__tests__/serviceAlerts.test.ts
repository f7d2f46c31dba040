import { jest } from '@jest/globals'
import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import files from 'node:fs/promises'
import request from 'supertest'
import { DiskFull } from '../src/gateways/photoStore'
import { ServiceFault } from '../src/gateways/serviceFault'
import { t } from '../src/lang/i18n'
import { createMonitor, FAILED_CALLS_TO_ALERT, FAILED_CHECKS_TO_ALERT } from '../src/services/monitoring/monitor'
import { monitoredGateways } from '../src/services/monitoring/monitoredGateways'
import { createWatch } from '../src/services/monitoring/watch'
import { realGateways } from '../src/setup/gateways'
import { createMetricsServer } from '../src/setup/metrics'
import { mailTo, pushesTo, signUp, tryToUpload } from './support/accounts'
import { addFleet, addUser, CARD, tryToBook } from './support/fixtures'
import { anyPhoto } from './support/pictures'
import { GATEWAY_CARDS } from './support/powerTranzBooks'
import { MERCHANT } from './support/powerTranzFake'
import { useServices } from './support/services'
import { minutesOn, useWorld } from './support/world'

const PHONE = 'ExponentPushToken[manager]'

const world = useWorld()
const services = useServices(world)
let manager, gateways, watch

/** The real adapters, but for the push relay. */
const openGateways = async (changes) => ({
  ...(await realGateways(services.env(changes))),
  pusher: world.inboxes.pusher,
})

const REFUSED = Object.assign(new Error('connect ECONNREFUSED 127.0.0.1:5432'), { code: 'ECONNREFUSED' })

/** Another process on the same database, which it cannot reach while `cutOff` is set. */
const startProcess = async (changes) => {
  const started = { cutOff: false, gateways: await openGateways(changes) }
  const monitor = createMonitor(world.clock)
  const db = new Proxy(world.db, {
    get(real, name) {
      if (started.cutOff) {
        throw REFUSED
      }
      return real[name]
    },
  })
  const deps = { ...world.deps, ...monitoredGateways(monitor, started.gateways), monitor, db, doorsDb: db }
  return Object.assign(started, createWatch(deps), { deps })
}

const rounds = async (count, ...watches) => {
  for (let done = 0; done < count; done += 1) {
    for (const each of watches) {
      await each.round()
    }
  }
}

const attention = async () =>
  (await world.get('/staff/attention', manager)).body.items.filter(({ kind }) => /^(service|database)_/.test(kind))

/** Every push and email so far, what stands under Needs attention, and the alerts logged since it was last asked. */
const heard = async () => ({
  pushes: (await pushesTo(world, PHONE)).map(({ title }) => title),
  emails: (await mailTo(world, manager)).map(({ subject }) => subject),
  standing: (await attention()).map(({ message }) => message),
  logged: world.takeErrors().map(({ service, message }) => service ?? message),
})

const NOTHING = { pushes: [], emails: [], standing: [], logged: [] }

const failure = (name, service, cause) => ({
  pushes: [`${name} is failing`],
  emails: [`Service alert: ${name} is failing`],
  standing: [expect.stringMatching(cause)],
  logged: [service],
})

const recovery = (name) => ({
  ...NOTHING,
  pushes: [`${name} is failing`, `${name} works again`],
  emails: [`Service alert: ${name} is failing`, `Recovered: ${name} works again`],
})

const health = async () => [(await world.get('/health')).status, (await request(world.url).head('/health')).status]

beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet' })
  await world.post('/me/push-tokens', manager, { token: PHONE })
  gateways = await openGateways()
  Object.assign(world.deps, monitoredGateways(world.deps.monitor, gateways))
  watch = createWatch(world.deps)
  await watch.round()
})

afterEach(() => jest.restoreAllMocks())

test('while all works nobody is told anything, and the checks leave nothing behind', async () => {
  await world.setClock(minutesOn(61))
  await watch.round()
  expect(await heard()).toEqual(NOTHING)
  expect([services.bank.requests(), world.inboxes.mail.list(), readdirSync(services.folder)]).toEqual([[], [], []])
})

test('fleet managers are emailed when the last of their phones is signed out', async () => {
  const inProduction = createWatch({ ...world.deps, settings: { ...world.deps.settings, staffSecondStep: true } })
  await inProduction.round()
  await world.post('/me/signout', manager)
  await rounds(2, inProduction)
  expect(await mailTo(world, manager)).toMatchObject([{ text: expect.stringContaining('would wake nobody') }])
})

describe('the bank', () => {
  const card = { ...CARD, number: GATEWAY_CARDS.frictionless }

  test('refuses our password: fleet managers hear of it once, and again when it is mended', async () => {
    const [{ car, order }, agent] = [await addFleet(world), await addUser(world, { role: 'agent' })]
    services.traccar.addTracker(car.deviceId)
    services.bank.switches.password = 'changed at the bank'
    expect((await tryToBook(world, await addUser(world), order(), { card })).status).toBe(503)
    await watch.round()
    expect(await attention()).toMatchObject([{ dismissible: false }])
    await rounds(3, watch)
    expect(await heard()).toEqual(failure('The bank', 'bank', /Nobody can pay.*POWERTRANZ_PASSWORD/))

    services.bank.switches.password = MERCHANT.password
    await world.setClock(minutesOn(1))
    await rounds(2, watch)
    expect(await heard()).toEqual(recovery('The bank'))
    expect(await mailTo(world, agent)).toEqual([])
    expect(JSON.stringify(world.logged)).not.toContain(MERCHANT.password)
  })

  test('is not sent a wrong password more than once a minute', async () => {
    const other = await startProcess({ POWERTRANZ_PASSWORD: 'wrong' })
    const check = jest.spyOn(other.deps.processor, 'check')
    jest.spyOn(world.clock, 'steady').mockReturnValue(world.clock.steady())
    await rounds(5, other)
    expect([check.mock.calls.length, (await heard()).logged]).toEqual([1, ['bank']])
  })

  test('loses one payment and wakes nobody, but losing every one does, though look-ups work', async () => {
    services.bank.switches.loseCalls = 1
    const lose = async (calls) => {
      for (let lost = 0; lost < calls; lost += 1) {
        await expect(world.deps.processor.saveCard(card)).rejects.toThrow()
        await watch.round()
      }
    }
    await lose(FAILED_CALLS_TO_ALERT - 1)
    expect(await heard()).toEqual(NOTHING)
    await lose(1)
    await world.setClock(minutesOn(2))
    await watch.round()
    expect(await heard()).toEqual(failure('The bank', 'bank', /POWERTRANZ_URL/))

    services.bank.switches.loseCalls = 0
    await world.deps.processor.saveCard(card)
    await world.setClock(minutesOn(3))
    await watch.round()
    expect(await heard()).toEqual(recovery('The bank'))
  })
})

describe('Traccar', () => {
  test('has a token that is warned of before it expires, and found within the hour after', async () => {
    const other = await startProcess({ TRACCAR_TOKEN: services.traccar.issueToken(new Date(minutesOn(90))) })
    await other.round()
    await world.setClock(minutesOn(60))
    await other.round()
    expect(await heard()).toMatchObject({
      pushes: ['Needs attention'],
      standing: [expect.stringMatching(/TRACCAR_TOKEN expires on Tue 12 Jan, 10:30 AM/)],
      logged: [],
    })

    await world.setClock(minutesOn(110))
    await other.round()
    expect(world.takeErrors()).toEqual([])
    await world.setClock(minutesOn(120))
    await other.round()
    const { pushes, standing, logged } = await heard()
    expect([pushes.at(-1), logged]).toEqual(['Traccar is failing', ['cars']])
    expect(standing[0]).toMatch(/No car can be locked or unlocked. TRACCAR_TOKEN expired on Tue 12 Jan, 10:30 AM/)
  })

  test('is not blamed for a car that is offline, but is when it is down itself', async () => {
    services.traccar.addTracker('350000000000001', { online: false })
    const unlock = async () => {
      await world.deps.cars.send('350000000000001', 'unlock', 20_000)
      await rounds(FAILED_CHECKS_TO_ALERT, watch)
    }
    await unlock()
    expect(await heard()).toEqual(NOTHING)
    await services.traccar.stop()
    await unlock()
    expect(await heard()).toEqual(failure('Traccar', 'cars', /Nothing is listening.*TRACCAR_URL/))
  })
})

describe('the mail server', () => {
  test('is down: a push says so, and the only email is of its recovery', async () => {
    world.inboxes.mail.faults.down = true
    await mailTo(world, await signUp(world))
    await rounds(FAILED_CHECKS_TO_ALERT - 1, watch)
    expect(await heard()).toEqual(NOTHING)
    await watch.round()
    expect(await heard()).toEqual({ ...failure('The mail server', 'mail', /SMTP_HOST/), emails: [] })

    world.inboxes.mail.faults.down = false
    await world.setClock(minutesOn(30))
    await watch.round()
    expect(await heard()).toEqual({
      ...recovery('The mail server'),
      emails: ['Recovered: The mail server works again'],
    })
    expect((await mailTo(world, manager))[0].text).toMatch(/was failing from .* to Tue 12 Jan, 9:30 AM/)
  })

  test('will not relay our mail: that is told at once, even if it takes mail for the manager', async () => {
    jest.spyOn(gateways.mailer, 'send').mockRejectedValue(new ServiceFault('It said: 550 Relaying denied'))
    await mailTo(world, await signUp(world))
    await watch.round()
    expect(await heard()).toEqual({ ...failure('The mail server', 'mail', /Relaying denied/), emails: [] })
  })

  test('takes envelopes and refuses the text: that is told once several people are missing mail', async () => {
    jest.spyOn(gateways.mailer, 'send').mockRejectedValue(new Error('454 Daily message quota exceeded'))
    const failToMail = async (to) => {
      for (let tries = 0; tries < FAILED_CALLS_TO_ALERT; tries += 1) {
        await expect(world.deps.mailer.send({ to })).rejects.toThrow()
      }
      await watch.round()
    }
    await failToMail('first@example.test')
    await failToMail('second@example.test')
    expect(await heard()).toEqual(NOTHING)
    await failToMail('third@example.test')
    expect(await heard()).toEqual({ ...failure('The mail server', 'mail', /quota/), emails: [] })
  })

  test("is not blamed for renters' mistyped addresses", async () => {
    for (let sent = 0; sent < FAILED_CALLS_TO_ALERT; sent += 1) {
      const renter = await signUp(world)
      world.inboxes.mail.faults.unknownAddresses.add(renter.email)
      await world.jobs.runDue()
      await watch.round()
    }
    expect(await heard()).toEqual(NOTHING)
  })
})

describe('the photo store', () => {
  const fillDisk = ({ photos }) =>
    jest.spyOn(photos, 'put').mockRejectedValue(new DiskFull(t('monitoring.photos.full')))

  test('is full: the upload is told so and /health fails, but phones are not told that they are offline', async () => {
    const full = fillDisk(gateways)
    const refused = await tryToUpload(world, manager, await anyPhoto())
    expect(refused).toMatchObject({
      status: 503,
      body: { code: 'photos_unavailable' },
      headers: { 'retry-after': '30' },
    })
    expect(world.takeErrors()).toMatchObject([{ message: 'A photo could not be stored' }])
    expect(await health()).toEqual([503, 200])
    await watch.round()
    expect(await heard()).toEqual(failure('The photo store', 'photos', /The disk of PHOTO_DIR is full/))

    full.mockRestore()
    await watch.round()
    expect([await heard(), await health()]).toEqual([recovery('The photo store'), [200, 200]])
  })

  test('has gone with its disk, which the hourly check finds with no renter', async () => {
    await files.rm(services.folder, { recursive: true })
    await world.setClock(minutesOn(60))
    await watch.round()
    expect(await heard()).toEqual(failure('The photo store', 'photos', /Check that its disk is mounted/))
  })

  test('fails for one process only: the other does not call it mended', async () => {
    const other = await startProcess()
    const full = fillDisk(other.gateways)
    await rounds(3, other, watch)
    expect(await heard()).toEqual(failure('The photo store', 'photos', /full/))
    full.mockRestore()
    await rounds(2, other, watch)
    expect(await heard()).toEqual(recovery('The photo store'))
  })
})

test('of several processes one tells, and a restart tells again only when the setting is mended', async () => {
  const wrong = { POWERTRANZ_PASSWORD: 'wrong' }
  const pair = [await startProcess(wrong), await startProcess(wrong)]
  await Promise.all(pair.map(({ round }) => round()))
  await Promise.all(pair.map(({ stop }) => stop()))
  const restarted = await startProcess(wrong)
  await restarted.round()
  expect(await heard()).toEqual({ ...failure('The bank', 'bank', /password/), logged: ['bank', 'bank', 'bank'] })

  // That process is killed, and says nothing more.
  await world.setClock(minutesOn(2))
  await rounds(1, await startProcess(), await startProcess())
  expect(await heard()).toEqual(recovery('The bank'))
})

describe('the database', () => {
  const received = () => ({
    pushes: world.inboxes.push.list(PHONE).map(({ title }) => title),
    emails: world.inboxes.mail.list(manager.email).map(({ subject }) => subject),
  })
  const { pushes, emails } = failure('The database', 'database', '')

  test('is down: two processes tell it once without the outbox, and once more when it is back', async () => {
    const pair = [await startProcess(), await startProcess()]
    await watch.stop()
    await rounds(1, ...pair)
    pair.forEach((each) => (each.cutOff = true))
    await rounds(FAILED_CHECKS_TO_ALERT + 2, ...pair)
    expect(received()).toEqual({ pushes, emails })
    expect(world.takeErrors()).toMatchObject(Array(2).fill({ service: 'database' }))

    pair.forEach((each) => (each.cutOff = false))
    await rounds(2, ...pair)
    expect(await heard()).toEqual({
      ...recovery('The database'),
      standing: [expect.stringMatching(/was failing from/)],
    })

    pair.forEach((each) => (each.cutOff = true))
    await rounds(FAILED_CHECKS_TO_ALERT, ...pair)
    expect([received().emails.length, received().pushes.length, world.takeErrors().length]).toEqual([3, 3, 2])
  })

  test('is down with the mail server and the push relay: each is tried until it takes the alert', async () => {
    const other = await startProcess()
    await other.round()
    other.cutOff = true
    world.inboxes.mail.faults.down = world.inboxes.push.faults.down = true
    await rounds(FAILED_CHECKS_TO_ALERT, other)
    world.inboxes.push.faults.down = false
    await rounds(2, other)
    expect(received()).toEqual({ pushes, emails: [] })
    world.inboxes.mail.faults.down = false
    await rounds(2, other)
    expect([received(), world.takeErrors().length]).toEqual([{ pushes, emails }, 1])
  })

  test('restarts within seconds, and wakes nobody', async () => {
    const other = await startProcess()
    await other.round()
    other.cutOff = true
    await rounds(FAILED_CHECKS_TO_ALERT - 1, other)
    other.cutOff = false
    await other.round()
    expect(await heard()).toEqual(NOTHING)
  })

  test('answers but takes no write, which is told too and fails /health', async () => {
    const writes = jest.spyOn(world.deps.doorsDb ?? world.db, 'insert').mockImplementation(() => {
      throw new Error('cannot execute INSERT in a read-only transaction')
    })
    await rounds(FAILED_CALLS_TO_ALERT, watch)
    writes.mockRestore()
    expect([received(), await health()]).toEqual([{ pushes, emails }, [503, 200]])
    expect(world.takeErrors()).toMatchObject([{ cause: expect.stringContaining('read-only') }])
    await watch.round()
    expect(await health()).toEqual([200, 200])
  })

  test('fails /health from the first ping that it misses', async () => {
    await health()
    jest.spyOn(world.deps.doorsDb ?? world.db, 'execute').mockRejectedValue(REFUSED)
    expect(await health()).toEqual([503, 503])
  })
})

test('metrics are served on a port of their own, and name routes by their patterns', async () => {
  const metrics = createMetricsServer(world.deps, world.database, world.server).listen(0, '127.0.0.1')
  await once(metrics, 'listening')
  await world.get('/bookings/private', manager)
  await signUp(world)
  world.deps.monitor.checkFailed('bank', new Error('Down'))
  expect((await world.get('/metrics')).status).toBe(404)

  const { text } = await request(metrics).get('/metrics')
  metrics.close()
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'car_rental_request_duration_seconds_count{method="GET",route="/bookings/:id",status="404"} 1',
      'car_rental_request_duration_seconds_count{method="GET",route="other",status="404"} 1',
      'car_rental_service_up{service="bank"} 0',
      'car_rental_service_up{service="photos"} 1',
      'car_rental_messages_waiting 1',
      expect.stringMatching(/^process_resident_memory_bytes \d+/),
    ]),
  )
  expect(text).not.toContain('private')
})
