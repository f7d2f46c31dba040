import type { Booking } from '@rental/contract'
import {
  checkInOpensAt,
  dueBackAt,
  formatInstant,
  formatMoney,
  formatTime,
  guyanaDate,
  isBefore,
  isPaused,
  msBetween,
  type Deadline,
  type Instant,
} from '@rental/rules'
import { t } from '@/lang/i18n'
import { formatDuration } from '@/utils/duration'
import type { LiveStep } from './useNextStep'

export const isToday = (instant: Instant, now: Instant) => guyanaDate(instant) === guyanaDate(now)

export const formatWhen = (instant: Instant, now: Instant) =>
  isToday(instant, now) ? formatTime(instant) : formatInstant(instant)

/** What is due by when, and what missing it costs. */
export const deadlineWords = ({ kind, at, cost }: Deadline, now: Instant) => {
  const values = { time: formatWhen(at, now), cost: formatMoney(cost) }
  return { due: t(`rental.deadline.${kind}.due`, values), cost: t(`rental.deadline.${kind}.cost`, values) }
}

interface StepWords {
  headline: string
  /** What missing the headline's deadline costs. */
  stakes?: string
}

/** Where an open booking stands, in a line. */
export const stepWords = (booking: Booking, { action, deadline, now }: LiveStep): StepWords => {
  const until = (instant: Instant) => ({ duration: formatDuration(Math.abs(msBetween(now, instant))) })
  switch (action) {
    case 'choose_car':
    case 'missed':
    case 'show_pick_up':
    case 'check_out':
    case 'lock':
      return { headline: t(`rental.headline.${action}`) }
    case 'wait_for_staff':
      return { headline: t(`rental.headline.${isPaused(booking) ? 'receiptFollows' : action}`) }
  }
  if (!deadline) {
    return { headline: t('rental.headline.bringBack') }
  }
  if (deadline.kind === 'return' || deadline.kind === 'late_hour') {
    return { headline: t(`rental.headline.${deadline.kind}`, until(dueBackAt(booking))) }
  }
  if (isBefore(now, checkInOpensAt(booking.startAt))) {
    return { headline: t('rental.headline.startsIn', until(booking.startAt)) }
  }
  const { due, cost } = deadlineWords(deadline, now)
  return { headline: due, stakes: cost }
}
