import { setTimeout as sleep } from 'node:timers/promises'
import { URI } from 'otpauth'
import { addApplicant, upload } from '../../../backend/__tests__/support/accounts'
import { CARD, positionNear, tryToBook } from '../../../backend/__tests__/support/fixtures'
import { GATEWAY_CARDS } from '../../../backend/__tests__/support/powerTranzBooks'
import { eventually } from '../../../backend/__tests__/support/rentals'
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

/** A staff member's first sign-in, which sets up their authenticator. */
export const signInStaff = async (server, credentials) => {
  const { body } = await server.post('/auth/signin', null, credentials)
  expect(body.code).toBe('second_step_setup')
  const secondStepCode = URI.parse(body.authenticator.link).generate()
  return bodyOf(server.post('/auth/signin', null, { ...credentials, secondStepCode }))
}

/** What the manual tells an operator to do, up to a running server with a signed-in fleet manager. */
export const deployServer = async (settings, command = BUILT_COMMAND) => {
  expect(await runToEnd([...command, 'migrate'], settings)).toMatchObject({ code: 0 })
  const credentials = await addStaff(settings, 'fleet@example.test', 'fleet', command)
  const started = await startServer(settings, command)
  const server = { ...started, ...clientOf(started.url) }
  return { ...server, manager: await signInStaff(server, credentials) }
}

export const addCarAndRenter = async (server, { traccar, mail }) => {
  const create = (resource, body) => bodyOf(server.post(`/admin/${resource}`, server.manager, body))
  const station = await create('stations', STATION)
  const car = await create('cars', { ...CAR, stationId: station.id })
  const plan = await create('protection-plans', { name: 'Standard', deductible: 50_000, pricePerDay: 1000 })
  traccar.forwardTo = server.url
  const tracker = traccar.addTracker(car.deviceId, { lat: station.lat, lng: station.lng })
  await traccar.report(tracker)

  mail.length = 0
  const renter = await addApplicant(server, RENTER)
  const code = await eventually(() => mail.findLast(({ to }) => to === RENTER.email).text.match(/\d{6}/)[0])
  await bodyOf(server.post('/me/email/confirm', renter, { code }))
  await bodyOf(server.post(`/reviews/${renter.id}/approve`, server.manager))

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
export const rentACar = async (server, fakes) => {
  const { renter, tracker, order, position } = await addCarAndRenter(server, fakes)
  const booking = await bodyOf(tryToBook(server, renter, order(), { card: RENTER_CARD }))
  const photoKeys = await Promise.all(Array.from({ length: 5 }, () => upload(server, renter)))
  await sleep(Math.max(0, Date.parse(booking.startAt) - 15 * 60_000 - Date.now()) + 10)
  await bodyOf(server.post(`/bookings/${booking.id}/check-in`, renter, { position }))
  await bodyOf(
    server.post(`/bookings/${booking.id}/inspections`, renter, {
      phase: 'check_in',
      photoKeys,
      fuelPercent: 80,
      odometer: 20_000,
    }),
  )
  const command = await bodyOf(
    server.post('/lock/commands', renter, { bookingId: booking.id, action: 'unlock', position }),
  )
  expect(await bodyOf(server.get(`/lock/commands/${command.id}?waitMs=20000`, renter))).toMatchObject({
    state: 'acked',
  })
  return { renter, tracker, booking, position }
}
