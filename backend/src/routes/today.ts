import { api } from '@rental/contract'
import * as today from '../controllers/today'
import { bind } from './bind'

export const todayRoutes = [bind(api.today, today.show)]
