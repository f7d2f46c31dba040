import type { Booking } from '@rental/contract'
import {
  checkInOpensAt,
  formatDistance,
  formatInstant,
  formatTime,
  guyanaDate,
  isAccurate,
  REACH_M,
  reachProblem,
  type commandStateProblem,
  type Instant,
} from '@rental/rules'
import { t } from '@/lang/i18n'
import type { Whereabouts } from '@/services/whereabouts'

/** Why a button at the car is inactive, and what the renter can do about it. The server judges again. */
export interface Obstacle {
  message: string
  remedy?: 'settings' | 'deposit'
}

export const bookingObstacle = (
  problem: ReturnType<typeof commandStateProblem>,
  booking: Booking,
  now: Instant,
): Obstacle | null => {
  switch (problem?.code) {
    case undefined:
      return null
    case 'too_early': {
      const opens = checkInOpensAt(booking.startAt)
      const today = guyanaDate(opens) === guyanaDate(now)
      return {
        message: today
          ? t('rental.obstacle.opensAt', { time: formatTime(opens) })
          : t('rental.obstacle.opensOn', { time: formatInstant(opens) }),
      }
    }
    case 'car_not_back':
      return {
        message: booking.excused
          ? t('rental.obstacle.notBackRefund')
          : t('rental.obstacle.notBack', { time: formatTime(booking.startAt) }),
      }
    case 'deposit_needed':
      return { message: t('rental.obstacle.deposit'), remedy: 'deposit' }
    case 'check_in_incomplete':
      return { message: t('rental.obstacle.checkInFirst') }
    case 'wrong_state':
      return { message: t('rental.obstacle.over') }
  }
}

export const fixObstacle = ({ access, position }: Whereabouts): Obstacle | null => {
  if (access !== 'precise') {
    return { message: t(`rental.obstacle.${access}`), remedy: 'settings' }
  }
  if (!position) {
    return { message: t('rental.obstacle.searching') }
  }
  return isAccurate(position) ? null : { message: t('rental.obstacle.poorFix') }
}

export const reachObstacle = (whereabouts: Whereabouts, { carState, station }: Booking): Obstacle | null => {
  const problem = whereabouts.position && reachProblem(whereabouts.position, carState?.position ?? station)
  return (
    fixObstacle(whereabouts) ??
    (problem?.code === 'too_far'
      ? {
          message: t('rental.obstacle.tooFar', {
            distance: formatDistance(problem.distanceM),
            reach: formatDistance(REACH_M),
          }),
        }
      : null)
  )
}

export const signalObstacle = (online: boolean): Obstacle | null =>
  online ? null : { message: t('rental.obstacle.offline') }
