import { addMs, attemptLapsed, fullName, RESERVATION_MS } from '@rental/rules'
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
import { challengeUrlOf, lapseAttempt, type Proposal } from './attempts'
import { summariseCard } from './cards'
import { finishAttempt, writeStep, type FollowUp } from './steps'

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

const paysForTheSame = ({ state, intent }: AttemptRow, other: Intent) =>
  state === 'running' && intent?.purpose === other.purpose && intent.bookingId === other.bookingId

/** Checks everything that must be so before a card is touched, and reserves the slot. */
const checkAndReserve = async (
  tx: Transaction,
  attemptId: string,
  request: PaymentRequest,
  payer: UserRow,
  openAttempts: AttemptRow[],
): Promise<Opening> => {
  refuseIfExpired(request.validUntil, tx.clock.now())
  const card = request.card ? summariseCard(tx, request.card) : null
  const proposal = await request.propose(tx)
  const { intent, reservation } = proposal
  const steps = proposal.steps.filter((step) => step.amount > 0).map((step) => ({ ...step, id: randomUUID() }))
  if (steps.length > 0 && !card && payer.paymentCustomerId === null) {
    throw invalid({ card: t('payments.cardMissing') })
  }
  if (openAttempts.some((other) => paysForTheSame(other, intent))) {
    throw conflict('in_progress')
  }
  for (const leftAtChallenge of openAttempts.filter((other) => other.state === 'challenge')) {
    await lapseAttempt(tx, leftAtChallenge)
  }
  if (reservation && !(await insertReservation(tx, { id: attemptId, ...reservation }))) {
    throw conflict('car_unavailable')
  }
  return { state: 'running', intent, steps, card, refusal: null }
}

/** A rule's refusal is stored as the key's outcome. Bad input, or being asked to wait, leaves the key unused. */
const asRefusedAttempt = (error: unknown): Opening => {
  if (!(error instanceof Refusal) || error.status !== 409 || error.body.code === 'in_progress') {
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
  const [payer, others] = await pipelined(userForUpdate(tx, userId), listAttempts(tx, { userId, key }))
  const earlier = others.find((other) => other.key === key)
  if (earlier) {
    if (earlier.fingerprint !== fingerprint) {
      throw conflict('key_reused')
    }
    return { id: earlier.id, written: await resumeAttempt(tx, earlier, card) }
  }

  const id = newId()
  const opening = await checkAndReserve(tx, id, request, payer, others).catch(asRefusedAttempt)
  const attempt = { id, userId, key, fingerprint, lapsesAt: addMs(tx.clock.now(), RESERVATION_MS), ...opening }
  await insertAttempt(tx, attempt)
  const { intent } = attempt
  if (!intent) {
    return { id, written: [] }
  }

  const token = card ? undefined : (payer.paymentCustomerId ?? undefined)
  const [firstStep] = attempt.steps
  if (!firstStep) {
    const withPayer = { ...attempt, userStatus: payer.status, userLicenseExpiry: payer.licenseExpiry }
    return { id, ...(await finishAttempt(tx, withPayer, intent, { token })) }
  }
  const { email, phone } = caller
  const cardholder = { name: card?.name ?? fullName(caller), email, phone, returnUrl: challengeUrlOf(tx, id) }
  return { id, ...(await writeStep(tx, id, intent, firstStep, { token, cardholder })) }
}
