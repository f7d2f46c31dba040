import { boolean, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { catalogRecord } from './columns'

export const stations = pgTable('stations', {
  ...catalogRecord(),
  name: text().notNull(),
  address: text().notNull(),
  bayNote: text(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  returnRadiusM: integer().notNull().default(100),
  active: boolean().notNull().default(true),
})

export type StationRow = typeof stations.$inferSelect
