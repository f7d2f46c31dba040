import { useRef, useState, type ComponentRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, sizes, themed } from '@/config/theme'
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/device/keyboard'
import PullToRefresh from './PullToRefresh'
import RevealArea from './RevealArea'
import { useShieldOnArrival } from './TapShield'
import { useWide } from './useWide'

interface ScreenProps {
  /** The main action. It stays under the thumb, and above the keyboard. */
  footer?: ReactNode
  onRefresh?: () => unknown
  /** Off for a map, a camera or a list, which then fills the screen edge to edge. */
  scroll?: boolean
  /** Fills a wide window, as the office's tables do, in place of the centred column. */
  wide?: boolean
  children: ReactNode
}

const Screen = ({ footer, onRefresh, scroll = true, wide = false, children }: ScreenProps) => {
  const styles = useStyles()
  const fills = useWide() && wide
  const { bottom } = useSafeAreaInsets()
  const pageScroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
  const footerScroll = useRef<ScrollView>(null)
  const [footerHeight, setFooterHeight] = useState(0)
  useShieldOnArrival()

  return (
    <View style={styles.screen}>
      {scroll ? (
        <KeyboardAwareScrollView
          ref={pageScroll}
          bottomOffset={(footer ? footerHeight : 0) + 40}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          tabIndex={0}
          contentContainerStyle={[
            styles.content,
            fills && styles.wide,
            !footer && { paddingBottom: sizes.gutter + bottom },
          ]}
        >
          <RevealArea scroll={pageScroll} underKeyboard>
            {children}
          </RevealArea>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, { paddingBottom: bottom }]}>
          {/* Under large text, notices scroll away before they crowd out the page or the button. */}
          <ScrollView
            ref={footerScroll}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            onContentSizeChange={() => footerScroll.current?.scrollToEnd({ animated: false })}
            contentContainerStyle={[styles.actions, fills && styles.atRight]}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: 15, padding: sizes.gutter },
  wide: { maxWidth: '100%' },
  atRight: { alignSelf: 'flex-end' },
  footer: { maxHeight: '65%', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  actions: { ...column, gap: 10, paddingHorizontal: sizes.gutter, paddingVertical: 10 },
}))

export default Screen
