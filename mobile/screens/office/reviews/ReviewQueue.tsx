import type { User } from '@rental/contract'
import { formatInstant, fullName, MINUTE_MS } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Pill from '@/components/Pill'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useNow } from '@/hooks/useNow'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useReviewQueue } from '@/queries/reviews'
import PagedTable from '../shell/PagedTable'
import type { Column } from '../shell/Table'
import Deadline from './Deadline'

const ReviewQueue = ({ navigation }: ScreenProps<'ReviewQueue'>) => {
  const queue = useReviewQueue()
  const now = useNow(MINUTE_MS)
  useRefetchOnReturn(queue.refetch)

  const open = (userId: string) => navigation.navigate('ReviewDetail', { userId })

  const columns: Column<User>[] = [
    { title: t('office.people.name'), share: 2, cell: fullName },
    {
      title: t('office.review.kind'),
      cell: ({ status }) => t(status === 'approved' ? 'office.review.renewal' : 'office.review.signUp'),
    },
    { title: t('office.review.sent'), cell: ({ submittedAt }) => submittedAt && formatInstant(submittedAt) },
    {
      title: t('office.review.deadline'),
      cell: ({ reviewBy }) => reviewBy && <Deadline reviewBy={reviewBy} now={now} />,
    },
  ]

  const card = ({ id, firstName, lastName, status, submittedAt, reviewBy }: User) => (
    <Card onPress={() => open(id)} style={styles.row}>
      <View style={styles.textBlock}>
        <Text variant="strong">{fullName({ firstName, lastName })}</Text>
        <Text variant="small" color="soft">
          {submittedAt && t('office.review.submitted', { time: formatInstant(submittedAt) })}
        </Text>
        <View style={styles.pills}>
          {reviewBy && <Deadline reviewBy={reviewBy} now={now} />}
          {status === 'approved' && <Pill tone="info" label={t('office.review.renewal')} />}
        </View>
      </View>
      <Icon name="chevron-right" size={24} />
    </Card>
  )

  return (
    <Screen wide onRefresh={queue.refetch}>
      <PagedTable
        label={t('office.review.queueTitle')}
        query={queue}
        empty={{
          icon: 'task-alt',
          tone: 'success',
          title: t('office.review.emptyTitle'),
          message: t('office.review.emptyAdvice'),
        }}
        columns={columns}
        card={card}
        onOpen={({ id }) => open(id)}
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
