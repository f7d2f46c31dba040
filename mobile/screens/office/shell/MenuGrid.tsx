import { CommonActions } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { useMenu } from './menu'

/** The menu on a phone. */
const MenuGrid = () => {
  const navigation = useAppNavigation()
  const entries = useMenu()
    .flatMap((section) => section.entries)
    .filter(({ route }) => route !== 'OfficeHome')
  return (
    <Card style={styles.card}>
      <View role="navigation" aria-label={t('office.title')} style={styles.grid}>
        {entries.map(({ label, icon, route, params }) => (
          <Touchable
            key={label}
            onPress={() => navigation.dispatch(CommonActions.navigate(route, params))}
            style={styles.entry}
          >
            <Icon name={icon} size={24} color="primary" />
            <Text variant="caption" center maxFontSizeMultiplier={1.25}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 2, paddingVertical: 5 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: { width: '25%', alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: 8 },
})

export default MenuGrid
