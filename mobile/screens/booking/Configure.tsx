import { formatDate, formatMoney, formatNumber, priceRental, renterProblem, rateWithVat } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Stepper from '@/components/Stepper'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import Breakdown from './Breakdown'
import PlanCard from './offer/PlanCard'
import TripCard from './offer/TripCard'
import { useOffer } from './offer/useOffer'
import BalanceNotice from './payment/BalanceNotice'

const Configure = ({ navigation, route: { params } }: ScreenProps<'Configure'>) => {
  const me = useMe()
  const offlineReason = useOfflineReason()
  const [protectionPlanId, setProtectionPlanId] = useState<string>()
  const [quantities, setQuantities] = useState<Record<string, number>>({})
  const problem = renterProblem(me, params.endAt)
  const { offer, fallback } = useOffer({ ...params, protectionPlanId, quantities })
  if (!offer) {
    return fallback
  }

  const { car, plans, extras, plan, terms } = offer
  const quote = priceRental(terms, params)
  const blockingExpiry = problem === 'license_expires' ? me.licenseExpiry : null
  const licenseWarning = blockingExpiry && t('booking.blocked.license', { date: formatDate(blockingExpiry) })
  const footer = (
    <>
      <BalanceNotice />
      <Notice
        tone="warning"
        message={licenseWarning}
        action={{ label: t('booking.blocked.renewLicense'), onPress: () => navigation.navigate('RenewLicense') }}
      />
      <View style={styles.bar}>
        <View>
          <Text variant="price" color="money">
            {formatMoney(quote.total)}
          </Text>
          <Text variant="caption" color="soft">
            {t('booking.configure.total')}
          </Text>
        </View>
        <Button
          label={t('common.continue')}
          disabled={problem !== null}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Pay', { ...params, protectionPlanId: plan.id, quantities })}
          style={styles.next}
        />
      </View>
    </>
  )

  return (
    <Screen footer={footer}>
      <TripCard car={car} stationName={offer.stationName} times={params} />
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
                onChange={(wanted) => setQuantities({ ...quantities, [id]: wanted })}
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
    </Screen>
  )
}

const styles = StyleSheet.create({
  plans: { gap: 10 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 20, rowGap: 5 },
  next: { flexGrow: 1, maxWidth: '100%' },
})

export default Configure
