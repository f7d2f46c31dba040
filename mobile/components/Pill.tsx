import { StyleSheet, View } from 'react-native'
import { useTheme, type Tone } from '@/config/theme'
import Text from './Text'

interface PillProps {
  label: string
  tone: Tone
}

const Pill = ({ label, tone }: PillProps) => {
  const { textColor, fill } = useTheme().tones[tone]
  // The outer row keeps the pill as narrow as its text in a column, and centred in a row.
  return (
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <Text variant="label" style={{ color: textColor }}>
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  holder: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-start' },
  pill: { minHeight: 28, flexShrink: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 14 },
})

export default Pill
