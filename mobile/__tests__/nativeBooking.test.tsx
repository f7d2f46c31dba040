import { NavigationContainer } from '@react-navigation/native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState, Platform, Text } from 'react-native'
import MapCanvas from '@/device/map/MapCanvas'
import { scaleAtZoom } from '@/utils/mercator'
import { maps } from './support/phone'

const { MAP, MARKER, LINE, CIRCLE } = Platform.select({
  android: { MAP: 'RNMapsMapView', MARKER: 'RNMapsMarker', LINE: 'RNMapsPolyline', CIRCLE: 'RNMapsCircle' },
  ios: {
    MAP: 'RNMapsGoogleMapView',
    MARKER: 'AIRGoogleMapMarker',
    LINE: 'AIRGoogleMapPolyline',
    CIRCLE: 'AIRGoogleMapCircle',
  },
})

const CAR = { lat: 6.81, lng: -58.168 }
const RENTER = { lat: 6.808, lng: -58.166 }
const FRAME = [CAR, RENTER]

const canvas = (props) => <MapCanvas label="Map" frame={FRAME} markers={[]} {...props} />

const layOut = () =>
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 360, height: 600 } } })

const openMap = (props) => {
  render(canvas(props), { wrapper: NavigationContainer })
  layOut()
  return screen.UNSAFE_getByType(MAP)
}

const drag = (map, region) => act(() => map.props.onRegionChangeComplete({ nativeEvent: { region, isGesture: true } }))

test("the map is Google's, with the walking line and pins that can be pressed", () => {
  const onPress = jest.fn()
  const map = openMap({
    line: [RENTER, CAR],
    markers: [{ id: 'car', point: CAR, anchor: 'bottom', label: 'Your car', view: <Text>3</Text>, onPress }],
  })
  screen.UNSAFE_getByType(MARKER).props.onPress({ nativeEvent: {}, stopPropagation() {} })

  expect(map.props.initialCamera.center).toEqual({
    latitude: expect.closeTo(6.809, 4),
    longitude: expect.closeTo(-58.167, 4),
  })
  expect(screen.UNSAFE_getByType(LINE).props.coordinates).toEqual([
    { latitude: 6.808, longitude: -58.166 },
    { latitude: 6.81, longitude: -58.168 },
  ])
  expect(onPress).toHaveBeenCalledTimes(1)
})

test('a gesture reports the scale at which pins are grouped', () => {
  const [onScale, onUserMove] = [jest.fn(), jest.fn()]
  const map = openMap({ onScale, onUserMove })
  drag(map, { longitudeDelta: (360 * 360) / scaleAtZoom(10) })

  expect(onScale).toHaveBeenLastCalledWith(scaleAtZoom(10))
  expect(onUserMove).toHaveBeenCalledTimes(1)
})

const pin = (id) => ({ id, point: CAR, anchor: 'bottom', label: id, view: <Text>{id}</Text> })

test('no child is put before one that is already on the map, where Android would overwrite it', () => {
  const children = () => screen.UNSAFE_root.findAll(({ type }) => [CIRCLE, LINE, MARKER].includes(type))
  const circle = { centre: CAR, radiusM: 150 }
  openMap({ circle, markers: [pin('car')] })

  for (const [ids, line, kept] of [
    [['you', 'car'], undefined, 0],
    [['you', 'car'], [RENTER, CAR], 0],
    [['you', 'car'], [CAR, CAR], 4],
    [['name', 'you', 'car'], [CAR, CAR], 0],
  ]) {
    const before = children()
    screen.rerender(canvas({ circle, line, markers: ids.map(pin) }))
    expect(children().filter((child) => before.includes(child))).toHaveLength(kept)
    expect(screen.UNSAFE_getAllByType(MARKER).map(({ props }) => props.accessibilityLabel)).toEqual(ids)
  }
})

test("a marker's only child is a view that cannot be flattened", () => {
  openMap({ markers: [pin('car')] })
  expect(screen.getByLabelText('car').children.map(({ props }) => props.collapsable)).toEqual([false])
})

test("after a pause Android's map is made afresh, where the renter left it", () => {
  const map = openMap()
  drag(map, { latitude: 6, longitude: -58, longitudeDelta: 1 })
  for (const state of ['background', 'active']) {
    AppState.currentState = state
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
  }

  const after = screen.UNSAFE_getByType(MAP)
  expect(after !== map).toBe(Platform.OS === 'android')
  expect(after.props.initialCamera.center).toEqual({ latitude: 6, longitude: -58 })
})

test("a build with no Maps key still shows its pins, on Apple's map on an iPhone", () => {
  const withoutKey = jest.replaceProperty(maps, 'builtWithKey', false)
  render(canvas({ markers: [pin('car')] }), { wrapper: NavigationContainer })
  layOut()
  withoutKey.restore()

  expect(screen.UNSAFE_getByType('RNMapsMarker').props.accessibilityLabel).toBe('car')
})
