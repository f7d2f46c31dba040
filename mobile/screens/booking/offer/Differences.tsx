import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import { useReveal } from '@/components/RevealArea'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { Difference } from '@/utils/termChanges'

interface DifferencesProps {
  title: string
  differences: Difference[]
  /** Scrolls into view whenever the list changes. */
  urgent?: boolean
}

const Differences = ({ title, differences, urgent }: DifferencesProps) => {
  const view = useReveal(urgent && differences.map(({ after }) => after).join())
  return differences.length === 0 ? null : (
    <View ref={view}>
      <Card title={title}>
        {differences.map((difference) => (
          <View
            key={difference.label}
            accessible
            role="group"
            aria-label={t('booking.terms.difference', { ...difference })}
            style={styles.line}
          >
            <Text color="soft" style={styles.label}>
              {difference.label}
            </Text>
            <View style={styles.values}>
              <Text variant="strong" style={styles.value}>
                {difference.after}
              </Text>
              <Text variant="small" color="soft" style={[styles.value, styles.before]}>
                {difference.before}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 15 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 75 },
  values: { maxWidth: '100%', marginLeft: 'auto' },
  value: { textAlign: 'right' },
  before: { textDecorationLine: 'line-through' },
})

export default Differences
