import { addMs, DAY_MS, formatDate, guyanaDate, guyanaInstant, MINUTE_MS, sum, type Period } from '@rental/rules'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useTheme } from '@/config/theme'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { useCalendar } from '@/queries/fleet'
import { matchesSearch } from '@/utils/matchesSearch'
import { noCars } from '../fleet/noCars'
import FilterBar from '../shell/FilterBar'
import DayDialog from './DayDialog'
import { daysFrom, ENTRY_TONES, withEntries } from './entries'
import StationWeek from './StationWeek'

const CARS_AT_A_TIME = 40
// Below this, a seventh of the screen is narrower than a thumb.
const WEEK_FITS_FROM = 345
const KEY = ['confirmed', 'active', 'overdue', 'completed', 'block'] as const

const Calendar = () => {
  const { colors, tones } = useTheme()
  const [from, setFrom] = useState<string>()
  const [typed, setTyped] = useState('')
  const [shown, setShown] = useState(CARS_AT_A_TIME)
  const [chosen, setChosen] = useState<{ carId: string; day: Period }>()
  const dayCount = useWindowDimensions().width >= WEEK_FITS_FROM ? 7 : 5
  const now = useNow(MINUTE_MS)
  const query = useCalendar(from)
  const calendar = query.data
  const cars = useMemo(() => (calendar ? withEntries(calendar, now) : []), [calendar, now])

  const firstDay = from ?? guyanaDate(now)
  const dayAfter = (days: number) => guyanaDate(addMs(guyanaInstant(firstDay), days * DAY_MS))
  const stations = (calendar?.stations ?? [])
    .map(({ id, name }) => ({
      id,
      name,
      cars: cars.filter((car) => car.stationId === id && matchesSearch(`${car.plate} ${car.model} ${name}`, typed)),
    }))
    .filter((station) => station.cars.length > 0)
  const carsBefore = (index: number) => sum(stations.slice(0, index).map((station) => station.cars.length))
  const chosenCar = cars.find(({ id }) => id === chosen?.carId)

  return (
    <Screen wide onRefresh={query.refetch}>
      <FilterBar search={{ value: typed, onChange: setTyped, hint: t('office.fleet.searchHint') }} />
      <View style={styles.tools}>
        <View style={styles.weeks}>
          <IconButton
            repeatable
            icon="chevron-left"
            label={t('office.calendar.earlier')}
            onPress={() => setFrom(dayAfter(-dayCount))}
          />
          <IconButton icon="today" label={t('office.calendar.today')} onPress={() => setFrom(undefined)} />
          <IconButton
            repeatable
            icon="chevron-right"
            label={t('office.calendar.later')}
            onPress={() => setFrom(dayAfter(dayCount))}
          />
          <Text variant="label" aria-live="polite" style={styles.range}>
            {t('office.blocks.period', { start: formatDate(firstDay), end: formatDate(dayAfter(dayCount - 1)) })}
          </Text>
        </View>
        <View style={styles.key}>
          {KEY.map((kind) => (
            <View key={kind} style={styles.keyItem}>
              <View
                style={[styles.swatch, { backgroundColor: tones[ENTRY_TONES[kind]].fill, borderColor: colors.outline }]}
              />
              <Text variant="caption">{t(`office.calendar.kinds.${kind}`)}</Text>
            </View>
          ))}
        </View>
      </View>
      {!calendar && <QueryState query={query} />}
      {calendar && stations.length === 0 && <EmptyState {...noCars(cars)} />}
      {calendar &&
        stations
          .filter((_station, index) => carsBefore(index) < shown)
          .map(({ id, ...station }, index) => (
            <StationWeek
              key={id}
              {...station}
              shown={shown - carsBefore(index)}
              days={daysFrom(calendar.from, dayCount)}
              now={now}
              onOpenDay={setChosen}
            />
          ))}
      {carsBefore(stations.length) > shown && (
        <Button
          small
          variant="secondary"
          label={t('office.table.more')}
          onPress={() => setShown(shown + CARS_AT_A_TIME)}
        />
      )}
      {chosen && chosenCar && (
        <DayDialog car={chosenCar} day={chosen.day} now={now} onClose={() => setChosen(undefined)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 10 },
  weeks: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  range: { flexShrink: 1, marginLeft: 10 },
  key: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  keyItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 3 },
})

export default Calendar
