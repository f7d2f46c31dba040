import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import CrashBoundary from '@/components/CrashBoundary'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { themed } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'

interface ScreenFrameProps {
  name: string
  hasHeader: boolean
  tabBar: ReactNode
  children: ReactNode
}

/** What surrounds every screen: the offline banner above it, and the tab bar below. */
const ScreenFrame = ({ name, hasHeader, tabBar, children }: ScreenFrameProps) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const online = useOnline()
  const remaining = { ...insets, top: hasHeader || !online ? 0 : insets.top, bottom: tabBar ? 0 : insets.bottom }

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
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={remaining}>
          <CrashBoundary>{children}</CrashBoundary>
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
  textColor: { color: tones.neutral.textColor },
  textBlock: { flexShrink: 1 },
}))

export default ScreenFrame
