import { REPORT_TABLES, type ReportTable } from '@rental/contract'
import { inGuyana, monthPeriod } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { shareReport, useMonthEnd } from '@/queries/monthEnd'
import { serverNow } from '@/services/serverTime'
import Columns from '../shell/Columns'
import ActivityTables from './ActivityTables'
import Balances from './Balances'
import DayChart from './DayChart'
import VatCard from './VatCard'

const MONTH = 'YYYY-MM'

const CsvButton = ({ month, table }: { month: string; table: ReportTable }) => {
  const { run, busy, refusal } = useWrite(() => shareReport(month, table))
  return (
    <View style={styles.export}>
      <Button
        small
        variant="secondary"
        icon="download"
        label={t(`office.monthEnd.csv.${table}`)}
        busy={busy}
        onPress={run}
      />
      <Notice tone="danger" message={refusal} />
    </View>
  )
}

const MonthEnd = () => {
  const thisMonth = inGuyana(serverNow()).format(MONTH)
  const [month, setMonth] = useState(thisMonth)
  const query = useMonthEnd(month)
  useRefetchOnReturn(query.refetch)
  const report = query.data
  const firstDay = () => inGuyana(monthPeriod(month).startAt)
  const name = firstDay().format('MMMM YYYY')
  const step = (months: number) => () => setMonth(firstDay().add(months, 'month').format(MONTH))

  return (
    <Screen wide onRefresh={query.refetch}>
      <View style={styles.months}>
        <Text variant="heading" aria-live="polite" style={styles.month}>
          {month === thisMonth ? t('office.monthEnd.soFar', { month: name }) : name}
        </Text>
        <IconButton icon="chevron-left" label={t('office.monthEnd.previous')} repeatable onPress={step(-1)} />
        <IconButton
          icon="chevron-right"
          label={t('office.monthEnd.next')}
          repeatable
          disabled={month >= thisMonth}
          onPress={step(1)}
        />
      </View>
      {report ? (
        <>
          <Columns shares={[2, 3]}>
            <VatCard vat={report.vat} />
            <DayChart days={report.days} />
          </Columns>
          <View style={styles.exports}>
            {REPORT_TABLES.map((table) => (
              <CsvButton key={table} month={month} table={table} />
            ))}
          </View>
          <Balances balances={report.balances} />
          <ActivityTables report={report} />
        </>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  month: { flex: 1 },
  exports: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  export: { flexGrow: 1, minWidth: 165, maxWidth: '100%', gap: 5 },
})

export default MonthEnd
