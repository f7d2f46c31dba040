import type { api } from '@rental/contract'
import { checkInProblem } from '@rental/rules'
import { changeBooking } from '../../services/bookingChanges'
import { readBooking } from '../../services/bookingViews'
import { whereCarIs } from '../../services/carScene'
import type { Controller } from '../controller'
import { atTheCar, refuseProblem, withCarBack } from './atTheCar'

export const startCheckIn: Controller<typeof api.startCheckIn> = (deps, caller, { params, body }) =>
  atTheCar(deps, caller, params.id, async (tx, scene) => {
    const { booking } = scene
    const now = tx.clock.now()
    refuseProblem(checkInProblem(withCarBack(scene), now, body.position, await whereCarIs(tx, scene)), booking, now)
    if (!booking.checkInStartedAt) {
      await changeBooking(tx, booking, { checkInStartedAt: now })
    }
    return readBooking(tx, booking.id)
  })
