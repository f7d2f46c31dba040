import { api } from '@rental/contract'
import * as emailAddresses from '../controllers/emailAddresses'
import { bind } from './bind'

export const emailAddressRoutes = [
  bind(api.changeEmail, emailAddresses.change),
  bind(api.cancelEmailChange, emailAddresses.cancelChange),
  bind(api.requestEmailCode, emailAddresses.requestCode),
  bind(api.confirmEmail, emailAddresses.confirm),
]
