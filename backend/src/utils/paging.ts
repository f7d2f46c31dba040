import type { pageQuery } from '@rental/contract'
import * as z from 'zod'
import { t } from '../lang/i18n'
import { invalid } from './refusal'

/** A cursor is the sort key of the last row sent, so a page costs the same however deep it is. */
export const readCursor = <Key extends z.ZodType>(cursor: string | undefined, key: Key): z.output<Key> | null => {
  if (!cursor) {
    return null
  }
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw invalid({ cursor: t('common.badCursor') })
  }
}

/** Takes up to `limit + 1` rows: the extra one only tells that there is a next page. */
export const toPage = <Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
) => {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map(toItem),
    next: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  }
}

export type PageQuery = z.output<typeof pageQuery>

/** Up to `take` rows whose `seq` is above `after`. */
export interface PageRange {
  after: number
  take: number
}

const sequenceKey = z.int()

/** Pages rows in the order in which they were made. */
export const pageBySequence = async <Row extends { seq: number }>(
  { cursor, limit }: PageQuery,
  read: (range: PageRange) => Promise<Row[]>,
) => {
  const rows = await read({ after: readCursor(cursor, sequenceKey) ?? 0, take: limit + 1 })
  return toPage(
    rows,
    limit,
    (row) => row.seq,
    ({ seq: _seq, ...item }) => item,
  )
}
