import * as accounts from './accounts'
import * as common from './common'
import * as office from './office'
import * as pages from './pages'
import * as payments from './payments'
import * as rentals from './rentals'

export const en = {
  refusals: { ...common.refusals, ...accounts.refusals, ...payments.refusals, ...rentals.refusals, ...office.refusals },
  common: common.texts,
  accounts: accounts.texts,
  payments: payments.texts,
  rentals: rentals.texts,
  office: office.texts,
  pages: pages.texts,
}
