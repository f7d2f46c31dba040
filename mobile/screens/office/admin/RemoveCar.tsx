import { t } from '@/lang/i18n'
import { useBookingSearch } from '@/queries/office'
import ConfirmedAction, { type ConfirmedActionProps } from '../../common/ConfirmedAction'
import AffectedBookings from './AffectedBookings'

/** Delete waits until the car's open bookings are listed above it. */
const RemoveCar = ({ carId, ...removal }: ConfirmedActionProps & { carId: string }) => {
  const open = useBookingSearch({ carId, status: 'open' })
  return (
    <ConfirmedAction
      {...removal}
      message={t('office.form.removeCarMessage')}
      waiting={!open.data || open.isFetching}
      details={(close) => <AffectedBookings of={{ carId }} onLeave={close} />}
    />
  )
}

export default RemoveCar
