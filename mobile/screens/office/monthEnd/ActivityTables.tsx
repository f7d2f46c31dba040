import type { MonthEnd } from '@rental/contract'
import { formatMoney, formatNumber } from '@rental/rules'
import { t } from '@/lang/i18n'
import Table, { type Column } from '../shell/Table'

type Activity = MonthEnd['stations'][number]

const columnsFor = (title: string): Column<Activity>[] => [
  { title, cell: ({ name }) => name, share: 2 },
  { title: t('office.monthEnd.rentals'), cell: ({ rentals }) => formatNumber(rentals), numeric: true },
  {
    title: t('office.monthEnd.hours'),
    cell: ({ hours }) => formatNumber(Math.round(hours)),
    numeric: true,
    wideOnly: true,
  },
  {
    title: t('office.monthEnd.use'),
    cell: ({ usePercent }) => t('office.monthEnd.percent', { percent: Math.round(usePercent) }),
    numeric: true,
  },
  { title: t('office.monthEnd.claims'), cell: ({ claims }) => claims !== 0 && formatMoney(claims), numeric: true },
  { title: t('office.monthEnd.revenue'), cell: ({ revenue }) => formatMoney(revenue), numeric: true },
]

const ActivityTables = ({ report: { stations, cars } }: { report: MonthEnd }) => (
  <>
    <Table
      titled
      label={t('office.monthEnd.stations')}
      items={stations}
      columns={columnsFor(t('office.monthEnd.station'))}
      empty={t('office.monthEnd.noStations')}
      pageSize={10}
    />
    <Table
      titled
      label={t('office.monthEnd.cars')}
      items={cars.map((car) => ({ ...car, name: t('office.monthEnd.carName', car) }))}
      columns={columnsFor(t('office.monthEnd.car'))}
      empty={t('office.monthEnd.noCars')}
    />
  </>
)

export default ActivityTables
