import { api } from '@rental/contract'
import * as staffBookings from '../controllers/staffBookings'
import { bind } from './bind'

export const staffBookingRoutes = [
  bind(api.searchBookings, staffBookings.search),
  bind(api.bookingFile, staffBookings.showFile),
  bind(api.staffReceipt, staffBookings.showReceipt),
  bind(api.staffCommand, staffBookings.sendCommand),
  bind(api.moveBooking, staffBookings.move),
  bind(api.staffCancel, staffBookings.cancel),
  bind(api.staffComplete, staffBookings.complete),
  bind(api.refundPart, staffBookings.refund),
]
