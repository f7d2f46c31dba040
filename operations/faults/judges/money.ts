import { isOpen, sum } from '@rental/rules'
import type { Findings } from '../findings'
import type { BankEntry } from '../testSupport'
import type { Diary } from '../town'
import { groupBy, type Books } from './evidence'

const totalOf = <Kind>(entries: { kind: Kind; amount: number }[], ...kinds: Kind[]) =>
  sum(entries.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount))

/** The processor's statement against what renters were told. The ledger says only which booking each of its ids was for. */
export const judgeMoney = ({ violate, count }: Findings, books: Books, statement: BankEntry[], diaries: Diary[]) => {
  const bookingIdOf = new Map(books.movements.map(({ id, bookingId }) => [id, bookingId]))
  const atBank = groupBy(statement, ({ id }) => bookingIdOf.get(id) ?? `unknown movement ${id}`)
  const inLedger = groupBy(books.movements, ({ bookingId }) => bookingId)
  const told = new Map(diaries.map((diary) => [diary.id, diary]))

  for (const id of new Set([...atBank.keys(), ...inLedger.keys(), ...books.bookings.keys(), ...told.keys()])) {
    const entries = atBank.get(id) ?? []
    const charged = totalOf(entries, 'charge')
    const kept = charged - totalOf(entries, 'refund')
    const held = totalOf(entries, 'hold') - totalOf(entries, 'release')
    const movements = inLedger.get(id) ?? []
    const done = movements.filter(({ succeeded }) => succeeded)
    const booking = books.bookings.get(id)
    const diary = told.get(id)

    const written = totalOf(done, 'charge', 'capture') - totalOf(done, 'refund')
    if (written !== kept) {
      violate('every ledger balanced', `${id}: the ledger says ${written}, and the processor kept ${kept}`)
    }
    if (movements.some(({ succeeded }) => succeeded === null)) {
      violate('every ledger balanced', `${id}: a movement has no outcome`)
    }
    if (!booking || !diary) {
      if (kept !== 0 || held !== 0 || booking || diary) {
        violate(
          'no money without a booking',
          `${id}: ${kept} kept and ${held} held, ${booking ? 'booked' : 'not booked'}, renter told ${diary ? 'yes' : 'no'}`,
        )
      }
      continue
    }

    if (
      charged < diary.agreedTotal ||
      booking.quotedTotal !== diary.agreedTotal ||
      (booking.unlockedAt && totalOf(entries, 'hold') === 0)
    ) {
      violate(
        'no booking without money',
        `${id}: ${diary.agreedTotal} agreed, ${booking.quotedTotal} booked, ${charged} charged, ${totalOf(entries, 'hold')} held`,
      )
    }
    if (isOpen(booking.status)) {
      violate('nothing stuck', `${id} is still ${booking.status}`)
      continue
    }
    if (kept + booking.balanceDue !== booking.finalTotal) {
      violate(
        'every ledger balanced',
        `${id}: ${kept} kept and ${booking.balanceDue} due, for a total of ${booking.finalTotal}`,
      )
    }
    if (held !== 0) {
      violate('no hold left on a closed booking', `${id}: ${held} is still held`)
    }
    count('rentals driven and returned', Number(booking.status === 'completed'))
    count('no-shows', Number(booking.status === 'no_show'))
    count(kept === 0 ? 'free cancellations' : 'late cancellations', Number(booking.status === 'cancelled'))
    count('charges at return', Number(done.some(({ purpose }) => purpose === 'return')))
    count('deposits held later', done.filter(({ kind, attemptId }) => kind === 'hold' && attemptId === null).length)
  }
}
