import { formatMoney, rateWithVat } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { OfferedPlan } from './bookedOptions'

interface PlanCardProps {
  plan: OfferedPlan
  selected: boolean
  onPress: () => void
}

const PlanCard = ({ plan: { name, deductible, deposit, pricePerDay }, selected, onPress }: PlanCardProps) => (
  <Card selected={selected} onPress={onPress} style={styles.card}>
    <Icon name={selected ? 'radio-button-checked' : 'radio-button-unchecked'} color={selected ? 'primary' : 'soft'} />
    <View style={styles.textBlock}>
      <View style={styles.top}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Text variant="strong">{t('booking.car.perDay', { amount: formatMoney(rateWithVat(pricePerDay)) })}</Text>
      </View>
      <Text variant="small">
        {deductible > 0
          ? t('booking.configure.deductible', { amount: formatMoney(deductible) })
          : t('booking.configure.noDeductible')}
      </Text>
      <Text variant="small" color="soft">
        {deposit > 0
          ? t('booking.configure.deposit', { amount: formatMoney(deposit) })
          : t('booking.deposit.noneTitle')}
      </Text>
    </View>
  </Card>
)

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  textBlock: { flex: 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 10, marginBottom: 2 },
  name: { flexShrink: 1 },
})

export default PlanCard
