import { api } from '@rental/contract'
import { showMe } from '../controllers/profile'
import { bind } from './bind'

export const accountRoutes = [
  bind(api.me, showMe),
]
