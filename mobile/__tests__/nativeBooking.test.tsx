import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Text } from 'react-native'
import BankPage from '@/device/BankPage'
import MapCanvas from '@/device/map/MapCanvas'
import { scaleAtZoom } from '@/utils/mercator'

const mockCamera = { animateCamera: jest.fn(), setCamera: jest.fn() }

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react')
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => mockCamera)
    return createElement('MapView', props)
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    Circle: 'Circle',
    PROVIDER_GOOGLE: 'google',
  }
})
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

const CAR = { lat: 6.81, lng: -58.168 }
const RENTER = { lat: 6.808, lng: -58.166 }

const openMap = async (props) => {
  render(<MapCanvas label="Map" frame={[CAR, RENTER]} markers={[]} {...props} />)
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 360, height: 600 } } })
  const map = screen.UNSAFE_getByType('MapView')
  await act(async () => map.props.onMapReady())
  return map
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false)
})

test("the map is Google's, with the walking line and pins that can be pressed", async () => {
  const onPress = jest.fn()
  const map = await openMap({
    line: [RENTER, CAR],
    markers: [{ id: 'car', point: CAR, anchor: 'bottom', label: 'Your car', view: <Text>3</Text>, onPress }],
  })
  fireEvent.press(screen.getByLabelText('Your car'))

  expect(map.props.provider).toBe('google')
  expect(map.props.initialCamera.center).toEqual({
    latitude: expect.closeTo(6.809, 4),
    longitude: expect.closeTo(-58.167, 4),
  })
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
    { latitude: 6.808, longitude: -58.166 },
    { latitude: 6.81, longitude: -58.168 },
  ])
  expect(onPress).toHaveBeenCalledTimes(1)
})

test('a gesture reports the scale at which pins are grouped', async () => {
  const [onScale, onUserMove] = [jest.fn(), jest.fn()]
  const map = await openMap({ onScale, onUserMove })
  map.props.onRegionChangeComplete({ longitudeDelta: (360 * 360) / scaleAtZoom(10) }, { isGesture: true })

  expect(onScale).toHaveBeenLastCalledWith(scaleAtZoom(10))
  expect(onUserMove).toHaveBeenCalledTimes(1)
})

test.each([
  [false, 'animateCamera', 'setCamera'],
  [true, 'setCamera', 'animateCamera'],
])('with reduce motion %p, the camera moves by %s', async (reduced, used, unused) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduced)
  await openMap()

  expect(mockCamera[used]).toHaveBeenCalledTimes(1)
  expect(mockCamera[unused]).not.toHaveBeenCalled()
})

test("the bank's page opens in a WebView that keeps nothing and has no bridge to the app", () => {
  render(<BankPage url="https://api.example.test/challenge" title="Bank" />)
  const { props } = screen.UNSAFE_getByType('WebView')

  expect(props).toMatchObject({
    source: { uri: 'https://api.example.test/challenge' },
    cacheEnabled: false,
    saveFormDataDisabled: true,
  })
  expect(props.onMessage).toBeUndefined()
})
