import { t } from '../../lang/i18n'
import type { ClaimRow } from '../../models/claims'
import { bookingForUpdate, getBooking } from '../../queries/bookings'
import { getClaim } from '../../queries/claims'
import { findUserForUpdate } from '../../queries/users'
import { conflict } from '../../utils/refusal'
import type { Transaction } from '../dependencies'

export const wrongClaimState = ({ state }: ClaimRow) =>
  conflict('wrong_state', { message: t(`claims.states.${state}`) })

/** Takes the renter's row first, as their payments and their deletion do, so that none interleaves with this. */
export const bookingWithRenterForUpdate = async (tx: Transaction, bookingId: string) => {
  const { userId } = await getBooking(tx, bookingId)
  if (userId) {
    await findUserForUpdate(tx, userId)
  }
  return bookingForUpdate(tx, bookingId)
}

export const claimForUpdate = async (tx: Transaction, id: string) => {
  const booking = await bookingWithRenterForUpdate(tx, (await getClaim(tx, id)).bookingId)
  return { booking, claim: await getClaim(tx, id) }
}

export type HeldClaim = Awaited<ReturnType<typeof claimForUpdate>>
