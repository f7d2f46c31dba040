import { Linking } from 'react-native'
import Button, { type ButtonProps } from '@/components/Button'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import { toast } from '@/utils/toast'

/** The number is saved on the phone, so this works with no data connection. */
const CallSupport = (appearance: Pick<ButtonProps, 'variant' | 'small' | 'style'>) => {
  const phone = useOperator().data?.supportPhone
  if (!phone) {
    return null
  }
  const dial = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toast(t('common.dialYourself', { phone }), 'info'),
    )
  return <Button variant="secondary" icon="call" label={t('common.callSupport')} onPress={dial} {...appearance} />
}

export default CallSupport
