import type { adminApi } from '@rental/contract'
import { sql } from 'drizzle-orm'
import { prepared } from '../../gateways/database'
import { protectionPlans as plans } from '../../models/catalog'
import { pageBySequence, planColumns } from '../../services/catalogViews'
import { newId } from '../../utils/ids'
import { found } from '../../utils/refusal'
import type { Controller } from '../controller'
import { archive, liveRecord, liveRecordsAfter, take } from './records'

type Api = typeof adminApi.protectionPlans

const columns = { ...planColumns, depositFollowsDeductible: sql<boolean>`${plans.deposit} is null` }

const pageOfRecords = prepared('all_plans', (db) =>
  db
    .select({ ...columns, seq: plans.seq })
    .from(plans)
    .where(liveRecordsAfter(plans))
    .orderBy(plans.seq)
    .limit(take),
)

export const list: Controller<Api['list']> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => pageOfRecords(deps, range))

export const create: Controller<Api['create']> = async ({ db }, _caller, { body }) =>
  found(
    await db
      .insert(plans)
      .values({ ...body, id: newId() })
      .returning(columns),
  )

export const edit: Controller<Api['edit']> = async ({ db }, _caller, { params: { id }, body }) =>
  found(
    await db
      .update(plans)
      .set({ ...body, id })
      .where(liveRecord(plans, id))
      .returning(columns),
  )

export const remove: Controller<Api['remove']> = (deps, _caller, { params }) => archive(deps, plans, params.id)
