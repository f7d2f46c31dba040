import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { t } from '@/lang/i18n'
import { pinchOf, MAX_SCALE, UNZOOMED, zoomed } from '@/utils/zoom'
import IconButton from './IconButton'
import MediaSheet from './MediaSheet'

interface PhotoViewerProps {
  title: string
  onClose: () => void
  /** A picture that fills its parent. */
  children: ReactNode
}

const readPinch = ({ nativeEvent }: GestureResponderEvent) =>
  pinchOf(nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY })))

/** A photo on the whole screen: pinch or press to zoom, drag to move, and turn one that was taken sideways. */
const PhotoViewer = ({ title, onClose, children }: PhotoViewerProps) => {
  const [area, setArea] = useState({ width: 0, height: 0 })
  const [zoom, setZoom] = useState(UNZOOMED)
  const [quarterTurns, setQuarterTurns] = useState(0)
  const lastPinch = useRef<ReturnType<typeof pinchOf>>(undefined)

  const change = (factor: number, shift = { x: 0, y: 0 }) => setZoom((current) => zoomed(current, factor, shift, area))

  const resetPinch = (event: GestureResponderEvent) => {
    lastPinch.current = readPinch(event)
  }

  const trackPinch = (event: GestureResponderEvent) => {
    const [from, to] = [lastPinch.current, readPinch(event)]
    if (from && to) {
      const factor = from.spread && to.spread ? to.spread / from.spread : 1
      change(factor, { x: to.x - from.x, y: to.y - from.y })
    }
    lastPinch.current = to
  }

  const size =
    quarterTurns % 2 === 0 ? { width: area.width, height: area.height } : { width: area.height, height: area.width }
  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
    { rotate: `${quarterTurns * 90}deg` },
  ]

  return (
    <MediaSheet title={title} onClose={onClose}>
      <View
        style={styles.area}
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderStart={resetPinch}
        onResponderEnd={resetPinch}
        onResponderMove={trackPinch}
      >
        <View style={[styles.picture, size, { transform }]}>{children}</View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="zoom-out"
          label={t('account.camera.viewer.zoomOut')}
          color="onNight"
          disabled={zoom.scale === 1}
          onPress={() => change(1 / 2)}
        />
        <IconButton
          icon="rotate-right"
          label={t('account.camera.viewer.rotate')}
          color="onNight"
          onPress={() => setQuarterTurns(quarterTurns + 1)}
        />
        <IconButton
          icon="zoom-in"
          label={t('account.camera.viewer.zoomIn')}
          color="onNight"
          disabled={zoom.scale === MAX_SCALE}
          onPress={() => change(2)}
        />
      </View>
    </MediaSheet>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { position: 'absolute', pointerEvents: 'none' },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: 40, padding: 15 },
})

export default PhotoViewer
