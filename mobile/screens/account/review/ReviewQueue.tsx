import type { User } from '@rental/contract'
import { formatInstant, fullName, MINUTE_MS } from '@rental/rules'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import PagedList from '@/components/PagedList'
import Pill from '@/components/Pill'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useNow } from '@/hooks/useNow'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useReviewQueue } from '@/queries/reviews'
import Deadline from './Deadline'

const ReviewQueue = ({ navigation }: ScreenProps<'ReviewQueue'>) => {
  const queue = useReviewQueue()
  const now = useNow(MINUTE_MS)
  useRefetchOnReturn(queue.refetch)

  const card = useCallback(
    ({ id, firstName, lastName, status, submittedAt, reviewBy }: User) => (
      <Card onPress={() => navigation.navigate('ReviewDetail', { userId: id })} style={styles.row}>
        <View style={styles.textBlock}>
          <Text variant="strong">{fullName({ firstName, lastName })}</Text>
          <Text variant="small" color="soft">
            {submittedAt && t('account.review.submitted', { time: formatInstant(submittedAt) })}
          </Text>
          <View style={styles.pills}>
            {reviewBy && <Deadline reviewBy={reviewBy} now={now} />}
            {status === 'approved' && <Pill tone="info" label={t('account.review.renewal')} />}
          </View>
        </View>
        <Icon name="chevron-right" size={24} />
      </Card>
    ),
    [navigation, now],
  )

  return (
    <Screen scroll={false}>
      <PagedList
        query={queue}
        empty={{
          icon: 'task-alt',
          tone: 'success',
          title: t('account.review.emptyTitle'),
          message: t('account.review.emptyAdvice'),
        }}
        renderItem={card}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  textBlock: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, marginTop: 5 },
})

export default ReviewQueue
