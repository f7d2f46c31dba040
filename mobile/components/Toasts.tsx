import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { column, sizes, themed } from '@/config/theme'
import { useReducedMotion } from '@/device/motion'
import type { ToastTone } from '@/utils/toast'
import Notice from './Notice'

interface BubbleProps {
  tone: ToastTone
  message?: string
}

const Bubble = ({ tone, message }: BubbleProps) => {
  const styles = useStyles()
  return (
    <View style={styles.margin}>
      <View style={styles.lift}>
        <Notice tone={tone} message={message} />
      </View>
    </View>
  )
}

const bubble =
  (tone: ToastTone): ToastConfig[string] =>
  ({ text1, isVisible }) =>
    isVisible && <Bubble tone={tone} message={text1} />

const config = { success: bubble('success'), info: bubble('info'), danger: bubble('danger') }

const AT_ONCE = { type: 'timing', duration: 0 } as const

const Toasts = () => (
  <Toast
    config={config}
    swipeable={false}
    animationConfig={useReducedMotion() ? AT_ONCE : undefined}
    topOffset={useSafeAreaInsets().top + sizes.bar + 10}
  />
)

const useStyles = themed(({ colors }) => ({
  margin: { ...column, paddingHorizontal: sizes.gutter, pointerEvents: 'none' },
  lift: { borderRadius: sizes.cardRadius, boxShadow: `0 4px 15px ${colors.shadow}` },
}))

export default Toasts
