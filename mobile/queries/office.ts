import { api, type AttentionItem, type BookingFile, type OnWire } from '@rental/contract'
import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { write } from '@/services/writes'
import { fetchAllPages, pagedQuery } from './paging'
import { todayQuery } from './today'

export const dismissAlert = async ({ id, message }: AttentionItem) => {
  await write(api.dismissAlert, { params: { id }, name: t('office.attention.dismissNamed', { message }) })
  queryClient.setQueryData(
    todayQuery.queryKey,
    (today) => today && { ...today, attention: today.attention.filter((item) => item.id !== id) },
  )
  void queryClient.invalidateQueries(todayQuery)
}

export type BookingSearch = Omit<OnWire<typeof api.searchBookings, 'query'>, 'cursor' | 'limit'>

export const useBookingSearch = (search: BookingSearch) =>
  useInfiniteQuery({
    ...pagedQuery(['office', 'search', search], (page) => call(api.searchBookings, { query: { ...search, ...page } })),
    placeholderData: keepPreviousData,
  })

const hasPendingWork = (file?: BookingFile) =>
  file?.commands.some(({ state }) => state === 'sent') || file?.ledger.some(({ state }) => state === 'pending')

const fileKey = (id: string) => ['office', 'file', id]

export const storeBookingFile = (file: BookingFile) => queryClient.setQueryData(fileKey(file.id), file)

export const useBookingFile = (id: string) =>
  useQuery({
    queryKey: fileKey(id),
    queryFn: () => call(api.bookingFile, { params: { id } }),
    refetchInterval: ({ state }) => (hasPendingWork(state.data) ? 2 * SECOND_MS : false),
  })

/** Never from the cache, as a car that was free a minute ago may not be. */
export const useMoveChoices = (id: string) =>
  useQuery({
    queryKey: ['office', 'free cars', id],
    queryFn: () => fetchAllPages((query) => call(api.moveChoices, { params: { id }, query })),
    gcTime: 0,
  })

export const refreshOffice = () => queryClient.invalidateQueries({ queryKey: ['office'] })

export const fetchLedgerCsv = (query: OnWire<typeof api.ledgerCsv, 'query'>) =>
  call(api.ledgerCsv, { query, timeoutMs: 5 * MINUTE_MS })
