import type { ReturnToInspect } from '@rental/contract'
import { addMs, CLAIM_WINDOW_MS, formatInstant } from '@rental/rules'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { useReturnsToInspect } from '@/queries/staffClaims'
import PagedTable from '../shell/PagedTable'
import type { Column } from '../shell/Table'
import { describeFindings } from './words'

const COLUMNS: Column<ReturnToInspect>[] = [
  { title: t('office.claims.columns.car'), cell: ({ plate }) => plate },
  {
    title: t('office.claims.columns.renter'),
    cell: ({ renterName }) => renterName ?? t('renter.receipt.noName'),
    share: 1.5,
  },
  { title: t('office.claims.columns.why'), cell: ({ findings }) => describeFindings(findings), share: 2.5 },
  { title: t('office.claims.columns.returned'), cell: ({ returnedAt }) => formatInstant(returnedAt), share: 1.5 },
  {
    title: t('office.claims.columns.until'),
    cell: ({ returnedAt }) => formatInstant(addMs(returnedAt, CLAIM_WINDOW_MS)),
    share: 1.5,
  },
]

const Returns = ({ navigation }: ScreenProps<'Returns'>) => {
  const query = useReturnsToInspect()
  return (
    <Screen wide onRefresh={query.refetch}>
      <PagedTable
        label={t('office.claims.returns.title')}
        query={query}
        columns={COLUMNS}
        onOpen={({ id }) => navigation.navigate('InspectReturn', { bookingId: id })}
        empty={{
          icon: 'check',
          tone: 'success',
          title: t('office.claims.returns.emptyTitle'),
          message: t('office.claims.returns.emptyAdvice'),
        }}
      />
    </Screen>
  )
}

export default Returns
