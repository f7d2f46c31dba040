import { Linking } from 'react-native'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

export const dial = (phone: string) =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => toast(t('common.dialYourself', { phone }), 'info'))
