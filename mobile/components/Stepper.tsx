import { View } from 'react-native'
import { themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import IconButton from './IconButton'
import Text from './Text'

interface StepperProps {
  /** What is counted. The buttons are named after it. */
  label: string
  value: number
  onChange: (value: number) => void
  min?: number
  max: number
}

const Stepper = ({ label, value, onChange, min = 0, max }: StepperProps) => {
  const styles = useStyles()
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        repeatable
        icon="remove"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
        style={styles.step}
      />
      <Text variant="strong" center aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        repeatable
        icon="add"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={styles.step}
      />
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  step: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  value: { minWidth: 30, fontVariant: ['tabular-nums'] },
}))

export default Stepper
