import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm'
import { bigint, text, timestamp } from 'drizzle-orm/pg-core'

export const id = () => text().primaryKey()

/** Always written from the clock that is passed in, so no column defaults to the database's own time. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 })

/** Whole GYD. */
export const money = () => bigint({ mode: 'number' })

/** Order of arrival, which instants cannot give when two are equal. */
export const sequence = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity()

type OnWire<Row> = { [Name in keyof Row]: SQL<Date extends Row[Name] ? Exclude<Row[Name], Date> | string : Row[Name]> }

/** A table's columns, with instants as the text that JSON carries. Making Dates only to print them takes a third of a long list's time. */
export const columnsOnWire = <Of extends Table>(table: Of) => Object.fromEntries(Object.entries(getTableColumns(table)).map(([name, column]) => (
  [name, column.dataType === 'date' ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : sql`${column}`.mapWith(column)]
))) as OnWire<Of['$inferSelect']>
