import { StyleSheet, View } from 'react-native'
import { sizes, useTheme } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import { useReveal } from './RevealArea'
import Text from './Text'
import Touchable from './Touchable'

const ICONS = {
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  danger: 'error-outline',
  neutral: 'info-outline',
} as const

interface NoticeProps {
  tone?: keyof typeof ICONS
  icon?: IconName
  title?: string
  /** Nothing is drawn without one. */
  message: string | false | null | undefined
  action?: { label: string; onPress: () => unknown }
}

const Notice = ({ tone = 'info', icon = ICONS[tone], title, message, action }: NoticeProps) => {
  const { textColor, fill } = useTheme().tones[tone]
  const textStyle = { color: textColor }
  // A warning may count metres or minutes, so only its arrival scrolls the page.
  const view = useReveal(tone === 'danger' ? message : tone === 'warning' && Boolean(message))
  if (!message) {
    return null
  }
  return (
    <View
      ref={view}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon} style={textStyle} />
      <View style={styles.textBlock}>
        {title ? (
          <Text variant="strong" style={textStyle}>
            {title}
          </Text>
        ) : null}
        <Text style={textStyle}>{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="strong" style={[textStyle, styles.actionLabel]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 15, borderRadius: sizes.cardRadius },
  textBlock: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', paddingVertical: 10, marginBottom: -10 },
  actionLabel: { textDecorationLine: 'underline' },
})

export default Notice
