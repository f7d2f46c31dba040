import { View } from 'react-native'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { StepName } from './draft'

interface StepIndicatorProps {
  steps: readonly StepName[]
  current: StepName
  onReturn: (step: StepName) => void
}

const StepIndicator = ({ steps, current, onReturn }: StepIndicatorProps) => {
  const styles = useStyles()
  const reached = steps.indexOf(current)
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => {
        const name = t(`rental.guide.steps.${step}`)
        return (
          <Touchable
            key={step}
            aria-label={t('rental.guide.stepName', { number: index + 1, count: steps.length, name })}
            aria-current={index === reached ? 'step' : undefined}
            disabled={index >= reached}
            onPress={() => onReturn(step)}
            style={styles.step}
          >
            <View style={[styles.bar, index <= reached && styles.filled]} />
            <Text variant="caption" color={index === reached ? 'primary' : 'soft'} numberOfLines={1} maxFontSizeMultiplier={1.3} style={index === reached && styles.current}>
              {index < reached ? `✓ ${name}` : name}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  steps: { flexDirection: 'row', gap: 5, marginTop: -5, marginBottom: -10 },
  step: { flex: 1, gap: 5, paddingTop: 5 },
  bar: { height: 5, borderRadius: 3, backgroundColor: colors.hairline },
  filled: { backgroundColor: colors.brand },
  current: { fontWeight: '700' },
}))

export default StepIndicator
