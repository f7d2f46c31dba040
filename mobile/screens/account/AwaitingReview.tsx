import { formatInstant, isBefore, MINUTE_MS, SECOND_MS } from '@rental/rules'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import StatusPill from '@/components/StatusPill'
import Text from '@/components/Text'
import { useMe } from '@/context/SessionContext'
import { useNow } from '@/hooks/useNow'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { usePolledMe } from '@/queries/me'
import { messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'
import CallSupport from '../common/CallSupport'
import UnsentWork from '../common/UnsentWork'
import Milestone from './Milestone'

interface AwaitingReviewProps {
  /** Shown above the card with the review deadline. */
  children: ReactNode
  /** Something to do while waiting, shown right under the deadline. */
  meanwhile?: ReactNode
  below?: ReactNode
}

// For a phone that gets no pushes.
const POLL_MS = 10 * SECOND_MS

const AwaitingReview = ({ children, meanwhile, below }: AwaitingReviewProps) => {
  const { email, submittedAt, reviewBy } = useMe()
  const { refetch } = usePolledMe(POLL_MS)
  const now = useNow(MINUTE_MS)
  const offlineReason = useOfflineReason()
  const overdue = reviewBy !== null && isBefore(reviewBy, now)

  const check = useMutation({
    mutationFn: () => refetch({ throwOnError: true }),
    onSuccess: ({ data }) => data?.reviewBy && toast(t('account.pending.noNews'), 'info'),
    onError: (error) => toast(messageOf(error), 'danger'),
  })

  return (
    <Screen
      onRefresh={offlineReason ? undefined : refetch}
      footer={
        <Button
          variant="secondary"
          icon="refresh"
          label={t('account.pending.check')}
          busy={check.isPending && !offlineReason}
          disabledReason={offlineReason}
          onPress={check.mutate}
        />
      }
    >
      <UnsentWork />
      {children}
      <Card>
        <View style={styles.top}>
          <Text color="soft">{t('account.pending.expect')}</Text>
          <StatusPill status="pending" />
        </View>
        <View>
          <Text variant="price">{reviewBy && t('account.pending.by', { time: formatInstant(reviewBy) })}</Text>
          <Text variant="small" color="soft">
            {t('account.pending.zone')}
          </Text>
        </View>
        <Notice tone="warning" message={overdue && t('account.pending.overdue')} />
        {overdue && <CallSupport small />}
      </Card>
      {meanwhile}
      <Card>
        <View>
          <Milestone
            state="done"
            title={t('account.pending.received')}
            detail={submittedAt && formatInstant(submittedAt)}
          />
          <Milestone state="now" title={t('account.pending.checking')} detail={t('account.pending.checkingDetail')} />
          <Milestone
            state="last"
            title={t('account.pending.answer')}
            detail={t('account.pending.answerDetail', { email })}
          />
        </View>
      </Card>
      {below}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -5,
  },
})

export default AwaitingReview
