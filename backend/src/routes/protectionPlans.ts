import { adminApi, api } from '@rental/contract'
import * as protectionPlans from '../controllers/protectionPlans'
import { bind, bindAdmin } from './bind'

export const protectionPlanRoutes = [
  bind(api.protectionPlans, protectionPlans.listOnSale),
  ...bindAdmin(adminApi.protectionPlans, protectionPlans),
]
