import type { Booking, Invoice } from '@rental/contract'
import { formatDate, formatMoney, guyanaDate, lessCredits } from '@rental/rules'
import { Fragment } from 'react'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import QueryState from '@/components/QueryState'
import Text from '@/components/Text'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { shareInvoice, useInvoices } from '@/queries/invoices'
import DownloadRow from './DownloadRow'

const detailOf = ({ issuedAt, credits, claimId }: Invoice) => {
  const date = formatDate(guyanaDate(issuedAt))
  return credits
    ? t('renter.invoices.lowers', { date, number: credits })
    : t(`renter.invoices.${claimId ? 'ofClaim' : 'ofRental'}`, { date })
}

interface InvoiceListProps {
  booking: Pick<Booking, 'id' | 'finalTotal'>
}

/** A closed booking's invoices and credit notes. A tap shares the PDF on a phone, and saves it in a browser. */
const InvoiceList = ({ booking }: InvoiceListProps) => {
  const query = useInvoices(booking)
  useRefetchOnReturn(query.refetch)

  return (
    <Card title={t('renter.invoices.title')}>
      {query.data?.map((invoice, index) => (
        <Fragment key={invoice.number}>
          {index > 0 && <Divider />}
          <DownloadRow
            title={t(`renter.invoices.${invoice.kind}`, { number: invoice.number })}
            detail={detailOf(invoice)}
            end={<Text>{formatMoney(lessCredits([invoice]).total)}</Text>}
            download={() => shareInvoice(booking.id, invoice)}
          />
        </Fragment>
      )) ?? <QueryState query={query} />}
    </Card>
  )
}

export default InvoiceList
