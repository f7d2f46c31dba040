import { jest } from '@jest/globals'
import { outbox } from '../src/models/outbox'
import { throttles } from '../src/models/throttles'
import { countStatuses, mailTo, otherThan, signUp, signUpBody } from './support/accounts'
import { addUser, PASSWORD } from './support/fixtures'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const tryToSignUp = (changes) => world.post('/auth/signup', null, signUpBody(changes))
const signIn = ({ email }, password = PASSWORD) => world.post('/auth/signin', null, { email, password })
const statusOf = async (who) => (await world.get('/me', who)).status

describe('sign-up', () => {
  test('makes a draft renter whatever else the body holds', async () => {
    const renter = await signUp(world, { role: 'fleet', status: 'approved', id: 'chosen', licenseExpiry: '2040-01-01' })
    expect((await world.get('/me', renter)).body).toMatchObject({
      role: 'renter',
      status: 'draft',
      licenseExpiry: null,
      id: expect.not.stringMatching('chosen'),
    })
  })

  test('tidies what was typed, and keeps names in any script', async () => {
    expect(
      await signUp(world, {
        email: ' Test.Renter@Example.TEST ',
        firstName: ' 小明 ',
        lastName: "D'Éon  O",
        phone: '+592-600-1234',
      }),
    ).toMatchObject({ email: 'test.renter@example.test', firstName: '小明', lastName: "D'Éon O", phone: '+5926001234' })
    expect((await signIn({ email: 'TEST.RENTER@example.test ' })).status).toBe(200)
  })

  test('accepts a 21st birthday today in Guyana, and refuses one tomorrow', async () => {
    await world.setClock('2027-01-12T23:59:00-04:00')
    expect((await tryToSignUp({ birthDate: '2006-01-12' })).status).toBe(201)
    expect((await tryToSignUp({ birthDate: '2006-01-13' })).body.fields).toEqual({
      birthDate: 'You must be at least 21 to rent a car.',
    })
  })

  test('names every field that is wrong', async () => {
    const { body } = await tryToSignUp({
      email: 'nobody',
      password: '1234567',
      firstName: ' ',
      lastName: 'A\0',
      phone: '12',
      birthDate: '05/06/1990',
    })
    expect(Object.keys(body.fields)).toEqual(['email', 'password', 'firstName', 'lastName', 'phone', 'birthDate'])
  })

  test('gives an email to one of those who ask for it at once', async () => {
    expect(
      await countStatuses(4, (_, index) => tryToSignUp({ email: index % 2 ? 'a@example.test' : 'A@example.test' })),
    ).toEqual({ 201: 1, 409: 3 })
  })
})

describe('sign-in', () => {
  test('says the same of a wrong password and an unknown email', async () => {
    const wrong = await signIn(await signUp(world), 'another password')
    expect([wrong.status, wrong.body.code]).toEqual([401, 'wrong_password'])
    expect((await signIn({ email: 'nobody@example.test' })).body).toEqual(wrong.body)
  })

  test('reads a password past its 72nd byte', async () => {
    const long = 'é'.repeat(40)
    const renter = await signUp(world, { password: `${long}a` })
    expect([(await signIn(renter, `${long}b`)).status, (await signIn(renter, `${long}a`)).status]).toEqual([401, 200])
  })

  test('is refused after ten failures in 15 minutes, for that account only, until the oldest lapses', async () => {
    const [renter, other] = [await addUser(world), await addUser(world)]
    await signIn(renter, 'wrong')
    await world.setClock(minutesOn(10))
    expect(await countStatuses(9, () => signIn(renter, 'wrong'))).toEqual({ 401: 9 })
    expect((await signIn(renter)).body).toEqual({ code: 'too_many', message: expect.stringContaining('in 5 minutes') })
    expect([(await signIn(other)).status, await statusOf(renter)]).toEqual([200, 200])

    await world.setClock(minutesOn(15))
    expect((await signIn(renter)).status).toBe(200)
    await world.setClock(minutesOn(31))
    expect(await world.db.$count(throttles)).toBe(0)
  })

  test('answers only ten of many guesses sent at once, and all right passwords', async () => {
    const renter = await signUp(world)
    expect(await countStatuses(15, () => signIn(renter))).toEqual({ 200: 15 })
    expect(await countStatuses(30, () => signIn(renter, 'wrong'))).toEqual({ 401: 10, 429: 20 })
  })

  test('and sign-out concern one phone at a time', async () => {
    const first = await signUp(world)
    const second = (await signIn(first)).body
    await world.post('/me/signout', first)
    expect([await statusOf(first), await statusOf(second)]).toEqual([401, 200])
  })
})

describe('a forgotten password', () => {
  let renter
  beforeEach(async () => {
    renter = await addUser(world)
  })

  const ask = ({ email }) => world.post('/auth/reset-code', null, { email })
  const getCode = async () => {
    await ask(renter)
    return (await mailTo(world, renter)).at(-1).text.match(/\d{6}/)[0]
  }
  const reset = (code, { email } = renter) =>
    world.post('/auth/reset-password', null, { email, code, password: 'a new password' })

  test('is replaced with the emailed code, which ends every token and any lock-out, and works once', async () => {
    await countStatuses(10, () => signIn(renter, 'wrong'))
    const code = await getCode()
    const { body: session } = await reset(` ${code.slice(0, 3)} ${code.slice(3)}`)
    expect([await statusOf(renter), await statusOf(session)]).toEqual([401, 200])
    expect([
      (await signIn(renter)).status,
      (await signIn(renter, 'a new password')).status,
      (await reset(code)).status,
    ]).toEqual([401, 200, 400])
  })

  test('is not replaced by a wrong, lapsed or borrowed code', async () => {
    const code = await getCode()
    expect((await reset(otherThan(code))).body.fields).toEqual({
      code: expect.stringContaining('wrong or has expired'),
    })
    expect((await reset(code, await signUp(world))).status).toBe(400)
    await world.setClock(minutesOn(30))
    expect([(await reset(code)).status, (await signIn(renter)).status]).toEqual([400, 200])
  })

  test('allows five guesses an hour, however they are sent, and a new code buys no more', async () => {
    const code = await getCode()
    expect(await countStatuses(20, () => reset(otherThan(code)))).toEqual({ 400: 5, 429: 15 })
    expect((await reset(await getCode())).status).toBe(429)
    await world.setClock(minutesOn(60))
    expect((await reset(await getCode())).status).toBe(200)
  })

  test('sends five codes an hour, and treats an unknown address alike', async () => {
    expect(await countStatuses(7, () => ask({ email: 'nobody@example.test' }))).toEqual({ 204: 5, 429: 2 })
    expect(await world.db.$count(outbox)).toBe(0)
    expect(await countStatuses(7, () => ask(renter))).toEqual({ 204: 5, 429: 2 })
    const mails = await mailTo(world, renter)
    expect([mails.length, (await reset(mails.at(-1).text.match(/\d{6}/)[0])).status]).toEqual([5, 200])
  })

  test('leaves no token to a sign-in that was checking the old one meanwhile', async () => {
    const code = await getCode()
    const { transaction } = world.deps
    jest.spyOn(world.deps, 'transaction').mockImplementationOnce((work) => reset(code).then(() => transaction(work)))
    expect((await signIn(renter)).status).toBe(401)
  })
})

describe('the profile', () => {
  test('changes only the name and phone that it is given', async () => {
    const renter = await signUp(world)
    const { token: _token, ...before } = renter
    expect((await world.patch('/me', renter, {})).body).toEqual(before)
    expect(
      (
        await world.patch('/me', renter, {
          phone: '(592) 611-2233',
          role: 'fleet',
          status: 'approved',
          email: 'x@example.test',
        })
      ).body,
    ).toEqual({ ...before, phone: '+5926112233' })
    expect((await world.patch('/me', renter, { firstName: '' })).status).toBe(400)
  })

  test('of an approved renter costs one query', async () => {
    const renter = await addUser(world)
    // A running server always has a recent heartbeat.
    await world.deps.uptime.beat()
    const query = jest.spyOn(world.db.$client, 'query')
    expect([await statusOf(renter), query.mock.calls.length]).toEqual([200, 1])
    query.mockRestore()
  })
})
