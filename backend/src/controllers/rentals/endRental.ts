import type { api } from '@rental/contract'
import { formatDistance, isSilent, outsideStationM, returnProblem } from '@rental/rules'
import { eq } from 'drizzle-orm'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { cars, type CarRow, type StationRow } from '../../models/catalog'
import { alertStaff } from '../../services/alerts'
import { changeBooking } from '../../services/bookingChanges'
import { readBooking } from '../../services/bookingViews'
import { lastPosition, stationOf } from '../../services/carScene'
import type { Transaction } from '../../services/dependencies'
import { returnSubject } from '../../services/returns'
import type { Controller } from '../controller'
import { atTheCar, refuseProblem, wrongStage } from './atTheCar'

/** A position from out on the road would put the last lock out of reach, and send the next renter there. */
const takeAsParkedAtStation = async (tx: Transaction, car: CarRow, booking: BookingRow, station: StationRow) => {
  const last = lastPosition(car)
  const sentences = [t('rentals.alerts.silentReturn', { plate: car.plate })]
  const metres = last && outsideStationM(station, [last])
  if (metres !== null) {
    await tx.db.update(cars).set({ lastLat: null, lastLng: null }).where(eq(cars.id, car.id))
    sentences.push(t('rentals.alerts.lastHeard', { distance: formatDistance(metres) }))
  }
  await alertStaff(tx, {
    kind: 'silent_return',
    subject: returnSubject(booking),
    message: sentences.join(' '),
    bookingId: booking.id,
  })
}

export const endRental: Controller<typeof api.endRental> = (deps, caller, { params, body }) =>
  atTheCar(deps, caller, params.id, async (tx, { car, booking }) => {
    const now = tx.clock.now()
    if (booking.status !== 'active') {
      throw wrongStage(booking, now)
    }
    if (!booking.actualEndAt) {
      const station = await stationOf(tx, booking)
      const carPosition = isSilent(car.reportedAt, now) ? null : lastPosition(car)
      refuseProblem(returnProblem(station, body.position, carPosition), booking, now)
      const ended = await changeBooking(tx, booking, { actualEndAt: now })
      if (!carPosition) {
        await takeAsParkedAtStation(tx, car, ended, station)
      }
    }
    return readBooking(tx, booking.id)
  })
