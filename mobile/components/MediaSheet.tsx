import type { ReactNode } from 'react'
import { Modal, View } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { column, sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import IconButton from './IconButton'
import { RevealContext } from './RevealArea'
import TapShield from './TapShield'
import Text from './Text'
import Toasts from './Toasts'

interface MediaSheetProps {
  title: string
  detail?: string
  onClose: () => void
  children: ReactNode
}

/** The whole screen in black, for a camera or a photo. A modal has its own insets, and covers the app's toasts. */
const MediaSheet = ({ title, detail, onClose, children }: MediaSheetProps) => {
  const styles = useStyles()
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.sheet}>
          <View style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} color="onNight" onPress={onClose} />
            <Text variant="heading" color="onNight" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Text>
            {detail ? (
              <Text variant="label" color="onNight" style={styles.detail}>
                {detail}
              </Text>
            ) : null}
          </View>
          {/* A notice in here must not scroll the page underneath. */}
          <RevealContext value={null}>{children}</RevealContext>
        </SafeAreaView>
        <Toasts />
        <TapShield />
      </SafeAreaProvider>
    </Modal>
  )
}

const useStyles = themed(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.night },
  bar: { ...column, minHeight: sizes.bar, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 5 },
  title: { flex: 1, paddingHorizontal: 10, fontSize: 18, fontWeight: '600' },
  detail: { paddingRight: 10 },
}))

export default MediaSheet
