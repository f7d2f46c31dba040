import { api, type Booking, type CardForm, type Me, type Order } from '@rental/contract'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { call } from '@/services/api'
import {
  paymentState,
  resumePayment,
  startPayment,
  type Payment,
  type PaymentOutcome,
  type PaymentPurpose,
} from '@/services/payment'
import { queryClient } from '@/services/queryClient'
import { forgetChoice } from '@/services/savedChoice'
import { storeBooking } from './bookings'
import { storeMe } from './me'

// These are not mutation hooks, because the query client would keep their variables, which include the card.

/** A payment changes many queries, and a refusal means that something on screen is out of date. */
const applyOutcome = (outcome: PaymentOutcome | null) => {
  if (outcome?.step === 'paid' && outcome.payment.purpose === 'booking') {
    void forgetChoice()
  }
  if (outcome) {
    void queryClient.invalidateQueries()
  }
  return outcome
}

type PaymentReply = Booking | Me | { challengeUrl: string }

const storeResult = (answer: PaymentReply) => {
  if ('challengeUrl' in answer) {
    return answer
  }
  if ('carId' in answer) {
    storeBooking(answer)
    return { bookingId: answer.id }
  }
  storeMe(answer)
  return { bookingId: null }
}

const pay = (purpose: PaymentPurpose, request: (payment: Payment) => Promise<PaymentReply>) =>
  startPayment(purpose, (payment) => request(payment).then(storeResult)).then(applyOutcome)

/** In each of these, the saved card pays when `card` is left out. */
export const payForBooking = (order: Order, expectedTotal: number, card?: CardForm) =>
  pay('booking', ({ key, validUntil }) =>
    call(api.book, { body: { ...order, expectedTotal, card, validUntil }, idempotencyKey: key }),
  )

export const payForExtension = (id: string, endAt: string, expectedTotal: number, card?: CardForm) =>
  pay('extension', ({ key, validUntil }) =>
    call(api.extend, { params: { id }, body: { endAt, expectedTotal, card, validUntil }, idempotencyKey: key }),
  )

export const approveDeposit = (id: string, card?: CardForm) =>
  pay('deposit', ({ key, validUntil }) =>
    call(api.approveDeposit, { params: { id }, body: { card, validUntil }, idempotencyKey: key }),
  )

export const payBalance = (expectedTotal: number, card?: CardForm) =>
  pay('balance', ({ key, validUntil }) =>
    call(api.payBalance, { body: { expectedTotal, card, validUntil }, idempotencyKey: key }),
  )

/** The one payment that is under way or just ended, which may have begun before the app last closed. */
export const usePaymentState = () => {
  useEffect(() => void resumePayment().then(applyOutcome), [])
  return useSyncExternalStore(paymentState.subscribe, paymentState.get)
}

export const replaceCard = (card: CardForm) => call(api.replaceCard, { body: { card } }).then(storeMe)

export const removeCard = () => call(api.removeCard).then(storeMe)

export const cancelBooking = (id: string, expectedRefund: number) =>
  call(api.cancel, { params: { id }, body: { expectedRefund } }).then(storeBooking)

/** The licence is one of the limits, so a newly approved one is asked about afresh. */
export const useExtensionLimit = (id: string, licenseExpiry: string | null) =>
  useQuery({
    queryKey: ['extensionLimit', id, licenseExpiry],
    queryFn: ({ signal }) => call(api.extensionLimit, { params: { id }, signal }),
    placeholderData: (previous) => previous,
  })
