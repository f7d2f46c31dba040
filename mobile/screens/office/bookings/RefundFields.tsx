import type { Booking } from '@rental/contract'
import { formatMoney } from '@rental/rules'
import { useWatch, type Control } from 'react-hook-form'
import FormField from '@/components/FormField'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { StaffActionInput } from '@/queries/staffActions'
import { readWholeNumber } from '@/utils/typedNumber'
import type { FormValues } from '../admin/fields'

/** A refund comes off what the renter still owes first, and only the rest reaches the card. */
const describeRefund = (amount: number, owed: number) => {
  if (owed === 0) {
    return t('office.actions.refund.toCard')
  }
  const figures = { owed: formatMoney(owed), rest: formatMoney(Math.abs(owed - amount)) }
  if (amount === 0) {
    return t('office.actions.refund.debtFirst', figures)
  }
  return t(amount > owed ? 'office.actions.refund.debtCleared' : 'office.actions.refund.debtLowered', figures)
}

interface RefundFieldsProps {
  control: Control<FormValues, unknown, StaffActionInput>
  booking: Booking
}

const RefundFields = ({ control, booking }: RefundFieldsProps) => {
  const amount = readWholeNumber(useWatch({ control, name: 'amount' })) || 0
  return (
    <>
      <FormField control={control} name="amount" label={t('office.actions.amount')} inputMode="numeric" />
      <Text variant="strong" aria-live="polite">
        {describeRefund(amount, booking.balanceDue)}
      </Text>
    </>
  )
}

export default RefundFields
