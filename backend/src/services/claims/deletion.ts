import { t } from '../../lang/i18n'
import {
  listClaimReasonsOfUser,
  listFinesOfUser,
  listUnpaidClaims,
  updateClaim,
  updateClaimReason,
} from '../../queries/claims'
import { deleteUploadsByKey } from '../../queries/uploads'
import { conflict } from '../../utils/refusal'
import type { Transaction } from '../dependencies'

export const requireNoUnpaidClaim = async (tx: Transaction, userId: string) => {
  if ((await listUnpaidClaims(tx, userId)).length > 0) {
    throw conflict('balance_due', { message: t('claims.blocksDeletion') })
  }
}

export const redactClaims = async (tx: Transaction, userId: string, redact: (text: string) => string) => {
  for (const { seq, reason } of await listClaimReasonsOfUser(tx, userId)) {
    await updateClaimReason(tx, seq, redact(reason))
  }
}

/** A fine's notice may name its driver. Photos of the car stay, as its history. Answers the deleted keys. */
export const deleteFineNotices = async (tx: Transaction, userId: string) => {
  const fines = await listFinesOfUser(tx, userId)
  for (const { id } of fines) {
    await updateClaim(tx, id, { photoKeys: [] })
  }
  return deleteUploadsByKey(
    tx,
    fines.flatMap((fine) => fine.photoKeys),
    tx.clock.steady(),
  )
}
