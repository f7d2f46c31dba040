import { adminApi, api } from '@rental/contract'
import * as stations from '../controllers/stations'
import { bind, bindAdmin } from './bind'

export const stationRoutes = [bind(api.stations, stations.listPins), ...bindAdmin(adminApi.stations, stations)]
