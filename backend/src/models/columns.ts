import { bigint, boolean, text, timestamp } from 'drizzle-orm/pg-core'

export const id = () => text().primaryKey()

/** Always written from the clock that is passed in, so no column defaults to the database's own time. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 })

/** Whole GYD. */
export const money = () => bigint({ mode: 'number' })

/** Order of arrival, which instants cannot give when two are equal. */
export const sequence = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity()

/** For stations, cars, plans and extras. An archived record has left every list, and stays for its bookings. */
export const catalogRecord = () => ({ id: id(), seq: sequence(), archived: boolean().notNull().default(false) })
