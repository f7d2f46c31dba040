import { api, type Booking, type Replacement } from '@rental/contract'
import { formatMoney, isOpen } from '@rental/rules'
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { write } from '@/services/writes'
import { toast } from '@/utils/toast'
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
export const useOpenBookings = (refetchMs: number | false = false) =>
  useQuery({ ...openQuery, refetchInterval: ({ state }) => Boolean(state.data?.length) && refetchMs })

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

/** The lists too, as a push may arrive while one of them is on screen. */
export const refreshBookings = () => queryClient.invalidateQueries({ queryKey: [ROOT] })

/** A refusal means that the booking on screen is out of date. */
const storeOutcome = async (id: string, outcome: Promise<Booking>) => {
  try {
    const booking = await outcome
    storeBooking(booking)
    return booking
  } catch (error) {
    void refreshBooking(id)
    throw error
  }
}

export const cancelBooking = async ({ id, car }: Booking, expectedRefund: number) => {
  const name = t('booking.cancel.name', { model: car.model })
  const { quotedTotal, finalTotal } = await storeOutcome(
    id,
    write(api.cancel, { name, params: { id }, body: { expectedRefund } }),
  )
  toast(t('booking.cancel.done', { amount: formatMoney(quotedTotal - (finalTotal ?? 0)) }))
}

// Dropped with its screen, so that cars that were free some time ago are never shown as free.
export const useReplacements = ({ id, carId }: Booking) =>
  useInfiniteQuery({
    ...pagedQuery(['replacements', id, carId], (query) => call(api.replacements, { params: { id }, query })),
    gcTime: 0,
  })

export const takeReplacement = ({ id }: Booking, { id: carId, stationId, model }: Replacement) => {
  const name = t('rental.anotherCar.take', { model })
  return storeOutcome(id, write(api.replace, { name, params: { id }, body: { carId, stationId } }))
}
