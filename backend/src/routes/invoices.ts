import { api } from '@rental/contract'
import * as invoices from '../controllers/invoices'
import { bind } from './bind'

export const invoiceRoutes = [
  bind(api.invoices, invoices.list),
  bind(api.invoicePdf, invoices.showPdf),
  bind(api.company, invoices.showCompany),
  bind(api.setCompany, invoices.setCompany),
]
