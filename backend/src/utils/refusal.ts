import type { RefusalBody } from '@rental/contract'
import type { TextValues } from '@rental/i18n'
import { isBefore } from '@rental/rules'
import type { en } from '../lang/en'
import { t } from '../lang/i18n'

export type RefusalCode = keyof typeof en.refusals

/** An answer that the caller can act on, as opposed to a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.code)
  }
}

interface RefusalOptions {
  /** Fill the code's own sentence. */
  values?: TextValues
  /** Stands in place of the code's own sentence. */
  message?: string
  /** Further fields of the answer, such as `distanceM`. */
  details?: Record<string, unknown>
  /** For `Retry-After`. The app sends the same request again by itself after this long. */
  retryAfterSeconds?: number
}

export const refuse = (status: number, code: RefusalCode, options: RefusalOptions = {}) => {
  const { values, message = t(`refusals.${code}`, values), details, retryAfterSeconds } = options
  return new Refusal(status, { code, message, ...details }, retryAfterSeconds)
}

export const conflict = (code: RefusalCode, particulars?: RefusalOptions) => refuse(409, code, particulars)

export const notFound = () => refuse(404, 'not_found')

export const invalid = (fields: Record<string, string>) =>
  refuse(400, 'invalid', { message: Object.values(fields)[0], details: { fields } })

/** For a request that was held up on a weak signal until its sender had stopped waiting. */
export const refuseIfExpired = (validUntil: Date | undefined, now: Date) => {
  if (validUntil && isBefore(validUntil, now)) {
    throw conflict('request_expired')
  }
}
