import { api } from '@rental/contract'
import * as rentals from '../controllers/rentals'
import { bind } from './bind'

export const rentalRoutes = [
  bind(api.startCheckIn, rentals.startCheckIn),
  bind(api.endRental, rentals.end),
  bind(api.resumeRental, rentals.resume),
]
