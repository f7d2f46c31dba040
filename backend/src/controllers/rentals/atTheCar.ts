import {
  checkInOpensAt,
  formatDistance,
  formatInstant,
  formatTime,
  guyanaDate,
  isBefore,
  statusPastDeadline,
  type commandStateProblem,
  type ReachProblem,
  type returnProblem,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { catchUp } from '../../services/arrivals'
import { ownedBy, readBooking } from '../../services/bookingViews'
import { isCarBack, lockScene, type Scene } from '../../services/carScene'
import type { Dependencies, Transaction } from '../../services/dependencies'
import type { Caller } from '../../services/sessions'
import { conflict } from '../../utils/refusal'

/** Runs `work` with the caller's own booking and its car locked, after time has had its say on the booking. */
export const atTheCar = async <Result>(
  deps: Dependencies,
  caller: Caller,
  bookingId: string,
  work: (tx: Transaction, scene: Scene) => Promise<Result>,
) => {
  const seen = ownedBy(caller, await readBooking(deps, bookingId))
  if (
    seen.status === 'confirmed' &&
    (!seen.carBack || seen.depositState === 'scheduled' || statusPastDeadline(seen, deps.clock.now()))
  ) {
    await catchUp(deps, seen, { arriving: true })
  }
  return deps.transaction(async (tx) => work(tx, await lockScene(tx, seen)))
}

export const withCarBack = (scene: Scene) => ({ ...scene.booking, carBack: isCarBack(scene) })

const stageOf = (booking: BookingRow, now: Date) => {
  if (booking.status === 'confirmed') {
    return isBefore(now, booking.endAt) && !statusPastDeadline(booking, now) ? 'confirmed' : 'over'
  }
  return booking.status === 'active' && booking.odometerInDoubt ? 'completed' : booking.status
}

/** Says where the booking stands, since that is why nothing can be done. */
export const wrongStage = (booking: BookingRow, now: Date) =>
  conflict('wrong_state', { message: t(`rentals.stage.${stageOf(booking, now)}`) })

type Problem = ReturnType<typeof commandStateProblem> | ReturnType<typeof returnProblem> | ReachProblem

export const refuseProblem = (problem: Problem, booking: BookingRow, now: Date) => {
  if (!problem) {
    return
  }
  switch (problem.code) {
    case 'wrong_state':
      throw wrongStage(booking, now)
    case 'too_early': {
      const opensAt = checkInOpensAt(booking.startAt)
      throw conflict('too_early', {
        values: { time: (guyanaDate(opensAt) === guyanaDate(now) ? formatTime : formatInstant)(opensAt) },
      })
    }
    case 'car_not_back':
      throw conflict(
        'car_not_back',
        booking.excused ? {} : { message: t('rentals.carNotBackYet', { time: formatTime(booking.startAt) }) },
      )
    case 'too_far':
    case 'outside_station':
      throw conflict(problem.code, {
        values: { distance: formatDistance(problem.distanceM) },
        details: { distanceM: problem.distanceM },
      })
    default:
      throw conflict(problem.code)
  }
}
