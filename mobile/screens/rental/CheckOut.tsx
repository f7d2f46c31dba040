import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useUnsent } from '@/hooks/useUnsent'
import { t } from '@/lang/i18n'
import UnsentWork from '../common/UnsentWork'
import InspectionGuide from './guide/InspectionGuide'
import FinalLock from './FinalLock'
import KeepDriving from './KeepDriving'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import { useWithUnsent } from './useNextStep'

const CheckOut = ({ booking }: RentalScreenProps) => {
  const navigation = useAppNavigation()
  const { actualEndAt } = useWithUnsent(booking)
  const refusal = useUnsent(booking).endRental?.refusal
  const backToDrive = () => navigation.popTo('Drive', { bookingId: booking.id })

  if (!actualEndAt) {
    return (
      <Screen footer={<Button label={t('rental.checkOut.backToDrive')} onPress={backToDrive} />}>
        <EmptyState
          icon="timer"
          tone="warning"
          title={t(refusal ? 'unsent.refused.endRental' : 'rental.checkOut.voidedTitle')}
          message={refusal?.message ?? t('rental.checkOut.voided', { station: booking.station.name })}
        />
      </Screen>
    )
  }
  const notice = (
    <>
      <UnsentWork bookingId={booking.id} except={['checkOut']} />
      <KeepDriving booking={booking} onDone={backToDrive} />
    </>
  )
  return (
    <InspectionGuide
      booking={{ ...booking, actualEndAt }}
      phase="check_out"
      notice={notice}
      whenDone={<FinalLock booking={booking} />}
    />
  )
}

export default rentalScreen(CheckOut)
