// Compiled here, outside the first test's time limit.
import '@/services/location'

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}))

const GRANTED = { status: 'granted', granted: true }
const HERE = { lat: 6.8, lng: -58.16, accuracyM: 8 }

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000)

/** A freshly started app on a phone whose settings the test can change. */
const openPhone = async (settings = {}) => {
  jest.resetModules()
  const { AppState, Platform } = require('react-native')
  const location = require('expo-location')
  const { subscribeToLocation, getLocation } = require('@/services/location')
  const watches = new Set()
  const phone = {
    on: true,
    permission: GRANTED,
    ...settings,
    os: Platform.OS,
    watches,
    read: getLocation,
    follow: subscribeToLocation,
    asked: location.requestForegroundPermissionsAsync,
    fix: ({ lat, lng, accuracyM }, ageMs = 0) =>
      watches.forEach((report) =>
        report({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, timestamp: Date.now() - ageMs }),
      ),
    turn: (state) => {
      AppState.currentState = state
      AppState.addEventListener.mock.calls.at(-1)[1](state)
    },
  }
  location.hasServicesEnabledAsync.mockImplementation(async () => phone.on)
  location.getForegroundPermissionsAsync.mockImplementation(async () => phone.permission)
  location.requestForegroundPermissionsAsync.mockReturnValue(new Promise(() => {}))
  location.watchPositionAsync.mockImplementation(async (_options, report) => {
    watches.add(report)
    return { remove: () => watches.delete(report) }
  })
  phone.leave = subscribeToLocation(() => {})
  await pass(0)
  return phone
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('a permission prompt that is never answered blocks nothing, and is shown once', async () => {
  const phone = await openPhone({ permission: { status: 'undetermined', granted: false } })
  expect(phone.read()).toEqual({ access: 'undecided', position: null })

  phone.permission = GRANTED
  await pass(2)
  phone.fix(HERE)
  expect(phone.read()).toEqual({ access: 'precise', position: HERE })
  expect(phone.asked).toHaveBeenCalledTimes(1)
})

test.each([
  ['denied', { permission: { status: 'denied', granted: false } }],
  ['off', { on: false }],
])('with location %s the position is dropped, and it comes back with the setting', async (access, change) => {
  const phone = await openPhone()
  phone.fix(HERE)
  Object.assign(phone, change)
  await pass(2)
  expect(phone.read()).toEqual({ access, position: null })
  expect(phone.watches.size).toBe(0)

  Object.assign(phone, { on: true, permission: GRANTED })
  await pass(2)
  phone.fix(HERE)
  expect(phone.read()).toEqual({ access: 'precise', position: HERE })
})

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  '%j is approximate',
  async (detail) => {
    expect((await openPhone({ permission: { ...GRANTED, ...detail } })).read().access).toBe('approximate')
  },
)

test('a silent watch is replaced, and an old fix is not acted on', async () => {
  const phone = await openPhone()
  const [first] = phone.watches
  phone.fix(HERE)
  await pass(30)
  expect(phone.watches.size).toBe(1)
  expect(phone.watches.has(first)).toBe(false)
  expect(phone.read().position).toEqual(HERE)

  await pass(20)
  expect(phone.read().position).toBeNull()
})

test('a cached first fix is ignored on iOS, while Android with a wrong clock still gets its position', async () => {
  const phone = await openPhone()
  phone.fix(HERE, 3_600_000)
  expect(phone.read().position).toEqual(phone.os === 'ios' ? null : HERE)
})

test('a step of a metre across the edge of reach is still reported', async () => {
  const phone = await openPhone()
  phone.fix(HERE)
  phone.fix({ ...HERE, lat: HERE.lat + 0.00001 })
  expect(phone.read().position.lat).toBeGreaterThan(HERE.lat)
})

test('the watch stops in the background and after the last screen, but not between two screens', async () => {
  const phone = await openPhone()
  phone.fix(HERE)
  phone.turn('background')
  await pass(4)
  expect([phone.watches.size, phone.read().position]).toEqual([0, null])

  phone.turn('active')
  await pass(0)
  phone.fix(HERE)
  phone.leave()
  await pass(1)
  const leaveNext = phone.follow(() => {})
  await pass(10)
  expect(phone.read().position).toEqual(HERE)

  leaveNext()
  await pass(10)
  expect(phone.watches.size).toBe(0)
})
