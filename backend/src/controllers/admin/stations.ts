import type { adminApi } from '@rental/contract'
import { and, eq, not } from 'drizzle-orm'
import { prepared } from '../../gateways/database'
import { cars, stations } from '../../models/catalog'
import { pageBySequence, stationColumns } from '../../services/catalogViews'
import { newId } from '../../utils/ids'
import { conflict, found } from '../../utils/refusal'
import type { Controller } from '../controller'
import { archive, liveRecord, liveRecordsAfter, take } from './records'

type Api = typeof adminApi.stations

const pageOfRecords = prepared('all_stations', (db) =>
  db
    .select({ ...stationColumns, seq: stations.seq })
    .from(stations)
    .where(liveRecordsAfter(stations))
    .orderBy(stations.seq)
    .limit(take),
)

export const list: Controller<Api['list']> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => pageOfRecords(deps, range))

export const create: Controller<Api['create']> = async ({ db }, _caller, { body }) =>
  found(
    await db
      .insert(stations)
      .values({ ...body, id: newId() })
      .returning(stationColumns),
  )

export const edit: Controller<Api['edit']> = async ({ db }, _caller, { params: { id }, body }) =>
  found(
    await db
      .update(stations)
      .set({ ...body, id })
      .where(liveRecord(stations, id))
      .returning(stationColumns),
  )

export const remove: Controller<Api['remove']> = (deps, _caller, { params: { id } }) =>
  deps.transaction(async (tx) => {
    await archive(tx, stations, id)
    const count = await tx.db.$count(cars, and(eq(cars.stationId, id), not(cars.archived)))
    if (count > 0) {
      throw conflict('in_use', { values: { count } })
    }
  })
