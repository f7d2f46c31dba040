import {
  addMs,
  DAY_MS,
  HOUR_MS,
  isBefore,
  MAX_LEAD_MS,
  MAX_RENTAL_MS,
  msBetween,
  soonestStart,
  type changePeriodProblem,
} from '@rental/rules'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Chip from '@/components/Chip'
import DateTimeField from '@/components/DateTimeField'
import { sizes } from '@/config/theme'
import { t } from '@/lang/i18n'
import { formatDuration, formatLength } from '@/utils/duration'
import { timesOf, TWO_HOURS_MS, weekendChoice, withStart, type TimeChoice } from '@/utils/rentalTimes'

interface TimePickerProps {
  choice: TimeChoice
  now: Date
  problem: ReturnType<typeof changePeriodProblem>
  /** The start of a booking that is being changed, which may be kept however near it is. */
  bookedStart?: string
  onChange: (choice: TimeChoice) => void
}

const TimePicker = ({ choice, now, problem, bookedStart, onChange }: TimePickerProps) => {
  const { startAt, endAt } = timesOf(choice, now)
  // Someone who picked an end means that end. Someone who picked a length means that length.
  const [endPicked, setEndPicked] = useState(choice.startAt !== null)
  const errorOf = (field: 'startAt' | 'endAt') =>
    problem?.field === field ? t(`booking.station.problem.${problem.code}`) : undefined

  const startingAt = (start: string | null) => withStart(choice, start, endPicked ? endAt : null, now)

  const pick = (next: TimeChoice, picksEnd: boolean) => {
    setEndPicked(picksEnd)
    onChange(next)
  }

  const quick = [
    { label: t('booking.station.soonest'), next: startingAt(null), picksEnd: endPicked },
    ...[HOUR_MS, TWO_HOURS_MS, DAY_MS].map((lengthMs) => ({
      label: formatDuration(lengthMs),
      next: { ...choice, lengthMs },
      picksEnd: false,
    })),
    { label: t('booking.station.weekend'), next: weekendChoice(now), picksEnd: true },
  ]
  const soonest = soonestStart(now)

  return (
    <View style={styles.picker}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="group"
        aria-label={t('booking.station.quick')}
        style={styles.bleed}
        contentContainerStyle={styles.chips}
      >
        {quick.map(({ label, next, picksEnd }) => {
          const selected = next.startAt === choice.startAt && next.lengthMs === choice.lengthMs
          return (
            <Chip key={label} role="checkbox" label={label} selected={selected} onPress={() => pick(next, picksEnd)} />
          )
        })}
      </ScrollView>
      <DateTimeField
        label={t('booking.station.start')}
        value={startAt}
        min={bookedStart && isBefore(bookedStart, soonest) ? bookedStart : soonest}
        max={addMs(now, MAX_LEAD_MS)}
        error={errorOf('startAt')}
        onChange={(start) => onChange(startingAt(start.toISOString()))}
      />
      <DateTimeField
        label={t('booking.station.end')}
        value={endAt}
        min={startAt}
        max={addMs(startAt, MAX_RENTAL_MS)}
        hint={problem ? undefined : t('booking.station.length', { duration: formatLength({ startAt, endAt }) })}
        error={errorOf('endAt')}
        // An end that was picked must stay put, so the start stops following the clock.
        onChange={(end) => pick({ startAt, lengthMs: msBetween(startAt, end) }, true)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: 5 },
  bleed: { marginHorizontal: -sizes.gutter, marginBottom: 5 },
  chips: { gap: 5, paddingHorizontal: sizes.gutter },
})

export default TimePicker
