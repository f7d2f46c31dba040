import { StyleSheet, View } from 'react-native'
import Text from './Text'

interface KeyValueProps {
  label: string
  value: string
  /** The line that matters most in its card. */
  strong?: boolean
}

/** A label at the left and its value at the right. The value drops to its own line when the two do not fit. */
const KeyValue = ({ label, value, strong }: KeyValueProps) => (
  <View style={styles.line}>
    <Text variant={strong ? 'strong' : 'body'} color={strong ? 'text' : 'soft'} style={styles.label}>
      {label}
    </Text>
    <Text variant={strong ? 'strong' : 'body'} selectable style={styles.value}>
      {value}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 15 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 75 },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
})

export default KeyValue
