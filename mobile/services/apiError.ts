import type { RefusalBody } from '@rental/contract'
import { t } from '@/lang/i18n'

export class ApiError extends Error {
  readonly code: string
  readonly fields: Record<string, string>

  /** `status` is null when no answer came, and then the server may or may not have acted. */
  constructor(
    readonly status: number | null,
    readonly body: RefusalBody,
  ) {
    super(body.message)
    this.code = body.code
    this.fields = body.fields ?? {}
  }
}

export const hasRefusalCode = (error: unknown, ...codes: string[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code)

/**
 * The server read the request and refused it. After any other failure it may or may not have acted. One that the
 * rate limit turned away `unread` says nothing of an earlier try.
 */
export const wasRefused = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status !== null && error.status < 500 && !error.body.unread

/** A sentence that is fit to show, whatever was thrown. */
export const messageOf = (error: unknown) => (error instanceof ApiError ? error.message : t('common.unexpected'))
