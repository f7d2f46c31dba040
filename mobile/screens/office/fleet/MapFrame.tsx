import { View } from 'react-native'
import { sizes, themed } from '@/config/theme'
import type { MapCanvasProps } from '@/device/map/canvasProps'
import MapCanvas from '@/device/map/MapCanvas'

/** A map as one card of a page. */
const MapFrame = ({ height = 260, ...map }: MapCanvasProps & { height?: number }) => {
  const styles = useStyles()
  return (
    <View style={[styles.frame, { height }]}>
      <MapCanvas {...map} />
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.cardRadius,
  },
}))

export default MapFrame
