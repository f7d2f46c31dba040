import { adminApi, type Endpoint } from '@rental/contract'
import * as cars from '../controllers/admin/cars'
import * as extras from '../controllers/admin/extras'
import * as holidays from '../controllers/admin/holidays'
import * as protectionPlans from '../controllers/admin/protectionPlans'
import * as stations from '../controllers/admin/stations'
import type { Controller } from '../controllers/controller'
import { bind } from './bind'

const ACTIONS = ['list', 'create', 'edit', 'remove'] as const

type Action = (typeof ACTIONS)[number]

const bindResource = <Api extends Record<Action, Endpoint>>(
  endpoints: Api,
  controllers: NoInfer<{ [Name in Action]: Controller<Api[Name]> }>,
) => ACTIONS.map(<Name extends Action>(action: Name) => bind(endpoints[action], controllers[action]))

export const adminRoutes = [
  ...bindResource(adminApi.stations, stations),
  ...bindResource(adminApi.cars, cars),
  ...bindResource(adminApi.protectionPlans, protectionPlans),
  ...bindResource(adminApi.extras, extras),
  ...bindResource(adminApi.holidays, holidays),
]
