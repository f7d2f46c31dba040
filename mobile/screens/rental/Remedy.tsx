import Button from '@/components/Button'
import { openSettings } from '@/device/settings'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import type { Obstacle } from './obstacles'

interface RemedyProps {
  obstacle: Obstacle | null
  bookingId: string
}

/** The way past an obstacle, where the renter has one. */
const Remedy = ({ obstacle, bookingId }: RemedyProps) => {
  const navigation = useAppNavigation()
  if (obstacle?.remedy === 'deposit') {
    return (
      <Button
        label={t('rental.next.approveDeposit')}
        onPress={() => navigation.navigate('ApproveDeposit', { bookingId })}
      />
    )
  }
  return (
    obstacle?.remedy === 'settings' && (
      <Button variant="link" icon="settings" label={t('common.openSettings')} onPress={openSettings} />
    )
  )
}

export default Remedy
