import AsyncStorage from '@react-native-async-storage/async-storage'
import { api, type RefusalBody } from '@rental/contract'
import { addMs, isBefore, SECOND_MS } from '@rental/rules'
import { randomUUID } from 'expo-crypto'
import { t } from '@/lang/i18n'
import { createStore } from '@/utils/store'
import { call } from './api'
import { ApiError, hasRefusalCode, wasRefused } from './apiError'
import { askUntilKnown } from './askUntilKnown'
import { waitAsAsked } from './retryAfter'
import { serverNow } from './serverTime'
import { wipeAtSignOut } from './session'

// A payment is a write like any other: done, refused or not known yet. It adds the bank's page, and a short life.

const STORAGE_KEY = 'payment-under-way'
const VALID_MS = 45 * SECOND_MS
/** How long the server may take to record a request that arrived just before `validUntil`. */
const RECORDING_MS = 5 * SECOND_MS

/** What the phone saves of a payment. It has no card, so after a restart the outcome can only be looked up. */
export interface Payment {
  purpose: 'booking' | 'change' | 'extension' | 'deposit' | 'balance' | 'claim'
  /** Identifies what is paid for, so that a screen can tell its own payment from another. */
  subject: string
  /** The same in words, such as the car and its start. */
  name: string
  /** A new booking has none until it is paid for. */
  bookingId?: string
  key: string
  validUntil: string
}

type Outcome = { step: 'paid'; bookingId: string | null } | { step: 'refused'; refusal: RefusalBody }

type Progress =
  | Outcome
  | { step: 'sending' | 'checking' }
  /** `unapproved`: the renter closed the bank's page, and the server has said since that the bank still waits. */
  | { step: 'challenge' | 'unapproved'; url: string }

interface Watched {
  payment: Payment
  /** The first of the bank's pages. A payment can have one for the price and another for the deposit. */
  firstUrl?: string
  closedUrl?: string
  /** A later payment has taken its place. It shows again only if the bank approved it after all. */
  replaced?: boolean
}

export type PaymentState = Watched & Progress
export type PaymentOutcome = Watched & Outcome

/** Makes the request. Resolves to the bank's 3-D Secure page, or to the booking that was paid for. */
export type SendPayment = (payment: Payment) => Promise<{ challengeUrl: string } | { bookingId: string | null }>

/** The payments under way, and the outcomes that the renter has yet to see. */
export const payments = createStore<PaymentState[]>([])

export const isOutcome = (state: PaymentState): state is PaymentOutcome =>
  state.step === 'paid' || state.step === 'refused'

/** While the outcome is unknown, a second payment could charge twice. One that is `unapproved` may be replaced. */
export const blocksPaying = (state: PaymentState) => !isOutcome(state) && state.step !== 'unapproved'

const stateOf = (key: string) => payments.get().find(({ payment }) => payment.key === key)

/** Answers whether the phone could store them. */
const save = (states: PaymentState[]) => {
  payments.set(states)
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(states)).then(
    () => true,
    () => false,
  )
}

/** With null, the payment is forgotten. */
const update = (key: string, next: PaymentState | null) => {
  if (JSON.stringify(next) !== JSON.stringify(stateOf(key))) {
    void save(payments.get().flatMap((state) => (state.payment.key === key ? (next ?? []) : state)))
  }
}

const CHECKING = { step: 'checking' } as const

const sendOnce = async (payment: Payment, send: SendPayment): Promise<Progress> => {
  try {
    const answer = await send(payment)
    return 'challengeUrl' in answer ? { step: 'challenge', url: answer.challengeUrl } : { step: 'paid', ...answer }
  } catch (error) {
    await waitAsAsked(error)
    const stillRunning = hasRefusalCode(error, 'in_progress') && !error.body.otherPayment
    return wasRefused(error) && !stillRunning ? { step: 'refused', refusal: error.body } : CHECKING
  }
}

/** Null when the server cannot be asked. A request that has not arrived is sent again while it is still valid. */
const lookUp = async (payment: Payment, send?: SendPayment): Promise<Progress | null> => {
  // Judged before asking, as an answer can be minutes old when it arrives.
  const expired = isBefore(addMs(payment.validUntil, RECORDING_MS), serverNow())
  try {
    const params = { key: payment.key }
    const { state, challengeUrl, bookingId, refusal } = await call(api.paymentAttempt, { params, retries: 0 })
    if (state === 'succeeded') {
      return { step: 'paid', bookingId }
    }
    if (state === 'refused' && refusal) {
      return { step: 'refused', refusal }
    }
    return state === 'challenge' && challengeUrl ? { step: 'challenge', url: challengeUrl } : CHECKING
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 404) {
      await waitAsAsked(error)
      return null
    }
    if (expired) {
      return { step: 'refused', refusal: { code: 'request_expired', message: t('booking.payment.neverArrived') } }
    }
    return send && isBefore(serverNow(), payment.validUntil) ? sendOnce(payment, send) : CHECKING
  }
}

/** `asked` is the state in which the server was asked, and `state` the one in which its answer arrived. */
const advance = (asked: PaymentState, state: PaymentState, found: Progress | null): PaymentState | null => {
  const { payment, firstUrl, closedUrl, replaced } = state
  const watched = { payment, firstUrl, closedUrl }
  if (found?.step === 'paid') {
    const bookingId = (payment.purpose === 'booking' && found.bookingId) || payment.bookingId
    return { ...found, payment: { ...payment, bookingId } }
  }
  if (found?.step === 'refused') {
    return replaced ? null : { ...found, payment }
  }
  if (found?.step === 'challenge' && found.url !== closedUrl) {
    return { ...watched, ...found, firstUrl: firstUrl ?? found.url }
  }
  // The renter may have passed just before closing the page, so only an answer asked for since then counts.
  if (found?.step === 'challenge' && asked.closedUrl === closedUrl) {
    return { ...watched, ...found, step: 'unapproved', replaced }
  }
  return !found && (replaced || state.step === 'challenge') ? state : { ...watched, ...CHECKING }
}

/** Resolves to null if another payment or a sign-out has replaced this one. */
const follow = (key: string, send?: SendPayment) =>
  askUntilKnown<PaymentOutcome | null>(async () => {
    const asked = stateOf(key)
    if (!asked) {
      return null
    }
    const found = await (send && asked.step === 'sending' ? sendOnce(asked.payment, send) : lookUp(asked.payment, send))
    const state = stateOf(key)
    if (!state) {
      return null
    }
    const next = advance(asked, state, found)
    update(key, next)
    return next === null || isOutcome(next) ? next : undefined
  }, SECOND_MS)

export const startPayment = async (about: Omit<Payment, 'key' | 'validUntil'>, send: SendPayment) => {
  if (payments.get().some(blocksPaying)) {
    return null
  }
  const payment = { ...about, key: randomUUID(), validUntil: addMs(serverNow(), VALID_MS).toISOString() }
  const others = payments
    .get()
    .filter((state) => !isOutcome(state) || state.payment.subject !== about.subject)
    .map((state) => ({ ...state, replaced: state.step === 'unapproved' }))
  if (await save([...others, { step: 'sending', payment }])) {
    return follow(payment.key, send)
  }
  const refusal: RefusalBody = { code: 'not_stored', message: t('booking.payment.notStored') }
  const outcome: PaymentOutcome = { step: 'refused', payment, refusal }
  update(payment.key, outcome)
  return outcome
}

/** The previous release saved one payment, with no subject or name. */
type Saved = PaymentState[] | Omit<Payment, 'subject' | 'name'>

const readSaved = async (): Promise<PaymentState[]> => {
  const saved = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as Saved
  return Array.isArray(saved)
    ? saved.map((state) => (isOutcome(state) || state.replaced ? state : { ...state, ...CHECKING }))
    : [{ ...CHECKING, payment: { ...saved, subject: saved.key, name: t('booking.payment.earlier') } }]
}

let resumed = false

/** Brings back what was saved when the app closed, and looks up the outcomes that were not known. */
export const resumePayments = async (onOutcome: (outcome: PaymentOutcome | null) => unknown) => {
  if (resumed) {
    return
  }
  resumed = true
  const saved = (await readSaved().catch(() => [])).filter(({ payment }) => !stateOf(payment.key))
  payments.set([...saved, ...payments.get()])
  await Promise.all(
    saved.filter((state) => !isOutcome(state)).map(({ payment }) => follow(payment.key).then(onOutcome)),
  )
}

export const closeChallenge = (key: string) => {
  const state = stateOf(key)
  if (state?.step === 'challenge') {
    update(key, { ...state, ...CHECKING, closedUrl: state.url })
  }
}

export const reopenChallenge = (key: string) => {
  const state = stateOf(key)
  if (state?.step === 'unapproved') {
    update(key, { ...state, step: 'challenge', closedUrl: undefined })
  }
}

export const dismissOutcomes = (matches: (payment: Payment) => boolean) => {
  const kept = payments.get().filter((state) => !isOutcome(state) || !matches(state.payment))
  if (kept.length < payments.get().length) {
    void save(kept)
  }
}

wipeAtSignOut(() => {
  resumed = false
  payments.set([])
  return AsyncStorage.removeItem(STORAGE_KEY)
})
