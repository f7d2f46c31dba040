import type { api } from '@rental/contract'
import { toMe } from '../services/accountViews'
import type { Controller } from './controller'

export const showMe: Controller<typeof api.me> = (deps, caller) => toMe(deps, caller)
