import { formatNumber, type ReturnCharge } from '@rental/rules'
import type { ReactNode } from 'react'
import Card from '@/components/Card'
import PriceLines from '@/components/PriceLines'
import Row from '@/components/Row'
import { t } from '@/lang/i18n'

interface ReturnChargeLinesProps {
  title: string
  charge: ReturnCharge
  /** Decides how a charge of nothing is put. */
  basis?: 'final' | 'estimate' | 'waived'
  children?: ReactNode
}

const ReturnChargeLines = ({ title, charge, basis = 'final', children }: ReturnChargeLinesProps) => {
  const lines = [
    { label: t('rental.checkOut.lateFee', { count: charge.lateHours }), amount: charge.lateFee },
    { label: t('rental.checkOut.extraKm', { km: formatNumber(charge.extraKm) }), amount: charge.extraKmFee },
  ].filter(({ amount }) => amount > 0)

  return (
    <Card title={title}>
      {lines.length > 0 ? (
        <PriceLines lines={lines} totals={charge} totalLabel={t('rental.checkOut.extraTotal')} />
      ) : (
        <Row
          icon={basis === 'estimate' ? 'hourglass-top' : 'check'}
          title={t(`rental.checkOut.nothing.${basis}.title`)}
          detail={t(`rental.checkOut.nothing.${basis}.detail`)}
        />
      )}
      {children}
    </Card>
  )
}

export default ReturnChargeLines
