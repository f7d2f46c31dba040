import { formatTime, inGuyana } from '@rental/rules'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { Times } from '@/utils/rentalTimes'

const TripTimes = ({ times }: { times: Times }) => {
  const styles = useStyles()
  const end = (label: string, instant: string, align: 'flex-start' | 'flex-end') => (
    <View accessible style={[styles.end, { alignItems: align }]}>
      <Text variant="caption" color="soft">
        {label}
      </Text>
      <Text variant="strong">{formatTime(instant)}</Text>
      <Text variant="small">{inGuyana(instant).format('ddd D MMM')}</Text>
    </View>
  )
  return (
    <View style={styles.times}>
      {end(t('booking.trip.pickUp'), times.startAt, 'flex-start')}
      <Icon name="arrow-forward" color="brand" />
      {end(t('booking.trip.dropOff'), times.endAt, 'flex-end')}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  times: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  end: { flex: 1 },
}))

export default TripTimes
