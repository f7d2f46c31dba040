import { guyanaDate, inGuyana, type Period } from '@rental/rules'
import { View } from 'react-native'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useWide } from '@/components/useWide'
import { sizes, themed } from '@/config/theme'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import CarWeek from './CarWeek'
import { entriesWithin, type CalendarCar } from './entries'

interface StationWeekProps {
  name: string
  cars: CalendarCar[]
  /** How many of them are drawn. All are counted. */
  shown: number
  days: Period[]
  now: Date
  onOpenDay: (chosen: { carId: string; day: Period }) => void
}

/** A station's cars by day. Each day's heading counts those that are free for the whole of it. */
const StationWeek = ({ name, cars, shown, days, now, onOpenDay }: StationWeekProps) => {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const wide = useWide()
  const line = wide && styles.line
  const side = [styles.side, wide && styles.sideColumn]

  return (
    <View role="group" aria-label={name} style={styles.frame}>
      <View style={line}>
        <View style={side}>
          <Text variant="strong">{name}</Text>
        </View>
        <View style={styles.days}>
          {days.map((day, index) => (
            <View key={index} style={[styles.day, guyanaDate(day.startAt) === guyanaDate(now) && styles.today]}>
              <Text variant={wide ? 'label' : 'caption'} center maxFontSizeMultiplier={1.3} style={styles.date}>
                {inGuyana(day.startAt).format(wide ? 'ddd D MMM' : 'ddd[\n]D')}
              </Text>
              <Text variant="caption" color="soft" center maxFontSizeMultiplier={1.3}>
                {t('office.calendar.freeCars', {
                  cars: cars.filter((car) => entriesWithin(car, day).length === 0).length,
                })}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {cars.slice(0, shown).map((car) => (
        <View key={car.id} style={[styles.car, line]}>
          <Touchable onPress={() => navigation.navigate('Car', { carId: car.id })} style={side}>
            <Text variant="small" color="soft">
              <Text variant="label">{car.plate}</Text> · {car.model}
            </Text>
          </Touchable>
          <CarWeek car={car} days={days} now={now} onOpenDay={(day) => onOpenDay({ carId: car.id, day })} />
        </View>
      ))}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row' },
  side: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: 15 },
  sideColumn: { width: 245 },
  days: { flexGrow: 1, flexBasis: 'auto', flexDirection: 'row' },
  day: { flex: 1, justifyContent: 'center', paddingVertical: 5, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  today: { backgroundColor: colors.wash },
  date: { fontWeight: '600' },
  car: { borderTopWidth: 1, borderTopColor: colors.hairline },
}))

export default StationWeek
