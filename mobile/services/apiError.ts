import type { RefusalBody } from '@rental/contract'
import { t } from '@/lang/i18n'

export class ApiError extends Error {
  readonly code: string
  readonly fields: Record<string, string>

  /** `status` is null when no answer came, and then the server may or may not have acted. */
  constructor(
    readonly status: number | null,
    readonly body: RefusalBody,
    readonly retryAfterMs = 0,
  ) {
    super(body.message)
    this.code = body.code
    this.fields = body.fields ?? {}
  }
}

export const hasRefusalCode = (error: unknown, ...codes: string[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code)

/**
 * The server read the request and refused it. After any other failure it may or may not have acted. One that a
 * busy server turned away `unread` says nothing of an earlier try.
 */
export const wasRefused = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status !== null && error.status < 500 && !error.body.unread

/** How long the server asked to be left alone, or 0. */
export const retryAfterMs = (error: unknown) => (error instanceof ApiError ? error.retryAfterMs : 0)

/** This try changed nothing, and the server has said when to send the next. */
export const wasTurnedAway = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.retryAfterMs > 0 && error.body.unread === true

/** A sentence that is fit to show, whatever was thrown. */
export const messageOf = (error: unknown) => (error instanceof ApiError ? error.message : t('common.unexpected'))
