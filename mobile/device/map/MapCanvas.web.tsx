import type { Point } from '@rental/rules'
import { Pressable, Text, View } from 'react-native'
import { sizes, themed, typeScale, useTheme } from '@/config/theme'
import { t } from '@/lang/i18n'
import { metresPerPixel, project, unproject } from '@/utils/mercator'
import { ANCHOR_Y, type MapCanvasProps, type MapMarker } from './canvasProps'
import BaseMap from './BaseMap'
import ScaleBar from './ScaleBar'
import { usePanZoom } from './usePanZoom'

const ZOOM_STEPS = [
  { factor: 2, sign: '+', label: 'booking.map.zoomIn' },
  { factor: 0.5, sign: '−', label: 'booking.map.zoomOut' },
] as const

const Marker = ({ marker: { anchor, label, view, onPress }, x, y }: { marker: MapMarker; x: number; y: number }) => {
  const styles = useStyles()
  const transform = `translate(${Math.round(x)}px, ${Math.round(y)}px) translate(-50%, ${-100 * ANCHOR_Y[anchor]}%)`
  return (
    <div style={{ position: 'absolute', top: 0, left: 0, transform, pointerEvents: 'none' }}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          style={({ pressed }) => [styles.pin, pressed && styles.pressed]}
        >
          {view}
        </Pressable>
      ) : (
        <View role={label ? 'img' : undefined} aria-label={label} aria-hidden={!label}>
          {view}
        </View>
      )}
    </div>
  )
}

/** A map that needs no key and no network, drawn from bundled outlines. */
const MapCanvas = (props: MapCanvasProps) => {
  const { label, markers, line, circle, still, onPick } = props
  const { colors } = useTheme()
  const styles = useStyles()
  const { surface, size, view, measure, zoomBy } = usePanZoom(props)

  const place = (point: Point) => {
    const { x, y } = project(point)
    return { x: view.applyX(x), y: view.applyY(y) }
  }
  const middle = size && unproject({ x: view.invertX(size.width / 2), y: view.invertY(size.height / 2) })
  const pixelM = middle ? metresPerPixel(middle.lat, view.k) : 0
  const linePoints = line?.map(place).map(({ x, y }) => `${x} ${y}`)
  const path = linePoints && `M${linePoints.join('L')}`
  const cursor = onPick ? 'crosshair' : 'grab'
  const ring = circle && { ...place(circle.centre), radius: circle.radiusM / pixelM }

  return (
    <View style={styles.map} role="group" aria-label={label} onLayout={measure}>
      <div
        ref={surface}
        onClick={({ clientX, clientY, currentTarget }) => {
          const { left, top } = currentTarget.getBoundingClientRect()
          onPick?.(unproject({ x: view.invertX(clientX - left), y: view.invertY(clientY - top) }))
        }}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          cursor: still ? undefined : cursor,
          touchAction: still ? undefined : 'none',
        }}
      >
        {size && (
          <svg width={size.width} height={size.height} aria-hidden>
            <BaseMap view={view} size={size} pixelM={pixelM} covered={markers.map(({ point }) => place(point))} />
            {ring && (
              <circle
                cx={ring.x}
                cy={ring.y}
                r={ring.radius}
                fill={colors.brand}
                fillOpacity={0.12}
                stroke={colors.brand}
              />
            )}
            {path && <path d={path} stroke={colors.card} strokeWidth={8} strokeLinecap="round" />}
            {path && <path d={path} stroke={colors.position} strokeWidth={4} strokeLinecap="round" />}
          </svg>
        )}
        {size && markers.map((marker) => <Marker key={marker.id} marker={marker} {...place(marker.point)} />)}
      </div>
      {size && <ScaleBar pixelM={pixelM} />}
      <Text allowFontScaling={false} style={styles.credit}>
        {t('booking.map.credit')}
      </Text>
      {!still && (
        <View style={styles.zoom}>
          {ZOOM_STEPS.map(({ factor, sign, label: key }) => (
            <Pressable
              key={key}
              role="button"
              aria-label={t(key)}
              onPress={() => zoomBy(factor)}
              style={({ pressed }) => [styles.step, pressed && styles.pressed]}
            >
              <Text allowFontScaling={false} style={styles.sign}>
                {sign}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapWater },
  pin: { pointerEvents: 'auto' },
  pressed: { opacity: 0.7 },
  credit: {
    ...typeScale.caption,
    position: 'absolute',
    right: 5,
    bottom: 3,
    color: colors.mapLabel,
    pointerEvents: 'none',
  },
  // Stacked, the buttons would cover a station in the first view of a small phone.
  zoom: {
    position: 'absolute',
    top: 10,
    left: 10,
    flexDirection: 'row-reverse',
    gap: 1,
    overflow: 'hidden',
    borderRadius: sizes.controlRadius,
    backgroundColor: colors.hairline,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  step: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  sign: { ...typeScale.price, fontWeight: '400', color: colors.text },
}))

export default MapCanvas
