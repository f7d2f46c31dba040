import { formatDistance } from '@rental/rules'
import { Text, View } from 'react-native'
import { themed, typeScale } from '@/config/theme'
import { roundLength } from '@/utils/mercator'

export const SCALE_BAR_PX = 90

const ScaleBar = ({ pixelM }: { pixelM: number }) => {
  const styles = useStyles()
  const metres = roundLength(SCALE_BAR_PX * pixelM)

  return (
    <View style={styles.scale}>
      <Text allowFontScaling={false} style={styles.length}>
        {formatDistance(metres).replace('.0', '')}
      </Text>
      <View style={[styles.bar, { width: metres / pixelM }]} />
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  scale: { position: 'absolute', left: 10, bottom: 5, pointerEvents: 'none' },
  length: { ...typeScale.caption, color: colors.text },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}))

export default ScaleBar
