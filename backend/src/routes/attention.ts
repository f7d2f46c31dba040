import { api } from '@rental/contract'
import * as attention from '../controllers/attention'
import { bind } from './bind'

export const attentionRoutes = [bind(api.attention, attention.list), bind(api.dismissAlert, attention.dismiss)]
