import { api } from '@rental/contract'
import * as payments from '../controllers/payments'
import { bind } from './bind'

export const paymentRoutes = [
  bind(api.paymentAttempt, payments.showAttempt),
  bind(api.payBalance, payments.payBalance),
  bind(api.replaceCard, payments.replaceCard),
  bind(api.removeCard, payments.removeCard),
]
