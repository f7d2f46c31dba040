import { api } from '@rental/contract'
import * as bookings from '../controllers/bookings'
import { bind } from './bind'

export const bookingRoutes = [
  bind(api.bookings, bookings.list),
  bind(api.booking, bookings.show),
  bind(api.quote, bookings.quote),
  bind(api.book, bookings.create),
  bind(api.cancel, bookings.cancel),
  bind(api.extensionLimit, bookings.showExtensionLimit),
  bind(api.extensionQuote, bookings.quoteExtension),
  bind(api.extend, bookings.extend),
  bind(api.approveDeposit, bookings.approveDeposit),
  bind(api.receipt, bookings.showReceipt),
]
