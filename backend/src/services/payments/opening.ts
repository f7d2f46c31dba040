import { addMs, attemptLapsed, fullName, looksLikeCard, RESERVATION_MS, type CardTry } from '@rental/rules'
import { createHash, randomUUID } from 'node:crypto'
import { pipelined } from '../../db/pipelined'
import { t } from '../../lang/i18n'
import type { AttemptRow, Intent } from '../../models/attempts'
import type { UserRow } from '../../models/users'
import type { CardDetails } from '../../payment/processor'
import { insertAttempt, listAttempts } from '../../queries/attempts'
import type { Caller } from '../../queries/sessions'
import { insertReservation } from '../../queries/slots'
import { listMovementsLackingCard } from '../../queries/unsettled'
import { userForUpdate } from '../../queries/users'
import { newId } from '../../utils/ids'
import { conflict, invalid, Refusal, refuseIfExpired } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { refuseAttempt, type Proposal } from './attempts'
import { summariseCard } from './cards'
import { cardLimitRefusal, listRecentCardTries, recordCardConsent } from './newCards'
import { takeStep, type FollowUp } from './steps'

export interface PaymentRequest {
  key: string
  /** Whatever makes this request differ from another. */
  subject: unknown[]
  card?: CardDetails
  validUntil?: Date
  /** Checks and prices the request, with the user's row held. It writes nothing. */
  propose(tx: Transaction): Promise<Proposal>
}

type Opening = Pick<AttemptRow, 'state' | 'intent' | 'steps' | 'card' | 'refusal'>

/** What is read of the renter with their row held. */
interface Standing {
  payer: UserRow
  openAttempts: AttemptRow[]
  cardTries?: CardTry[]
}

const RESERVING: Intent['purpose'][] = ['booking', 'change', 'extension']

/** A renter has one reservation at a time, and one payment at a time for each booking. */
const mustWaitFor = (other: AttemptRow, { intent, steps, reservation }: Proposal) => {
  if (other.state !== 'running' || !other.intent) {
    return false
  }
  const busyIds = [other.intent, ...other.steps].map(({ bookingId }) => bookingId)
  const sameBooking = [intent, ...steps].some(({ bookingId }) => busyIds.includes(bookingId))
  return sameBooking || (reservation !== undefined && RESERVING.includes(other.intent.purpose))
}

/** The price goes first: it is what the bank asks the renter about, and nothing is on the card while it does. */
const stepsOf = ({ steps }: Proposal) =>
  steps
    .filter(({ amount }) => amount > 0)
    .toSorted((one, other) => Number(one.kind === 'hold') - Number(other.kind === 'hold'))
    .map((step) => ({ ...step, id: randomUUID() }))

/** Checks everything that must be so before a card is touched, and reserves the slot. */
const checkAndReserve = async (
  tx: Transaction,
  attemptId: string,
  request: PaymentRequest,
  { payer, openAttempts, cardTries = [] }: Standing,
): Promise<Opening> => {
  refuseIfExpired(request.validUntil, tx.clock.now())
  const typed = request.card && summariseCard(tx, request.card)
  const proposal = await request.propose(tx)
  const { intent, reservation } = proposal
  const steps = stepsOf(proposal)
  if (steps.length > 0 && !typed && payer.paymentCustomerId === null) {
    throw invalid({ card: t('payments.cardMissing') })
  }
  if (openAttempts.some((other) => mustWaitFor(other, proposal))) {
    throw conflict('in_progress', { message: t('payments.otherPayment'), details: { otherPayment: true } })
  }
  // The saved card, retyped, pays by its token. So a number that only looks like it never reaches the bank.
  const retyped = typed && payer.paymentCustomerId !== null && looksLikeCard(typed, payer.card)
  const card = typed && !retyped && steps.length > 0 ? typed : null
  const limited = card && (await cardLimitRefusal(tx, payer.id, card, cardTries))
  if (limited) {
    throw limited
  }
  for (const leftAtChallenge of openAttempts.filter((other) => other.state === 'challenge')) {
    await refuseAttempt(tx, leftAtChallenge, conflict('claim_lapsed', { message: t('payments.replaced') }))
  }
  if (reservation && !(await insertReservation(tx, { id: attemptId, ...reservation }))) {
    throw conflict('car_unavailable')
  }
  return { state: 'running', intent, steps, card, refusal: null }
}

/** A rule's refusal is stored as the key's outcome. Bad input, or being asked to wait, leaves the key unused. */
const asRefusedAttempt = (error: unknown): Opening => {
  if (!(error instanceof Refusal) || ![409, 429].includes(error.status) || error.body.code === 'in_progress') {
    throw error
  }
  return { state: 'refused', intent: null, steps: [], card: null, refusal: { status: error.status, body: error.body } }
}

/** A card is stored nowhere. If the first request died before it had a token, a repeat that brings it takes over. */
const resumeAttempt = async (tx: Transaction, attempt: AttemptRow, given: CardDetails | undefined) => {
  const { state, card } = attempt
  const sameCard = card !== null && given?.expiry === card.expiry && given.number.endsWith(card.last4)
  const resumable = state === 'running' && sameCard && !attemptLapsed(attempt, tx.clock.now())
  return resumable ? listMovementsLackingCard(tx, attempt.id) : []
}

/** Finds the attempt that has the request's key, or makes one and writes its first step. */
export const openAttempt = async (
  tx: Transaction,
  caller: Caller,
  request: PaymentRequest,
): Promise<FollowUp & { id: string }> => {
  const { key, card } = request
  const userId = caller.id
  const fingerprint = createHash('sha256').update(JSON.stringify(request.subject)).digest('base64url')
  const [payer, others, cardTries] = await pipelined(
    userForUpdate(tx, userId),
    listAttempts(tx, { userId, key }),
    card && listRecentCardTries(tx, userId),
  )
  const earlier = others.find((other) => other.key === key)
  if (earlier) {
    if (earlier.fingerprint !== fingerprint) {
      throw conflict('key_reused')
    }
    return { id: earlier.id, written: await resumeAttempt(tx, earlier, card) }
  }

  const id = newId()
  const standing = { payer, openAttempts: others, cardTries }
  const opening = await checkAndReserve(tx, id, request, standing).catch(asRefusedAttempt)
  const lapsesAt = addMs(tx.clock.now(), RESERVATION_MS)
  const attempt = { id, userId, key, fingerprint, lapsesAt, challengedStep: 0, ...opening }
  await pipelined(insertAttempt(tx, attempt), attempt.card && recordCardConsent(tx, userId, attempt.card, id))
  if (!attempt.intent) {
    return { id, written: [] }
  }

  const source = attempt.card ? { storesCard: true } : { token: payer.paymentCustomerId ?? undefined }
  const cardholder = { name: card?.name ?? fullName(caller), email: caller.email, phone: caller.phone }
  const withPayer = { ...attempt, userStatus: payer.status, userLicenseExpiry: payer.licenseExpiry }
  return { id, ...(await takeStep(tx, withPayer, attempt.intent, 0, { ...source, cardholder })) }
}
