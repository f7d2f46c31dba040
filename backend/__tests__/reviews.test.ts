import { holidays } from '../src/models/holidays'
import {
  addApplicant,
  confirmAddress,
  newsTo,
  documentsForm,
  pushesTo,
  signUp,
  submitDocuments,
} from './support/accounts'
import { addUser } from './support/fixtures'
import { minutesOn, NOW, useWorld } from './support/world'

const world = useWorld()

const PHONE = 'ExponentPushToken[renter]'

let agent
beforeEach(async () => {
  agent = await addUser(world, { role: 'agent', firstName: 'Test', lastName: 'Agent' })
})

const me = async (who) => (await world.get('/me', who)).body
const review = async ({ id }) => (await world.get(`/reviews/${id}`, agent)).body
const queue = async (query = '') => (await world.get(`/reviews${query}`, agent)).body
const approve = ({ id }, body = {}, by = agent) => world.post(`/reviews/${id}/approve`, by, body)
const reject = ({ id }, reason = 'The selfie is too dark.', by = agent) =>
  world.post(`/reviews/${id}/reject`, by, { reason })

describe('submitting documents', () => {
  test.each([
    ['a Saturday', '2027-01-09T10:00', '2027-01-10T10:00'],
    ['a Tuesday morning', '2027-01-12T09:00', '2027-01-12T17:00'],
    ['a Tuesday evening', '2027-01-12T18:00', '2027-01-13T17:00'],
    ['Republic Day', '2027-02-23T09:00', '2027-02-24T09:00'],
  ])('on %s makes the account pending, with its target', async (_day, submitted, by) => {
    await world.db.insert(holidays).values({ date: '2027-02-23', name: 'Republic Day' })
    await world.setClock(`${submitted}:00-04:00`)
    const renter = await addApplicant(world)
    const expected = {
      status: 'pending',
      reviewBy: new Date(`${by}:00-04:00`).toISOString(),
      licenseExpiry: '2035-01-01',
    }
    expect(renter).toMatchObject(expected)
    expect(await me(renter)).toMatchObject(expected)
    expect((await queue()).items).toMatchObject([expected])
  })

  test.each([
    ['a missing selfie', () => ({ selfieKey: undefined }), 'selfieKey'],
    ['one photo in two slots', (form) => ({ selfieKey: form.idCardKey }), 'selfieKey'],
    ["another renter's photo", (_papers, others) => ({ licenseKey: others.licenseKey }), 'licenseKey'],
    ['an unknown photo', () => ({ idCardKey: 'nothing' }), 'idCardKey'],
    ['a blank licence number', () => ({ licenseNumber: '  ' }), 'licenseNumber'],
    ['an expiry that is no date', () => ({ licenseExpiry: '2030-02-30' }), 'licenseExpiry'],
  ])('with %s is refused, and uses up no photo', async (_what, spoil, field) => {
    const [renter, other] = [await signUp(world), await signUp(world)]
    const [form, others] = [await documentsForm(world, renter), await documentsForm(world, other)]
    const { status, body } = await world.post('/me/documents', renter, { ...form, ...spoil(form, others) })
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]])
    expect(await me(renter)).toMatchObject({ status: 'draft' })
    expect((await world.post('/me/documents', renter, form)).status).toBe(200)
    expect((await world.post('/me/documents', other, others)).status).toBe(200)
  })

  test('again after a lost answer changes nothing, but other documents must wait', async () => {
    const renter = await signUp(world)
    const form = await documentsForm(world, renter)
    const twice = await Promise.all([1, 2].map(() => world.post('/me/documents', renter, form)))
    expect(twice.map(({ status }) => status)).toEqual([200, 200])
    await world.setClock(minutesOn(5))
    expect((await world.post('/me/documents', renter, form)).body.submittedAt).toBe(NOW.toISOString())
    expect((await world.post('/me/documents', renter, { ...form, licenseExpiry: '2040-01-01' })).status).toBe(409)
    expect((await world.post('/me/documents', renter, await documentsForm(world, renter))).status).toBe(409)
    expect((await queue()).items).toHaveLength(1)
  })

  test('does not lift a suspension', async () => {
    const renter = await addUser(world, { status: 'suspended' })
    expect((await world.post('/me/documents', renter, await documentsForm(world, renter))).body).toMatchObject({
      code: 'wrong_state',
    })
  })
})

describe('the queue', () => {
  test('is oldest first, in pages, also among those sent at the same instant', async () => {
    await world.setClock(minutesOn(60))
    const last = await addApplicant(world)
    await world.setClock(NOW)
    const [first, second] = [await addApplicant(world), await addApplicant(world)]
    await signUp(world)
    const page = await queue('?limit=1')
    const rest = await queue(`?cursor=${page.next}`)
    expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([first.id, second.id, last.id])
    expect(rest.next).toBeNull()
  })

  test('names the photos that wait, and not those sent before', async () => {
    const applicant = await addApplicant(world)
    await reject(applicant, 'Too dark.')
    await submitDocuments(world, applicant)
    const { documents } = await review(applicant)

    expect(documents).toHaveLength(3)
    expect((await queue()).items.map(({ photoKeys }) => photoKeys.sort())).toEqual([
      documents.map(({ imageKey }) => imageKey).sort(),
    ])
  })

  test('and its decisions are closed to renters', async () => {
    const [applicant, renter] = [await addApplicant(world), await addUser(world)]
    const answers = [
      await world.get('/reviews', renter),
      await world.get(`/reviews/${applicant.id}`, renter),
      await approve(applicant, {}, renter),
      await reject(applicant, 'No', renter),
    ]
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403])
  })

  test('leaves out a suspended applicant, whom no decision can reinstate', async () => {
    const [applicant, manager] = [await addApplicant(world), await addUser(world, { role: 'fleet' })]
    await world.post(`/admin/users/${applicant.id}/suspend`, manager, { reason: 'A forged card' })
    expect([(await queue()).items, (await approve(applicant)).status]).toEqual([[], 409])
    await world.post(`/admin/users/${applicant.id}/reinstate`, manager, { reason: 'It was real' })
    expect([(await queue()).items.length, (await approve(applicant)).status]).toEqual([1, 200])
  })

  test('shows the three documents, and no flag on a clean account', async () => {
    const renter = await addApplicant(world, {}, { licenseNumber: 'DL 1', licenseExpiry: '2027-01-12' })
    expect(await review(renter)).toMatchObject({
      flags: [],
      documents: [
        { kind: 'id_card', imageKey: renter.form.idCardKey },
        { kind: 'license', imageKey: renter.form.licenseKey, licenseNumber: 'DL 1', licenseExpiry: '2027-01-12' },
        { kind: 'selfie', imageKey: renter.form.selfieKey },
      ],
    })
    expect(await review(await signUp(world))).toMatchObject({ flags: [], documents: [], submissionId: null })
    expect((await world.get('/reviews/nobody', agent)).status).toBe(404)
  })

  test('flags an expired licence, and a number that another account typed differently', async () => {
    await addApplicant(world, {}, { licenseNumber: 'DL-4471/09' })
    const renter = await addApplicant(world, {}, { licenseNumber: 'dl 4471 09', licenseExpiry: '2027-01-12' })
    await world.setClock(minutesOn(15 * 60))
    expect((await review(renter)).flags).toEqual(['license_expired', 'license_on_other_account'])
  })
})

describe('a decision', () => {
  test('to approve sends one email and one push, and is recorded', async () => {
    const renter = await confirmAddress(world, await addApplicant(world, { firstName: 'Ánh' }))
    await world.post('/me/push-tokens', renter, { token: PHONE })
    expect((await approve(renter)).body).toMatchObject({
      status: 'approved',
      reviewedAt: NOW.toISOString(),
      reviewBy: null,
    })

    const mails = await newsTo(world, renter)
    expect(mails).toMatchObject([{ subject: expect.stringContaining('validated'), copies: 1 }])
    for (const words of ['Hello Ánh,', 'What to do next', '+592 200 0000', '1 Jan 2035']) {
      expect(mails[0].text).toContain(words)
      expect(mails[0].html).toContain(words)
    }
    expect(await pushesTo(world, PHONE)).toMatchObject([{ to: PHONE, body: expect.stringContaining('approved') }])
    expect((await review(renter)).decisions).toEqual([
      { approved: true, reason: null, decidedBy: 'Test Agent', decidedAt: NOW.toISOString() },
    ])
    expect((await queue()).items).toEqual([])
  })

  test('to approve stays an approval whatever else the body holds', async () => {
    expect((await approve(await addApplicant(world), { reason: 'Fine' })).body).toMatchObject({
      status: 'approved',
      rejectReason: null,
    })
  })

  test('to reject needs a reason, emails it, and lets the renter try again with new photos', async () => {
    const renter = await addApplicant(world, {}, { licenseNumber: 'DL 7' })
    expect((await reject(renter, ' \n ')).status).toBe(400)
    await reject(renter, 'The selfie is too dark.')
    expect(await me(renter)).toMatchObject({
      status: 'rejected',
      rejectReason: 'The selfie is too dark.',
      reviewBy: null,
    })
    expect(await newsTo(world, renter)).toMatchObject([{ text: expect.stringContaining('The selfie is too dark.') }])

    expect((await world.post('/me/documents', renter, renter.form)).status).toBe(400)
    const again = await submitDocuments(world, renter, { licenseNumber: 'DL 7' })
    expect(again).toMatchObject({ status: 'pending', rejectReason: null })
    expect(await review(renter)).toMatchObject({
      flags: ['rejected_before'],
      documents: [{ imageKey: again.form.idCardKey }, {}, {}],
    })
  })

  test('made by several agents at once is made by the first, with one email', async () => {
    const renter = await addApplicant(world)
    const manager = await addUser(world, { role: 'fleet' })
    const answers = await Promise.all([
      approve(renter),
      reject(renter, 'No', manager),
      approve(renter, {}, manager),
      reject(renter),
    ])
    const [won, ...lost] = answers.sort((one, other) => one.status - other.status)
    expect(lost.map(({ body }) => body.code)).toEqual(['already_decided', 'already_decided', 'already_decided'])
    expect((await me(renter)).status).toBe(won.body.status)
    expect(await newsTo(world, renter)).toMatchObject([{ copies: 1 }])
  })

  test('is refused on a draft, and on the agent’s own account', async () => {
    expect((await approve(await signUp(world))).status).toBe(409)
    await submitDocuments(world, agent)
    expect((await approve(agent)).body.code).toBe('own_account')
  })

  test.each([
    ['documents', (renter) => reject(renter).then(() => submitDocuments(world, renter))],
    ['date of birth', (renter) => world.patch('/me', renter, { birthDate: '1991-05-26' })],
    ['name', (renter) => world.patch('/me', renter, { lastName: 'Other' })],
  ])('is refused when the %s changed after the agent looked', async (_what, change) => {
    const renter = await addApplicant(world)
    const { submissionId } = await review(renter)
    await change(renter)
    expect((await approve(renter, { submissionId })).body.code).toBe('documents_replaced')
    expect((await approve(renter, { submissionId: (await review(renter)).submissionId })).status).toBe(200)
  })

  test('keeps the validated name for staff after the renter changes theirs', async () => {
    const renter = await addApplicant(world)
    await approve(renter)
    await world.patch('/me', renter, { lastName: 'Married' })
    expect(await review(renter)).toMatchObject({
      lastName: 'Married',
      validatedName: 'Test Renter',
      flags: ['name_changed'],
    })
  })
})

describe('a renewed licence', () => {
  let renter
  beforeEach(async () => {
    renter = await submitDocuments(world, await addUser(world, { licenseExpiry: '2027-03-01' }), {
      licenseExpiry: '2032-03-01',
    })
  })

  test('waits in the queue while the account stays approved on the old one', async () => {
    expect(renter).toMatchObject({ status: 'approved', licenseExpiry: '2027-03-01', reviewBy: minutesOn(8 * 60) })
    expect((await queue()).items).toMatchObject([{ id: renter.id }])
    expect((await review(renter)).flags).toEqual(['renewal'])
  })

  test('counts once it is approved', async () => {
    await approve(renter)
    expect(await me(renter)).toMatchObject({ status: 'approved', licenseExpiry: '2032-03-01', reviewBy: null })
    expect(await newsTo(world, renter)).toMatchObject([{ text: expect.stringContaining('1 Mar 2032') }])
  })

  test('that is rejected leaves the old one in force', async () => {
    await reject(renter, 'It is cut off.')
    expect(await me(renter)).toMatchObject({
      status: 'approved',
      licenseExpiry: '2027-03-01',
      reviewBy: null,
      rejectReason: 'It is cut off.',
    })
    expect(await newsTo(world, renter)).toMatchObject([{ text: expect.stringContaining('stays approved') }])
  })
})
