import type { Endpoint } from './endpoint'
import { accountsApi } from './endpoints/accounts'
import { adminApi } from './endpoints/admin'
import { bookingsApi } from './endpoints/bookings'
import { catalogApi } from './endpoints/catalog'
import { changesApi } from './endpoints/changes'
import { claimsApi } from './endpoints/claims'
import { fleetApi } from './endpoints/fleet'
import { helpApi } from './endpoints/help'
import { inspectionsApi } from './endpoints/inspections'
import { invoicesApi } from './endpoints/invoices'
import { mediaApi } from './endpoints/media'
import { officeApi } from './endpoints/office'
import { pagesApi } from './endpoints/pages'
import { paymentsApi } from './endpoints/payments'
import { peopleApi } from './endpoints/people'
import { rentalsApi } from './endpoints/rentals'
import { reportsApi } from './endpoints/reports'
import { reviewsApi } from './endpoints/reviews'
import { serviceApi } from './endpoints/service'
import { todayApi } from './endpoints/today'

export * from './endpoint'
export * from './endpoints/accounts'
export * from './endpoints/admin'
export * from './endpoints/bookings'
export * from './endpoints/catalog'
export * from './endpoints/changes'
export * from './endpoints/claims'
export * from './endpoints/fleet'
export * from './endpoints/help'
export * from './endpoints/inspections'
export * from './endpoints/invoices'
export * from './endpoints/media'
export * from './endpoints/office'
export * from './endpoints/payments'
export * from './endpoints/people'
export * from './endpoints/rentals'
export * from './endpoints/reports'
export * from './endpoints/reviews'
export * from './endpoints/service'
export * from './endpoints/today'
export * from './fields'

export const api = {
  ...serviceApi,
  ...pagesApi,
  ...accountsApi,
  ...mediaApi,
  ...reviewsApi,
  ...catalogApi,
  ...bookingsApi,
  ...paymentsApi,
  ...rentalsApi,
  ...changesApi,
  ...helpApi,
  ...inspectionsApi,
  ...claimsApi,
  ...invoicesApi,
  ...officeApi,
  ...fleetApi,
  ...reportsApi,
  ...todayApi,
  ...peopleApi,
}

export const allEndpoints: Endpoint[] = [
  ...Object.values(api),
  ...Object.values(adminApi).flatMap((resource) => Object.values(resource)),
]
