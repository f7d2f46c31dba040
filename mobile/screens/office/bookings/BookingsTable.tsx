import type { StaffBooking } from '@rental/contract'
import { formatMoney } from '@rental/rules'
import BookingCard from '@/components/BookingCard'
import StatusPill from '@/components/StatusPill'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { useBookingSearch, type BookingSearch } from '@/queries/office'
import { formatWhen } from '../shell/formatWhen'
import PagedTable from '../shell/PagedTable'
import type { Column, TableProps } from '../shell/Table'

const RENTER: Column<StaffBooking> = {
  title: t('office.columns.renter'),
  share: 3,
  cell: ({ renterName }) => renterName ?? t('renter.receipt.noName'),
}

const CAR: Column<StaffBooking> = {
  title: t('office.columns.car'),
  share: 4,
  cell: ({ car }) => `${car.plate} · ${car.model}`,
}

const DETAILS: Column<StaffBooking>[] = [
  { title: t('office.columns.station'), share: 3, cell: ({ station }) => station.name },
  { title: t('renter.rentals.from'), share: 3, cell: ({ startAt }) => formatWhen(startAt) },
  { title: t('renter.rentals.until'), share: 3, cell: ({ endAt, actualEndAt }) => formatWhen(actualEndAt ?? endAt) },
  { title: t('office.columns.status'), share: 2, cell: ({ status }) => <StatusPill status={status} /> },
  {
    title: t('office.columns.total'),
    share: 2,
    numeric: true,
    cell: ({ finalTotal, quotedTotal }) => formatMoney(finalTotal ?? quotedTotal),
  },
]

interface BookingsTableProps extends Partial<Pick<TableProps<StaffBooking>, 'empty' | 'titled' | 'pageSize'>> {
  search: BookingSearch
}

/** The bookings that a search finds. By default it is one part of a car's or a person's page. */
const BookingsTable = ({ search, ...table }: BookingsTableProps) => {
  const navigation = useAppNavigation()
  const open = ({ id }: StaffBooking) => navigation.navigate('BookingFile', { bookingId: id })
  return (
    <PagedTable
      label={t('office.bookings.title')}
      titled
      pageSize={10}
      query={useBookingSearch(search)}
      filter={search}
      columns={[...(search.userId ? [] : [RENTER]), CAR, ...DETAILS]}
      card={(booking) => (
        <BookingCard booking={booking} renterName={booking.renterName} onPress={() => open(booking)} />
      )}
      onOpen={open}
      empty={t('office.file.notYet')}
      {...table}
    />
  )
}

export default BookingsTable
