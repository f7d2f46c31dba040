import { jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { SERVICES, type Service } from '../config/services'
import { id, instant, sequence } from './columns'

/** The services whose failure fleet managers have been told of. A row goes when its service works again. */
export const serviceFailures = pgTable('service_failures', {
  service: text({ enum: SERVICES }).primaryKey(),
  cause: text().notNull(),
  since: instant().notNull(),
})

/** What each running server process last said of itself. */
export const serverProcesses = pgTable('server_processes', {
  id: id(),
  seq: sequence(),
  /** In steady time. */
  seenAt: instant().notNull(),
  failing: jsonb().$type<Service[]>().notNull(),
  /** Names the key with which it encrypts photos. */
  photoKeyId: text(),
})
