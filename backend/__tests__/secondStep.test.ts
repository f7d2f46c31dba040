import { jest } from '@jest/globals'
import { addMs, DAY_MS, SECOND_MS } from '@rental/rules'
import { URI } from 'otpauth'
import request from 'supertest'
import { pushTokens } from '../src/models/sessions'
import { codeSentTo, countStatuses, otherThan } from './support/accounts'
import { addUser, PASSWORD } from './support/fixtures'
import { NOW, useWorld } from './support/world'

const world = useWorld({ staffSecondStep: true })

let agent, steady
beforeEach(async () => {
  agent = await addUser(world, { role: 'agent' })
  steady = jest.spyOn(world.clock, 'steady').mockReturnValue(NOW)
})

const wait = (ms) => steady.mockReturnValue(addMs(world.clock.steady(), ms))
const signIn = (more, { email } = agent) => world.post('/auth/signin', null, { email, password: PASSWORD, ...more })
const statusOf = async (who) => (await world.get('/me', who)).status

/** An authenticator app that has opened the link. */
const authenticatorOf = ({ body }) => {
  const totp = URI.parse(body.authenticator.link)
  expect(totp.secret.base32).toBe(body.authenticator.key)
  return (offsetMs = 0) => totp.generate({ timestamp: world.clock.steady().getTime() + offsetMs })
}

const setUp = async () => {
  const code = authenticatorOf(await signIn())
  const { status, body: session } = await signIn({ secondStepCode: code() })
  expect(status).toBe(200)
  wait(90 * SECOND_MS)
  return { code, session }
}

test('the first sign-in sets up an authenticator, and later ones ask for its code and never show its key', async () => {
  expect((await signIn()).body).toMatchObject({ code: 'second_step_setup' })
  const { code, session } = await setUp()
  expect((await world.get('/reviews', session)).status).toBe(200)
  expect((await signIn()).body).toEqual({ code: 'second_step_needed', message: expect.any(String) })
  expect((await signIn({ secondStepCode: code() })).status).toBe(200)
})

test('a wrong password gets no key, and is not saved by a right code', async () => {
  expect((await signIn({ password: 'wrong' })).body).toEqual({ code: 'wrong_password', message: expect.any(String) })
  const { code } = await setUp()
  expect((await signIn({ password: 'wrong', secondStepCode: code() })).status).toBe(401)
})

test('a key that was shown and never used is replaced by the next', async () => {
  const [first, second] = [authenticatorOf(await signIn()), authenticatorOf(await signIn())]
  expect([
    (await signIn({ secondStepCode: first() })).status,
    (await signIn({ secondStepCode: second() })).status,
  ]).toEqual([400, 200])
})

test('a code works once, and from a clock that is up to 30 seconds out', async () => {
  const { code } = await setUp()
  expect((await signIn({ secondStepCode: code(-60 * SECOND_MS) })).body.fields).toHaveProperty('secondStepCode')
  expect(await countStatuses(3, () => signIn({ secondStepCode: code(-30 * SECOND_MS) }))).toEqual({ 200: 1, 400: 2 })
  expect((await signIn({ secondStepCode: code(30 * SECOND_MS) })).status).toBe(200)
})

test('five wrong codes an hour are answered', async () => {
  const { code } = await setUp()
  expect(await countStatuses(9, () => signIn({ secondStepCode: otherThan(code()) }))).toEqual({ 400: 5, 429: 4 })
  expect((await signIn({ secondStepCode: code() })).status).toBe(429)
})

test('neither a password reset nor the deletion page is a way round it', async () => {
  const { code } = await setUp()
  const { email } = agent
  expect(
    (await request(world.url).post('/delete-account').type('form').send({ email, password: PASSWORD })).status,
  ).toBe(403)

  await world.post('/auth/reset-code', null, { email })
  const form = { email, code: await codeSentTo(world, agent), password: 'a new password' }
  expect((await world.post('/auth/reset-password', null, form)).body.code).toBe('second_step_needed')
  expect((await signIn({ password: form.password })).status).toBe(401)
  expect(
    await statusOf((await world.post('/auth/reset-password', null, { ...form, secondStepCode: code() })).body),
  ).toBe(200)
})

test('a staff session ends after 30 days with its pushes, and one without a second step is refused', async () => {
  expect(await statusOf(agent)).toBe(401)
  const { session } = await setUp()
  await world.post('/me/push-tokens', session, { token: 'ExponentPushToken[staff]' })
  wait(30 * DAY_MS - 91 * SECOND_MS)
  await world.jobs.runDue()
  expect([await statusOf(session), await world.db.$count(pushTokens)]).toEqual([200, 1])
  wait(SECOND_MS)
  expect(await statusOf(session)).toBe(401)
  await world.jobs.runDue()
  expect(await world.db.$count(pushTokens)).toBe(0)
})

test('a renter has no second step, and their session goes on', async () => {
  const { body: session } = await signIn({}, await addUser(world))
  wait(31 * DAY_MS)
  await world.jobs.runDue()
  expect(await statusOf(session)).toBe(200)
})
