import { isInvoiced, settleClaim, splitVat } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { ClaimRow } from '../../models/claims'
import { updateClaim } from '../../queries/claims'
import type { Transaction } from '../dependencies'
import { issueCreditNote, issueInvoice } from '../invoices/issuing'
import { withdrawAlert } from '../office/alerts'
import { writePlannedMovements } from '../payments/ledger'
import { listCountedEntries, savedTokenFor } from '../payments/reconcile'
import type { HeldClaim } from './access'
import { tellRenter, type Deed } from './news'

export const disputeAlert = ({ id }: ClaimRow) => ({ kind: 'claim_disputed', subject: id })

const invoicedAmount = (claim: ClaimRow) => (isInvoiced(claim) ? claim.amount : 0)

/** Keeps a claim's invoice less its credit notes equal to what is paid or due for it. */
const issueDocument = (tx: Transaction, { booking, claim: before }: HeldClaim, after: ClaimRow) => {
  const { id: claimId, kind, amount, withVat } = after
  const difference = invoicedAmount(after) - invoicedAmount(before)
  const label = t(`claims.invoice.${kind}`)
  if (difference > 0) {
    const totals = withVat ? splitVat(amount) : { subtotal: amount, tax: 0, total: amount }
    return issueInvoice(tx, booking, { claimId, lines: [{ label, qty: 1, amount: totals.subtotal }], ...totals })
  }
  const credit = t(after.state === 'withdrawn' ? 'claims.invoice.withdrawn' : 'claims.invoice.lowered', { label })
  return difference < 0 ? issueCreditNote(tx, booking, { claimId, amount: -difference, label: credit }) : undefined
}

/**
 * The one way in which a claim changes. It writes the movements and the document that the change calls for, and tells
 * the renter. With no `changes` it follows the ledger. Answers the movements, which are sent after the commit.
 */
export const reconcileClaim = async (
  tx: Transaction,
  held: HeldClaim,
  changes: Partial<Pick<ClaimRow, 'state' | 'amount'>> = {},
  deed?: Deed,
) => {
  const { booking } = held
  const wanted = { ...held.claim, ...changes }
  const token = await savedTokenFor(tx, booking)
  const { movements, state } = settleClaim(wanted, await listCountedEntries(tx, booking.id), token !== undefined)
  const written = await writePlannedMovements(tx, movements, { bookingId: booking.id, claimId: wanted.id }, token)
  const claim = await updateClaim(tx, wanted.id, { state, amount: wanted.amount })
  if (held.claim.state === 'disputed') {
    await withdrawAlert(tx, disputeAlert(claim))
  }
  const issued = await issueDocument(tx, held, claim)
  if (deed || issued) {
    await tellRenter(tx, { booking, claim }, deed, issued)
  }
  return written
}
