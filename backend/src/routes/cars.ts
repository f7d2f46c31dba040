import { adminApi, api } from '@rental/contract'
import * as cars from '../controllers/cars'
import { bind, bindAdmin } from './bind'

export const carRoutes = [
  bind(api.freeCars, cars.listFree),
  bind(api.takenCars, cars.listTaken),
  ...bindAdmin(adminApi.cars, cars),
]
