import { api } from '@rental/contract'
import { startCheckIn } from '../controllers/rentals/checkIn'
import { sendCommand, showCommand } from '../controllers/rentals/commands'
import { endRental } from '../controllers/rentals/endRental'
import { correctInspection, inspect, showCondition } from '../controllers/rentals/inspections'
import { bind } from './bind'

export const rentalRoutes = [
  bind(api.command, showCommand),
  bind(api.sendCommand, sendCommand),
  bind(api.startCheckIn, startCheckIn),
  bind(api.conditionReport, showCondition),
  bind(api.inspect, inspect),
  bind(api.correctInspection, correctInspection),
  bind(api.endRental, endRental),
]
