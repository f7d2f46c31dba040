import { SERVER_TIME_HEADER } from '@rental/contract'
import compression from 'compression'
import cors from 'cors'
import express, { type RequestHandler } from 'express'
import helmet from 'helmet'
import { createAdmission } from './middlewares/admission'
import { handleErrors } from './middlewares/errors'
import { createRateLimits } from './middlewares/rateLimits'
import { logRequests } from './middlewares/requestLog'
import { createAuthenticator } from './middlewares/session'
import { routes } from './routes'
import { carReportRoutes } from './routes/carReports'
import { challengePages } from './routes/challenges'
import { deletionFormRoute } from './routes/pages'
import type { Dependencies } from './services/dependencies'
import { notFound } from './utils/refusal'

/** `pages` is whatever else the entry point serves from the same address. */
export const buildApp = (deps: Dependencies, pages: RequestHandler[] = []) => {
  const { settings } = deps
  const app = express().set('etag', false).set('trust proxy', settings.trustedProxies)

  app.use(logRequests(deps.log), helmet(), compression())
  if (settings.webOrigins.length > 0) {
    app.use(cors({ origin: settings.webOrigins, exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'] }))
  }
  // A whole fleet reports from one address, so its reports are not counted.
  app.use('/car-reports', carReportRoutes(deps))

  const authenticator = createAuthenticator(deps)
  const limits = createRateLimits(settings, authenticator)
  const { giveWayToDoors, admitted } = createAdmission(deps, authenticator)
  for (const { endpoint, handler } of routes) {
    const serve = admitted(endpoint, (ofRequest) => handler(ofRequest, authenticator))
    app[endpoint.method](endpoint.path, giveWayToDoors(endpoint), limits.of(endpoint), serve)
  }

  app.use(giveWayToDoors(), challengePages(deps, limits.bankPages), limits.open, deletionFormRoute(deps), ...pages)
  app.use((_request, _response, next) => next(notFound()))
  app.use(handleErrors(deps.log))
  return app
}
