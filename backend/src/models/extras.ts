import { EXTRA_KINDS } from '@rental/contract'
import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { catalogRecord, money } from './columns'

export const extras = pgTable('extras', {
  ...catalogRecord(),
  kind: text({ enum: EXTRA_KINDS }).notNull(),
  label: text().notNull(),
  unitPrice: money().notNull(),
  perDay: boolean().notNull(),
  maxQty: integer().notNull(),
  kmPerUnit: integer(),
})
