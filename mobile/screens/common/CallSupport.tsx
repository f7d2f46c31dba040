import Button, { type ButtonProps } from '@/components/Button'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import { dial } from '@/services/dial'

/** The number is saved on the phone, so this works with no data connection. */
const CallSupport = (appearance: Pick<ButtonProps, 'variant' | 'small' | 'style'>) => {
  const phone = useOperator().data?.supportPhone
  return phone ? (
    <Button
      variant="secondary"
      icon="call"
      label={t('common.callSupport')}
      onPress={() => dial(phone)}
      {...appearance}
    />
  ) : null
}

export default CallSupport
