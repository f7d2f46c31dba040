import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import InspectionGuide from './guide/InspectionGuide'
import FinalLock from './FinalLock'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'

const CheckOut = ({ booking }: RentalScreenProps) => {
  const navigation = useAppNavigation()
  if (!booking.actualEndAt) {
    return (
      <Screen
        footer={
          <Button
            label={t('rental.checkOut.backToDrive')}
            onPress={() => navigation.replace('Drive', { bookingId: booking.id })}
          />
        }
      >
        <EmptyState
          icon="timer"
          tone="warning"
          title={t('rental.checkOut.voidedTitle')}
          message={t('rental.checkOut.voided', { station: booking.station.name })}
        />
      </Screen>
    )
  }
  return booking.checkedOutAt ? (
    <FinalLock booking={booking} />
  ) : (
    <InspectionGuide booking={booking} phase="check_out" />
  )
}

export default rentalScreen(CheckOut)
