import type { RefusalBody } from '@rental/contract'
import type { TextValues } from '@rental/i18n'
import type { en } from '../lang/en'
import { t } from '../lang/i18n'

export type RefusalCode = keyof typeof en.refusals

/** An answer that the caller can act on, as opposed to a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.code)
  }
}

interface Particulars {
  /** Fill the code's own sentence. */
  values?: TextValues
  /** Stands in place of the code's own sentence. */
  message?: string
  /** Further fields of the answer, such as `distanceM`. */
  details?: Record<string, unknown>
}

export const refuse = (status: number, code: RefusalCode, { values, message, details }: Particulars = {}) =>
  new Refusal(status, { code, message: message ?? t(`refusals.${code}`, values), ...details })

export const conflict = (code: RefusalCode, particulars?: Particulars) => refuse(409, code, particulars)

export const notFound = () => refuse(404, 'not_found')

export const invalid = (fields: Record<string, string>) =>
  refuse(400, 'invalid', { message: Object.values(fields)[0], details: { fields } })

/** The first row, or 404. */
export const found = <Row>([row]: (Row | undefined)[]): Row => {
  if (row === undefined) {
    throw notFound()
  }
  return row
}
