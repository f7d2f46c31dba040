import { attentionRoutes } from './attention'
import { authRoutes } from './auth'
import { bookingRoutes } from './bookings'
import { carRoutes } from './cars'
import { changeRoutes } from './changes'
import { claimRoutes } from './claims'
import { commandRoutes } from './commands'
import { emailAddressRoutes } from './emailAddresses'
import { extraRoutes } from './extras'
import { fleetRoutes } from './fleet'
import { helpRoutes } from './help'
import { holidayRoutes } from './holidays'
import { inspectionRoutes } from './inspections'
import { invoiceRoutes } from './invoices'
import { ledgerRoutes } from './ledger'
import { mediaRoutes } from './media'
import { outboxRoutes } from './outbox'
import { pageRoutes } from './pages'
import { paymentRoutes } from './payments'
import { peopleRoutes } from './people'
import { protectionPlanRoutes } from './protectionPlans'
import { rentalRoutes } from './rentals'
import { reportRoutes } from './reports'
import { reviewRoutes } from './reviews'
import { serviceRoutes } from './service'
import { staffBookingRoutes } from './staffBookings'
import { stationRoutes } from './stations'
import { todayRoutes } from './today'
import { userRoutes } from './users'

/** Express tries routes in order, so the busiest come first. */
export const routes = [
  ...userRoutes,
  ...bookingRoutes,
  ...carRoutes,
  ...stationRoutes,
  ...commandRoutes,
  ...serviceRoutes,
  ...protectionPlanRoutes,
  ...extraRoutes,
  ...paymentRoutes,
  ...rentalRoutes,
  ...inspectionRoutes,
  ...changeRoutes,
  ...helpRoutes,
  ...mediaRoutes,
  ...authRoutes,
  ...emailAddressRoutes,
  ...pageRoutes,
  ...reviewRoutes,
  ...attentionRoutes,
  ...todayRoutes,
  ...peopleRoutes,
  ...staffBookingRoutes,
  ...claimRoutes,
  ...fleetRoutes,
  ...outboxRoutes,
  ...invoiceRoutes,
  ...ledgerRoutes,
  ...reportRoutes,
  ...holidayRoutes,
]
