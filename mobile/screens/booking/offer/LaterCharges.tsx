import {
  CLAIM_ANSWER_MS,
  formatInstant,
  formatMoney,
  formatNumber,
  freeCancellationUntil,
  FUEL_TOLERANCE_PERCENT,
  HOUR_MS,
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
  const { rates, plan, claimPrices } = terms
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
      {claimPrices && (
        <>
          <Row
            title={t('renter.claims.kinds.fuel')}
            detail={t('renter.claims.later.fuel', {
              amount: formatMoney(claimPrices.fuelPerPercent),
              percent: FUEL_TOLERANCE_PERCENT,
            })}
          />
          <Row
            title={t('renter.claims.kinds.cleaning')}
            detail={t('renter.claims.later.cleaning', { amount: formatMoney(claimPrices.cleaning) })}
          />
          <Row title={t('renter.claims.kinds.fine')} detail={t('renter.claims.later.fine')} />
        </>
      )}
      <Row
        title={t('booking.later.damage')}
        detail={t(plan.deductible > 0 ? 'booking.later.damageOwed' : 'booking.later.damageCovered', {
          amount: formatMoney(plan.deductible),
        })}
      />
      {claimPrices && (
        <Text variant="small" color="soft">
          {t('renter.claims.later.how', { hours: CLAIM_ANSWER_MS / HOUR_MS })}
        </Text>
      )}
      <Text variant="small" color="soft">
        {t('booking.later.nothingElse')}
      </Text>
    </Card>
  )
}

export default LaterCharges
