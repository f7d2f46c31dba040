import type { ErrorRequestHandler } from 'express'
import { timeoutOf } from '../db/timeouts'
import { t } from '../lang/i18n'
import { describeError, type Log } from '../utils/log'
import { invalid, Refusal, refuse } from '../utils/refusal'
import { bodyTooLarge } from './input'

// Express and its body parser mark what the client got wrong with a status. Their messages quote the body, so none is
// passed on.
const asRefusal = (error: unknown) => {
  if (error instanceof Refusal) {
    return error
  }
  // An axios error's status is another server's answer to us, and says nothing of this request.
  const hasOwnStatus = error instanceof Error && 'status' in error && !('isAxiosError' in error)
  const status = hasOwnStatus ? Number(error.status) : 500
  if (status === 413) {
    return bodyTooLarge()
  }
  return status >= 400 && status < 500 ? invalid({ body: t('common.badRequest') }) : null
}

/** It is not `unread`, as an earlier transaction of the request may have committed. */
const timedOut = () => refuse(503, 'busy', { retryAfterSeconds: 1 })

/** The one place where an error becomes a response. */
export const handleErrors =
  (log: Log): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const refusal = asRefusal(error)
    const timeout = timeoutOf(error)
    if (!refusal) {
      // A held row is somebody else's doing, and passes.
      log[timeout === 'lock' ? 'warn' : 'error']('A request failed', {
        method: request.method,
        route: request.route?.path,
        requestId: response.locals.requestId,
        ...describeError(error),
      })
    }
    if (response.headersSent) {
      response.destroy()
      return
    }
    const { status, body, retryAfterSeconds } = refusal ?? (timeout ? timedOut() : refuse(500, 'server_error'))
    if (retryAfterSeconds) {
      response.setHeader('Retry-After', retryAfterSeconds)
    }
    response.status(status).type('json').json(body)
  }
