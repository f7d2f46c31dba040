import { eq } from 'drizzle-orm'
import { setTimeout as sleep } from 'node:timers/promises'
import { alerts } from '../../src/models/alerts'
import { lockCommands } from '../../src/models/commands'
import { uploads } from '../../src/models/uploads'
import { newId } from '../../src/utils/ids'
import { mailTo, pushesTo } from './accounts'
import { addFleet, addUser, book, positionNear } from './fixtures'

export const eventually = async (check) => {
  for (let tries = 1; ; tries += 1) {
    try {
      return await check()
    } catch (error) {
      if (tries === 400) {
        throw error
      }
      await sleep(25)
    }
  }
}

export const openAlerts = async (world) =>
  (await world.db.select().from(alerts).orderBy(alerts.seq)).filter((alert) => !alert.dismissedAt)

export const alertKinds = async (world) => (await openAlerts(world)).map((alert) => alert.kind)

export const refusedAs = (code, more = {}) => ({ status: 409, body: { code, ...more } })

/**
 * A renter with a booking (the manual's 48 hours unless told otherwise), and everything that they can do at its car.
 */
export const addRental = async (world, { fleet, card, ...changes } = {}) => {
  fleet ??= await addFleet(world)
  const { station, car } = fleet
  const renter = await addUser(world)
  const booking = await book(world, renter, fleet.order(changes), { card })
  const path = `/bookings/${booking.id}`
  const pushToken = `ExponentPushToken[${newId()}]`
  await world.post('/me/push-tokens', renter, { token: pushToken })
  const minutesFrom = (instant, minutes) => new Date(Date.parse(instant) + Math.round(minutes * 60_000))
  const ok = async (request, status) => {
    const response = await request
    expect({ status: response.status, body: response.body }).toMatchObject({ status })
    return response.body
  }

  const rental = {
    fleet,
    station,
    car,
    renter,
    booking,
    path,
    /** Where the renter stands unless a call says otherwise. */
    position: positionNear(station),

    read: () => ok(world.get(path, renter), 200),
    condition: () => ok(world.get(`${path}/condition`, renter), 200),
    pushes: async () => (await pushesTo(world, pushToken)).map((push) => push.title),
    lastPush: async () => (await pushesTo(world, pushToken)).at(-1),
    mail: () => mailTo(world, renter),
    simulated: () => ok(world.get(`/demo/cars/${car.id}`), 200),
    setCar: (state) => ok(world.patch(`/demo/cars/${car.id}`, null, state), 200),
    moveCar: (metres) => rental.setCar(positionNear(station, metres)),
    commands: () =>
      world.db.select().from(lockCommands).where(eq(lockCommands.carId, car.id)).orderBy(lockCommands.seq),

    fromStart: (minutes) => minutesFrom(booking.startAt, minutes),
    fromEnd: (minutes) => minutesFrom(booking.endAt, minutes),
    atStart: (minutes = 0) => world.setClock(rental.fromStart(minutes)),
    atEnd: (minutes = 0) => world.setClock(rental.fromEnd(minutes)),
    wait: (seconds) => world.setClock(new Date(world.clock.now().getTime() + seconds * 1000)),

    /** Records without files, as decoding photos is most of a test's time. */
    async photos(owner = renter) {
      const rows = Array.from({ length: 5 }, () => ({
        imageKey: newId(),
        ownerId: owner.id,
        createdAt: world.clock.now(),
      }))
      await world.db.insert(uploads).values(rows)
      return rows.map((row) => row.imageKey)
    },
    startCheckIn: (position = rental.position) => world.post(`${path}/check-in`, renter, { position }),
    inspect: async (phase, form = {}) =>
      world.post(`${path}/inspections`, renter, {
        phase,
        photoKeys: await rental.photos(),
        fuelPercent: 80,
        odometer: 20_000,
        damages: [],
        ...form,
      }),
    correct: (form) => world.post(`${path}/corrections`, renter, form),
    send: (action, body = {}) =>
      world.post('/lock/commands', renter, { bookingId: booking.id, action, position: rental.position, ...body }),
    stateOf: async (command, waitMs = 0) =>
      (await ok(world.get(`/lock/commands/${command.id}?waitMs=${waitMs}`, renter), 200)).state,
    end: (position = rental.position) => world.post(`${path}/end`, renter, { position }),
    cancel: () => world.post(`${path}/cancel`, renter),

    async checkIn(form) {
      await ok(rental.startCheckIn(), 200)
      return ok(rental.inspect('check_in', form), 201)
    },
    ask: (action) => ok(rental.send(action), 202),
    async operate(action) {
      const command = await rental.ask(action)
      expect(await rental.stateOf(command, 15_000)).toBe('acked')
      return command
    },
    /** From the start of the booking to an open car. */
    async begin(form) {
      await rental.atStart()
      await rental.checkIn(form)
      await rental.operate('unlock')
    },
    /** From End rental to a locked car. */
    async finish(form) {
      await ok(rental.end(), 200)
      await ok(rental.inspect('check_out', form), 201)
      await rental.operate('lock')
      await world.jobs.runDue()
      return rental.read()
    },
  }
  await rental.setCar({ ackDelayMs: 0 })
  return rental
}
