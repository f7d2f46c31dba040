import { randomUUID } from 'node:crypto'
import { row } from './account'

export const COMPANY_FIELDS = {
  'Company name': 'Essequibo Timber Ltd',
  'Company address': '12 Main Street, Georgetown',
  'VAT number': '110222333',
}

/** A closed rental with invoice and credit note. */
export const addRefundedRental = async (demo, renter, changes = {}) => {
  const { id } = await demo.finishRental(renter, await demo.startRental(renter, { withExtras: true, ...changes }))
  const refund = { amount: 1140, reason: 'Goodwill' }
  await demo.post(`/admin/bookings/${id}/refund`, await demo.signIn('fleet'), refund, {
    'Idempotency-Key': randomUUID(),
  })
}

const tab = (page, name) => page.getByRole('tab', { name })

export const openCompany = async (page) => {
  await tab(page, 'Profile').click()
  await row(page, 'Company on invoices').click()
}

export const openOnlyReceipt = async (page) => {
  await tab(page, 'My rentals').click()
  await row(page, /Toyota Axio/).click()
}
