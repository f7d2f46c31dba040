import { isInvoiced, lessCredits, sum } from '@rental/rules'
import type { Findings } from '../findings'
import type { BankEntry } from '../testSupport'
import { totalOf } from './money'
import { groupBy, type StoredData } from './storedData'

const takingsOf = (entries: BankEntry[]) => totalOf(entries, 'charge') - totalOf(entries, 'refund')

/** `askedKeys` are those under which renters asked to pay a claim or their balance. */
export const checkClaims = (
  { violate, count }: Findings,
  stored: StoredData,
  statement: BankEntry[],
  askedKeys: Set<string>,
) => {
  const inLedger = groupBy(stored.movements, ({ claimId }) => claimId)
  const atBank = groupBy(statement, ({ id }) => id)
  const documents = groupBy(stored.invoices, ({ claimId }) => claimId)

  for (const claim of stored.claims) {
    const { id, kind, state, amount, disputed } = claim
    const movements = inLedger.get(id) ?? []
    const entries = movements.flatMap((movement) => atBank.get(movement.id) ?? [])
    const [kept, invoiced] = [takingsOf(entries), lessCredits(documents.get(id) ?? []).total]
    if (kept !== (state === 'paid' ? amount : 0) || invoiced !== (isInvoiced(claim) ? amount : 0)) {
      violate('every ledger balanced', `claim ${id}: ${amount} is ${state}, with ${kept} kept and ${invoiced} invoiced`)
    }
    const unasked = movements.some((each) => each.kind !== 'refund' && !askedKeys.has(each.attemptKey ?? ''))
    if (kind === 'damage' && unasked) {
      violate('no damage charged unasked', `claim ${id} went to the bank under no key of its renter's`)
    }
    count('claims raised')
    count('claims disputed', Number(disputed !== null))
    count('damage claims paid', Number(kind === 'damage' && kept > 0))
    count('claims charged to the saved card', Number(unasked && kept > 0))
    count('claims refunded', Number(state === 'withdrawn' && totalOf(entries, 'refund') > 0))
  }
}

/** Over the whole statement, so it holds whatever the ledger says. */
export const checkBooks = (
  { violate }: Findings,
  { invoices, bookings, claims }: StoredData,
  statement: BankEntry[],
) => {
  const invoiced = lessCredits(invoices).total
  const owed =
    sum([...bookings.values()].map(({ balanceDue }) => balanceDue)) +
    sum(claims.map(({ state, amount }) => (state === 'due' ? amount : 0)))
  if (invoiced - owed !== takingsOf(statement)) {
    violate(
      'the books equal the takings',
      `${invoiced} invoiced and ${owed} owed, and the processor kept ${takingsOf(statement)}`,
    )
  }
}
