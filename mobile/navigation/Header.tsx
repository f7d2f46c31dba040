import type { NativeStackHeaderProps } from '@react-navigation/native-stack'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { useWide } from '@/components/useWide'
import { column, sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'

interface HeaderProps extends NativeStackHeaderProps {
  /** Beside the office's menu, the title is at the left of a wide window. */
  framed: boolean
}

const Header = ({ navigation, options, back, framed }: HeaderProps) => {
  const styles = useStyles()
  const wide = useWide() && framed
  const { top } = useSafeAreaInsets()
  const canGoBack = Boolean(back) && options.headerBackVisible !== false

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.content, wide && styles.wide]}>
        {canGoBack && (
          <IconButton icon="arrow-back" label={t('common.back')} color="onBar" onPress={() => navigation.goBack()} />
        )}
        <Text
          variant="heading"
          aria-level={1}
          color="onBar"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {options.title}
        </Text>
        {options.headerRight?.({ canGoBack })}
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  bar: { backgroundColor: colors.bar },
  content: { ...column, minHeight: sizes.bar, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 5 },
  wide: { maxWidth: '100%' },
  title: { flex: 1, paddingHorizontal: 10, fontSize: 18, fontWeight: '600' },
}))

export default Header
