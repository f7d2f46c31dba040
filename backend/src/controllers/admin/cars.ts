import type { adminApi, carForm } from '@rental/contract'
import { and, eq } from 'drizzle-orm'
import type * as z from 'zod'
import { prepared } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { slots } from '../../models/bookings'
import { cars, stations } from '../../models/catalog'
import { attachPhotos, detachPhoto } from '../../services/attachments'
import { carColumns, pageBySequence } from '../../services/catalogViews'
import type { Transaction } from '../../services/dependencies'
import { newId } from '../../utils/ids'
import { found, invalid } from '../../utils/refusal'
import type { Controller } from '../controller'
import { archive, duplicate, liveRecord, liveRecordsAfter, refuseDuplicate, take } from './records'

type Api = typeof adminApi.cars
type Changes = Partial<z.output<typeof carForm>>

const columns = {
  ...carColumns,
  deviceId: cars.deviceId,
  lastLat: cars.lastLat,
  lastLng: cars.lastLng,
  reportedAt: cars.reportedAt,
}

const toColumns = <Given extends Changes>({ status, ...given }: Given) => ({
  ...given,
  inMaintenance: status && status === 'maintenance',
})

const checkReferences = async ({ db }: Transaction, { stationId, deviceId }: Changes) => {
  if (
    stationId &&
    (await db.select({ id: stations.id }).from(stations).where(liveRecord(stations, stationId)).for('share')).length ===
      0
  ) {
    throw invalid({ stationId: t('office.unknownStation') })
  }
  // A removed car still honours its open bookings, so its tracker must not answer for another car yet.
  const stillBooked =
    deviceId &&
    (await db
      .select({ id: cars.id })
      .from(cars)
      .innerJoin(slots, eq(slots.carId, cars.id))
      .where(and(eq(cars.deviceId, deviceId), eq(cars.archived, true)))
      .limit(1))
  if (stillBooked?.length) {
    throw duplicate('deviceId')
  }
}

const swapPhoto = async (tx: Transaction, ownerId: string, before: string | null, after: string | null | undefined) => {
  if (after === undefined || after === before) {
    return
  }
  if (after) {
    await attachPhotos(tx, ownerId, 'car', [['photoKey', after]])
  }
  if (before && (await tx.db.$count(cars, eq(cars.photoKey, before))) === 1) {
    await detachPhoto(tx, before)
  }
}

const pageOfRecords = prepared('fleet_cars', (db) =>
  db
    .select({ ...columns, seq: cars.seq })
    .from(cars)
    .where(liveRecordsAfter(cars))
    .orderBy(cars.seq)
    .limit(take),
)

export const list: Controller<Api['list']> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => pageOfRecords(deps, range))

export const create: Controller<Api['create']> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => {
    await checkReferences(tx, body)
    await swapPhoto(tx, caller.id, null, body.photoKey)
    return found(
      await tx.db
        .insert(cars)
        .values({ ...toColumns(body), id: newId() })
        .returning(columns)
        .catch(refuseDuplicate),
    )
  })

// What the old tracker reported says nothing of the new one.
const UNREPORTED = { lastLat: null, lastLng: null, odometer: null, fuelPercent: null, reportedAt: null }

export const edit: Controller<Api['edit']> = (deps, caller, { params: { id }, body }) =>
  deps.transaction(async (tx) => {
    const before = found(await tx.db.select().from(cars).where(liveRecord(cars, id)).for('no key update'))
    await checkReferences(tx, body)
    await swapPhoto(tx, caller.id, before.photoKey, body.photoKey)
    const changes = {
      ...toColumns(body),
      ...(body.deviceId && body.deviceId !== before.deviceId ? UNREPORTED : {}),
      id,
    }
    return found(await tx.db.update(cars).set(changes).where(eq(cars.id, id)).returning(columns).catch(refuseDuplicate))
  })

export const remove: Controller<Api['remove']> = (deps, _caller, { params }) => archive(deps, cars, params.id)
