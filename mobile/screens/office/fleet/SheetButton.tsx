import Button from '@/components/Button'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'

const SheetButton = () => {
  const navigation = useAppNavigation()
  return (
    <Button
      small
      variant="secondary"
      label={t('office.sheet.title')}
      onPress={() => navigation.navigate('FleetSheet')}
    />
  )
}

export default SheetButton
