import type { api } from '@rental/contract'
import { isSilent, returnProblem } from '@rental/rules'
import { t } from '../../lang/i18n'
import { alertStaff } from '../../services/alerts'
import { changeBooking } from '../../services/bookingChanges'
import { readBooking } from '../../services/bookingViews'
import { lastPosition, stationOf } from '../../services/carScene'
import { returnSubject } from '../../services/returns'
import type { Controller } from '../controller'
import { atTheCar, refuseProblem, wrongStage } from './atTheCar'

export const endRental: Controller<typeof api.endRental> = (deps, caller, { params, body }) => atTheCar(deps, caller, params.id, async (tx, { car, booking }) => {
  const now = tx.clock.now()
  if (booking.status !== 'active') {
    throw wrongStage(booking, now)
  }
  if (!booking.actualEndAt) {
    const carPosition = isSilent(car.reportedAt, now) ? null : lastPosition(car)
    refuseProblem(returnProblem(await stationOf(tx, booking), body.position, carPosition), booking, now)
    const ended = await changeBooking(tx, booking, { actualEndAt: now })
    if (!carPosition) {
      const message = t('rentals.alerts.silentReturn', { plate: car.plate })
      await alertStaff(tx, { kind: 'silent_return', subject: returnSubject(ended), message, bookingId: booking.id })
    }
  }
  return readBooking(tx, booking.id)
})
