import { and, eq, gt, not } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import type { OrPlaceholder } from '../db/prepared'
import type { cars } from '../models/cars'
import type { extras } from '../models/extras'
import type { protectionPlans } from '../models/protectionPlans'
import type { stations } from '../models/stations'
import { found } from '../utils/rows'

type CatalogTable = typeof stations | typeof cars | typeof protectionPlans | typeof extras

export const liveRecord = (table: CatalogTable, id: string) => and(eq(table.id, id), not(table.archived))

export const liveRecordsAfter = (table: CatalogTable, after: OrPlaceholder<number>) =>
  and(gt(table.seq, after), not(table.archived))

/** Removing always archives: a booking may be using the record, or be about to. */
export const archiveRecord = async ({ db }: DbScope, table: CatalogTable, id: string) => {
  found(await db.update(table).set({ archived: true }).where(liveRecord(table, id)).returning({ id: table.id }))
}
