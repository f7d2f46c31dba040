import { createJobRunner } from '../src/jobs/runner'
import { moved } from './support/money'
import { addRental, alertKinds, refusedAs } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

describe('no-shows', () => {
  test('with no check-in 30 minutes after the start, one hour is kept and the car is free', async () => {
    const rental = await addRental(world)
    await rental.atStart(29.9)
    expect((await rental.read()).status).toBe('confirmed')
    await rental.atStart(30)
    expect(await rental.read()).toMatchObject({
      status: 'no_show',
      finalTotal: 2280,
      paidTotal: 33_630,
      refundedTotal: 31_350,
    })
    expect(await rental.lastPush()).toMatchObject({
      title: 'You missed your booking',
      body: expect.stringContaining('You paid GY$33,630: the fee is GY$2,280, and GY$31,350 is refunded.'),
    })
    expect(await moved(world)).toEqual(expect.arrayContaining(['refund 31350', 'release 50000']))
    await addRental(world, { fleet: rental.fleet, startAt: rental.fromStart(60) })
  })

  test('check-in begun at +29 and finished at +40 unlocks the car', async () => {
    const rental = await addRental(world)
    await rental.atStart(29)
    expect((await rental.startCheckIn()).status).toBe(200)
    await rental.atStart(40)
    expect((await rental.inspect('check_in')).status).toBe(201)
    await rental.operate('unlock')
    await rental.atStart(200)
    expect((await rental.read()).status).toBe('active')
  })

  test('a check-in that was begun holds it off until +90', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await rental.startCheckIn()
    await rental.atStart(89.9)
    expect((await rental.read()).status).toBe('confirmed')
    await rental.atStart(90)
    expect((await rental.read()).status).toBe('no_show')
  })

  test('check-in and unlock are refused after their instant, though no job has run', async () => {
    const [absent, slow] = [await addRental(world), await addRental(world)]
    await slow.atStart()
    await slow.checkIn()
    world.clock.set(absent.fromStart(30), false)
    expect(await absent.startCheckIn()).toMatchObject(refusedAs('wrong_state'))
    world.clock.set(slow.fromStart(90), false)
    expect(await slow.send('unlock')).toMatchObject(refusedAs('wrong_state'))
    expect([(await absent.read()).status, (await slow.read()).status, await slow.commands()]).toEqual([
      'no_show',
      'no_show',
      [],
    ])
  })

  test('an unlock in flight at that instant decides, and its failure excuses the renter', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await rental.checkIn()
    await rental.atStart(89.9)
    await rental.setCar({ responding: false })
    await rental.ask('unlock')
    await rental.atStart(90.1)
    expect(await rental.read()).toMatchObject({ status: 'confirmed', excused: false })
    await rental.atStart(100)
    expect(await rental.read()).toMatchObject({ status: 'confirmed', excused: true })
  })

  test('racing a first unlock, one of them wins, and no car is open on a no-show', async () => {
    const rentals = []
    for (let count = 0; count < 8; count += 1) {
      rentals.push(await addRental(world))
    }
    await rentals[0].atStart()
    await Promise.all(rentals.map((rental) => rental.checkIn()))

    // Two processes whose clocks are a millisecond apart.
    world.clock.set(new Date(rentals[0].fromStart(90) - 1), false)
    const ahead = createJobRunner({
      ...world.deps,
      clock: { ...world.clock, now: () => rentals[0].fromStart(90) },
      transaction: (work) =>
        world.deps.transaction((tx) => work({ ...tx, clock: { ...world.clock, now: () => rentals[0].fromStart(90) } })),
    })
    const early = await rentals[0].send('unlock')
    const [, ...responses] = await Promise.all([
      ahead.runDue(),
      ...rentals.slice(1).map((rental) => rental.send('unlock')),
    ])

    for (const [index, { status, body }] of [early, ...responses].entries()) {
      const rental = rentals[index]
      const state = status === 202 ? await rental.stateOf(body, 15_000) : body.code
      const outcome = [state, (await rental.read()).status, (await rental.simulated()).locked]
      expect([
        ['acked', 'active', false],
        ['wrong_state', 'no_show', true],
      ]).toContainEqual(outcome)
    }
  })

  test('a reminder waits 15 minutes for a phone that is off, and the news of a no-show a day', async () => {
    const rental = await addRental(world)
    await world.setClock(rental.fromStart(-15))
    expect(await rental.lastPush()).toMatchObject({ title: 'Check-in is open', ttl: 900 })
    await world.setClock(rental.fromStart(30))
    expect(await rental.lastPush()).toMatchObject({ ttl: 86_400 })
  })

  test('several processes close it, and remind of it, once', async () => {
    const rental = await addRental(world)
    const runEverywhere = () => Promise.all([1, 2, 3].map(() => createJobRunner(world.deps).runDue()))
    world.clock.set(rental.fromStart(-15), false)
    await runEverywhere()
    world.clock.set(rental.fromStart(30), false)
    await runEverywhere()
    expect((await rental.pushes()).filter((title) => title === 'Check-in is open')).toHaveLength(1)
    expect((await moved(world)).filter((payment) => payment.startsWith('refund'))).toEqual(['refund 31350'])
  })
})

test.each(['late', 'early'])(
  'of two who checked in at one car, the %s one drives, and the other checks in afresh',
  async (who) => {
    const late = await addRental(world, { startAt: minutesOn(60), endAt: minutesOn(120) })
    const early = await addRental(world, { fleet: late.fleet, startAt: minutesOn(120), endAt: minutesOn(240) })
    const [driver, waiting] = who === 'late' ? [late, early] : [early, late]
    await late.atStart(20)
    await late.checkIn()
    await early.atStart(-15)
    await early.checkIn()

    await driver.operate('unlock')
    await world.jobs.runDue()
    expect(await waiting.pushes()).toContain('Another renter has your car for now')
    expect(await waiting.read()).toMatchObject({ checkedInAt: null, kmStart: null, excused: true })
    expect((await waiting.condition()).checkIn).toBeNull()
    expect(await waiting.inspect('check_in')).toMatchObject(refusedAs('wrong_state'))
    await driver.setCar({ odometer: 20_400 })
    await driver.finish({ odometer: 20_400 })

    expect(await waiting.send('unlock')).toMatchObject(refusedAs('check_in_incomplete'))
    await waiting.checkIn({ odometer: 20_400 })
    await waiting.operate('unlock')
    expect(await waiting.finish({ odometer: 20_400 })).toMatchObject({
      kmStart: 20_400,
      finalTotal: waiting.booking.quotedTotal,
    })
  },
)

describe('the previous renter still has the car', () => {
  const twoInARow = async (gapMinutes) => {
    const first = await addRental(world)
    const next = await addRental(world, {
      fleet: first.fleet,
      startAt: first.fromEnd(gapMinutes),
      endAt: first.fromEnd(gapMinutes + 240),
    })
    await first.begin()
    return { first, next }
  }

  test('check-in and unlock are refused with the reason, the car is not located, and cancelling is free', async () => {
    const { first, next } = await twoInARow(0)
    await first.moveCar(5000)
    await next.atStart(5)
    const refusal = refusedAs('car_not_back', { message: expect.stringContaining('cancel for a full refund') })
    const response = await next.startCheckIn()
    expect(response).toMatchObject(refusal)
    expect(response.body.distanceM).toBeUndefined()
    expect(await next.send('unlock')).toMatchObject(refusal)
    expect(await next.read()).toMatchObject({ carBack: false, carState: null, excused: true })
    await next.atStart(120)
    expect((await next.cancel()).body).toMatchObject({ status: 'cancelled', finalTotal: 0 })
    expect(await first.commands()).toHaveLength(1)
  })

  test('a renter turned away early by an overdue car may cancel for nothing at once', async () => {
    const { next } = await twoInARow(60)
    await next.atStart(-10)
    expect(await next.startCheckIn()).toMatchObject(refusedAs('car_not_back'))
    expect((await next.cancel()).body.finalTotal).toBe(0)
  })

  test('a car whose renter ended the rental in time is not overdue while they check out, and excuses nobody yet', async () => {
    const { first, next } = await twoInARow(10)
    await first.atEnd(-5)
    expect((await first.end()).status).toBe(200)
    await next.atStart(-5)
    expect(await next.startCheckIn()).toMatchObject(
      refusedAs('car_not_back', { message: expect.stringContaining('If it is not back by 11:10 AM') }),
    )
    expect((await next.read()).excused).toBe(false)
    await next.atStart(0)
    expect((await next.read()).excused).toBe(true)
  })

  test('a car that is not yet due, and comes back in time, excuses nobody', async () => {
    const { first, next } = await twoInARow(0)
    await next.atStart(-10)
    expect(await next.startCheckIn()).toMatchObject(
      refusedAs('car_not_back', { message: expect.stringContaining('If it is not back by 11:00 AM') }),
    )
    await first.finish()
    expect(await next.pushes()).toContain('Your car is back')
    await next.atStart(30)
    expect((await next.read()).status).toBe('no_show')
  })

  test('back after the start, it leaves the next renter excused though no job saw it late', async () => {
    const { first, next } = await twoInARow(0)
    world.clock.set(next.fromStart(10), false)
    await first.finish()
    await next.atStart(100)
    expect(await next.read()).toMatchObject({ status: 'confirmed', excused: true })
    await next.checkIn()
    await next.operate('unlock')
  })

  test('never back, it costs the next renter nothing', async () => {
    const { next } = await twoInARow(0)
    await next.atEnd(600)
    expect(await next.read()).toMatchObject({ status: 'cancelled', finalTotal: 0 })
  })

  test('an overdue car is not offered for 24 hours, and its next renter and staff are told once', async () => {
    const { first, next } = await twoInARow(180)
    const offered = async (minutes) => {
      const period = new URLSearchParams({
        startAt: first.fromEnd(minutes).toISOString(),
        endAt: first.fromEnd(minutes + 60).toISOString(),
      })
      return (await world.get(`/stations/${first.station.id}/cars?${period}`, next.renter)).body.items.length
    }
    await first.atEnd()
    expect([await offered(600), await next.pushes()]).toEqual([
      1,
      expect.not.arrayContaining(['Your car is running late']),
    ])
    await first.atEnd(1)
    await first.atEnd(2)
    expect([await offered(600), await offered(24 * 60 + 2)]).toEqual([0, 1])
    expect((await next.pushes()).filter((title) => title === 'Your car is running late')).toHaveLength(1)
    expect((await next.mail()).filter(({ subject }) => subject === 'Your Toyota Axio is running late')).toHaveLength(1)
    expect((await alertKinds(world)).sort()).toEqual(['next_renter_at_risk', 'overdue'])
    expect(await next.read()).toMatchObject({ carProblem: 'not_back', excused: true })
    await first.end()
    expect(await next.pushes()).not.toContain('Your car is back')
    await first.finish()
    expect([await next.pushes(), await alertKinds(world)]).toEqual([
      ['Your car is running late', 'Your car is back'],
      [],
    ])
    expect(await next.read()).toMatchObject({ carProblem: null, excused: false })
  })

  test('staff are told of a renter kept waiting by a return that is not finished', async () => {
    const { first, next } = await twoInARow(0)
    await first.atEnd(-1)
    await first.end()
    await next.atStart()
    expect([await next.pushes(), await alertKinds(world)]).toEqual([['Your car is not back'], ['next_renter_at_risk']])
  })
})
