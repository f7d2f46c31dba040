import { api, type BookingFile, type OnWire } from '@rental/contract'
import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { pagedQuery } from './paging'

const ATTENTION = ['office', 'attention']

export const useAttention = () =>
  useQuery({ queryKey: ATTENTION, queryFn: () => call(api.attention), refetchInterval: MINUTE_MS })

export const useDismissAlert = () =>
  useMutation({
    mutationFn: (id: string) => call(api.dismissAlert, { params: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ATTENTION }),
  })

type BookingSearch = Pick<OnWire<typeof api.searchBookings, 'query'>, 'q' | 'carId' | 'status'>

export const useBookingSearch = (search: BookingSearch) =>
  useInfiniteQuery({
    ...pagedQuery(['office', 'search', search], (page) => call(api.searchBookings, { query: { ...search, ...page } })),
    placeholderData: keepPreviousData,
  })

const hasPendingWork = (file?: BookingFile) =>
  file?.commands.some(({ state }) => state === 'sent') || file?.ledger.some(({ state }) => state === 'pending')

export const useBookingFile = (id: string) =>
  useQuery({
    queryKey: ['office', 'file', id],
    queryFn: () => call(api.bookingFile, { params: { id } }),
    refetchInterval: ({ state }) => (hasPendingWork(state.data) ? 2 * SECOND_MS : false),
  })

export const refreshOffice = () => queryClient.invalidateQueries({ queryKey: ['office'] })

export const fetchLedgerCsv = (query: OnWire<typeof api.ledgerCsv, 'query'>) =>
  call(api.ledgerCsv, { query, timeoutMs: 5 * MINUTE_MS })
