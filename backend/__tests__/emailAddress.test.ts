import {
  addApplicant,
  codeSentTo,
  confirmAddress,
  countStatuses,
  mailTo,
  newsTo,
  otherThan,
  signUp,
  submitDocuments,
} from './support/accounts'
import { addFleet, addUser, book, PASSWORD } from './support/fixtures'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const NEW = { email: 'new.address@example.test' }
const SPAM = 'Visit cheap-pills.example'

const confirm = (who, code) => world.post('/me/email/confirm', who, { code })
const change = (who, email = NEW.email, password = PASSWORD) => world.post('/me/email', who, { email, password })
const askAgain = (who) => world.post('/me/email/code', who)
const me = async (who) => (await world.get('/me', who)).body
const askForReset = ({ email }) => world.post('/auth/reset-code', null, { email })
const reset = ({ email }, code, more) =>
  world.post('/auth/reset-password', null, { email, code, password: 'a new password', ...more })
const signIn = ({ email }) => world.post('/auth/signin', null, { email, password: PASSWORD })
const subjectsTo = async (who) => (await mailTo(world, who)).map(({ subject }) => subject)
const decide = async (who, decision, body) =>
  world.post(`/reviews/${who.id}/${decision}`, await addUser(world, { role: 'agent' }), body)

describe('the code that sign-up sends', () => {
  let renter, code
  beforeEach(async () => {
    renter = await signUp(world, { firstName: SPAM, lastName: '123456' })
    code = await codeSentTo(world, renter)
  })

  test('confirms the address however it is pasted, and again after a lost answer', async () => {
    expect(renter).toMatchObject({ emailConfirmed: false, pendingEmail: null })
    const pasted = ` \u202a${code.slice(0, 3)} ${code.slice(3)}\u202c\n`
    expect((await confirm(renter, pasted)).body.emailConfirmed).toBe(true)
    expect([(await confirm(renter, code)).status, (await confirm(renter, otherThan(code))).status]).toEqual([200, 400])
  })

  test('carries nothing that the sender typed', async () => {
    await askForReset(renter)
    const mails = await mailTo(world, renter)
    expect(mails).toHaveLength(2)
    expect(JSON.stringify(mails.map(({ subject, text, html }) => [subject, text, html]))).not.toMatch(
      /cheap-pills|\b123456\b/,
    )
  })

  test('works only in its own account, for a day, and until a newer one is sent', async () => {
    expect((await confirm(await signUp(world), code)).status).toBe(400)
    await askAgain(renter)
    const newer = await codeSentTo(world, renter)
    expect((await confirm(renter, newer === code ? otherThan(code) : code)).body.fields).toHaveProperty('code')
    await world.setClock(minutesOn(24 * 60))
    expect([(await confirm(renter, newer)).status, (await me(renter)).emailConfirmed]).toEqual([400, false])
  })

  test('resets no password, and a reset code confirms no address', async () => {
    expect((await reset(renter, code, { phone: renter.phone })).status).toBe(400)
    await askForReset(renter)
    expect((await confirm(renter, await codeSentTo(world, renter))).status).toBe(400)
  })

  test('allows five guesses an hour, however they are sent', async () => {
    expect(await countStatuses(12, () => confirm(renter, otherThan(code)))).toEqual({ 400: 5, 429: 7 })
    expect((await confirm(renter, code)).status).toBe(429)
    await world.setClock(minutesOn(60))
    expect((await confirm(renter, code)).status).toBe(200)
  })

  test('is not sent again once the address is confirmed', async () => {
    await confirm(renter, code)
    expect([(await askAgain(renter)).body.emailConfirmed, (await mailTo(world, renter)).length]).toEqual([true, 1])
  })
})

test("a stranger's address gets five codes an hour, whoever signs up, asks, deletes and starts again", async () => {
  const stranger = { email: 'stranger@example.test' }
  const installId = 'an-install-of-the-sender'
  for (let round = 0; round < 4; round += 1) {
    const sender = await signUp(world, { ...stranger, installId })
    await askAgain(sender)
    await world.post('/auth/reset-code', null, { ...stranger, installId })
    await world.jobs.runDue()
    expect((await world.delete('/me', sender)).status).toBe(204)
  }
  expect((await change(await signUp(world), stranger.email)).status).toBe(429)
  expect(await mailTo(world, stranger)).toHaveLength(5)
})

describe('an address that is not confirmed', () => {
  const PERSON = { firstName: 'Ánh', lastName: 'Privatename' }

  test('gets the validation email, with the first name that the agent saw and nothing else of the person', async () => {
    const renter = await addApplicant(world, PERSON)
    await decide(renter, 'approve')
    await world.patch('/me', renter, { firstName: SPAM })

    const [mail, ...others] = await newsTo(world, renter)
    expect([mail.subject, others]).toEqual(['Your account is validated: you can book a car', []])
    for (const part of [mail.text, mail.html]) {
      expect(part).toMatch(/Hello Ánh,[^]*What to do next[^]*To confirm this address/)
      expect(part).not.toMatch(/Privatename|2035|cheap-pills/)
    }
  })

  test('gets the rejection with its reason', async () => {
    const renter = await addApplicant(world, PERSON)
    await decide(renter, 'reject', { reason: 'The selfie is too dark.' })
    const [{ text }] = await newsTo(world, renter)
    expect(text).toMatch(/Hello Ánh,[^]*The selfie is too dark\./)
    expect(text).not.toContain('Privatename')
  })

  test("is not told a renewed licence's date", async () => {
    const renter = await submitDocuments(world, await addUser(world, { emailConfirmed: false }), {
      licenseExpiry: '2041-02-03',
    })
    await decide(renter, 'approve')
    expect(await newsTo(world, renter)).toMatchObject([{ text: expect.not.stringContaining('2041') }])
  })

  test('hears of a booking only that there is news, and gets the details of later ones once confirmed', async () => {
    const fleet = await addFleet(world)
    const renter = await addUser(world, { ...PERSON, emailConfirmed: false })
    const booking = await book(world, renter, fleet.order())

    const [mail] = await mailTo(world, renter)
    expect([mail.subject, mail.text]).toEqual(['There is news in the app', expect.stringContaining('To confirm this')])
    expect(mail.text + mail.html).not.toMatch(/Ánh|Privatename|Toyota|PAB|Stabroek|33,630|Jan/)

    await askAgain(renter)
    await confirmAddress(world, renter)
    await world.post(`/bookings/${booking.id}/cancel`, renter)
    expect((await mailTo(world, renter)).at(-1).text).toMatch(/Hello Ánh,[^]*33,630/)
  })

  describe('and whose password is reset', () => {
    let renter, code
    beforeEach(async () => {
      renter = await signUp(world)
      await askForReset(renter)
      code = await codeSentTo(world, renter)
    })

    test('is asked for the phone number, but only once the code is right', async () => {
      expect((await reset(renter, otherThan(code))).body.fields).toHaveProperty('code')
      expect((await reset(renter, otherThan(code), { phone: '600 1234' })).body.fields).toHaveProperty('code')
      expect(await reset(renter, code)).toMatchObject({ status: 409, body: { code: 'phone_needed' } })
      expect((await signIn(renter)).status).toBe(200)
      expect((await reset(renter, code, { phone: '+592-600-1234' })).status).toBe(200)
    })

    test('counts a wrong number as a guess', async () => {
      expect(await countStatuses(8, (_, index) => reset(renter, code, { phone: `611 000${index}` }))).toEqual({
        400: 5,
        429: 3,
      })
      expect([(await reset(renter, code, { phone: renter.phone })).status, (await signIn(renter)).status]).toEqual([
        429, 200,
      ])
    })
  })
})

describe('changing the address', () => {
  test('needs the password, and a wrong one signs nobody out', async () => {
    const renter = await addUser(world)
    expect(await change(renter, NEW.email, 'wrong')).toMatchObject({
      status: 400,
      body: { fields: { password: expect.any(String) } },
    })
    expect(await countStatuses(12, () => change(renter, NEW.email, 'wrong'))).toEqual({ 400: 9, 429: 3 })
    expect([await me(renter), await mailTo(world, NEW)]).toMatchObject([{ pendingEmail: null }, []])
  })

  test('replaces a mistyped one at once, and nothing that went to it works any more', async () => {
    const renter = await signUp(world)
    const confirmCode = await codeSentTo(world, renter)
    await askForReset(renter)
    const resetCode = await codeSentTo(world, renter)

    expect((await change(renter, ' New.Address@Example.test ')).body).toMatchObject({
      ...NEW,
      emailConfirmed: false,
      pendingEmail: null,
    })

    expect([(await signIn(renter)).status, (await signIn(NEW)).status]).toEqual([401, 200])
    expect((await reset(NEW, resetCode, { phone: renter.phone })).status).toBe(400)
    expect((await confirm(renter, confirmCode)).status).toBe(400)
    expect((await confirm(renter, await codeSentTo(world, NEW))).body.emailConfirmed).toBe(true)
    expect(await mailTo(world, renter)).toHaveLength(2)
  })

  test('sends no code that was meant for the old address to the new one', async () => {
    const renter = await signUp(world)
    await change(renter)
    expect([(await mailTo(world, renter)).length, (await mailTo(world, NEW)).length]).toEqual([1, 1])
  })

  test('keeps a confirmed one until the new one is confirmed, and tells it both times', async () => {
    const renter = await addUser(world, { firstName: 'Ánh' })
    expect((await change(renter)).body).toMatchObject({
      email: renter.email,
      emailConfirmed: true,
      pendingEmail: NEW.email,
    })
    expect([(await signIn(renter)).status, (await signIn(NEW)).status]).toEqual([200, 401])
    expect((await mailTo(world, NEW))[0].text).not.toContain('Ánh')

    const { body } = await confirm(renter, await codeSentTo(world, NEW))

    expect(body).toMatchObject({ ...NEW, emailConfirmed: true, pendingEmail: null })
    expect([(await signIn(renter)).status, (await signIn(NEW)).status]).toEqual([401, 200])
    expect(await subjectsTo(renter)).toEqual(['A new email address was asked for', 'Your email address was changed'])
  })

  test.each([
    ['taking it back', (renter) => world.delete('/me/email', renter)],
    ['giving the confirmed address again', (renter) => change(renter, renter.email)],
    [
      'a new password',
      (renter) => world.post('/me/password', renter, { password: PASSWORD, newPassword: 'another one' }),
    ],
  ])('is called off by %s', async (_what, callOff) => {
    const renter = await addUser(world)
    await change(renter)
    const code = await codeSentTo(world, NEW)
    await callOff(renter)
    expect((await confirm(renter, code)).status).toBe(400)
    expect(await me(renter)).toMatchObject({ email: renter.email, emailConfirmed: true, pendingEmail: null })
  })

  test('is refused an address that has an account, or gets one before the code is typed', async () => {
    const [renter, other] = [await addUser(world), await addUser(world)]
    expect((await change(renter, other.email)).body.code).toBe('email_taken')
    await change(renter)
    const code = await codeSentTo(world, NEW)
    await signUp(world, NEW)
    expect((await confirm(renter, code)).body.code).toBe('email_taken')
    expect([(await me(renter)).email, await subjectsTo(renter)]).toEqual([
      renter.email,
      ['A new email address was asked for'],
    ])
  })

  test('reaches ten addresses an hour', async () => {
    const renter = await signUp(world)
    const statuses = []
    for (let count = 0; count < 11; count += 1) {
      statuses.push((await change(renter, `address${count}@example.test`)).status)
    }
    expect(statuses).toEqual([...Array(10).fill(200), 429])
  })
})
