import { View } from 'react-native'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { sizes, themed } from '@/config/theme'
import { hapticTick } from '@/device/haptics'
import { t } from '@/lang/i18n'

const LEVELS = (['empty', 'quarter', 'half', 'threeQuarters', 'full'] as const).map((name, quarters) => ({
  name,
  level: 25 * quarters,
}))

interface FuelGaugeProps {
  /** NaN while nothing readable is typed. */
  percent: number
  onChange: (percent: number) => void
}

/** Quarter-tank buttons, because a fuel gauge shows a needle and not a percentage. */
const FuelGauge = ({ percent, onChange }: FuelGaugeProps) => {
  const styles = useStyles()
  const choose = (level: number) => {
    hapticTick()
    onChange(level)
  }
  return (
    <View role="radiogroup" aria-label={t('rental.readings.level')} style={styles.gauge}>
      {LEVELS.map(({ name, level }, index) => (
        <Touchable
          key={level}
          role="radio"
          aria-checked={percent === level}
          onPress={() => choose(level)}
          style={styles.level}
        >
          <View style={[styles.bar, { height: 12 + 8 * index }, Math.round(percent / 25) >= index && styles.filled]} />
          <Text
            variant={percent === level ? 'strong' : 'body'}
            color={percent === level ? 'primary' : 'soft'}
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {t(`rental.readings.levels.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  gauge: { flexDirection: 'row', gap: 5 },
  level: { flex: 1, justifyContent: 'flex-end', gap: 5 },
  bar: { borderRadius: sizes.cardRadius, backgroundColor: colors.hairline },
  filled: { backgroundColor: colors.brand },
}))

export default FuelGauge
