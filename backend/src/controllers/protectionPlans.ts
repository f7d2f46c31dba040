import type { adminApi, api } from '@rental/contract'
import { archivePlan, insertPlan, listAllPlans, listPlansOnSale, updatePlan } from '../queries/protectionPlans'
import { pageBySequence } from '../utils/paging'
import type { Controller } from './controller'

type Admin = typeof adminApi.protectionPlans

export const listOnSale: Controller<typeof api.protectionPlans> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => listPlansOnSale(deps, range))

export const list: Controller<Admin['list']> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => listAllPlans(deps, range))

export const create: Controller<Admin['create']> = (deps, _caller, { body }) =>
  deps.transaction((tx) => insertPlan(tx, body))

export const edit: Controller<Admin['edit']> = (deps, _caller, { params, body }) =>
  deps.transaction((tx) => updatePlan(tx, params.id, body))

export const remove: Controller<Admin['remove']> = (deps, _caller, { params }) =>
  deps.transaction((tx) => archivePlan(tx, params.id))
