import { addApplicant, pushesTo } from './support/accounts'
import { addCar, addFleet, addUser, book } from './support/fixtures'
import { addRental } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const todayFor = async (role) => (await world.get('/staff/today', await addUser(world, { role }))).body

test('lists what is late or due within 24 hours, counts the cars, and names renters to managers alone', async () => {
  const fleet = await addFleet(world)
  const rental = await addRental(world, { fleet, endAt: minutesOn(180) })
  await rental.begin()
  const spare = await addCar(world, fleet.station)
  await addCar(world, fleet.station, { inMaintenance: true })
  const bookSpare = async (from) =>
    book(
      world,
      await addUser(world),
      fleet.order({ carId: spare.id, startAt: minutesOn(from), endAt: minutesOn(from + 60) }),
    )
  const last = await bookSpare(200 + 24 * 60)
  const first = await bookSpare(300)
  await bookSpare(260 + 24 * 60)
  await world.setClock(minutesOn(200))

  expect(await todayFor('fleet')).toMatchObject({
    pickUps: { count: 2, items: [{ id: first.id, plate: spare.plate, station: 'Stabroek Market' }, { id: last.id }] },
    returns: { count: 1, items: [{ id: rental.booking.id, dueAt: rental.booking.endAt, renterName: 'Test Renter' }] },
    cars: { out: 1, free: 1, offRoad: 1 },
    reviews: { count: 0, nextReviewBy: null },
  })
  const forAgent = await todayFor('agent')
  expect(forAgent.pickUps.count).toBe(2)
  expect(JSON.stringify(forAgent)).not.toContain('Test Renter')
})

test('counts the reviews that wait, with the nearest deadline', async () => {
  const { reviewBy } = await addApplicant(world)
  await world.setClock(minutesOn(24 * 60))
  await addApplicant(world)
  expect((await todayFor('agent')).reviews).toEqual({ count: 2, nextReviewBy: reviewBy })
})

test('a sign-up is pushed once to the agents, or to the managers while there is no agent', async () => {
  const phoneOf = async (changes) => {
    const token = `ExponentPushToken[${Object.values(changes).join('-')}]`
    await world.post('/me/push-tokens', await addUser(world, changes), { token })
    return () => pushesTo(world, token)
  }
  const toManager = await phoneOf({ role: 'fleet' })
  const toSuspended = await phoneOf({ role: 'agent', status: 'suspended' })
  await addApplicant(world)
  const toAgent = await phoneOf({ role: 'agent' })
  const applicant = await addApplicant(world)
  await world.post('/me/documents', applicant, applicant.form)

  expect(await toAgent()).toMatchObject([
    { title: 'A new sign-up to review', body: expect.stringMatching(/by .*PM\.$/) },
  ])
  expect(await toManager()).toHaveLength(1)
  expect(await toSuspended()).toEqual([])
})
