import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { sizes } from '@/config/theme'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a thumb's size, and dimmed while pressed. */
const Touchable = ({ style, ...rest }: TouchableProps) => (
  <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />
)

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
})

export default Touchable
