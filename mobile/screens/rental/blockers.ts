import type { Booking } from '@rental/contract'
import { checkInOpensAt, formatDistance, isAccurate, REACH_M, reachProblem } from '@rental/rules'
import { t } from '@/lang/i18n'
import type { LocationState } from '@/services/location'
import { formatWhen, isToday } from './stepWords'
import type { LiveStep } from './useNextStep'

/** Why a button at the car is disabled, and what the renter can do about it. The server checks again. */
export interface Blocker {
  message: string
  /** Set if a setting of the phone is the cause. */
  access?: LocationState['access']
}

/** What a step that cannot be taken yet is waiting for. */
export const stepBlocker = (booking: Booking, { action, now }: LiveStep): Blocker | null => {
  switch (action) {
    case 'wait_for_check_in': {
      const opens = checkInOpensAt(booking.startAt)
      const time = formatWhen(opens, now)
      return { message: t(isToday(opens, now) ? 'rental.blocker.opensAt' : 'rental.blocker.opensOn', { time }) }
    }
    case 'wait_for_car':
      return { message: t('rental.blocker.notBack') }
    case 'wait_for_deposit':
      return { message: t('rental.blocker.deposit') }
    case 'missed':
      return { message: t('rental.blocker.over') }
    default:
      return null
  }
}

export const locationBlocker = ({ access, position }: LocationState): Blocker | null => {
  if (access !== 'precise') {
    return { message: t(`rental.blocker.${access}`), access }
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
