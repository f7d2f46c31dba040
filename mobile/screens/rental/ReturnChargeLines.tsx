import { formatNumber, type ReturnCharge } from '@rental/rules'
import type { ReactNode } from 'react'
import Card from '@/components/Card'
import PriceLines from '@/components/PriceLines'
import Row from '@/components/Row'
import { t } from '@/lang/i18n'

interface ReturnChargeLinesProps {
  title: string
  charge: ReturnCharge
  children?: ReactNode
}

const ReturnChargeLines = ({ title, charge, children }: ReturnChargeLinesProps) => {
  const lines = [
    { label: t('rental.checkOut.lateFee', { count: charge.lateHours }), amount: charge.lateFee },
    { label: t('rental.checkOut.extraKm', { km: formatNumber(charge.extraKm) }), amount: charge.extraKmFee },
  ].filter(({ amount }) => amount > 0)

  return (
    <Card title={title}>
      {lines.length > 0 ? (
        <PriceLines lines={lines} totals={charge} totalLabel={t('rental.checkOut.extraTotal')} />
      ) : (
        <Row icon="check" title={t('rental.checkOut.nothingExtra')} detail={t('rental.checkOut.onTime')} />
      )}
      {children}
    </Card>
  )
}

export default ReturnChargeLines
