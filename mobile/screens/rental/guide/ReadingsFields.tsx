import Card from '@/components/Card'
import Text from '@/components/Text'
import TextField from '@/components/TextField'
import { t } from '@/lang/i18n'
import { readWholeNumber } from '@/utils/typedNumber'
import FuelGauge from './FuelGauge'
import type { TypedReadings } from '@/utils/readings'

interface ReadingsFieldsProps {
  typed: TypedReadings
  errors: Partial<TypedReadings>
  electric: boolean
  onChange: (typed: TypedReadings) => void
}

const ReadingsFields = ({ typed, errors, electric, onChange }: ReadingsFieldsProps) => {
  const field = (name: keyof TypedReadings, unit: string) =>
    ({
      value: typed[name],
      error: errors[name],
      inputMode: 'numeric',
      selectTextOnFocus: true,
      end: <Text color="soft">{unit}</Text>,
      onChangeText: (text: string) => onChange({ ...typed, [name]: text }),
    }) as const

  return (
    <>
      <Card>
        <FuelGauge
          percent={readWholeNumber(typed.fuelPercent)}
          onChange={(percent) => onChange({ ...typed, fuelPercent: String(percent) })}
        />
        <TextField
          label={t(electric ? 'rental.readings.charge' : 'rental.readings.fuel')}
          {...field('fuelPercent', t('rental.readings.fuelUnit'))}
        />
      </Card>
      <Card>
        <TextField
          label={t('rental.readings.odometer')}
          hint={t('rental.readings.odometerHint')}
          {...field('odometer', t('rental.readings.odometerUnit'))}
        />
      </Card>
    </>
  )
}

export default ReadingsFields
