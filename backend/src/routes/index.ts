import { accountRoutes } from './accounts'
import { adminRoutes } from './admin'
import { bookingRoutes } from './bookings'
import { catalogRoutes } from './catalog'
import { mediaRoutes } from './media'
import { officeRoutes } from './office'
import { paymentRoutes } from './payments'
import { rentalRoutes } from './rentals'
import { reviewRoutes } from './reviews'
import { serviceRoutes } from './service'

/** Express tries routes in order, so the busiest come first. */
export const routes = [
  ...catalogRoutes,
  ...bookingRoutes,
  ...accountRoutes,
  ...serviceRoutes,
  ...paymentRoutes,
  ...rentalRoutes,
  ...mediaRoutes,
  ...reviewRoutes,
  ...officeRoutes,
  ...adminRoutes,
]
