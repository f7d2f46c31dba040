import { button } from '../../screens/account'
import { COMPANY_FIELDS, openCompany } from '../../screens/invoices'
import { fillFields } from '../../screens/office'
import { asRenter } from './steps'

export const invoices = {
  setCompany: {
    given: asRenter(),
    open: ({ page }) => openCompany(page),
    reach: ({ page }) => fillFields(page, COMPANY_FIELDS).then(() => button(page, 'Save')),
    count: async ({ demo, renter }) => (await demo.get('/me/company', renter)).company !== null,
    done: /Remove company/i,
  },
}
