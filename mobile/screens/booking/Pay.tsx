import { newOffer, type Booking, type CardForm } from '@rental/contract'
import {
  formatMoney,
  formatTime,
  hasFreeCancellation,
  msBetween,
  priceRental,
  termsDigest,
  type ClaimPrices,
} from '@rental/rules'
import { useState } from 'react'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { Routes, ScreenProps } from '@/config/routes'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import { payForBooking, payForChange, subjectOf } from '@/queries/payments'
import { moveToSoonestStart, startIsStale } from '@/utils/rentalTimes'
import { bookingChanges, termChanges, type Difference, type Sale } from '@/utils/termChanges'
import { toast } from '@/utils/toast'
import LegalSentence from '../common/LegalSentence'
import Breakdown from './Breakdown'
import { directionOf } from './change/describeDue'
import WithChangedBooking from './change/WithChangedBooking'
import DepositRow from './DepositRow'
import ChoiceChanges from './offer/ChoiceChanges'
import { describeDeposit } from './offer/describeDeposit'
import Differences from './offer/Differences'
import LaterCharges from './offer/LaterCharges'
import TripCard from './offer/TripCard'
import { useOffer, type Offer } from './offer/useOffer'
import { useOwnBookingAdvice } from './offer/useOwnBookingAdvice'
import PaymentScreen from './payment/PaymentScreen'
import type { RefusalAdvice } from './payment/PaymentNotice'
import { useShowBooking } from './useShowBooking'

interface CheckoutProps {
  params: Routes['Pay']
  /** The booking that is being changed. */
  booking: Booking | undefined
}

interface OnOffer {
  offer: Offer
  operator: { holdDays: number; claimPrices?: ClaimPrices }
}

const Checkout = ({ params, booking, offer, operator: { holdDays, claimPrices } }: CheckoutProps & OnOffer) => {
  const navigation = useAppNavigation()
  const showBooking = useShowBooking()
  const now = useNow()
  const [sale, setSale] = useState<Sale>({
    ...offer,
    // A change keeps the claim prices that its booking was sold with.
    terms: booking ? offer.terms : { ...offer.terms, claimPrices },
    startAt: params.startAt,
    endAt: params.endAt,
  })
  const [paid, setPaid] = useState(booking?.quotedTotal ?? 0)
  const [newTerms, setNewTerms] = useState<Difference[]>([])
  const { terms, car, station } = sale
  const times = { startAt: sale.startAt, endAt: sale.endAt }
  const { total, notRefunded } = priceRental(terms, times)
  const due = total - paid
  const amount = formatMoney(Math.abs(due))
  const deposit = describeDeposit(sale, booking, now, holdDays)
  const subject = subjectOf.order(params)

  const pay = async (card?: CardForm) => {
    const body = {
      carId: params.carId,
      protectionPlanId: offer.plan.id,
      extras: terms.extras.map(({ extraId, qty }) => ({ extraId, qty })),
      ...times,
      expectedTotal: total,
      termsDigest: termsDigest(sale),
      card,
    }
    const order = { subject, model: car.model }
    const outcome = await (booking
      ? payForChange(booking.id, order, { ...body, expectedDue: due })
      : payForBooking(order, body))
    const onSale = outcome?.step === 'refused' && newOffer.safeParse(outcome.refusal).data
    if (onSale) {
      const { quote, ...changed } = onSale
      setNewTerms(termChanges(sale, { ...sale, ...changed }))
      setSale({ ...sale, ...changed })
      setPaid(quote.total - (quote.due ?? quote.total))
    }
    return outcome
  }

  const ownBooking = useOwnBookingAdvice({ ...params, ...times })
  const advice: RefusalAdvice = {
    price_changed: { message: t(newTerms.length > 0 ? 'booking.pay.termsChanged' : 'booking.pay.priceChanged') },
    own_overlap: ownBooking,
    extend_instead: ownBooking,
    car_unavailable: {
      action: {
        label: t('booking.pay.otherCar'),
        onPress: () => navigation.popTo('Station', { stationId: params.stationId }, { merge: true }),
      },
    },
  }

  const keepsStart = booking && msBetween(booking.startAt, times.startAt) === 0
  const moved = moveToSoonestStart(times, now)
  const startTimes = { old: formatTime(times.startAt), time: formatTime(moved.startAt) }
  const moveStart = {
    message: t('booking.pay.stale', startTimes),
    label: t('booking.pay.moveStart', startTimes),
    onPress: () => setSale({ ...sale, ...moved }),
  }

  const summary = (
    <>
      <ChoiceChanges wanted={params} offer={offer} />
      <Differences urgent title={t('booking.pay.newTerms')} differences={newTerms} />
      <TripCard car={car} stationName={station.name} times={times} />
      {booking && <Differences title={t('booking.change.what')} differences={bookingChanges(booking, sale)} />}
      <Notice icon="schedule" message={Boolean(notRefunded) && t('booking.change.noRefund')} />
    </>
  )

  return (
    <PaymentScreen
      subject={subject}
      label={t(booking ? `booking.change.confirm.${directionOf(due)}` : 'booking.pay.confirm', { amount })}
      note={deposit.note}
      agreement={<LegalSentence occasion="booking" />}
      needsCard={!booking || due > 0 || deposit.row.state === 'now'}
      laterUse={{ holdAt: deposit.row.dueAt, endAt: times.endAt }}
      pay={pay}
      onPaid={(bookingId) => {
        if (booking) {
          toast(t(due < 0 ? 'booking.change.refunded' : 'booking.payment.paid.change', { amount }))
        }
        showBooking({ bookingId, justPaid: !booking })
      }}
      advice={advice}
      consent={!keepsStart && startIsStale(times, now) ? moveStart : undefined}
      summary={summary}
    >
      <Card title={t('booking.price.title')}>
        <Breakdown terms={terms} times={times} totalLabel={booking && t('booking.extend.newTotal')} />
        {booking && <KeyValue label={t('booking.extend.alreadyPaid')} value={formatMoney(-paid)} />}
        {booking && (
          <KeyValue strong label={t(due < 0 ? 'booking.change.back' : 'booking.extend.toPay')} value={amount} />
        )}
      </Card>
      <Card>
        <DepositRow {...deposit.row} />
      </Card>
      <LaterCharges
        terms={terms}
        times={times}
        now={now}
        freeCancellationOver={booking !== undefined && !hasFreeCancellation(booking, now)}
      />
    </PaymentScreen>
  )
}

const FrozenOffer = ({ params, booking }: CheckoutProps) => {
  const { offer, fallback } = useOffer(params, { booking })
  const operator = useOperator()
  // Frozen, so that a refetch cannot change the price as the renter taps Pay. Only a `price_changed` refusal can.
  const [frozenOffer, setFrozenOffer] = useState(offer)
  if (offer && !frozenOffer) {
    setFrozenOffer(offer)
  }
  return frozenOffer && operator.data ? (
    <Checkout params={params} booking={booking} offer={frozenOffer} operator={operator.data} />
  ) : (
    <Screen>{fallback ?? <QueryState query={operator} />}</Screen>
  )
}

const Pay = ({ route: { params } }: ScreenProps<'Pay'>) => {
  useTitle(t(params.changing ? 'booking.change.title' : 'booking.pay.title'))
  return (
    <WithChangedBooking id={params.changing}>
      {(booking) => <FrozenOffer params={params} booking={booking} />}
    </WithChangedBooking>
  )
}

export default Pay
