import { isBefore, MINUTE_MS } from '@rental/rules'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { reviewDue } from '../reviewDue'

interface AwaitApprovalProps {
  startAt: string
  onDismiss: () => void
}

/** What Continue tells an account that is in review. */
const AwaitApproval = ({ startAt, onDismiss }: AwaitApprovalProps) => {
  const navigation = useAppNavigation()
  const { reviewBy } = useMe()
  const now = useNow(MINUTE_MS)

  const leave = () => {
    onDismiss()
    navigation.popTo('Pending')
  }

  return (
    <Dialog
      title={t('visitor.waiting.title')}
      message={t('visitor.waiting.inReview', { due: reviewBy ? reviewDue(reviewBy, now) : '' })}
      confirm={{ label: t('common.done'), onPress: leave }}
      dismissLabel={t('visitor.waiting.keepLooking')}
      onDismiss={onDismiss}
    >
      <Text color="soft">{t('visitor.waiting.next')}</Text>
      <Notice icon="schedule" message={reviewBy && isBefore(startAt, reviewBy) && t('visitor.waiting.earlyStart')} />
    </Dialog>
  )
}

export default AwaitApproval
