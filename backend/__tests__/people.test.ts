import { addApplicant, codeSentTo, confirmAddress, mailTo, signUp } from './support/accounts'
import { addFleet, addUser, book, PASSWORD } from './support/fixtures'
import { refusedAs } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const reason = 'They rang'

let manager
beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet', firstName: 'Fleet', lastName: 'Manager', email: 'boss@office.test' })
})

const idsAt = async (path, query) =>
  (await world.get(`${path}?${new URLSearchParams(query)}`, manager)).body.items.map(({ id }) => id)
const find = (q) => idsAt('/admin/users', { q })
const fileOf = async ({ id }) => (await world.get(`/admin/users/${id}`, manager)).body
const signIn = (email, password = PASSWORD) => world.post('/auth/signin', null, { email, password })
const askForReset = (email) => world.post('/auth/reset-code', null, { email })

const addApproved = async (...details) => {
  const renter = await addApplicant(world, ...details)
  await world.post(`/reviews/${renter.id}/approve`, manager, {})
  return renter
}

describe('search', () => {
  test('finds a person, and their bookings, with or without accents and apostrophes', async () => {
    const wanted = await addUser(world, { firstName: 'José Łukasz', lastName: 'D’Aguiar', email: 'one@a.test' })
    await addUser(world, { firstName: 'Anne Marie', lastName: "O'Neil", email: 'two@a.test' })
    const booking = await book(world, wanted, (await addFleet(world)).order())

    const spellings = ["D'Aguiar", 'D’Aguiar', 'd`aguiar', 'D´Aguiar', 'DAGUIAR', 'd aguiar', 'Jose', 'JOSÉ', 'lukasz']
    for (const q of [...spellings, 'Jose\u0301', '\u200Bjose', "D'Aguiar, Jose"]) {
      expect([q, await find(q), await idsAt('/admin/bookings', { q })]).toEqual([q, [wanted.id], [booking.id]])
    }
    for (const q of ['Anne-Marie', 'O’Neíl']) {
      expect(await find(q)).toHaveLength(1)
    }
    for (const q of ['Jose Neil', '%', '_', '\\']) {
      expect([q, await find(q)]).toEqual([q, []])
    }
  })

  test('finds the validated name after a rename', async () => {
    const renter = await addApproved({ firstName: 'Indra', lastName: 'Persaud', email: 'one@a.test' })
    const booking = await book(world, renter, (await addFleet(world)).order())
    await world.patch('/me', renter, { firstName: 'Someone', lastName: 'Else' })

    for (const q of ['indra persaud', 'someone else']) {
      expect([await find(q), await idsAt('/admin/bookings', { q })]).toEqual([[renter.id], [booking.id]])
    }
  })

  test('finds someone with no booking by email, phone or licence number, however typed', async () => {
    const local = await addApplicant(
      world,
      { email: 'ann_b@a.test', phone: '612 3456' },
      { licenseNumber: 'GY-77/8901' },
    )
    const visitor = await signUp(world, { email: 'two@a.test', phone: '+44 7911 987654' })

    for (const q of ['ANN_B@a.test', '612-3456', '+592 612 3456', '011 592 612 3456', 'gy 778901', '77-8901']) {
      expect([q, await find(q)]).toEqual([q, [local.id]])
    }
    for (const q of ['07911 987654', '0044 (7911) 987654']) {
      expect([q, await find(q)]).toEqual([q, [visitor.id]])
    }
  })

  test('lists a group, and pages people who joined at one instant without a gap', async () => {
    const drafts = [await signUp(world), await signUp(world), await signUp(world)]
    expect(await idsAt('/admin/users', { group: 'staff' })).toEqual([manager.id])
    expect(await idsAt('/admin/users', { group: 'approved' })).toEqual([])

    const { items, next } = (await world.get('/admin/users?group=draft&limit=2', manager)).body
    const paged = [...items.map(({ id }) => id), ...(await idsAt('/admin/users', { group: 'draft', cursor: next }))]
    expect(paged.sort()).toEqual(drafts.map(({ id }) => id).sort())
  })
})

test("each look at an approved person's documents is recorded, and the review and their own are not", async () => {
  const agent = await addUser(world, { role: 'agent', firstName: 'Nosy', lastName: 'Agent' })
  const renter = await addApplicant(world)
  const { idCardKey, selfieKey } = renter.form
  await world.get(`/media/${idCardKey}`, agent)
  await world.post(`/reviews/${renter.id}/approve`, agent, {})
  await world.get(`/media/${idCardKey}`, renter)
  expect(await fileOf(renter)).toMatchObject({ looks: [], documents: { length: 3 } })

  await world.get(`/media/${idCardKey}?size=thumb`, agent)
  await world.get(`/media/${selfieKey}`, agent)
  await world.setClock(minutesOn(5))
  await world.get(`/media/${idCardKey}`, manager)

  const at = (minutes) => new Date(minutesOn(minutes)).toISOString()
  expect((await fileOf(renter)).looks).toEqual([
    { by: 'Fleet Manager', at: at(5) },
    { by: 'Nosy Agent', at: at(0) },
  ])
  const exported = (await world.get('/me/export', renter)).body
  expect(exported.documentsSeenByStaffAt).toEqual([at(5), at(0)])
  expect(JSON.stringify(exported)).not.toContain('Nosy Agent')
})

describe('a correction of the email', () => {
  const email = 'right@example.test'
  const correct = ({ id }, to = email) => world.post(`/admin/users/${id}/email`, manager, { email: to, reason })

  test('mends a typo, and the stranger who had the mail is left with nothing', async () => {
    const renter = await signUp(world)
    await askForReset(renter.email)
    const reset = { code: await codeSentTo(world, renter), password: 'the stranger’s', phone: renter.phone }

    expect((await correct(renter, ' Right@Example.test ')).status).toBe(204)

    for (const address of [renter.email, email]) {
      expect((await world.post('/auth/reset-password', null, { ...reset, email: address })).status).toBe(400)
    }
    expect((await signIn(email)).body.user).toMatchObject({ id: renter.id, emailConfirmed: false })
    expect((await fileOf(renter)).actions).toMatchObject([{ action: 'correctEmail', reason, by: 'Fleet Manager' }])
  })

  test('gives a caller who posed as the renter no reset code, until the signed-in renter confirms it', async () => {
    const renter = await signUp(world)
    await correct(renter)
    const code = await codeSentTo(world, { email })

    await askForReset(email)
    expect((await mailTo(world, { email })).at(-1).subject).toBe('This address cannot reset a password yet')
    const reset = { email, password: 'the caller’s own', phone: renter.phone }
    expect((await world.post('/auth/reset-password', null, { ...reset, code })).status).toBe(400)

    await world.post('/me/email/confirm', renter, { code })
    await askForReset(email)
    const resetCode = await codeSentTo(world, { email })
    expect((await world.post('/auth/reset-password', null, { ...reset, code: resetCode })).status).toBe(200)
  })

  test('leaves a confirmed address in use, and tells it', async () => {
    const renter = await addUser(world)
    await correct(renter)

    expect(await fileOf(renter)).toMatchObject({ email: renter.email, pendingEmail: email })
    expect((await mailTo(world, renter)).at(-1).text).toMatch(/Our staff were asked/)
    await askForReset(email)
    expect(await mailTo(world, { email })).toMatchObject([{ subject: 'Confirm your email address' }])
    expect(await confirmAddress(world, { ...renter, email })).toMatchObject({ email, emailConfirmed: true })
  })

  test('is refused for an address in use, for the same address, and for staff', async () => {
    const renter = await signUp(world)
    expect(await correct(renter, manager.email)).toMatchObject(refusedAs('email_taken'))
    expect((await correct(renter, renter.email)).body.fields).toHaveProperty('email')
    expect(await correct(await addUser(world, { role: 'agent' }))).toMatchObject(refusedAs('wrong_state'))
  })
})

describe('staff', () => {
  const email = 'new@office.test'
  const details = { email, firstName: 'New', lastName: 'Agent', phone: '600 1234', birthDate: '2007-01-01' }
  const add = (changes) =>
    world.post('/admin/staff', manager, { ...details, role: 'agent', password: PASSWORD, ...changes })
  const remove = ({ id }, by = manager) => world.post(`/admin/staff/${id}/remove`, by, { reason })

  test('a new member signs in with the password that the manager was shown, and their inbox opens nothing', async () => {
    const { firstPassword } = (await add()).body
    const { token, user } = (await signIn(email, firstPassword)).body
    expect(user.role).toBe('agent')
    expect((await world.get('/reviews', { token })).status).toBe(200)

    await askForReset(email)
    const mail = await mailTo(world, { email })
    expect(mail.map(({ subject }) => subject).sort()).toEqual([
      'Confirm your email address',
      'This address cannot reset a password yet',
    ])
    expect(JSON.stringify(mail)).not.toContain(firstPassword)
  })

  test("adding needs the manager's password, and takes over nobody's account", async () => {
    expect((await add({ password: 'a guess' })).body.fields).toHaveProperty('password')
    for (const other of [await signUp(world), await addUser(world, { role: 'fleet' })]) {
      expect(await add({ email: other.email })).toMatchObject(refusedAs('email_taken'))
      expect((await signIn(other.email)).body.user.role).toBe(other.role)
    }
  })

  test('removing ends the role and the sessions at once, and they can be added again', async () => {
    const { user, firstPassword } = (await add()).body
    const session = (await signIn(email, firstPassword)).body

    expect((await remove(user)).status).toBe(204)
    expect((await world.get('/reviews', session)).status).toBe(401)
    expect(await fileOf(user)).toMatchObject({ role: 'renter', status: 'draft' })
    expect(await remove(user)).toMatchObject(refusedAs('wrong_state'))

    const asRenter = (await signIn(email, firstPassword)).body
    expect((await add({ role: 'fleet' })).body.user).toMatchObject({ id: user.id, role: 'fleet' })
    expect((await world.get('/me', asRenter)).status).toBe(401)
    expect((await signIn(email, firstPassword)).status).toBe(401)
  })

  test('one fleet manager always stays', async () => {
    expect(await remove(manager)).toMatchObject(refusedAs('wrong_state'))
    const other = await addUser(world, { role: 'fleet' })
    const answers = await Promise.all([remove(other), remove(manager, other)])
    expect(answers.filter(({ status }) => status === 204)).toHaveLength(1)
  })
})
