import { adminApi, api } from '@rental/contract'
import * as stations from '../controllers/stations'
import { bind, bindAdmin } from './bind'

export const stationRoutes = [
  bind(api.stations, stations.listPins),
  bind(api.nearbyStations, stations.listNearby),
  ...bindAdmin(adminApi.stations, stations),
]
