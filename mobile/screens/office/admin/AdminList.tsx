import { useCallback, useMemo, useState } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import List from '@/components/List'
import ListEnd from '@/components/ListEnd'
import Pill from '@/components/Pill'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import TextField from '@/components/TextField'
import type { ScreenProps } from '@/config/routes'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import { useRecords } from '@/queries/admin'
import { isLoadingMore } from '@/queries/paging'
import { matchesSearch } from '@/utils/matchesSearch'
import { getResource } from './resources'

const FILTER_FROM = 10

const AdminList = ({ navigation, route }: ScreenProps<'AdminList'>) => {
  const { resource } = route.params
  const { icon, summary } = getResource(resource)
  const records = useRecords(resource)
  const [filter, setFilter] = useState('')
  useTitle(t(`office.resources.${resource}.title`))

  const rows = useMemo(
    () => records.data?.map((record) => ({ id: record.id, ...summary(record) })) ?? [],
    [records.data, summary],
  )

  const card = useCallback(
    ({ id, title, detail, pill }: (typeof rows)[number]) => (
      <Card onPress={() => navigation.navigate('AdminForm', { resource, id })}>
        <Row icon={icon} title={title} detail={detail} />
        {pill && <Pill {...pill} />}
      </Card>
    ),
    [navigation, resource, icon],
  )

  if (!records.data) {
    return (
      <Screen>
        <QueryState query={records} />
      </Screen>
    )
  }
  const loadingMore = isLoadingMore(records, rows.length)
  const matchesFilter = ({ title, detail, pill }: (typeof rows)[number]) =>
    matchesSearch(`${title} ${detail} ${pill ? pill.label : ''}`, filter)

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t(`office.resources.${resource}.add`)}
          onPress={() => navigation.navigate('AdminForm', { resource })}
        />
      }
    >
      <List
        items={rows.filter(matchesFilter)}
        keyOf={({ id }) => id}
        onRefresh={records.refetch}
        header={
          (rows.length >= FILTER_FROM || filter !== '') && (
            <TextField label={t('office.list.filter')} value={filter} onChangeText={setFilter} inputMode="search" />
          )
        }
        footer={<ListEnd query={records} loadingMore={loadingMore} onRetry={records.refetch} />}
        empty={
          loadingMore ? undefined : (
            <EmptyState
              icon={icon}
              title={t('office.list.emptyTitle')}
              message={t(filter ? 'office.list.noMatch' : 'office.list.emptyAdvice')}
            />
          )
        }
        renderItem={card}
      />
    </Screen>
  )
}

export default AdminList
