import { id, instant } from '@rental/contract'
import { desc, getTableColumns, sql, type SQL } from 'drizzle-orm'
import * as z from 'zod'
import { bookings } from '../models/bookings'
import { stations } from '../models/catalog'
import { asJsonText } from '../models/json'
import { fromJsonText, merged, toJsonText, writtenPage, type JsonText } from '../utils/jsonText'
import { readCursor, toPage } from '../utils/paging'
import { JsonReply } from '../utils/replies'
import { carBack, reportedColumns, workedOutFields, type BookingFacts, type Whereabouts } from './bookingViews'
import { carLooksColumns, stationColumns } from './catalogViews'

const { id: bookingId, startAt, endAt, status, terms, ...otherColumns } = getTableColumns(bookings)

/** PostgreSQL writes each booking in two parts. Only the first is parsed here, for the cursor and the worked-out fields. */
export const listedBookingColumns = <More extends Record<string, SQL>>(more: More) => ({
  facts: asJsonText({ id: bookingId, startAt, endAt, status, terms, carBack }),
  rest: asJsonText({ ...otherColumns, car: carLooksColumns, station: stationColumns, ...more }),
  reported: reportedColumns,
  station: { lat: stations.lat, lng: stations.lng },
})

export const latestFirst = [desc(bookings.startAt), desc(bookings.id)]

const cursorKey = z.tuple([instant, id])

/** Where a page of `latestFirst` bookings begins. */
export const readBookingCursor = (cursor: string | undefined) => {
  const [beforeStart, beforeId] = readCursor(cursor, cursorKey) ?? [new Date('9999-01-01'), '']
  return { beforeStart, beforeId }
}

export const beforeCursor = sql`(${bookings.startAt}, ${bookings.id}) < (${sql.placeholder('beforeStart')}, ${sql.placeholder('beforeId')})`

type Listed<Facts, Rest> = Whereabouts & { facts: JsonText<Facts>, rest: JsonText<Rest> }

export const toBookingPage = <Facts extends BookingFacts & { id: string }, Rest extends object>(rows: Listed<Facts, Rest>[], limit: number) => {
  const keyOf = (row: Listed<Facts, Rest>) => {
    const last = fromJsonText(row.facts)
    return [last.startAt, last.id]
  }
  return new JsonReply(writtenPage(toPage(rows, limit, keyOf, (row) => merged(row.facts, merged(row.rest, toJsonText(workedOutFields(fromJsonText(row.facts), row)))))))
}
