import { formatPhone, type MonthEnd } from '@rental/contract'
import { formatDate, formatMoney, formatNumber } from '@rental/rules'
import Notice from '@/components/Notice'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import Table, { type Column } from '../shell/Table'

const COLUMNS: Column<MonthEnd['balances']['oldest'][number] & { id: string }>[] = [
  { title: t('office.monthEnd.balances.renter'), cell: ({ renterName }) => renterName, share: 2 },
  { title: t('office.monthEnd.balances.phone'), cell: ({ phone }) => formatPhone(phone) },
  { title: t('office.monthEnd.car'), cell: ({ plate }) => plate },
  { title: t('office.monthEnd.balances.invoice'), cell: ({ invoice }) => invoice },
  { title: t('office.monthEnd.balances.date'), cell: ({ date }) => formatDate(date) },
  { title: t('office.monthEnd.balances.amount'), cell: ({ amount }) => formatMoney(amount), numeric: true },
]

const Balances = ({ balances: { count, total, oldest } }: Pick<MonthEnd, 'balances'>) => {
  const navigation = useAppNavigation()
  const counts = { shown: oldest.length, all: formatNumber(count) }
  return (
    <>
      <Table
        titled
        label={t('office.monthEnd.balances.title', { amount: formatMoney(total) })}
        items={oldest.map((balance) => ({ ...balance, id: String(balance.invoice) }))}
        columns={COLUMNS}
        onOpen={({ bookingId }) => navigation.navigate('BookingFile', { bookingId })}
        empty={t('office.monthEnd.balances.none')}
        pageSize={10}
      />
      <Notice tone="info" message={count > oldest.length && t('office.monthEnd.balances.more', counts)} />
    </>
  )
}

export default Balances
