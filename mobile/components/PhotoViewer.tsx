import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { t } from '@/lang/i18n'
import { gripOf, MAX_SCALE, UNZOOMED, zoomed } from '@/utils/zoom'
import IconButton from './IconButton'
import MediaSheet from './MediaSheet'

interface PhotoViewerProps {
  title: string
  onClose: () => void
  /** A picture that fills its parent. */
  children: ReactNode
}

const gripIn = ({ nativeEvent }: GestureResponderEvent) =>
  gripOf(nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY })))

/** A photo on the whole screen: pinch or press to zoom, drag to move, and turn one that was taken sideways. */
const PhotoViewer = ({ title, onClose, children }: PhotoViewerProps) => {
  const [room, setRoom] = useState({ width: 0, height: 0 })
  const [zoom, setZoom] = useState(UNZOOMED)
  const [turns, setTurns] = useState(0)
  const lastGrip = useRef<ReturnType<typeof gripOf>>(undefined)

  const change = (factor: number, shift = { x: 0, y: 0 }) => setZoom((current) => zoomed(current, factor, shift, room))

  const regrip = (event: GestureResponderEvent) => {
    lastGrip.current = gripIn(event)
  }

  const follow = (event: GestureResponderEvent) => {
    const [from, to] = [lastGrip.current, gripIn(event)]
    if (from && to) {
      change(from.spread && to.spread ? to.spread / from.spread : 1, { x: to.x - from.x, y: to.y - from.y })
    }
    lastGrip.current = to
  }

  const size = turns % 2 === 0 ? { width: room.width, height: room.height } : { width: room.height, height: room.width }
  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
    { rotate: `${turns * 90}deg` },
  ]

  return (
    <MediaSheet title={title} onClose={onClose}>
      <View
        style={styles.room}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderStart={regrip}
        onResponderEnd={regrip}
        onResponderMove={follow}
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
          onPress={() => setTurns(turns + 1)}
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
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { position: 'absolute', pointerEvents: 'none' },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: 40, padding: 15 },
})

export default PhotoViewer
