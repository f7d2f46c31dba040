import { codeSentTo, countStatuses, mailTo, otherThan, signUp } from './support/accounts'
import { addUser, PASSWORD } from './support/fixtures'
import { useWorld } from './support/world'

const world = useWorld()

const MY_PHONE = { installId: 'the-install-on-my-own-phone' }
const THEIR_PHONE = { installId: 'the-install-of-a-stranger' }
const NEW_PASSWORD = 'a new password'

const signIn = ({ email }, password, more) => world.post('/auth/signin', null, { email, password, ...more })
const askForReset = ({ email }, more) => world.post('/auth/reset-code', null, { email, ...more })
const reset = ({ email }, code, more) =>
  world.post('/auth/reset-password', null, { email, code, password: NEW_PASSWORD, ...more })
const statusOf = async (who) => (await world.get('/me', who)).status

let renter
beforeEach(async () => {
  renter = await addUser(world)
})

describe('a new password', () => {
  const change = (password, newPassword = NEW_PASSWORD) =>
    world.post('/me/password', renter, { password, newPassword, ...MY_PHONE })

  test('ends the other sessions and any reset code, keeps this one, and is told of once though it is sent twice', async () => {
    const other = (await signIn(renter, PASSWORD)).body
    await askForReset(renter)
    const code = await codeSentTo(world, renter)

    expect([(await change(PASSWORD)).status, (await change(PASSWORD)).status]).toEqual([204, 204])

    expect([await statusOf(renter), await statusOf(other), (await reset(renter, code)).status]).toEqual([200, 401, 400])
    expect([(await signIn(renter, PASSWORD)).status, (await signIn(renter, NEW_PASSWORD)).status]).toEqual([401, 200])
    expect((await mailTo(world, renter)).slice(1)).toMatchObject([{ subject: 'Your password was changed' }])
  })

  test('needs the current one and eight characters', async () => {
    expect((await change('wrong')).body.fields).toHaveProperty('password')
    expect((await change(PASSWORD, 'short')).body.fields).toHaveProperty('newPassword')
    expect([await statusOf(renter), (await signIn(renter, PASSWORD)).status]).toEqual([200, 200])
  })

  test('forgets the phones of whoever knew the old one', async () => {
    await signIn(renter, PASSWORD, THEIR_PHONE)
    await change(PASSWORD)
    await countStatuses(10, () => signIn(renter, 'wrong', THEIR_PHONE))
    expect((await signIn(renter, NEW_PASSWORD, MY_PHONE)).status).toBe(200)
  })
})

describe('while a stranger uses up every try on an address', () => {
  const lockOut = async (who) => {
    await signUp(world, THEIR_PHONE)
    await countStatuses(10, () => signIn(who, 'wrong', THEIR_PHONE))
    await countStatuses(5, () => askForReset(who, THEIR_PHONE))
    await countStatuses(5, async () => reset(who, otherThan(await codeSentTo(world, who)), THEIR_PHONE))
    const answers = [await signIn(who, PASSWORD, THEIR_PHONE), await askForReset(who), await reset(who, '000000')]
    expect(answers.map(({ status }) => status)).toEqual([429, 429, 429])
  }

  test.each([
    ['signed up', () => signUp(world, MY_PHONE)],
    ['signed in', () => signIn(renter, PASSWORD, MY_PHONE).then(() => renter)],
    ['only opened the app while signed in', () => world.post('/me/installs', renter, MY_PHONE).then(() => renter)],
  ])('its owner signs in on a phone on which they once %s', async (_how, begin) => {
    const owner = await begin()
    await lockOut(owner)
    expect((await signIn(owner, PASSWORD, MY_PHONE)).status).toBe(200)
  })

  test('its owner resets a forgotten password on their own phone', async () => {
    await signIn(renter, PASSWORD, MY_PHONE)
    await lockOut(renter)
    expect((await askForReset(renter, MY_PHONE)).status).toBe(204)
    expect((await reset(renter, await codeSentTo(world, renter), MY_PHONE)).status).toBe(200)
  })
})

test("an account's own phones share one limit, so more of them buy no more guesses", async () => {
  const phones = ['first', 'second', 'third'].map((name) => ({ installId: `the-${name}-install-of-this-account` }))
  for (const phone of phones) {
    await world.post('/me/installs', renter, phone)
  }
  expect(await countStatuses(18, (_, index) => signIn(renter, 'wrong', phones[index % 3]))).toEqual({ 401: 10, 429: 8 })
})

describe('the date of birth', () => {
  const setBirthDate = (who, birthDate) => world.patch('/me', who, { birthDate })

  test.each(['draft', 'pending', 'rejected'])(
    'can be corrected while %s, to one that is old enough',
    async (status) => {
      const applicant = await addUser(world, { status })
      expect((await setBirthDate(applicant, '2006-01-13')).body.fields).toHaveProperty('birthDate')
      expect((await setBirthDate(applicant, '2006-01-12')).body.birthDate).toBe('2006-01-12')
    },
  )

  test.each(['approved', 'suspended'])('is fixed once %s, though the same date may be sent again', async (status) => {
    const who = await addUser(world, { status })
    expect((await setBirthDate(who, '1991-01-01')).body.code).toBe('wrong_state')
    expect((await setBirthDate(who, who.birthDate)).body.birthDate).toBe(who.birthDate)
  })
})
