import type { adminApi, Extra } from '@rental/contract'
import { t } from '../../lang/i18n'
import { extras } from '../../models/catalog'
import { extraColumns } from '../../services/catalogViews'
import { newId } from '../../utils/ids'
import { found, invalid } from '../../utils/refusal'
import type { Controller } from '../controller'
import { archive, liveRecord } from './records'

type Api = typeof adminApi.extras

/** Judged on the record as written, since a PATCH may give either half. Throwing undoes the write. */
const coherent = (extra: Extra) => {
  if ((extra.kind === 'km_pack') !== (extra.kmPerUnit !== null)) {
    throw invalid({ kmPerUnit: t(extra.kind === 'km_pack' ? 'office.kmPackNeedsKm' : 'office.onlyKmPacksHaveKm') })
  }
  return extra
}

export { listExtras as list } from '../catalog'

export const create: Controller<Api['create']> = (deps, _caller, { body }) =>
  deps.transaction(async ({ db }) =>
    coherent(
      found(
        await db
          .insert(extras)
          .values({ ...body, id: newId() })
          .returning(extraColumns),
      ),
    ),
  )

export const edit: Controller<Api['edit']> = (deps, _caller, { params: { id }, body }) =>
  deps.transaction(async ({ db }) =>
    coherent(
      found(
        await db
          .update(extras)
          .set({ ...body, id })
          .where(liveRecord(extras, id))
          .returning(extraColumns),
      ),
    ),
  )

export const remove: Controller<Api['remove']> = (deps, _caller, { params }) => archive(deps, extras, params.id)
