import { formatDate, formatMoney, formatNumber } from '@rental/rules'
import Pill from '@/components/Pill'
import type { ResourceName } from '@/config/routes/office'
import { t } from '@/lang/i18n'
import type { AdminRecord } from '@/queries/admin'
import Table, { type Column, type TableProps } from '../shell/Table'
import { toFormValues, type Field } from './fields'
import { getResource } from './resources'

const FORMATS: Partial<Record<Field['kind'], (text: string) => string>> = {
  price: (text) => formatMoney(Number(text)),
  whole: (text) => formatNumber(Number(text)),
  date: formatDate,
  yesNo: (text) => t(text === 'true' ? 'office.form.yes' : 'office.form.no'),
}

const columnOf = (field: Field): Column<AdminRecord> => ({
  title: t(`office.fields.${field.name}`),
  share: field.listed,
  numeric: field.kind === 'price' || field.kind === 'whole',
  cell(record) {
    const text = toFormValues([field], record)[field.name]
    return text && (FORMATS[field.kind]?.(text) ?? text)
  },
})

type AdminTableProps = Omit<TableProps<AdminRecord>, 'label' | 'columns'> & { resource: ResourceName }

/** A resource's listed fields as columns, for a wide window. */
const AdminTable = ({ resource, ...table }: AdminTableProps) => {
  const { fields, summary } = getResource(resource)
  const state: Column<AdminRecord> = {
    title: t('office.fleet.state'),
    share: 1.2,
    cell(record) {
      const { pill } = summary(record)
      return pill && <Pill {...pill} />
    },
  }
  const columns = fields.filter(({ listed }) => listed).map(columnOf)
  const hasStates = table.items.some((record) => summary(record).pill)
  return (
    <Table
      {...table}
      label={t(`office.resources.${resource}.title`)}
      columns={hasStates ? [...columns, state] : columns}
    />
  )
}

export default AdminTable
