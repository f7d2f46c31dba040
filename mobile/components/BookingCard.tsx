import type { Booking } from '@rental/contract'
import { formatInstant, formatMoney } from '@rental/rules'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import Card from './Card'
import Divider from './Divider'
import KeyValue from './KeyValue'
import CarImage from './CarImage'
import StatusPill from './StatusPill'
import Text from './Text'

interface BookingCardProps {
  booking: Booking
  /** For staff. Null once the account is deleted. */
  renterName?: string | null
  onPress?: () => void
  /** What comes next. */
  children?: ReactNode
}

const BookingCard = ({
  booking: { car, station, startAt, endAt, status, finalTotal, quotedTotal },
  renterName,
  onPress,
  children,
}: BookingCardProps) => (
  <Card onPress={onPress}>
    <View style={styles.row}>
      <View style={styles.textBlock}>
        <Text variant="strong">{car.model}</Text>
        <Text variant="small" color="soft">
          {car.plate}
        </Text>
        <Text variant="small" color="soft">
          {station.name}
        </Text>
        {renterName !== undefined && <Text variant="label">{renterName ?? t('renter.receipt.noName')}</Text>}
      </View>
      <View aria-hidden>
        <CarImage imageKey={car.photoKey} label={car.model} style={styles.photo} />
      </View>
    </View>
    <View>
      <KeyValue label={t('renter.rentals.from')} value={formatInstant(startAt)} />
      <KeyValue label={t('renter.rentals.until')} value={formatInstant(endAt)} />
    </View>
    {children}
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
  textBlock: { flex: 1 },
  photo: { width: 100, height: 60 },
})

export default BookingCard
