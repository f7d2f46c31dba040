import { api } from '@rental/contract'
import { showHealth, showOperator } from '../controllers/service'
import { bind } from './bind'

export const serviceRoutes = [
  bind(api.health, showHealth),
  bind(api.operator, showOperator),
]
