import type { Replacement } from '@rental/contract'
import { formatMoney, mayReplace } from '@rental/rules'
import { useState } from 'react'
import Notice from '@/components/Notice'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useOfflineReason } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { takeReplacement, useReplacements } from '@/queries/bookings'
import { serverNow } from '@/services/serverTime'
import CancelBooking from '../booking/CancelBooking'
import Redirect from './Redirect'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import ReplacementCard from './ReplacementCard'

const AnotherCar = ({ booking }: RentalScreenProps) => {
  const cars = useReplacements(booking)
  const offlineReason = useOfflineReason()
  const [chosenId, setChosenId] = useState<string>()
  const take = useWrite(
    (car: Replacement) => {
      setChosenId(car.id)
      return takeReplacement(booking, car)
    },
    { onRefused: () => cars.refetch() },
  )

  // Whether by this screen, by staff or by the car coming back, the booking has a car again.
  if (!mayReplace(booking, serverNow())) {
    return <Redirect to="BookingDetail" bookingId={booking.id} />
  }

  const footer = (
    <>
      <Notice tone="danger" message={take.refusal} />
      <CancelBooking booking={booking} />
    </>
  )
  const none = {
    icon: 'no-crash',
    title: t('rental.anotherCar.noneTitle'),
    message: t('rental.anotherCar.none'),
    action: { label: t('rental.anotherCar.lookAgain'), busy: cars.isFetching, onPress: cars.refetch },
  } as const
  const header = Boolean(cars.data?.pages[0]?.items.length) && (
    <Text color="soft">{t('rental.anotherCar.intro', { price: formatMoney(booking.quotedTotal) })}</Text>
  )

  return (
    <Screen scroll={false} footer={footer}>
      <PagedList
        query={cars}
        header={header}
        empty={none}
        renderItem={(car) => (
          <ReplacementCard
            car={car}
            sameStation={car.stationId === booking.stationId}
            action={{
              busy: take.busy && car.id === chosenId,
              disabled: take.busy,
              disabledReason: offlineReason,
              onPress: () => take.run(car),
            }}
          />
        )}
      />
    </Screen>
  )
}

export default rentalScreen(AnotherCar)
