import type { Booking } from '@rental/contract'
import { deferredHoldAt, depositChange, formatInstant, formatMoney, type DepositChange } from '@rental/rules'
import { t } from '@/lang/i18n'
import type { Sale } from '@/utils/termChanges'

const ROW_STATES = { none: 'none', now: 'now', later: 'scheduled', same: 'held' } as const

/** What Confirm does about the deposit. The note under the button and the row both come from it, so they agree. */
export const describeDeposit = (
  { terms, startAt }: Sale,
  booking: Booking | undefined,
  now: Date,
  holdDays: number,
) => {
  const { deposit } = terms.plan
  const at = deferredHoldAt(startAt, now, holdDays)
  const atBooking: DepositChange = at ? { hold: 'later', at } : { hold: 'now' }
  const change = booking ? depositChange(booking, { deposit, startAt }, now, holdDays) : atBooking

  if (booking && change.hold === 'same') {
    const dueAt = booking.depositState === 'scheduled' ? booking.depositDueAt : null
    return { row: { amount: deposit, state: booking.depositState, dueAt } }
  }
  const dueAt = deposit > 0 && change.hold === 'later' ? change.at : null
  const occasion = booking?.depositState === 'held' ? 'change' : 'pay'
  const note = t(`booking.${occasion}.deposit.${dueAt ? 'later' : 'now'}`, {
    amount: formatMoney(deposit),
    time: dueAt ? formatInstant(dueAt) : '',
  })
  return { row: { amount: deposit, state: ROW_STATES[change.hold], dueAt }, note: deposit > 0 && note }
}
