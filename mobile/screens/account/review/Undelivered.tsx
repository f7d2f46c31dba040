import { formatInstant } from '@rental/rules'
import Button from '@/components/Button'
import Card from '@/components/Card'
import PagedList from '@/components/PagedList'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { useResend, useUndelivered } from '@/queries/reviews'
import { messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'

const Undelivered = () => {
  const messages = useUndelivered()
  const resend = useResend()
  const offlineReason = useOfflineReason()

  const sendAgain = (id: string) =>
    resend.mutateAsync(id).then(
      () => toast(t('account.review.undelivered.resent'), 'info'),
      (error) => toast(messageOf(error), 'danger'),
    )

  return (
    <Screen scroll={false}>
      <PagedList
        query={messages}
        empty={{
          icon: 'mark-email-read',
          tone: 'success',
          title: t('account.review.undelivered.emptyTitle'),
          message: t('account.review.undelivered.emptyAdvice'),
        }}
        renderItem={({ id, channel, to, subject, attempts, lastError, createdAt }) => (
          <Card>
            <Row
              icon={channel === 'mail' ? 'mail-outline' : 'notifications-none'}
              title={subject}
              detail={t(`account.review.undelivered.${channel}`, { to })}
            />
            <Text variant="small" color="soft">
              {t('account.review.undelivered.tries', { time: formatInstant(createdAt), count: attempts })}
            </Text>
            <Text variant="small" color="error" selectable>
              {lastError}
            </Text>
            <Button
              small
              variant="secondary"
              icon="send"
              label={t('account.review.undelivered.resend')}
              busy={resend.isPending && resend.variables === id}
              disabledReason={offlineReason}
              onPress={() => sendAgain(id)}
            />
          </Card>
        )}
      />
    </Screen>
  )
}

export default Undelivered
