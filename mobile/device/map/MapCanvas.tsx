import type { Point } from '@rental/rules'
import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE, type Details, type Region } from 'react-native-maps'
import { useTheme } from '@/config/theme'
import { fitView, zoomAtScale, type Size } from '@/utils/mercator'
import { ANCHOR_Y, type MapCanvasProps } from './canvasProps'

const ANIMATION_MS = 400

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng })

const cameraFor = (frame: Point[], size: Size) => {
  const { centre, scale } = fitView(frame, size)
  return { center: toLatLng(centre), zoom: zoomAtScale(scale), heading: 0, pitch: 0 }
}

const MapCanvas = ({ label, frame, markers, line, circle, still = false, onScale, onUserMove }: MapCanvasProps) => {
  const { colors, dark } = useTheme()
  const map = useRef<MapView>(null)
  const [size, setSize] = useState<Size>()
  const [ready, setReady] = useState(false)
  const shownFrame = useRef<Point[]>(null)

  useEffect(() => {
    if (ready && size && shownFrame.current !== frame) {
      shownFrame.current = frame
      const camera = cameraFor(frame, size)
      void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
        reduced ? map.current?.setCamera(camera) : map.current?.animateCamera(camera, { duration: ANIMATION_MS }),
      )
      onScale?.(fitView(frame, size).scale)
    }
  }, [frame, size, ready, onScale])

  const onRegionChanged = ({ longitudeDelta }: Region, { isGesture }: Details) => {
    if (size && longitudeDelta > 0) {
      onScale?.((size.width * 360) / longitudeDelta)
    }
    if (isGesture) {
      onUserMove?.()
    }
  }

  return (
    <View
      style={styles.fill}
      aria-label={label}
      pointerEvents={still ? 'none' : 'auto'}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && (
        <MapView
          ref={map}
          provider={PROVIDER_GOOGLE}
          style={styles.fill}
          initialCamera={cameraFor(frame, size)}
          userInterfaceStyle={dark ? 'dark' : 'light'}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setReady(true)}
          onRegionChangeComplete={onRegionChanged}
        >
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
              {view}
            </Marker>
          ))}
        </MapView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

export default MapCanvas
