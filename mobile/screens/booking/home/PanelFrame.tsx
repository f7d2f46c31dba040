import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, sizes, themed } from '@/config/theme'

const PADDING = 10

/** Each child decides for itself whether it shows, so the frame measures them, and takes no room when none does. */
const PanelFrame = ({ children }: { children: ReactNode }) => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const [empty, setEmpty] = useState(false)

  return (
    <ScrollView
      style={[styles.panel, !empty && styles.edge]}
      contentContainerStyle={!empty && { paddingTop: PADDING, paddingBottom: PADDING + bottom }}
    >
      {/* A screen that is under another has no width, and says nothing about its content. */}
      <View
        style={styles.content}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setEmpty(layout.height === 0)}
      >
        {children}
      </View>
    </ScrollView>
  )
}

const useStyles = themed(({ colors }) => ({
  panel: { flexGrow: 0, flexShrink: 0, maxHeight: '50%', backgroundColor: colors.card },
  edge: { borderTopWidth: 1, borderTopColor: colors.hairline },
  content: { ...column, gap: 10, paddingHorizontal: sizes.gutter },
}))

export default PanelFrame
