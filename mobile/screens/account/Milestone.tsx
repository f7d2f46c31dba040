import { View } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { themed } from '@/config/theme'

const MARKS = {
  done: { name: 'check-circle', color: 'money' },
  now: { name: 'radio-button-checked', color: 'brand' },
  last: { name: 'radio-button-unchecked', color: 'outline' },
} as const

interface MilestoneProps {
  state: keyof typeof MARKS
  title: string
  detail: string | null
}

const Milestone = ({ state, title, detail }: MilestoneProps) => {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <Icon {...MARKS[state]} />
        {state !== 'last' && <View style={styles.line} />}
      </View>
      <View style={[styles.textBlock, state !== 'last' && styles.spaced]}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="soft">
          {detail}
        </Text>
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  row: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  textBlock: { flex: 1 },
  spaced: { paddingBottom: 15 },
}))

export default Milestone
