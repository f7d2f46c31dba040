import { api } from '@rental/contract'
import * as users from '../controllers/users'
import { bind } from './bind'

export const userRoutes = [
  bind(api.me, users.showMe),
  bind(api.editProfile, users.editProfile),
  bind(api.submitDocuments, users.submitDocuments),
  bind(api.addPushToken, users.addPushToken),
  bind(api.exportAccount, users.exportAccount),
  bind(api.deleteAccount, users.deleteAccount),
  bind(api.suspendUser, users.suspendUser),
  bind(api.reinstateUser, users.reinstateUser),
]
