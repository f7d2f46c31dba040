import type { Booking } from '@rental/contract'
import type { InspectionPhase } from '@rental/rules'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import TextField from '@/components/TextField'
import { t } from '@/lang/i18n'
import { parseReadings, type TypedReadings } from '@/utils/readings'
import { readWholeNumber } from '@/utils/typedNumber'
import { whichOdometerIsBilled } from './carFigures'
import FuelGauge from './FuelGauge'

interface ReadingsFieldsProps {
  typed: TypedReadings
  errors: Partial<TypedReadings>
  booking: Booking
  phase: InspectionPhase
  onChange: (typed: TypedReadings) => void
}

const ReadingsFields = ({ typed, errors, booking, phase, onChange }: ReadingsFieldsProps) => {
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
          label={t(booking.car.fuel === 'electric' ? 'rental.readings.charge' : 'rental.readings.fuel')}
          {...field('fuelPercent', t('rental.readings.fuelUnit'))}
        />
      </Card>
      <Card>
        <TextField
          label={t('rental.readings.odometer')}
          hint={t('rental.readings.odometerHint')}
          {...field('odometer', t('rental.readings.odometerUnit'))}
        />
        <Notice
          tone="neutral"
          message={whichOdometerIsBilled(booking, phase, parseReadings(typed).readings?.odometer)}
        />
      </Card>
    </>
  )
}

export default ReadingsFields
