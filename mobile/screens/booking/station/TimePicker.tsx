import { addMs, DAY_MS, MAX_LEAD_MS, MAX_RENTAL_MS, msBetween, periodProblem, soonestStart } from '@rental/rules'
import { ScrollView, StyleSheet, View } from 'react-native'
import Chip from '@/components/Chip'
import DateTimeField from '@/components/DateTimeField'
import { sizes } from '@/config/theme'
import { t } from '@/lang/i18n'
import { formatDuration } from '@/utils/duration'
import { timesOf, TWO_HOURS_MS, weekendChoice, type TimeChoice } from '@/utils/rentalTimes'

interface TimePickerProps {
  choice: TimeChoice
  now: Date
  onChange: (choice: TimeChoice) => void
}

const TimePicker = ({ choice, now, onChange }: TimePickerProps) => {
  const { startAt, endAt } = timesOf(choice, now)
  const problem = periodProblem({ startAt, endAt }, now)
  const errorOf = (field: 'startAt' | 'endAt') =>
    problem?.field === field ? t(`booking.station.problem.${problem.code}`) : undefined

  const quick: { label: string; change: Partial<TimeChoice> }[] = [
    { label: t('booking.station.soonest'), change: { startAt: null } },
    ...[TWO_HOURS_MS, DAY_MS].map((lengthMs) => ({ label: formatDuration(lengthMs), change: { lengthMs } })),
    { label: t('booking.station.weekend'), change: weekendChoice(now) },
  ]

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
        {quick.map(({ label, change }) => {
          const next = { ...choice, ...change }
          const selected = next.startAt === choice.startAt && next.lengthMs === choice.lengthMs
          return <Chip key={label} role="checkbox" label={label} selected={selected} onPress={() => onChange(next)} />
        })}
      </ScrollView>
      <DateTimeField
        label={t('booking.station.start')}
        value={startAt}
        min={soonestStart(now)}
        max={addMs(now, MAX_LEAD_MS)}
        error={errorOf('startAt')}
        onChange={(start) => onChange({ ...choice, startAt: start.toISOString() })}
      />
      <DateTimeField
        label={t('booking.station.end')}
        value={endAt}
        min={startAt}
        max={addMs(startAt, MAX_RENTAL_MS)}
        hint={problem ? undefined : t('booking.station.length', { duration: formatDuration(choice.lengthMs) })}
        error={errorOf('endAt')}
        // An end that was picked must stay put, so the start stops following the clock.
        onChange={(end) => onChange({ startAt, lengthMs: msBetween(startAt, end) })}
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
