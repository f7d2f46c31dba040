import type { adminApi, api } from '@rental/contract'
import { countCarsAtStation } from '../queries/cars'
import { archiveStation, insertStation, listAllStations, listStationPins, updateStation } from '../queries/stations'
import { searchPeriod } from '../services/bookings/offers'
import { pageBySequence } from '../utils/paging'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

type Admin = typeof adminApi.stations

export const listPins: Controller<typeof api.stations> = (deps, caller, { query }) => {
  const period = searchPeriod(deps.clock.now())
  return pageBySequence(query, (range) => listStationPins(deps, { userId: caller?.id ?? null, ...range, ...period }))
}

export const list: Controller<Admin['list']> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => listAllStations(deps, range))

export const create: Controller<Admin['create']> = (deps, _caller, { body }) => insertStation(deps, body)

export const edit: Controller<Admin['edit']> = (deps, _caller, { params, body }) => updateStation(deps, params.id, body)

export const remove: Controller<Admin['remove']> = (deps, _caller, { params }) =>
  deps.transaction(async (tx) => {
    await archiveStation(tx, params.id)
    const count = await countCarsAtStation(tx, params.id)
    if (count > 0) {
      throw conflict('in_use', { values: { count } })
    }
  })
