import { api } from '@rental/contract'
import * as health from '../controllers/health'
import * as keys from '../controllers/keys'
import * as service from '../controllers/service'
import { bind, type Route } from './bind'

/** Phones poll with HEAD, and turn Unlock off when that fails, which a failing photo store must not make them do. */
const healthRoute: Route = {
  endpoint: api.health,
  handler(...given) {
    const forPhones = bind(api.health, health.showReachable).handler(...given)
    const forOperators = bind(api.health, health.showReady).handler(...given)
    return (request, ...rest) => (request.method === 'HEAD' ? forPhones : forOperators)(request, ...rest)
  },
}

export const serviceRoutes = [
  healthRoute,
  bind(api.operator, service.showOperator),
  bind(api.settleKey, keys.settle),
  bind(api.openApi, service.showOpenApi),
]
