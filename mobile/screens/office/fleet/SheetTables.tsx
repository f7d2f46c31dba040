import type { ImportResult, SheetProblem } from '@rental/contract'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import Table from '../shell/Table'

const rowNumber = ({ row }: { row: number }) => t('office.sheet.rowNumber', { row })

export const SheetProblems = ({ problems }: { problems: SheetProblem[] }) => (
  <Table
    titled
    label={t('office.sheet.problems')}
    items={problems.map((problem, index) => ({ ...problem, id: String(index) }))}
    columns={[
      { title: t('office.sheet.row'), cell: rowNumber },
      { title: t('office.sheet.column'), share: 2, cell: ({ column }) => column },
      { title: t('office.sheet.problem'), share: 8, cell: ({ message }) => message },
    ]}
    empty=""
  />
)

const describeCells = ({ created, cells }: ImportResult['changes'][number]) => {
  if (created) {
    return [t('office.sheet.newCar'), ...cells.slice(1).map((cell) => t('office.sheet.cellSet', cell))].join(' · ')
  }
  const empty = t('office.sheet.empty')
  return cells
    .map(({ column, before, after }) =>
      t('office.sheet.cellChanged', { column, before: before || empty, after: after || empty }),
    )
    .join('\n')
}

export const SheetChanges = ({ changes, created, updated, ignoredColumns }: ImportResult) => (
  <>
    <Notice
      tone="warning"
      message={ignoredColumns.length > 0 && t('office.sheet.ignored', { columns: ignoredColumns.join(', ') })}
    />
    <Notice message={changes.length < created + updated && t('office.sheet.firstOnly', { shown: changes.length })} />
    <Table
      titled
      label={t('office.sheet.changes')}
      items={changes.map((change) => ({ ...change, id: change.plate }))}
      columns={[
        { title: t('office.fields.plate'), share: 1.5, cell: ({ plate }) => plate },
        { title: t('office.sheet.row'), wideOnly: true, cell: ({ row }) => row },
        { title: t('office.sheet.change'), share: 9, cell: describeCells },
      ]}
      empty={t('office.sheet.nothingToDo')}
    />
  </>
)
