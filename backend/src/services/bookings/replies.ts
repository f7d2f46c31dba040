import { id, instant } from '@rental/contract'
import { isOpen, priceRental, standingWithCar } from '@rental/rules'
import * as z from 'zod'
import { getBookingView, type BookingRange, type BookingView } from '../../queries/bookingViews'
import { readCursor, toPage, type PageQuery } from '../../utils/paging'
import type { Context } from '../dependencies'

/** Adds what follows from the booking's terms and its car. Where the car is shows only while it is this renter's. */
export const toBookingReply = <View extends BookingView>({ clock, settings }: Context, { carFacts, ...view }: View) => {
  const { extras, kmAllowed } = priceRental(view.terms, view)
  const standing = standingWithCar(view, carFacts, clock.now())
  const carState = standing.carBack && !standing.carProblem ? view.carState : null
  const keyHint = isOpen(view.status) && !view.odometerInDoubt ? (view.keyHint ?? settings.operator.keyHint) : null
  return Object.assign(view, standing, { extras, kmAllowed, keyHint, carState })
}

export const getBookingReply = async (context: Context, id: string) =>
  toBookingReply(context, await getBookingView(context, id))

export type BookingReply = Awaited<ReturnType<typeof getBookingReply>>

const cursorKey = z.tuple([instant, id])

const AFTER_EVERY_START = new Date('9999-01-01')

/** Pages bookings, latest start first. */
export const pageBookings = async <View extends BookingView>(
  context: Context,
  { cursor, limit }: PageQuery,
  read: (range: BookingRange) => Promise<{ view: View }[]>,
) => {
  const [beforeStart, beforeId] = readCursor(cursor, cursorKey) ?? [AFTER_EVERY_START, '']
  const rows = await read({ beforeStart, beforeId, take: limit + 1 })
  return toPage(
    rows,
    limit,
    ({ view }) => [view.startAt, view.id],
    ({ view }) => toBookingReply(context, view),
  )
}
