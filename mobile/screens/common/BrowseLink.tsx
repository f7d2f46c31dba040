import Card from '@/components/Card'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSavedChoice } from '@/hooks/useSavedChoice'
import { t } from '@/lang/i18n'

/** Leads an account that is not approved yet to the map. */
const BrowseLink = () => {
  const navigation = useAppNavigation()
  const choice = useSavedChoice()
  return (
    <Card>
      <Row
        icon="map"
        title={t('visitor.browse')}
        detail={choice ? t('visitor.browseSaved', { model: choice.model }) : t('visitor.browseDetail')}
        onPress={() => navigation.navigate('Home')}
      />
    </Card>
  )
}

export default BrowseLink
