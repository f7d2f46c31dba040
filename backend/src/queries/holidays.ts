import type { CalendarDate } from '@rental/rules'
import { eq, gt } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { holidays } from '../models/holidays'
import { found } from '../utils/rows'

type Holiday = typeof holidays.$inferSelect

const fields = { id: holidays.date, date: holidays.date, name: holidays.name }

export const listHolidays = ({ db }: DbScope, after: CalendarDate | null, take: number) =>
  db
    .select(fields)
    .from(holidays)
    .where(after ? gt(holidays.date, after) : undefined)
    .orderBy(holidays.date)
    .limit(take)

export const getHolidayDates = async ({ db }: DbScope) => {
  const rows = await db.select({ date: holidays.date }).from(holidays)
  return new Set(rows.map((holiday) => holiday.date))
}

export const insertHoliday = async ({ db }: DbScope, holiday: Holiday) =>
  found(await db.insert(holidays).values(holiday).returning(fields))

export const updateHoliday = async ({ db }: DbScope, date: CalendarDate, changes: Partial<Holiday>) =>
  found(
    await db
      .update(holidays)
      .set({ date, ...changes })
      .where(eq(holidays.date, date))
      .returning(fields),
  )

export const deleteHoliday = async ({ db }: DbScope, date: CalendarDate) => {
  found(await db.delete(holidays).where(eq(holidays.date, date)).returning())
}
