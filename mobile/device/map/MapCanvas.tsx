import type { Point } from '@rental/rules'
import { Fragment, useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet, UIManager, View } from 'react-native'
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE, type Details, type Region } from 'react-native-maps'
import { useTheme } from '@/config/theme'
import { fitView, zoomAtScale, type Size } from '@/utils/mercator'
import { useReducedMotion } from '../motion'
import { ANCHOR_Y, type MapCanvasProps } from './canvasProps'
import { useMapKey } from './useMapKey'

const ANIMATION_MS = 400

// An iOS build with no Maps key has no Google SDK, and the library then crashes at the first pin.
const hasGoogleMaps = () => Platform.OS !== 'ios' || UIManager.hasViewManagerConfig('AIRGoogleMap')

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng })

type MapViewpoint = ReturnType<typeof fitView>

const cameraAt = ({ centre, scale }: MapViewpoint) => ({
  center: toLatLng(centre),
  zoom: zoomAtScale(scale),
  heading: 0,
  pitch: 0,
})

const MapCanvas = ({
  label,
  frame,
  markers,
  line,
  circle,
  still = false,
  onScale,
  onUserMove,
  onPick,
}: MapCanvasProps) => {
  const { colors, dark } = useTheme()
  const map = useRef<MapView>(null)
  const [size, setSize] = useState<Size>()
  const reducedMotion = useReducedMotion()
  const mapKey = useMapKey()
  const [readyKey, setReadyKey] = useState<number>()
  const ready = readyKey === mapKey
  const [lastView, setLastView] = useState<MapViewpoint>()
  const shownFrame = useRef<Point[]>(null)

  useEffect(() => {
    if (ready && size && shownFrame.current !== frame) {
      shownFrame.current = frame
      const camera = cameraAt(fitView(frame, size))
      if (reducedMotion) {
        map.current?.setCamera(camera)
      } else {
        map.current?.animateCamera(camera, { duration: ANIMATION_MS })
      }
      onScale?.(fitView(frame, size).scale)
    }
  }, [frame, size, ready, reducedMotion, onScale])

  const onRegionChanged = ({ latitude, longitude, longitudeDelta }: Region, { isGesture }: Details) => {
    if (size && longitudeDelta > 0) {
      const scale = (size.width * 360) / longitudeDelta
      setLastView({ centre: { lat: latitude, lng: longitude }, scale })
      onScale?.(scale)
    }
    if (isGesture) {
      onUserMove?.()
    }
  }

  // Android's map overwrites the child at an index instead of inserting before it, and React Native orders children by
  // zIndex. So when any comes or goes, all are replaced, and each is then added at the end.
  const childrenKey = [Boolean(circle), Boolean(line), ...markers.map(({ id }) => id)].join('|')

  return (
    <View
      style={styles.fill}
      aria-label={label}
      pointerEvents={still ? 'none' : 'auto'}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && (
        <MapView
          key={mapKey}
          ref={map}
          provider={hasGoogleMaps() ? PROVIDER_GOOGLE : undefined}
          style={styles.fill}
          initialCamera={cameraAt(lastView ?? fitView(frame, size))}
          userInterfaceStyle={dark ? 'dark' : 'light'}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onPress={({ nativeEvent: { coordinate } }) =>
            onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
          }
          onMapReady={() => setReadyKey(mapKey)}
          onRegionChangeComplete={onRegionChanged}
        >
          <Fragment key={childrenKey}>
            {circle && (
              <Circle
                center={toLatLng(circle.centre)}
                radius={circle.radiusM}
                strokeColor={colors.brand}
                fillColor={`${colors.brand}1f`}
              />
            )}
            {line && <Polyline coordinates={line.map(toLatLng)} strokeColor={colors.position} strokeWidth={4} />}
            {markers.map(({ id, point, anchor, view, label: markerLabel, onPress }, index) => (
              <Marker
                key={id}
                coordinate={toLatLng(point)}
                anchor={{ x: 0.5, y: ANCHOR_Y[anchor] }}
                zIndex={index}
                accessibilityLabel={markerLabel}
                onPress={onPress}
              >
                {/* Android sizes a marker's picture by its first native child, so that must not be flattened away. */}
                <View collapsable={false}>{view}</View>
              </Marker>
            ))}
          </Fragment>
        </MapView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

export default MapCanvas
