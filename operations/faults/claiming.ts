import { api, type Claim } from '@rental/contract'
import type { ClaimKind } from '@rental/rules'
import { nullIfRefused } from './booking'
import { retryUntilAnswered, writeOnce } from './network'
import { pay, type PaymentCase } from './paying'
import type { Random } from './random'
import { takePhotos, type BookingRecord, type Renter } from './simulation'

const KINDS = { none: 6, damage: 2, fuel: 1, cleaning: 1, fine: 2 }
const ANSWERS = { pays: 2, paysAsItIsLowered: 1, paysAndItIsWithdrawn: 1, disputes: 3, ignores: 4 }
const DECISIONS = { uphold: 2, lower: 1, withdraw: 1 }
const PAYMENT_CASES = { saved: 5, challenged: 3, losesSignal: 1, walksAway: 1, declined: 1 }

// Within the smaller deductible, and so within every limit.
const LEAST = 1000
const MOST = 2000

const reason = 'As the photos show.'

const raise = async (renter: Renter, { id }: BookingRecord, kind: ClaimKind) => {
  const { manager } = renter.simulation
  const photoKeys = await takePhotos({ ...renter, ...manager }, 1)
  const body = { kind, amount: renter.random.between(LEAST, MOST), reason, photoKeys }
  return writeOnce((key) => manager.call(api.openClaim, { params: { id }, key, body }))
}

const payClaim = (renter: Renter, { id }: Claim, paymentCase: PaymentCase) =>
  pay(renter, paymentCase, (key, body) => {
    renter.simulation.debtPaymentKeys.add(key)
    return renter.call(api.payClaim, { params: { id }, key, body })
  })

const decide = ({ simulation: { manager } }: Renter, { id }: Claim, decision: keyof typeof DECISIONS) => {
  const body = { reason, amount: LEAST / 2 }
  return writeOnce((key) => manager.call(api[`${decision}Claim`], { params: { id }, key, body })).catch(nullIfRefused)
}

const awaitCollection = async ({ call, simulation: { clock } }: Renter, { bookingId, answerBy }: Claim) => {
  const isWaiting = async () => {
    const { items } = await retryUntilAnswered(() => call(api.claims, { params: { id: bookingId } }))
    return items.some(({ state }) => state === 'open' || state === 'charging')
  }
  while (await isWaiting()) {
    await clock.until(answerBy)
    await clock.nextJump()
  }
}

/** Returns what follows a closed booking: perhaps a claim, and its answer. `inBackground` takes a wait of days. */
export const createClaiming = (random: Random, inBackground: (steps: () => Promise<void>) => void) => {
  const nextKind = random.deck(KINDS)
  const nextAnswer = random.deck(ANSWERS)
  const nextDecision = random.deck(DECISIONS)
  const nextPaymentCase = random.deck(PAYMENT_CASES)

  return async (renter: Renter, record: BookingRecord) => {
    const kind = record.lastSeen.status === 'completed' ? nextKind() : 'none'
    const claim = kind !== 'none' && (await raise(renter, record, kind))
    if (!claim) {
      return
    }
    switch (nextAnswer()) {
      case 'pays':
        await payClaim(renter, claim, nextPaymentCase())
        break
      case 'paysAsItIsLowered':
        await Promise.all([payClaim(renter, claim, nextPaymentCase()), decide(renter, claim, 'lower')])
        break
      case 'paysAndItIsWithdrawn':
        await payClaim(renter, claim, nextPaymentCase())
        await decide(renter, claim, 'withdraw')
        break
      case 'disputes':
        await writeOnce((key) => renter.call(api.disputeClaim, { params: claim, key, body: { reason } })).catch(
          nullIfRefused,
        )
        await decide(renter, claim, nextDecision())
        break
      case 'ignores':
        break
    }
    // A failed payment leaves a claim open too. Damage has 20 days, which no run outlasts.
    if (kind !== 'damage') {
      inBackground(() => awaitCollection(renter, claim))
    }
  }
}
