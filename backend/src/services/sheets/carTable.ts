import { SHEET_COLUMNS, type SheetColumn, type SheetProblem } from '@rental/contract'
import { formatNumber, MAX_SHEET_ROWS } from '@rental/rules'
import { t } from '../../lang/i18n'
import { bareWord, type Cell } from './cells'
import { readCsv } from './csv'
import { LAST_ROW, refuseAsTooLarge, refuseSheet } from './problems'
import { isWorkbook, readWorkbook } from './workbook'

const HEAD_ROWS = 50
// Longer than any field allows, so a cell that is cut here is still refused as too long.
const LONGEST_CELL = 300

const OTHER_HEADINGS: Partial<Record<SheetColumn, string[]>> = {
  plate: ['plate number', 'plate no', 'number plate', 'licence plate', 'license plate', 'registration'],
  station: ['station name', 'station id'],
  transmission: ['gearbox'],
  hourlyRate: ['price per hour'],
  dailyRate: ['price per day'],
  kmPerDayIncluded: ['km per day', 'km included per day'],
  extraKmRate: ['price per extra km'],
  deviceId: ['tracker', 'tracker id', 'imei'],
  inMaintenance: ['maintenance', 'status'],
  insuranceExpiry: ['insurance'],
  fitnessExpiry: ['fitness'],
  revenueLicenseExpiry: ['revenue licence', 'revenue license'],
}

export const headingOf = (column: SheetColumn) => t(`fleet.columns.${column}`)

const COLUMN_OF = new Map(
  SHEET_COLUMNS.flatMap((column) =>
    [column, headingOf(column), ...(OTHER_HEADINGS[column] ?? [])].map((name) => [bareWord(name), column] as const),
  ),
)

const trimmed = (cell: Cell) => (typeof cell === 'string' ? cell.trim().slice(0, LONGEST_CELL) : cell)

/** A unit may follow the heading, as in "Daily rate (GYD)". */
const columnOf = (heading: Cell) =>
  COLUMN_OF.get(bareWord(String(trimmed(heading)).replace(/\((GYD|G?Y?\$|km)\)/i, '')))

const findHeadings = (rows: Cell[][]) => {
  const counts = rows.slice(0, HEAD_ROWS).map((cells) => {
    const columns = cells.map(columnOf)
    return columns.includes('plate') ? columns.filter(Boolean).length : 0
  })
  const count = Math.max(0, ...counts)
  return { count, index: counts.indexOf(count) }
}

const countHeadings = (rows: Cell[][]) => findHeadings(rows).count

export interface CarTable {
  /** As the file spells them. */
  headings: Map<SheetColumn, string>
  ignoredColumns: string[]
  /** `stray` is a cell to the right of the last heading. */
  rows: { row: number; cells: Map<SheetColumn, Cell>; stray: Cell | undefined }[]
  decimalComma: boolean
}

const readHeadings = (written: string[], row: number) => {
  const headings = new Map<SheetColumn, string>()
  const problems: SheetProblem[] = []
  for (const heading of written) {
    const column = columnOf(heading)
    if (column && headings.has(column)) {
      problems.push({ row, column: heading, message: t('fleet.cells.repeatedColumn') })
    } else if (column) {
      headings.set(column, heading)
    }
  }
  if (problems.length > 0) {
    throw refuseSheet(problems)
  }
  return { headings, ignoredColumns: written.filter((heading) => heading !== '' && !columnOf(heading)) }
}

/** Finds the table of cars in a CSV or xlsx file, below any title, and leaves out its empty rows. */
export const readCarTable = async (file: Buffer): Promise<CarTable> => {
  const workbook = isWorkbook(file)
  const { rows: all, decimalComma } = workbook
    ? { rows: await readWorkbook(file, (rows) => countHeadings(rows) > 0), decimalComma: false }
    : await readCsv(file, HEAD_ROWS, countHeadings)
  const head = findHeadings(all)
  if (head.count === 0) {
    throw refuseSheet([{ row: 1, column: headingOf('plate'), message: t('fleet.file.noHeadings') }])
  }
  const written = (all[head.index] ?? []).map((cell) => String(trimmed(cell)))
  const columns = written.map(columnOf)
  const width = written.findLastIndex((heading) => heading !== '') + 1
  // A printed list repeats its headings, and may end with sums.
  const isNoCar = (cells: Cell[]) => {
    const plate = cells[columns.indexOf('plate')] ?? ''
    return columnOf(plate) === 'plate' || /^totals?$/.test(bareWord(plate))
  }
  const filled = all
    .map((cells: Cell[], index) => ({ row: index + 1, cells: cells.map(trimmed) }))
    .slice(head.index + 1)
    .filter(({ cells }) => cells.some((cell) => cell !== '') && !isNoCar(cells))
  if (filled.length > MAX_SHEET_ROWS) {
    throw refuseAsTooLarge(t('fleet.file.tooManyRows', { max: formatNumber(MAX_SHEET_ROWS) }))
  }
  if (all.length > LAST_ROW) {
    throw refuseAsTooLarge(t('fleet.file.farCells'))
  }
  const rows = filled.map(({ row, cells }) => ({
    row,
    cells: new Map(columns.flatMap((column, index) => (column ? [[column, cells[index] ?? ''] as const] : []))),
    // In a CSV it means that a cell was split in two, and those after it are under the wrong headings.
    stray: workbook ? undefined : cells.slice(width).find((cell) => cell !== ''),
  }))
  return { ...readHeadings(written, head.index + 1), rows, decimalComma }
}
