import type { Booking, Replacement } from '@rental/contract'
import { formatDistance } from '@rental/rules'
import { useState } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import FormChoices from '@/components/FormChoices'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import TextField from '@/components/TextField'
import { t } from '@/lang/i18n'
import { useMoveChoices } from '@/queries/office'
import type { StaffActionInput } from '@/queries/staffActions'
import { matchesSearch } from '@/utils/matchesSearch'
import type { FormValues } from '../admin/fields'

const MOST_SHOWN = 6

interface CarChoicesProps {
  control: Control<FormValues, unknown, StaffActionInput>
  booking: Booking
}

const describe = ({ plate = '', model, seats, station, distanceM }: Replacement, { stationId }: Booking) => {
  const place = { station: station.name, distance: formatDistance(distanceM) }
  const where = t(station.id === stationId ? 'office.actions.sameStation' : 'office.actions.otherStation', place)
  return `${t('office.actions.freeCar', { plate, model, seats })}\n${where}`
}

/** Offers the nearest of the cars that are free for the booking's times, and finds any other of them. */
const CarChoices = ({ control, booking }: CarChoicesProps) => {
  const cars = useMoveChoices(booking.id)
  const chosen = useWatch({ control, name: 'carId' })
  const [typed, setTyped] = useState('')
  if (!cars.data) {
    return <QueryState query={cars} />
  }
  if (cars.data.length === 0) {
    return <Notice tone="warning" message={t('office.actions.noFreeCar')} />
  }

  const options = cars.data.map((car) => ({ value: car.id, label: describe(car, booking) }))
  const found = options.filter(({ label }) => matchesSearch(label, typed)).slice(0, MOST_SHOWN)

  return (
    <>
      <TextField
        label={t('office.actions.findCar')}
        hint={t('office.actions.findCarHint', { count: options.length })}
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
