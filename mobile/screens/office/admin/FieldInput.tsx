import { formatMoney, rateWithVat } from '@rental/rules'
import { useController, type Control } from 'react-hook-form'
import DateField from '@/components/DateField'
import FormChoices from '@/components/FormChoices'
import FormField from '@/components/FormField'
import QueryState from '@/components/QueryState'
import { t } from '@/lang/i18n'
import { useRecords } from '@/queries/admin'
import { readWholeNumber } from '@/utils/typedNumber'
import CarPhoto from './CarPhoto'
import type { Field, FormValues } from './fields'

interface ControlProps {
  control: Control<FormValues, unknown, Record<string, unknown>>
  name: string
  label: string
}

const YES_NO = [
  { value: 'true', label: t('office.form.yes') },
  { value: 'false', label: t('office.form.no') },
]

const StationChoices = (controlProps: ControlProps) => {
  const stations = useRecords('stations')
  if (!stations.data) {
    return <QueryState query={stations} />
  }
  const options = stations.data.map(({ id, name }) => ({ value: id, label: name }))
  return (
    <FormChoices
      {...controlProps}
      options={options}
      hint={options.length === 0 ? t('office.form.noStations') : undefined}
    />
  )
}

const priceHint = (price: number) =>
  Number.isNaN(price)
    ? t('office.form.beforeVat')
    : t('office.form.withVat', { amount: formatMoney(rateWithVat(price)) })

interface FieldInputProps extends Pick<ControlProps, 'control'> {
  field: Field
  onUploading: (uploading: boolean) => void
}

const FieldInput = ({ field: { name, kind, options = YES_NO, hint }, control, onUploading }: FieldInputProps) => {
  const controlProps = { control, name, label: t(`office.fields.${name}`) }
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name })

  switch (kind) {
    case 'photo':
      return (
        <CarPhoto
          label={controlProps.label}
          imageKey={value}
          error={error?.message}
          onChange={onChange}
          onUploading={onUploading}
        />
      )
    case 'station':
      return <StationChoices {...controlProps} />
    case 'choice':
    case 'yesNo':
      return <FormChoices {...controlProps} options={options} />
    case 'date':
      return <FormField {...controlProps} as={DateField} hint={hint} />
    case 'price':
      return <FormField {...controlProps} inputMode="numeric" hint={priceHint(readWholeNumber(value))} />
    case 'whole':
      return <FormField {...controlProps} inputMode="numeric" hint={hint} />
    case 'paragraph':
      return <FormField {...controlProps} multiline hint={hint} />
    // Degrees get the full keyboard, as iOS's number pads have no minus sign.
    case 'degrees':
    case 'text':
      return <FormField {...controlProps} autoCorrect={false} hint={hint} />
  }
}

export default FieldInput
