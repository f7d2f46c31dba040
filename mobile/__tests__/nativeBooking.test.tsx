import { NavigationContainer } from '@react-navigation/native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, AppState, Platform, Text } from 'react-native'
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

const CAR = { lat: 6.81, lng: -58.168 }
const RENTER = { lat: 6.808, lng: -58.166 }
const FRAME = [CAR, RENTER]

const canvas = (props) => <MapCanvas label="Map" frame={FRAME} markers={[]} {...props} />

const openMap = async (props) => {
  render(canvas(props), { wrapper: NavigationContainer })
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
  act(() => map.props.onRegionChangeComplete({ longitudeDelta: (360 * 360) / scaleAtZoom(10) }, { isGesture: true }))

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

const pin = (id) => ({ id, point: CAR, anchor: 'bottom', label: id, view: <Text>{id}</Text> })

test('no child is put before one that is already on the map, where Android would overwrite it', async () => {
  const children = () => screen.UNSAFE_root.findAll(({ type }) => ['Circle', 'Polyline', 'Marker'].includes(type))
  const circle = { centre: CAR, radiusM: 150 }
  await openMap({ circle, markers: [pin('car')] })

  for (const [ids, line, kept] of [
    [['you', 'car'], undefined, 0],
    [['you', 'car'], [RENTER, CAR], 0],
    [['you', 'car'], [CAR, CAR], 4],
    [['name', 'you', 'car'], [CAR, CAR], 0],
  ]) {
    const before = children()
    screen.rerender(canvas({ circle, line, markers: ids.map(pin) }))
    expect(children().filter((child) => before.includes(child))).toHaveLength(kept)
    expect(screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.accessibilityLabel)).toEqual(ids)
  }
})

test("a marker's only child is a view that cannot be flattened", async () => {
  await openMap({ markers: [pin('car')] })
  expect(screen.getByLabelText('car').children.map(({ props }) => props.collapsable)).toEqual([false])
})

test("after a pause Android's map is made afresh, where the renter left it", async () => {
  const map = await openMap()
  act(() => map.props.onRegionChangeComplete({ latitude: 6, longitude: -58, longitudeDelta: 1 }, { isGesture: true }))
  for (const state of ['background', 'active']) {
    AppState.currentState = state
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
  }

  const after = screen.UNSAFE_getByType('MapView')
  expect(after !== map).toBe(Platform.OS === 'android')
  expect(after.props.initialCamera.center).toEqual({ latitude: 6, longitude: -58 })
})
