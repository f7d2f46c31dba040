import { api } from '@rental/contract'
import * as auth from '../controllers/auth'
import { bind } from './bind'

export const authRoutes = [
  bind(api.signUp, auth.signUp),
  bind(api.signIn, auth.signIn),
  bind(api.signOut, auth.signOut),
  bind(api.requestResetCode, auth.requestResetCode),
  bind(api.resetPassword, auth.resetPassword),
  bind(api.changePassword, auth.changePassword),
  bind(api.addInstall, auth.addInstall),
]
