import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { StyleProp, TextStyle } from 'react-native'
import { useTheme, type ColorName } from '@/config/theme'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  style?: StyleProp<TextStyle>
}

/** Decoration only: the words beside it, or the label of its control, carry the meaning. */
const Icon = ({ name, size = 22, color = 'soft', style }: IconProps) => {
  const { colors } = useTheme()
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      style={[{ color: colors[color], width: size, height: size, lineHeight: size }, style]}
    />
  )
}

export default Icon
