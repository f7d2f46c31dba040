import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native'
import { sizes, themed, useTheme } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const TEXT_COLORS = { primary: 'onPrimary', secondary: 'primary', danger: 'error', link: 'primary' } as const

export interface ButtonProps {
  label: string
  onPress: () => unknown
  variant?: keyof typeof TEXT_COLORS
  icon?: IconName
  small?: boolean
  busy?: boolean
  /** Disables the button, and is shown under it. */
  disabledReason?: string | false | null
  /** For a button whose reason is already given beside it. */
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  busy = false,
  disabledReason,
  disabled,
  style,
}: ButtonProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const inactive = Boolean(disabled || disabledReason) && !busy
  const textColor = inactive ? 'soft' : TEXT_COLORS[variant]
  const isLink = variant === 'link'

  return (
    <View style={[styles.block, style]}>
      <Touchable
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={disabledReason || undefined}
        disabled={inactive || busy}
        onPress={() => onPress()}
        style={[
          styles.button,
          styles[variant],
          (small || isLink) && styles.small,
          inactive && !isLink && styles.inactive,
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[textColor]} />}
        {!busy && icon && <Icon name={icon} size={small ? 18 : 22} color={textColor} />}
        <Text
          variant={isLink ? 'strong' : 'button'}
          color={textColor}
          center
          style={[styles.label, small && styles.smallLabel]}
        >
          {label}
        </Text>
      </Touchable>
      {inactive && disabledReason ? (
        <Text variant="small" color="soft" center aria-live="polite">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  block: { gap: 5 },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 15,
    paddingVertical: 5,
    borderRadius: sizes.controlRadius,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.error },
  link: {},
  small: { minHeight: sizes.touch, paddingHorizontal: 10 },
  inactive: { backgroundColor: colors.muted, borderColor: colors.muted },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
}))

export default Button
