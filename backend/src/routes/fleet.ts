import { api } from '@rental/contract'
import * as calendar from '../controllers/calendar'
import * as fleet from '../controllers/fleet'
import * as fleetSheet from '../controllers/fleetSheet'
import { bind } from './bind'

export const fleetRoutes = [
  bind(api.fleet, fleet.list),
  bind(api.carFile, fleet.showCar),
  bind(api.carCommand, fleet.sendCommand),
  bind(api.calendar, calendar.show),
  bind(api.addBlock, calendar.addBlock),
  bind(api.removeBlock, calendar.removeBlock),
  bind(api.exportCars, fleetSheet.exportCsv),
  bind(api.importCars, fleetSheet.importFile),
]
