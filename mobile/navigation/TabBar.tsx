import { CommonActions } from '@react-navigation/native'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { column, themed } from '@/config/theme'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'

const ICONS = { Home: 'map', MyRentals: 'directions-car', Profile: 'person' } as const

type Tab = keyof typeof ICONS

export const isTab = (name: string): name is Tab => name in ICONS

interface TabBarProps {
  current: Tab
}

/** Home stays at the bottom of the stack, so the map keeps its place and Back always leads to it. */
const TabBar = ({ current }: TabBarProps) => {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const { bottom } = useSafeAreaInsets()

  const open = (tab: Tab) =>
    navigation.dispatch((state) => {
      const home = state.routes.slice(0, 1).map(({ key, name }) => ({ key, name }))
      const routes = tab === 'Home' ? home : [...home, { name: tab }]
      return CommonActions.reset({ index: routes.length - 1, routes })
    })

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {Object.keys(ICONS)
          .filter(isTab)
          .map((tab) => {
            const textColor = tab === current ? 'primary' : 'soft'
            return (
              <Touchable
                key={tab}
                role="tab"
                aria-selected={tab === current}
                onPress={() => tab !== current && open(tab)}
                style={styles.tab}
              >
                <View style={[styles.mark, tab === current && styles.marked]}>
                  <Icon name={ICONS[tab]} color={textColor} />
                </View>
                <Text variant="caption" color={textColor} center maxFontSizeMultiplier={1.5} style={styles.label}>
                  {t(`common.tabs.${tab}`)}
                </Text>
              </Touchable>
            )
          })}
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  mark: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: 14 },
  marked: { backgroundColor: colors.wash },
  label: { fontWeight: '600' },
}))

export default TabBar
