import Svg, { Ellipse, Path, Rect } from 'react-native-svg'
import { useTheme } from '@/config/theme'

/** A bank card's proportions, which ID cards and licences share, in a window of 4 by 3. */
export const CardOverlay = () => {
  const { colors } = useTheme()
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="none">
      <Path
        fill={colors.scrim}
        fillRule="evenodd"
        d="M0 0H400V300H0ZM36 38H364A14 14 0 0 1 378 52V248A14 14 0 0 1 364 262H36A14 14 0 0 1 22 248V52A14 14 0 0 1 36 38Z"
      />
      <Rect x={22} y={38} width={356} height={224} rx={14} fill="none" stroke={colors.onNight} strokeWidth={1.5} />
      <Path
        fill="none"
        stroke={colors.brand}
        strokeWidth={5}
        strokeLinecap="round"
        d="M22 76V52A14 14 0 0 1 36 38H60M340 38H364A14 14 0 0 1 378 52V76M378 224V248A14 14 0 0 1 364 262H340M60 262H36A14 14 0 0 1 22 248V224"
      />
    </Svg>
  )
}

/** In a window of 3 by 4. */
export const FaceOverlay = () => {
  const { colors } = useTheme()
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 400" preserveAspectRatio="none">
      <Path
        fill={colors.scrim}
        fillRule="evenodd"
        d="M0 0H300V400H0ZM45 190A105 140 0 1 0 255 190A105 140 0 1 0 45 190Z"
      />
      <Ellipse cx={150} cy={190} rx={105} ry={140} fill="none" stroke={colors.brand} strokeWidth={3.5} />
    </Svg>
  )
}
