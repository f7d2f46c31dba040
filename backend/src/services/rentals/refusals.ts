import {
  checkInOpensAt,
  formatDistance,
  formatInstant,
  formatTime,
  guyanaDate,
  isBefore,
  statusPastDeadline,
  type CarProblem,
  type commandStateProblem,
  type correctionProblem,
  type ReachProblem,
  type returnProblem,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { conflict } from '../../utils/refusal'

const stageOf = (booking: BookingRow, now: Date) => {
  if (booking.status === 'confirmed') {
    return isBefore(now, booking.endAt) && !statusPastDeadline(booking, now) ? 'confirmed' : 'over'
  }
  return booking.status === 'active' && booking.odometerInDoubt ? 'completed' : booking.status
}

/** Says where the booking stands, since that is why nothing can be done. */
export const wrongStage = (booking: BookingRow, now: Date) =>
  conflict('wrong_state', { message: t(`rentals.stage.${stageOf(booking, now)}`) })

type Problem =
  | ReturnType<typeof commandStateProblem>
  | ReturnType<typeof returnProblem>
  | ReturnType<typeof correctionProblem>
  | ReachProblem

export const refuseProblem = (
  problem: Problem,
  booking: BookingRow & { carProblem?: CarProblem | null },
  now: Date,
) => {
  if (!problem) {
    return
  }
  switch (problem.code) {
    case 'wrong_state':
      throw wrongStage(booking, now)
    case 'too_early': {
      const opensAt = checkInOpensAt(booking.startAt)
      const time = guyanaDate(opensAt) === guyanaDate(now) ? formatTime(opensAt) : formatInstant(opensAt)
      throw conflict('too_early', { values: { time } })
    }
    case 'car_not_back': {
      if (booking.carProblem === 'away') {
        throw conflict('car_not_back', { message: t('rentals.carAway') })
      }
      const notYet = t('rentals.carNotBackYet', { time: formatTime(booking.startAt) })
      throw conflict('car_not_back', booking.excused ? {} : { message: notYet })
    }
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
