import { calendarDate } from '@rental/contract'
import { guyanaDate, inGuyana } from '@rental/rules'
import * as z from 'zod'
import DateField from '@/components/DateField'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { shareFile } from '@/device/shareFile'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { fetchLedgerCsv } from '@/queries/office'
import { serverNow } from '@/services/serverTime'
import FormFooter from '../common/FormFooter'
import FilterBar from './shell/FilterBar'

// Excel reads the file as UTF-8 only with this mark, and the HTTP client drops the server's.
const BYTE_ORDER_MARK = '\uFEFF'

const dateOrNone = z
  .string()
  .transform((typed) => typed.trim() || undefined)
  .pipe(calendarDate.optional())

const periodForm = z
  .object({ from: dateOrNone, to: dateOrNone })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], message: t('office.ledger.backwards') })

const thisMonth = () => ({
  from: guyanaDate(inGuyana(serverNow()).startOf('month').toDate()),
  to: guyanaDate(serverNow()),
})

const Ledger = () => {
  const { control, submit, busy, refusal } = useValidatedForm(periodForm, thisMonth())

  const exportCsv = submit(async (period) => {
    const name = ['ledger', period.from, period.to].filter(Boolean).join('_')
    await shareFile(`${name}.csv`, BYTE_ORDER_MARK + (await fetchLedgerCsv(period)), 'text/csv')
  })

  return (
    <Screen
      wide
      footer={
        <FormFooter
          icon="download"
          label={t('office.ledger.export')}
          onPress={exportCsv}
          busy={busy}
          refusal={refusal}
        />
      }
    >
      <Text>{t('office.ledger.about')}</Text>
      <FilterBar>
        <FormField as={DateField} control={control} name="from" label={t('office.ledger.from')} />
        <FormField as={DateField} control={control} name="to" label={t('office.ledger.to')} />
      </FilterBar>
    </Screen>
  )
}

export default Ledger
