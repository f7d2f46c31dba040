import { Unzip, UnzipInflate, zipSync } from 'fflate'
import { readSheet, SheetNotFoundError } from 'read-excel-file/node'
import { t } from '../../lang/i18n'
import { Refusal } from '../../utils/refusal'
import type { Cell } from './cells'
import { inPieces } from './csv'
import { LAST_ROW, refuseAsTooLarge, refuseFile } from './problems'

// 5,000 cars unpack to about 4 MB.
const MAX_UNPACKED_MB = 25
const MOST_PARTS = 1000
const SHEETS_TRIED = 10
// Deflate packs a thousandfold at most, so no piece unpacks to more than 4 MB.
const PIECE_BYTES = 4096

export const isWorkbook = (file: Buffer) => file.toString('latin1', 0, 4) === 'PK\x03\x04'

/** Counts the bytes as they come out, since the sizes that a zip declares may be untrue. */
const unpackXml = async (file: Buffer) => {
  const parts = new Map<string, Uint8Array[]>()
  let bytes = 0
  const unzip = new Unzip((part) => {
    if (/\.(xml|rels)$/.test(part.name)) {
      const chunks: Uint8Array[] = []
      parts.set(part.name, chunks)
      part.ondata = (error, chunk) => {
        if (error) {
          throw error
        }
        bytes += chunk.length
        chunks.push(chunk)
      }
      part.start()
    }
  })
  unzip.register(UnzipInflate)
  for await (const piece of inPieces(file, PIECE_BYTES)) {
    unzip.push(piece)
    if (bytes > MAX_UNPACKED_MB * 2 ** 20 || parts.size > MOST_PARTS) {
      throw refuseAsTooLarge(t('fleet.file.unpacksTooLarge', { megabytes: MAX_UNPACKED_MB }))
    }
  }
  unzip.push(new Uint8Array(), true)
  return [...parts].map(([name, chunks]) => ({ name, xml: Buffer.concat(chunks).toString() }))
}

const EMPTY_CELL = /<c\s[^<>]*\/>/g
const EMPTY_ROW = /<row\s[^<>]*(\/>|><\/row>)/g
const ADDRESS = /\br\s*=\s*["']([^"']*)/g
const UP_TO_COLUMN_CZ = /^(?:[A-C]?[A-Z])?(\d+)$/

/** The reader fills in every cell up to the farthest, so one at the sheet's far corner would use up all memory. */
const withoutFarCells = (sheetXml: string) => {
  const xml = sheetXml.replace(EMPTY_CELL, '').replace(EMPTY_ROW, '')
  for (const [, address = ''] of xml.matchAll(ADDRESS)) {
    if (!(Number(UP_TO_COLUMN_CZ.exec(address)?.[1]) <= LAST_ROW)) {
      throw refuseAsTooLarge(t('fleet.file.farCells'))
    }
  }
  return xml
}

/** The reader has no limits of its own, so it is given a copy that holds only what was checked. */
const checkedCopy = async (file: Buffer) => {
  const parts = (await unpackXml(file)).map(({ name, xml }) => {
    const checked = /<(\w+:)?sheetData/.test(xml) ? withoutFarCells(xml) : xml
    return [name, Buffer.from(checked)] as const
  })
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }))
}

/** The rows of the first sheet that `isWanted`, or none. */
export const readWorkbook = async (file: Buffer, isWanted: (rows: Cell[][]) => boolean) => {
  try {
    const copy = await checkedCopy(file)
    for (let sheet = 1; sheet <= SHEETS_TRIED; sheet += 1) {
      // The library's types give the Date constructor where it answers a Date.
      const rows = (await readSheet(copy, sheet)).map((cells) => cells.map((cell) => (cell ?? '') as Cell))
      if (isWanted(rows)) {
        return rows
      }
    }
  } catch (error) {
    if (!(error instanceof SheetNotFoundError)) {
      throw error instanceof Refusal ? error : refuseFile(t('fleet.file.unreadable'))
    }
  }
  return []
}
