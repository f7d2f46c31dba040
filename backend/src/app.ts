import { SERVER_TIME_HEADER } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import compression from 'compression'
import cors from 'cors'
import express, { type RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'
import helmet from 'helmet'
import { handleErrors } from './middlewares/errors'
import { logRequests } from './middlewares/requestLog'
import { createAuthenticator } from './middlewares/session'
import { routes } from './routes'
import { carReportRoutes } from './routes/carReports'
import { challengePages } from './routes/challenges'
import { deletionFormRoute } from './routes/pages'
import type { Dependencies } from './services/dependencies'
import { notFound, refuse } from './utils/refusal'

/** `pages` is whatever else the entry point serves from the same address. */
export const buildApp = (deps: Dependencies, pages: RequestHandler[] = []) => {
  const { settings } = deps
  const app = express().set('etag', false).set('trust proxy', settings.trustedProxies)

  app.use(logRequests(deps.log), helmet(), compression())
  if (settings.webOrigins.length > 0) {
    app.use(cors({ origin: settings.webOrigins, exposedHeaders: [SERVER_TIME_HEADER] }))
  }
  // A whole fleet reports from one address, so its reports come before the limit.
  app.use('/car-reports', carReportRoutes(deps))
  if (settings.requestsPerMinute !== null) {
    app.use(
      rateLimit({
        windowMs: MINUTE_MS,
        limit: settings.requestsPerMinute,
        legacyHeaders: false,
        validate: false,
        handler: (_request, _response, next) => next(refuse(429, 'too_many', { details: { unread: true } })),
      }),
    )
  }

  const authenticate = createAuthenticator(deps)
  for (const { endpoint, handler } of routes) {
    app[endpoint.method](endpoint.path, handler(deps, authenticate))
  }

  app.use(challengePages(deps), deletionFormRoute(deps), ...pages)
  app.use((_request, _response, next) => next(notFound()))
  app.use(handleErrors(deps.log))
  return app
}
