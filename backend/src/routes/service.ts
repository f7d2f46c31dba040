import { api } from '@rental/contract'
import * as keys from '../controllers/keys'
import * as service from '../controllers/service'
import { bind } from './bind'

export const serviceRoutes = [
  bind(api.health, service.showHealth),
  bind(api.operator, service.showOperator),
  bind(api.settleKey, keys.settle),
  bind(api.openApi, service.showOpenApi),
]
