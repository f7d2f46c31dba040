import type { InspectionShot } from '@rental/rules'
import Svg, { G, Path } from 'react-native-svg'
import { useTheme } from '@/config/theme'
import { SHOT_DRAWINGS, SHOT_FRAME } from './shotDrawings'

interface ShotSketchProps {
  shot: InspectionShot
  /** Over the live view, where a dark edge keeps it visible against a white car. Otherwise it is a thumbnail. */
  overCamera?: boolean
}

const { width, height } = SHOT_FRAME

const ShotSketch = ({ shot, overCamera }: ShotSketchProps) => {
  const { colors } = useTheme()
  const { edge, detail, mirrored } = SHOT_DRAWINGS[shot]
  const textColor = overCamera ? colors.onNight : colors.primary
  const weight = overCamera ? 1.25 : 3.5
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`-10 0 ${width + 20} ${height}`}>
      <G
        fill="none"
        strokeLinejoin="round"
        strokeLinecap="round"
        transform={mirrored && `translate(${width} 0) scale(-1 1)`}
      >
        {overCamera && <Path d={edge} stroke={colors.shadow} strokeWidth={6} />}
        <Path d={detail} stroke={textColor} strokeWidth={weight} opacity={0.75} />
        <Path d={edge} stroke={textColor} strokeWidth={2 * weight} />
      </G>
    </Svg>
  )
}

export default ShotSketch
