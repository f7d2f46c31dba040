import { api, type Booking } from '@rental/contract'
import { isOpen } from '@rental/rules'
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { refreshMe } from './me'
import { fetchAllPages, pagedQuery } from './paging'

const ROOT = 'bookings'

queryClient.setQueryDefaults([ROOT], { meta: { persist: true } })

const soonestFirst = (bookings: Booking[]) =>
  [...bookings].sort((one, other) => one.startAt.localeCompare(other.startAt))

const openQuery = queryOptions({
  queryKey: [ROOT, 'open'],
  queryFn: async ({ signal }) => {
    const bookings = await fetchAllPages((page) => call(api.bookings, { query: { ...page, group: 'open' }, signal }))
    bookings.forEach((booking) => queryClient.setQueryData([ROOT, 'one', booking.id], booking))
    return soonestFirst(bookings)
  },
})

const pastQuery = pagedQuery([ROOT, 'past'], (page) => call(api.bookings, { query: { ...page, group: 'past' } }))

const bookingQuery = (id: string) =>
  queryOptions({
    queryKey: [ROOT, 'one', id],
    queryFn: async ({ signal }) => {
      const booking = await call(api.booking, { params: { id }, signal })
      updateLists(booking)
      return booking
    },
    initialData: () =>
      queryClient
        .getQueryData(pastQuery.queryKey)
        ?.pages.flatMap((page) => page.items)
        .find((booking) => booking.id === id),
  })

const updateLists = (booking: Booking) => {
  const open = queryClient.getQueryData(openQuery.queryKey)
  const others = open?.filter(({ id }) => id !== booking.id) ?? []
  if (isOpen(booking.status)) {
    queryClient.setQueryData(openQuery.queryKey, soonestFirst([...others, booking]))
  } else if (open && others.length < open.length) {
    queryClient.setQueryData(openQuery.queryKey, others)
    void queryClient.invalidateQueries(pastQuery)
    // Closing can leave a balance due.
    void refreshMe()
  }
}

/** Confirmed and active bookings, soonest first. */
export const useOpenBookings = () => useQuery(openQuery)

export const usePastBookings = () => useInfiniteQuery(pastQuery)

export const useBooking = (id: string, options?: { refetchInterval?: number | false }) =>
  useQuery({ ...bookingQuery(id), ...options })

/** Puts a booking that the server returned into every cache that shows it. */
export const storeBooking = (booking: Booking) => {
  const { queryKey } = bookingQuery(booking.id)
  // A read that began before this write would overwrite it with older data.
  void queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, booking)
  updateLists(booking)
  void queryClient.invalidateQueries(openQuery)
}

export const refreshBooking = (id: string) => queryClient.invalidateQueries({ queryKey: bookingQuery(id).queryKey })
