import { adminApi, api } from '@rental/contract'
import * as extras from '../controllers/extras'
import { bind, bindAdmin } from './bind'

export const extraRoutes = [bind(api.extras, extras.list), ...bindAdmin(adminApi.extras, extras)]
