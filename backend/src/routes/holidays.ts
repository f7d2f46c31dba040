import { adminApi } from '@rental/contract'
import * as holidays from '../controllers/holidays'
import { bindAdmin } from './bind'

export const holidayRoutes = bindAdmin(adminApi.holidays, holidays)
