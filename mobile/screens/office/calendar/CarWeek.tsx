import { isBefore, msBetween, type Instant, type Period } from '@rental/rules'
import { View } from 'react-native'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useWide } from '@/components/useWide'
import { sizes, themed, useTheme } from '@/config/theme'
import { t } from '@/lang/i18n'
import { clamp } from '@/utils/clamp'
import { dayTitle } from './DayDialog'
import { ENTRY_TONES, entriesWithin, type CalendarCar } from './entries'

// The share of the strip from which a bar has room for its words.
const LABELLED_FROM_PERCENT = { wide: 7, narrow: 18 }

interface CarWeekProps {
  car: CalendarCar
  days: Period[]
  now: Date
  onOpenDay: (day: Period) => void
}

/** Bars drawn to scale, under a button for each day: a booking of two hours would be too narrow to tap. */
const CarWeek = ({ car, days, now, onOpenDay }: CarWeekProps) => {
  const styles = useStyles()
  const { tones } = useTheme()
  const labelledFrom = LABELLED_FROM_PERCENT[useWide() ? 'wide' : 'narrow']
  const week = { startAt: days[0]?.startAt ?? now, endAt: days.at(-1)?.endAt ?? now }
  const percentAt = (time: Instant) =>
    100 * clamp(msBetween(week.startAt, time) / msBetween(week.startAt, week.endAt), 0, 1)

  const describeDay = (day: Period) => {
    const kinds = new Set(entriesWithin(car, day).map(({ kind }) => t(`office.calendar.kinds.${kind}`)))
    const entries = [...kinds].join(', ') || t('office.calendar.freeAllDay')
    return t('office.calendar.cell', { title: dayTitle(car, day), entries })
  }

  return (
    <View style={styles.strip}>
      {days.map((day, index) => (
        <Touchable key={index} aria-label={describeDay(day)} onPress={() => onOpenDay(day)} style={styles.day}>
          {({ pressed }) => pressed && <View style={styles.pressed} />}
        </Touchable>
      ))}
      <View aria-hidden style={styles.bars}>
        {entriesWithin(car, week).map(({ id, kind, label, startAt, endAt }) => {
          const { fill, textColor } = tones[ENTRY_TONES[kind]]
          const left = percentAt(startAt)
          const width = percentAt(endAt) - left
          return (
            <View
              key={id}
              style={[
                styles.bar,
                { left: `${left}%`, width: `${width}%`, backgroundColor: fill, borderColor: textColor },
              ]}
            >
              {width >= labelledFrom && (
                <Text
                  variant="caption"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={[styles.words, { color: textColor }]}
                >
                  {label}
                </Text>
              )}
            </View>
          )
        })}
        {isBefore(week.startAt, now) && isBefore(now, week.endAt) && (
          <View style={[styles.now, { left: `${percentAt(now)}%` }]} />
        )}
      </View>
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  strip: { flexGrow: 1, flexDirection: 'row' },
  day: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  pressed: { flex: 1, backgroundColor: colors.muted },
  bars: { position: 'absolute', inset: 0, justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    height: 28,
    minWidth: 4,
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderRadius: sizes.cardRadius,
  },
  words: { paddingHorizontal: 5, fontWeight: '600' },
  now: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.brand },
}))

export default CarWeek
