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
import type { LocationState } from '@/services/location'

/** Why a button at the car is disabled, and what the renter can do about it. The server checks again. */
export interface Blocker {
  message: string
  action?: 'settings' | 'deposit'
}

export const bookingBlocker = (
  problem: ReturnType<typeof commandStateProblem>,
  booking: Booking,
  now: Instant,
): Blocker | null => {
  switch (problem?.code) {
    case undefined:
      return null
    case 'too_early': {
      const opens = checkInOpensAt(booking.startAt)
      const today = guyanaDate(opens) === guyanaDate(now)
      return {
        message: today
          ? t('rental.blocker.opensAt', { time: formatTime(opens) })
          : t('rental.blocker.opensOn', { time: formatInstant(opens) }),
      }
    }
    case 'car_withdrawn':
    case 'car_not_back':
      return {
        message: booking.excused
          ? t('rental.blocker.notBackRefund')
          : t('rental.blocker.notBack', { time: formatTime(booking.startAt) }),
      }
    case 'deposit_needed':
      return { message: t('rental.blocker.deposit'), action: 'deposit' }
    case 'check_in_incomplete':
      return { message: t('rental.blocker.checkInFirst') }
    case 'wrong_state':
      return { message: t('rental.blocker.over') }
  }
}

export const locationBlocker = ({ access, position }: LocationState): Blocker | null => {
  if (access !== 'precise') {
    return { message: t(`rental.blocker.${access}`), action: 'settings' }
  }
  if (!position) {
    return { message: t('rental.blocker.searching') }
  }
  return isAccurate(position) ? null : { message: t('rental.blocker.poorFix') }
}

export const distanceBlocker = (location: LocationState, { carState, station }: Booking): Blocker | null => {
  const problem = location.position && reachProblem(location.position, carState?.position ?? station)
  const noFix = locationBlocker(location)
  if (noFix || problem?.code !== 'too_far') {
    return noFix
  }
  const distances = { distance: formatDistance(problem.distanceM), reach: formatDistance(REACH_M) }
  return { message: t('rental.blocker.tooFar', distances) }
}

export const offlineBlocker = (online: boolean): Blocker | null =>
  online ? null : { message: t('rental.blocker.offline') }
