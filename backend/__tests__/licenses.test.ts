import { addApplicant, documentsForm, mailTo, pushesTo, submitDocuments } from './support/accounts'
import { addFleet, addUser, book, tryToBook } from './support/fixtures'
import { CARDS, standing } from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const DAY = 24 * 60

let agent
beforeEach(async () => {
  agent = await addUser(world, { role: 'agent' })
})

const submit = async (who, licenseExpiry) =>
  world.post('/me/documents', who, await documentsForm(world, who, { licenseExpiry }))
const approve = ({ id }) => world.post(`/reviews/${id}/approve`, agent)
const review = async ({ id }) => (await world.get(`/reviews/${id}`, agent)).body
const me = async (who) => (await world.get('/me', who)).body

describe('a licence that has expired', () => {
  test.each(['draft', 'approved'])('is refused from a renter who is %s, and changes nothing', async (status) => {
    const renter = await addUser(world, { status })
    const before = await me(renter)
    expect((await submit(renter, '2022-03-01')).body.fields).toEqual({
      licenseExpiry: 'This licence expired on 1 Mar 2022.',
    })
    expect(await me(renter)).toEqual(before)
  })

  test('while it waited cannot be approved, only rejected', async () => {
    const renter = await submitDocuments(world, await addUser(world, { status: 'draft' }), {
      licenseExpiry: '2027-01-12',
    })
    await world.setClock(minutesOn(DAY))
    expect((await approve(renter)).body).toMatchObject({
      code: 'license_unusable',
      message: expect.stringContaining('12 Jan 2027'),
    })
    expect([(await me(renter)).status, await mailTo(world, renter)]).toEqual(['pending', []])
    expect((await world.post(`/reviews/${renter.id}/reject`, agent, { reason: 'Expired' })).status).toBe(200)
  })
})

describe('a renewal that ends sooner than the licence in force', () => {
  let renter, fleet
  beforeEach(async () => {
    renter = await addUser(world)
    fleet = await addFleet(world)
  })

  test('is flagged, with both dates in view', async () => {
    await submit(renter, '2029-01-01')
    expect(await review(renter)).toMatchObject({
      flags: ['license_shortened', 'renewal'],
      licenseExpiry: '2035-01-01',
      documents: [{}, { licenseExpiry: '2029-01-01' }, {}],
    })
  })

  test('is refused if it leaves a booking uncovered', async () => {
    await book(world, renter, fleet.order())
    expect((await submit(renter, '2027-01-13')).body.fields.licenseExpiry).toContain(
      'before a booking that ends on Thu 14 Jan',
    )
    expect((await submit(renter, '2027-01-14')).status).toBe(200)
  })

  test('cannot be approved over a booking that was made while it waited', async () => {
    await submit(renter, '2027-01-13')
    await book(world, renter, fleet.order())
    expect([(await approve(renter)).body.code, (await me(renter)).licenseExpiry]).toEqual([
      'license_unusable',
      '2035-01-01',
    ])
  })

  test('and is approved while the renter is at their bank, undoes that payment', async () => {
    await submit(renter, '2027-01-13')
    const { challengeUrl } = (await tryToBook(world, renter, fleet.order(), { card: CARDS.challenges, key: 'key' }))
      .body
    await approve(renter)
    await world.post(new URL(challengeUrl).pathname, null, { pass: true })
    await world.jobs.runDue()
    expect((await world.get('/me/payment-attempts/key', renter)).body.refusal.code).toBe('license_expires')
    expect(standing(world)).toEqual({ paid: 0, held: 0 })
  })
})

describe('the reminder', () => {
  const reminders = async (who) =>
    (await mailTo(world, who)).map(({ subject }) => subject).filter((subject) => subject.includes('expires'))

  test('comes 30 days ahead by email and push, once for each licence', async () => {
    const renter = await addUser(world, { licenseExpiry: '2027-02-12' })
    await world.post('/me/push-tokens', renter, { token: 'ExponentPushToken[phone]' })
    expect(await reminders(renter)).toEqual([])
    await world.setClock(minutesOn(DAY))
    await world.setClock(minutesOn(2 * DAY))
    expect(await reminders(renter)).toEqual(['Your driver’s licence expires on 12 Feb 2027'])
    expect(await pushesTo(world, 'ExponentPushToken[phone]')).toMatchObject([{ title: 'Your licence expires soon' }])

    await submit(renter, '2027-06-01')
    await approve(renter)
    await world.setClock('2027-05-02T09:00:00-04:00')
    expect(await reminders(renter)).toHaveLength(2)
  })

  test('comes at once three days from expiry, but not during a renewal, before approval or after expiry', async () => {
    const soon = { licenseExpiry: '2027-01-15' }
    const users = [
      await addUser(world, soon),
      await addUser(world, { ...soon, renewing: true }),
      await addUser(world, { ...soon, status: 'pending' }),
      await addUser(world, { licenseExpiry: '2027-01-11' }),
    ]
    const counts = []
    for (const user of users) {
      counts.push((await reminders(user)).length)
    }
    expect(counts).toEqual([1, 0, 0, 0])
  })
})

test('the time promised for a review stands when a holiday is entered later', async () => {
  const manager = await addUser(world, { role: 'fleet' })
  const renter = await addApplicant(world)
  await world.post('/admin/holidays', manager, { date: '2027-01-12', name: 'A sudden holiday' })

  const promised = minutesOn(8 * 60)
  expect([renter.reviewBy, (await me(renter)).reviewBy, (await review(renter)).reviewBy]).toEqual([
    promised,
    promised,
    promised,
  ])
  expect((await addApplicant(world)).reviewBy).toBe(minutesOn(DAY))
  await world.setClock(minutesOn(8 * 60 + 1))
  const { items } = (await world.get('/staff/attention', manager)).body
  expect(items.find(({ kind }) => kind === 'reviews_overdue').message).toMatch(/^(1|One|A) /)
})
