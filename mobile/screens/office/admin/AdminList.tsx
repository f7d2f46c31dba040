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
import { useWide } from '@/components/useWide'
import type { ScreenProps } from '@/config/routes'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import { useRecords } from '@/queries/admin'
import { isLoadingMore } from '@/queries/paging'
import { matchesSearch } from '@/utils/matchesSearch'
import SheetButton from '../fleet/SheetButton'
import FilterBar from '../shell/FilterBar'
import AdminTable from './AdminTable'
import { getResource } from './resources'

const FILTER_FROM = 10

const AdminList = ({ navigation, route }: ScreenProps<'AdminList'>) => {
  const { resource } = route.params
  const { icon, summary } = getResource(resource)
  const records = useRecords(resource)
  const [filter, setFilter] = useState('')
  const wide = useWide()
  useTitle(t(`office.resources.${resource}.title`))

  const rows = useMemo(
    () => records.data?.map((record) => ({ id: record.id, record, ...summary(record) })) ?? [],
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

  const matching = rows.filter(matchesFilter)
  const empty = {
    icon,
    title: t('office.list.emptyTitle'),
    message: t(filter ? 'office.list.noMatch' : 'office.list.emptyAdvice'),
  }
  const listEnd = <ListEnd query={records} loadingMore={loadingMore} onRetry={records.refetch} />
  const addButton = (
    <Button
      icon="add"
      label={t(`office.resources.${resource}.add`)}
      onPress={() => navigation.navigate('AdminForm', { resource })}
    />
  )

  if (wide) {
    return (
      <Screen wide footer={addButton}>
        <FilterBar search={{ label: t('office.list.filter'), value: filter, onChange: setFilter }}>
          {resource === 'cars' && <SheetButton />}
        </FilterBar>
        <AdminTable
          resource={resource}
          items={matching.map(({ record }) => record)}
          filter={filter}
          empty={empty}
          onOpen={({ id }) => navigation.navigate('AdminForm', { resource, id })}
        />
        {listEnd}
      </Screen>
    )
  }
  return (
    <Screen scroll={false} footer={addButton}>
      <List
        items={matching}
        keyOf={({ id }) => id}
        onRefresh={records.refetch}
        header={
          (rows.length >= FILTER_FROM || filter !== '') && (
            <TextField label={t('office.list.filter')} value={filter} onChangeText={setFilter} inputMode="search" />
          )
        }
        footer={listEnd}
        empty={loadingMore ? undefined : <EmptyState {...empty} />}
        renderItem={card}
      />
    </Screen>
  )
}

export default AdminList
