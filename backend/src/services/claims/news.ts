import { formatInstant, formatMoney, type ClaimEvent } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { ClaimRow } from '../../models/claims'
import type { InvoiceRow } from '../../models/invoices'
import { getBookingView } from '../../queries/bookingViews'
import type { Transaction } from '../dependencies'
import { pushToRenter, queueEmail } from '../emails/outbox'
import type { HeldClaim } from './access'

/** What a person did to a claim. */
export interface Deed<Event = ClaimEvent> {
  event: Event
  reason: string
  /** Null when we dispute a claim on its renter's behalf. */
  byId: string | null
}

const whatFollows = ({ kind, state }: ClaimRow) =>
  kind === 'damage' && (state === 'open' || state === 'due') ? (`${state}Damage` as const) : state

/** One push and one email for each change: what happened, and what follows from it. */
export const tellRenter = async (tx: Transaction, { booking, claim }: HeldClaim, deed?: Deed, issued?: InvoiceRow) => {
  const { car } = await getBookingView(tx, booking.id)
  const amount = formatMoney(claim.amount)
  const values = { amount, what: t(`claims.what.${claim.kind}`), time: formatInstant(claim.answerBy) }
  const title = t(`claims.news.${deed?.event ?? (claim.state === 'paid' ? 'paid' : 'due')}`, values)
  const body = t(`claims.follows.${whatFollows(claim)}`, values)
  const refunded = issued?.kind === 'credit_note' && t('claims.credited', { amount: formatMoney(issued.total) })
  const evidence = deed?.event === 'opened' ? claim.photoKeys : []

  await pushToRenter(tx, booking, { title, body })
  await queueEmail(tx, booking.userId, {
    subject: title,
    heading: title,
    tone: claim.state === 'open' || claim.state === 'due' ? 'warning' : undefined,
    paragraphs: refunded ? [body, refunded] : [body],
    callout: deed && { label: t('claims.ourReason'), text: deed.reason },
    rows: [
      { label: t('payments.fields.car'), value: t('payments.car', { model: car.model, plate: car.plate }) },
      { label: t('payments.fields.start'), value: formatInstant(booking.startAt) },
      { label: t('payments.fields.end'), value: formatInstant(booking.actualEndAt ?? booking.endAt) },
    ],
    photos: evidence.map((imageKey, index) => ({ label: t('claims.photo', { number: index + 1 }), imageKey })),
    invoice: issued?.number,
  })
}
