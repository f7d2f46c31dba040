import type { api, OnServer } from '@rental/contract'
import { answerDeadline, claimAllowance, formatInstant, formatMoney, type ClaimAllowance } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { insertClaim, insertClaimEvent, listClaims } from '../../queries/claims'
import { findReturnTime } from '../../queries/returns'
import { newId } from '../../utils/ids'
import { conflict, invalid } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { attachPhotos, namedPhotos } from '../photos/attachments'
import { getInspections } from '../rentals/inspections'
import { bookingWithRenterForUpdate } from './access'
import { tellRenter, type Deed } from './news'

// So that a booking's claims are always one page.
const MOST_CLAIMS = 50

type Form = OnServer<typeof api.openClaim, 'body'>

export const getClaimableRental = async (context: Context, booking: BookingRow) => ({
  terms: booking.terms,
  hasRenter: booking.userId !== null,
  returnedAt: await findReturnTime(context, booking.id),
  condition: await getInspections(context, booking),
  claims: await listClaims(context, booking.id),
})

const requireAllowed = ({ kind, amount }: Form, { problem, limit, until }: ClaimAllowance) => {
  if (problem === 'not_returned' || problem === 'no_renter') {
    throw conflict('wrong_state', { message: t(`claims.problems.${problem}`) })
  }
  if (problem === 'not_in_terms') {
    throw conflict(problem)
  }
  if (problem === 'too_late' && until) {
    throw conflict(problem, { message: t('claims.problems.too_late', { time: formatInstant(until) }) })
  }
  if (amount > limit) {
    throw conflict('over_limit', {
      values: { limit: formatMoney(limit), why: t(`claims.limits.${kind}`) },
      details: { limit },
    })
  }
}

export const openClaim = async (tx: Transaction, bookingId: string, form: Form, staffId: string) => {
  const { kind, amount, reason, photoKeys } = form
  const booking = await bookingWithRenterForUpdate(tx, bookingId)
  const now = tx.clock.now()
  const rental = await getClaimableRental(tx, booking)
  requireAllowed(form, claimAllowance(kind, rental, now))
  if (rental.claims.length >= MOST_CLAIMS) {
    throw conflict('over_limit', { message: t('claims.tooMany', { most: MOST_CLAIMS }) })
  }
  if (kind === 'fine' && photoKeys.length === 0) {
    throw invalid({ photoKeys: t('claims.noticeNeeded') })
  }
  await attachPhotos(tx, staffId, 'claim', namedPhotos(photoKeys))
  const claim = await insertClaim(tx, {
    id: newId(),
    bookingId,
    userId: booking.userId,
    kind,
    state: 'open',
    amount,
    withVat: tx.settings.claimsWithVat.includes(kind),
    photoKeys,
    answerBy: answerDeadline(kind, now),
    createdAt: now,
  })
  const deed: Deed = { event: 'opened', reason, byId: staffId }
  await insertClaimEvent(tx, { ...deed, claimId: claim.id, amount, createdAt: now })
  await tellRenter(tx, { booking, claim }, deed)
  return claim
}
