import { api, invoiceFileName, type Booking, type Company, type Invoice } from '@rental/contract'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { shareFile } from '@/device/shareFile'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { write } from '@/services/writes'
import { fetchAllPages } from './paging'

/** A refund changes the total, so its credit note is fetched as soon as the booking shows it. */
export const useInvoices = ({ id, finalTotal }: Pick<Booking, 'id' | 'finalTotal'>) =>
  useQuery({
    queryKey: ['invoices', id, finalTotal],
    queryFn: () => fetchAllPages((query) => call(api.invoices, { params: { id }, query })),
    placeholderData: keepPreviousData,
  })

export const shareInvoice = async (id: string, invoice: Invoice) => {
  const pdf = await call(api.invoicePdf, { params: { id, number: String(invoice.number) } })
  await shareFile(invoiceFileName(invoice), new Uint8Array(pdf), 'application/pdf')
}

const COMPANY = { queryKey: ['company'] }

export const useCompany = () => useQuery({ ...COMPANY, queryFn: () => call(api.company) })

export const setCompany = async (company: Company | null) => {
  await write(api.setCompany, { body: { company }, name: t(`renter.company.writes.${company ? 'save' : 'remove'}`) })
  await queryClient.cancelQueries(COMPANY)
  queryClient.setQueryData(COMPANY.queryKey, { company })
}
