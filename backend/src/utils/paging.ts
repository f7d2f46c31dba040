import type * as z from 'zod'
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
