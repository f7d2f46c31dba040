import * as accounts from './accounts'
import * as bookings from './bookings'
import * as bounds from './bounds'
import * as cars from './cars'
import * as claims from './claims'
import * as common from './common'
import * as fleet from './fleet'
import * as inspections from './inspections'
import * as monitoring from './monitoring'
import * as invoices from './invoices'
import * as office from './office'
import * as outages from './outages'
import * as pages from './pages'
import * as payments from './payments'
import * as rentals from './rentals'
import * as reports from './reports'

export const en = {
  refusals: {
    ...common.refusals,
    ...bounds.refusals,
    ...accounts.refusals,
    ...bookings.refusals,
    ...payments.refusals,
    ...cars.refusals,
    ...claims.refusals,
    ...inspections.refusals,
    ...rentals.refusals,
    ...office.refusals,
    ...monitoring.refusals,
    ...outages.refusals,
  },
  common: common.texts,
  bounds: bounds.texts,
  accounts: accounts.texts,
  bookings: bookings.texts,
  payments: payments.texts,
  cars: cars.texts,
  fleet: fleet.texts,
  claims: claims.texts,
  inspections: inspections.texts,
  rentals: rentals.texts,
  invoices: invoices.texts,
  office: office.texts,
  reports: reports.texts,
  outages: outages.texts,
  monitoring: monitoring.texts,
  pages: pages.texts,
}
