import { memo } from 'react'
import Svg, { G, Path } from 'react-native-svg'
import { useTheme } from '@/config/theme'
import { CAR_DRAWING } from '@/utils/carDrawing'

const { width, height, body, glass, half } = CAR_DRAWING
const SIDES = [undefined, `translate(${width} 0) scale(-1 1)`]

const CarDrawing = () => {
  const { colors, tones } = useTheme()
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <G stroke={colors.outline} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
        {SIDES.map((transform, side) => (
          <G key={side} transform={transform}>
            <Path d={half.tyres} fill={colors.outline} />
            <Path d={half.mirror} fill={colors.page} />
          </G>
        ))}
        <Path d={body} fill={colors.page} strokeWidth={2.5} />
        <Path d={glass} fill={tones.info.fill} />
        {SIDES.map((transform, side) => (
          <G key={side} transform={transform}>
            <Path d={half.glass} fill={tones.info.fill} />
            <Path d={half.headlight} fill={colors.card} />
            <Path d={half.tailLight} fill={tones.danger.fill} />
            <Path d={half.seams} fill="none" />
          </G>
        ))}
      </G>
    </Svg>
  )
}

export default memo(CarDrawing)
