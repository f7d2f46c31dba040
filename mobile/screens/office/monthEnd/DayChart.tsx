import type { MonthEnd } from '@rental/contract'
import { formatDate, formatMoney } from '@rental/rules'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { themed } from '@/config/theme'
import { t } from '@/lang/i18n'

const HEIGHT = 110
const LABELLED_DAYS = [1, 8, 15, 22]

/** A day on which more was credited than invoiced hangs below the line. */
const DayChart = ({ days }: Pick<MonthEnd, 'days'>) => {
  const styles = useStyles()
  const amounts = days.map(({ net }) => net)
  const [lowest, highest] = [Math.min(0, ...amounts), Math.max(0, ...amounts)]
  const best = days.find(({ net }) => net > 0 && net === highest)
  const heightOf = (amount: number) => (HEIGHT * amount) / (highest - lowest || 1)
  const lineAt = HEIGHT + heightOf(lowest)

  return (
    <Card title={t('office.monthEnd.chart.title')}>
      <Text variant="small" color="soft">
        {best
          ? t('office.monthEnd.chart.best', { date: formatDate(best.date), amount: formatMoney(best.net) })
          : t('office.monthEnd.chart.none')}
      </Text>
      <View aria-hidden style={styles.chart}>
        <View style={[styles.row, { height: HEIGHT }]}>
          <View style={[styles.line, { top: lineAt }]} />
          {days.map(({ date, net }) => (
            <View
              key={date}
              style={[
                styles.bar,
                net < 0 && styles.credit,
                { marginTop: lineAt - heightOf(Math.max(0, net)), height: heightOf(Math.abs(net)) },
              ]}
            />
          ))}
        </View>
        <View style={styles.row}>
          {LABELLED_DAYS.map((day, index) => (
            <Text
              key={day}
              variant="caption"
              color="soft"
              style={{ flex: (LABELLED_DAYS[index + 1] ?? days.length + 1) - day }}
            >
              {day}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  )
}

const useStyles = themed(({ colors }) => ({
  chart: { gap: 5 },
  row: { flexDirection: 'row' },
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outline },
  bar: { flex: 1, marginHorizontal: 1, backgroundColor: colors.brand },
  credit: { backgroundColor: colors.soft },
}))

export default DayChart
