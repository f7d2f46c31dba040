import { eq } from 'drizzle-orm'
import { once } from 'node:events'
import { buildApp } from '../../src/app'
import { traccar } from '../../src/gateways/traccar'
import { cars } from '../../src/models/cars'
import { startFakeTraccar } from './fakeTraccar'

/**
 * Puts the world's cars behind a fake Traccar. That reports to a second server, which shares nothing with the one that
 * renters call but the database. `connect(rental)` gives the rental's car a tracker.
 */
export const useTraccar = (world) => {
  const link = {}
  let server

  beforeEach(async () => {
    const fake = await startFakeTraccar({ now: world.clock.now })
    const useCommands = async (commands) => {
      world.deps.cars = traccar({ ...fake.options, commands })
      world.deps.settings.starterBlock = 'block' in commands
      server?.close()
      server = buildApp({ ...world.deps }).listen(0, '127.0.0.1')
      await once(server, 'listening')
      link.url = fake.forwardTo = `http://127.0.0.1:${server.address().port}`
    }
    await useCommands(fake.options.commands)

    const connect = async (rental, changes) => {
      await rental.setCar({ responding: false })
      const neverGiven = { odometer: null, odometerAt: null, fuelPercent: null, fuelAt: null, starter: 'free' }
      await world.db.update(cars).set(neverGiven).where(eq(cars.id, rental.car.id))
      return fake.addTracker(rental.car.deviceId, { lat: rental.station.lat, lng: rental.station.lng, ...changes })
    }
    Object.assign(link, { fake, useCommands, connect })
  })

  afterEach(async () => {
    await link.fake.stop()
    server.close()
    server.closeAllConnections()
    server = undefined
  })

  return link
}
