import { calendarDate } from '@rental/contract'
import { guyanaDate, inGuyana } from '@rental/rules'
import * as z from 'zod'
import DateField from '@/components/DateField'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { fetchLedgerCsv } from '@/queries/office'
import { serverNow } from '@/services/serverTime'
import { shareCsv } from '@/services/shareCsv'
import FormFooter from '../common/FormFooter'
import FilterBar from './shell/FilterBar'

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
    await shareCsv(name, await fetchLedgerCsv(period))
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
