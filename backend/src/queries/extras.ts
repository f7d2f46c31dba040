import type { DbScope } from '../db/database'
import { extras } from '../models/extras'
import { newId } from '../utils/ids'
import type { PageRange } from '../utils/paging'
import { found } from '../utils/rows'
import { archiveRecord, liveRecord, liveRecordsAfter } from './catalogRecords'

type NewExtra = Omit<typeof extras.$inferInsert, 'id'>

export const extraFields = {
  id: extras.id,
  kind: extras.kind,
  label: extras.label,
  unitPrice: extras.unitPrice,
  perDay: extras.perDay,
  maxQty: extras.maxQty,
  kmPerUnit: extras.kmPerUnit,
}

export const listExtras = ({ db }: DbScope, { after, take }: PageRange) =>
  db
    .select({ ...extraFields, seq: extras.seq })
    .from(extras)
    .where(liveRecordsAfter(extras, after))
    .orderBy(extras.seq)
    .limit(take)

export const insertExtra = async ({ db }: DbScope, extra: NewExtra) =>
  found(
    await db
      .insert(extras)
      .values({ ...extra, id: newId() })
      .returning(extraFields),
  )

export const updateExtra = async ({ db }: DbScope, id: string, changes: Partial<NewExtra>) =>
  found(
    await db
      .update(extras)
      .set({ ...changes, id })
      .where(liveRecord(extras, id))
      .returning(extraFields),
  )

export const archiveExtra = (scope: DbScope, id: string) => archiveRecord(scope, extras, id)
