import { stringify } from 'csv-stringify/sync'
import { Readable } from 'node:stream'
import { download } from './replies'

type Cell = string | number | null

type Batches<Row> = AsyncIterable<Row[]> | Row[][]

// The byte order mark tells spreadsheets that names are in UTF-8.
const toCsv = (rows: Cell[][], bom = false) =>
  stringify(rows, { bom, escape_formulas: true, quoted_match: /[;\t\r\n]/, record_delimiter: 'windows' })

/** A spreadsheet in which no text can run as a formula. Each batch is read only once the last has been sent. */
export const csvDownload = <Column extends string>(
  name: string,
  columns: readonly Column[],
  headingOf: (column: Column) => string,
  batches: Batches<Record<NoInfer<Column>, Cell>>,
) => {
  async function* chunks() {
    yield toCsv([columns.map(headingOf)], true)
    for await (const rows of batches) {
      yield toCsv(rows.map((row) => columns.map((column) => row[column])))
    }
  }
  return download(`${name}.csv`, Readable.from(chunks(), { objectMode: false }))
}

const BATCH = 1000

/** `read` answers up to `take` rows that follow `after`. */
export async function* inBatches<Position, Row extends Position>(
  start: Position,
  read: (after: Position, take: number) => Promise<Row[]>,
) {
  for (let after: Position | undefined = start; after;) {
    const rows: Row[] = await read(after, BATCH)
    yield rows
    after = rows[BATCH - 1]
  }
}
