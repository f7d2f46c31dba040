import { jest } from '@jest/globals'
import { createJobRunner } from '../src/jobs/runner'
import { createDependencies } from '../src/services/dependencies'
import { applyDeadlinesTo } from '../src/services/rentals/deadlines'
import { tryToUpload } from './support/accounts'
import { addUser } from './support/fixtures'
import { anyPhoto } from './support/pictures'
import { addRental } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

// Real time passes only when a test says so.
let realMs
beforeEach(() => {
  realMs = Date.now()
  jest.spyOn(world.clock, 'real').mockImplementation(() => new Date(realMs))
})

/** Nothing runs until then, so whatever comes next is the first to find out. */
const beDownUntil = (instant) => {
  realMs += instant - world.clock.now()
  world.clock.set(instant, false)
}

describe('down from a minute before the no-show deadline until 9 minutes after', () => {
  let rental
  beforeEach(async () => {
    rental = await addRental(world)
    await rental.atStart(29)
    beDownUntil(rental.fromStart(39))
  })

  test('a new process charges nothing until 25 minutes after the deadline, and tells the renter once', async () => {
    const { clock, settings, log } = world.deps
    await createJobRunner(createDependencies(world.database, world.deps, { clock, settings, log })).runDue()
    await rental.atStart(54.9)
    expect(await rental.read()).toMatchObject({ status: 'confirmed', excused: false })
    expect((await rental.pushes()).filter((title) => title === 'You have more time')).toHaveLength(1)
    expect((await rental.lastPush()).body).toContain('11:55 AM')
    await rental.atStart(55)
    expect(await rental.read()).toMatchObject({ status: 'no_show', finalTotal: 2280 })
  })

  test('a sweep that listed the booking before the outage was recorded leaves it alone', async () => {
    expect(await applyDeadlinesTo(world.deps, rental.booking)).toBe(false)
  })

  test('the first read shows the outage, and the renter drives off', async () => {
    const [startAt, endAt] = [29, 39].map((minutes) => rental.fromStart(minutes).toISOString())
    expect((await rental.read()).outages).toMatchObject([{ cause: 'server', startAt, endAt }])
    await rental.checkIn()
    await rental.operate('unlock')
    expect((await rental.read()).status).toBe('active')
  })
})

test("neither a jump of the demo's clock nor time in which it stood still is an outage", async () => {
  const rental = await addRental(world)
  await rental.atStart(20)
  realMs += 3_600_000
  await rental.atStart(20)
  await rental.atStart(30)
  expect(await rental.read()).toMatchObject({ status: 'no_show', finalTotal: 2280 })
})

test.each([
  [-35, 0],
  [-34.9, 2280],
])(
  'after 10 minutes down across the end of free cancellation, cancelling at %d costs %d',
  async (minutes, finalTotal) => {
    const rental = await addRental(world)
    await rental.atStart(-65)
    beDownUntil(rental.fromStart(-55))
    await world.jobs.runDue()
    await rental.atStart(minutes)
    expect((await rental.cancel()).body).toMatchObject({ status: 'cancelled', finalTotal })
  },
)

test('a booking that ended while we were down is refunded in full', async () => {
  const rental = await addRental(world)
  await rental.atStart(-20)
  beDownUntil(rental.fromEnd(1))
  await world.jobs.runDue()
  expect(await rental.read()).toMatchObject({ status: 'cancelled', finalTotal: 0, refundedTotal: 33_630 })
})

describe('down for the 20 minutes around the end', () => {
  let rental
  beforeEach(async () => {
    rental = await addRental(world)
    await rental.begin()
    await rental.atEnd(-10)
    beDownUntil(rental.fromEnd(10))
    await world.jobs.runDue()
  })

  test('a return 35 minutes after the end is on time, and no push calls it late', async () => {
    await rental.atEnd(35)
    expect((await rental.lastPush()).title).toBe('You have more time')
    expect((await rental.finish()).finalTotal).toBe(33_630)
    expect((await world.get(`${rental.path}/receipt`, rental.renter)).body.lateReturn).toBeUndefined()
  })

  test('a later one is charged from the moved time, which its receipt shows', async () => {
    await rental.atEnd(90)
    expect((await rental.lastPush()).body).toContain('11:35 AM')
    expect((await rental.finish()).finalTotal).toBe(33_630 + 2622)
    const { lateReturn } = (await world.get(`${rental.path}/receipt`, rental.renter)).body
    expect(lateReturn.dueAt).toBe(rental.fromEnd(35).toISOString())
  })

  test('the rental can still be extended', async () => {
    const { status } = await world.post(`${rental.path}/extension-quote`, rental.renter, { endAt: rental.fromEnd(60) })
    expect(status).toBe(200)
  })
})

test('an extension that would bring the moved return forward is refused', async () => {
  const rental = await addRental(world)
  await rental.begin()
  await rental.atEnd(-180)
  beDownUntil(rental.fromEnd(0))
  const { body } = await world.post(`${rental.path}/extension-quote`, rental.renter, { endAt: rental.fromEnd(60) })
  expect(body.fields.endAt).toContain('no late fee until Thu 14 Jan, 2:15 PM')
})

test('a full photo store excuses the renter who meets it, and moves the deadline of one who does not', async () => {
  const [atTheCar, onTheWay] = [await addRental(world), await addRental(world)]
  await atTheCar.atStart(10)
  await atTheCar.startCheckIn()
  const full = jest.spyOn(world.storedPhotos, 'set').mockImplementation(() => {
    throw new Error('ENOSPC: no space left on device')
  })
  expect(await tryToUpload(world, atTheCar.renter, await anyPhoto())).toMatchObject({
    status: 503,
    body: { code: 'photos_unavailable' },
  })
  expect(world.takeErrors()).toMatchObject([{ message: 'A photo could not be stored' }])

  await atTheCar.atStart(130)
  expect((await onTheWay.read()).status).toBe('confirmed')
  full.mockRestore()
  expect((await tryToUpload(world, await addUser(world), await anyPhoto())).status).toBe(201)

  await onTheWay.atStart(164)
  expect((await onTheWay.read()).status).toBe('confirmed')
  await onTheWay.atStart(165)
  expect((await onTheWay.read()).status).toBe('no_show')
  expect((await atTheCar.cancel()).body).toMatchObject({ status: 'cancelled', finalTotal: 0 })
})
