import { StyleSheet, View } from 'react-native'
import Text from './Text'

interface FactProps {
  label: string
  value: string
}

/** A label at the left and its value at the right. The value drops to its own line when the two do not fit. */
const Fact = ({ label, value }: FactProps) => (
  <View style={styles.line}>
    <Text color="soft" style={styles.label}>{label}</Text>
    <Text selectable style={styles.value}>{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 15 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 75 },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
})

export default Fact
