import Button from '@/components/Button'
import { openSettings } from '@/device/settings'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import type { Blocker } from './blockers'

interface BlockerActionProps {
  blocker: Blocker | null
  bookingId: string
}

/** The button that clears a blocker, if there is one. */
const BlockerAction = ({ blocker, bookingId }: BlockerActionProps) => {
  const navigation = useAppNavigation()
  if (blocker?.action === 'deposit') {
    return (
      <Button
        label={t('rental.next.approveDeposit')}
        onPress={() => navigation.navigate('ApproveDeposit', { bookingId })}
      />
    )
  }
  return (
    blocker?.action === 'settings' && (
      <Button variant="link" icon="settings" label={t('common.openSettings')} onPress={openSettings} />
    )
  )
}

export default BlockerAction
