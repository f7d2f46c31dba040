import { INVOICE_KINDS } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { amount, id, instant, line, pageOf, pageQuery, paragraph, withoutInvisibles } from '../fields'

/** The buyer that a renter's invoices name. One that is not registered for VAT has an empty number. */
export const company = z.object({
  name: line(120),
  address: line(200),
  vatNumber: paragraph(30)
    .overwrite((typed) => withoutInvisibles(typed).replace(/\s+/g, ' ').trim())
    .default(''),
})

export type Company = z.output<typeof company>

/** An invoice or a credit note. The amounts of both are positive. */
export const invoice = z.object({
  kind: z.enum(INVOICE_KINDS),
  number: z.int(),
  issuedAt: instant,
  /** Null on the documents of the rental itself. */
  claimId: id.nullable(),
  /** On a credit note, the number of the invoice that it lowers. */
  credits: z.int().nullable(),
  subtotal: amount,
  tax: amount,
  total: amount,
  pdfPath: z.string(),
})

export type Invoice = z.input<typeof invoice>

export const invoiceFileName = ({ kind, number }: Pick<Invoice, 'kind' | 'number'>) =>
  `${kind.replace('_', '-')}-${number}.pdf`

const companyOrNone = z.object({ company: company.nullable() })

export const invoicesApi = {
  invoices: endpoint({
    method: 'get',
    path: '/bookings/:id/invoices',
    summary: "A booking's invoices and credit notes, oldest first, for its renter or a fleet manager",
    query: pageQuery,
    reply: pageOf(invoice),
  }),
  invoicePdf: endpoint({
    method: 'get',
    path: '/bookings/:id/invoices/:number/pdf',
    summary: 'An invoice or credit note as a PDF, for its renter or a fleet manager',
    file: 'application/pdf',
  }),
  company: endpoint({
    method: 'get',
    path: '/me/company',
    summary: "The company that the renter's next invoices will name",
    reply: companyOrNone,
  }),
  setCompany: endpoint({
    method: 'put',
    path: '/me/company',
    summary: 'Set or remove that company. Invoices that have been issued stay as they are',
    body: companyOrNone,
  }),
}
