import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { sizes, type ColorName } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
  disabled?: boolean
  repeatable?: boolean
  style?: StyleProp<ViewStyle>
}

const IconButton = ({ icon, label, onPress, color = 'primary', disabled, repeatable, style }: IconButtonProps) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    disabled={disabled}
    repeatable={repeatable}
    style={[styles.button, disabled && styles.disabled, style]}
  >
    <Icon name={icon} size={24} color={disabled ? 'soft' : color} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.touch / 2 },
  disabled: { opacity: 0.45 },
})

export default IconButton
