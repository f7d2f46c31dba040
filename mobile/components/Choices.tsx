import { StyleSheet, View } from 'react-native'
import Chip from './Chip'

interface ChoicesProps<Value> {
  /** Names the group for a screen reader. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

const Choices = <Value extends string | number | boolean>({ label, options, value, onChange }: ChoicesProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.chips}>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        label={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
)

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
})

export default Choices
