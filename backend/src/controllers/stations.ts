import type { adminApi, api } from '@rental/contract'
import { distanceM, soonestStart } from '@rental/rules'
import { countCarsAtStation } from '../queries/cars'
import {
  archiveStation,
  getStation,
  insertStation,
  listAllStations,
  listNearestWithFreeCars,
  listStationPins,
  updateStation,
} from '../queries/stations'
import { searchPeriod } from '../services/bookings/offers'
import { pageBySequence } from '../utils/paging'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

type Admin = typeof adminApi.stations

const NEARBY_STATIONS = 5

export const listPins: Controller<typeof api.stations> = (deps, caller, { query }) => {
  const now = deps.clock.now()
  const period = searchPeriod(now, { startAt: query.from && soonestStart(now) })
  const search = { userId: caller?.id ?? null, changing: null, ...period }
  return pageBySequence(query, (range) => listStationPins(deps, { ...range, ...search }))
}

export const listNearby: Controller<typeof api.nearbyStations> = async (deps, caller, { params, query }) => {
  const search = { userId: caller?.id ?? null, changing: query.changing, ...searchPeriod(deps.clock.now(), query) }
  const origin = await getStation(deps, params.id)
  const nearest = await listNearestWithFreeCars(deps, origin, search, NEARBY_STATIONS)
  return { items: nearest.map((station) => ({ ...station, distanceM: distanceM(origin, station) })), next: null }
}

export const list: Controller<Admin['list']> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => listAllStations(deps, range))

export const create: Controller<Admin['create']> = (deps, _caller, { body }) =>
  deps.transaction((tx) => insertStation(tx, body))

export const edit: Controller<Admin['edit']> = (deps, _caller, { params, body }) =>
  deps.transaction((tx) => updateStation(tx, params.id, body))

export const remove: Controller<Admin['remove']> = (deps, _caller, { params }) =>
  deps.transaction(async (tx) => {
    await archiveStation(tx, params.id)
    const count = await countCarsAtStation(tx, params.id)
    if (count > 0) {
      throw conflict('in_use', { values: { count } })
    }
  })
