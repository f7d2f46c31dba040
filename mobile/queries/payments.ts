import { api, type Booking, type CardForm, type Claim, type Me, type OnWire } from '@rental/contract'
import { formatInstant, formatMoney } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import type { Routes } from '@/config/routes'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { payments, resumePayments, startPayment, type Payment, type PaymentOutcome } from '@/services/payment'
import { queryClient } from '@/services/queryClient'
import { forgetChoice } from '@/services/savedChoice'
import { write } from '@/services/writes'
import { storeBooking } from './bookings'
import { storeClaim } from './claims'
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

type PaymentReply = Booking | Claim | Me | { challengeUrl: string }

const storeResult = (answer: PaymentReply) => {
  if ('challengeUrl' in answer) {
    return answer
  }
  if ('carId' in answer) {
    storeBooking(answer)
    return { bookingId: answer.id }
  }
  if ('kind' in answer) {
    storeClaim(answer)
  } else {
    storeMe(answer)
  }
  return { bookingId: null }
}

const pay = (about: Parameters<typeof startPayment>[0], request: (payment: Payment) => Promise<PaymentReply>) =>
  startPayment(about, (payment) => request(payment).then(storeResult)).then(applyOutcome)

export const subjectOf = {
  order: ({ carId, startAt, endAt, changing }: Routes['Configure']) =>
    ['order', carId, startAt, endAt, changing].join(),
  extension: (bookingId: string) => `extension,${bookingId}`,
  deposit: (bookingId: string) => `deposit,${bookingId}`,
  balance: () => 'balance',
  claim: (claimId: string) => `claim,${claimId}`,
}

interface NamedOrder {
  subject: string
  model: string
}

const aboutOrder = ({ subject, model }: NamedOrder, startAt: string) => ({
  subject,
  name: t('booking.payment.carFrom', { model, time: formatInstant(startAt) }),
})

/** In each of these, the saved card pays when `card` is left out. */
export const payForBooking = (order: NamedOrder, body: OnWire<typeof api.book, 'body'>) =>
  pay({ purpose: 'booking', ...aboutOrder(order, body.startAt) }, ({ key, validUntil }) =>
    call(api.book, { body: { ...body, validUntil }, idempotencyKey: key }),
  )

export const payForChange = (id: string, order: NamedOrder, body: OnWire<typeof api.change, 'body'>) =>
  pay({ purpose: 'change', bookingId: id, ...aboutOrder(order, body.startAt) }, ({ key, validUntil }) =>
    call(api.change, { params: { id }, body: { ...body, validUntil }, idempotencyKey: key }),
  )

export const payForExtension = ({ id, car }: Booking, endAt: string, expectedTotal: number, card?: CardForm) => {
  const name = t('booking.payment.carUntil', { model: car.model, time: formatInstant(endAt) })
  return pay({ purpose: 'extension', bookingId: id, subject: subjectOf.extension(id), name }, ({ key, validUntil }) =>
    call(api.extend, { params: { id }, body: { endAt, expectedTotal, card, validUntil }, idempotencyKey: key }),
  )
}

export const approveDeposit = ({ id, car, startAt }: Booking, card?: CardForm) => {
  const about = aboutOrder({ subject: subjectOf.deposit(id), model: car.model }, startAt)
  return pay({ purpose: 'deposit', bookingId: id, ...about }, ({ key, validUntil }) =>
    call(api.approveDeposit, { params: { id }, body: { card, validUntil }, idempotencyKey: key }),
  )
}

export const payBalance = (expectedTotal: number, card?: CardForm) => {
  const name = t('booking.payment.balanceOf', { amount: formatMoney(expectedTotal) })
  return pay({ purpose: 'balance', subject: subjectOf.balance(), name }, ({ key, validUntil }) =>
    call(api.payBalance, { body: { expectedTotal, card, validUntil }, idempotencyKey: key }),
  )
}

export const payClaim = ({ id, kind, amount }: Claim, card?: CardForm) => {
  const name = t('renter.claims.named', { kind: t(`renter.claims.kinds.${kind}`), amount: formatMoney(amount) })
  return pay({ purpose: 'claim', subject: subjectOf.claim(id), name }, ({ key, validUntil }) =>
    call(api.payClaim, { params: { id }, body: { expectedTotal: amount, card, validUntil }, idempotencyKey: key }),
  )
}

/** The payments that are under way or have just ended, which may have begun before the app last closed. */
export const usePayments = () => {
  useEffect(() => void resumePayments(applyOutcome), [])
  return useSyncExternalStore(payments.subscribe, payments.get).filter(({ replaced }) => !replaced)
}

export const replaceCard = (card: CardForm) =>
  write(api.replaceCard, { name: t('booking.savedCard.save'), body: { card } }).then(storeMe)

export const removeCard = () => write(api.removeCard, { name: t('booking.savedCard.remove') }).then(storeMe)

/** The licence is one of the limits, so a newly approved one is asked about afresh. */
export const useExtensionLimit = (id: string, licenseExpiry: string | null) =>
  useQuery({
    queryKey: ['extensionLimit', id, licenseExpiry],
    queryFn: ({ signal }) => call(api.extensionLimit, { params: { id }, signal }),
    placeholderData: (previous) => previous,
  })
