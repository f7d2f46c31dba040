import { api, type Booking, type Inspection, type OnWire } from '@rental/contract'
import type { Position } from '@rental/rules'
import { queryOptions, useQuery } from '@tanstack/react-query'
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

export const storeInspection = (inspection: Inspection, carId?: string) => {
  const query = conditionQuery(inspection.bookingId)
  queryClient.setQueryData(
    query.queryKey,
    (report) => report && { ...report, [inspection.phase === 'check_in' ? 'checkIn' : 'checkOut']: inspection },
  )
  void queryClient.invalidateQueries(query)
  // The next screen need not wait for the booking to be read again.
  const booking = cachedBooking(inspection.bookingId)
  const recordedAt = inspection.phase === 'check_in' ? 'checkedInAt' : 'checkedOutAt'
  if (booking && booking.carId === carId) {
    storeBooking({ ...booking, [recordedAt]: booking[recordedAt] ?? inspection.createdAt })
  }
}

export const startCheckIn = async (id: string, position: Position) =>
  storeBooking(await call(api.startCheckIn, { params: { id }, body: { position } }))

export const endRental = async (id: string, position: Position) =>
  storeBooking(await call(api.endRental, { params: { id }, body: { position } }))

export const sendInspection = async (booking: Booking, body: OnWire<typeof api.inspect, 'body'>) => {
  const inspection = await call(api.inspect, { params: { id: booking.id }, body })
  storeInspection(inspection)
  // The next screen need not wait for the booking to be read again.
  storeBooking({ ...booking, [body.phase === 'check_in' ? 'checkedInAt' : 'checkedOutAt']: inspection.createdAt })
}

/** After a failure the report is read again, so that a correction whose answer was lost is not added twice. */
export const sendCorrection = async (
  { bookingId: id, corrections }: Inspection,
  body: OnWire<typeof api.correctInspection, 'body'>,
) => {
  const corrected = await call(api.correctInspection, { params: { id }, body }).catch(async (error: unknown) => {
    const { checkIn } = await call(api.conditionReport, { params: { id } })
    if (!checkIn || checkIn.corrections.length === corrections.length) {
      throw error
    }
    return checkIn
  })
  storeInspection(corrected)
}
