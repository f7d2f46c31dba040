import { date, pgTable, text } from 'drizzle-orm/pg-core'

export const holidays = pgTable('holidays', {
  date: date().primaryKey(),
  name: text().notNull(),
})
