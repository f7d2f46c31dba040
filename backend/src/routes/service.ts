import { api } from '@rental/contract'
import * as service from '../controllers/service'
import { bind } from './bind'

export const serviceRoutes = [
  bind(api.health, service.showHealth),
  bind(api.operator, service.showOperator),
  bind(api.openApi, service.showOpenApi),
]
