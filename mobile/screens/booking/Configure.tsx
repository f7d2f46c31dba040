import type { Booking } from '@rental/contract'
import { formatMoney, formatNumber, priceRental, rateWithVat } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Stepper from '@/components/Stepper'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useOptionalMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { subjectOf, usePayments } from '@/queries/payments'
import { keepInOrderDraft, orderDraft } from '@/services/orderDraft'
import type { Payment } from '@/services/payment'
import { savedChoice } from '@/services/savedChoice'
import { choiceOf, timesOf } from '@/utils/rentalTimes'
import SupportLine from '../common/SupportLine'
import Breakdown from './Breakdown'
import WithChangedBooking from './change/WithChangedBooking'
import { optionsOf } from './offer/bookedOptions'
import ChoiceChanges from './offer/ChoiceChanges'
import ContinueBar from './offer/ContinueBar'
import PlanCard from './offer/PlanCard'
import TakenNotice from './offer/TakenNotice'
import TripCard from './offer/TripCard'
import { useOffer } from './offer/useOffer'
import PaymentNotices from './payment/PaymentNotices'

/** The plan and extras go along to another car: those just chosen, or else the booking's or the saved choice's. */
const openingOptions = (stationId: string, booking: Booking | undefined) => {
  const { options } = orderDraft()
  if (options && options.changing === booking?.id) {
    return options
  }
  if (booking) {
    return optionsOf(booking)
  }
  const choice = savedChoice.get()
  return choice?.stationId === stationId ? choice : undefined
}

const Options = ({ navigation, route: { params }, booking }: ScreenProps<'Configure'> & { booking?: Booking }) => {
  const { stationId, carId, startAt, endAt, changing, reopened, missedStartAt } = params
  const me = useOptionalMe()
  const payments = usePayments()
  const [chosen, setChosen] = useState(() => openingOptions(stationId, booking))
  const wanted = { stationId, carId, protectionPlanId: chosen?.protectionPlanId, quantities: chosen?.quantities ?? {} }
  const { offer, fallback } = useOffer(wanted, { checkFor: reopened ? choiceOf(params) : undefined, booking })
  const isThisOrder = ({ subject }: Payment) => subject === subjectOf.order(params)
  const paymentNotices = <PaymentNotices only={isThisOrder} />
  if (!offer) {
    return (
      <Screen>
        {paymentNotices}
        {fallback}
      </Screen>
    )
  }
  // The plan that is shown as selected counts as chosen, so that its withdrawal is told like any other's.
  if (!chosen) {
    setChosen({ protectionPlanId: offer.plan.id, quantities: {} })
  }

  const { car, taken, station, plans, extras, plan, terms } = offer
  const stationName = station.name
  const quote = priceRental(terms, params)
  const onOffer = Object.fromEntries(extras.map(({ id, qty }) => [id, qty]))
  const options = { protectionPlanId: plan.id, quantities: onOffer }
  const order = { stationId, carId, startAt, endAt, changing, ...options }

  const choose = (change: Partial<typeof options>) => {
    const next = { ...(chosen ?? options), ...change }
    setChosen(next)
    keepInOrderDraft({ options: { ...next, changing } })
  }

  const moveTo = (start: string) =>
    navigation.setParams({ ...timesOf({ ...choiceOf(params), startAt: start }, start), missedStartAt: undefined })

  const nextStep = taken ? (
    <TakenNotice car={taken} onMoveTo={moveTo} onOtherCar={() => navigation.goBack()} />
  ) : (
    <ContinueBar choice={{ ...order, model: car.model, stationName }} total={quote.total} booking={booking} />
  )

  const footer = (
    <>
      {paymentNotices}
      {!payments.some(({ step, payment }) => step === 'paid' && isThisOrder(payment)) && nextStep}
    </>
  )

  return (
    <Screen footer={footer}>
      <ChoiceChanges wanted={wanted} offer={offer} missedStartAt={missedStartAt} />
      <TripCard car={car} stationName={stationName} times={params} />
      <View>
        <Text variant="heading">{t('booking.configure.protection')}</Text>
        <Text variant="small" color="soft">
          {t('booking.configure.deductibleMeans')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('booking.configure.protection')} style={styles.plans}>
        {plans.map((each) => (
          <PlanCard
            key={each.id}
            plan={each}
            selected={each.id === plan.id}
            onPress={() => choose({ protectionPlanId: each.id })}
          />
        ))}
      </View>
      <Card title={t('booking.configure.extras')}>
        {extras.map(({ id, label, unitPrice, perDay, qty, maxQty }) => (
          <Row
            key={id}
            title={label}
            detail={t(perDay ? 'booking.configure.eachPerDay' : 'booking.configure.each', {
              amount: formatMoney(rateWithVat(unitPrice)),
            })}
            end={
              <Stepper
                label={label}
                value={qty}
                max={maxQty}
                onChange={(count) => choose({ quantities: { ...onOffer, [id]: count } })}
              />
            }
          />
        ))}
        <Text variant="small" color="soft">
          {t('booking.configure.allowance', {
            km: formatNumber(quote.kmAllowed),
            rate: formatMoney(rateWithVat(car.extraKmRate)),
          })}
        </Text>
      </Card>
      <Card title={t('booking.price.title')}>
        <Breakdown terms={terms} times={params} />
      </Card>
      {!me && <SupportLine />}
    </Screen>
  )
}

const Configure = (props: ScreenProps<'Configure'>) => (
  <WithChangedBooking id={props.route.params.changing}>
    {(booking) => <Options {...props} booking={booking} />}
  </WithChangedBooking>
)

const styles = StyleSheet.create({
  plans: { gap: 10 },
})

export default Configure
