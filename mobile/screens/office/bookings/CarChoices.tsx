import type { Booking } from '@rental/contract'
import { useState } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import FormChoices from '@/components/FormChoices'
import QueryState from '@/components/QueryState'
import TextField from '@/components/TextField'
import { t } from '@/lang/i18n'
import { useRecords } from '@/queries/admin'
import type { StaffActionInput } from '@/queries/staffActions'
import { matchesSearch } from '@/utils/matchesSearch'
import type { FormValues } from '../admin/fields'

const MOST_SHOWN = 6

interface CarChoicesProps {
  control: Control<FormValues, unknown, StaffActionInput>
  booking: Booking
}

/** Offers the cars at the renter's station, and finds any other by its plate. */
const CarChoices = ({ control, booking }: CarChoicesProps) => {
  const cars = useRecords('cars')
  const chosen = useWatch({ control, name: 'carId' })
  const [typed, setTyped] = useState('')
  if (!cars.data) {
    return <QueryState query={cars} />
  }

  const options = cars.data
    .filter(({ id, status }) => id !== booking.carId && status !== 'maintenance')
    .map(({ id, plate, model, stationId }) => ({ value: id, label: `${plate} · ${model}`, stationId }))
  const found = options
    .filter(({ label, stationId }) => (typed.trim() ? matchesSearch(label, typed) : stationId === booking.stationId))
    .slice(0, MOST_SHOWN)

  return (
    <>
      <TextField
        label={t('office.actions.findCar')}
        hint={t('office.actions.findCarHint')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <FormChoices
        control={control}
        name="carId"
        label={t('office.actions.car')}
        options={options.filter((car) => found.includes(car) || car.value === chosen)}
      />
    </>
  )
}

export default CarChoices
