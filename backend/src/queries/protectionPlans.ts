import { and, gt, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { protectionPlans } from '../models/protectionPlans'
import { newId } from '../utils/ids'
import type { PageRange } from '../utils/paging'
import { found } from '../utils/rows'
import { archiveRecord, liveRecord, liveRecordsAfter } from './catalogRecords'

type NewPlan = Omit<typeof protectionPlans.$inferInsert, 'id'>

export const planFields = {
  id: protectionPlans.id,
  name: protectionPlans.name,
  deductible: protectionPlans.deductible,
  pricePerDay: protectionPlans.pricePerDay,
  deposit: sql`coalesce(${protectionPlans.deposit}, ${protectionPlans.deductible})`.mapWith(Number),
  active: protectionPlans.active,
}

const adminFields = { ...planFields, depositFollowsDeductible: sql<boolean>`${protectionPlans.deposit} is null` }

export const planOnSale = sql`${protectionPlans.active} and not ${protectionPlans.archived}`

export const listPlansOnSale = ({ db }: DbScope, { after, take }: PageRange) =>
  db
    .select({ ...planFields, seq: protectionPlans.seq })
    .from(protectionPlans)
    .where(and(planOnSale, gt(protectionPlans.seq, after)))
    .orderBy(protectionPlans.seq)
    .limit(take)

export const listAllPlans = ({ db }: DbScope, { after, take }: PageRange) =>
  db
    .select({ ...adminFields, seq: protectionPlans.seq })
    .from(protectionPlans)
    .where(liveRecordsAfter(protectionPlans, after))
    .orderBy(protectionPlans.seq)
    .limit(take)

export const insertPlan = async ({ db }: DbScope, plan: NewPlan) =>
  found(
    await db
      .insert(protectionPlans)
      .values({ ...plan, id: newId() })
      .returning(adminFields),
  )

export const updatePlan = async ({ db }: DbScope, id: string, changes: Partial<NewPlan>) =>
  found(
    await db
      .update(protectionPlans)
      .set({ ...changes, id })
      .where(liveRecord(protectionPlans, id))
      .returning(adminFields),
  )

export const archivePlan = (scope: DbScope, id: string) => archiveRecord(scope, protectionPlans, id)
