import { handleCarReply } from '../src/services/cars/replies'
import { handBack } from './support/money'
import { addRental, alertKinds, openAlerts } from './support/rentals'
import { useTraccar } from './support/traccarBackend'
import { useWorld } from './support/world'

const world = useWorld()
const link = useTraccar(world)

const atTheCar = async (changes) => {
  const rental = await addRental(world)
  const tracker = await link.connect(rental, changes)
  await rental.atStart()
  await link.fake.report(tracker)
  await rental.checkIn()
  return { rental, tracker }
}

const timeOut = async (rental, action) => {
  const command = await rental.ask(action)
  await link.fake.settled()
  await rental.wait(25)
  expect(await rental.stateOf(command)).toBe('failed')
  return command
}

const moves = (tracker) => tracker.moves.map(({ action }) => action)

/** A reply that arrives apart from any tracker, as one that was held up somewhere would. */
const receive = (rental, action, id, at = world.clock.now()) =>
  handleCarReply(world.deps, { deviceId: rental.car.deviceId, id, at, text: 'Done', fits: [action] })

test('a whole rental, with every reply reaching a process other than the one polled', async () => {
  const { rental, tracker } = await atTheCar({ delayMs: 150 })
  await rental.operate('unlock')
  tracker.odometerM += 460_900
  await link.fake.report(tracker)
  expect(await rental.finish()).toMatchObject({ status: 'completed', kmStart: 20_000, kmEnd: 20_460 })
  expect(moves(tracker)).toEqual(['unlock', 'lock'])
})

test('an unlock acked after 25 s starts the rental, and the renter is told', async () => {
  const { rental, tracker } = await atTheCar({ stalled: true })
  const command = await timeOut(rental, 'unlock')
  await link.fake.resume(tracker)
  await rental.wait(600)
  expect([(await rental.read()).status, await rental.stateOf(command), moves(tracker)]).toEqual([
    'active',
    'acked',
    ['unlock'],
  ])
  expect(await rental.pushes()).toContain('The car is unlocked')
})

test('one reply received five times at once starts the rental once', async () => {
  const { rental } = await atTheCar({ stalled: true })
  await timeOut(rental, 'unlock')
  await Promise.all([1, 2, 3, 4, 5].map(() => receive(rental, 'unlock', 'the one reply')))
  expect([
    (await rental.read()).status,
    (await rental.pushes()).filter((title) => title === 'The car is unlocked').length,
  ]).toEqual(['active', 1])
})

test('acked after the booking was cancelled, the car is locked again and staff are told', async () => {
  const { rental, tracker } = await atTheCar({ stalled: true })
  await timeOut(rental, 'unlock')
  await rental.cancel()
  await link.fake.resume(tracker)
  expect([(await rental.read()).status, moves(tracker), await alertKinds(world)]).toEqual([
    'cancelled',
    ['unlock', 'lock'],
    ['opened_late'],
  ])
})

test('acked after the end of the booking, it starts nothing though no job has run', async () => {
  const { rental, tracker } = await atTheCar({ stalled: true })
  await timeOut(rental, 'unlock')
  world.clock.set(rental.fromEnd(0), false)
  await link.fake.resume(tracker)
  expect([await rental.read(), moves(tracker)]).toMatchObject([
    { status: 'cancelled', finalTotal: 0 },
    ['unlock', 'lock'],
  ])
})

test('a car that cannot be locked again at once is tried until it is', async () => {
  const { rental, tracker } = await atTheCar({ stalled: true })
  await timeOut(rental, 'unlock')
  await rental.cancel()
  Object.assign(tracker, { online: false, stalled: false, waiting: [], locked: false })
  await receive(rental, 'unlock', 'late')
  await rental.wait(61)
  await rental.wait(61)
  expect(await alertKinds(world)).toEqual(['opened_late', 'unlock_failed'])
  tracker.online = true
  await rental.wait(61)
  await link.fake.settled()
  await rental.wait(3600)
  expect([tracker.locked, moves(tracker), await alertKinds(world)]).toEqual([true, ['lock'], ['opened_late']])
})

test('a car that opened without a word is locked when its booking closes, and not before', async () => {
  const { rental, tracker } = await atTheCar({ replies: 0 })
  await timeOut(rental, 'unlock')
  await rental.wait(600)
  expect(tracker.locked).toBe(false)
  await rental.atEnd()
  await link.fake.settled()
  expect([await rental.read(), tracker.locked]).toMatchObject([{ status: 'cancelled', finalTotal: 0 }, true])
})

test('a car left open by a rental that was closed from the office is locked', async () => {
  const { rental, tracker } = await atTheCar()
  await rental.operate('unlock')
  await rental.wait(600)
  await handBack(world, rental.booking, { at: world.clock.now(), km: 19_000 })
  await rental.wait(1)
  await link.fake.settled()
  expect(moves(tracker)).toEqual(['unlock', 'lock'])
})

test('a reply whose webhook was lost is fetched within the 20 s', async () => {
  const { rental } = await atTheCar()
  link.fake.forwardTo = null
  const command = await rental.ask('unlock')
  await link.fake.settled()
  expect(await rental.stateOf(command)).toBe('sent')
  await rental.wait(3)
  expect([await rental.stateOf(command), (await rental.read()).status]).toEqual(['acked', 'active'])
})

test('a car that answers everything twice starts and ends one rental, and ends locked', async () => {
  const { rental, tracker } = await atTheCar({ replies: 2 })
  await rental.operate('unlock')
  await link.fake.settled()
  await rental.wait(60)
  expect(await rental.finish()).toMatchObject({ status: 'completed', unlockedAt: rental.booking.startAt })
  await link.fake.settled()
  expect([moves(tracker), await alertKinds(world)]).toEqual([['unlock', 'lock'], []])
})

test('an old reply received again answers no newer command', async () => {
  const { rental, tracker } = await atTheCar()
  await rental.operate('unlock')
  await rental.operate('lock')
  tracker.stalled = true
  const command = await rental.ask('unlock')
  await rental.wait(3)
  expect([await rental.stateOf(command), (await rental.read()).carState.locked]).toEqual(['sent', true])
})

test("a late unlock's reply is not taken for the lock in flight", async () => {
  const { rental, tracker } = await atTheCar({ stalled: true })
  await timeOut(rental, 'unlock')
  tracker.stalled = false
  await rental.operate('unlock')
  await rental.end()
  await rental.inspect('check_out')
  tracker.stalled = true
  const lock = await rental.ask('lock')
  await receive(rental, 'unlock', 'late')
  expect([await rental.stateOf(lock), (await rental.read()).status]).toEqual(['sent', 'active'])
})

describe('out of order', () => {
  const lockedAfterAStalledUnlock = async () => {
    const { rental, tracker } = await atTheCar({ stalled: true })
    const stalled = await timeOut(rental, 'unlock')
    tracker.stalled = false
    await rental.operate('unlock')
    await rental.operate('lock')
    await rental.wait(1)
    return { rental, tracker, stalled }
  }

  test('an unlock that the car carries out after a later lock is undone', async () => {
    const { rental, tracker } = await lockedAfterAStalledUnlock()
    await link.fake.resume(tracker)
    expect([moves(tracker), (await rental.read()).carState.locked]).toEqual([
      ['unlock', 'lock', 'unlock', 'lock'],
      true,
    ])
    expect(await rental.pushes()).toContain('We are locking the car again')
  })

  test('a reply that was only held up is recorded, and changes nothing', async () => {
    const { rental, tracker, stalled } = await lockedAfterAStalledUnlock()
    await receive(rental, 'unlock', 'held up', rental.fromStart(0.1))
    expect([await rental.stateOf(stalled), moves(tracker), (await rental.read()).carState.locked]).toEqual([
      'acked',
      ['unlock', 'lock'],
      true,
    ])
  })

  test('a late lock completes a return, unless the renter has since gone back into the car', async () => {
    for (const [goesBack, status] of [
      [false, 'completed'],
      [true, 'active'],
    ]) {
      await world.setClock('2027-01-12T09:00:00-04:00')
      const { rental, tracker } = await atTheCar()
      await rental.operate('unlock')
      await rental.end()
      await rental.inspect('check_out')
      tracker.stalled = true
      await timeOut(rental, 'lock')
      tracker.stalled = false
      if (goesBack) {
        await rental.operate('unlock')
      }
      await link.fake.resume(tracker)
      expect((await rental.read()).status).toBe(status)
    }
  })
})

test("a late unlock does not start a rental on a car that is now another's, nor lock that renter out", async () => {
  const { rental, tracker } = await atTheCar({ stalled: true })
  const next = await addRental(world, { fleet: rental.fleet, startAt: rental.fromEnd(0), endAt: rental.fromEnd(60) })
  await timeOut(rental, 'unlock')
  tracker.stalled = false
  await next.atStart(-10)
  await next.checkIn()
  await next.operate('unlock')
  await link.fake.resume(tracker)
  await next.atStart(1)
  await link.fake.settled()
  expect([(await rental.read()).status, (await next.read()).status, tracker.locked]).toEqual([
    'cancelled',
    'active',
    false,
  ])
})

describe('a tracker that words every reply alike', () => {
  const CAN = {
    lock: { text: 'lvcanclosealldoors', reply: /executed/ },
    unlock: { text: 'lvcanopenalldoors', reply: /executed/ },
  }

  test('its replies are matched in order, so a stalled unlock does not complete a return', async () => {
    await link.useCommands(CAN)
    const { rental, tracker } = await atTheCar()
    await rental.operate('unlock')
    await rental.end()
    await rental.inspect('check_out')
    tracker.stalled = true
    await timeOut(rental, 'unlock')
    const lock = await rental.ask('lock')
    const held = tracker.waiting.splice(1)
    await link.fake.resume(tracker)
    expect([await rental.stateOf(lock), (await rental.read()).status, tracker.locked]).toEqual([
      'sent',
      'active',
      false,
    ])
    await link.fake.resume(Object.assign(tracker, { waiting: held }))
    expect([(await rental.read()).status, tracker.locked]).toEqual(['completed', true])
  })

  test('a refusal in its own words is no ack, and staff read it', async () => {
    await link.useCommands({ ...CAN, unlock: { ...CAN.unlock, text: 'LVCANOPEN' } })
    const { rental } = await atTheCar()
    await timeOut(rental, 'unlock')
    await timeOut(rental, 'unlock')
    expect((await rental.read()).status).toBe('confirmed')
    expect(await openAlerts(world)).toMatchObject([
      { message: expect.stringContaining('unknown command or invalid format') },
    ])
  })
})
