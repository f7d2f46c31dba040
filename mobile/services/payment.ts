import AsyncStorage from '@react-native-async-storage/async-storage'
import { api, type RefusalBody } from '@rental/contract'
import { addMs, isBefore, SECOND_MS } from '@rental/rules'
import { randomUUID } from 'expo-crypto'
import { t } from '@/lang/i18n'
import { sleep } from '@/utils/sleep'
import { createStore } from '@/utils/store'
import { call } from './api'
import { ApiError, wasRefused } from './apiError'
import { serverNow } from './serverTime'
import { wipeAtSignOut } from './session'

const STORAGE_KEY = 'payment-under-way'
const VALID_MS = 45 * SECOND_MS
/** How long the server may take to record a request that arrived just before `validUntil`. */
const RECORDING_MS = 5 * SECOND_MS
const POLL_MS = SECOND_MS
const CLOSED_CHALLENGE_POLL_MS = 4 * SECOND_MS

export type PaymentPurpose = 'booking' | 'extension' | 'deposit' | 'balance'

/** What the phone saves of a payment. It has no card, so the outcome can be looked up but the request never resent. */
export interface Payment {
  purpose: PaymentPurpose
  key: string
  validUntil: string
}

export type PaymentOutcome =
  | { step: 'paid'; payment: Payment; bookingId: string | null }
  | { step: 'refused'; payment: Payment; refusal: RefusalBody }

export type PaymentState =
  | PaymentOutcome
  | { step: 'sending' | 'checking'; payment: Payment }
  | { step: 'challenge'; payment: Payment; url: string; open: boolean }

/** Makes the request. Resolves to the bank's 3-D Secure page, or to the booking that was paid for. */
export type SendPayment = (payment: Payment) => Promise<{ challengeUrl: string } | { bookingId: string | null }>

export const paymentState = createStore<PaymentState | null>(null)

/** While the outcome is unknown, a second payment could charge twice. A challenge that was closed may be replaced. */
export const blocksPaying = (state: PaymentState | null) =>
  state?.step === 'sending' || state?.step === 'checking' || (state?.step === 'challenge' && state.open)

const isCurrent = ({ key }: Payment) => paymentState.get()?.payment.key === key

const fetchPaymentState = async (payment: Payment): Promise<PaymentState | null> => {
  try {
    const { state, challengeUrl, bookingId, refusal } = await call(api.paymentAttempt, {
      params: { key: payment.key },
      retries: 0,
    })
    if (state === 'succeeded') {
      return { step: 'paid', payment, bookingId }
    }
    if (state === 'refused' && refusal) {
      return { step: 'refused', payment, refusal }
    }
    return state === 'challenge' && challengeUrl
      ? { step: 'challenge', payment, url: challengeUrl, open: true }
      : { step: 'checking', payment }
  } catch (error) {
    const neverArrived =
      error instanceof ApiError &&
      error.status === 404 &&
      isBefore(addMs(payment.validUntil, RECORDING_MS), serverNow())
    return neverArrived
      ? { step: 'refused', payment, refusal: { code: 'request_expired', message: t('booking.payment.neverArrived') } }
      : null
  }
}

const isOutcome = (state: PaymentState): state is PaymentOutcome => state.step === 'paid' || state.step === 'refused'

const sameChallenge = (shown: PaymentState | null, found: PaymentState) =>
  shown?.step === 'challenge' && found.step === 'challenge' && shown.url === found.url

/** Polls until there is an outcome. Returns null if another payment or a sign-out has replaced this one. */
const pollPayment = async (first: PaymentState): Promise<PaymentOutcome | null> => {
  const { payment } = first
  let found: PaymentState | null = first
  for (let asked = false; isCurrent(payment); asked = true) {
    if (found && !sameChallenge(paymentState.get(), found)) {
      paymentState.set(found)
    }
    if (found && isOutcome(found)) {
      // A failure is harmless: the next start only looks the payment up again.
      await AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined)
      return found
    }
    if (asked) {
      await sleep(blocksPaying(paymentState.get()) ? POLL_MS : CLOSED_CHALLENGE_POLL_MS)
    }
    found = await fetchPaymentState(payment)
  }
  return null
}

const sendOnce = async (payment: Payment, send: SendPayment): Promise<PaymentState> => {
  try {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(payment))
  } catch {
    return { step: 'refused', payment, refusal: { code: 'not_stored', message: t('booking.payment.notStored') } }
  }
  try {
    const answer = await send(payment)
    return 'challengeUrl' in answer
      ? { step: 'challenge', payment, url: answer.challengeUrl, open: true }
      : { step: 'paid', payment, ...answer }
  } catch (error) {
    return wasRefused(error) && error.code !== 'in_progress'
      ? { step: 'refused', payment, refusal: error.body }
      : { step: 'checking', payment }
  }
}

export const startPayment = async (purpose: PaymentPurpose, send: SendPayment) => {
  if (blocksPaying(paymentState.get())) {
    return null
  }
  const payment = { purpose, key: randomUUID(), validUntil: addMs(serverNow(), VALID_MS).toISOString() }
  paymentState.set({ step: 'sending', payment })
  return pollPayment(await sendOnce(payment, send))
}

/** Looks up the outcome of a payment that was under way when the app closed. */
export const resumePayment = async () => {
  const stored = await AsyncStorage.getItem(STORAGE_KEY)
  if (!stored || paymentState.get()) {
    return null
  }
  const checking = { step: 'checking', payment: JSON.parse(stored) as Payment } as const
  paymentState.set(checking)
  return pollPayment(checking)
}

export const showChallenge = (open: boolean) => {
  const state = paymentState.get()
  if (state?.step === 'challenge') {
    paymentState.set({ ...state, open })
  }
}

export const clearPaymentOutcome = () => {
  const state = paymentState.get()
  if (state && isOutcome(state)) {
    paymentState.set(null)
  }
}

wipeAtSignOut(() => {
  paymentState.set(null)
  return AsyncStorage.removeItem(STORAGE_KEY)
})
