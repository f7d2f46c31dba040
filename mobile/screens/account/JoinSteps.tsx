import { View } from 'react-native'
import Text from '@/components/Text'
import { themed } from '@/config/theme'
import { t } from '@/lang/i18n'

const STEPS = ['details', 'documents', 'review'] as const

interface JoinStepsProps {
  current: typeof STEPS[number]
}

const JoinSteps = ({ current }: JoinStepsProps) => {
  const styles = useStyles()
  const place = STEPS.indexOf(current)
  const position = t('account.steps.position', { step: place + 1, steps: STEPS.length, name: t(`account.steps.${current}`) })

  return (
    <View accessible role="img" aria-label={position} style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= place && styles.reached]} />
          <Text variant={index === place ? 'label' : 'small'} color={index === place ? 'primary' : 'soft'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t(`account.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  steps: { flexDirection: 'row', gap: 5 },
  step: { flex: 1, gap: 5 },
  bar: { height: 5, borderRadius: 3, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.brand },
}))

export default JoinSteps
