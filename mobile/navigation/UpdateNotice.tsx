import Notice from '@/components/Notice'
import { openStorePage } from '@/device/appUpdate'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

const update = () => openStorePage().catch(() => toast(t('common.update.noStore'), 'info'))

/** It never covers the screen, as a renter may be at the car with too little signal to update. */
const UpdateNotice = () => (
  <Notice
    tone="warning"
    icon="system-update"
    message={t('common.update.why')}
    action={{ label: t('common.update.action'), onPress: update }}
  />
)

export default UpdateNotice
