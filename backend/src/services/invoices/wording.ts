import { formatDate, formatTime, guyanaDate, VAT_PERCENT } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { InvoiceRow } from '../../models/invoices'

const withYear = (instant: Date) => `${formatDate(guyanaDate(instant))}, ${formatTime(instant)}`

/** Only a claim can be free of VAT. */
export const bearsVat = ({ claimId, tax }: InvoiceRow) => claimId === null || tax > 0

export const partyLines = ({ name, address, vatNumber }: NonNullable<InvoiceRow['company']>) => [
  name,
  address,
  ...(vatNumber ? [t('invoices.vatNumber', { vatNumber })] : []),
]

/** What the PDF and the email both say. */
export const invoiceWords = (invoice: InvoiceRow) => {
  const { kind, number, company, renterName } = invoice
  const title = t(`invoices.titles.${kind}`)
  return {
    title,
    name: t('invoices.name', { title, number }),
    date: formatDate(guyanaDate(invoice.issuedAt)),
    buyer: [...(company ? partyLines(company) : []), ...(renterName ? [renterName] : [])],
    car: t('payments.car', { model: invoice.carModel, plate: invoice.carPlate }),
    start: withYear(invoice.startAt),
    end: withYear(invoice.endAt),
    vat: bearsVat(invoice) ? t('payments.vat', { percent: VAT_PERCENT }) : t('invoices.noVat'),
  }
}
