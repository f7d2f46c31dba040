import { setTimeout as sleep } from 'node:timers/promises'
import { addApplicant, upload } from '../../../backend/__tests__/support/accounts'
import { CARD, positionNear, tryToBook } from '../../../backend/__tests__/support/fixtures'
import { GATEWAY_CARDS } from '../../../backend/__tests__/support/powerTranzBooks'
import { clientOf } from '../../../backend/__tests__/support/world'
import { BUILT_COMMAND, runToEnd, startServer } from './production'

export const RENTER = { email: 'quillon@example.test', firstName: 'Quillon', lastName: 'Testwright', phone: '677 5511' }
export const RENTER_CARD = { ...CARD, number: GATEWAY_CARDS.frictionless }

const STATION = { name: 'Ogle', address: 'Eugene F. Correia airport', lat: 6.80628, lng: -58.1059 }
const CAR = {
  plate: 'PAB 1234',
  model: 'Honda Fit',
  seats: 5,
  transmission: 'auto',
  fuel: 'hybrid',
  hourlyRate: 2000,
  dailyRate: 12_000,
  kmPerDayIncluded: 200,
  extraKmRate: 60,
  deviceId: '350000000000001',
}

export const bodyOf = async (request) => {
  const { status, body } = await request
  if (status >= 300) {
    throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`)
  }
  return body
}

export const addStaff = async (settings, email, role = 'fleet', command = BUILT_COMMAND) => {
  const person = [
    '--first-name',
    'Fleet',
    '--last-name',
    'Manager',
    '--phone',
    '600 1234',
    '--birth-date',
    '1990-01-31',
  ]
  const result = await runToEnd([...command, 'add-staff', '--role', role, '--email', email, ...person], settings)
  expect(result).toMatchObject({ code: 0 })
  return { email, password: result.output.split(' ').at(-1) }
}

/** What the manual tells an operator to do, up to a running server with a signed-in fleet manager. */
export const openForBusiness = async (settings, command = BUILT_COMMAND) => {
  expect(await runToEnd([...command, 'migrate'], settings)).toMatchObject({ code: 0 })
  const credentials = await addStaff(settings, 'fleet@example.test', 'fleet', command)
  const server = await startServer(settings, command)
  const site = { ...server, ...clientOf(server.url) }
  return { ...site, manager: await bodyOf(site.post('/auth/signin', null, credentials)) }
}

export const addCarAndRenter = async (site, { traccar }) => {
  const create = (resource, body) => bodyOf(site.post(`/admin/${resource}`, site.manager, body))
  const station = await create('stations', STATION)
  const car = await create('cars', { ...CAR, stationId: station.id })
  const plan = await create('protection-plans', { name: 'Standard', deductible: 50_000, pricePerDay: 1000 })
  traccar.forwardTo = site.url
  const tracker = traccar.addTracker(car.deviceId, { lat: station.lat, lng: station.lng })
  await traccar.report(tracker)

  const renter = await addApplicant(site, RENTER)
  await bodyOf(site.post(`/reviews/${renter.id}/approve`, site.manager))

  /** An hour for 3,420, whose check-in opens in three seconds. */
  const order = () => {
    const start = Date.now() + 15 * 60_000 + 3000
    return {
      carId: car.id,
      protectionPlanId: plan.id,
      startAt: new Date(start).toISOString(),
      endAt: new Date(start + 3_600_000).toISOString(),
    }
  }
  return { renter, tracker, order, position: positionNear(station) }
}

/** From sign-up to an open car, on real time and through the real adapters. It needs POWERTRANZ_3DS=off. */
export const rentACar = async (site, outside) => {
  const { renter, tracker, order, position } = await addCarAndRenter(site, outside)
  const booking = await bodyOf(tryToBook(site, renter, order(), { card: RENTER_CARD }))
  const photoKeys = await Promise.all(Array.from({ length: 5 }, () => upload(site, renter)))
  await sleep(Math.max(0, Date.parse(booking.startAt) - 15 * 60_000 - Date.now()) + 10)
  await bodyOf(site.post(`/bookings/${booking.id}/check-in`, renter, { position }))
  await bodyOf(
    site.post(`/bookings/${booking.id}/inspections`, renter, {
      phase: 'check_in',
      photoKeys,
      fuelPercent: 80,
      odometer: 20_000,
    }),
  )
  const command = await bodyOf(
    site.post('/lock/commands', renter, { bookingId: booking.id, action: 'unlock', position }),
  )
  expect(await bodyOf(site.get(`/lock/commands/${command.id}?waitMs=20000`, renter))).toMatchObject({ state: 'acked' })
  return { renter, tracker, booking, position }
}
