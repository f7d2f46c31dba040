import { api } from '@rental/contract'
import * as staffBookings from '../controllers/staffBookings'
import { bind } from './bind'

const SHOWS_FILE = { answerRepeat: staffBookings.showFile }

export const staffBookingRoutes = [
  bind(api.searchBookings, staffBookings.search),
  bind(api.bookingFile, staffBookings.showFile),
  bind(api.staffReceipt, staffBookings.showReceipt),
  bind(api.staffCommand, staffBookings.sendCommand, SHOWS_FILE),
  bind(api.moveChoices, staffBookings.showFreeCars),
  bind(api.moveBooking, staffBookings.move, SHOWS_FILE),
  bind(api.staffCancel, staffBookings.cancel, SHOWS_FILE),
  bind(api.waiveRental, staffBookings.waive, SHOWS_FILE),
  bind(api.staffComplete, staffBookings.complete, SHOWS_FILE),
  bind(api.refundPart, staffBookings.refund, SHOWS_FILE),
]
