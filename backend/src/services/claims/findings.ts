import { allDamage, type Damage } from '@rental/contract'
import { addMs, CLAIM_WINDOW_MS, isBefore, isSilent, NEARLY_EMPTY_PERCENT, returnFindings } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import { listHelpReports } from '../../queries/help'
import { addFindings, findCheckInAfter, findRentalBefore, findReturnTime } from '../../queries/returns'
import type { Context, Transaction } from '../dependencies'
import { alertStaff } from '../office/alerts'
import { getInspections } from '../rentals/inspections'

/** For a booking that is closing. */
export const listReturnIfNotable = async (tx: Transaction, booking: BookingRow) => {
  if (!booking.unlockedAt) {
    return
  }
  const condition = await getInspections(tx, booking)
  const findings = returnFindings({ condition, helpReports: await listHelpReports(tx, booking.id) })
  if (findings.length > 0) {
    await addFindings(tx, booking.id, findings)
  }
}

/** For marks made at check-in. Damage is more often found by the next renter than owned up to by the last. */
export const listReturnBefore = async (tx: Transaction, booking: BookingRow, marks: Damage[]) => {
  const before = marks.length > 0 && (await findRentalBefore(tx, booking))
  const returnedAt = before && (await findReturnTime(tx, before.id))
  if (returnedAt && !isBefore(addMs(returnedAt, CLAIM_WINDOW_MS), tx.clock.now())) {
    await addFindings(tx, before.id, ['marked_later'])
  }
}

export const getLaterMarks = async (context: Context, booking: BookingRow) => {
  const next = await findCheckInAfter(context, booking)
  const checkIn = next && (await getInspections(context, next)).checkIn
  return checkIn ? allDamage(checkIn) : []
}

/** Goes by the lower of the renter's figure and the car's own, as the next renter must not run dry. */
export const alertIfNearlyEmpty = async (tx: Transaction, car: CarRow, booking: BookingRow) => {
  const { checkOut } = await getInspections(tx, booking)
  const reported = isSilent(car.fuelAt, tx.clock.now()) ? null : car.fuelPercent
  const percent = Math.min(checkOut?.fuelPercent ?? 100, reported ?? 100)
  if (percent <= NEARLY_EMPTY_PERCENT) {
    const message = t('claims.alerts.nearlyEmpty', { plate: car.plate, percent })
    await alertStaff(tx, { kind: 'nearly_empty', subject: booking.id, bookingId: booking.id, message })
  }
}
