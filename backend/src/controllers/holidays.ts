import { calendarDate, type adminApi } from '@rental/contract'
import { deleteHoliday, insertHoliday, listHolidays, updateHoliday } from '../queries/holidays'
import { refuseDuplicate } from '../services/office/duplicates'
import { readCursor, toPage } from '../utils/paging'
import { notFound } from '../utils/refusal'
import type { Controller } from './controller'

type Admin = typeof adminApi.holidays

/** A holiday's id is its date. */
const dateOf = ({ id }: { id: string }) => {
  if (!calendarDate.safeParse(id).success) {
    throw notFound()
  }
  return id
}

export const list: Controller<Admin['list']> = async (deps, _caller, { query: { cursor, limit } }) => {
  const rows = await listHolidays(deps, readCursor(cursor, calendarDate), limit + 1)
  return toPage(
    rows,
    limit,
    (holiday) => holiday.date,
    (holiday) => holiday,
  )
}

export const create: Controller<Admin['create']> = (deps, _caller, { body }) =>
  deps.transaction((tx) => insertHoliday(tx, body)).catch(refuseDuplicate)

export const edit: Controller<Admin['edit']> = (deps, _caller, { params, body }) =>
  deps.transaction((tx) => updateHoliday(tx, dateOf(params), body)).catch(refuseDuplicate)

export const remove: Controller<Admin['remove']> = (deps, _caller, { params }) =>
  deps.transaction((tx) => deleteHoliday(tx, dateOf(params)))
