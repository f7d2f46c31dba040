import type { DueBooking, Today } from '@rental/contract'
import { formatInstant, MINUTE_MS, msBetween } from '@rental/rules'
import Pill from '@/components/Pill'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { formatDuration } from '@/utils/duration'
import Table, { type Column } from '../shell/Table'

const CAR: Column<DueBooking> = { title: t('office.columns.car'), share: 3, cell: ({ plate }) => plate }
const RENTER: Column<DueBooking> = { title: t('office.columns.renter'), share: 5, cell: (row) => row.renterName }
const STATION: Column<DueBooking> = { title: t('office.columns.station'), share: 5, cell: ({ station }) => station }

const whenDue = ({ dueAt }: DueBooking, now: Date) => {
  const late = msBetween(dueAt, now)
  return late < MINUTE_MS ? (
    formatInstant(dueAt)
  ) : (
    <Pill tone="warning" label={t('office.today.late', { span: formatDuration(late) })} />
  )
}

interface DueBookingsProps {
  kind: 'pickUps' | 'returns'
  today: Today
  now: Date
}

const DueBookings = ({ kind, today, now }: DueBookingsProps) => {
  const navigation = useAppNavigation()
  const isFleet = useMe().role === 'fleet'
  const due: Column<DueBooking> = { title: t('office.today.due'), share: 6, cell: (row) => whenDue(row, now) }
  return (
    <Table
      label={t(`office.today.${kind}.title`, { total: today[kind].count })}
      titled
      items={today[kind].items}
      columns={isFleet ? [CAR, RENTER, STATION, due] : [CAR, STATION, due]}
      onOpen={isFleet ? ({ id }) => navigation.navigate('BookingFile', { bookingId: id }) : undefined}
      pageSize={5}
      empty={t(`office.today.${kind}.none`)}
    />
  )
}

export default DueBookings
