import { formatMoney, VAT_PERCENT, type Totals } from '@rental/rules'
import { View } from 'react-native'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import Divider from './Divider'
import KeyValue from './KeyValue'
import Text from './Text'

interface PriceLinesProps {
  /** Before VAT. */
  lines: { label: string; amount: number }[]
  totals: Totals
  totalLabel?: string
}

const PriceLines = ({ lines, totals, totalLabel = t('common.total') }: PriceLinesProps) => {
  const styles = useStyles()
  return (
    <View style={styles.lines}>
      {lines.map(({ label, amount }, index) => (
        <KeyValue key={index} label={label} value={formatMoney(amount)} />
      ))}
      {lines.length > 0 && <Divider />}
      <KeyValue label={t('common.subtotal')} value={formatMoney(totals.subtotal)} />
      <KeyValue label={t('common.vat', { percent: VAT_PERCENT })} value={formatMoney(totals.tax)} />
      <View style={styles.total} aria-live="polite">
        <Text variant="strong" color="money">
          {totalLabel}
        </Text>
        <Text variant="price" color="money">
          {formatMoney(totals.total)}
        </Text>
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  lines: { gap: 10 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 15,
    padding: 10,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.moneyFill,
  },
}))

export default PriceLines
