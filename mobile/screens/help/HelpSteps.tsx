import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'

const STEPS = {
  breakdown: ['pullOver', 'waitSafely', 'tellUs', 'noRepairs'],
  accident: ['stop', 'tellPolice', 'takeDetails', 'tellUs', 'noRepairs'],
  other: ['park', 'tellUs'],
} as const

const HelpSteps = ({ kind }: { kind: keyof typeof STEPS }) => {
  const styles = useStyles()
  return (
    <Card title={t('help.stepsTitle')}>
      {STEPS[kind].map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="strong" color="primary" center style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.sentence}>{t(`help.steps.${step}`)}</Text>
        </View>
      ))}
      <CallSupport small />
    </Card>
  )
}

const useStyles = themed(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: { minWidth: 24, overflow: 'hidden', borderRadius: 12, backgroundColor: colors.wash },
  sentence: { flex: 1 },
}))

export default HelpSteps
