import { boolean, pgTable, text } from 'drizzle-orm/pg-core'
import { catalogRecord, money } from './columns'

export const protectionPlans = pgTable('protection_plans', {
  ...catalogRecord(),
  name: text().notNull(),
  deductible: money().notNull(),
  pricePerDay: money().notNull(),
  /** Null follows the deductible. */
  deposit: money(),
  active: boolean().notNull().default(true),
})
