import { sizes, themed } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface ChipProps {
  label: string
  onPress: () => void
  icon?: IconName
  /** Makes the chip one choice among several, unless `role` says that it stands alone. */
  selected?: boolean
  role?: 'radio' | 'checkbox'
  disabled?: boolean
}

const Chip = ({ label, onPress, icon, selected, role = 'radio', disabled }: ChipProps) => {
  const styles = useStyles()
  const textColor = selected ? 'primary' : 'text'
  const shownIcon = selected ? 'check' : icon
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={textColor} />}
      <Text variant="label" color={textColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = themed(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.card,
  },
  selected: { paddingLeft: 10, borderColor: colors.brand, backgroundColor: colors.wash },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}))

export default Chip
