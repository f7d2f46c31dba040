import { api } from '@rental/contract'
import { signIn, signOut, signUp } from '../controllers/auth'
import { deleteAccount } from '../controllers/deletion'
import { requestResetCode, resetPassword } from '../controllers/passwordReset'
import { addPushToken, editProfile, showMe } from '../controllers/profile'
import { submitDocuments } from '../controllers/reviews'
import { bind } from './bind'

export const accountRoutes = [
  bind(api.me, showMe),
  bind(api.signUp, signUp),
  bind(api.signIn, signIn),
  bind(api.signOut, signOut),
  bind(api.requestResetCode, requestResetCode),
  bind(api.resetPassword, resetPassword),
  bind(api.editProfile, editProfile),
  bind(api.deleteAccount, deleteAccount),
  bind(api.submitDocuments, submitDocuments),
  bind(api.addPushToken, addPushToken),
]
