import type { RequestHandler } from 'express'
import { newId } from '../utils/ids'
import type { Log } from '../utils/log'

/** Logs the route's pattern and never its address, query or body, any of which can name a person. */
export const logRequests =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const requestId = newId()
    const began = performance.now()
    response.locals.requestId = requestId
    response.setHeader('X-Request-Id', requestId)
    response.on('finish', () => {
      const { statusCode: status } = response
      // Reads and cars' reports that went well are most of the traffic, and tell an operator little.
      const routine = status < 400 && (request.method === 'GET' || request.originalUrl.startsWith('/car-reports/'))
      const level = routine ? 'http' : 'info'
      if (log.isLevelEnabled(level)) {
        log.log({
          level,
          message: 'Answered',
          requestId,
          method: request.method,
          route: request.route?.path,
          status,
          ms: Math.round(performance.now() - began),
        })
      }
    })
    next()
  }
