import { formatPhone, type Person } from '@rental/contract'
import { formatDate, formatMoney, fullName, guyanaDate, USER_STATUSES } from '@rental/rules'
import { useState } from 'react'
import { View } from 'react-native'
import Button from '@/components/Button'
import Choices from '@/components/Choices'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useDebounced } from '@/hooks/useDebounced'
import { t } from '@/lang/i18n'
import { usePeople } from '@/queries/people'
import FilterBar from '../shell/FilterBar'
import PagedTable from '../shell/PagedTable'
import type { Column } from '../shell/Table'
import Standing from './Standing'

const GROUPS = [
  { value: 'all', label: t('office.bookings.all') } as const,
  ...USER_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) })),
  { value: 'staff', label: t('office.people.staff') } as const,
]

/** With the validated name where it differs, as a search may have found that one. */
const nameOf = (person: Person) => (
  <View>
    <Text variant="label">{fullName(person)}</Text>
    {person.validatedName !== null && person.validatedName !== fullName(person) && (
      <Text variant="small" color="soft">
        {t('office.people.validatedAs', { name: person.validatedName })}
      </Text>
    )}
  </View>
)

const COLUMNS: Column<Person>[] = [
  { title: t('office.people.name'), share: 4, cell: nameOf },
  { title: t('account.fields.email'), share: 5, cell: ({ email }) => email },
  { title: t('account.fields.phone'), share: 3, cell: ({ phone }) => formatPhone(phone) },
  { title: t('office.columns.status'), share: 3, cell: (person) => <Standing person={person} /> },
  { title: t('office.people.joined'), share: 2, wideOnly: true, cell: (row) => formatDate(guyanaDate(row.createdAt)) },
  {
    title: t('office.file.balanceDue'),
    share: 2,
    numeric: true,
    cell: ({ balanceDue }) => balanceDue > 0 && formatMoney(balanceDue),
  },
]

const People = ({ navigation }: ScreenProps<'People'>) => {
  const [typed, setTyped] = useState('')
  const [group, setGroup] = useState<(typeof GROUPS)[number]['value']>('all')
  const search = { q: useDebounced(typed.trim()) || undefined, group: group === 'all' ? undefined : group }
  const people = usePeople(search)

  return (
    <Screen
      wide
      onRefresh={people.refetch}
      footer={
        <Button
          variant="secondary"
          icon="person-add"
          label={t('office.actions.addStaff.label')}
          onPress={() => navigation.navigate('AddStaff')}
        />
      }
    >
      <FilterBar
        search={{ value: typed, onChange: setTyped, hint: t('office.people.searchHint') }}
        choices={<Choices label={t('office.people.group')} options={GROUPS} value={group} onChange={setGroup} />}
      />
      <PagedTable
        label={t('office.people.title')}
        query={people}
        filter={search}
        columns={COLUMNS}
        onOpen={({ id }) => navigation.navigate('Person', { userId: id })}
        empty={{ icon: 'search', title: t('office.people.emptyTitle'), message: t('office.people.emptyAdvice') }}
      />
    </Screen>
  )
}

export default People
