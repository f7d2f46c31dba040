import type { Booking, Car, ProtectionPlan } from '@rental/contract'
import { changedTerms, formatMoney, formatNumber, priceRental, termsOf, rateWithVat } from '@rental/rules'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import CarImage from '@/components/CarImage'
import Text from '@/components/Text'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'
import { formatChargedLength, formatLength } from '@/utils/duration'
import type { Times } from '@/utils/rentalTimes'
import { describeDue } from '../change/describeDue'

export const CAR_PHOTO_HEIGHT = 120

const NO_PLAN = { name: '', pricePerDay: 0, deductible: 0, deposit: 0 }

interface CarCardProps {
  car: Car
  /** The cheapest plan. A plan is required, so the total includes it. */
  plan: ProtectionPlan | undefined
  /** The booking that is being changed, whose own plan and extras the total then includes. */
  booking: Booking | undefined
  times: Times
  /** The list on screen is still that of the time chosen before. */
  checking: boolean
  disabledReason: string | undefined
  onChoose: () => void
}

const CarCard = ({ car, plan, booking, times, checking, disabledReason, onChoose }: CarCardProps) => {
  const styles = useStyles()
  const today = termsOf(car, plan ?? NO_PLAN, [])
  const terms = booking
    ? changedTerms(booking, { ...booking, carId: car.id }, { ...today, extras: booking.terms.extras }, serverNow())
    : today
  const quote = priceRental(terms, times)
  const chargedAs = formatChargedLength(times)
  const features: [IconName, string][] = [
    ['person', t('booking.car.seats', { count: car.seats })],
    ['account-tree', t(`common.transmission.${car.transmission}`)],
    [car.fuel === 'electric' ? 'ev-station' : 'local-gas-station', t(`common.fuel.${car.fuel}`)],
  ]
  const inclusions = [
    t('booking.car.kmIncluded', { km: formatNumber(quote.kmAllowed) }),
    ...(terms.plan.name ? [t('booking.price.protection', { plan: terms.plan.name })] : []),
    ...terms.extras.map(({ label, qty }) => t('booking.price.extra', { label, qty })),
  ]

  return (
    <Card>
      <Text variant="heading">{car.model}</Text>
      <CarImage imageKey={car.photoKey} label={car.model} style={styles.photo} />
      <View style={styles.row}>
        {features.map(([icon, label]) => (
          <View key={icon} style={styles.feature}>
            <Icon name={icon} size={16} />
            <Text variant="small">{label}</Text>
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.inclusions]}>
        {inclusions.map((label) => (
          <View key={label} style={styles.inclusion}>
            <Icon name="check" size={18} color="money" />
            <Text variant="small" style={styles.shrink}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.prices]}>
        <View>
          <Text variant="small" color="soft">
            {t('booking.car.perHour', { amount: formatMoney(rateWithVat(terms.rates.hourlyRate)) })}
          </Text>
          <Text variant="small" color="soft">
            {t('booking.car.perDay', { amount: formatMoney(rateWithVat(terms.rates.dailyRate)) })}
          </Text>
          <Text variant="caption" color="soft">
            {t('booking.car.includesVat')}
          </Text>
        </View>
        <View style={styles.total}>
          <Text variant="price">{formatMoney(quote.total)}</Text>
          <Text variant="small" color="soft">
            {t('booking.car.total', { duration: formatLength(times) })}
          </Text>
          {chargedAs && (
            <Text variant="caption" color="soft">
              {t('booking.car.chargedAs', { chargedAs })}
            </Text>
          )}
          {booking && <Text variant="label">{describeDue(quote.total - booking.quotedTotal)}</Text>}
        </View>
      </View>
      <Button
        label={t(booking?.carId === car.id ? 'booking.change.keepCar' : 'booking.car.choose', { model: car.model })}
        busy={checking}
        disabledReason={disabledReason}
        onPress={onChoose}
      />
    </Card>
  )
}

const useStyles = themed(({ colors }) => ({
  photo: { height: CAR_PHOTO_HEIGHT },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  feature: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.cardRadius,
  },
  inclusions: { columnGap: 15 },
  inclusion: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  shrink: { flexShrink: 1 },
  prices: { alignItems: 'center', paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  total: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
}))

export default CarCard
