import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

/** A page cannot open the browser's settings, so it says where they are. */
export const openSettings = async () => toast(t('common.browserSettings'), 'info')

export { openSettings as openDeveloperOptions, openSettings as openLocationSwitch }
