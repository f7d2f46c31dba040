import {
  formatInstant,
  formatMoney,
  formatNumber,
  freeCancellationUntil,
  isBefore,
  lateRateWithVat,
  oneHourFee,
  priceRental,
  rateWithVat,
  type Terms,
} from '@rental/rules'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { Times } from '@/utils/rentalTimes'

interface LaterChargesProps {
  terms: Terms
  times: Times
  now: Date
  /** A change does not bring it back. */
  freeCancellationOver: boolean
}

const LaterCharges = ({ terms, times, now, freeCancellationOver }: LaterChargesProps) => {
  const { rates, plan } = terms
  const amount = formatMoney(oneHourFee(rates).total)
  const freeUntil = freeCancellationUntil(times.startAt)
  const km = formatNumber(priceRental(terms, times).kmAllowed)
  const inGoodTime = freeCancellationOver ? 'cancelOver' : 'cancelFree'
  const cancelling = isBefore(freeUntil, now) ? 'cancelFee' : inGoodTime

  return (
    <Card title={t('booking.later.title')}>
      <Row
        title={t('booking.later.cancel')}
        detail={t(`booking.later.${cancelling}`, {
          amount,
          time: formatInstant(freeUntil),
        })}
      />
      <Row title={t('booking.later.noShow')} detail={t('booking.later.noShowFee', { amount })} />
      <Row
        title={t('booking.later.late')}
        detail={t('booking.later.lateFee', { amount: formatMoney(lateRateWithVat(rates)) })}
      />
      <Row
        title={t('booking.later.km')}
        detail={t('booking.later.kmFee', { amount: formatMoney(rateWithVat(rates.extraKmRate)), km })}
      />
      <Row
        title={t('booking.later.damage')}
        detail={t(plan.deductible > 0 ? 'booking.later.damageOwed' : 'booking.later.damageCovered', {
          amount: formatMoney(plan.deductible),
        })}
      />
      <Text variant="small" color="soft">
        {t('booking.later.nothingElse')}
      </Text>
    </Card>
  )
}

export default LaterCharges
