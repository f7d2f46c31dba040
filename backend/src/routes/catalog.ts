import { api } from '@rental/contract'
import { listExtras, listFreeCars, listProtectionPlans, listStations, listTakenCars } from '../controllers/catalog'
import { bind } from './bind'

export const catalogRoutes = [
  bind(api.stations, listStations),
  bind(api.freeCars, listFreeCars),
  bind(api.takenCars, listTakenCars),
  bind(api.protectionPlans, listProtectionPlans),
  bind(api.extras, listExtras),
]
