import { sum, type Totals } from './money'

export const INVOICE_KINDS = ['invoice', 'credit_note'] as const

export type InvoiceKind = (typeof INVOICE_KINDS)[number]

/** Invoices less credit notes. The amounts of both are positive. */
export const lessCredits = (documents: (Totals & { kind: InvoiceKind })[]): Totals => {
  const net = (part: keyof Totals) => sum(documents.map((each) => (each.kind === 'invoice' ? each[part] : -each[part])))
  return { subtotal: net('subtotal'), tax: net('tax'), total: net('total') }
}

/** Splits `amount` as what stands is split, so that crediting all of it, in any steps, leaves no VAT behind. */
export const creditOf = (standing: Totals, amount: number): Totals => {
  const subtotal = Math.round((amount * standing.subtotal) / standing.total)
  return { subtotal, tax: amount - subtotal, total: amount }
}
