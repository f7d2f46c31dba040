import Button from '@/components/Button'
import { openSettings } from '@/device/settings'
import { t } from '@/lang/i18n'
import type { Blocker } from './blockers'

/** The button that clears a blocker, if there is one. */
const BlockerAction = ({ blocker }: { blocker: Blocker | null }) =>
  blocker?.action === 'settings' && (
    <Button variant="link" icon="settings" label={t('common.openSettings')} onPress={openSettings} />
  )

export default BlockerAction
