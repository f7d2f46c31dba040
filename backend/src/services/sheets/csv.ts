import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { CsvError, parse } from 'csv-parse'
import { isUtf8 } from 'node:buffer'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { setImmediate } from 'node:timers/promises'
import { t } from '../../lang/i18n'
import { LAST_ROW, refuseFile, refuseSheet } from './problems'

const DELIMITERS = [',', ';', '\t', '|']
const CHUNK_BYTES = 16 * 1024
const MOST_COLUMNS = 1000

/** Lets other requests be answered between one piece and the next. */
export async function* inPieces(bytes: Buffer, size: number) {
  for (let start = 0; start < bytes.length; start += size) {
    yield bytes.subarray(start, start + size)
    await setImmediate()
  }
}

const readRows = async (utf8: Buffer, delimiter: string, to: number) => {
  const rows: string[][] = []
  const parser = parse({
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    on_record(cells: string[]) {
      rows.push(cells.slice(0, MOST_COLUMNS))
      return null
    },
  })
  const error = await pipeline(Readable.from(inPieces(utf8, CHUNK_BYTES)), parser.resume()).catch(
    (thrown: unknown) => thrown,
  )
  return { rows, broken: error instanceof CsvError }
}

/** Takes the delimiter under which `countHeadings` finds the most in the first rows. */
export const readCsv = async (file: Buffer, headRows: number, countHeadings: (rows: string[][]) => number) => {
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252')
  if (text.includes('\0')) {
    throw refuseFile(t('fleet.file.unreadable'))
  }
  const utf8 = Buffer.from(text)
  const counts: number[] = []
  for (const candidate of DELIMITERS) {
    counts.push(countHeadings((await readRows(utf8.subarray(0, 4 * CHUNK_BYTES), candidate, headRows)).rows))
  }
  const delimiter = DELIMITERS[counts.indexOf(Math.max(...counts))] ?? ','
  const { rows, broken } = await readRows(utf8, delimiter, LAST_ROW + 1)
  if (broken) {
    throw refuseSheet([{ row: rows.length + 1, column: '', message: t('fleet.file.openQuote') }])
  }
  // Spreadsheets write semicolons where the comma is the decimal mark.
  return { rows, decimalComma: delimiter === ';' }
}
