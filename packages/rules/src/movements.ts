import { sum } from './money'

export const MOVEMENT_KINDS = ['hold', 'release', 'charge', 'capture', 'refund'] as const
export const MOVEMENT_STATES = ['pending', 'succeeded', 'failed'] as const

/** A claim's charge has the claim's kind as its purpose. */
export const MOVEMENT_PURPOSES = [
  'booking',
  'change',
  'extension',
  'deposit',
  'return',
  'balance',
  'refund',
  'damage',
  'fuel',
  'cleaning',
  'fine',
] as const

export type MovementKind = (typeof MOVEMENT_KINDS)[number]
export type MovementState = (typeof MOVEMENT_STATES)[number]
export type MovementPurpose = (typeof MOVEMENT_PURPOSES)[number]

export interface LedgerEntry {
  id: string
  kind: MovementKind
  purpose: MovementPurpose
  amount: number
  /** The hold that is released or captured, or the charge or capture that is refunded. */
  parentId: string | null
  /** Null on the movements of the rental itself, which include every hold. */
  claimId: string | null
  state: MovementState
}

/** One thing that was sold under a booking: the rental itself, or one claim. */
interface Sale {
  claimId: string | null
  /** What the renter should have paid in the end. */
  total: number
  /** The one hold that stays. */
  keepHoldId: string | null
  /** What a charge to the saved card would be for. Null if there is none, or it may not be charged unasked. */
  chargeCardFor: Exclude<MovementPurpose, 'damage'> | null
}

export interface PlannedMovement<Entry> extends Pick<LedgerEntry, 'kind' | 'purpose' | 'amount'> {
  parent?: Entry
  refundedBefore?: number
}

const takesMoney = ({ kind }: LedgerEntry) => kind === 'charge' || kind === 'capture'

const amountOf = (entries: LedgerEntry[]) => sum(entries.map((entry) => entry.amount))

/**
 * The movements that bring one sale nearer to its total, given its booking's ledger, oldest first. Asked again after
 * each outcome, it ends with charges − refunds + balance due = total, and no hold but the one to keep. Each sale sees
 * only its own entries, so no sale's money pays for another, and no claim can reach the deposit.
 */
export const planMovements = <Entry extends LedgerEntry>(ledger: Entry[], sale: Sale) => {
  const entries = ledger.filter((entry) => entry.claimId === sale.claimId)
  const live = entries.filter((entry) => entry.state !== 'failed')
  const childrenOf = (parent: Entry) => live.filter((entry) => entry.parentId === parent.id)
  const holds = live.filter((entry) => entry.kind === 'hold' && entry.state === 'succeeded')
  const spareHolds = holds.filter((hold) => hold.id !== sale.keepHoldId && childrenOf(hold).length === 0)
  const payments = live.filter(takesMoney)
  const refunded = amountOf(live.filter((entry) => entry.kind === 'refund'))
  const allKnown = payments.every((payment) => payment.state === 'succeeded')
  const owed = allKnown ? sale.total - amountOf(payments) + refunded : 0

  const movements: PlannedMovement<Entry>[] = []
  let balanceDue = 0

  // The hold and the card are each tried once.
  if (owed > 0) {
    const hold = entries.some((entry) => entry.kind === 'capture') ? undefined : spareHolds.pop()
    const purpose = sale.chargeCardFor
    if (hold) {
      movements.push({ kind: 'capture', purpose: 'return', amount: Math.min(owed, hold.amount), parent: hold })
    } else if (purpose && !entries.some((entry) => entry.kind === 'charge' && entry.purpose === purpose)) {
      movements.push({ kind: 'charge', purpose, amount: owed })
    } else {
      balanceDue = owed
    }
  }

  let excess = Math.max(0, -owed)
  for (const payment of payments.toReversed()) {
    const refunds = childrenOf(payment)
    const amount = Math.min(excess, payment.amount - amountOf(refunds))
    excess -= amount
    // A look-up may show only the sum refunded so far, so two refunds of one payment could not be told apart.
    if (amount > 0 && refunds.every((refund) => refund.state === 'succeeded')) {
      movements.push({ kind: 'refund', purpose: 'refund', amount, parent: payment, refundedBefore: amountOf(refunds) })
    }
  }

  movements.push(
    ...spareHolds.map((hold) => ({ kind: 'release', purpose: 'deposit', amount: hold.amount, parent: hold }) as const),
  )
  return { movements, balanceDue, paid: allKnown && owed <= 0 }
}
