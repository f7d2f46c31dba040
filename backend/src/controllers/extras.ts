import type { adminApi, api, Extra } from '@rental/contract'
import { t } from '../lang/i18n'
import { archiveExtra, insertExtra, listExtras, updateExtra } from '../queries/extras'
import { pageBySequence } from '../utils/paging'
import { invalid } from '../utils/refusal'
import type { Controller } from './controller'

type Admin = typeof adminApi.extras

/** Checks the record as written, since a PATCH may give either field alone. Throwing undoes the write. */
const requireKmToMatchKind = (extra: Extra) => {
  const isKmPack = extra.kind === 'km_pack'
  if (isKmPack !== (extra.kmPerUnit !== null)) {
    throw invalid({ kmPerUnit: t(isKmPack ? 'office.kmPackNeedsKm' : 'office.onlyKmPacksHaveKm') })
  }
  return extra
}

/** Renters and staff get the same list. */
export const list: Controller<typeof api.extras> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => listExtras(deps, range))

export const create: Controller<Admin['create']> = (deps, _caller, { body }) =>
  deps.transaction(async (tx) => requireKmToMatchKind(await insertExtra(tx, body)))

export const edit: Controller<Admin['edit']> = (deps, _caller, { params, body }) =>
  deps.transaction(async (tx) => requireKmToMatchKind(await updateExtra(tx, params.id, body)))

export const remove: Controller<Admin['remove']> = (deps, _caller, { params }) =>
  deps.transaction((tx) => archiveExtra(tx, params.id))
