import { statusPastDeadline } from '@rental/rules'
import { getBookingView } from '../../queries/bookingViews'
import type { Caller } from '../../queries/sessions'
import { ownedBy } from '../bookings/access'
import type { Dependencies, Transaction } from '../dependencies'
import { applyDeadlinesTo } from './deadlines'
import { rentalForUpdate, type Rental } from './rental'

/** Runs `work` in a transaction, on the caller's own booking and its car. */
export const withOwnRental = async <Result>(
  deps: Dependencies,
  caller: Caller,
  bookingId: string,
  work: (tx: Transaction, rental: Rental) => Promise<Result>,
) => {
  const view = ownedBy(caller, await getBookingView(deps, bookingId))
  const mayBeLetDown = !view.carBack || view.depositState === 'scheduled'
  // Applies the no-show rule first, as the job may not have run yet.
  if (view.status === 'confirmed' && (mayBeLetDown || statusPastDeadline(view, deps.clock.now()))) {
    await applyDeadlinesTo(deps, view, { renterPresent: true })
  }
  return deps.transaction(async (tx) => work(tx, await rentalForUpdate(tx, view)))
}
