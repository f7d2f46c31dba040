import { addMs, RESERVATION_MS, fullName, isBefore, type Period } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { createHash, randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { prepared, preparedAhead, together } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { attempts, type AttemptRow, type Intent, type Step } from '../../models/attempts'
import { slots } from '../../models/bookings'
import type { CardDetails } from '../../payment/processor'
import { newId } from '../../utils/ids'
import { conflict, found, invalid, Refusal } from '../../utils/refusal'
import { Accepted } from '../../utils/replies'
import type { Dependencies, Transaction } from '../dependencies'
import type { Caller } from '../sessions'
import {
  ABANDONED,
  bookingIdsOf,
  challengeUrlOf,
  findAttempt,
  findAttempts,
  hasLapsed,
  lapseAttempt,
  lockAttempt,
  lockPayer,
  refuseAttempt,
} from './attempts'
import { summariseCard, tokenise } from './cards'
import { writeOutcome } from './ledger'
import { carry, carryOn, settleBooking } from './settling'
import { placeholders } from './statements'
import { finishAttempt, writeStep, type PaidFor, type Progress } from './steps'
import { findLackingCard, takeWithToken, type Movement } from './turns'

const POLL_MS = 100
const POLLS = 60

interface Proposal {
  intent: Intent
  /** Those with no amount are left out. */
  steps: Omit<Step, 'id'>[]
  claim?: Period & { carId: string }
}

interface PaymentRequest {
  key: string
  /** Whatever makes this request differ from another. */
  subject: unknown[]
  card?: CardDetails
  validUntil?: Date
  /** Checks and prices the request, with the user locked. It writes nothing, and is called for a repeated key too. */
  propose(tx: Transaction): Promise<Proposal>
}

// Plain inserts that overlap can deadlock on the exclusion constraint. With this clause the loser simply gets no row.
const insertClaim = prepared('insert_claim', (db) =>
  db
    .insert(slots)
    .values(placeholders('id', 'carId', 'startAt', 'endAt'))
    .onConflictDoNothing()
    .returning({ id: slots.id }),
)

const insertAttempt = preparedAhead('insert_attempt', (db) =>
  db.insert(attempts).values({
    ...placeholders('id', 'userId', 'key', 'fingerprint', 'state', 'intent', 'card', 'refusal', 'lapsesAt'),
    steps: sql.placeholder('steps'),
  }),
)

const paysForTheSame = ({ state, intent }: AttemptRow, other: Intent) =>
  state === 'running' && intent?.purpose === other.purpose && intent.bookingId === other.bookingId

/** Everything that must be so before a card is touched. */
const admit = async (
  tx: Transaction,
  id: string,
  request: PaymentRequest,
  proposed: PromiseSettledResult<Proposal>,
  hasSavedCard: boolean,
  underWay: AttemptRow[],
) => {
  if (request.validUntil && isBefore(request.validUntil, tx.clock.now())) {
    throw conflict('request_expired')
  }
  const card = request.card ? summariseCard(tx, request.card) : null
  if (proposed.status === 'rejected') {
    throw proposed.reason
  }
  const { intent, claim } = proposed.value
  const steps = proposed.value.steps.filter((step) => step.amount > 0).map((step) => ({ ...step, id: randomUUID() }))
  if (steps.length > 0 && !card && !hasSavedCard) {
    throw invalid({ card: t('payments.cardMissing') })
  }
  if (underWay.some((other) => paysForTheSame(other, intent))) {
    throw conflict('in_progress')
  }
  for (const abandoned of underWay.filter((other) => other.state === 'challenge')) {
    await lapseAttempt(tx, abandoned)
  }
  if (claim && (await insertClaim(tx, { id, ...claim })).length === 0) {
    throw conflict('car_unavailable')
  }
  return { state: 'running', intent, steps, card, refusal: null } as const
}

/** A rule's refusal is the key's outcome for good. Bad input, or being asked to wait, leaves the key unused. */
const asOutcome = (error: unknown) => {
  if (!(error instanceof Refusal) || error.status !== 409 || error.body.code === 'in_progress') {
    throw error
  }
  return {
    state: 'refused' as const,
    intent: null,
    steps: [],
    card: null,
    refusal: { status: error.status, body: error.body },
  }
}

const waitsForCard = ({ state, card }: AttemptRow, given: CardDetails | undefined) =>
  state === 'running' && card !== null && given?.expiry === card.expiry && given.number.endsWith(card.last4)

const open = async (tx: Transaction, caller: Caller, request: PaymentRequest): Promise<Progress & { id: string }> => {
  const { key } = request
  const fingerprint = createHash('sha256').update(JSON.stringify(request.subject)).digest('base64url')
  const [payer, others, [proposed]] = await together(
    lockPayer(tx, caller.id),
    findAttempts(tx, caller.id, key),
    Promise.allSettled([request.propose(tx)]),
  )
  const first = others.find((other) => other.key === key)
  if (first) {
    if (first.fingerprint !== fingerprint) {
      throw conflict('key_reused')
    }
    // A card is stored nowhere. If the first request died before it had a token, this one carries on in its place.
    return {
      id: first.id,
      written: waitsForCard(first, request.card) && !hasLapsed(tx, first) ? await findLackingCard(tx, first.id) : [],
    }
  }

  const id = newId()
  const admitted = await admit(tx, id, request, proposed, payer.token !== null, others).catch(asOutcome)
  const attempt = {
    id,
    userId: caller.id,
    key,
    fingerprint,
    lapsesAt: addMs(tx.clock.now(), RESERVATION_MS),
    ...admitted,
  }
  await insertAttempt(tx, attempt)
  if (!attempt.intent) {
    return { id, written: [] }
  }
  const token = request.card ? undefined : (payer.token ?? undefined)
  const cardholder = {
    name: request.card?.name ?? fullName(caller),
    email: caller.email,
    phone: caller.phone,
    returnUrl: challengeUrlOf(tx, id),
  }
  const progress = await writeStep(tx, attempt, attempt.intent, 0, { token, cardholder })
  return {
    id,
    ...(progress ?? (await finishAttempt(tx, found([await lockAttempt(tx, id)]), attempt.intent, { token }))),
  }
}

/** A new card goes to the processor only once the slot is claimed. The first step cannot be sent until it has the token. */
const startWithCard = async (deps: Dependencies, attemptId: string, first: Movement, card: CardDetails) => {
  const token = await tokenise(deps, card).catch((refusal: Refusal) => refusal)
  if (token instanceof Refusal) {
    await deps.transaction(async (tx) => {
      const attempt = await lockAttempt(tx, attemptId)
      const stillUnsent = (await takeWithToken(tx, first.id, undefined)).length > 0
      if (
        stillUnsent &&
        (await writeOutcome(tx, first.id, { ...ABANDONED, message: token.body.message })) &&
        attempt?.state === 'running'
      ) {
        await refuseAttempt(tx, attempt, token)
      }
    })
    return undefined
  }
  const [taken] = await takeWithToken(deps, first.id, token)
  return taken && carry(deps, { nextStep: first.nextStep, ...taken }, { cvv: card.cvv })
}

/** Waits some seconds for an attempt to stop running, and meanwhile does whatever of its work is due. */
export const awaitAttempt = async (deps: Dependencies, id: string) => {
  for (let poll = 0; ; poll += 1) {
    const attempt = await findAttempt(deps, id)
    if (attempt?.state !== 'running' || poll === POLLS) {
      return attempt
    }
    await sleep(POLL_MS)
    await Promise.all(bookingIdsOf(attempt).map((bookingId) => settleBooking(deps, bookingId)))
  }
}

/** Pays for something once for each key. */
export const pay = async <Reply>(
  deps: Dependencies,
  caller: Caller,
  request: PaymentRequest,
  reply: (paidFor: PaidFor) => Promise<Reply>,
) => {
  const { id, ...opened } = await deps.transaction((tx) => open(tx, caller, request))
  const [first] = opened.written
  const paidFor = await (first && request.card ? startWithCard(deps, id, first, request.card) : carryOn(deps, opened))
  if (paidFor) {
    return reply(paidFor)
  }

  const attempt = await awaitAttempt(deps, id)
  if (attempt?.state === 'succeeded' && attempt.intent) {
    return reply(attempt.intent)
  }
  if (attempt?.state === 'challenge') {
    return new Accepted({ challengeUrl: challengeUrlOf(deps, id) })
  }
  throw attempt?.refusal ? new Refusal(attempt.refusal.status, attempt.refusal.body) : conflict('in_progress')
}
