import type { StaffClaim } from '@rental/contract'
import { formatMoney } from '@rental/rules'
import { useState } from 'react'
import Choices from '@/components/Choices'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { useAllClaims } from '@/queries/staffClaims'
import ClaimPill from '../../claims/ClaimPill'
import { formatWhen } from '../shell/formatWhen'
import PagedTable from '../shell/PagedTable'
import type { Column } from '../shell/Table'

const FILTERS = ['unpaid', 'disputed', 'due', 'paid', 'all'] as const

const COLUMNS: Column<StaffClaim>[] = [
  { title: t('office.claims.columns.kind'), cell: ({ kind }) => t(`renter.claims.kinds.${kind}`), share: 1.5 },
  {
    title: t('office.claims.columns.renter'),
    cell: ({ renterName }) => renterName ?? t('renter.receipt.noName'),
    share: 1.5,
  },
  { title: t('office.claims.columns.car'), cell: ({ plate }) => plate },
  { title: t('office.claims.columns.opened'), cell: ({ createdAt }) => formatWhen(createdAt), share: 1.5 },
  { title: t('office.claims.columns.state'), cell: ({ state }) => <ClaimPill state={state} />, share: 1.2 },
  { title: t('office.claims.columns.amount'), cell: ({ amount }) => formatMoney(amount), numeric: true },
]

const Claims = ({ navigation }: ScreenProps<'Claims'>) => {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('unpaid')
  const query = useAllClaims(filter === 'all' ? undefined : filter)
  const options = FILTERS.map((value) => ({ value, label: t(`office.claims.filters.${value}`) }))

  return (
    <Screen wide onRefresh={query.refetch}>
      <Choices label={t('office.claims.columns.state')} options={options} value={filter} onChange={setFilter} />
      <PagedTable
        label={t('renter.claims.listTitle')}
        query={query}
        filter={filter}
        columns={COLUMNS}
        onOpen={({ bookingId }) => navigation.navigate('InspectReturn', { bookingId })}
        empty={{ icon: 'gavel', title: t('office.claims.emptyTitle'), message: t('office.claims.emptyAdvice') }}
      />
    </Screen>
  )
}

export default Claims
