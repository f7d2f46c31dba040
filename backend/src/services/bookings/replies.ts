import { id, instant } from '@rental/contract'
import { priceRental } from '@rental/rules'
import * as z from 'zod'
import { getBookingView, type BookingRange, type BookingView } from '../../queries/bookingViews'
import { readCursor, toPage, type PageQuery } from '../../utils/paging'
import type { Context } from '../dependencies'

/** Adds what follows from the booking's terms. */
export const toBookingReply = <View extends BookingView>(view: View) => {
  const { extras, kmAllowed } = priceRental(view.terms, view)
  return Object.assign(view, { extras, kmAllowed })
}

export const getBookingReply = async (context: Context, id: string) => toBookingReply(await getBookingView(context, id))

const cursorKey = z.tuple([instant, id])

const AFTER_EVERY_START = new Date('9999-01-01')

/** Pages bookings, latest start first. */
export const pageBookings = async <View extends BookingView>(
  { cursor, limit }: PageQuery,
  read: (range: BookingRange) => Promise<{ view: View }[]>,
) => {
  const [beforeStart, beforeId] = readCursor(cursor, cursorKey) ?? [AFTER_EVERY_START, '']
  const rows = await read({ beforeStart, beforeId, take: limit + 1 })
  return toPage(
    rows,
    limit,
    ({ view }) => [view.startAt, view.id],
    ({ view }) => toBookingReply(view),
  )
}
