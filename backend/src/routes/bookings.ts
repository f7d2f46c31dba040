import { api } from '@rental/contract'
import { listBookings, showBooking } from '../controllers/bookings'
import { bind } from './bind'

export const bookingRoutes = [bind(api.bookings, listBookings), bind(api.booking, showBooking)]
