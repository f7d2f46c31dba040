import { and, eq, gt, not, sql } from 'drizzle-orm'
import { brokenConstraint } from '../../gateways/database'
import { t } from '../../lang/i18n'
import type { cars, extras, protectionPlans, stations } from '../../models/catalog'
import type { Context } from '../../services/dependencies'
import { conflict, found } from '../../utils/refusal'

type CatalogTable = typeof stations | typeof cars | typeof protectionPlans | typeof extras

export const liveRecord = (table: CatalogTable, id: string) => and(eq(table.id, id), not(table.archived))

export const liveRecordsAfter = (table: CatalogTable) =>
  and(gt(table.seq, sql.placeholder('after')), not(table.archived))

export const take = sql.placeholder('take')

/** Removing always archives: a booking may be using the record, or be about to. */
export const archive = async ({ db }: Context, table: CatalogTable, id: string) => {
  found(await db.update(table).set({ archived: true }).where(liveRecord(table, id)).returning({ id: table.id }))
}

const UNIQUE_FIELDS = { cars_plate: 'plate', cars_deviceId: 'deviceId', holidays_pkey: 'date' } as const

export const duplicate = (field: (typeof UNIQUE_FIELDS)[keyof typeof UNIQUE_FIELDS]) => {
  const message = t(`office.duplicate.${field}`)
  return conflict('duplicate', { message, details: { fields: { [field]: message } } })
}

export const refuseDuplicate = (error: unknown): never => {
  const field = Object.entries(UNIQUE_FIELDS).find(([constraint]) => constraint === brokenConstraint(error))?.[1]
  throw field ? duplicate(field) : error
}
