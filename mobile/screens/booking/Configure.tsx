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
import { savedChoice } from '@/services/savedChoice'
import { choiceOf, timesOf } from '@/utils/rentalTimes'
import SupportLine from '../common/SupportLine'
import Breakdown from './Breakdown'
import ChoiceChanges from './offer/ChoiceChanges'
import ContinueBar from './offer/ContinueBar'
import PlanCard from './offer/PlanCard'
import TakenNotice from './offer/TakenNotice'
import TripCard from './offer/TripCard'
import { useOffer } from './offer/useOffer'

/** The saved plan and extras also go with another car or time at that station, as when the saved car is taken. */
const savedOptionsAt = (stationId: string) => {
  const choice = savedChoice.get()
  return choice?.stationId === stationId ? choice : undefined
}

const Configure = ({ navigation, route: { params } }: ScreenProps<'Configure'>) => {
  const { stationId, carId, startAt, endAt, reopened, missedStartAt } = params
  const me = useOptionalMe()
  const [protectionPlanId, setProtectionPlanId] = useState(savedOptionsAt(stationId)?.protectionPlanId)
  const [quantities, setQuantities] = useState(savedOptionsAt(stationId)?.quantities ?? {})
  const wanted = { stationId, carId, protectionPlanId, quantities }
  const { offer, fallback } = useOffer(wanted, reopened ? choiceOf(params) : undefined)
  if (!offer) {
    return fallback
  }

  const { car, taken, stationName, plans, extras, plan, terms } = offer
  const quote = priceRental(terms, params)
  const onOffer = Object.fromEntries(extras.map(({ id, qty }) => [id, qty]))
  const order = { stationId, carId, startAt, endAt, protectionPlanId: plan.id, quantities: onOffer }

  const moveTo = (start: string) =>
    navigation.setParams({ ...timesOf({ ...choiceOf(params), startAt: start }, start), missedStartAt: undefined })

  const footer = taken ? (
    <TakenNotice car={taken} onMoveTo={moveTo} onOtherCar={() => navigation.goBack()} />
  ) : (
    <ContinueBar choice={{ ...order, model: car.model, stationName }} total={quote.total} />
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
            onPress={() => setProtectionPlanId(each.id)}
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
                onChange={(count) => setQuantities({ ...onOffer, [id]: count })}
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

const styles = StyleSheet.create({
  plans: { gap: 10 },
})

export default Configure
