import { useIsFocused } from '@react-navigation/native'
import { useMemo, useSyncExternalStore, type ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import CrashBoundary from '@/components/CrashBoundary'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { OverdueWrites } from '@/components/UnknownOutcome'
import { column, themed } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { writeNotices } from '@/services/writes'
import WriteNotices from './WriteNotices'

interface ScreenFrameProps {
  name: string
  hasHeader: boolean
  tabBar: ReactNode
  children: ReactNode
}

/** What surrounds every screen: the offline banner and overdue answers above it, and the tab bar below. */
const ScreenFrame = ({ name, hasHeader, tabBar, children }: ScreenFrameProps) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const online = useOnline()
  const focused = useIsFocused()
  const notices = useSyncExternalStore(writeNotices.subscribe, writeNotices.get)
  const overdue = useMemo(() => notices.filter(({ refusal }) => !refusal), [notices])
  const hasNotices = notices.length > 0 && focused
  const top = hasHeader || !online ? 0 : insets.top
  const remaining = { ...insets, top: hasNotices ? 0 : top, bottom: tabBar ? 0 : insets.bottom }

  return (
    <View testID={name} style={styles.fill}>
      {!online && (
        <View role="status" aria-live="polite" style={[styles.banner, !hasHeader && { paddingTop: insets.top + 8 }]}>
          <Icon name="cloud-off" size={18} style={styles.textColor} />
          <Text variant="label" maxFontSizeMultiplier={1.5} style={[styles.textColor, styles.textBlock]}>
            {t('common.offline')}
          </Text>
        </View>
      )}
      {hasNotices && (
        <View style={[styles.notices, { marginTop: top }]}>
          <WriteNotices notices={notices} />
        </View>
      )}
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={remaining}>
          <OverdueWrites value={overdue}>
            <CrashBoundary>{children}</CrashBoundary>
          </OverdueWrites>
        </SafeAreaInsetsContext>
      </View>
      {tabBar}
    </View>
  )
}

const useStyles = themed(({ tones }) => ({
  fill: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
    backgroundColor: tones.neutral.fill,
  },
  notices: { ...column, padding: 10 },
  textColor: { color: tones.neutral.textColor },
  textBlock: { flexShrink: 1 },
}))

export default ScreenFrame
