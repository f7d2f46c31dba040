import { CommonActions } from '@react-navigation/native'
import Card from '@/components/Card'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useMenu } from './menu'

/** The menu on a phone. */
const MenuCards = () => {
  const navigation = useAppNavigation()
  return useMenu().map(({ title, entries }) => (
    <Card key={title} title={title}>
      {entries
        .filter(({ route }) => route !== 'OfficeHome')
        .map(({ label, icon, route, params }) => (
          <Row
            key={label}
            icon={icon}
            title={label}
            onPress={() => navigation.dispatch(CommonActions.navigate(route, params))}
          />
        ))}
    </Card>
  ))
}

export default MenuCards
