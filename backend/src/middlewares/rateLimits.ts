import { api, type Endpoint } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import type { RequestHandler } from 'express'
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'
import type { Settings } from '../config/settings'
import { refuse } from '../utils/refusal'
import { isForDoors } from './admission'
import type { Authenticator } from './session'

// Sooner than the minute may end, as a refusal costs little and someone may be waiting at a car.
const COME_BACK = { retryAfterSeconds: 10, details: { unread: true } }

/**
 * Counts requests for each account, as thousands of phones can share one address of their carrier. Those with no
 * session are counted for each address. Each kind has a count of its own, so no other use can shut a renter out of a
 * car or a payment.
 */
export const createRateLimits = ({ requestsPerMinute }: Settings, { accountOf }: Authenticator) => {
  const newCount = (): RequestHandler[] =>
    requestsPerMinute === null
      ? []
      : [
          rateLimit({
            windowMs: MINUTE_MS,
            limit: requestsPerMinute,
            legacyHeaders: false,
            validate: false,
            keyGenerator: async (request) => (await accountOf(request)) ?? ipKeyGenerator(request.ip ?? ''),
            handler: (_request, _response, next) => next(refuse(429, 'too_many', COME_BACK)),
          }),
        ]
  const [doors, signedIn, open] = [newCount(), newCount(), newCount()]

  return {
    open,
    bankPages: newCount(),
    of(endpoint: Endpoint) {
      // The app asks this with no token, to learn whether it is online.
      if (endpoint === api.health) {
        return []
      }
      if (endpoint.access === 'public') {
        return open
      }
      return isForDoors(endpoint) ? doors : signedIn
    },
  }
}
