import { sum } from './money'

export const MOVEMENT_KINDS = ['hold', 'release', 'charge', 'capture', 'refund'] as const
export const MOVEMENT_STATES = ['pending', 'succeeded', 'failed'] as const
export const MOVEMENT_PURPOSES = ['booking', 'change', 'extension', 'deposit', 'return', 'balance', 'refund'] as const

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
  state: MovementState
}

interface SettlementTarget {
  /** What the renter should have paid in the end. */
  total: number
  /** The one hold that stays. */
  keepHoldId: string | null
  hasCard: boolean
}

export interface PlannedMovement<Entry> extends Pick<LedgerEntry, 'kind' | 'purpose' | 'amount'> {
  parent?: Entry
  refundedBefore?: number
}

const takesMoney = ({ kind }: LedgerEntry) => kind === 'charge' || kind === 'capture'

const amountOf = (entries: LedgerEntry[]) => sum(entries.map((entry) => entry.amount))

/**
 * The movements that bring a ledger (oldest first) nearer to its target. Asked again after each outcome, it ends with
 * charges − refunds + balance due = total, and no hold but the one to keep.
 */
export const planMovements = <Entry extends LedgerEntry>(entries: Entry[], target: SettlementTarget) => {
  const live = entries.filter((entry) => entry.state !== 'failed')
  const childrenOf = (parent: Entry) => live.filter((entry) => entry.parentId === parent.id)
  const holds = live.filter((entry) => entry.kind === 'hold' && entry.state === 'succeeded')
  const spareHolds = holds.filter((hold) => hold.id !== target.keepHoldId && childrenOf(hold).length === 0)
  const payments = live.filter(takesMoney)
  const refunded = amountOf(live.filter((entry) => entry.kind === 'refund'))
  const allKnown = payments.every((payment) => payment.state === 'succeeded')
  const owed = allKnown ? target.total - amountOf(payments) + refunded : 0

  const movements: PlannedMovement<Entry>[] = []
  let balanceDue = 0

  // The hold and the card are each tried once.
  if (owed > 0) {
    const hold = entries.some((entry) => entry.kind === 'capture') ? undefined : spareHolds.pop()
    if (hold) {
      movements.push({ kind: 'capture', purpose: 'return', amount: Math.min(owed, hold.amount), parent: hold })
    } else if (target.hasCard && !entries.some((entry) => entry.kind === 'charge' && entry.purpose === 'return')) {
      movements.push({ kind: 'charge', purpose: 'return', amount: owed })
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
  return { movements, balanceDue }
}
