import { jest } from '@jest/globals'
import { eq } from 'drizzle-orm'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startInboxes } from '../demo/inboxes'
import { smtpMailer } from '../src/gateways/mail'
import { mailDelivery } from '../src/jobs/delivery'
import { createJobRunner } from '../src/jobs/runner'
import { outbox } from '../src/models/outbox'
import { pushTokens } from '../src/models/sessions'
import { users } from '../src/models/users'
import { queueEmail, queuePush } from '../src/services/emails/outbox'
import { mailTo, pushesTo, submitDocuments, upload } from './support/accounts'
import { addUser, PASSWORD } from './support/fixtures'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const [PHONE, TABLET] = ['ExponentPushToken[phone]', 'ExponentPushToken[tablet]']
const EMAIL = { subject: 'A subject', heading: 'A heading', paragraphs: ['Some words.'] }

let renter, agent
beforeEach(async () => {
  renter = await addUser(world)
  agent = await addUser(world, { role: 'agent' })
})

const mail = ({ id }, changes = {}) => world.deps.transaction((tx) => queueEmail(tx, id, { ...EMAIL, ...changes }))
const push = ({ id }) =>
  world.deps.transaction((tx) => queuePush(tx, id, { title: 'A title', body: 'A body', bookingId: 'b1' }))
const register = (who, token) => world.post('/me/push-tokens', who, { token })
const undelivered = async () => (await world.get('/staff/undelivered', agent)).body.items

describe('mail', () => {
  test('held up by SMTP arrives once after a restart, and the approval does not wait for it', async () => {
    const applicant = await submitDocuments(world, await addUser(world, { status: 'draft' }))
    await world.patch('/demo/mail', null, { down: true })
    expect((await world.post(`/reviews/${applicant.id}/approve`, agent)).body.status).toBe('approved')
    expect(await mailTo(world, applicant)).toEqual([])
    const [failed] = await undelivered()
    expect(failed).toMatchObject({ channel: 'mail', to: applicant.email, lastError: expect.stringContaining('421') })

    await world.jobs.stop()
    await world.patch('/demo/mail', null, { down: false })
    world.clock.set(new Date(minutesOn(1)), false)
    await createJobRunner(world.deps).runDue()
    expect(await mailTo(world, applicant)).toMatchObject([{ copies: 1, messageId: `<${failed.id}@127.0.0.1>` }])
    expect(await world.db.$count(outbox)).toBe(0)
  })

  test('waits twice as long after each failure, up to ten minutes', async () => {
    const steady = jest.spyOn(world.clock, 'steady').mockReturnValue(new Date(minutesOn(0)))
    jest.spyOn(world.deps.mailer, 'send').mockRejectedValue(new Error('Down'))
    await mail(renter)
    const waits = []
    while (waits.length < 11) {
      expect([await mailDelivery.run(world.deps), await mailDelivery.run(world.deps)]).toEqual([1, 0])
      const [{ dueAt }] = await world.db.select().from(outbox)
      waits.push((dueAt - world.clock.steady()) / 1000)
      steady.mockReturnValue(dueAt)
    }
    expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600])
  })

  test('is shared between processes with none sent twice', async () => {
    await Promise.all(
      Array.from({ length: 35 }, (_, index) => mail(index % 2 ? renter : agent, { subject: `Number ${index}` })),
    )
    await Promise.all([1, 2, 3].map(() => createJobRunner(world.deps).runDue()))
    expect(world.inboxes.mail.list().map(({ copies }) => copies)).toEqual(Array(35).fill(1))
  })

  test('held by a process that stopped answering holds up no other, and is taken over under the same Message-ID', async () => {
    await mail(renter)
    await mail(agent)
    let wake, taken
    const sending = new Promise((resolve) => (taken = resolve))
    const send = (message) =>
      message.to === renter.email
        ? new Promise((resolve) => taken([message, (wake = resolve)]))
        : world.deps.mailer.send(message)
    const stuck = mailDelivery.run({ ...world.deps, mailer: { send } })
    const [{ messageId }] = await sending
    while ((await world.db.$count(outbox)) > 1) {
      await new Promise(setImmediate)
    }
    expect([(await mailTo(world, renter)).length, (await mailTo(world, agent)).length]).toEqual([0, 1])
    await world.setClock(minutesOn(1))
    expect(await mailTo(world, renter)).toMatchObject([{ messageId }])
    wake()
    await stuck
  })

  test('that is slow to send stays with its process, which renews the lease', async () => {
    await mail(renter)
    const timers = jest.spyOn(globalThis, 'setInterval')
    const send = async (message) => {
      world.clock.set(new Date(minutesOn(1)), false)
      const [renew] = timers.mock.calls.at(-1)
      await renew()
      expect(await mailDelivery.run(world.deps)).toBe(0)
      await world.deps.mailer.send(message)
    }
    await mailDelivery.run({ ...world.deps, mailer: { send } })
    timers.mockRestore()
    expect([await mailTo(world, renter), await undelivered()]).toMatchObject([[{ copies: 1 }], []])
  })

  test('to an unknown mailbox is not tried again until staff resend it, and the address stays out of the log', async () => {
    world.inboxes.mail.faults.unknownAddresses.add(renter.email)
    await mail(renter)
    await world.jobs.runDue()
    world.inboxes.mail.faults.unknownAddresses.clear()
    await world.setClock(minutesOn(60))
    const [failed] = await undelivered()
    expect(failed).toMatchObject({
      subject: 'A subject',
      attempts: 1,
      lastError: expect.stringContaining('No mailbox'),
    })
    expect(JSON.stringify(world.logged)).not.toContain(renter.email)

    const resend = async (who) => (await world.post(`/staff/undelivered/${failed.id}/resend`, who)).status
    expect([await resend(renter), await resend(agent), await undelivered()]).toMatchObject([
      403,
      204,
      [{ id: failed.id }],
    ])
    expect([(await mailTo(world, renter)).length, await resend(agent), await undelivered()]).toEqual([1, 404, []])
  })

  test('that was given up on is dropped after 30 days', async () => {
    world.inboxes.mail.faults.unknownAddresses.add(renter.email)
    await mail(renter)
    await world.setClock(minutesOn(30 * 24 * 60 - 1))
    expect(await undelivered()).toHaveLength(1)
    await world.setClock(minutesOn(30 * 24 * 60))
    expect(await undelivered()).toEqual([])
  })

  test('is never sent in the clear when STARTTLS is asked for', async () => {
    world.deps.mailer = smtpMailer({
      host: '127.0.0.1',
      port: world.inboxes.mail.port,
      security: 'starttls',
      from: 'hello@demo.test',
    })
    await mail(renter)
    expect([await mailTo(world, renter), await undelivered()]).toMatchObject([
      [],
      [{ lastError: expect.stringContaining('STARTTLS') }],
    ])
  })

  test('keeps users’ text as text in every part of an email', async () => {
    const typed = '<b>x</b> & {{operator.address}} %{name}'
    const victim = await addUser(world, { firstName: typed })
    await mail(victim, {
      subject: `${typed}\r\nBcc: other@example.test`,
      heading: typed,
      paragraphs: [typed],
      callout: { label: typed, text: `${typed}\nsecond line` },
      rows: [{ label: typed, value: typed }],
      steps: [typed],
      afterword: [typed],
      photos: [{ label: `"${typed}`, imageKey: await upload(world, victim) }],
    })
    const [{ to, text, html }] = await mailTo(world, victim)
    expect([to, text.split(typed).length - 1]).toEqual([victim.email, 9])
    expect(html).not.toContain('<b>')
    expect(html).toContain('&lt;b&gt;x&lt;/b&gt; &amp; {{operator.address}} %{name}<br>second line')
    expect(html).toContain('alt="&quot;&lt;b&gt;')
  })

  test('carries its photos inside it, and goes without one that is gone', async () => {
    await mail(renter, {
      photos: [
        { label: 'Front', imageKey: await upload(world, renter) },
        { label: 'Rear', imageKey: 'gone' },
      ],
    })
    const [{ html, from }] = await mailTo(world, renter)
    expect(html.match(/src="[^,]*/g)).toEqual(['src="data:image/jpeg;base64'])
    expect(from).toBe('"Self Service Car Rental" <hello@demo.test>')
  })
})

describe('a push', () => {
  const counts = async () => [(await pushesTo(world, PHONE)).length, (await pushesTo(world, TABLET)).length]
  const tokens = async () => (await world.db.select().from(pushTokens)).map(({ token }) => token).sort()

  beforeEach(async () => {
    await register(renter, PHONE)
    await register(renter, PHONE)
    await register(renter, TABLET)
  })

  test('goes once to each phone, and a retry only to the one that missed it', async () => {
    jest.spyOn(world.deps.pusher, 'send').mockRejectedValueOnce(new Error('Busy'))
    await push(renter)
    await world.jobs.runDue()
    await world.setClock(minutesOn(1))
    expect(await counts()).toEqual([1, 1])
    expect(await pushesTo(world, PHONE)).toEqual([
      { to: PHONE, title: 'A title', body: 'A body', data: { bookingId: 'b1' }, ttl: 86_400 },
    ])
  })

  test('is given up on after eleven tries, and staff see it', async () => {
    await world.patch('/demo/push', null, { down: true })
    await push(renter)
    for (let round = 0; round < 13; round += 1) {
      await world.setClock(minutesOn(11 * round))
    }
    expect(await undelivered()).toMatchObject([{ channel: 'push', subject: 'A title', attempts: 11 }, { attempts: 11 }])
  })

  test('drops a dead token at once from its ticket, and later from its receipt', async () => {
    world.inboxes.push.faults.deadTokens.add(PHONE)
    world.inboxes.push.faults.uninstalledTokens.add(TABLET)
    await push(renter)
    await world.jobs.runDue()
    expect([await tokens(), await undelivered()]).toEqual([[TABLET], []])
    await world.setClock(minutesOn(16))
    expect(await tokens()).toEqual([])
  })

  test('does not reach a phone that another user has since signed in on', async () => {
    await push(renter)
    await register(agent, PHONE)
    await push(renter)
    expect(await counts()).toEqual([0, 2])
    await push(agent)
    expect(await counts()).toEqual([1, 2])
  })

  test('stops with the session that last registered the token', async () => {
    await register((await world.post('/auth/signin', null, { email: renter.email, password: PASSWORD })).body, PHONE)
    await push(renter)
    await world.post('/me/signout', renter)
    expect(await counts()).toEqual([1, 0])
  })

  test('goes to the ten newest phones only', async () => {
    for (let index = 0; index < 9; index += 1) {
      await register(renter, `ExponentPushToken[${index}]`)
    }
    await push(renter)
    expect(await counts()).toEqual([0, 1])
  })
})

test('nothing is queued for an account that is gone', async () => {
  await Promise.all([mail({ id: null }), mail({ id: 'gone' }), push({ id: null }), push({ id: 'gone' })])
  expect(await world.db.$count(outbox)).toBe(0)
})

test('the demo’s inboxes survive a restart, name nobody on disk, and forget a deleted account', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'inboxes-'))
  const before = await startInboxes({ ...world.deps, folder })
  await register(renter, PHONE)
  await Promise.all([mail(renter), mail(agent), push(renter)])
  await createJobRunner({ ...world.deps, mailer: before.mailer, pusher: before.pusher }).runDue()
  await before.stop()
  await world.db.delete(users).where(eq(users.id, agent.id))

  const after = await startInboxes({ ...world.deps, folder })
  await after.stop()
  expect([after.mail.list(), after.push.list()]).toMatchObject([
    [{ to: renter.email, subject: 'A subject' }],
    [{ to: PHONE }],
  ])
  expect(
    readdirSync(folder)
      .map((file) => readFileSync(join(folder, file), 'utf8'))
      .join(),
  ).not.toMatch(/example\.test|Exponent|A subject/)
  rmSync(folder, { recursive: true })
})
