import { isOpen, sum } from '@rental/rules'
import type { Findings } from '../findings'
import type { BookingRecord } from '../simulation'
import type { BankEntry } from '../testSupport'
import { groupBy, type StoredData } from './storedData'

export const totalOf = <Kind>(entries: { kind: Kind; amount: number }[], ...kinds: Kind[]) =>
  sum(entries.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount))

/**
 * Compares the processor's statement with the ledger and with what renters were told.
 * The statement names no bookings, so its entries are matched to them by the ledger's ids.
 */
export const checkMoney = (
  { violate, count }: Findings,
  stored: StoredData,
  statement: BankEntry[],
  records: BookingRecord[],
) => {
  const saleIdOf = new Map(stored.movements.map(({ id, bookingId, claimId }) => [id, claimId ?? bookingId]))
  const atBank = groupBy(statement, ({ id }) => saleIdOf.get(id) ?? `unknown movement ${id}`)
  const inLedger = groupBy(stored.movements, ({ bookingId, claimId }) => claimId ?? bookingId)
  const recordById = new Map(records.map((record) => [record.id, record]))

  for (const id of new Set([...atBank.keys(), ...inLedger.keys(), ...stored.bookings.keys(), ...recordById.keys()])) {
    const entries = atBank.get(id) ?? []
    const charged = totalOf(entries, 'charge')
    const netCharged = charged - totalOf(entries, 'refund')
    const held = totalOf(entries, 'hold') - totalOf(entries, 'release')
    const movements = inLedger.get(id) ?? []
    const done = movements.filter(({ succeeded }) => succeeded)
    const booking = stored.bookings.get(id)
    const record = recordById.get(id)

    const netInLedger = totalOf(done, 'charge', 'capture') - totalOf(done, 'refund')
    if (netInLedger !== netCharged) {
      violate('every ledger balanced', `${id}: the ledger says ${netInLedger}, and the processor kept ${netCharged}`)
    }
    if (movements.some(({ succeeded }) => succeeded === null)) {
      violate('every ledger balanced', `${id}: a movement has no outcome`)
    }
    const voided = movements.filter(
      (each) => !each.succeeded && entries.some((entry) => entry.id === each.id && entry.amount === each.amount),
    )
    count('payments voided after an unclear answer', voided.length)
    // What a claim should have cost is for `checkClaims`.
    if (movements[0]?.claimId) {
      continue
    }
    if (!booking || !record) {
      const holdFailed = movements.some(({ kind, succeeded }) => kind === 'hold' && !succeeded)
      count('prices given back as the deposit was not held', Number(charged > 0 && holdFailed))
      if (netCharged !== 0 || held !== 0 || booking || record) {
        const state = `${booking ? 'booked' : 'not booked'}, renter told ${record ? 'yes' : 'no'}`
        violate('no money without a booking', `${id}: ${netCharged} kept and ${held} held, ${state}`)
      }
      continue
    }

    const everHeld = totalOf(entries, 'hold')
    const openedWithoutDeposit = booking.unlockedAt && everHeld === 0
    if (charged < record.agreedTotal || booking.quotedTotal !== record.agreedTotal || openedWithoutDeposit) {
      violate(
        'no booking without money',
        `${id}: ${record.agreedTotal} agreed, ${booking.quotedTotal} booked, ${charged} charged, ${everHeld} held`,
      )
    }
    if (isOpen(booking.status)) {
      violate('nothing stuck', `${id} is still ${booking.status}`)
      continue
    }
    if (netCharged + booking.balanceDue !== booking.finalTotal) {
      violate(
        'every ledger balanced',
        `${id}: ${netCharged} kept and ${booking.balanceDue} due, for a total of ${booking.finalTotal}`,
      )
    }
    if (held !== 0) {
      violate('no hold left on a closed booking', `${id}: ${held} is still held`)
    }
    count('rentals driven and returned', Number(booking.status === 'completed'))
    const demanded = entries.filter(({ demanded3ds }) => demanded3ds)
    count(
      'bookings on an account that demands 3-D Secure',
      Number(totalOf(demanded, 'charge') > 0 && totalOf(demanded, 'hold') > 0),
    )
    count('no-shows', Number(booking.status === 'no_show'))
    count(
      booking.finalTotal === 0 ? 'free cancellations' : 'late cancellations',
      Number(booking.status === 'cancelled'),
    )
    count('charges at return', Number(done.some(({ purpose }) => purpose === 'return')))
    count('deposits held later', done.filter(({ kind, attemptId }) => kind === 'hold' && attemptId === null).length)
  }
}
