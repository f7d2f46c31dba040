import type { Booking } from '@rental/contract'
import { formatInstant, formatMoney } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import Card from './Card'
import Divider from './Divider'
import Photo from './Photo'
import StatusPill from './StatusPill'
import Text from './Text'

interface BookingCardProps {
  booking: Booking
  /** For staff. Null once the account is deleted. */
  renterName?: string | null
  onPress?: () => void
}

const BookingCard = ({ booking: { car, station, startAt, endAt, status, finalTotal, quotedTotal }, renterName, onPress }: BookingCardProps) => (
  <Card onPress={onPress}>
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{car.model}</Text>
        <Text variant="small" color="soft">{[car.plate, station.name].join(' · ')}</Text>
        {renterName !== undefined && <Text variant="label">{renterName ?? t('renter.receipt.noName')}</Text>}
      </View>
      <View aria-hidden><Photo imageKey={car.photoKey} label={car.model} style={styles.photo} /></View>
    </View>
    <Text variant="small">{t('renter.rentals.period', { start: formatInstant(startAt), end: formatInstant(endAt) })}</Text>
    <Divider />
    <View style={[styles.row, styles.foot]}>
      <StatusPill status={status} />
      <Text variant="strong">{formatMoney(finalTotal ?? quotedTotal)}</Text>
    </View>
  </Card>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  foot: { flexWrap: 'wrap', justifyContent: 'space-between' },
  words: { flex: 1 },
  photo: { width: 90, height: 55 },
})

export default BookingCard
