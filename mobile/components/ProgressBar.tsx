import { View } from 'react-native'
import { themed } from '@/config/theme'
import { clamp } from '@/utils/clamp'

interface ProgressBarProps {
  label: string
  /** From 0 to 1. Beyond that the bar is full, and red. */
  share: number
}

const ProgressBar = ({ label, share }: ProgressBarProps) => {
  const styles = useStyles()
  const percent = Math.round(100 * clamp(share, 0, 1))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, share > 1 && styles.over, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.muted },
  fill: { height: '100%', borderRadius: 4, backgroundColor: colors.brand },
  over: { backgroundColor: colors.error },
}))

export default ProgressBar
