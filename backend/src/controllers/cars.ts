import type { adminApi, api, OnServer } from '@rental/contract'
import { t } from '../lang/i18n'
import { deleteBlocksOfCar } from '../queries/blocks'
import {
  archiveCar,
  carForUpdate,
  countCarsWithPhoto,
  insertCar,
  isDeviceStillBooked,
  listAllCars,
  listFreeCars,
  listTakenCars,
  UNREPORTED,
  updateCar,
  type StationSearch,
} from '../queries/cars'
import type { Caller } from '../queries/sessions'
import { findStationForShare, isStationOpen } from '../queries/stations'
import { detachUpload } from '../queries/uploads'
import { searchPeriod } from '../services/bookings/offers'
import type { Context, Transaction } from '../services/dependencies'
import { duplicate, refuseDuplicate } from '../services/office/duplicates'
import { attachPhotos } from '../services/photos/attachments'
import { pageBySequence } from '../utils/paging'
import { invalid, notFound } from '../utils/refusal'
import type { Controller, Input } from './controller'

type Admin = typeof adminApi.cars
type Changes = OnServer<Admin['edit'], 'body'>

/** A visitor is not told the plates. */
const pageCarsAtStation = async <Row extends { seq: number; plate: string }>(
  context: Context,
  caller: Caller | null,
  { params, query }: Input<typeof api.freeCars>,
  read: (context: Context, search: StationSearch) => Promise<Row[]>,
) => {
  const search = { stationId: params.id, userId: caller?.id ?? null, ...searchPeriod(context.clock.now(), query) }
  const page = await pageBySequence(query, (range) => read(context, { ...range, ...search }))
  if (page.items.length === 0 && !(await isStationOpen(context, params.id))) {
    throw notFound()
  }
  return caller ? page : { ...page, items: page.items.map((car) => ({ ...car, plate: undefined })) }
}

export const listFree: Controller<typeof api.freeCars> = (deps, caller, input) =>
  pageCarsAtStation(deps, caller, input, listFreeCars)

export const listTaken: Controller<typeof api.takenCars> = (deps, caller, input) =>
  pageCarsAtStation(deps, caller, input, listTakenCars)

export const list: Controller<Admin['list']> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => listAllCars(deps, range))

const toColumns = <Given extends Changes>({ status, ...given }: Given) => ({
  ...given,
  inMaintenance: status && status === 'maintenance',
})

const checkReferences = async (tx: Transaction, { stationId, deviceId }: Changes) => {
  if (stationId && !(await findStationForShare(tx, stationId))) {
    throw invalid({ stationId: t('office.unknownStation') })
  }
  // A removed car still honours its open bookings, so its tracker must not answer for another car yet.
  if (deviceId && (await isDeviceStillBooked(tx, deviceId))) {
    throw duplicate('deviceId')
  }
}

const swapPhoto = async (tx: Transaction, ownerId: string, before: string | null, after: string | null | undefined) => {
  if (after === undefined || after === before) {
    return
  }
  if (after) {
    await attachPhotos(tx, ownerId, 'car', [{ field: 'photoKey', imageKey: after }])
  }
  if (before && (await countCarsWithPhoto(tx, before)) === 1) {
    await detachUpload(tx, before)
  }
}

export const create: Controller<Admin['create']> = (deps, caller, { body }) =>
  deps.transaction(async (tx) => {
    await checkReferences(tx, body)
    await swapPhoto(tx, caller.id, null, body.photoKey)
    return insertCar(tx, toColumns(body)).catch(refuseDuplicate)
  })

export const edit: Controller<Admin['edit']> = (deps, caller, { params, body }) =>
  deps.transaction(async (tx) => {
    const before = await carForUpdate(tx, params.id)
    if (before.archived) {
      throw notFound()
    }
    await checkReferences(tx, body)
    await swapPhoto(tx, caller.id, before.photoKey, body.photoKey)
    const newTracker = body.deviceId !== undefined && body.deviceId !== before.deviceId
    const { plate = before.plate } = body
    const formerPlates = [...before.formerPlates, before.plate].filter((former) => former !== plate)
    const changes = { ...toColumns(body), formerPlates, ...(newTracker && UNREPORTED) }
    return updateCar(tx, params.id, changes).catch(refuseDuplicate)
  })

export const remove: Controller<Admin['remove']> = (deps, _caller, { params }) =>
  deps.transaction(async (tx) => {
    await archiveCar(tx, params.id)
    await deleteBlocksOfCar(tx, params.id)
  })
