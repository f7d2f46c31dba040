// Compiled here, outside the first test's time limit.
import '@/services/location'
import { gps } from './support/phone'

const HERE = { lat: 6.8, lng: -58.16, accuracyM: 8 }

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000)

/** A freshly started app on a phone whose settings the test can change. */
const openPhone = async (settings = {}) => {
  jest.resetModules()
  gps.reset({ status: 'granted', ...settings })
  const { Alert, AppState, Linking, Platform } = require('react-native')
  const { subscribeToLocation, getLocation, locationRemedy } = require('@/services/location')
  const phone = {
    os: Platform.OS,
    Linking,
    alert: jest.spyOn(Alert, 'alert').mockImplementation(),
    read: getLocation,
    follow: subscribeToLocation,
    remedy: () => locationRemedy(getLocation().access),
    turn: (state) => {
      AppState.currentState = state
      AppState.addEventListener.mock.calls.at(-1)[1](state)
    },
  }
  phone.leave = subscribeToLocation(() => {})
  await pass(0)
  return phone
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('a permission prompt that is never answered blocks nothing, and is shown once', async () => {
  const phone = await openPhone({ status: 'undetermined', answer: new Promise(() => {}) })
  expect(phone.read()).toEqual({ access: 'undecided', position: null })

  await pass(10)
  gps.status = 'granted'
  await pass(2)
  gps.fix(HERE)
  expect(phone.read()).toEqual({ access: 'precise', position: HERE })
  expect(gps.prompts).toBe(1)
})

test.each([
  ['denied', { status: 'denied' }],
  ['off', { on: false }],
])('with location %s the position is dropped, and it comes back with the setting', async (access, change) => {
  const phone = await openPhone()
  gps.fix(HERE)
  Object.assign(gps, change)
  await pass(2)
  expect(phone.read()).toEqual({ access, position: null })
  expect(gps.watches.size).toBe(0)

  Object.assign(gps, { on: true, status: 'granted' })
  await pass(2)
  gps.fix(HERE)
  expect(phone.read()).toEqual({ access: 'precise', position: HERE })
})

test('with precise location off it is approximate', async () => {
  expect((await openPhone({ precise: false })).read().access).toBe('approximate')
})

test('each time that "Allow Once" lapses, the renter is asked again on coming back, until they refuse', async () => {
  const phone = await openPhone({ status: 'undetermined' })
  for (const [answer, access] of [
    ['granted', 'precise'],
    ['granted', 'precise'],
    ['denied', 'denied'],
  ]) {
    const before = gps.prompts
    phone.turn('background')
    Object.assign(gps, { status: 'undetermined', answer })
    await pass(10)
    expect(gps.prompts).toBe(before)

    phone.turn('active')
    await pass(10)
    expect([gps.prompts, phone.read().access]).toEqual([before + 1, access])
  }
})

test('a prompt that went unanswered comes back from the button', async () => {
  const phone = await openPhone({ status: 'undetermined', answer: 'undetermined' })
  gps.answer = 'granted'
  phone.remedy().onPress()
  await pass(0)
  expect(phone.read().access).toBe('precise')
})

test("with location switched off, the button leads to the switch and not to the app's page", async () => {
  const { os, remedy, Linking, alert } = await openPhone({ on: false })
  Linking.sendIntent.mockResolvedValue(null)
  await remedy().onPress()

  expect([...Linking.sendIntent.mock.calls, ...alert.mock.calls].join()).toMatch(
    os === 'ios' ? /Privacy & Security, then Location Services/ : /^android.settings.LOCATION_SOURCE_SETTINGS$/,
  )
  expect(Linking.openSettings).not.toHaveBeenCalled()
})

test('a fix that Android calls made up is not believed, until a real one comes', async () => {
  const phone = await openPhone()
  const elsewhere = { ...HERE, lat: 7 }
  gps.fix(HERE)
  gps.fix(elsewhere, { mocked: true })
  await pass(2)
  expect(phone.read()).toEqual(
    phone.os === 'ios' ? { access: 'precise', position: elsewhere } : { access: 'mocked', position: null },
  )

  gps.fix(HERE)
  await pass(2)
  expect(phone.read()).toEqual({ access: 'precise', position: HERE })
})

test.each([0, -1])('an accuracy of %i means unknown, and not perfect', async (accuracyM) => {
  const phone = await openPhone()
  gps.fix({ ...HERE, accuracyM })
  expect(phone.read().position.accuracyM).toBeGreaterThan(100)
})

test('a silent watch is replaced, and an old fix is not acted on', async () => {
  const phone = await openPhone()
  const [first] = gps.watches
  gps.fix(HERE)
  await pass(30)
  expect(gps.watches.size).toBe(1)
  expect(gps.watches.has(first)).toBe(false)
  expect(phone.read().position).toEqual(HERE)

  await pass(20)
  expect(phone.read().position).toBeNull()
})

test('a cached first fix is ignored on iOS, while Android with a wrong clock still gets its position', async () => {
  const phone = await openPhone()
  gps.fix(HERE, { ageMs: 3_600_000 })
  expect(phone.read().position).toEqual(phone.os === 'ios' ? null : HERE)
})

test('a step of a metre across the edge of reach is still reported', async () => {
  const phone = await openPhone()
  gps.fix(HERE)
  gps.fix({ ...HERE, lat: HERE.lat + 0.00001 })
  expect(phone.read().position.lat).toBeGreaterThan(HERE.lat)
})

test('the watch stops in the background and after the last screen, but not between two screens', async () => {
  const phone = await openPhone()
  gps.fix(HERE)
  phone.turn('background')
  await pass(4)
  expect([gps.watches.size, phone.read().position]).toEqual([0, null])

  phone.turn('active')
  await pass(0)
  gps.fix(HERE)
  phone.leave()
  await pass(1)
  const leaveNext = phone.follow(() => {})
  await pass(10)
  expect(phone.read().position).toEqual(HERE)

  leaveNext()
  await pass(10)
  expect(gps.watches.size).toBe(0)
})
