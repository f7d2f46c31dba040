import type { Receipt } from '@rental/contract'
import { formatDate, formatInstant, guyanaDate } from '@rental/rules'
import { View } from 'react-native'
import { t } from '@/lang/i18n'
import Card from './Card'
import Divider from './Divider'
import KeyValue from './KeyValue'
import PriceLines from './PriceLines'
import Text from './Text'

const Party = ({ name, address, vatNumber }: NonNullable<Receipt['company']>) => (
  <View>
    <Text>{name}</Text>
    <Text variant="small" color="soft">
      {address}
    </Text>
    {vatNumber ? (
      <Text variant="small" color="soft">
        {t('renter.receipt.vatNumber', { number: vatNumber })}
      </Text>
    ) : null}
  </View>
)

interface InvoiceProps {
  receipt: Receipt
}

const Invoice = ({ receipt }: InvoiceProps) => (
  <Card title={receipt.title}>
    <Party {...receipt.operator} />
    <Divider />
    <KeyValue label={t('renter.receipt.number')} value={String(receipt.number)} />
    <KeyValue label={t('renter.receipt.date')} value={formatDate(guyanaDate(receipt.issuedAt))} />
    <KeyValue label={t('renter.receipt.billedTo')} value={receipt.renterName ?? t('renter.receipt.noName')} />
    {receipt.company && <Party {...receipt.company} />}
    {receipt.lateReturn && (
      <>
        <KeyValue label={t('renter.receipt.dueBack')} value={formatInstant(receipt.lateReturn.dueAt)} />
        <KeyValue label={t('renter.receipt.returned')} value={formatInstant(receipt.lateReturn.returnedAt)} />
      </>
    )}
    <Divider />
    <PriceLines
      lines={receipt.lines.map(({ label, qty, amount }) => ({
        label: qty === 1 ? label : t('booking.price.extra', { label, qty }),
        amount,
      }))}
      totals={receipt}
    />
  </Card>
)

export default Invoice
