import type { Undelivered as Message } from '@rental/contract'
import { formatInstant } from '@rental/rules'
import Button from '@/components/Button'
import Card from '@/components/Card'
import PagedList from '@/components/PagedList'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useOfflineReason } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { resendMessage, useUndelivered } from '@/queries/reviews'
import { messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'

const ResendButton = (message: Pick<Message, 'id' | 'subject'>) => {
  const { run, busy } = useWrite(() => resendMessage(message), {
    onDone: () => toast(t('office.review.undelivered.resent'), 'info'),
    onRefused: (error) => toast(messageOf(error), 'danger'),
  })
  return (
    <Button
      small
      variant="secondary"
      icon="send"
      label={t('office.review.undelivered.resend')}
      busy={busy}
      disabledReason={useOfflineReason()}
      onPress={run}
    />
  )
}

const Undelivered = () => {
  const messages = useUndelivered()

  return (
    <Screen scroll={false}>
      <PagedList
        query={messages}
        empty={{
          icon: 'mark-email-read',
          tone: 'success',
          title: t('office.review.undelivered.emptyTitle'),
          message: t('office.review.undelivered.emptyAdvice'),
        }}
        renderItem={({ id, channel, to, subject, attempts, lastError, createdAt }) => (
          <Card>
            <Row
              icon={channel === 'mail' ? 'mail-outline' : 'notifications-none'}
              title={subject}
              detail={t(`office.review.undelivered.${channel}`, { to })}
            />
            <Text variant="small" color="soft">
              {t('office.review.undelivered.tries', { time: formatInstant(createdAt), count: attempts })}
            </Text>
            <Text variant="small" color="error" selectable>
              {lastError}
            </Text>
            <ResendButton id={id} subject={subject} />
          </Card>
        )}
      />
    </Screen>
  )
}

export default Undelivered
