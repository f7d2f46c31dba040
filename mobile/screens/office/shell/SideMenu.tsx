import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import { useMenu, type MenuEntry } from './menu'

interface SideMenuProps {
  /** The open screens, the one in front last. */
  stack: readonly { name: string; params?: object }[]
  onOpen: (entry: MenuEntry) => void
}

const SideMenu = ({ stack, onOpen }: SideMenuProps) => {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const sections = useMenu()
  const entries = sections.flatMap((section) => section.entries)
  const current = stack
    .flatMap(({ name, params }) =>
      entries.filter(
        (entry) => entry.route === name && (!entry.params || JSON.stringify(entry.params) === JSON.stringify(params)),
      ),
    )
    .at(-1)

  return (
    <View role="navigation" aria-label={t('office.title')} style={styles.menu}>
      <View style={[styles.bar, { paddingTop: top, minHeight: sizes.bar + top }]}>
        <Text variant="strong" color="onBar">
          {t('office.title')}
        </Text>
      </View>
      <ScrollView style={styles.list} contentContainerStyle={styles.sections}>
        {sections.map(({ title, entries: shown }, index) => (
          <View key={title} role="group" aria-label={title} style={index > 0 && styles.parted}>
            {shown.map((entry) => (
              <Touchable
                key={entry.label}
                aria-current={entry === current ? 'page' : undefined}
                onPress={() => onOpen(entry)}
                style={[styles.entry, entry === current && styles.current]}
              >
                <Icon name={entry.icon} size={20} color={entry === current ? 'primary' : 'soft'} />
                <Text variant={entry === current ? 'label' : 'small'} color={entry === current ? 'primary' : 'text'}>
                  {entry.label}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  menu: { width: 210, backgroundColor: colors.card },
  bar: { justifyContent: 'center', paddingHorizontal: 20, backgroundColor: colors.bar },
  list: { borderRightWidth: 1, borderRightColor: colors.hairline },
  sections: { padding: 5 },
  parted: { marginTop: 5, paddingTop: 5, borderTopWidth: 1, borderTopColor: colors.hairline },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 15, borderRadius: sizes.cardRadius },
  current: { backgroundColor: colors.wash },
}))

export default SideMenu
