import { View } from 'react-native'
import { themed } from '@/config/theme'
import Entrance from '@/device/Entrance'
import { t } from '@/lang/i18n'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface StepsProps<Step> {
  steps: readonly Step[]
  current: Step
  nameOf: (step: Step) => string
  /** Lets a finished step be opened again. */
  onReturn?: (step: Step) => void
}

const Steps = <Step extends string>({ steps, current, nameOf, onReturn }: StepsProps<Step>) => {
  const styles = useStyles()
  const reached = steps.indexOf(current)

  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <Touchable
          key={step}
          aria-label={t('common.step', { number: index + 1, count: steps.length, name: nameOf(step) })}
          aria-current={index === reached ? 'step' : undefined}
          disabled={!onReturn || index >= reached}
          onPress={() => onReturn?.(step)}
          style={styles.step}
        >
          <View style={[styles.bar, index < reached && styles.filled]}>
            {index === reached && <Entrance motion="fill" style={[styles.bar, styles.filled]} />}
          </View>
          <View style={styles.name}>
            {index < reached && <Icon name="check" size={13} />}
            <Text
              variant="caption"
              color={index === reached ? 'primary' : 'soft'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={index === reached && styles.current}
            >
              {nameOf(step)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  steps: { flexDirection: 'row', gap: 5, marginTop: -5, marginBottom: -10 },
  step: { flex: 1, gap: 5, paddingTop: 5 },
  bar: { height: 5, borderRadius: 3, backgroundColor: colors.hairline },
  filled: { backgroundColor: colors.brand },
  name: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  current: { fontWeight: '700' },
}))

export default Steps
