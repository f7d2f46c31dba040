import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { updateBooking } from '../../queries/bookings'
import { closeBooking } from '../bookings/closing'
import type { Transaction } from '../dependencies'
import { pushToRenter } from '../emails/outbox'
import { completeRental } from '../rentals/returns'

export const cancelWithFullRefund = async (tx: Transaction, booking: BookingRow, why: string) => {
  await closeBooking(tx, booking, { status: 'cancelled', fee: false, why })
  await pushToRenter(tx, booking, { title: t('office.cancelled.title'), body: why })
}

/** False if it was free already. One that waited only for its odometer to be settled closes at once. */
export const waiveRental = async (tx: Transaction, booking: BookingRow) => {
  if (booking.waived) {
    return false
  }
  const waived = await updateBooking(tx, booking, { waived: true })
  if (booking.odometerInDoubt) {
    await completeRental(tx, waived, null)
  } else {
    await pushToRenter(tx, booking, { title: t('office.waived.title'), body: t('office.waived.body') })
  }
  return true
}
