import { useIsFocused } from '@react-navigation/native'
import { useMemo, useSyncExternalStore, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import CrashBoundary from '@/components/CrashBoundary'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { OverdueWrites } from '@/components/UnknownOutcome'
import { column, sizes, themed } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { updateNeeded } from '@/services/appVersion'
import { leaveWrites, writeNotices } from '@/services/writeNotices'
import UpdateNotice from './UpdateNotice'
import WriteNotices from './WriteNotices'

interface ScreenFrameProps {
  name: string
  hasHeader: boolean
  tabBar: ReactNode
  children: ReactNode
}

/** What surrounds every screen: the offline banner and the app's own notices above it, and the tab bar below. */
const ScreenFrame = ({ name, hasHeader, tabBar, children }: ScreenFrameProps) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const online = useOnline()
  const focused = useIsFocused()
  const notices = useSyncExternalStore(writeNotices.subscribe, writeNotices.get)
  const overdue = useMemo(
    () => ({ writes: notices.filter(({ refusal }) => !refusal), onLeave: leaveWrites }),
    [notices],
  )
  const tooOld = useSyncExternalStore(updateNeeded.subscribe, updateNeeded.get)
  const hasNotices = (notices.length > 0 || tooOld) && focused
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
        <ScrollView style={[styles.noticeArea, { marginTop: top }]} contentContainerStyle={styles.notices}>
          <WriteNotices notices={notices} />
          {tooOld && <UpdateNotice />}
        </ScrollView>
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
  noticeArea: { flexGrow: 0, maxHeight: '35%' },
  notices: { ...column, gap: 10, paddingHorizontal: sizes.gutter, paddingVertical: 10 },
  textColor: { color: tones.neutral.textColor },
  textBlock: { flexShrink: 1 },
}))

export default ScreenFrame
