import { recordError } from '@react-native-firebase/crashlytics'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { File } from 'expo-file-system'
import { Linking, Platform, Text } from 'react-native'
import CrashBoundary from '@/components/CrashBoundary'
import DateTimeField from '@/components/DateTimeField'
import { themes } from '@/config/theme'
import { startCrashReports } from '@/device/crashReports'
import { openSettings } from '@/device/settings'
import { shareFile } from '@/device/shareFile'
import { InApp } from './support/InApp'
import { pickers, shareSheet } from './support/phone'

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => ({}), recordError: jest.fn() }))

afterEach(() => {
  jest.restoreAllMocks()
  globalThis.__DEV__ = true
})

test("a date and time are picked in Guyana's zone, and taken only once confirmed", async () => {
  const [day, picked] = [new Date('2027-01-10T18:30:00Z'), new Date('2027-01-10T20:00:00Z')]
  const onChange = jest.fn()
  pickers.Date.open.mockResolvedValue({ action: 'dateSetAction', timestamp: day.getTime(), utcOffset: -240 })
  pickers.Time.open.mockResolvedValue({ action: 'timeSetAction', timestamp: picked.getTime(), utcOffset: -240 })
  render(<DateTimeField label="Start" value="2027-01-09T18:30:00Z" onChange={onChange} />, { wrapper: InApp })

  fireEvent.press(screen.getByRole('button', { name: 'Start', value: { text: 'Sat 9 Jan, 2:30 PM' } }))
  if (Platform.OS === 'android') {
    await act(async () => {})
    expect([...pickers.Date.open.mock.calls, ...pickers.Time.open.mock.calls].flat()).toMatchObject([
      { timeZoneName: 'America/Guyana' },
      { timeZoneName: 'America/Guyana', value: day.getTime() },
    ])
  } else {
    const wheel = screen.UNSAFE_getByType('RNDateTimePicker').props
    expect(wheel.timeZoneName).toBe('America/Guyana')
    act(() => wheel.onChange({ nativeEvent: { timestamp: picked.getTime(), utcOffset: -240 } }))
    fireEvent.press(screen.getByRole('button', { name: 'Done' }))
  }

  expect(onChange.mock.calls).toEqual([[picked]])
})

describe('in a release build with Firebase', () => {
  const personal = 'Cannot read someone@example.test\n    at 4242 4242 4242 4242'
  const sent = (error) => `${error.message} ${error.stack}`

  beforeEach(() => {
    Constants.expoConfig[Platform.OS] = { googleServicesFile: './firebase' }
    globalThis.__DEV__ = false
  })

  test('a screen that crashes is reported without its message, and can be tried again', () => {
    jest.spyOn(console, 'error').mockImplementation()
    let broken = true
    const Fragile = () => {
      if (broken) {
        throw new TypeError(personal)
      }
      return <Text>Mended</Text>
    }
    render(
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>,
      { wrapper: InApp },
    )

    const [, report] = recordError.mock.calls[0]
    expect(sent(report)).toMatch(/TypeError[^]*Fragile/)
    expect(sent(report)).not.toMatch(/someone|4242 4242/)
    broken = false
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
    expect(screen.getByText('Mended')).toBeTruthy()
  })

  test('a build with no Firebase file starts no reports', () => {
    Constants.expoConfig[Platform.OS] = {}
    const install = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation()
    startCrashReports()
    expect(install).not.toHaveBeenCalled()
  })

  test('an uncaught error is reported without its message', () => {
    const crashlyticsHandler = jest.fn()
    jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(crashlyticsHandler)
    const install = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation()
    startCrashReports()

    install.mock.calls[0][0](new RangeError(personal), true)

    const [report, isFatal] = crashlyticsHandler.mock.calls[0]
    expect([report.message, isFatal]).toEqual(['RangeError', true])
    expect(sent(report)).not.toMatch(/someone|4242 4242/)
  })
})

test('the ledger is written to a file and handed to the share sheet', async () => {
  await shareFile('ledger.csv', 'a,b', 'text/csv')

  const [[uri, { mimeType }]] = shareSheet.shareAsync.mock.calls
  expect([new File(uri).name, new File(uri).textSync(), mimeType]).toEqual(['ledger.csv', 'a,b', 'text/csv'])
})

test("the settings link opens the app's own settings", async () => {
  await openSettings()

  expect(Linking.openSettings).toHaveBeenCalled()
})

test.each(Object.entries(themes))('all text has 4.5:1 contrast in the %s scheme', (_name, { colors, tones }) => {
  const luminance = (hex) =>
    hex
      .match(/\w\w/g)
      .map((pair) => parseInt(pair, 16) / 255)
      .reduce(
        (total, part, index) =>
          total + [0.2126, 0.7152, 0.0722][index] * (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4),
        0.05,
      )
  const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance))
  const grounds = {
    text: ['page', 'card', 'wash'],
    soft: ['page', 'card', 'wash', 'muted'],
    primary: ['page', 'card', 'wash'],
    error: ['page', 'card'],
    money: ['card', 'moneyFill'],
    onPrimary: ['primary'],
    onBar: ['bar'],
  }
  const pairs = [
    ...Object.entries(grounds).flatMap(([textColor, names]) =>
      names.map((ground) => [colors[textColor], colors[ground]]),
    ),
    ...Object.values(tones).map(Object.values),
  ]

  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([])
})
