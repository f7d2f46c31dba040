import { refusal, type api } from '@rental/contract'
import { t } from '../lang/i18n'
import { findOutcome } from '../queries/outcomes'
import { openKey } from '../services/repeats/outcomes'
import { conflict } from '../utils/refusal'
import type { Controller } from './controller'

/** The refusal is stored as the key's outcome, so it stays true if the request is still on its way. */
export const settle: Controller<typeof api.settleKey> = async (deps, caller, { params }) => {
  const key = openKey(deps, caller.id, params.key)
  const neverArrived = conflict('request_expired', { message: t('common.neverArrived') })
  await key.store(deps, null, neverArrived)
  const row = await findOutcome(deps, key.id)
  const { status, body } = row ? key.read(row) : neverArrived
  return { status, refusal: status < 400 ? null : refusal.parse(body) }
}
