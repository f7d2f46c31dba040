import { carForm, type DateOrder, type SheetColumn } from '@rental/contract'
import { PAPERS } from '@rental/rules'
import { setImmediate } from 'node:timers/promises'
import * as z from 'zod'
import { t } from '../../lang/i18n'
import type { CarTable } from './carTable'
import {
  bareWord,
  CellProblem,
  dateOrderShownBy,
  readDate,
  readNumber,
  readText,
  readYesOrNo,
  UnclearDate,
  type Cell,
} from './cells'

const ROWS_AT_A_TIME = 50

// A cell is held to the same rules as its field in the form.
const rowForm = carForm
  .omit({ stationId: true, photoKey: true, status: true })
  .extend({ station: carForm.shape.model, inMaintenance: z.boolean().optional() })

const OTHER_WORDS = new Map([
  ['automatic', 'auto'],
  ['gas', 'petrol'],
  ['gasoline', 'petrol'],
  ['gasolene', 'petrol'],
  ['ev', 'electric'],
])

const NO_DATE = ['', 'na', 'none', 'null']

interface Notation {
  decimalComma: boolean
  dateOrder: DateOrder | undefined
}

const readCell = (column: SheetColumn, cell: Cell, { decimalComma, dateOrder }: Notation) => {
  switch (column) {
    case 'insuranceExpiry':
    case 'fitnessExpiry':
    case 'revenueLicenseExpiry':
      return NO_DATE.includes(
        String(cell)
          .replace(/[-–—/]/g, '')
          .toLowerCase(),
      )
        ? null
        : readDate(cell, dateOrder)
    case 'inMaintenance':
      return cell === '' ? undefined : readYesOrNo(cell)
    case 'transmission':
    case 'fuel':
      return OTHER_WORDS.get(bareWord(cell)) ?? bareWord(cell)
    case 'seats':
    case 'hourlyRate':
    case 'dailyRate':
    case 'kmPerDayIncluded':
    case 'extraKmRate':
      return cell === '' ? undefined : readNumber(cell, decimalComma)
    default:
      return readText(cell)
  }
}

export interface RowProblem {
  row: number
  column: SheetColumn
  message: string
  unclearDate?: boolean
}

export interface CarRowValues {
  row: number
  /** Those that could be read. */
  values: Partial<z.output<typeof rowForm>>
  problems: RowProblem[]
}

const readRow = ({ row, cells, stray }: CarTable['rows'][number], notation: Notation): CarRowValues => {
  const values = {}
  const problems: RowProblem[] = []
  for (const [column, cell] of cells) {
    try {
      const { data, error } = rowForm.shape[column].safeParse(readCell(column, cell, notation))
      if (error) {
        throw new CellProblem(error.issues[0]?.message)
      }
      Object.assign(values, data !== undefined && { [column]: data })
    } catch (error) {
      if (!(error instanceof CellProblem)) {
        throw error
      }
      problems.push({ row, column, message: error.message, unclearDate: error instanceof UnclearDate })
    }
  }
  if (stray !== undefined) {
    const column = [...cells.keys()].at(-1) ?? 'plate'
    problems.push({ row, column, message: t('fleet.cells.extraCell', { text: String(stray) }) })
  }
  return { row, values, problems }
}

/** Undefined if the file's dates show neither order, or both. */
const dateOrderOf = ({ rows }: CarTable) => {
  const dates = new Set(rows.flatMap(({ cells }) => PAPERS.map((paper) => cells.get(paper) ?? '')))
  const [order, other] = new Set([...dates].flatMap((cell) => dateOrderShownBy(cell) ?? []))
  return other ? undefined : order
}

/** Reads every cell. Nothing here depends on what is stored, so it is done before any row is held. */
export const readCarRows = async (table: CarTable, dateOrder = dateOrderOf(table)) => {
  const read: CarRowValues[] = []
  for (const row of table.rows) {
    if (read.push(readRow(row, { decimalComma: table.decimalComma, dateOrder })) % ROWS_AT_A_TIME === 0) {
      await setImmediate()
    }
  }
  return read
}
