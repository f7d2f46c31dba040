import { MINUTE_MS } from '@rental/rules'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useNow } from '@/hooks/useNow'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import { useCarFile } from '@/queries/fleet'
import { useBookingSearch } from '@/queries/office'
import { hasRefusalCode } from '@/services/apiError'
import BookingsTable from '../bookings/BookingsTable'
import Columns from '../shell/Columns'
import CarBlocks from './CarBlocks'
import CarCommands from './CarCommands'
import CarDamage from './CarDamage'
import CarDoors from './CarDoors'
import CarMap from './CarMap'
import CarPapers from './CarPapers'
import CarStatus from './CarStatus'

const Car = ({ route }: ScreenProps<'Car'>) => {
  const { carId } = route.params
  const query = useCarFile(carId)
  // Asked for beside the car, and not once it has come.
  useBookingSearch({ carId })
  const now = useNow(MINUTE_MS)
  const car = query.data
  useTitle(car?.plate ?? t('office.car.title'))

  const removed = hasRefusalCode(query.error, 'not_found')
  if (!car || removed) {
    return (
      <Screen>
        {removed ? (
          <EmptyState icon="directions-car" title={t('office.car.removed')} message={t('office.car.removedAdvice')} />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    )
  }
  return (
    <Screen wide onRefresh={query.refetch} footer={<CarDoors car={car} />}>
      <Columns>
        <CarStatus car={car} now={now} />
        <>
          <CarMap car={car} />
          <CarPapers car={car} now={now} />
        </>
      </Columns>
      <BookingsTable search={{ carId }} pageSize={5} />
      <Columns>
        <>
          <CarBlocks car={car} />
          <CarCommands commands={car.commands} />
        </>
        <CarDamage damages={car.damages} />
      </Columns>
    </Screen>
  )
}

export default Car
