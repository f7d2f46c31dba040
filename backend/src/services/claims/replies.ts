import type { ClaimView } from '../../queries/claims'

export const toStaffClaim = ({ seq: _seq, ...view }: ClaimView) => ({ ...view, reason: view.history[0]?.reason ?? '' })

/** A renter is not told which member of staff acted. */
export const toClaim = (view: ClaimView) => {
  const { renterName: _renterName, plate: _plate, history, ...claim } = toStaffClaim(view)
  return { ...claim, history: history.map(({ by: _by, ...event }) => event) }
}
