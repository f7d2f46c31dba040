import { calendarDate, type adminApi } from '@rental/contract'
import { eq, gt } from 'drizzle-orm'
import { holidays } from '../../models/catalog'
import { readCursor, toPage } from '../../utils/paging'
import { found, notFound } from '../../utils/refusal'
import type { Controller } from '../controller'
import { refuseDuplicate } from './records'

type Api = typeof adminApi.holidays

const withId = (holiday: typeof holidays.$inferSelect) => ({ id: holiday.date, ...holiday })

const onDate = (id: string) => {
  if (!calendarDate.safeParse(id).success) {
    throw notFound()
  }
  return eq(holidays.date, id)
}

export const list: Controller<Api['list']> = async ({ db }, _caller, { query: { cursor, limit } }) => {
  const after = readCursor(cursor, calendarDate)
  const rows = await db
    .select()
    .from(holidays)
    .where(after ? gt(holidays.date, after) : undefined)
    .orderBy(holidays.date)
    .limit(limit + 1)
  return toPage(rows, limit, (holiday) => holiday.date, withId)
}

export const create: Controller<Api['create']> = async ({ db }, _caller, { body }) =>
  withId(found(await db.insert(holidays).values(body).returning().catch(refuseDuplicate)))

export const edit: Controller<Api['edit']> = async ({ db }, _caller, { params: { id }, body }) =>
  withId(
    found(
      await db
        .update(holidays)
        .set({ date: id, ...body })
        .where(onDate(id))
        .returning()
        .catch(refuseDuplicate),
    ),
  )

export const remove: Controller<Api['remove']> = async ({ db }, _caller, { params }) => {
  found(await db.delete(holidays).where(onDate(params.id)).returning())
}
