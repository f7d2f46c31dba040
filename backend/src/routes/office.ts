import { api } from '@rental/contract'
import { dismissAlert, listAttention } from '../controllers/office/attention'
import { showAnyReceipt, showBookingFile } from '../controllers/office/bookingFile'
import { exportLedger } from '../controllers/office/ledgerCsv'
import { cancelBooking, commandCar, completeBooking, moveBooking, refundBooking } from '../controllers/office/rescues'
import { searchBookings } from '../controllers/office/search'
import { reinstateUser, suspendUser } from '../controllers/office/suspensions'
import { bind } from './bind'

export const officeRoutes = [
  bind(api.attention, listAttention),
  bind(api.dismissAlert, dismissAlert),
  bind(api.searchBookings, searchBookings),
  bind(api.bookingFile, showBookingFile),
  bind(api.staffReceipt, showAnyReceipt),
  bind(api.staffCommand, commandCar),
  bind(api.moveBooking, moveBooking),
  bind(api.staffCancel, cancelBooking),
  bind(api.staffComplete, completeBooking),
  bind(api.refundPart, refundBooking),
  bind(api.suspendUser, suspendUser),
  bind(api.reinstateUser, reinstateUser),
  bind(api.ledgerCsv, exportLedger),
]
