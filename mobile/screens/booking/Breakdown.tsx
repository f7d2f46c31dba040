import { priceRental, type Terms } from '@rental/rules'
import PriceLines from '@/components/PriceLines'
import { t } from '@/lang/i18n'
import { formatChargedLength, formatLength } from '@/utils/duration'
import type { Times } from '@/utils/rentalTimes'

interface BreakdownProps {
  terms: Terms
  times: Times
  totalLabel?: string
}

const Breakdown = ({ terms, times, totalLabel }: BreakdownProps) => {
  const quote = priceRental(terms, times)
  const duration = formatLength(times)
  const chargedAs = formatChargedLength(times)
  const lines = [
    {
      label: chargedAs
        ? t('booking.price.baseRounded', { duration, chargedAs })
        : t('booking.price.base', { duration }),
      amount: quote.base,
    },
    { label: t('booking.price.protection', { plan: terms.plan.name }), amount: quote.protection },
    ...terms.extras.map(({ label, qty }, index) => ({
      label: t('booking.price.extra', { label, qty }),
      amount: quote.extras[index]?.lineTotal ?? 0,
    })),
    ...(quote.notRefunded ? [{ label: t('booking.price.notRefunded'), amount: quote.notRefunded }] : []),
  ]
  return <PriceLines lines={lines} totals={quote} totalLabel={totalLabel} />
}

export default Breakdown
