import * as z from 'zod'
import { identifier, line } from '../fields'

/** The buyer that a renter's invoices name. A company that is not registered for VAT has no number. */
export const company = z.object({ name: line(120), address: line(200), vatNumber: identifier(30).nullable() })

export type Company = z.output<typeof company>
