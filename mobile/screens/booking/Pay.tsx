import { terms as termsSchema, type CardForm } from '@rental/contract'
import { deferredHoldAt, formatMoney, formatTime, priceRental } from '@rental/rules'
import { useState } from 'react'
import Card from '@/components/Card'
import type { Routes, ScreenProps } from '@/config/routes'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import { payForBooking } from '@/queries/payments'
import { clearPaymentOutcome } from '@/services/payment'
import { moveToSoonestStart, startIsStale, type Times } from '@/utils/rentalTimes'
import LegalSentence from '../common/LegalSentence'
import Breakdown from './Breakdown'
import DepositRow from './DepositRow'
import LaterCharges from './offer/LaterCharges'
import TripCard from './offer/TripCard'
import { useOffer, type Offer } from './offer/useOffer'
import PaymentScreen from './payment/PaymentScreen'
import type { RefusalAdvice } from './payment/PaymentStatus'

interface CheckoutProps {
  params: Routes['Pay']
  offer: Offer
}

const Checkout = ({ params, offer }: CheckoutProps) => {
  const navigation = useAppNavigation()
  const now = useNow()
  const holdDays = useOperator().data?.holdDays
  const [terms, setTerms] = useState(offer.terms)
  const [oldTotal, setOldTotal] = useState(0)
  const [times, setTimes] = useState<Times>({ startAt: params.startAt, endAt: params.endAt })
  const { total } = priceRental(terms, times)

  const pay = async (card?: CardForm) => {
    const extras = terms.extras.map(({ extraId, qty }) => ({ extraId, qty }))
    const outcome = await payForBooking(
      { carId: params.carId, protectionPlanId: offer.plan.id, extras, ...times },
      total,
      card,
    )
    const newTerms = outcome?.step === 'refused' && termsSchema.safeParse(outcome.refusal.terms).data
    if (newTerms) {
      setOldTotal(total)
      setTerms(newTerms)
    }
    return outcome
  }

  const advice: RefusalAdvice = {
    price_changed: {
      message: t('booking.pay.priceChanged', { old: formatMoney(oldTotal), amount: formatMoney(total) }),
    },
    car_unavailable: {
      action: {
        label: t('booking.pay.otherCar'),
        onPress: () => navigation.popTo('Station', { stationId: params.stationId }),
      },
    },
  }

  const moved = moveToSoonestStart(times, now)
  const startTimes = { old: formatTime(times.startAt), time: formatTime(moved.startAt) }
  const moveStart = {
    message: t('booking.pay.stale', startTimes),
    label: t('booking.pay.moveStart', startTimes),
    onPress: () => {
      clearPaymentOutcome()
      setTimes(moved)
    },
  }

  const showBooking = (bookingId: string | null) => {
    const home = { name: 'Home' } as const
    const detail = bookingId && ({ name: 'BookingDetail', params: { bookingId, justPaid: true } } as const)
    navigation.reset({ routes: detail ? [home, detail] : [home] })
  }

  const holdAt = holdDays === undefined ? null : deferredHoldAt(times.startAt, now, holdDays)

  return (
    <PaymentScreen
      label={t('booking.pay.confirm', { amount: formatMoney(total) })}
      note={terms.plan.deposit > 0 && t('booking.pay.plusDeposit', { amount: formatMoney(terms.plan.deposit) })}
      agreement={<LegalSentence occasion="booking" />}
      pay={pay}
      onPaid={showBooking}
      advice={advice}
      consent={startIsStale(times, now) ? moveStart : undefined}
      summary={<TripCard car={offer.car} stationName={offer.stationName} times={times} />}
    >
      <Card title={t('booking.price.title')}>
        <Breakdown terms={terms} times={times} />
      </Card>
      <Card>
        <DepositRow amount={terms.plan.deposit} state={holdAt ? 'scheduled' : 'now'} dueAt={holdAt} />
      </Card>
      <LaterCharges terms={terms} times={times} now={now} />
    </PaymentScreen>
  )
}

const Pay = ({ route: { params } }: ScreenProps<'Pay'>) => {
  const { offer, fallback } = useOffer(params)
  // Frozen, so that a refetch cannot change the price as the renter taps Pay. Only a `price_changed` refusal can.
  const [frozenOffer, setFrozenOffer] = useState(offer)
  if (offer && !frozenOffer) {
    setFrozenOffer(offer)
  }
  return frozenOffer ? <Checkout params={params} offer={frozenOffer} /> : fallback
}

export default Pay
