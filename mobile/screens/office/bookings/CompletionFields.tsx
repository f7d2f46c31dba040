import type { Booking } from '@rental/contract'
import { formatMoney, formatNumber, staffCompletion } from '@rental/rules'
import { useWatch, type Control } from 'react-hook-form'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import type { StaffActionInput } from '@/queries/staffActions'
import type { FormValues } from '../admin/fields'
import { readFigures } from './actionForm'
import OdometerFigures from './OdometerFigures'

interface CompletionFieldsProps {
  control: Control<FormValues, unknown, StaffActionInput>
  booking: Booking
  now: Date
}

const CompletionFields = ({ control, booking, now }: CompletionFieldsProps) => {
  const typed = readFigures(useWatch({ control }))
  const bill = typed && staffCompletion(booking, booking.carState, typed, now)
  return (
    <>
      <OdometerFigures booking={booking} />
      {(['kmStart', 'kmEnd'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`office.actions.${name}`)}
          hint={t(`office.actions.${name}Hint`)}
          inputMode="numeric"
        />
      ))}
      {bill?.problem === null && (
        <Notice
          tone={bill.charge.total > 0 ? 'warning' : 'info'}
          title={t(bill.charge.total > 0 ? 'office.actions.charge' : 'office.actions.noCharge', {
            amount: formatMoney(bill.charge.total),
          })}
          message={t('office.actions.chargeDetail', {
            km: formatNumber(bill.kmDriven),
            extraKm: formatNumber(bill.charge.extraKm),
            lateHours: bill.charge.lateHours,
          })}
        />
      )}
    </>
  )
}

export default CompletionFields
