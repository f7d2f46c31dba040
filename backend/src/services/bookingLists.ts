import { id, instant } from '@rental/contract'
import { desc, sql, type SQL } from 'drizzle-orm'
import * as z from 'zod'
import { bookings } from '../models/bookings'
import { asJsonText } from '../models/json'
import { fromJsonText, merged, toJsonText, writtenPage, type JsonText } from '../utils/jsonText'
import { readCursor, toPage } from '../utils/paging'
import { JsonReply } from '../utils/replies'
import { bookingColumns, pricedFields, type Priced } from './bookingViews'

const { id: bookingId, startAt, endAt, terms, ...otherColumns } = bookingColumns

/** PostgreSQL writes each booking in two parts. Only the first is parsed here, for the cursor and the priced fields. */
export const listedBookingColumns = <More extends Record<string, SQL>>(more: More) => ({
  head: asJsonText({ id: bookingId, startAt, endAt, terms }),
  rest: asJsonText({ ...otherColumns, ...more }),
})

export const latestFirst = [desc(bookings.startAt), desc(bookings.id)]

const cursorKey = z.tuple([instant, id])

/** Where a page of `latestFirst` bookings begins. */
export const readBookingCursor = (cursor: string | undefined) => {
  const [beforeStart, beforeId] = readCursor(cursor, cursorKey) ?? [new Date('9999-01-01'), '']
  return { beforeStart, beforeId }
}

export const beforeCursor = sql`(${bookings.startAt}, ${bookings.id}) < (${sql.placeholder('beforeStart')}, ${sql.placeholder('beforeId')})`

export const toBookingPage = <Head extends Priced & { id: string }, Rest extends object>(
  rows: { head: JsonText<Head>; rest: JsonText<Rest> }[],
  limit: number,
) => {
  const read = rows.map(({ head, rest }) => ({ booking: fromJsonText(head), head, rest }))
  return new JsonReply(
    writtenPage(
      toPage(
        read,
        limit,
        ({ booking }) => [booking.startAt, booking.id],
        ({ booking, head, rest }) => merged(head, rest, toJsonText(pricedFields(booking))),
      ),
    ),
  )
}
