import { api } from '@rental/contract'
import { showHealth, showOpenApi, showOperator } from '../controllers/service'
import { bind } from './bind'

export const serviceRoutes = [
  bind(api.health, showHealth),
  bind(api.operator, showOperator),
  bind(api.openApi, showOpenApi),
]
