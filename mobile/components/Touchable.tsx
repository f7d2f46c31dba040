import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { sizes } from '@/config/theme'
import { shieldTap } from './TapShield'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
  /** For a control that is meant to be tapped several times running. */
  repeatable?: boolean
}

/** The base of every control: a thumb's size, dimmed while pressed, and pressed once by a double tap. */
const Touchable = ({ style, repeatable, onPress, ...rest }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    onPress={(event) => {
      if (!repeatable) {
        shieldTap(event)
      }
      onPress?.(event)
    }}
    {...rest}
  />
)

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
})

export default Touchable
