import { BOOKING_STATUSES, type BookingStatus } from '@rental/rules'
import { useState } from 'react'
import Choices from '@/components/Choices'
import DateField from '@/components/DateField'
import Screen from '@/components/Screen'
import TextField from '@/components/TextField'
import { useDebounced } from '@/hooks/useDebounced'
import { t } from '@/lang/i18n'
import { refreshOffice } from '@/queries/office'
import FilterBar from '../shell/FilterBar'
import BookingsTable from './BookingsTable'
import { NO_FILTERS, readFilters, type TypedFilters } from './readFilters'

const STATUSES = [
  { value: 'all', label: t('office.bookings.all') } as const,
  ...BOOKING_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) })),
]

const StaffBookings = () => {
  const [words, setWords] = useState('')
  const [filters, setFilters] = useState(NO_FILTERS)
  const [typingIn, setTypingIn] = useState<keyof TypedFilters>()
  const [status, setStatus] = useState<BookingStatus | 'all'>('all')
  const q = useDebounced(words.trim()) || undefined
  const { search } = readFilters(useDebounced(filters))
  const { errors } = readFilters(filters)

  const field = (name: keyof TypedFilters) => ({
    label: t(`office.bookings.${name}`),
    value: filters[name],
    error: name === typingIn ? undefined : errors[name],
    onChangeText: (typed: string) => setFilters((others) => ({ ...others, [name]: typed })),
    onFocus: () => setTypingIn(name),
    onBlur: () => setTypingIn(undefined),
  })

  return (
    <Screen wide onRefresh={refreshOffice}>
      <FilterBar
        search={{ value: words, onChange: setWords, hint: t('office.bookings.searchHint') }}
        choices={<Choices label={t('office.columns.status')} options={STATUSES} value={status} onChange={setStatus} />}
      >
        <DateField {...field('date')} hint={t('office.bookings.dateHint')} />
        <TextField {...field('time')} placeholder={t('office.bookings.timeExample')} autoCorrect={false} />
        <DateField {...field('lastDate')} hint={t('office.bookings.lastDateHint')} />
        <TextField {...field('invoice')} inputMode="numeric" />
      </FilterBar>
      <BookingsTable
        search={{ ...search, q, status: status === 'all' ? undefined : status }}
        titled={false}
        pageSize={25}
        empty={{ icon: 'search', title: t('office.bookings.emptyTitle'), message: t('office.bookings.emptyAdvice') }}
      />
    </Screen>
  )
}

export default StaffBookings
