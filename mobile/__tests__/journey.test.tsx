import { overHttp, startDemo } from './support/journey/demo'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Paths } from 'expo-file-system'
import { DeviceEventEmitter, Platform } from 'react-native'
import App from '../App'
import { photoFiles } from '@/device/photoFiles'
import { control, fill, giveViewsASize, press, see, until } from './support/journey/hands'
import { connection, gps, notifications } from './support/phone'

const EMAIL = 'new.renter@example.test'
const CARD_THAT_IS_CHALLENGED = '4000 0000 0000 3220'

// The app's timers follow real time, and end with the test.
jest.useFakeTimers({ advanceTimers: 10, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })

let demo
let standingAt = { lat: 6.8013, lng: -58.1551 }

beforeAll(() => {
  demo = startDemo()
})
afterAll(() => demo.stop())

const shoot = async (count) => {
  for (let number = 1; number <= count; number += 1) {
    await see(`${number} of ${count}`)
    await press('Take photo', 'Use photo')
  }
  await until(() => expect(screen.queryByRole('button', { name: 'Use photo' })).toBeNull())
}

const signUp = async () => {
  await press('Sign up')
  await fill({
    'First name': 'New',
    'Last name': 'Renter',
    'Date of birth': '26/05/1990',
    Phone: '600 1234',
    Email: EMAIL,
    Password: 'a long enough password',
  })
  await press('Create account', 'Take photo: ID card')
  await shoot(3)
  await fill({ 'Licence number': 'GY-765432', 'Licence expiry date': '31/12/2034' })
  await until(() => expect(screen.queryAllByText('Uploaded')).toHaveLength(3))
  await press('Submit')
  await see(/Expect our answer/)
}

const getApproved = async (staff) => {
  await until(() => expect(demo.answered).toContain('POST /me/push-tokens'))
  const [{ id }] = await demo.call('list', '/reviews', staff)
  await demo.call('post', `/reviews/${id}/approve`, staff, {})
  await until(async () => notifications.arrive((await demo.call('pushes', notifications.token))[0].data))
  await until(async () => expect((await demo.call('mail', EMAIL)).at(-1).subject).toMatch(/account is validated/))
}

const passTheBank = async () => {
  const { uri: url, headers } = await until(() => screen.UNSAFE_getByType('RNCWebView').props.newSource)
  const page = await overHttp({ url, headers: Object.fromEntries(headers.map(({ name, value }) => [name, value])) })
  expect(page.text).toContain('GY$18,240')
  expect(page.headers['content-security-policy']).toBeUndefined()
  await overHttp({ url, method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{"pass":true}' })
}

const book = async () => {
  const isPin = ({ props }) => props.coordinate && props.onPress
  const pin = await until(() => screen.getAllByLabelText(/Stabroek Market/).filter(isPin)[0].props)
  pin.onPress({ nativeEvent: { action: 'marker-press' }, stopPropagation() {} })
  fireEvent.press(await control('1 day', { role: 'checkbox' }))
  await press(/Choose Toyota Axio/)
  fireEvent.press(await control(/Standard/, { role: 'radio' }))
  await press('More: Baby seat', 'More: 50 km pack', /Continue/)
  await fill({ 'Card number': CARD_THAT_IS_CHALLENGED, Expiry: '12/35', 'Security code': '123' })
  await press(/Confirm and pay.*18,240/)
  await passTheBank()
  await control('Start check-in', { disabled: true })
}

const inspectCar = async () => {
  await press('Take the photos')
  await shoot(5)
  await press('Continue')
  await see('Fuel and odometer')
  await press('Continue')
  await control('No new damage')
  if (Platform.OS === 'android') {
    DeviceEventEmitter.emit('hardwareBackPress')
    await see('Fuel and odometer')
    await press('Continue')
  }
  await press('No new damage', 'Confirm')
}

/** The phone has no signal while time passes, and learns the time from the server when it is back. */
const returnAt = async (time) => {
  connection.change({ connected: false })
  await see(/You are offline/)
  await demo.call('setClock', time)
  connection.change({ connected: true })
  await until(() => expect(screen.queryAllByText(/You are offline/)).toHaveLength(0))
}

test('a newcomer goes from sign-up to the receipt, though the app gets too old on the way', async () => {
  const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level))
  // On iOS, expo-notifications remarks that it has no channels.
  jest.spyOn(console, 'debug').mockImplementation()
  await demo.ready
  const staff = await demo.call('signIn', 'fleet')
  giveViewsASize()
  // As on a network that cannot reach Google.
  connection.change({ validated: false })
  setInterval(() => gps.fix({ ...standingAt, accuracyM: 10 }), 500)
  render(<App />)
  // Answers come from a real server, at times that no `act` could wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false

  await signUp()
  await getApproved(staff)
  await book()
  const [{ carId, station, startAt, endAt }] = await demo.call('list', '/admin/bookings', staff)
  const car = () => demo.call('car', carId)

  await demo.call('changeSettings', { minAppVersion: '2.0.0' })
  await returnAt(startAt)
  await control('Update')
  await see(/Come within 150.m of the car/)
  standingAt = station
  await press('Start check-in')
  await inspectCar()
  await control('Unlock')
  expect(await car()).toMatchObject({ locked: true })
  await press('Unlock', 'Start driving')
  expect(await car()).toMatchObject({ locked: false })

  // 30 km over the allowance.
  await demo.call('setCar', carId, { odometer: (await car()).odometer + 280 })
  await returnAt(new Date(Date.parse(endAt) - 3_600_000))
  await press('End rental', 'Yes, end it')
  await inspectCar()
  await press('Lock', 'See the receipt')
  await see('Tax Invoice')
  await see('GY$20,292')

  expect(await car()).toMatchObject({ locked: true })
  await until(async () =>
    expect((await demo.call('payments')).map(({ kind, amount }) => `${kind} ${amount}`)).toEqual([
      'charge 18240',
      'hold 50000',
      'charge 2052',
      'release 50000',
    ]),
  )
  await until(async () => expect([await photoFiles.list(), Paths.cache.list()]).toEqual([{}, []]))
  expect([...demo.strays, ...(await demo.call('errors')), ...complaints.flatMap(({ mock }) => mock.calls)]).toEqual([])
}, 900_000)
