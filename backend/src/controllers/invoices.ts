import { invoiceFileName, type api } from '@rental/contract'
import { getBooking } from '../queries/bookings'
import { findCompany, replaceCompany } from '../queries/companies'
import { getInvoiceOfBooking, listInvoices } from '../queries/invoices'
import type { Caller } from '../queries/sessions'
import { userForUpdate } from '../queries/users'
import { actsAsStaff } from '../services/accounts/users'
import { getOwnBooking } from '../services/bookings/access'
import type { Context } from '../services/dependencies'
import { invoicePdf } from '../services/invoices/pdf'
import { withPdfPath } from '../services/invoices/replies'
import { pageBySequence } from '../utils/paging'
import { download } from '../utils/replies'
import type { Controller } from './controller'

const getVisibleBooking = (context: Context, caller: Caller, id: string) =>
  caller.role === 'fleet' && actsAsStaff(caller) ? getBooking(context, id) : getOwnBooking(context, caller, id)

export const list: Controller<typeof api.invoices> = async (deps, caller, { params, query }) => {
  const { id } = await getVisibleBooking(deps, caller, params.id)
  const { items, next } = await pageBySequence(query, (range) => listInvoices(deps, id, range))
  return { items: items.map((item) => withPdfPath(id, item)), next }
}

export const showPdf: Controller<typeof api.invoicePdf> = async (deps, caller, { params }) => {
  const { id } = await getVisibleBooking(deps, caller, params.id)
  const invoice = await getInvoiceOfBooking(deps, id, params.number)
  return download(invoiceFileName(invoice), await invoicePdf(deps, invoice))
}

export const showCompany: Controller<typeof api.company> = async (deps, caller) => ({
  company: await findCompany(deps, caller.id),
})

export const setCompany: Controller<typeof api.setCompany> = (deps, caller, { body: { company } }) =>
  deps.transaction(async (tx) => {
    await userForUpdate(tx, caller.id)
    await replaceCompany(tx, caller.id, company)
  })
