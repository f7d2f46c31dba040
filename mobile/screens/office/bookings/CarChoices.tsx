import type { Booking, Replacement } from '@rental/contract'
import { formatDistance } from '@rental/rules'
import { useState } from 'react'
import { useController, type Control } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Text from '@/components/Text'
import TextField from '@/components/TextField'
import { useAnswerOverdue } from '@/components/useAnswerOverdue'
import { t } from '@/lang/i18n'
import { useMoveChoices } from '@/queries/office'
import type { StaffActionInput } from '@/queries/staffActions'
import { matchesSearch } from '@/utils/matchesSearch'
import type { FormValues } from '../admin/fields'

const MOST_SHOWN = 5

interface CarChoicesProps {
  control: Control<FormValues, unknown, StaffActionInput>
  booking: Booking
}

const describe = ({ plate = '', model, seats, station, distanceM }: Replacement, { stationId }: Booking) => {
  const place = { station: station.name, distance: formatDistance(distanceM) }
  const where = t(station.id === stationId ? 'office.actions.sameStation' : 'office.actions.otherStation', place)
  return { title: t('office.actions.freeCar', { plate, model, seats }), detail: where }
}

/** Offers the nearest of the cars that are free for the booking's times, and finds any other of them. */
const CarChoices = ({ control, booking }: CarChoicesProps) => {
  const cars = useMoveChoices(booking.id)
  const { field, fieldState } = useController({ control, name: 'carId' })
  const locked = useAnswerOverdue(control)
  const [typed, setTyped] = useState('')
  if (!cars.data) {
    return <QueryState query={cars} />
  }
  if (cars.data.length === 0) {
    return <Notice tone="warning" message={t('office.actions.noFreeCar')} />
  }

  const options = cars.data.map((car) => ({ id: car.id, ...describe(car, booking) }))
  const found = options.filter(({ title, detail }) => matchesSearch(`${title} ${detail}`, typed)).slice(0, MOST_SHOWN)

  return (
    <>
      <TextField
        label={t('office.actions.findCar')}
        hint={t('office.actions.findCarHint', { count: options.length })}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <View role="radiogroup" aria-label={t('office.actions.car')} style={styles.cars}>
        {options
          .filter((car) => found.includes(car) || car.id === field.value)
          .map(({ id, ...words }) => (
            <Card
              key={id}
              selected={id === field.value}
              onPress={() => !locked && field.onChange(id)}
              style={styles.car}
            >
              <Row {...words} end={id === field.value && <Icon name="check" color="primary" />} />
            </Card>
          ))}
      </View>
      {fieldState.error && (
        <Text role="alert" variant="small" color="error">
          {fieldState.error.message}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  cars: { gap: 5 },
  car: { paddingVertical: 8 },
})

export default CarChoices
