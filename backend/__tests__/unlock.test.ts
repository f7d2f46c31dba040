import { jest } from '@jest/globals'
import { eq } from 'drizzle-orm'
import { bookings } from '../src/models/bookings'
import { users } from '../src/models/users'
import { dispatchCommand, openCommand } from '../src/services/cars/commands'
import { getBookingFileReply } from '../src/services/office/bookingFile'
import { rentalForUpdate } from '../src/services/rentals/rental'
import { addUser, positionNear } from './support/fixtures'
import { moved } from './support/money'
import { addRental, eventually, alertKinds, refusedAs } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const checkedIn = async (changes) => {
  const rental = await addRental(world, changes)
  await rental.atStart()
  await rental.checkIn()
  return rental
}

test('the ack of the first unlock starts the rental, and then the car locks and unlocks', async () => {
  const rental = await checkedIn()
  await rental.setCar({ odometer: 42_000 })
  await rental.operate('unlock')
  expect(await rental.read()).toMatchObject({
    status: 'active',
    kmStart: 42_000,
    unlockedAt: rental.booking.startAt,
    carState: { locked: false },
  })
  expect((await rental.simulated()).locked).toBe(false)
  await rental.wait(600)
  await rental.operate('lock')
  expect([(await rental.simulated()).locked, (await rental.read()).carState.locked]).toEqual([true, true])
  await rental.operate('unlock')
  expect((await rental.read()).unlockedAt).toBe(rental.booking.startAt)
})

describe('a refused command never reaches the car', () => {
  const expectUntouched = async (rental, commands = 0) => {
    await world.jobs.runDue()
    expect(await rental.commands()).toHaveLength(commands)
    expect((await rental.simulated()).locked).toBe(true)
  }

  test('before check-in is complete', async () => {
    const rental = await addRental(world)
    expect(await rental.send('unlock')).toMatchObject(refusedAs('too_early'))
    await rental.atStart()
    expect(await rental.send('unlock')).toMatchObject(refusedAs('check_in_incomplete'))
    await rental.startCheckIn()
    expect(await rental.send('unlock')).toMatchObject(refusedAs('check_in_incomplete'))
    await expectUntouched(rental)
  })

  test('after cancelling', async () => {
    const rental = await addRental(world)
    await rental.atStart(-10)
    await rental.checkIn()
    expect((await rental.cancel()).status).toBe(200)
    expect(await rental.send('unlock')).toMatchObject(
      refusedAs('wrong_state', { message: 'This booking was cancelled.' }),
    )
    await expectUntouched(rental)
  })

  test('after completion', async () => {
    const rental = await addRental(world)
    await rental.begin()
    await rental.finish()
    expect(await rental.send('unlock')).toMatchObject(refusedAs('wrong_state'))
    await expectUntouched(rental, 2)
  })

  test("on another renter's booking, even from staff", async () => {
    const rental = await checkedIn()
    for (const role of ['renter', 'fleet']) {
      const body = { bookingId: rental.booking.id, action: 'unlock', position: rental.position }
      expect((await world.post('/lock/commands', await addUser(world, { role }), body)).status).toBe(404)
    }
    await expectUntouched(rental)
  })

  test('from too far, on a poor fix, after being held up on the way, or as a lock before the rental', async () => {
    const rental = await checkedIn()
    expect(await rental.send('unlock', { position: positionNear(rental.station, 151) })).toMatchObject(
      refusedAs('too_far', { distanceM: 151 }),
    )
    expect(await rental.send('unlock', { position: { ...rental.position, accuracyM: 500 } })).toMatchObject(
      refusedAs('poor_accuracy'),
    )
    expect(await rental.send('unlock', { validUntil: rental.fromStart(-0.1) })).toMatchObject(
      refusedAs('request_expired'),
    )
    expect(await rental.send('lock')).toMatchObject(refusedAs('wrong_state'))
    await expectUntouched(rental)
  })

  test.each([
    ['needs_approval', false],
    ['scheduled', true],
  ])('with the deposit %s; the renter is excused: %s', async (depositState, excused) => {
    const rental = await checkedIn()
    await world.db.update(bookings).set({ depositState }).where(eq(bookings.id, rental.booking.id))
    expect(await rental.send('unlock')).toMatchObject(refusedAs('deposit_needed'))
    expect((await rental.read()).excused).toBe(excused)
    expect(await rental.commands()).toEqual([])
  })

  test('at the end of the booking', async () => {
    const rental = await checkedIn({ startAt: '2027-01-12T11:00:00-04:00', endAt: '2027-01-12T12:00:00-04:00' })
    await rental.atEnd()
    expect(await rental.send('unlock')).toMatchObject(refusedAs('wrong_state'))
    await expectUntouched(rental)
  })
})

describe('one command in flight', () => {
  test('five taps make one command, sent once', async () => {
    const rental = await checkedIn()
    await rental.setCar({ ackDelayMs: 60_000 })
    const sent = jest.spyOn(world.deps.cars, 'send')
    const commands = await Promise.all([1, 2, 3, 4, 5].map(() => rental.ask('unlock')))
    expect(new Set(commands.map(({ id }) => id)).size).toBe(1)
    await eventually(() => expect(sent.mock.calls.map(([, action]) => action)).toEqual(['unblock', 'unlock']))
  })

  test('the opposite command, and cancelling, must wait', async () => {
    const rental = await addRental(world)
    await rental.atStart(-10)
    await rental.checkIn()
    await rental.setCar({ responding: false })
    await rental.ask('unlock')
    expect(await rental.cancel()).toMatchObject(refusedAs('command_in_flight'))
    await rental.wait(20)
    await rental.setCar({ responding: true })
    await rental.operate('unlock')
    await rental.setCar({ responding: false })
    await rental.ask('lock')
    expect(await rental.send('unlock')).toMatchObject(refusedAs('command_in_flight'))
  })
})

describe('a car that does not answer', () => {
  test('mute for 20 s and then back: failed, still confirmed, still locked, and Retry works', async () => {
    const rental = await checkedIn()
    await rental.setCar({ responding: false })
    const command = await rental.ask('unlock')
    await rental.wait(19.999)
    expect(await rental.stateOf(command, 120)).toBe('sent')
    await rental.wait(0.001)
    expect(await rental.stateOf(command)).toBe('failed')

    await rental.setCar({ responding: true })
    await rental.wait(300)
    expect([(await rental.read()).status, (await rental.simulated()).locked]).toEqual(['confirmed', true])
    await rental.operate('unlock')
    expect((await rental.read()).status).toBe('active')
  })

  test('the command fails on time though no job has run, also for a poll that is waiting', async () => {
    const rental = await checkedIn()
    await rental.setCar({ responding: false })
    const polling = rental.stateOf(await rental.ask('unlock'), 30_000)
    world.clock.set(rental.fromStart(0.5), false)
    expect(await polling).toBe('failed')
    expect((await rental.read()).excused).toBe(true)
  })

  test('a clock set back leaves no command in flight', async () => {
    const rental = await checkedIn()
    await rental.setCar({ responding: false })
    const command = await rental.ask('unlock')
    await rental.atStart(-10)
    expect(await rental.stateOf(command)).toBe('failed')
  })

  const failOnce = async (rental) => {
    await rental.setCar({ responding: false })
    await rental.ask('unlock')
    await rental.wait(20)
  }

  test('the renter gives up hours later, and is refunded in full', async () => {
    const rental = await checkedIn()
    await failOnce(rental)
    await rental.atStart(300)
    expect((await rental.cancel()).body).toMatchObject({ status: 'cancelled', finalTotal: 0 })
    expect(await moved(world)).toEqual(expect.arrayContaining(['refund 33630', 'release 50000']))
  })

  test('the renter walks away, and is refunded in full at the end', async () => {
    const rental = await checkedIn()
    await failOnce(rental)
    await rental.atEnd(-1)
    expect((await rental.read()).status).toBe('confirmed')
    await rental.atEnd()
    expect(await rental.read()).toMatchObject({ status: 'cancelled', finalTotal: 0 })
    expect(await moved(world)).toEqual(expect.arrayContaining(['refund 33630', 'release 50000']))
  })

  test('staff are told once of repeated failures, until the car answers, and again if it fails anew', async () => {
    const rental = await checkedIn()
    await failOnce(rental)
    expect(await alertKinds(world)).toEqual([])
    await failOnce(rental)
    await failOnce(rental)
    expect(await alertKinds(world)).toEqual(['unlock_failed'])
    await rental.setCar({ responding: true })
    await rental.operate('unlock')
    expect(await alertKinds(world)).toEqual([])
    await failOnce(rental)
    await failOnce(rental)
    expect(await alertKinds(world)).toEqual(['unlock_failed'])
  })
})

describe('commands from the office', () => {
  const openFromOffice = async (rental, action) => {
    const manager = await addUser(world, { role: 'fleet', lastName: 'Manager' })
    return world.deps.transaction(async (tx) =>
      openCommand(tx, await rentalForUpdate(tx, rental.booking), { action, sentBy: manager.id, position: null }),
    )
  }

  const sendFromOffice = async (rental, action) => {
    const command = await openFromOffice(rental, action)
    await dispatchCommand(world.deps, command)
    expect(await rental.stateOf(command, 15_000)).toBe('acked')
  }

  test('an unlock starts a confirmed rental, and photos that were on their way are still taken', async () => {
    const rental = await addRental(world)
    await rental.atStart()
    await rental.startCheckIn()
    await sendFromOffice(rental, 'unlock')
    expect((await rental.inspect('check_in', { odometer: 7 })).status).toBe(201)
    expect(await rental.read()).toMatchObject({ status: 'active', kmStart: 20_000 })
  })

  test('a car opened for something left in it stays open until staff lock it', async () => {
    const rental = await addRental(world)
    await rental.begin()
    await rental.finish()
    await sendFromOffice(rental, 'unlock')
    await rental.wait(120)
    expect([(await rental.simulated()).locked, await alertKinds(world)]).toEqual([false, []])
  })

  test('a command whose process stalled before sending it is never sent', async () => {
    const rental = await checkedIn()
    const command = await openFromOffice(rental, 'unlock')
    await rental.wait(21)
    await dispatchCommand(world.deps, command)
    expect(await rental.commands()).toMatchObject([{ state: 'failed', mayArrive: false }])
  })

  test('the audit says who, from where and what came of it, and forgets a deleted account', async () => {
    const rental = await checkedIn()
    await rental.setCar({ responding: false })
    await rental.ask('unlock')
    await rental.wait(20)
    await rental.setCar({ responding: true })
    await sendFromOffice(rental, 'unlock')
    expect((await getBookingFileReply(world.deps, rental.booking.id)).commands).toMatchObject([
      {
        action: 'unlock',
        state: 'failed',
        sentBy: 'Test Renter',
        position: rental.position,
        outcome: 'The car is not responding.',
        answeredAt: null,
      },
      {
        action: 'unlock',
        state: 'acked',
        sentBy: 'Test Manager',
        position: null,
        outcome: 'unlock done',
        answeredAt: world.clock.now().toISOString(),
      },
    ])
    await world.db.delete(users).where(eq(users.id, rental.renter.id))
    expect((await getBookingFileReply(world.deps, rental.booking.id)).commands[0]).toMatchObject({
      state: 'failed',
      sentBy: null,
      position: null,
    })
  })
})
