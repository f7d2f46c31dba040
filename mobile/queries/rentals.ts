import { api, type Booking, type Inspection } from '@rental/contract'
import { notifyManager, queryOptions, useQuery } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { storeBooking } from './bookings'

const conditionQuery = (id: string) =>
  queryOptions({
    queryKey: ['condition', id],
    queryFn: ({ signal }) => call(api.conditionReport, { params: { id }, signal }),
    meta: { persist: true },
  })

export const useConditionReport = (bookingId: string, enabled = true) =>
  useQuery({ ...conditionQuery(bookingId), enabled })

export const cachedBooking = (id: string) => queryClient.getQueryData<Booking>(['bookings', 'one', id])

export const cachedConditionReport = (id: string) => queryClient.getQueryData(conditionQuery(id).queryKey)

const subscribeToCache = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener))

/** Follows what the screens have fetched, and fetches nothing itself. */
export const useCachedOpenBookings = () =>
  useSyncExternalStore(subscribeToCache, () => queryClient.getQueryData<Booking[]>(['bookings', 'open']))

export const storeInspection = (inspection: Inspection, carId: string) => {
  const query = conditionQuery(inspection.bookingId)
  queryClient.setQueryData(
    query.queryKey,
    (report) => report && { ...report, [inspection.phase === 'check_in' ? 'checkIn' : 'checkOut']: inspection },
  )
  // Fetched even with no screen open on it, so that a correction can be made with no signal.
  void queryClient.invalidateQueries({ ...query, refetchType: 'all' })
  // The next screen need not wait for the booking to be read again.
  const booking = cachedBooking(inspection.bookingId)
  const recordedAt = inspection.phase === 'check_in' ? 'checkedInAt' : 'checkedOutAt'
  if (booking && booking.carId === carId) {
    storeBooking({ ...booking, [recordedAt]: booking[recordedAt] ?? inspection.createdAt })
  }
}
