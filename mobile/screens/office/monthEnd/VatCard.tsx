import type { MonthEnd } from '@rental/contract'
import { formatMoney, formatNumber } from '@rental/rules'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import KeyValue from '@/components/KeyValue'
import { t } from '@/lang/i18n'

const VatCard = ({ vat }: Pick<MonthEnd, 'vat'>) => (
  <Card title={t('office.monthEnd.vat.title')}>
    <KeyValue
      label={t('office.monthEnd.vat.invoices', { number: formatNumber(vat.invoices.count) })}
      value={formatMoney(vat.invoices.total)}
    />
    <KeyValue
      label={t('office.monthEnd.vat.creditNotes', { number: formatNumber(vat.creditNotes.count) })}
      value={formatMoney(-vat.creditNotes.total)}
    />
    <Divider />
    <KeyValue label={t('office.monthEnd.vat.total')} value={formatMoney(vat.total)} />
    <KeyValue label={t('office.monthEnd.vat.net')} value={formatMoney(vat.net)} />
    {vat.withoutVat !== 0 && (
      <KeyValue label={t('office.monthEnd.vat.withoutVat')} value={formatMoney(vat.withoutVat)} />
    )}
    <KeyValue strong label={t('office.monthEnd.vat.tax')} value={formatMoney(vat.tax)} />
  </Card>
)

export default VatCard
